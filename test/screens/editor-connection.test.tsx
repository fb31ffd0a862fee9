import { screen } from '@testing-library/react-native';

import { createFakeCoolify, type FakeCoolify } from '@/dev/fake-coolify/fake-coolify';

import { installFakeClock } from '../support/fake-clock';
import { advanceTime, pressButton } from '../support/render-app';
import { enterText, renderFilledEditor } from '../support/server-editor';
import { createTestDevice } from '../support/test-device';

installFakeClock();

const ACCESS_HEADERS = {
  'CF-Access-Client-Id': 'client-id.access',
  'CF-Access-Client-Secret': 'client-secret-value',
};

async function testServer(fake: FakeCoolify) {
  const rendered = await renderFilledEditor(fake);
  await pressButton('Test');
  return rendered;
}

describe('a successful Test', () => {
  it('shows the version and the app count', async () => {
    const fake = createFakeCoolify();
    fake.addApp({ name: 'api' });
    fake.addApp({ name: 'billing' });

    await testServer(fake);

    expect(screen.getByText('Connected (version 4.7.13)')).toBeOnTheScreen();
    expect(screen.getByText('2 apps')).toBeOnTheScreen();
    expect(screen.queryByText(/^This token can't/)).not.toBeOnTheScreen();
  });

  it('lists each missing ability of a read-only token', async () => {
    const fake = createFakeCoolify({ abilities: ['read'] });
    fake.addApp({ name: 'api' });

    await testServer(fake);

    expect(screen.getByText("This token can't read logs")).toBeOnTheScreen();
    expect(screen.getByText("This token can't deploy")).toBeOnTheScreen();
    expect(screen.getByText("This token can't restart or stop")).toBeOnTheScreen();
  });

  it('needs no name', async () => {
    await renderFilledEditor(createFakeCoolify());
    await enterText('Name', '');

    await pressButton('Test');

    expect(screen.getByText(/^Connected/)).toBeOnTheScreen();
  });

  it('is cleared when a field changes', async () => {
    await testServer(createFakeCoolify());

    await enterText('API token', '2|another');

    expect(screen.queryByText(/^Connected/)).not.toBeOnTheScreen();
  });

  it('is ignored when a field changed before it arrived', async () => {
    await testServer(createFakeCoolify({ latencyMs: 1000 }));
    expect(screen.getByText('Connecting…')).toBeOnTheScreen();

    await enterText('API token', '2|another');
    await advanceTime(5000);

    expect(screen.queryByText(/^Connect/)).not.toBeOnTheScreen();
  });
});

describe('a failed Test', () => {
  it.each<[string, (fake: FakeCoolify) => void]>([
    ['Token rejected', (fake) => fake.revokeToken(fake.token)],
    ['Token exceeds your role', (fake) => fake.addToken({ token: fake.token, exceedsRole: true })],
    [
      "This token can't read",
      (fake) => fake.addToken({ token: fake.token, abilities: ['deploy'] }),
    ],
    ["Coolify's API is turned off", (fake) => fake.configure({ isApiEnabled: false })],
    ['Your IP address is not allowed', (fake) => fake.configure({ isIpAllowed: false })],
    ['Too many requests', (fake) => fake.failNextRequest({ type: 'rateLimited' })],
    ["Can't reach the server", (fake) => fake.failNextRequest({ type: 'networkError' })],
    ['The server took too long', (fake) => fake.failNextRequest({ type: 'timeout' })],
    ['The server has a problem', (fake) => fake.failNextRequest({ type: 'badGateway' })],
    ["This isn't Coolify", (fake) => fake.failNextRequest({ type: 'htmlPage' })],
    [
      'This address redirects',
      (fake) => fake.failNextRequest({ type: 'redirect', location: 'http://other.test/' }),
    ],
  ])('reports "%s"', async (title, injectFailure) => {
    const fake = createFakeCoolify();
    injectFailure(fake);

    await testServer(fake);
    await advanceTime(10_000);

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  it('reports an untrusted certificate', async () => {
    const fetch = () => Promise.reject(new Error('Trust anchor for certification path not found'));
    await renderFilledEditor(createFakeCoolify(), createTestDevice([], { fetch }));

    await pressButton('Test');

    expect(screen.getByText('Certificate not trusted')).toBeOnTheScreen();
  });

  it('links a disabled API to the settings page of that server', async () => {
    const fake = createFakeCoolify({ isApiEnabled: false });
    const { device } = await testServer(fake);

    await pressButton('Open API settings');

    expect(device.openedUrls).toEqual([`${fake.baseUrl}/settings/advanced`]);
  });

  it('sends no request to an http:// address', async () => {
    const { device } = await renderFilledEditor(createFakeCoolify());
    await enterText('Address', 'http://coolify.pierlight.test');

    await pressButton('Test');

    expect(screen.getByText('Secure connection required')).toBeOnTheScreen();
    expect(device.requestedUrls).toEqual([]);
  });
});

describe('behind an access proxy', () => {
  async function enterAccessHeaders() {
    const fake = createFakeCoolify({ accessProxyHeaders: ACCESS_HEADERS });
    fake.addApp({ name: 'storefront' });
    const rendered = await testServer(fake);
    await pressButton('Open extra headers');
    await pressButton('Use Cloudflare Access');
    await enterText('Value of header 1', ACCESS_HEADERS['CF-Access-Client-Id']);
    await enterText('Value of header 2', ACCESS_HEADERS['CF-Access-Client-Secret']);
    return rendered;
  }

  it('connects with the extra headers that the failed Test points to', async () => {
    await enterAccessHeaders();

    await pressButton('Test');

    expect(screen.getByText(/^Connected/)).toBeOnTheScreen();
  });

  it('polls with the saved headers', async () => {
    await enterAccessHeaders();

    await pressButton('Save');

    expect(screen.getByText('storefront')).toBeOnTheScreen();
  });

  it('keeps the header values in secure storage only', async () => {
    const { device } = await enterAccessHeaders();

    await pressButton('Save');

    for (const value of Object.values(ACCESS_HEADERS)) {
      expect([...device.secrets.values()].join()).toContain(value);
      expect([...device.storage.values()].join()).not.toContain(value);
    }
  });

  it('names the cause of an invalid header', async () => {
    await enterAccessHeaders();
    await enterText('Name of header 2', 'Authorization');

    await pressButton('Save');

    expect(screen.getByText('Pierlight sets this header itself')).toBeOnTheScreen();
  });
});

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';
import { parseLink } from '@/domain/links';
import { installFakeClock } from '@/test/support/fake-clock';
import {
  createSurfaceDevice,
  pollSurfaces,
  waitForSurfaces,
  watchSurfaces,
} from '@/test/support/surface-device';
import { addServer } from '@/test/support/test-device';
import { createFakeWithApps } from '@/test/support/watch-server';
import { formatClockTime } from '@/utils/format-time';

installFakeClock();

function createBusyFake() {
  const fake = createFakeWithApps('storefront', 'billing', 'docs', 'blog');
  fake.addEndedDeployment('billing', { outcome: 'failed', ageMs: MINUTE_MS });
  fake.startDeployment('storefront', { uuid: 'running', ageMs: 84_000 });
  return fake;
}

describe('with current data', () => {
  it('counts each urgency group', async () => {
    const { getEntry } = await watchSurfaces(createBusyFake());

    expect(getEntry().counts).toEqual([
      { value: '1', label: 'Deploying', tone: 'accent' },
      { value: '1', label: 'Failing', tone: 'danger' },
      { value: '2', label: 'Quiet', tone: 'neutral' },
    ]);
  });

  it('has no colour when all is quiet', async () => {
    const { getEntry } = await watchSurfaces();

    expect(getEntry()).toMatchObject({ title: 'Production', headline: 'All quiet' });
    expect(JSON.stringify(getEntry())).not.toMatch(/accent|danger|warning/);
  });

  it('states the time of the data', async () => {
    const { getEntry, services } = await watchSurfaces();
    const time = formatClockTime(Date.now(), Date.now(), services.locale.getLocale());

    expect(getEntry().updated?.text).toBe(`Updated ${time}`);
  });

  it('shows a running deploy before a more recent one that has ended', async () => {
    const { getEntry } = await watchSurfaces(createBusyFake());

    expect(getEntry().deploy).toMatchObject({ name: 'storefront', status: 'Building' });
  });

  it("starts the timer on the device's clock", async () => {
    const fake = createFakeWithApps('storefront');
    fake.configure({ clockOffsetMs: HOUR_MS });
    fake.startDeployment('storefront', { ageMs: MINUTE_MS });
    const { getEntry } = await watchSurfaces(fake);

    expect(Date.now() - getEntry().deploy.timerStartMs).toBeCloseTo(MINUTE_MS, -4);
  });

  it('shows the outcome of the most recent deploy', async () => {
    const fake = createFakeWithApps('docs', 'blog');
    fake.addEndedDeployment('docs', { ageMs: 3 * HOUR_MS });
    fake.addEndedDeployment('blog', { ageMs: HOUR_MS });
    const { getEntry } = await watchSurfaces(fake);

    expect(getEntry().deploy).toMatchObject({
      name: 'blog',
      status: 'Deployed',
      timerStartMs: null,
    });
  });

  it('holds neither the token nor the cause of a failure', async () => {
    const fake = createFakeWithApps('billing');
    fake.addEndedDeployment('billing', { outcome: 'failed', cause: 'error TS2345: wrong type' });
    const { widgets, services, serverId } = await watchSurfaces(fake);
    const json = JSON.stringify(widgets.snapshots);

    expect(services.store.getState().monitors[serverId].incidents[0].cause).toContain('TS2345');
    expect(json).not.toContain('TS2345');
    expect(json).not.toContain(fake.token);
  });
});

describe('links', () => {
  it('lead to the one failing app', async () => {
    const { getEntry, serverId } = await watchSurfaces(createBusyFake());

    expect(parseLink(getEntry().url)).toEqual({
      screen: 'resource',
      serverId,
      resourceUuid: 'billing',
    });
  });

  it('lead to the Overview when several apps are failing', async () => {
    const fake = createBusyFake();
    fake.crashContainer('docs');
    const { getEntry, serverId } = await watchSurfaces(fake);

    expect(parseLink(getEntry().url)).toEqual({ screen: 'overview', serverId });
  });

  it('lead from the most recent deploy to its log', async () => {
    const { getEntry } = await watchSurfaces(createBusyFake());

    expect(parseLink(getEntry().deploy.url)).toMatchObject({ deploymentUuid: 'running' });
  });
});

describe('without current data', () => {
  it('asks for a server when there is none', async () => {
    const { launch, getEntry } = createSurfaceDevice();

    await launch();

    expect(getEntry()).toMatchObject({ headline: 'No server yet', counts: [], deploy: null });
  });

  it('names the problem when the first poll fails', async () => {
    const { launch, fake, getEntry } = createSurfaceDevice();
    fake.setFault(() => ({ type: 'networkError' }));

    await addServer(await launch(), fake);
    await waitForSurfaces();

    expect(getEntry()).toMatchObject({ headline: 'No data yet', detail: "Can't reach the server" });
  });

  it('names the problem when the server becomes unreachable', async () => {
    const { fake, services, getEntry } = await watchSurfaces();
    fake.setFault(() => ({ type: 'networkError' }));

    await pollSurfaces(services);

    expect(getEntry()).toMatchObject({
      headline: 'Not up to date',
      detail: "Can't reach the server",
      appearance: { tone: 'warning' },
    });
  });

  it('stops saying "All quiet" after 45 minutes without the app', async () => {
    const { getEntry } = await watchSurfaces();

    expect(getEntry(44 * MINUTE_MS).headline).toBe('All quiet');
    expect(getEntry(45 * MINUTE_MS).headline).toBe('Not up to date');
  });

  it('stops the timer of a deploy within minutes', async () => {
    const { getEntry } = await watchSurfaces(createBusyFake());

    expect(getEntry(4 * MINUTE_MS).deploy).toMatchObject({
      status: 'Unconfirmed',
      timerStartMs: null,
    });
  });

  it('keeps showing a failure', async () => {
    const { getEntry } = await watchSurfaces(createBusyFake());

    expect(getEntry(HOUR_MS)).toMatchObject({ headline: '1 needs attention', badge: '1' });
  });

  it('adds the date to the time of the data on the next day', async () => {
    const { getEntry } = await watchSurfaces();

    expect(getEntry(DAY_MS).updated?.text).toMatch(/^As of Jan 1\d, \d\d:\d\d$/);
  });
});

import { HOUR_MS } from '@/constants/time';
import { installFakeClock } from '@/test/support/fake-clock';
import { createSurfaceDevice, waitForSurfaces, watchSurfaces } from '@/test/support/surface-device';
import { createFakeWithApps } from '@/test/support/watch-server';

import { runSwift } from './run-swift';
import { readSource } from './swift-sources';

installFakeClock();
// The Swift program reads the real clock.
beforeEach(() => jest.setSystemTime(jest.getRealSystemTime()));

describe('Deploy and Restart', () => {
  async function requestAction(kind: string, lockState: 'locked' | 'unlocked') {
    const phone = await watchSurfaces();
    const result = runSwift('requestAction', kind, phone.voiceIntents.stored.apps[0], lockState);
    return { ...phone, result };
  }

  it('acceptance check 10: a voice deploy on a locked device is refused with the unlock message', async () => {
    const { result } = await requestAction('redeploy', 'locked');

    expect(result).toEqual({ error: 'Unlock your device to continue' });
  });

  it.each(['redeploy', 'restart'])('lead to the %s confirmation when unlocked', async (kind) => {
    const { result, services, serverId, voiceIntents } = await requestAction(kind, 'unlocked');

    voiceIntents.requestAction(result[0]);
    await waitForSurfaces();

    expect(services.links.pendingLink.getState()).toEqual({
      screen: 'resource',
      serverId,
      resourceUuid: 'storefront',
      confirm: kind,
    });
  });

  it('hand their request over once', async () => {
    const { result } = await requestAction('redeploy', 'unlocked');

    expect(result).toEqual([expect.objectContaining({ action: 'redeploy' }), null]);
  });

  // The intents need Apple's frameworks, so only their source shows that they use the guard.
  it('create the intent that opens the app only after the lock guard', () => {
    const calls = readSource('native/ios/intents/ActionIntents.swift').match(
      /try LockGuard\.requireUnlockedDevice|OpenConfirmationIntent\(/g,
    );

    expect(calls).toEqual(['try LockGuard.requireUnlockedDevice', 'OpenConfirmationIntent(']);
  });
});

describe('Status', () => {
  async function pollThreeHoursAgo(language: 'en' | 'de') {
    jest.setSystemTime(Date.now() - 3 * HOUR_MS);
    const { services, voiceIntents } = await watchSurfaces();
    services.preferences.setPreference('language', language);
    await waitForSurfaces();
    return voiceIntents.stored;
  }

  it.each([
    ['en', 'Last checked 3 hours ago. Production: All quiet. 1 running.'],
    ['de', 'Zuletzt geprüft: vor 3 Stunden. Production: Alles ruhig. 1 läuft.'],
  ] as const)('says how old its data is in %s', async (language, expectedText) => {
    const { status } = await pollThreeHoursAgo(language);

    expect(runSwift('getSpokenText', status)).toBe(expectedText);
  });

  it('answers about one app', async () => {
    const { status, apps } = await pollThreeHoursAgo('en');

    expect(runSwift('getSpokenText', status, apps[0].id)).toBe(
      'Last checked 3 hours ago. storefront: Running.',
    );
  });

  it('refuses an app that it does not know', async () => {
    const { status } = await pollThreeHoursAgo('en');

    expect(runSwift('getSpokenText', status, 'server/deleted')).toEqual({
      error: 'Open Pierlight to load the status',
    });
  });

  it('states no age without data', async () => {
    const { launch, voiceIntents } = createSurfaceDevice();
    await launch();

    expect(runSwift('getSpokenText', voiceIntents.stored.status)).toBe(
      'No server yet. Open Pierlight to add one.',
    );
  });
});

it.each([
  ['Billing API', ['billing-api']],
  ['billing', ['billing-api']],
  ['API', ['api (Blog)', 'api (Shop)']],
  ['api blog', ['api (Blog)']],
  ['checkout', []],
  ['?', []],
])('the spoken name "%s" matches %j', async (spokenName, expectedTitles) => {
  const fake = createFakeWithApps('billing-api');
  fake.addApp({ name: 'api', uuid: 'shop-api', projectName: 'Shop' });
  fake.addApp({ name: 'api', uuid: 'blog-api', projectName: 'Blog' });
  const { apps } = (await watchSurfaces(fake)).voiceIntents.stored;

  expect(runSwift('findMatches', apps, spokenName).sort()).toEqual(expectedTitles);
});

import { MINUTE_MS } from '@/constants/time';
import { DECOY_SECRETS } from '@/dev/fake-coolify/decoy-secrets';
import { createFakeCoolify } from '@/dev/fake-coolify/fake-coolify';
import { FAKE_VERSIONS } from '@/dev/fake-coolify/versions';
import type { Services } from '@/services/create-services';
import { selectActiveServer, selectResources } from '@/store/selectors';

import { createFakeCloud } from '../fakes/fake-cloud';
import {
  createFakeLiveActivities,
  createFakeVoiceIntents,
  createFakeWidgets,
} from '../fakes/fake-surfaces';
import { installFakeClock } from '../support/fake-clock';
import { addServer, createTestDevice, launchServices } from '../support/test-device';
import { getNotifications } from '../support/watch-server';

const PROXY_HEADER = { name: 'CF-Access-Client-Secret', value: 'proxy-secret-3f9a1c7e' };
const URL_PASSWORD = 'registry-password-81b2';

installFakeClock();

/** Uses every feature that can send a request, on the active server. */
async function useEveryFeature(services: Services) {
  const stop = services.start();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  const state = services.store.getState();
  const serverId = selectActiveServer(state).id;
  const app = selectResources(state, serverId).find(
    ({ liveDeployment, status }) => liveDeployment && status === 'running',
  );
  const reference = { serverId, resourceUuid: app.uuid };

  services.preferences.setFavourite(reference, true);
  const stopHistory = services.history.watchHistory(reference);
  const sessions = [app.liveDeployment.uuid, undefined].map((deploymentUuid) =>
    services.logs.createSession({ ...reference, deploymentUuid }),
  );
  sessions.forEach((session) => session.open());
  const { result } = await services.actions.runAction(app, {
    type: 'redeploy',
    skipBuildCache: false,
  });
  expect(result).toEqual({ type: 'accepted' });
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  sessions.forEach((session) => session.close());
  stopHistory();

  await services.polling.refreshServer(serverId);
  await services.background.runBackgroundRefresh();
  await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);
  stop();
}

async function launchWithServer(version = '4.7.13' as const) {
  const fake = createFakeCoolify({ version });
  fake.loadSampleData();
  const cloud = createFakeCloud();
  const surfaces = {
    widgets: createFakeWidgets(),
    liveActivities: createFakeLiveActivities(),
    voiceIntents: createFakeVoiceIntents(),
  };
  const device = createTestDevice([fake], { ...surfaces, syncStore: cloud.createSyncStore() });
  const services = await launchServices(device);
  await addServer(services, fake, { extraHeaders: [PROXY_HEADER] });
  return { fake, cloud, device, services, ...surfaces };
}

describe('the requests of a full run', () => {
  let globalFetch: jest.SpyInstance;
  beforeEach(() => {
    globalFetch = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Unexpected fetch'));
  });
  afterEach(() => globalFetch.mockRestore());

  it("all go to the user's server, although it redirects one elsewhere", async () => {
    const { fake, device, services } = await launchWithServer();
    fake.failNextRequest({ type: 'redirect', location: 'https://elsewhere.pierlight.test/' });
    await useEveryFeature(services);

    const origins = new Set(device.requestedUrls.map((url) => new URL(url).origin));
    expect([...origins]).toEqual([fake.baseUrl]);
    expect(globalFetch).not.toHaveBeenCalled();
  });

  it('are none in demo mode, although a server is saved', async () => {
    const { device, services } = await launchWithServer();
    services.preferences.setDemoMode(true);
    device.requestedUrls.length = 0;
    await useEveryFeature(await launchServices(device));

    expect(device.requestedUrls).toEqual([]);
    expect(globalFetch).not.toHaveBeenCalled();
  });
});

it.each(FAKE_VERSIONS)('lets no secret out of secure storage on Coolify %s', async (version) => {
  const { fake, cloud, device, services, widgets, liveActivities, voiceIntents } =
    await launchWithServer(version);
  const setItem = jest.spyOn(device.adapters.keyValueStore, 'setItem');
  const leak = `${fake.token} ${PROXY_HEADER.value} https://ci:${URL_PASSWORD}@registry.test`;
  fake.addApp({ name: 'leaky', siteUrl: `https://admin:${URL_PASSWORD}@leaky.test` });
  const leakOptions = { message: `Use ${leak}`, cause: `error: cannot log in with ${leak}` };
  fake.startDeployment('leaky', { ...leakOptions, outcome: 'failed', durationMs: MINUTE_MS });
  fake.failNextRequest({ type: 'response', status: 500, body: { message: leak } });
  await useEveryFeature(services);

  const outputs = {
    storage: [[...device.storage], setItem.mock.calls],
    state: services.store.getState(),
    cloud: cloud.writtenValues,
    urls: device.requestedUrls,
    notifications: getNotifications(device),
    widgets: widgets.snapshots,
    liveActivities: [liveActivities.startActivity.mock.calls, liveActivities.ended],
    voice: voiceIntents.stored,
  };
  const [, tokenSecret] = fake.token.split('|');
  const secrets = [tokenSecret, PROXY_HEADER.value, URL_PASSWORD, ...Object.values(DECOY_SECRETS)];
  const leaks = Object.entries(outputs).flatMap(([name, output]) =>
    secrets
      .filter((secret) => JSON.stringify(output).includes(secret))
      .map((secret) => ({ name, secret })),
  );
  expect(leaks).toEqual([]);
  // The texts with the secrets did arrive.
  expect(JSON.stringify(outputs.notifications)).toContain('Use <REDACTED>');
  expect(JSON.stringify(outputs.storage)).toContain('cannot log in with <REDACTED>');
  expect(JSON.stringify(outputs.widgets)).toContain('leaky');
});

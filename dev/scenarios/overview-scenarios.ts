import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';
import { writeSyncRecord } from '@/store/mutations';
import { toTimestamp } from '@/utils/timestamp';

import {
  connectSampleServer,
  connectServer,
  LONG_APP_NAME,
  saveServer,
  type Scenario,
  type ScenarioContext,
} from './scenario';
import type { FakeCoolify } from '../fake-coolify/fake-coolify';

const QUIET_APP_NAMES = ['storefront', 'billing-api', 'admin', 'image-worker', 'docs'];

function addQuietResources(fake: FakeCoolify): void {
  QUIET_APP_NAMES.forEach((name, index) => {
    fake.addApp({ name, projectName: name === 'docs' ? 'Website' : 'Shop' });
    fake.addEndedDeployment(name, { ageMs: 12 * MINUTE_MS + index * index * 3 * HOUR_MS });
  });
  fake.addService({ name: 'status-page', projectName: 'Website' });
  fake.addDatabase({ name: 'shop-db' });
  fake.addApp({ name: 'legacy-importer', status: 'exited:unhealthy' });
  fake.addEndedDeployment('legacy-importer', { ageMs: 45 * DAY_MS });
}

/** As if it had arrived through sync, so this device has no token for it. */
function addServerWithoutToken({ fake, services, adapters }: ScenarioContext): void {
  const server = { name: 'Home lab', baseUrl: fake.baseUrl, createdAt: toTimestamp(Date.now()) };
  const serverId = adapters.device.createUuid();
  writeSyncRecord(services.store, { type: 'server', serverId, server });
}

/** Each server has a token of its own, scoped to the resources that give it its status. */
async function addServersOfEachStatus(context: ScenarioContext): Promise<void> {
  const { fake, services } = context;
  const productionId = await connectSampleServer(context);
  const appNamesByServerName = { Staging: 'storefront', Website: 'docs' };
  for (const [name, appName] of Object.entries(appNamesByServerName)) {
    const token = fake.addToken({ scopeUuids: [fake.getResource(appName).uuid] });
    await connectServer({ ...context, fake: { ...fake, token } }, name);
  }
  const token = fake.addToken();
  fake.setFault(({ headers }) =>
    headers.authorization === `Bearer ${token}` ? { type: 'networkError' } : null,
  );
  await connectServer({ ...context, fake: { ...fake, token } }, 'Office');
  addServerWithoutToken(context);
  services.servers.selectServer(productionId);
}

async function addManyIncidents(context: ScenarioContext): Promise<void> {
  const { fake, services } = context;
  addQuietResources(fake);
  fake.addApp({ name: LONG_APP_NAME, environmentName: 'staging' });
  for (const name of [...QUIET_APP_NAMES, LONG_APP_NAME]) {
    fake.addEndedDeployment(name, {
      outcome: 'failed',
      ageMs: 11 * MINUTE_MS,
      message: 'Upgrade dependencies',
    });
  }
  const serverId = await connectServer(context);
  fake.addEndedDeployment('docs', { durationMs: 1000 });
  fake.addEndedDeployment('storefront', { outcome: 'failed', pullRequestId: 42, durationMs: 1000 });
  fake.addEndedDeployment('admin', { outcome: 'failed', failure: 'healthCheck', durationMs: 2000 });
  fake.addEndedDeployment('admin', { durationMs: 1000 });
  await services.polling.refreshServer(serverId);
}

function createSampleScenario(change: (context: ScenarioContext) => void): Scenario {
  return async (context) => {
    await connectSampleServer(context);
    change(context);
  };
}

export const OVERVIEW_SCENARIOS: Record<string, Scenario> = {
  busy: connectSampleServer,
  quiet: (context) => {
    addQuietResources(context.fake);
    return connectServer(context);
  },
  'no-apps': connectServer,
  'many-incidents': addManyIncidents,
  'several-servers': addServersOfEachStatus,
  'token-needed': addServerWithoutToken,
  demo: ({ services }) => services.preferences.setDemoMode(true),
  'first-load': (context) => {
    context.fake.setFault(() => ({ type: 'timeout' }));
    return saveServer(context);
  },
  'offline-without-snapshot': (context) => {
    context.fake.setFault(() => ({ type: 'networkError' }));
    return connectServer(context);
  },
  'polling-off': (context) => {
    addQuietResources(context.fake);
    context.services.preferences.setPreference('pollSeconds', 0);
    return connectServer(context);
  },
  offline: createSampleScenario(({ fake }) => fake.setFault(() => ({ type: 'networkError' }))),
  'rate-limited': createSampleScenario(({ fake }) =>
    fake.setFault(() => ({ type: 'rateLimited' })),
  ),
  'token-rejected': createSampleScenario(({ fake }) => fake.revokeToken()),
  'host-unreachable': async (context) => {
    addQuietResources(context.fake);
    context.fake.addApp({ name: 'analytics', hostName: 'worker-1' });
    context.fake.addDatabase({ name: 'analytics-db', hostName: 'worker-1' });
    await connectServer(context);
    context.fake.setHostReachable('worker-1', false);
  },
  'storage-full': createSampleScenario(({ adapters }) => {
    adapters.keyValueStore.setItem = () => Promise.reject(new Error('Simulated full disk'));
  }),
  notification: createSampleScenario(({ fake, adapters }) => {
    adapters.notifications.record.setState({ permission: 'granted' });
    fake.endDeployment(fake.startDeployment('docs', { message: 'Rewrite the guide' }), 'failed');
  }),
};

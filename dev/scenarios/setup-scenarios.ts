import { updateDeviceState } from '@/store/mutations';

import { connectSampleServer, type Scenario, type ScenarioContext } from './scenario';
import type { Fault } from '../fake-coolify/faults';

function createFaultScenario(fault: Fault): Scenario {
  return ({ fake }) => fake.setFault(() => fault);
}

async function openSettings(context: ScenarioContext): Promise<void> {
  await connectSampleServer(context);
  context.services.links.openLink({ screen: 'settings' });
}

/** Those named `unsaved-…` start at Onboarding, with the fake server ready for the editor's Test. */
export const SETUP_SCENARIOS: Record<string, Scenario> = {
  unsaved: ({ fake }) => fake.loadSampleData(),
  'unsaved-read-only': ({ fake }) => {
    fake.loadSampleData();
    fake.addToken({ token: fake.token, abilities: ['read'] });
  },
  'unsaved-token-rejected': ({ fake }) => fake.revokeToken(),
  'unsaved-token-cannot-read': ({ fake }) =>
    void fake.addToken({ token: fake.token, abilities: ['deploy'] }),
  'unsaved-api-disabled': ({ fake }) => fake.configure({ isApiEnabled: false }),
  'unsaved-ip-not-allowed': ({ fake }) => fake.configure({ isIpAllowed: false }),
  'unsaved-login-proxy': createFaultScenario({
    type: 'response',
    status: 401,
    body: '<html>Sign in</html>',
  }),
  'unsaved-rate-limited': createFaultScenario({ type: 'rateLimited' }),
  'unsaved-redirect': createFaultScenario({
    type: 'redirect',
    location: 'https://www.example.com/',
  }),
  'unsaved-not-coolify': createFaultScenario({ type: 'htmlPage' }),
  'unsaved-unreachable': createFaultScenario({ type: 'networkError' }),
  'unsaved-no-response': createFaultScenario({ type: 'timeout' }),
  'unsaved-untrusted-certificate': ({ fake }) => {
    fake.fetch = () => Promise.reject(new Error('ERR_CERT_AUTHORITY_INVALID'));
  },

  'settings-permission-undetermined': openSettings,
  'settings-permission-denied': (context) => {
    context.adapters.notifications.record.setState({ permission: 'denied' });
    return openSettings(context);
  },
  'settings-synced': (context) => {
    context.adapters.notifications.record.setState({ permission: 'granted' });
    context.adapters.syncStore.isAvailable = async () => true;
    return openSettings(context);
  },
  'settings-sync-paused': (context) => {
    updateDeviceState(context.services.store, { isSyncPaused: true });
    return openSettings(context);
  },

  'unknown-server-link': async (context) => {
    await connectSampleServer(context);
    context.services.links.openLink({ screen: 'overview', serverId: 'unknown' });
  },
  'startup-failure': ({ services }) => {
    services.initialize = () => Promise.reject(new Error('Simulated start-up failure'));
  },
};

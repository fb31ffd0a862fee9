import { MAX_RESPONSE_BYTES } from '@/constants/limits';
import { MINUTE_MS } from '@/constants/time';

import { connectSampleServer, connectServer, openLog, type Scenario } from './scenario';
import type { FakeCoolify } from '../fake-coolify/fake-coolify';
import type { Fault } from '../fake-coolify/faults';

const SINGLE_DEPLOYMENT_PATH = /^\/deployments\/\w+$/;

/** Opens the newest log of `name` on the sample server, once `prepare` has changed that server. */
function createLogScenario(name: string, prepare?: (fake: FakeCoolify) => unknown): Scenario {
  return async (context) => {
    context.fake.loadSampleData();
    prepare?.(context.fake);
    await connectServer(context);
    openLog(context, name);
  };
}

function createLogFaultScenario(fault: Fault): Scenario {
  return createLogScenario('docs', (fake) =>
    fake.setFault(({ path }) => (SINGLE_DEPLOYMENT_PATH.test(path) ? fault : null)),
  );
}

export const LOG_SCENARIOS: Record<string, Scenario> = {
  'log-failed': createLogScenario('billing-api'),
  'log-finished': createLogScenario('docs'),
  'log-streaming': createLogScenario('storefront'),
  'log-long': createLogScenario('docs', (fake) =>
    fake.startDeployment('docs', { logLineCount: 60_000 }),
  ),
  'log-queued': createLogScenario('docs', (fake) =>
    fake.startDeployment('docs', { queuedMs: Infinity }),
  ),
  'log-without-cause': createLogScenario('docs', (fake) =>
    fake.addEndedDeployment('docs', {
      outcome: 'failed',
      failure: 'interrupted',
      ageMs: MINUTE_MS,
    }),
  ),
  'log-without-permission': createLogScenario('docs', (fake) =>
    fake.addToken({ token: fake.token, abilities: ['read'] }),
  ),
  'log-loading': createLogFaultScenario({ type: 'timeout' }),
  'log-too-large': createLogFaultScenario({
    type: 'response',
    status: 200,
    body: '{}',
    headers: { 'Content-Length': String(MAX_RESPONSE_BYTES + 1) },
  }),
  'log-not-found': async (context) => {
    await connectSampleServer(context);
    openLog(context, 'docs', 'unknown');
  },
};

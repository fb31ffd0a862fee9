import { HOUR_MS } from '@/constants/time';

import {
  connectSampleServer,
  connectServer,
  LONG_APP_NAME,
  openResource,
  type Scenario,
} from './scenario';
import type { FakeCoolify } from '../fake-coolify/fake-coolify';
import type { Fault } from '../fake-coolify/faults';

/** Opens `name` on the sample server, once `prepare` has changed that server. */
function createDetailScenario(name: string, prepare?: (fake: FakeCoolify) => unknown): Scenario {
  return async (context) => {
    context.fake.loadSampleData();
    prepare?.(context.fake);
    await connectServer(context);
    openResource(context, name);
  };
}

function createHistoryFaultScenario(fault: Fault): Scenario {
  return async (context) => {
    await connectSampleServer(context);
    context.fake.setFault(({ query }) => (query.skip === '0' ? fault : null));
    openResource(context, 'docs');
  };
}

export const DETAIL_SCENARIOS: Record<string, Scenario> = {
  'app-running': createDetailScenario('docs'),
  'app-deploying': createDetailScenario('storefront'),
  'app-failed': createDetailScenario('billing-api'),
  'app-stopped': createDetailScenario('legacy-importer'),
  'app-crashed': createDetailScenario('docs', (fake) => fake.crashContainer('docs')),
  'app-stalled': createDetailScenario('docs', (fake) =>
    fake.startDeployment('docs', { ageMs: 3 * HOUR_MS }),
  ),
  'app-never-deployed': createDetailScenario(LONG_APP_NAME, (fake) =>
    fake.addApp({
      name: LONG_APP_NAME,
      status: 'exited:unhealthy',
      branch: 'feature/new-checkout',
    }),
  ),
  'app-first-deployment': createDetailScenario('blog', (fake) =>
    fake.addEndedDeployment(fake.addApp({ name: 'blog' }), { ageMs: HOUR_MS }),
  ),
  'app-on-coolify-4.1': createDetailScenario('docs', (fake) => fake.configure({ version: '4.1' })),
  'app-history-loading': createHistoryFaultScenario({ type: 'timeout' }),
  'app-history-failed': createHistoryFaultScenario({ type: 'badGateway' }),
  'app-deleted': async (context) => {
    await connectSampleServer(context);
    openResource(context, 'docs');
    context.fake.removeResource('docs');
  },
  service: createDetailScenario('analytics'),
  database: createDetailScenario('shop-postgres'),
};

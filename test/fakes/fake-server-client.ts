import { DEMO_PRODUCTION_SERVER } from '@/constants/demo';
import { SECOND_MS } from '@/constants/time';
import { createDemoClient } from '@/services/demo/demo-client';
import type { DeploymentWithLog, ServerClient } from '@/types/server-client';
import { ServerError } from '@/types/server-error';
import { delay } from '@/utils/delay';

const TIMEOUT_MS = 10 * SECOND_MS;
const SLOW_READ_MS = 3 * SECOND_MS;

/** In `slowStream`, each read of a deployment takes 3 s and reveals one more log entry. */
type Scenario = 'normal' | 'unauthorized' | 'timeout' | 'slowStream';

export interface FakeServerClient extends ServerClient {
  setScenario(scenario: Scenario): void;
}

function limitLog({ deployment, log }: DeploymentWithLog, entryCount: number): DeploymentWithLog {
  if (!log) return { deployment, log };
  const entries = log.parseEntries();
  const length = Math.min(entries.length, entryCount);
  return {
    deployment,
    log: {
      characterCount: Math.round((log.characterCount * length) / Math.max(1, entries.length)),
      parseEntries: () => ({ ...entries, length }),
    },
  };
}

/** The demo's Production server, with failures on demand. */
export function createFakeServerClient(): FakeServerClient {
  const demo = createDemoClient(DEMO_PRODUCTION_SERVER.id);
  const slowReadCounts = new Map<string, number>();
  let scenario: Scenario = 'normal';

  function withScenario<Arguments extends unknown[], Result>(
    method: (...methodArguments: Arguments) => Promise<Result>,
  ): typeof method {
    return async (...methodArguments) => {
      if (scenario === 'unauthorized') throw new ServerError({ kind: 'tokenRejected' });
      if (scenario !== 'timeout') return method(...methodArguments);
      await delay(TIMEOUT_MS);
      throw new ServerError({ kind: 'timeout' });
    };
  }

  async function getDeployment(uuid: string): Promise<DeploymentWithLog> {
    if (scenario !== 'slowStream') return demo.getDeployment(uuid);
    await delay(SLOW_READ_MS);
    const readCount = (slowReadCounts.get(uuid) ?? 0) + 1;
    slowReadCounts.set(uuid, readCount);
    return limitLog(await demo.getDeployment(uuid), readCount);
  }

  return {
    setScenario(nextScenario) {
      scenario = nextScenario;
    },
    getResponseMetadata: demo.getResponseMetadata,
    getVersion: withScenario(demo.getVersion),
    listResources: withScenario(demo.listResources),
    listHosts: withScenario(demo.listHosts),
    listHostStatuses: withScenario(demo.listHostStatuses),
    listProjects: withScenario(demo.listProjects),
    listEnvironments: withScenario(demo.listEnvironments),
    listActiveDeployments: withScenario(demo.listActiveDeployments),
    countDeployments: withScenario(demo.countDeployments),
    listDeployments: withScenario(demo.listDeployments),
    getDeployment: withScenario(getDeployment),
    getRuntimeLog: withScenario(demo.getRuntimeLog),
    redeploy: withScenario(demo.redeploy),
    rollBack: withScenario(demo.rollBack),
    cancelDeployment: withScenario(demo.cancelDeployment),
    start: withScenario(demo.start),
    restart: withScenario(demo.restart),
    stop: withScenario(demo.stop),
  };
}

import { DAY_MS, MINUTE_MS } from '@/constants/time';
import type { FakeDeployment } from '@/dev/fake-coolify/controls/deployment-controls';
import { createFakeCoolify } from '@/dev/fake-coolify/fake-coolify';
import type { Fault } from '@/dev/fake-coolify/faults';
import { isActiveDeployment } from '@/domain/deployments/deployments';

/** Coolify's scheduler runs the cleanup some time after 00:00 UTC. */
const CLEANUP_DELAY_MS = 4 * MINUTE_MS;
const LOG_ENTRIES = ['Starting deployment.'];

function pickItem<Item>(items: Item[], index: number): Item | undefined {
  return items[index % items.length];
}

/** The server's half of a history. `deployments` holds those that started after the baseline. */
export function createSimulatedServer({ version, isTokenScoped, expiredCounts, retentionMs }) {
  const fake = createFakeCoolify({ version });
  const appUuids: string[] = [];
  const deployments = new Map<string, FakeDeployment>();
  let faults: (Fault | null)[] = [];
  let clockErrorMs = 0;
  // The token's scope is this same array, so it covers the apps that are added later.
  if (isTokenScoped) fake.addToken({ token: fake.token, scopeUuids: appUuids });
  fake.setFault(() => faults.shift());

  function addApp() {
    const app = fake.addApp({ name: 'app' });
    appUuids.push(app.uuid);
    return app;
  }

  function listDeployments() {
    const listed = appUuids.flatMap(fake.listDeployments);
    return listed.filter(({ uuid }) => deployments.has(uuid));
  }

  function recordOutcomes() {
    for (const deployment of listDeployments()) deployments.set(deployment.uuid, deployment);
  }

  function getTimeUntilMidnightMs() {
    return DAY_MS - ((Date.now() - clockErrorMs) % DAY_MS);
  }

  function cleanUp() {
    recordOutcomes();
    fake.pruneHistory(retentionMs);
    setTimeout(cleanUp, DAY_MS);
  }

  for (const expiredCount of expiredCounts) {
    const app = addApp();
    for (let count = 0; count < expiredCount; count += 1) {
      fake.addEndedDeployment(app, { ageMs: 61 * DAY_MS - count * MINUTE_MS, logEntries: [] });
    }
  }
  setTimeout(cleanUp, getTimeUntilMidnightMs() + CLEANUP_DELAY_MS);

  const steps = {
    addApp,
    deleteApp({ appIndex }) {
      if (appUuids.length > 1)
        fake.removeResource(appUuids.splice(appIndex % appUuids.length, 1)[0]);
    },
    deploy({ appIndex, deployments: optionsList }) {
      for (const options of optionsList) {
        const app = pickItem(appUuids, appIndex);
        const deployment = fake.startDeployment(app, { ...options, logEntries: LOG_ENTRIES });
        deployments.set(deployment.uuid, deployment);
      }
    },
    cancel({ deploymentIndex }) {
      const deployment = pickItem(listDeployments().filter(isActiveDeployment), deploymentIndex);
      if (deployment) fake.endDeployment(deployment, 'cancelled');
    },
    failRequests({ faultType, skippedRequestCount, requestCount }) {
      const failures = Array(requestCount).fill({ type: faultType });
      faults = [...Array(skippedRequestCount).fill(null), ...failures];
    },
    setDeviceClock({ clockErrorMs: nextErrorMs }) {
      jest.setSystemTime(Date.now() - clockErrorMs + nextErrorMs);
      clockErrorMs = nextErrorMs;
      fake.configure({ clockOffsetMs: -clockErrorMs });
    },
    wait: ({ durationMs }) => jest.advanceTimersByTimeAsync(durationMs),
    waitForMidnight: () => jest.advanceTimersByTimeAsync(getTimeUntilMidnightMs()),
  };

  return {
    fake,
    steps,
    listDeployments,
    /** Includes those that the cleanup has deleted, but not those of deleted apps. */
    listAllDeployments() {
      recordOutcomes();
      return [...deployments.values()].filter(({ appUuid }) => appUuids.includes(appUuid));
    },
  };
}

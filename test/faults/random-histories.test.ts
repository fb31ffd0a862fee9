import fc from 'fast-check';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';
import { groupBy } from '@/utils/group-by';

import { historyArbitrary } from './model/history-arbitrary';
import { getExpectedIncidents } from './model/reference-model';
import { createSimulatedPhone } from './model/simulated-phone';
import { createSimulatedServer } from './model/simulated-server';
import { installFakeClock } from '../support/fake-clock';

// For a long run: HISTORY_COUNT=10000 HISTORY_SEED=2 npx jest random-histories
const HISTORY_COUNT = Number(process.env.HISTORY_COUNT ?? 50);
const HISTORY_SEED = Number(process.env.HISTORY_SEED ?? 1);
const TIMEOUT_PER_HISTORY_MS = 2 * SECOND_MS;

/** Shortly before Coolify's cleanup, so that most histories meet it. */
const START_TIME = new Date('2027-01-11T23:50:00Z');

/** Ends the faults, outlasts the longest deployment, and then polls undisturbed for 25 minutes. */
const FINAL_STEPS = [
  { type: 'failRequests', skippedRequestCount: 0, requestCount: 0 },
  { type: 'scheduleKill', remainingWriteCount: Infinity },
  { type: 'wait', durationMs: 4 * HOUR_MS },
  ...Array(5)
    .fill([{ type: 'poll' }, { type: 'wait', durationMs: 5 * MINUTE_MS }])
    .flat(),
];

function expectNoReopenedIncident(phone) {
  const reopened = phone
    .getMonitor()
    .incidents.filter(({ id, state }) => phone.dismissedUuids.has(id) && state !== 'dismissed');
  expect(reopened).toEqual([]);
}

function expectEveryListedOutcomeNotified(server, phone) {
  const unnotified = server
    .listDeployments()
    .filter(({ status }) => status !== 'cancelled')
    .filter(
      ({ uuid, status }) =>
        !phone.deliveries.some(
          ({ deploymentUuid, channel }) => deploymentUuid === uuid && channel === status,
        ),
    );
  expect(unnotified).toEqual([]);
}

/** Only a kill repeats a notification, and then its id replaces the earlier one. */
function expectStableNotifications(phone) {
  const individual = phone.deliveries.filter(({ notificationId }) => notificationId !== null);
  for (const repeats of groupBy(individual, ({ deploymentUuid }) => deploymentUuid).values()) {
    expect(new Set(repeats.map(({ notificationId }) => notificationId)).size).toBe(1);
    expect(new Set(repeats.map(({ launchIndex }) => launchIndex)).size).toBe(repeats.length);
  }
}

/** The app must know a deployment that the server still lists, and one that it has notified. */
function expectIncidentsOfModel(server, phone) {
  const knownUuids = new Set([
    ...server.listDeployments().map(({ uuid }) => uuid),
    ...phone.deliveries.map(({ deploymentUuid }) => deploymentUuid),
  ]);
  const outcomes = server.listAllDeployments().filter(({ uuid }) => knownUuids.has(uuid));
  expect(phone.getIncidentStates()).toEqual(getExpectedIncidents(outcomes, phone.dismissedUuids));
}

async function checkHistory(history) {
  jest.clearAllTimers();
  jest.setSystemTime(START_TIME);
  const server = createSimulatedServer(history);
  server.steps.setDeviceClock(history);
  const phone = await createSimulatedPhone(server.fake);
  server.fake.configure({ latencyMs: history.latencyMs });

  const steps = { ...server.steps, ...phone.steps };
  for (const step of [...history.steps, ...FINAL_STEPS]) {
    await steps[step.type](step);
    await phone.relaunchIfKilled();
    expectNoReopenedIncident(phone);
  }

  expectEveryListedOutcomeNotified(server, phone);
  expectStableNotifications(phone);
  expectIncidentsOfModel(server, phone);
  expect(phone.getMonitor()).toMatchObject({ activeDeployments: [], pendingEvents: [] });
}

installFakeClock();

it(
  `matches the reference model in ${HISTORY_COUNT} random histories`,
  () =>
    fc.assert(fc.asyncProperty(historyArbitrary, checkHistory), {
      numRuns: HISTORY_COUNT,
      seed: HISTORY_SEED,
    }),
  HISTORY_COUNT * TIMEOUT_PER_HISTORY_MS,
);

import type { FakeDeployment } from '@/dev/fake-coolify/controls/deployment-controls';

function isFixedBy(failure: FakeDeployment, other: FakeDeployment) {
  return (
    other.status === 'finished' &&
    other.id > failure.id &&
    other.appUuid === failure.appUuid &&
    other.pullRequestId === failure.pullRequestId &&
    other.hostId === failure.hostId &&
    (other.kind !== 'restart' || failure.kind === 'restart')
  );
}

/** The state of each incident by deployment uuid, given the outcomes that the app can know. */
export function getExpectedIncidents(outcomes: FakeDeployment[], dismissedUuids: Set<string>) {
  function getState(failure: FakeDeployment) {
    if (dismissedUuids.has(failure.uuid)) return 'dismissed';
    return outcomes.some((other) => isFixedBy(failure, other)) ? 'resolved' : 'open';
  }

  const failures = outcomes.filter(({ status }) => status === 'failed');
  return Object.fromEntries(failures.map((failure) => [failure.uuid, getState(failure)]));
}

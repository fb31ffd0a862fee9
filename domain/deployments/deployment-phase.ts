import type { DeploymentPhase } from '@/types/deployment';
import type { LogEntryList } from '@/types/log';
import type { SlicedTask } from '@/utils/run-in-slices';

const ENTRIES_PER_STEP = 200;

/** A message that ends a phase maps to the phase that usually follows. */
const PHASE_BY_MESSAGE_PREFIX: [prefix: string, phase: DeploymentPhase][] = [
  ['Starting deployment of', 'preparing'],
  ['Starting pull request', 'preparing'],
  ['Restarting ', 'preparing'],
  ['Preparing container with helper image', 'preparing'],
  ['Importing ', 'cloning'],
  ['Building docker image started.', 'building'],
  ['Building docker image with Railpack.', 'building'],
  ['Static deployment.', 'building'],
  ['Pulling & building required images.', 'building'],
  ['Building docker image completed.', 'starting'],
  ['Pushing image to docker registry', 'pushing'],
  ['Pulling latest images from', 'pulling'],
  ['Pulling image-based services', 'pulling'],
  ['Rolling update started.', 'starting'],
  ['Starting new application.', 'starting'],
  ['New container started.', 'starting'],
  ['Waiting for healthcheck to pass', 'healthCheck'],
  ['New container is healthy.', 'cleanup'],
  ['Gracefully shutting down build container', 'cleanup'],
];
const BUILD_SKIPPED_MESSAGE = 'Build step skipped';

/** Returns the phase of the last marker among Coolify's own messages, or null without one. */
export function* findDeploymentPhase(entries: LogEntryList): SlicedTask<DeploymentPhase | null> {
  for (let index = entries.length - 1; index >= 0; index -= 1) {
    const { command, output } = entries.getEntry(index);
    const phase = command === null ? getMessagePhase(output) : null;
    if (phase) return phase;
    if (index % ENTRIES_PER_STEP === 0) yield;
  }
  return null;
}

function getMessagePhase(message: string): DeploymentPhase | null {
  if (message.includes(BUILD_SKIPPED_MESSAGE)) return 'starting';
  return PHASE_BY_MESSAGE_PREFIX.find(([prefix]) => message.startsWith(prefix))?.[1] ?? null;
}

import { LOG_COMPLETION_DELAY_MS } from '@/constants/polling';
import { SECOND_MS } from '@/constants/time';
import { findDeploymentPhase } from '@/domain/deployments/deployment-phase';
import { isActiveDeployment } from '@/domain/deployments/deployments';
import { isCauseDecidedBy } from '@/domain/likely-cause/find-likely-cause';
import { indexLog } from '@/domain/log/index-log';
import { findCauseRow } from '@/domain/log/log-cause';
import { countSharedSegments, type LogDocument, type LogRow } from '@/domain/log/log-document';
import type { Deployment } from '@/types/deployment';
import type { LogEntryList, UnparsedLog } from '@/types/log';
import type { DeploymentWithLog, ServerClient } from '@/types/server-client';
import { ServerError } from '@/types/server-error';
import { runInSlices } from '@/utils/run-in-slices';
import { getAgeMs } from '@/utils/timestamp';

import type { LogStore } from './log-state';
import { getStreamDelayMs, type LogReader } from './log-stream';

const STREAM_DELAY_MS = 2 * SECOND_MS;
/** Without the permission to read the log, only the status can change. */
const STATUS_DELAY_MS = 10 * SECOND_MS;
/** Coolify stores the outcome before it writes the failure text and cleans up. */
const FAILURE_TEXT_DELAY_MS = 3 * SECOND_MS;
const FINAL_READ_DELAYS_MS = [
  FAILURE_TEXT_DELAY_MS,
  LOG_COMPLETION_DELAY_MS - FAILURE_TEXT_DELAY_MS,
];

interface DeploymentLogParameters {
  resourceUuid: string;
  deploymentUuid: string;
  /** Called once, when a deployment that was active has an outcome. */
  onEnd(): void;
}

function skipEntries(entries: LogEntryList, count: number): LogEntryList {
  return { length: entries.length - count, getEntry: (index) => entries.getEntry(index + count) };
}

function hasEndedRecently({ finishedAt }: Deployment, client: ServerClient): boolean {
  const serverTimeMs = Date.now() + client.getResponseMetadata().clockOffsetMs;
  return getAgeMs(finishedAt, serverTimeMs) < LOG_COMPLETION_DELAY_MS;
}

export function createDeploymentLogReader(
  store: LogStore,
  { resourceUuid, deploymentUuid, onEnd }: DeploymentLogParameters,
): LogReader {
  let lastRead: { characterCount: number; status: string; secrets: string[] } | null = null;
  let finalDelaysMs: number[] | null = null;
  let lastCause: { document: LogDocument; row: LogRow | null } | null = null;

  /** Coolify logs its cleanup after the failure report, which does not change the cause. */
  async function updateCause(entries: LogEntryList, document: LogDocument): Promise<void> {
    const isDecided =
      lastCause !== null &&
      countSharedSegments(lastCause.document, document) > 0 &&
      (await runInSlices(isCauseDecidedBy(entries, lastCause.document.entryCount)));
    if (isDecided) return;
    lastCause = { document, row: await runInSlices(findCauseRow(entries, document)) };
  }

  /** The rows are published first, so that they do not wait for the phase or the cause. */
  async function applyLog(
    deployment: Deployment,
    log: UnparsedLog,
    secrets: string[],
  ): Promise<void> {
    const { characterCount } = log;
    const { status } = deployment;
    const previous = lastRead?.secrets === secrets ? store.getState().document : null;
    if (previous && lastRead?.characterCount === characterCount && lastRead.status === status)
      return;

    const entries = log.parseEntries();
    const document = await runInSlices(indexLog(entries, secrets, previous));
    lastRead = { characterCount, status, secrets };
    store.setState({ deployment, document });

    if (status === 'in_progress') {
      const newEntries = skipEntries(entries, Math.min(previous?.entryCount ?? 0, entries.length));
      const phase = await runInSlices(findDeploymentPhase(newEntries));
      if (phase) store.setState({ phase });
    }
    if (status === 'failed') await updateCause(entries, document);
    else lastCause = null;
  }

  function getNextDelayMs({ deployment, log }: DeploymentWithLog): number | null {
    if (!isActiveDeployment(deployment)) return (log && finalDelaysMs?.shift()) ?? null;
    return log ? getStreamDelayMs(log.characterCount, STREAM_DELAY_MS) : STATUS_DELAY_MS;
  }

  return async ({ client, secrets }) => {
    const { deployment, log } = await client.getDeployment(deploymentUuid);
    // A link can pair any deployment with any app.
    if (deployment.appUuid !== resourceUuid) throw new ServerError({ kind: 'notFound' });

    if (!isActiveDeployment(deployment) && finalDelaysMs === null) {
      const wasActive = store.getState().deployment !== null;
      const canGrow = wasActive || hasEndedRecently(deployment, client);
      finalDelaysMs = canGrow ? [...FINAL_READ_DELAYS_MS] : [];
      if (wasActive) onEnd();
    }
    if (log) await applyLog(deployment, log, secrets);

    const delayMs = getNextDelayMs({ deployment, log });
    const isCauseFinal = deployment.status === 'failed' && log !== null && delayMs === null;
    store.setState({
      deployment,
      cause: lastCause?.row ?? (isCauseFinal ? 'none' : null),
      unavailableReason: log ? null : 'noPermission',
    });
    return delayMs;
  };
}

import { MAX_HISTORY_LENGTH } from '@/constants/limits';
import { isActiveDeployment } from '@/domain/deployments/deployments';
import { countUnreadRows, EMPTY_HISTORY, mergeDeployments } from '@/domain/deployments/history';
import { isTracked } from '@/domain/monitor/active-deployments';
import { hasErrorKind } from '@/domain/server-problems';
import type { Deployment } from '@/types/deployment';
import type { HistoryRows } from '@/types/history';
import type { Monitor } from '@/types/monitor';
import type { ServerClient } from '@/types/server-client';

import { readPages } from './read-pages';

interface HistoryUpdate {
  client: ServerClient;
  appUuid: string;
  monitor: Monitor;
  getRows(): HistoryRows;
  setRows(changes: Partial<HistoryRows>): void;
  /** Returns false once no screen shows the history. */
  shouldContinue(): boolean;
}

/**
 * Returns the rows that were added above the cached ones, or null when the two do not adjoin.
 * `addedCount` is too low when Coolify's nightly cleanup has deleted old rows meanwhile.
 */
async function readAddedRows(
  update: HistoryUpdate,
  addedCount: number,
): Promise<Deployment[] | null> {
  const { appUuid, monitor } = update;
  const newestId = update.getRows().deployments[0]?.id;
  if (newestId === undefined || addedCount < 0 || addedCount >= MAX_HISTORY_LENGTH) return null;

  const trackedRows = monitor.activeDeployments.filter(
    (row) => row.appUuid === appUuid && row.id > newestId,
  );
  const hasNewOutcome = (monitor.records[appUuid]?.lastDeployment?.id ?? 0) > newestId;
  // The poll already has these rows, and requesting them would download their growing logs.
  if (trackedRows.length === addedCount && !hasNewOutcome) return trackedRows;

  const rows: Deployment[] = [];
  await readPages({
    ...update,
    startIndex: 0,
    endIndex: addedCount + 1,
    onPage: ({ deployments }) => rows.push(...deployments),
  });
  return rows.some(({ id }) => id === newestId) ? rows : null;
}

async function updateNewestRows(update: HistoryUpdate): Promise<void> {
  const totalCount = await update.client.countDeployments(update.appUuid);
  const { deployments, readCount, totalCount: previousCount } = update.getRows();
  const addedCount = totalCount - (previousCount ?? 0);
  const addedRows = await readAddedRows(update, addedCount);
  if (!update.shouldContinue()) return;
  update.setRows(
    addedRows
      ? {
          totalCount,
          deployments: mergeDeployments(deployments, addedRows),
          readCount: readCount + addedCount,
        }
      : { ...EMPTY_HISTORY, totalCount },
  );
}

/** Reads a row that was cached while it ran. It is dropped when it can never be read again. */
async function updateActiveRow(update: HistoryUpdate, deploymentUuid: string): Promise<void> {
  const { deployments, oversizedCount } = update.getRows();
  try {
    const { deployment } = await update.client.getDeployment(deploymentUuid);
    update.setRows({ deployments: mergeDeployments(deployments, [deployment]) });
  } catch (error) {
    if (!hasErrorKind(error, 'notFound', 'tooLarge')) throw error;
    update.setRows({
      deployments: deployments.filter(({ uuid }) => uuid !== deploymentUuid),
      oversizedCount: oversizedCount + Number(error.kind === 'tooLarge'),
    });
  }
}

async function readOlderRows(update: HistoryUpdate): Promise<void> {
  const rows = update.getRows();
  await readPages({
    ...update,
    startIndex: rows.readCount,
    endIndex: rows.readCount + countUnreadRows(rows),
    onPage(page) {
      const { deployments, oversizedCount } = update.getRows();
      // A row that was added since the count has moved the others down. The next update adds it.
      const addedCount = Math.max(0, (page.totalCount ?? 0) - (rows.totalCount ?? 0));
      update.setRows({
        deployments: mergeDeployments(deployments, page.deployments),
        readCount: page.endIndex - addedCount,
        oversizedCount: oversizedCount + Number(page.isOversized),
      });
    },
  });
}

/** Brings the cached rows up to date. When nothing has changed, that costs one count request. */
export async function updateHistory(update: HistoryUpdate): Promise<void> {
  const outdatedRows = update
    .getRows()
    .deployments.filter((row) => isActiveDeployment(row) && !isTracked(update.monitor, row.uuid));
  for (const { uuid } of outdatedRows) await updateActiveRow(update, uuid);
  await updateNewestRows(update);
  await readOlderRows(update);
}

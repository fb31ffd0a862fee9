import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import { isActiveDeployment } from '@/domain/deployments/deployments';
import type { Deployment } from '@/types/deployment';
import type { DeploymentWithLog, HistoryPage } from '@/types/server-client';

import { flagSchema, optionalTextSchema, parseBody, parseRows } from './parse-body';
import type { Summarize } from './response-problem';
import { createUnparsedLog } from './unparsed-log';

const APP_UUID_IN_URL = /\/application\/([^/]+)\/deployment\//;
const UNRESOLVED_COMMIT = 'HEAD';

/** Old versions write `finished_at` as `2027-01-10 09:16:06`, which is UTC. */
const timestampSchema = z
  .string()
  .transform((text) => (text.includes('T') ? text : `${text.replace(' ', 'T')}Z`))
  .pipe(z.iso.datetime({ offset: true }))
  .transform((text) => parseISO(text).toISOString());

const statusSchema = z
  .enum(['queued', 'in_progress', 'finished', 'failed', 'cancelled-by-user', 'skipped'])
  .transform((status) =>
    status === 'cancelled-by-user' || status === 'skipped' ? 'cancelled' : status,
  );

/** `application_id` matches nothing in the application list, so the uuid comes from the URL. */
const appUuidFromUrlSchema = z
  .string()
  .transform((url) => APP_UUID_IN_URL.exec(url)?.[1])
  .pipe(z.string());

const historyRowSchema = z.object({
  id: z.number(),
  deployment_uuid: z.string().min(1),
  status: statusSchema,
  created_at: timestampSchema,
  updated_at: timestampSchema.nullable().catch(null),
  finished_at: timestampSchema.nullable().catch(null),
  commit: optionalTextSchema,
  commit_message: optionalTextSchema,
  pull_request_id: z.number().catch(0),
  server_id: z.number().catch(0),
  rollback: flagSchema,
  restart_only: flagSchema,
  is_webhook: flagSchema,
  is_api: flagSchema,
  is_mcp: flagSchema,
  /** Absent when the token cannot read logs, and null before the first output. */
  logs: z.string().nullish().catch(null),
});
type DeploymentRow = z.infer<typeof historyRowSchema>;

const linkedRowSchema = historyRowSchema.extend({ deployment_url: appUuidFromUrlSchema });

/** Coolify sorts the rows without reindexing them, so PHP can encode them as an object. */
const activeListSchema = z.union([
  z.array(z.unknown()),
  z.record(z.string().regex(/^\d+$/), z.unknown()).transform((rows) => Object.values(rows)),
]);

const historySchema = z.object({ count: z.int().nonnegative(), deployments: z.array(z.unknown()) });

function getKind(row: DeploymentRow): Deployment['kind'] {
  if (row.rollback) return 'rollback';
  return row.restart_only ? 'restart' : 'deploy';
}

function getTrigger(row: DeploymentRow): Deployment['trigger'] {
  if (row.is_webhook) return 'push';
  return row.is_api || row.is_mcp ? 'api' : 'manual';
}

function getFinishedAt(row: DeploymentRow): string | null {
  if (isActiveDeployment(row)) return null;
  const finishedAt = row.finished_at ?? row.updated_at ?? row.created_at;
  return finishedAt < row.created_at ? row.created_at : finishedAt;
}

function toDeploymentWithLog(
  row: DeploymentRow,
  appUuid: string,
  summarize: Summarize,
): DeploymentWithLog {
  return {
    deployment: {
      uuid: row.deployment_uuid,
      id: row.id,
      appUuid,
      status: row.status,
      commit: row.commit === UNRESOLVED_COMMIT ? null : row.commit,
      message: summarize(row.commit_message ?? '') || null,
      kind: getKind(row),
      trigger: getTrigger(row),
      pullRequestId: row.pull_request_id,
      hostId: row.server_id,
      startedAt: row.created_at,
      finishedAt: getFinishedAt(row),
    },
    log: row.logs === undefined ? null : createUnparsedLog(row.logs ?? ''),
  };
}

export function parseDeployment(body: unknown, summarize: Summarize): DeploymentWithLog {
  const { deployment_url: appUuid, ...row } = parseBody(linkedRowSchema, body);
  return toDeploymentWithLog(row, appUuid, summarize);
}

export function parseActiveDeployments(body: unknown, summarize: Summarize): DeploymentWithLog[] {
  return parseRows(linkedRowSchema, parseBody(activeListSchema, body))
    .sort((first, second) => first.id - second.id)
    .map(({ deployment_url: appUuid, ...row }) => toDeploymentWithLog(row, appUuid, summarize));
}

export function parseHistoryPage(
  body: unknown,
  appUuid: string,
  summarize: Summarize,
): HistoryPage {
  const { count, deployments } = parseBody(historySchema, body);
  // Old versions leave the order of rows with equal `created_at` open.
  const rows = parseRows(historyRowSchema, deployments).sort(
    (first, second) => second.id - first.id,
  );
  return {
    totalCount: count,
    rows: rows.map((row) => toDeploymentWithLog(row, appUuid, summarize)),
  };
}

import { z } from 'zod';

import { createLenientArray, createLenientRecord } from '@/utils/lenient-schemas';

import { activeDeploymentSchema, deploymentSchema } from './deployment';
import { incidentSchema } from './incident';
import { monitorEventSchema } from './monitor-event';
import { environmentSchema, resourceRecordSchema } from './resource';
import { TOKEN_REFUSAL_KINDS } from './server-error';

/** How far one app's deployment history has been read. */
const historyCursorSchema = z.object({
  /** The first read reports only the deployments that ended after this time. */
  watchedSince: z.iso.datetime(),
  /** Null until the first read. */
  deploymentCount: z.number().nullable(),
  /** Every deployment up to this id has been reported or is tracked as active. */
  maxDeploymentId: z.number(),
  historyCheckedAt: z.iso.datetime().nullable(),
  /** Outcomes that were reported ahead of older deployments, kept until those have theirs. */
  reportedDeployments: z.array(deploymentSchema),
});
export type HistoryCursor = z.infer<typeof historyCursorSchema>;

/**
 * The snapshot of one server with its cursors, incidents and undelivered events. They are stored
 * in one write, so a crash cannot separate an outcome from the cursor that has passed it.
 * Timestamps are in the server's time, except `fetchedAt`.
 */
export const monitorSchema = z.object({
  baseUrl: z.string(),
  version: z.string().nullable(),
  clockOffsetMs: z.number(),
  /** The device time of the last successful poll. */
  fetchedAt: z.iso.datetime().nullable(),
  appsListedAt: z.iso.datetime().nullable(),
  environmentsListedAt: z.iso.datetime().nullable(),
  tokenRefusal: z.enum(TOKEN_REFUSAL_KINDS).nullable(),
  /** By resource uuid. */
  records: createLenientRecord(resourceRecordSchema),
  /** By app uuid. */
  cursors: createLenientRecord(historyCursorSchema),
  environments: createLenientArray(environmentSchema),
  activeDeployments: createLenientArray(activeDeploymentSchema),
  incidents: createLenientArray(incidentSchema),
  pendingEvents: createLenientArray(monitorEventSchema),
});
export type Monitor = z.infer<typeof monitorSchema>;

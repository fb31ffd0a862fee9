import { z } from 'zod';

import { deploymentSchema } from './deployment';

const resourceEventTypeSchema = z.enum([
  'becameUnhealthy',
  'crashed',
  'stopped',
  'recovered',
  'started',
]);
export type ResourceEventType = z.infer<typeof resourceEventTypeSchema>;

/** A change that a poll found. `id` is stable, so a repeated delivery replaces its notification. */
export const monitorEventSchema = z.discriminatedUnion('type', [
  z.object({
    id: z.string(),
    type: z.enum(['deploymentFinished', 'deploymentFailed']),
    resourceUuid: z.string(),
    deployment: deploymentSchema,
  }),
  z.object({
    id: z.string(),
    type: resourceEventTypeSchema,
    resourceUuid: z.string(),
  }),
  z.object({
    id: z.string(),
    type: z.enum(['hostUnreachable', 'hostReachable']),
    hostName: z.string().nullable(),
  }),
  z.object({ id: z.string(), type: z.literal('tokenRefused') }),
]);
export type MonitorEvent = z.infer<typeof monitorEventSchema>;

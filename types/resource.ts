import { z } from 'zod';

import { type ActiveDeployment, deploymentSchema } from './deployment';

export const RESOURCE_KINDS = ['application', 'service', 'database'] as const;
export type ResourceKind = (typeof RESOURCE_KINDS)[number];

const containerStatusSchema = z.object({
  containerState: z.enum([
    'running',
    'starting',
    'restarting',
    'degraded',
    'paused',
    'exited',
    'unknown',
  ]),
  /** `healthy` or `unhealthy` only where Coolify measured it. */
  health: z.enum(['healthy', 'unhealthy', 'unknown']),
});
export type ContainerStatus = z.infer<typeof containerStatusSchema>;
export type Health = ContainerStatus['health'];

/** The fields that Pierlight selects from an application, a service or a database. */
const resourceDetailsSchema = containerStatusSchema.extend({
  uuid: z.string(),
  kind: z.enum(RESOURCE_KINDS),
  name: z.string(),
  hasCrashed: z.boolean(),
  hostName: z.string().nullable(),
  isHostReachable: z.boolean(),
  environmentId: z.number().nullable(),
  /** Null for a resource without a Git source. */
  branch: z.string().nullable(),
  buildPack: z.string().nullable(),
  /** The first public address, without credentials. */
  siteUrl: z.string().nullable(),
  /** The parts of a service. Empty for the other kinds. */
  containers: z.array(containerStatusSchema.extend({ name: z.string() })),
});
export type ResourceDetails = z.infer<typeof resourceDetailsSchema>;

export const environmentSchema = z.object({
  id: z.number(),
  uuid: z.string(),
  name: z.string(),
  projectUuid: z.string(),
  projectName: z.string(),
});
export type Environment = z.infer<typeof environmentSchema>;

/** What health notifications compare. `running` is a running container without a health check. */
const conditionSchema = z.enum(['healthy', 'running', 'unhealthy', 'crashed', 'stopped']);
export type Condition = z.infer<typeof conditionSchema>;

/** Everything that is stored about one resource. */
export const resourceRecordSchema = z.object({
  details: resourceDetailsSchema,
  /** The last condition that was confirmed. It lags `details` around a deployment. */
  condition: conditionSchema.nullable(),
  /** Coolify's status is unreliable until then, after a deployment or a host outage. */
  conditionHeldUntil: z.iso.datetime().nullable(),
  /** When the user last started, restarted or stopped the resource from this device. */
  userActionAt: z.iso.datetime().nullable(),
  userActionType: z.enum(['start', 'restart', 'stop']).nullable().default(null),
  /** The newest deployment that has an outcome. */
  lastDeployment: deploymentSchema
    .pick({ id: true, uuid: true, status: true, startedAt: true, finishedAt: true })
    .nullable(),
  /** The newest finished production deployment. */
  liveDeployment: deploymentSchema.pick({ id: true, uuid: true, commit: true }).nullable(),
  /** Durations of the newest finished production builds, oldest first. */
  recentDurationsSeconds: z.array(z.number()),
});
export type ResourceRecord = z.infer<typeof resourceRecordSchema>;

export type ResourceStatus = 'running' | 'stopped' | 'deploying' | 'failed' | 'unknown';
export type FailureReason = 'deployFailed' | 'crashed' | 'hostUnreachable';
export type UrgencyGroup = 'deploying' | 'failing' | 'quiet';

/** An app, service or database as screens and system surfaces show it. */
export interface Resource
  extends ResourceDetails, Pick<ResourceRecord, 'lastDeployment' | 'liveDeployment'> {
  serverId: string;
  status: ResourceStatus;
  /** Set exactly when `status` is `failed`. */
  failureReason: FailureReason | null;
  environment: Environment | null;
  /** The deployment in progress, or else a queued one, or else a stalled one. */
  activeDeployment: ActiveDeployment | null;
  lastDeployAt: string | null;
  usualDurationSeconds: number | null;
}

export interface ResourceReference {
  serverId: string;
  resourceUuid: string;
}

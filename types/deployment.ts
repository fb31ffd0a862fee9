import { z } from 'zod';

export const deploymentSchema = z.object({
  uuid: z.string(),
  /** Increases across the whole Coolify instance. Orders deployments and serves as the cursor. */
  id: z.number(),
  appUuid: z.string(),
  status: z.enum(['queued', 'in_progress', 'finished', 'failed', 'cancelled']),
  /** Null while Coolify reports the unresolved `HEAD`. */
  commit: z.string().nullable(),
  /** The first line of the commit message, redacted and at most `MAX_SUMMARY_LENGTH` long. */
  message: z.string().nullable(),
  kind: z.enum(['deploy', 'restart', 'rollback']),
  trigger: z.enum(['push', 'api', 'manual']),
  /** 0 for production. Any other value is a preview. */
  pullRequestId: z.number(),
  /** Coolify's `server_id`. An app with several hosts has one deployment for each. */
  hostId: z.number(),
  startedAt: z.iso.datetime(),
  /** Set exactly when the status is terminal. */
  finishedAt: z.iso.datetime().nullable(),
});
export type Deployment = z.infer<typeof deploymentSchema>;

const deploymentPhaseSchema = z.enum([
  'preparing',
  'cloning',
  'building',
  'pushing',
  'pulling',
  'starting',
  'healthCheck',
  'cleanup',
]);
export type DeploymentPhase = z.infer<typeof deploymentPhaseSchema>;

/** A queued or running deployment, followed by its uuid until it has an outcome. */
export const activeDeploymentSchema = deploymentSchema.extend({
  /** Null while queued, and when the token cannot read logs. */
  phase: deploymentPhaseSchema.nullable(),
  isStalled: z.boolean(),
});
export type ActiveDeployment = z.infer<typeof activeDeploymentSchema>;

/** A deployment together with what its log said when it was read. */
export interface DeploymentObservation {
  deployment: Deployment;
  phase: DeploymentPhase | null;
  cause: string | null;
  isCauseFinal: boolean;
}

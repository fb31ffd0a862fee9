import { z } from 'zod';

import { deploymentSchema } from './deployment';

export const incidentSchema = z.object({
  /** Equal to the uuid of `deployment`, so one failure can never have two incidents. */
  id: z.string(),
  serverId: z.string(),
  deployment: deploymentSchema,
  /** When a poll first saw the failure. */
  createdAt: z.iso.datetime(),
  state: z.enum(['open', 'dismissed', 'resolved']),
  /** When the deployment that fixed it finished. */
  resolvedAt: z.iso.datetime().nullable(),
  /** A later deployment had already fixed it when a poll first saw it. */
  wasAlreadyFixed: z.boolean(),
  /** One redacted log line. Null when the log states no cause or cannot be read. */
  cause: z.string().nullable(),
  /** False while Coolify may still append the failure text to the log. */
  isCauseFinal: z.boolean(),
});
export type Incident = z.infer<typeof incidentSchema>;

/** The incidents that share one card. */
export interface IncidentGroup {
  newest: Incident;
  incidentIds: string[];
}

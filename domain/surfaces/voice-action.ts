import { z } from 'zod';

import { VOICE_ACTION_MAX_AGE_MS } from '@/constants/surfaces';
import { type AppLink, LINKED_ACTIONS } from '@/types/app-link';

/** Written by `PendingAction.swift`. */
const pendingActionSchema = z.object({
  action: z.enum(LINKED_ACTIONS),
  serverId: z.string(),
  resourceUuid: z.string(),
  createdAtMs: z.number(),
});

/** The confirmation that a voice intent asked for. Null when the request is invalid or old. */
export function getVoiceActionLink(pendingAction: unknown, nowMs: number): AppLink | null {
  const { data } = pendingActionSchema.safeParse(pendingAction);
  if (!data || Math.abs(nowMs - data.createdAtMs) > VOICE_ACTION_MAX_AGE_MS) return null;
  const { serverId, resourceUuid, action } = data;
  return { screen: 'resource', serverId, resourceUuid, confirm: action };
}

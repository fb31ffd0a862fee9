import { z } from 'zod';

import { preferencesSchema } from './preferences';
import { serverSchema } from './server';

/** One server, favourite or preference: the unit that is stored locally and synced. */
export const syncRecordSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('server'),
    serverId: z.uuid(),
    /** Null is a tombstone. */
    server: serverSchema.omit({ id: true }).nullable(),
    updatedAtMs: z.number(),
  }),
  z.object({
    type: z.literal('favourite'),
    serverId: z.uuid(),
    resourceUuid: z.string(),
    /** False is a tombstone. */
    isFavourite: z.boolean(),
    updatedAtMs: z.number(),
  }),
  z
    .object({
      type: z.literal('preference'),
      name: preferencesSchema.keyof(),
      value: z.union([z.number(), z.boolean(), z.string()]),
      updatedAtMs: z.number(),
    })
    .refine(({ name, value }) => preferencesSchema.shape[name].safeParse(value).success),
]);
export type SyncRecord = z.infer<typeof syncRecordSchema>;

/** By `getSyncRecordKey`. */
export type SyncRecords = Record<string, SyncRecord>;

type WithoutTimestamp<Record> = Record extends unknown ? Omit<Record, 'updatedAtMs'> : never;
export type SyncRecordContent = WithoutTimestamp<SyncRecord>;

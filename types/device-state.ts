import { z } from 'zod';

/** The settings that stay on this device. A missing or invalid field takes its default. */
export const deviceStateSchema = z.object({
  demoMode: z.boolean().catch(false),
  activeServerId: z.string().nullable().catch(null),
  activeDemoServerId: z.string().nullable().catch(null),
  /** By `getResourceKey`. */
  mutedResourceKeys: z.array(z.string()).catch([]),
  lastBackgroundCheckAt: z.iso.datetime().nullable().catch(null),
  /** Set when the iCloud account changes, until the user agrees to upload to the new one. */
  isSyncPaused: z.boolean().catch(false),
  /** A live activity starts once per deployment, so a dismissed one does not start again. */
  startedLiveActivityUuids: z.array(z.string()).catch([]),
});
export type DeviceState = z.infer<typeof deviceStateSchema>;

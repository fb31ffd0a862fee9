import { z } from 'zod';

export const POLL_SECONDS_OPTIONS = [0, 15, 30, 60, 300] as const;
export const LANGUAGE_OPTIONS = ['system', 'en', 'de'] as const;

/** The preferences that sync between devices. */
export const preferencesSchema = z.object({
  /** 0 turns automatic polling off. */
  pollSeconds: z.literal(POLL_SECONDS_OPTIONS),
  notifyFinished: z.boolean(),
  notifyFailed: z.boolean(),
  notifyHealth: z.boolean(),
  language: z.enum(LANGUAGE_OPTIONS),
  launchAtLogin: z.boolean(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export type Language = Exclude<Preferences['language'], 'system'>;

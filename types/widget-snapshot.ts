import { z } from 'zod';

/** Raise it, here and in `WidgetSnapshot.swift`, when an older snapshot would no longer decode. */
export const WIDGET_SNAPSHOT_VERSION = 1;

const toneSchema = z.enum(['neutral', 'accent', 'danger', 'warning']);

const appearanceSchema = z.object({
  icon: z.enum(['success', 'progress', 'failure', 'cancelled', 'outdated', 'warning', 'empty']),
  tone: toneSchema,
});
/** Each platform has its own image for an icon, and takes the tone's colour from the theme. */
export type StatusAppearance = z.infer<typeof appearanceSchema>;

const widgetDeploySchema = z.object({
  name: z.string(),
  status: z.string(),
  appearance: appearanceSchema,
  /** The clock time at which it ended, or else started. */
  time: z.string(),
  /** Set while it is known to be running. iOS then shows a timer instead of `time`. */
  timerStartMs: z.number().nullable(),
  url: z.string(),
});
export type WidgetDeploy = z.infer<typeof widgetDeploySchema>;

const widgetEntrySchema = z.object({
  startsAtMs: z.number(),
  title: z.string(),
  headline: z.string(),
  appearance: appearanceSchema,
  /** The counts in words, or the reason why the server cannot be read, or the next step. */
  detail: z.string(),
  /** The time of the data. Null before the first successful poll. */
  updated: z.object({ text: z.string(), tone: toneSchema }).nullable(),
  /** The number in the circular widget. */
  badge: z.string().nullable(),
  /** One per urgency group. Empty when the widget shows its headline and detail instead. */
  counts: z.array(z.object({ value: z.string(), label: z.string(), tone: toneSchema })),
  deploy: widgetDeploySchema.nullable(),
  url: z.string(),
  accessibilityLabel: z.string(),
});
/** Everything that a widget shows from `startsAtMs` until the next entry starts. */
export type WidgetEntry = z.infer<typeof widgetEntrySchema>;

/** What the widgets of both platforms render. Its times are on the device's clock. */
export const widgetSnapshotSchema = z.object({
  version: z.literal(WIDGET_SNAPSHOT_VERSION),
  fetchedAt: z.iso.datetime().nullable(),
  /** Why the last poll failed. */
  problemTitle: z.string().nullable(),
  /** In ascending order. The later ones let a widget go stale while the app is not running. */
  entries: z.tuple([widgetEntrySchema], widgetEntrySchema),
});
export type WidgetSnapshot = z.infer<typeof widgetSnapshotSchema>;

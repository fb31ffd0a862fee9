import type { Language } from './preferences';
import type { ResourceReference } from './resource';

/** An app that a voice intent can take as its parameter. */
export interface VoiceApp extends ResourceReference {
  /** From `getResourceKey`. A saved shortcut refers to the app by this id. */
  id: string;
  name: string;
  /** The name, with whatever tells it apart from other apps of that name. */
  title: string;
  subtitle: string;
  /** Only a suggested app can be named in the phrase itself. Siri asks for any other. */
  isSuggested: boolean;
}

export interface VoiceReport {
  text: string;
  /** Null before the first successful poll. */
  fetchedAtMs: number | null;
}

/** The answers of the Status intent, which runs without JavaScript. */
export interface VoiceStatus {
  language: Language;
  /** A sentence in which the intent replaces `{age}`, such as "Last checked {age}." */
  ageTemplate: string;
  activeServer: VoiceReport;
  /** By the `id` of a `VoiceApp`. */
  apps: Record<string, VoiceReport>;
}

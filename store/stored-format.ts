import { z } from 'zod';

/** Raising it requires a tested migration in `decodeStoredValue` from every released version. */
const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.number(), data: z.unknown() });

export type DecodedValue<Data> =
  | { status: 'valid'; data: Data }
  | { status: 'invalid' }
  /** Written by a later release. It must be left untouched. */
  | { status: 'newer' };

export function encodeStoredValue(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

export function decodeStoredValue<Data>(text: string, schema: z.ZodType<Data>): DecodedValue<Data> {
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    if (version > FORMAT_VERSION) return { status: 'newer' };
    return { status: 'valid', data: schema.parse(data) };
  } catch {
    return { status: 'invalid' };
  }
}

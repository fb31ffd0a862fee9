import { z } from 'zod';

import { ServerError } from '@/types/server-error';

export const optionalTextSchema = z.string().min(1).nullable().catch(null);
export const flagSchema = z.boolean().catch(false);

/** Returns undefined for invalid JSON. The parser's own error would quote `text`. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function parseBody<Output>(schema: z.ZodType<Output>, body: unknown): Output {
  const result = schema.safeParse(body);
  if (!result.success) throw new ServerError({ kind: 'malformedResponse' });
  return result.data;
}

/** Leaves out the rows that do not match `rowSchema`, so that one of them hides no other. */
export function parseRows<Row>(rowSchema: z.ZodType<Row>, rows: unknown): Row[] {
  if (!Array.isArray(rows)) throw new ServerError({ kind: 'malformedResponse' });
  return rows.flatMap((row) => {
    const result = rowSchema.safeParse(row);
    return result.success ? [result.data] : [];
  });
}

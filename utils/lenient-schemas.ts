import { z } from 'zod';

/** An array schema that drops invalid items, so one bad record costs one record. */
export function createLenientArray<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z.array(z.unknown()).transform((items) =>
    items.flatMap((item) => {
      const result = itemSchema.safeParse(item);
      return result.success ? [result.data] : [];
    }),
  );
}

/** A record schema that drops invalid values. */
export function createLenientRecord<Value>(
  valueSchema: z.ZodType<Value>,
): z.ZodType<Record<string, Value>> {
  return z.record(z.string(), z.unknown()).transform((record) => {
    const validEntries = Object.entries(record).flatMap(([key, value]) => {
      const result = valueSchema.safeParse(value);
      return result.success ? [[key, result.data] as const] : [];
    });
    return Object.fromEntries(validEntries);
  });
}

import { idSchema, toAsciiDigits } from '@shanko/domain';
import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';

export function acceptBanglaDigits<Output>(schema: z.ZodType<Output>): z.ZodType<Output> {
  return z.preprocess(
    (input) => (typeof input === 'string' ? toAsciiDigits(input) : input),
    schema,
  );
}

/** The id of a clinic or an MHV, which an import stores with ASCII digits. */
export const importedIdSchema = idSchema.overwrite(toAsciiDigits);

/** Also accepts the text of a form field: digits of either script, or a blank for null. */
export function acceptNumericText<Output>(schema: z.ZodType<Output>): z.ZodType<Output> {
  return z.preprocess((input) => {
    if (typeof input !== 'string') return input;
    const text = toAsciiDigits(input).trim();
    if (text === '') return null;
    return /^\d+(\.\d+)?$/.test(text) ? Number(text) : input;
  }, schema);
}

// zod validates each element before the length, so an oversized list is truncated to fail fast.
export function createListSchema<Item>(
  itemSchema: z.ZodType<Item>,
  maxLength: number,
): z.ZodType<Item[]> {
  return z
    .preprocess(
      (input) => (Array.isArray(input) ? input.slice(0, maxLength + 1) : input),
      z.array(itemSchema).max(maxLength),
    )
    .nullish()
    .transform((items) => items ?? []);
}

/** A record may be listed twice, but only with the same values. */
export function createRecordListSchema<Item extends { id: string }>(
  recordSchema: z.ZodType<Item>,
  maxLength: number,
): z.ZodType<Item[]> {
  return createListSchema(recordSchema, maxLength).transform((records, context) => {
    const recordsById = new Map(records.map((record) => [record.id, record]));
    for (const [index, record] of records.entries()) {
      if (isDeepStrictEqual(record, recordsById.get(record.id))) continue;
      const message = 'is listed again with different values';
      context.addIssue({ code: 'custom', path: [index, 'id'], message });
    }
    return [...recordsById.values()];
  });
}

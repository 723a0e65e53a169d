import { z } from 'zod';

import { countCodePoints, normalizeText, toAsciiDigits } from './text';

export const MAX_ID_LENGTH = 64;
export const MAX_SHORT_TEXT_LENGTH = 200;
export const MAX_LONG_TEXT_LENGTH = 2000;

/** A field's zod issue has one of these keys as its message. The app translates the key. */
export const VALIDATION_MESSAGES = {
  required: 'must not be empty',
  invalid_text: 'must not contain NUL or an unpaired surrogate',
  short_text_length: `must be at most ${MAX_SHORT_TEXT_LENGTH} characters`,
  long_text_length: `must be at most ${MAX_LONG_TEXT_LENGTH} characters`,
  reason_length: 'must be 5 to 300 characters',
  password_length: 'must be 8 to 200 characters',
  code_format: 'must be 6 digits',
  days_range: 'must be an integer from 1 to 90',
  age_range: 'must be an integer from 0 to 120',
  invalid_date: 'must be a date in the form YYYY-MM-DD',
  invalid_timestamp: 'must be an ISO 8601 timestamp with a UTC offset',
  follow_up_too_early: 'must be after the date of the service',
} as const;

export type ValidationCode = keyof typeof VALIDATION_MESSAGES;

export function isValidationCode(message: string): message is ValidationCode {
  return Object.keys(VALIDATION_MESSAGES).includes(message);
}

export function failWith(code: ValidationCode): { error: ValidationCode } {
  return { error: code };
}

/** Describes one zod issue in English, for API clients and operators. */
export function describeIssue(issue: { path: readonly PropertyKey[]; message: string }): string {
  const { path, message } = issue;
  const description = isValidationCode(message) ? VALIDATION_MESSAGES[message] : message;
  return path.length > 0 ? `${path.join('.')}: ${description}` : description;
}

// PostgreSQL can store neither NUL nor an unpaired surrogate.
const storableStringSchema = z
  .string()
  .refine((text) => !/[\0\uD800-\uDFFF]/u.test(text), failWith('invalid_text'));

const textSchema = storableStringSchema.overwrite(normalizeText);

function limitLength(
  schema: z.ZodString,
  [min, max]: [number, number],
  code: ValidationCode,
): z.ZodString {
  return schema
    .refine((text) => countCodePoints(text) >= min && countCodePoints(text) <= max, failWith(code))
    .meta({ maxLength: max });
}

const shortTextSchema = limitLength(textSchema, [0, MAX_SHORT_TEXT_LENGTH], 'short_text_length');
const longTextSchema = limitLength(textSchema, [0, MAX_LONG_TEXT_LENGTH], 'long_text_length');

function convertBlankToNull(text: string | null | undefined): string | null {
  return text || null;
}

export const idSchema = storableStringSchema
  .min(1)
  .max(MAX_ID_LENGTH)
  // The app's router decodes such a sequence, so the record could be listed but never opened.
  .refine((id) => !/%[\da-f]{2}/i.test(id), 'must not contain a percent escape such as %20');
export const requiredShortTextSchema = shortTextSchema.min(1, failWith('required'));
export const requiredLongTextSchema = longTextSchema.min(1, failWith('required'));
export const optionalShortTextSchema = shortTextSchema.nullish().transform(convertBlankToNull);
export const optionalLongTextSchema = longTextSchema.nullish().transform(convertBlankToNull);
export const reasonSchema = limitLength(textSchema, [5, 300], 'reason_length');

/** Not trimmed, because a space is a valid password character. */
export const passwordSchema = storableStringSchema
  .overwrite((password) => toAsciiDigits(password.normalize('NFC')))
  .min(1, failWith('required'))
  .max(MAX_LONG_TEXT_LENGTH, failWith('password_length'));
export const newPasswordSchema = limitLength(passwordSchema, [8, 200], 'password_length');

export const passwordCodeSchema = z
  .string()
  .overwrite((code) => toAsciiDigits(code).replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, failWith('code_format'));

function createIntegerSchema([min, max]: [number, number], code: ValidationCode): z.ZodInt {
  return z.int(failWith(code)).min(min, failWith(code)).max(max, failWith(code));
}

export const ageYearsSchema = createIntegerSchema([0, 120], 'age_range');
export const medicineDaysSchema = createIntegerSchema([1, 90], 'days_range');

// ISO 8601 allows years such as 0000, which PostgreSQL rejects.
function hasStorableYear(isoText: string): boolean {
  return isoText >= '1000' && isoText < '9999';
}

export const calendarDateSchema = z.iso
  .date({ ...failWith('invalid_date'), abort: true })
  .refine(hasStorableYear, failWith('invalid_date'));

/** Accepts any UTC offset and precision, and outputs the canonical `Timestamp` form. */
export const timestampInputSchema = z.iso
  .datetime({ ...failWith('invalid_timestamp'), offset: true, abort: true })
  .refine(hasStorableYear, failWith('invalid_timestamp'))
  .transform((timestamp) => new Date(timestamp).toISOString());

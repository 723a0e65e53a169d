import {
  foldForSearch,
  idSchema,
  normalizeText,
  requiredShortTextSchema,
  toAsciiDigits,
} from '@shanko/domain';
import { z } from 'zod';

import { normalizeEmail, normalizePhone } from '../../auth/identifiers';

const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?E\+\d+$/i;
const CURRENCY_MARKS = /৳|টাকা|\b(bdt|taka|tk)\b\.?|\/[-=]$/gi;
// Both 100,000 and the Bangladeshi 1,00,000.
const GROUPED_NUMBER = /^[1-9]\d{0,2}(,\d{2,3})*,\d{3}(\.\d+)?$/;

/** Spreadsheet users write '017… or ="017…" to keep a number as text. */
export function normalizeNumericText(cell: string): string {
  const visibleText = cell.replace(/\p{Cf}/gu, '');
  return toAsciiDigits(normalizeText(visibleText.replace(/^'|^="(.*)"$/, '$1')));
}

const numericTextSchema = z
  .string()
  .overwrite(normalizeNumericText)
  .refine((cell) => !SCIENTIFIC_NOTATION.test(cell), {
    error:
      'is in scientific notation, so the spreadsheet has dropped digits. ' +
      'Format the column as Text and enter the number again.',
    abort: true,
  });

export const idCellSchema = numericTextSchema.pipe(idSchema);

export const phoneCellSchema = numericTextSchema
  .transform(normalizePhone)
  .pipe(z.string('is not one valid phone number. Write it like 01712345678.'));

/** A blank cell means that the provider has no e-mail address. */
export const emailCellSchema = z
  .string()
  .transform((cell) => normalizeEmail(cell) || null)
  .pipe(z.email('is not one e-mail address. Leave the cell empty if there is none.').nullable());

export const nameCellSchema = z
  .string()
  .overwrite((cell) => cell.replace(/\s+/g, ' '))
  .refine(
    (cell) => !/\?\?|\uFFFD/.test(cell),
    'lost its letters when it was saved in another encoding. Save the original as "CSV UTF-8".',
  )
  .refine(
    (cell) => !/^#(N\/A|[A-Z/0]+[!?])$/.test(cell),
    'is the error value of a formula. Correct the cell in the spreadsheet.',
  )
  .refine((cell) => !/\p{Cc}/u.test(cell), 'contains a control character. Type the cell again.')
  .pipe(requiredShortTextSchema);

export const nameListCellSchema = z
  .string()
  .transform((cell) => cell.split('|').filter((name) => name.trim()))
  .pipe(z.array(nameCellSchema));

export const booleanCellSchema = z
  .string()
  .overwrite(foldForSearch)
  .pipe(
    z.stringbool({
      truthy: ['true', 'yes', 'y', '1', 'active', 'হ্যাঁ'],
      falsy: ['false', 'no', 'n', '0', 'inactive', 'না'],
      error: 'is neither yes nor no',
    }),
  );

function toDecimalText(cell: string): string {
  const numberText = toAsciiDigits(cell).replace(CURRENCY_MARKS, '').trim();
  return GROUPED_NUMBER.test(numberText)
    ? numberText.replaceAll(',', '')
    : numberText.replace(',', '.');
}

export const amountCellSchema = z
  .string()
  .overwrite(toDecimalText)
  .regex(
    /^\d{1,10}(\.\d{1,2})?$/,
    'is not an amount of taka with at most 2 decimals. Write it like 1250 or 1250.50.',
  )
  .transform(Number);

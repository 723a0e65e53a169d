import { toAsciiDigits, type CalendarDate } from '@shanko/domain';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { z } from 'zod';

// Separators are replaced with one space before a date is matched against these formats.
const DATE_FORMATS = ['yyyy M d', 'd M yyyy', 'M d yyyy', 'd MMMM yyyy', 'MMMM d yyyy'];
const MIDNIGHT_SUFFIX = /[T ](0?0:00(:00(\.0+)?)?|12:00(:00)? AM)$/i;
// date-fns reads a two-digit year as one of the first century.
const MIN_YEAR = 1900;

function listPossibleDates(cell: string): CalendarDate[] {
  const dateText = toAsciiDigits(cell)
    .replace(MIDNIGHT_SUFFIX, '')
    .replace(/[\s,./-]+/g, ' ');
  const dates = DATE_FORMATS.map((dateFormat) => parse(dateText, dateFormat, 0))
    .filter((date) => date.getFullYear() >= MIN_YEAR)
    .map((date) => format(date, 'yyyy-MM-dd'));
  return [...new Set(dates)];
}

function describeInvalidDate(cell: string): string {
  if (/^\d{5}$/.test(cell)) return "is a spreadsheet's serial number for a date";
  return 'is not a valid date with a 4-digit year';
}

/** Accepts any usual spelling of a date that has exactly one reading. */
export const dateCellSchema = z.string().transform((cell, context) => {
  const [date, otherDate] = listPossibleDates(cell);
  if (date && !otherDate) return date;
  const cause = date ? `could mean ${date} or ${otherDate}` : describeInvalidDate(cell);
  context.addIssue(`${cause}. Write it as YYYY-MM-DD.`);
  return z.NEVER;
});

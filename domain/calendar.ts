import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** ISO 8601 in UTC with milliseconds, so that string order is time order. */
export type Timestamp = string;
/** `YYYY-MM-DD` in Dhaka. */
export type CalendarDate = string;
/** `YYYY-MM` in Dhaka. */
export type CalendarMonth = string;

// A fixed offset: Bangladesh has no daylight saving time, and Hermes cannot resolve zone names.
const DHAKA_UTC_OFFSET_HOURS = 6;

// The inverse of parseISO. Both use the device's zone, so date arithmetic does not depend on it.
function toCalendarDate(localDate: Date): CalendarDate {
  return formatISO(localDate, { representation: 'date' });
}

function formatDhakaWallClock(time: Timestamp | Date): string {
  return addHours(time, DHAKA_UTC_OFFSET_HOURS).toISOString();
}

export function getDhakaDate(time: Timestamp | Date): CalendarDate {
  return formatDhakaWallClock(time).slice(0, 10);
}

/** `HH:mm` in Dhaka. */
export function getDhakaTimeOfDay(time: Timestamp | Date): string {
  return formatDhakaWallClock(time).slice(11, 16);
}

export function getMonthOfDate(date: CalendarDate): CalendarMonth {
  return date.slice(0, 7);
}

export function getDhakaMonth(time: Timestamp | Date): CalendarMonth {
  return getMonthOfDate(getDhakaDate(time));
}

export function getStartOfDate(date: CalendarDate): Timestamp {
  return addHours(`${date}T00:00:00Z`, -DHAKA_UTC_OFFSET_HOURS).toISOString();
}

export function getFirstDateOfMonth(month: CalendarMonth): CalendarDate {
  return `${month}-01`;
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

export function addCalendarMonths(month: CalendarMonth, monthCount: number): CalendarMonth {
  const firstDate = parseISO(getFirstDateOfMonth(month));
  return getMonthOfDate(toCalendarDate(addMonths(firstDate, monthCount)));
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Starts are inclusive and ends are exclusive. */
export interface MonthRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
  startTime: Timestamp;
  endTime: Timestamp;
}

export function getMonthRange(month: CalendarMonth): MonthRange {
  const startDate = getFirstDateOfMonth(month);
  const endDate = getFirstDateOfMonth(addCalendarMonths(month, 1));
  return {
    startDate,
    endDate,
    startTime: getStartOfDate(startDate),
    endTime: getStartOfDate(endDate),
  };
}

import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

/** ISO 8601 in UTC with milliseconds, so that string order is time order. */
export type Timestamp = string;
/** `YYYY-MM-DD` in Dhaka. */
export type CalendarDate = string;
/** `YYYY-MM` in Dhaka. */
export type CalendarMonth = string;

// A fixed offset: Bangladesh has no daylight saving time, and Hermes cannot resolve zone names.
const DHAKA_UTC_OFFSET_HOURS = 6;

function toCalendarDate(date: Date): CalendarDate {
  return date.toISOString().slice(0, 10);
}

/** For formatting only: the local getters of the result read Dhaka's wall clock on any device. */
export function toDhakaWallClock(time: Timestamp | Date): Date {
  return addHours(new UTCDateMini(time), DHAKA_UTC_OFFSET_HOURS);
}

export function getDhakaDate(time: Timestamp | Date): CalendarDate {
  return toCalendarDate(toDhakaWallClock(time));
}

export function getMonthOfDate(date: CalendarDate): CalendarMonth {
  return date.slice(0, 7);
}

export function getDhakaMonth(time: Timestamp | Date): CalendarMonth {
  return getMonthOfDate(getDhakaDate(time));
}

export function getStartOfDate(date: CalendarDate): Timestamp {
  return addHours(new UTCDateMini(date), -DHAKA_UTC_OFFSET_HOURS).toISOString();
}

export function getFirstDateOfMonth(month: CalendarMonth): CalendarDate {
  return `${month}-01`;
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(new UTCDateMini(date), dayCount));
}

export function addCalendarMonths(month: CalendarMonth, monthCount: number): CalendarMonth {
  const firstDate = new UTCDateMini(getFirstDateOfMonth(month));
  return getMonthOfDate(toCalendarDate(addMonths(firstDate, monthCount)));
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(new UTCDateMini(endDate), new UTCDateMini(startDate));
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

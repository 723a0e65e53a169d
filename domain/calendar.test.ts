import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';

import {
  addCalendarDays,
  addCalendarMonths,
  countDaysBetween,
  getDhakaDate,
  getDhakaMonth,
  getDhakaTimeOfDay,
  getMonthRange,
  getStartOfDate,
} from './calendar';

const anyTime = fc.date({
  min: new Date('2010-02-01'),
  max: new Date('2100-01-01'),
  noInvalidDate: true,
});

describe.each([
  { timeZone: 'UTC', januaryOffsetMinutes: 0 },
  { timeZone: 'Asia/Dhaka', januaryOffsetMinutes: -360 },
  { timeZone: 'America/Los_Angeles', januaryOffsetMinutes: 480 },
  { timeZone: 'Pacific/Kiritimati', januaryOffsetMinutes: -840 },
])('with the process in $timeZone', ({ timeZone, januaryOffsetMinutes }) => {
  beforeAll(() => {
    vi.stubEnv('TZ', timeZone);
    expect(new Date('2027-01-15').getTimezoneOffset()).toBe(januaryOffsetMinutes);
  });
  afterAll(() => {
    vi.unstubAllEnvs();
  });

  test('the date changes at midnight in Dhaka', () => {
    expect(getDhakaDate('2027-01-31T17:59:59.999Z')).toBe('2027-01-31');
    expect(getDhakaDate('2027-01-31T18:00:00.000Z')).toBe('2027-02-01');
  });

  test('the month and year change at midnight in Dhaka', () => {
    expect(getDhakaMonth('2026-12-31T17:59:59.999Z')).toBe('2026-12');
    expect(getDhakaMonth('2026-12-31T18:00:00.000Z')).toBe('2027-01');
  });

  test('the date agrees with the time zone database', () => {
    const formatter = new Intl.DateTimeFormat('sv-SE', { timeZone: 'Asia/Dhaka' });
    fc.assert(
      fc.property(anyTime, (time) => {
        expect(getDhakaDate(time)).toBe(formatter.format(time));
      }),
    );
  });

  test('the wall clock shows an hour that daylight saving time skips in Los Angeles', () => {
    expect(getDhakaTimeOfDay('2027-03-13T20:30:00.000Z')).toBe('02:30');
  });

  test('a date starts at 18:00 UTC on the day before', () => {
    expect(getStartOfDate('2027-03-01')).toBe('2027-02-28T18:00:00.000Z');
  });

  test.each([
    ['2027-02-28', 1, '2027-03-01'],
    ['2028-02-28', 1, '2028-02-29'],
    ['2027-01-01', -1, '2026-12-31'],
    ['2027-03-13', 2, '2027-03-15'],
  ])('%s plus %i days is %s', (date, dayCount, expected) => {
    expect(addCalendarDays(date, dayCount)).toBe(expected);
  });

  test.each([
    ['2026-12', 1, '2027-01'],
    ['2027-03', -1, '2027-02'],
    ['2027-01', -13, '2025-12'],
  ])('%s plus %i months is %s', (month, monthCount, expected) => {
    expect(addCalendarMonths(month, monthCount)).toBe(expected);
  });

  test('counting days is the inverse of adding them', () => {
    fc.assert(
      fc.property(
        anyTime.map(getDhakaDate),
        fc.integer({ min: -800, max: 800 }),
        (date, dayCount) => {
          expect(countDaysBetween(date, addCalendarDays(date, dayCount))).toBe(dayCount);
        },
      ),
    );
  });

  test('a month range runs between two Dhaka midnights', () => {
    expect(getMonthRange('2026-12')).toEqual({
      startDate: '2026-12-01',
      endDate: '2027-01-01',
      startTime: '2026-11-30T18:00:00.000Z',
      endTime: '2026-12-31T18:00:00.000Z',
    });
  });

  test('every time lies in the range of its month', () => {
    fc.assert(
      fc.property(anyTime, (time) => {
        const { startTime, endTime } = getMonthRange(getDhakaMonth(time));
        expect(time.getTime()).toBeGreaterThanOrEqual(Date.parse(startTime));
        expect(time.getTime()).toBeLessThan(Date.parse(endTime));
      }),
    );
  });
});

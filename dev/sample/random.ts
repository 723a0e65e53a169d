import { SimpleFaker } from '@faker-js/faker';
import { addCalendarDays, getDhakaDate, getStartOfDate, type Timestamp } from '@shanko/domain';
import { addMinutes } from 'date-fns/addMinutes';

export type Random = SimpleFaker;
/** Both ends are inclusive. */
export type Range = [min: number, max: number];

export function createRandom(seed: number): Random {
  return new SimpleFaker({ seed });
}

export function pickInteger(random: Random, [min, max]: Range): number {
  return random.number.int({ min, max });
}

export function isInRange(value: number, [min, max]: Range): boolean {
  return value >= min && value <= max;
}

/** A time between two hours of Dhaka's wall clock, `daysAgo` days before the date of `now`. */
export function pickPastTime(
  random: Random,
  now: Date,
  daysAgo: number,
  [startHour, endHour]: Range,
): Timestamp {
  const midnight = getStartOfDate(addCalendarDays(getDhakaDate(now), -daysAgo));
  return addMinutes(midnight, pickInteger(random, [startHour * 60, endHour * 60])).toISOString();
}

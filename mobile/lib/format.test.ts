import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { createFormatter } from './format';

const bangla = createFormatter('bn');
const english = createFormatter('en');
// 00:30 on 1 February in Dhaka.
const NOW = '2027-01-31T18:30:00.000Z';

describe('numbers', () => {
  it.each([
    [0, '0'],
    [999, '999'],
    [1000, '1,000'],
    [12345678, '1,23,45,678'],
    [-1234.5678, '-1,234.5678'],
  ])('groups %d in lakhs', (value, expected) => {
    expect(english.formatNumber(value)).toBe(expected);
  });

  it.each([
    [125000, '৳১,২৫,০০০'],
    [62.5, '৳৬২.৫০'],
    [99.999999, '৳১০০'],
  ])('shows the poisha of %d taka only when there are some', (amountBdt, expected) => {
    expect(bangla.formatTaka(amountBdt)).toBe(expected);
  });

  it('converts the digits of a text without grouping', () => {
    expect(bangla.formatDigits('01300-000000')).toBe('০১৩০০-০০০০০০');
  });
});

describe.each([
  ['UTC', 0],
  ['America/Los_Angeles', 480],
  ['Pacific/Kiritimati', -840],
])('with the device in %s', (timeZone, offsetMinutes) => {
  beforeEach(() => {
    vi.stubEnv('TZ', timeZone);
    expect(new Date(NOW).getTimezoneOffset()).toBe(offsetMinutes);
  });
  afterEach(() => vi.unstubAllEnvs());

  it('shows an instant in Dhaka time', () => {
    expect(english.formatDateAndTime(NOW)).toBe('1 February 2027, 00:30');
  });

  it('keeps a calendar date on its day', () => {
    expect(bangla.formatDate('2027-03-01')).toBe('১ মার্চ ২০২৭');
  });

  it('names a calendar month', () => {
    expect(english.formatMonth('2027-01')).toBe('January 2027');
  });

  it.each([
    ['2027-01-31T18:00:00.000Z', 'Today, 00:00'],
    ['2027-01-31T17:59:00.000Z', 'Yesterday, 23:59'],
    ['2027-02-02T02:35:00.000Z', 'Tomorrow, 08:35'],
    ['2027-01-21T02:35:00.000Z', '21 Jan, 08:35'],
    ['2026-12-21T02:35:00.000Z', '21 Dec 2026, 08:35'],
  ])('names the Dhaka day of %s', (time, expected) => {
    expect(english.formatDayAndTime(time, NOW)).toBe(expected);
  });
});

it.each([
  ['2027-01-31T19:00:00.000Z', 'এইমাত্র'],
  ['2027-01-31T18:29:30.000Z', 'এইমাত্র'],
  ['2027-01-31T17:30:01.000Z', '৫৯ মিনিট আগে'],
  ['2027-01-30T18:31:00.000Z', '২৩ ঘণ্টা আগে'],
  ['2027-01-28T18:30:00.000Z', '৩ দিন আগে'],
])('rounds the time since %s down', (time, expected) => {
  expect(bangla.formatTimeSince(time, NOW)).toBe(expected);
});

describe('formatPhone', () => {
  it.each([
    ['+8801300000101', '০১৩০০-০০০১০১'],
    ['01300000101', '০১৩০০-০০০১০১'],
    ['+919800000000', '+৯১৯৮০০০০০০০০'],
  ])('formats %s as %s', (phone, expected) => {
    expect(createFormatter('bn').formatPhone(phone)).toBe(expected);
  });
});

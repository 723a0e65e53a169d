import {
  countDaysBetween,
  getDhakaDate,
  getDhakaTimeOfDay,
  getFirstDateOfMonth,
  type CalendarDate,
  type CalendarMonth,
  type Timestamp,
} from '@shanko/domain';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { bn } from 'date-fns/locale/bn';
import { enUS } from 'date-fns/locale/en-US';
import { parseISO } from 'date-fns/parseISO';

import { i18n } from '../i18n';
import type { Language } from '../i18n/languages';
import { formatNumber, localizeDigits } from '../i18n/numbers';

type Instant = Timestamp | Date;

/** Every result is in Dhaka time and in the language's digits. */
export interface Formatter {
  /** 12,34,567 */
  formatNumber: (value: number, fractionDigits?: number) => string;
  /** ৳2,550 or ৳62.50 */
  formatTaka: (amountBdt: number) => string;
  /** Converts the digits of a text, such as a phone number, without grouping them. */
  formatDigits: (text: string) => string;
  /** 01300-000101. A number that is not a Bangladeshi mobile number keeps its form. */
  formatPhone: (phone: string) => string;
  /** 26 years, or Under 1 year */
  formatAge: (ageYears: number) => string;
  /** 08:35 */
  formatTime: (time: Instant) => string;
  /** 21 January 2027 */
  formatDate: (date: CalendarDate) => string;
  /** 21 Jan */
  formatShortDate: (date: CalendarDate) => string;
  /** January 2027 */
  formatMonth: (month: CalendarMonth) => string;
  /** Jan */
  formatShortMonth: (month: CalendarMonth) => string;
  /** Jan 2027 */
  formatShortMonthAndYear: (month: CalendarMonth) => string;
  /** 21 January 2027, 08:35 */
  formatDateAndTime: (time: Instant) => string;
  /** Yesterday, Today, Tomorrow, 21 Jan, or 21 Jan 2026 outside the year of `now` */
  formatDay: (date: CalendarDate, now: Instant) => string;
  /** Today, 08:35 */
  formatDayAndTime: (time: Instant, now: Instant) => string;
  /** 2 hours ago */
  formatTimeSince: (time: Instant, now: Instant) => string;
}

const DATE_LOCALES = { bn, en: enUS };
const MOBILE_NUMBER = /^(?:\+88)?(01\d{3})(\d{6})$/;

export function convertToFahrenheit(tempC: number): number {
  return tempC * 1.8 + 32;
}

export function createFormatter(language: Language): Formatter {
  const t = i18n.getFixedT(language);

  function formatCalendarDate(date: CalendarDate, pattern: string): string {
    const text = format(parseISO(date), pattern, { locale: DATE_LOCALES[language] });
    return localizeDigits(text, language);
  }

  function formatDate(date: CalendarDate): string {
    return formatCalendarDate(date, 'd MMMM yyyy');
  }

  function formatTime(time: Instant): string {
    return localizeDigits(getDhakaTimeOfDay(time), language);
  }

  function formatDay(date: CalendarDate, now: Instant): string {
    const today = getDhakaDate(now);
    const dayOffset = countDaysBetween(today, date);
    if (dayOffset === -1) return t('yesterday');
    if (dayOffset === 0) return t('today');
    if (dayOffset === 1) return t('tomorrow');
    const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
    return formatCalendarDate(date, isCurrentYear ? 'd MMM' : 'd MMM yyyy');
  }

  function formatTimeSince(time: Instant, now: Instant): string {
    const minutes = differenceInMinutes(now, time);
    if (minutes < 1) return t('timeSince.justNow');
    if (minutes < minutesInHour) return t('timeSince.minutes', { count: minutes });
    if (minutes < minutesInDay) {
      return t('timeSince.hours', { count: Math.floor(minutes / minutesInHour) });
    }
    return t('timeSince.days', { count: Math.floor(minutes / minutesInDay) });
  }

  function formatTaka(amountBdt: number): string {
    const fractionDigits = amountBdt.toFixed(2).endsWith('.00') ? 0 : 2;
    return `৳${formatNumber(amountBdt, language, fractionDigits)}`;
  }

  return {
    formatNumber: (value, fractionDigits) => formatNumber(value, language, fractionDigits),
    formatTaka,
    formatDigits: (text) => localizeDigits(text, language),
    formatPhone: (phone) => localizeDigits(phone.replace(MOBILE_NUMBER, '$1-$2'), language),
    formatAge: (ageYears) =>
      ageYears === 0
        ? t('patient.underOneYear', { ns: 'referral' })
        : t('years', { count: ageYears }),
    formatTime,
    formatDate,
    formatShortDate: (date) => formatCalendarDate(date, 'd MMM'),
    formatMonth: (month) => formatCalendarDate(getFirstDateOfMonth(month), 'MMMM yyyy'),
    formatShortMonth: (month) => formatCalendarDate(getFirstDateOfMonth(month), 'MMM'),
    formatShortMonthAndYear: (month) => formatCalendarDate(getFirstDateOfMonth(month), 'MMM yyyy'),
    formatDateAndTime: (time) => `${formatDate(getDhakaDate(time))}, ${formatTime(time)}`,
    formatDay,
    formatDayAndTime: (time, now) => `${formatDay(getDhakaDate(time), now)}, ${formatTime(time)}`,
    formatTimeSince,
  };
}

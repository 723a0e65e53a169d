import { getDhakaDate, getDhakaTimeOfDay, type Timestamp } from '@shanko/domain';

/** Dhaka time, in a form that spreadsheets read as a date and time. */
export function formatDhakaTime(time: Timestamp): string {
  return `${getDhakaDate(time)} ${getDhakaTimeOfDay(time)}`;
}

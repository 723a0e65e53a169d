import { toDhakaWallClock, type Timestamp } from '@shanko/domain';
import { lightFormat } from 'date-fns/lightFormat';

/** Dhaka time, in a form that spreadsheets read as a date and time. */
export function formatDhakaTime(time: Timestamp): string {
  return lightFormat(toDhakaWallClock(time), 'yyyy-MM-dd HH:mm');
}

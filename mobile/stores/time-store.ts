import { getDhakaDate, type CalendarDate, type Timestamp } from '@shanko/domain';
import { create } from 'zustand';

import type { Clock } from '../services/clock';

interface TimeState {
  now: Timestamp;
  today: CalendarDate;
  isDeviceClockWrong: boolean;
}

function createTimeState(now: Timestamp, isDeviceClockWrong: boolean): TimeState {
  return { now, today: getDhakaDate(now), isDeviceClockWrong };
}

/** The corrected time as render state. Select `today` where the time of day does not matter. */
export const useTimeStore = create<TimeState>(() =>
  createTimeState(new Date().toISOString(), false),
);

export function refreshTimeStore(clock: Clock): void {
  useTimeStore.setState(createTimeState(clock.getNow(), clock.isDeviceClockWrong()));
}

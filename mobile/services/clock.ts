import type { Timestamp } from '@shanko/domain';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import { readJsonItem, type KeyValueStorage } from './key-value-storage';

const STORAGE_KEY = 'shanko.clock';
const MAX_CLOCK_ERROR_MS = minutesToMilliseconds(10);

interface ClockReference {
  serverTimeMs: number;
  offsetMs: number;
}

export interface Clock {
  /** The best estimate of the true time. */
  getNow(): Timestamp;
  getDeviceTimeMs(): number;
  isDeviceClockWrong(): boolean;
  recordServerTime(serverTime: Timestamp): Promise<void>;
}

function correctTime(deviceTimeMs: number, reference: ClockReference | null): number {
  if (!reference) return deviceTimeMs;
  const { serverTimeMs, offsetMs } = reference;
  const correctedTimeMs = deviceTimeMs + offsetMs;
  const wasClockSetRight =
    deviceTimeMs > serverTimeMs &&
    deviceTimeMs - serverTimeMs < Math.abs(correctedTimeMs - serverTimeMs);
  return wasClockSetRight ? deviceTimeMs : Math.max(correctedTimeMs, serverTimeMs);
}

export async function loadClock(
  storage: KeyValueStorage,
  getDeviceTimeMs: () => number,
): Promise<Clock> {
  let reference = await readJsonItem<ClockReference>(storage, STORAGE_KEY);
  return {
    getDeviceTimeMs,
    getNow: () => new Date(correctTime(getDeviceTimeMs(), reference)).toISOString(),
    isDeviceClockWrong() {
      const deviceTimeMs = getDeviceTimeMs();
      return Math.abs(correctTime(deviceTimeMs, reference) - deviceTimeMs) > MAX_CLOCK_ERROR_MS;
    },
    async recordServerTime(serverTime) {
      const serverTimeMs = Date.parse(serverTime);
      reference = { serverTimeMs, offsetMs: serverTimeMs - getDeviceTimeMs() };
      await storage.setItem(STORAGE_KEY, JSON.stringify(reference));
    },
  };
}

const RETRY_DELAYS_MS = [5_000, 30_000, 120_000, 600_000];

interface AttemptHistory {
  attempts: number;
  lastAttemptAt: number | null;
}

export function isFlagged({ attempts }: AttemptHistory): boolean {
  return attempts > RETRY_DELAYS_MS.length;
}

/** The time left until the next retry, or null when none is scheduled. */
export function getRetryDelayMs(
  { attempts, lastAttemptAt }: AttemptHistory,
  deviceTimeMs: number,
): number | null {
  const backoffMs = RETRY_DELAYS_MS[attempts - 1];
  if (backoffMs === undefined || lastAttemptAt === null) return null;
  const elapsedMs = deviceTimeMs - lastAttemptAt;
  const wasClockSetBack = elapsedMs < 0;
  return wasClockSetBack ? 0 : Math.max(0, backoffMs - elapsedMs);
}

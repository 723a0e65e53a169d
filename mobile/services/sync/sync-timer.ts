import type { ClinicContext } from '../dependencies';
import { loadNextBatch } from './push';
import { getRetryDelayMs } from './retry-policy';

export const POLL_INTERVAL_MS = 60_000;
const REALTIME_POLL_INTERVAL_MS = 300_000;
const MIN_SYNC_DELAY_MS = 1_000;
// Spreads the requests of phones that reconnected together.
const JITTER_RATIO = 0.2;

/** The time until the next poll or the next retry, whichever comes first. */
export async function getNextSyncDelayMs(
  context: ClinicContext,
  canRelyOnRealtime: boolean,
): Promise<number> {
  const intervalMs = canRelyOnRealtime ? REALTIME_POLL_INTERVAL_MS : POLL_INTERVAL_MS;
  const pollDelayMs = Math.round(intervalMs * (1 + JITTER_RATIO * (Math.random() - 0.5)));
  // An unreadable outbox must not stop the timer. The cycle has reported that failure already.
  const [oldestEntry] = await loadNextBatch(context).catch(() => []);
  const retryDelayMs = oldestEntry && getRetryDelayMs(oldestEntry, context.clock.getDeviceTimeMs());
  return Math.max(MIN_SYNC_DELAY_MS, Math.min(pollDelayMs, retryDelayMs ?? pollDelayMs));
}

import type { ClinicContext } from '../dependencies';
import { loadNextBatch } from './push';
import { getRetryDelayMs } from './retry-policy';
import type { SyncErrorKind } from './sync-errors';

export const POLL_INTERVAL_MS = 60_000;
const REALTIME_POLL_INTERVAL_MS = 300_000;
const MIN_SYNC_DELAY_MS = 1_000;
// Spreads the requests of phones that reconnected together.
const JITTER_RATIO = 0.2;

/** The time until the next poll or the next retry, whichever comes first. */
export async function getNextSyncDelayMs(
  context: ClinicContext,
  isRealtimeConnected: boolean,
  error: SyncErrorKind | null,
): Promise<number> {
  const intervalMs = isRealtimeConnected && !error ? REALTIME_POLL_INTERVAL_MS : POLL_INTERVAL_MS;
  const pollDelayMs = Math.round(intervalMs * (1 + JITTER_RATIO * (Math.random() - 0.5)));
  // A local failure counts no attempt, so an overdue retry would repeat without any backoff.
  if (error === 'disk_full' || error === 'unexpected') return pollDelayMs;
  // An unreadable outbox must not stop the timer.
  const [oldestEntry] = await loadNextBatch(context).catch(() => []);
  const retryDelayMs = oldestEntry && getRetryDelayMs(oldestEntry, context.clock.getDeviceTimeMs());
  return Math.max(MIN_SYNC_DELAY_MS, Math.min(pollDelayMs, retryDelayMs ?? pollDelayMs));
}

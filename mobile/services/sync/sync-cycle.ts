import type { ClinicContext } from '../dependencies';
import type { UnsentEntry } from './outbox';
import { pullPage } from './pull';
import { loadNextBatch, pushBatch } from './push';
import { getRetryDelayMs, isFlagged } from './retry-policy';
import { isRetryableError } from './sync-errors';

export interface SyncCycleOptions {
  /** Whether to push whatever the backoff. It is asked before each push, and answers true once. */
  takeForcedPush(): boolean;
  onDataChange(): void;
}

/**
 * Pushes, then pulls until nothing is left. It also pushes after every page, so that a write never
 * waits for a history download. A failed push does not stop the pull: it is thrown at the end.
 */
export async function runSyncCycle(
  context: ClinicContext,
  { takeForcedPush, onDataChange }: SyncCycleOptions,
): Promise<void> {
  let pushError: unknown = null;
  let hasPulled = false;

  function isDue(oldestEntry: UnsentEntry): boolean {
    if (isFlagged(oldestEntry)) return hasPulled && !pushError;
    const retryDelayMs = getRetryDelayMs(oldestEntry, context.clock.getDeviceTimeMs());
    return retryDelayMs === null || retryDelayMs === 0;
  }

  /** Returns whether the server answered any change. */
  async function pushDueChanges(): Promise<boolean> {
    const isForced = takeForcedPush();
    let hasAnswers = false;
    while (true) {
      const batch = await loadNextBatch(context);
      const [oldestEntry] = batch;
      if (!oldestEntry || !(isForced || hasAnswers || isDue(oldestEntry))) return hasAnswers;
      try {
        await pushBatch(context, batch);
        pushError = null;
        hasAnswers = true;
      } catch (error) {
        if (!isRetryableError(error)) throw error;
        pushError = error;
        return hasAnswers;
      } finally {
        onDataChange();
      }
    }
  }

  await pushDueChanges();
  let needsPull = true;
  while (needsPull) {
    const page = await pullPage(context);
    hasPulled = true;
    if (page.hasChangedRecords) onDataChange();
    const hasAnswers = await pushDueChanges();
    needsPull = page.hasMore || hasAnswers;
  }
  if (pushError) throw pushError;
}

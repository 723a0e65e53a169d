import { REALTIME_EVENTS } from '@shanko/domain';

import { hasErrorCode } from '../../lib/http/errors';
import type { ClinicContext } from '../dependencies';
import { startBackupRecovery } from './backup-recovery';
import { runSyncCycle } from './sync-cycle';
import {
  findSessionErrorCode,
  getSyncErrorKind,
  type SessionErrorCode,
  type SyncErrorKind,
} from './sync-errors';
import { getNextSyncDelayMs } from './sync-timer';

/** `reconnect` and `manual` push during a backoff, and `manual` also tries while offline. */
export type SyncTrigger = 'automatic' | 'reconnect' | 'manual';

export interface SyncOutcome {
  error: SyncErrorKind | null;
  /** When to request the next sync, if no other trigger comes first. */
  nextSyncDelayMs: number;
}

export interface SyncListener {
  onSyncStart(): void;
  onSyncEnd(outcome: SyncOutcome): void;
  /** Records or the outbox changed. */
  onDataChange(): void;
  /** The server ended the session. The engine has stopped. */
  onSessionEnd(code: SessionErrorCode): void;
}

export interface SyncEngine {
  /** Resolves when the requested cycle has ended. Failures go to the listener. */
  requestSync(trigger: SyncTrigger): Promise<void>;
  stop(): void;
}

/** Runs one sync cycle at a time. Any number of triggers during a cycle request one more. */
export function startSyncEngine(context: ClinicContext, listener: SyncListener): SyncEngine {
  let activeRun: Promise<void> | null = null;
  let isCycleRequested = false;
  let isPushForced = false;
  let isRealtimeConnected = false;
  let isStopped = false;

  // A response that arrives after `stop` is dropped: the next engine may own the database by then.
  async function sendWhileRunning<T>(send: () => Promise<T>): Promise<T> {
    const response = isStopped ? null : await send();
    if (response === null || isStopped) throw new Error('The sync engine has stopped.');
    return response;
  }

  const cycleContext: ClinicContext = {
    ...context,
    api: {
      ...context.api,
      pull: (token, query) => sendWhileRunning(() => context.api.pull(token, query)),
      push: (token, request) => sendWhileRunning(() => context.api.push(token, request)),
    },
  };

  function takeForcedPush(): boolean {
    const wasForced = isPushForced;
    isPushForced = false;
    return wasForced;
  }

  async function runCycleWithRecovery(): Promise<void> {
    const options = { takeForcedPush, onDataChange: listener.onDataChange };
    try {
      await runSyncCycle(cycleContext, options);
    } catch (error) {
      if (isStopped || !hasErrorCode(error, 'server_behind')) throw error;
      await startBackupRecovery(context.database);
      isPushForced = true;
      await runSyncCycle(cycleContext, options);
    }
  }

  async function runRequestedCycles(): Promise<void> {
    listener.onSyncStart();
    let outcome: SyncOutcome;
    do {
      isCycleRequested = false;
      const error = await runCycleWithRecovery().then(() => null, handleCycleError);
      outcome = {
        error,
        nextSyncDelayMs: await getNextSyncDelayMs(context, isRealtimeConnected, error),
      };
    } while (isCycleRequested && !isStopped);
    activeRun = null;
    if (!isStopped) listener.onSyncEnd(outcome);
  }

  function handleCycleError(error: unknown): SyncErrorKind {
    const sessionErrorCode = findSessionErrorCode(error);
    if (sessionErrorCode && !isStopped) {
      stop();
      listener.onSessionEnd(sessionErrorCode);
    }
    return getSyncErrorKind(error);
  }

  async function requestSync(trigger: SyncTrigger): Promise<void> {
    if (isStopped || (trigger !== 'manual' && !context.isOnline())) return;
    isCycleRequested = true;
    isPushForced ||= trigger !== 'automatic';
    activeRun ??= runRequestedCycles();
    await activeRun;
  }

  function stop(): void {
    isStopped = true;
    realtime.close();
  }

  // Events can be missed around a connection change, and the server drops a revoked session's socket.
  function handleConnectionChange(isConnected: boolean): void {
    isRealtimeConnected = isConnected;
    void requestSync('automatic');
  }

  const realtime = context.connectRealtime(context.token);
  realtime.on('connect', () => handleConnectionChange(true));
  realtime.on('disconnect', () => handleConnectionChange(false));
  for (const event of REALTIME_EVENTS) realtime.on(event, () => void requestSync('automatic'));

  return { requestSync, stop };
}

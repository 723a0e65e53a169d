import { canReachStatus, type Change, type Source } from '@shanko/domain';
import type { NotNull, Selectable } from 'kysely';

import { decodeJson } from '../../lib/database/json';
import type { LocalDatabase, OutboxTable } from '../../lib/database/schema';
import { isFlagged } from './retry-policy';

/** The server has not stored these changes. */
export const UNSENT_STATES = ['queued', 'refused'] as const;
/** The server has stored these changes. They are kept for a while in case it loses them. */
export const ANSWERED_STATES = ['applied', 'conflict'] as const;

export interface OutboxEntry {
  change: Change;
  sourceKey: string;
  authorId: string;
}

export type UnsentStatus =
  | 'queued'
  /** Failed every retry. It is still sent whenever the connection proves to work. */
  | 'flagged'
  /** Waits for the provider to retry or discard it. */
  | 'refused'
  /** Made by another provider. Waits for its author, or for a colleague to release it. */
  | 'held'
  /** Waits behind a refused or held change to the same referral or meeting. */
  | 'blocked';

export interface UnsentEntry extends OutboxEntry {
  status: UnsentStatus;
  attempts: number;
  lastAttemptAt: number | null;
  /** The code of the refusal, when `status` is `refused`. */
  error: string | null;
}

export interface ConflictEntry extends OutboxEntry {
  /** The referral or meeting as the server had it when the change lost. */
  serverRecord: Source;
}

export interface ReplayEntry extends OutboxEntry {
  /** Null unless the change lost a conflict. */
  serverRecord: Source | null;
}

function getOwnStatus(row: Selectable<OutboxTable>, providerId: string | null): UnsentStatus {
  if (row.state === 'refused') return 'refused';
  if (row.authorId !== providerId && !row.isReleased) return 'held';
  return isFlagged(row) ? 'flagged' : 'queued';
}

export function isSendable(status: UnsentStatus): boolean {
  return status === 'queued' || status === 'flagged';
}

/** Whether `change` is a missing earlier step, such as an approval, that `entry` is waiting for. */
function isPrerequisite(change: Change, { error, change: waitingChange }: UnsentEntry): boolean {
  if (change.entity === 'meeting' || waitingChange.entity === 'meeting') return false;
  return error === 'not_yet' && canReachStatus(change.payload.from, waitingChange.payload.from);
}

/** Oldest first, as `providerId` sees them. Pass null when nobody is signed in. */
export async function listUnsentEntries(
  database: LocalDatabase,
  providerId: string | null,
): Promise<UnsentEntry[]> {
  const rows = await database
    .selectFrom('outbox')
    .selectAll()
    .where('state', 'in', UNSENT_STATES)
    .orderBy('sequence')
    .execute();

  const blockers: UnsentEntry[] = [];
  return rows.map((row) => {
    const { sourceKey, authorId, attempts, lastAttemptAt, error } = row;
    const change = decodeJson(row.change);
    const status = getOwnStatus(row, providerId);
    const entry = { change, sourceKey, authorId, status, attempts, lastAttemptAt, error };
    if (!isSendable(status)) {
      blockers.push(entry);
      return entry;
    }
    const isBlocked = blockers.some(
      (blocker) => blocker.sourceKey === sourceKey && !isPrerequisite(change, blocker),
    );
    return isBlocked ? { ...entry, status: 'blocked' } : entry;
  });
}

/** Queued changes, and answered ones whose records a pull has yet to deliver. Oldest first. */
export async function listReplayEntries(database: LocalDatabase): Promise<ReplayEntry[]> {
  const rows = await database
    .selectFrom('outbox')
    .select(['change', 'sourceKey', 'authorId', 'conflictRecord'])
    .where('state', '!=', 'refused')
    .where('confirmedAt', 'is', null)
    .orderBy('sequence')
    .execute();
  return rows.map(({ change, conflictRecord, ...entry }) => ({
    ...entry,
    change: decodeJson(change),
    serverRecord: conflictRecord === null ? null : decodeJson(conflictRecord),
  }));
}

/** Conflicts that the provider has not reviewed, oldest first. */
export async function listConflictEntries(database: LocalDatabase): Promise<ConflictEntry[]> {
  const rows = await database
    .selectFrom('outbox')
    .select(['change', 'sourceKey', 'authorId', 'conflictRecord'])
    .where('state', '=', 'conflict')
    .where('isReviewed', '=', 0)
    .orderBy('sequence')
    .$narrowType<{ conflictRecord: NotNull }>()
    .execute();
  return rows.map(({ change, conflictRecord, ...entry }) => ({
    ...entry,
    change: decodeJson(change),
    serverRecord: decodeJson(conflictRecord),
  }));
}

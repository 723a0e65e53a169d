import type { Change, Source } from '@shanko/domain';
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

function getOwnStatus(row: Selectable<OutboxTable>, providerId: string | null): UnsentStatus {
  if (row.state === 'refused') return 'refused';
  if (row.authorId !== providerId && !row.isReleased) return 'held';
  return isFlagged(row) ? 'flagged' : 'queued';
}

export function isSendable(status: UnsentStatus): boolean {
  return status === 'queued' || status === 'flagged';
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

  const blockedSourceKeys = new Set<string>();
  return rows.map((row) => {
    const { sourceKey, authorId, attempts, lastAttemptAt, error } = row;
    const ownStatus = getOwnStatus(row, providerId);
    const status =
      isSendable(ownStatus) && blockedSourceKeys.has(sourceKey) ? 'blocked' : ownStatus;
    if (!isSendable(status)) blockedSourceKeys.add(sourceKey);
    const change = decodeJson(row.change);
    return { change, sourceKey, authorId, status, attempts, lastAttemptAt, error };
  });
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

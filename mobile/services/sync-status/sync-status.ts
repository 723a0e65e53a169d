import {
  findById,
  getChangeSource,
  type RecordSet,
  type SourceReference,
  type Timestamp,
} from '@shanko/domain';

import type { ClinicContext } from '../dependencies';
import { loadCurrentRecords } from '../store/records';
import {
  listConflictEntries,
  listUnsentEntries,
  type ConflictEntry,
  type OutboxEntry,
  type UnsentEntry,
  type UnsentStatus,
} from '../sync/outbox';
import { getConflictOutcome, type ConflictOutcome } from './conflict';

export interface NamedSource extends SourceReference {
  /** The patient's name or the meeting's topic. Null when the phone no longer has the record. */
  name: string | null;
}

export interface SourceEntry extends UnsentEntry {
  source: NamedSource;
}

/** The changes to one referral or meeting, oldest first. */
export interface SourceGroup<Entry> {
  sourceKey: string;
  source: NamedSource;
  entries: Entry[];
}

export type Conflict = SourceGroup<ConflictEntry> & ConflictOutcome;

export interface SyncStatus {
  conflicts: Conflict[];
  refusedEntries: SourceEntry[];
  heldGroups: SourceGroup<UnsentEntry>[];
  /** Queued, flagged and blocked changes. */
  waitingEntries: SourceEntry[];
}

function getNamedSource({ change }: OutboxEntry, records: RecordSet): NamedSource {
  const source = getChangeSource(change);
  if (source.sourceType === 'meeting') {
    return { ...source, name: findById(records.meetings, source.sourceId)?.topic ?? null };
  }
  const referral = findById(records.referrals, source.sourceId);
  const patient = referral && findById(records.patients, referral.patientId);
  return { ...source, name: patient?.name ?? null };
}

function groupBySource<Entry extends OutboxEntry>(
  entries: Entry[],
  records: RecordSet,
): SourceGroup<Entry>[] {
  const groups = new Map<string, SourceGroup<Entry>>();
  for (const entry of entries) {
    const { sourceKey } = entry;
    const group = groups.get(sourceKey);
    if (group) {
      group.entries.push(entry);
    } else {
      groups.set(sourceKey, {
        sourceKey,
        source: getNamedSource(entry, records),
        entries: [entry],
      });
    }
  }
  return [...groups.values()];
}

export function loadSyncStatus(
  { database, providerId }: ClinicContext,
  now: Timestamp,
): Promise<SyncStatus> {
  // One transaction, so that a change that is answered meanwhile is not listed twice.
  return database.transaction().execute(async (transaction) => {
    const unsentEntries = await listUnsentEntries(transaction, providerId);
    const conflictEntries = await listConflictEntries(transaction);
    const sources = [...unsentEntries, ...conflictEntries].map(({ change }) =>
      getChangeSource(change),
    );
    const records = await loadCurrentRecords(transaction, sources);

    function selectEntries(statuses: UnsentStatus[]): SourceEntry[] {
      return unsentEntries
        .filter((entry) => statuses.includes(entry.status))
        .map((entry) => ({ ...entry, source: getNamedSource(entry, records) }));
    }

    return {
      conflicts: groupBySource(conflictEntries, records).map((group) => ({
        ...group,
        ...getConflictOutcome(group.entries, records, now),
      })),
      refusedEntries: selectEntries(['refused']),
      heldGroups: groupBySource(selectEntries(['held']), records),
      waitingEntries: selectEntries(['queued', 'flagged', 'blocked']),
    };
  });
}

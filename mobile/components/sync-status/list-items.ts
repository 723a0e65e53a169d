import type {
  Conflict,
  SourceEntry,
  SourceGroup,
  SyncStatus,
} from '../../services/sync-status/sync-status';
import type { OutboxEntry } from '../../services/sync/outbox';

export type Section = 'review' | 'held' | 'waiting';

export type ListItem = { key: string } & (
  | { type: 'heading'; section: Section; count: number }
  | { type: 'conflict'; conflict: Conflict }
  | { type: 'refused'; entry: SourceEntry }
  | { type: 'held'; group: SourceGroup<OutboxEntry> }
  | { type: 'sendAll'; entries: OutboxEntry[] }
  | { type: 'waiting'; entry: SourceEntry; isFirst: boolean; isLast: boolean }
);

function addHeading(section: Section, items: ListItem[], count = items.length): ListItem[] {
  return items.length === 0 ? [] : [{ key: section, type: 'heading', section, count }, ...items];
}

function listReviewItems({ conflicts, refusedEntries }: SyncStatus): ListItem[] {
  return addHeading('review', [
    ...conflicts.map((conflict): ListItem => ({
      key: conflict.sourceKey,
      type: 'conflict',
      conflict,
    })),
    ...refusedEntries.map((entry): ListItem => ({ key: entry.change.id, type: 'refused', entry })),
  ]);
}

function listHeldItems({ heldGroups }: SyncStatus): ListItem[] {
  const entries = heldGroups.flatMap((group) => group.entries);
  const items = heldGroups.map((group): ListItem => ({
    key: `held:${group.sourceKey}`,
    type: 'held',
    group,
  }));
  if (heldGroups.length > 1) items.push({ key: 'sendAll', type: 'sendAll', entries });
  return addHeading('held', items, entries.length);
}

function listWaitingItems({ waitingEntries }: SyncStatus): ListItem[] {
  const items = waitingEntries.map((entry, index): ListItem => ({
    key: entry.change.id,
    type: 'waiting',
    entry,
    isFirst: index === 0,
    isLast: index === waitingEntries.length - 1,
  }));
  return addHeading('waiting', items);
}

/** Flattens the sections into the rows of one virtualized list. */
export function createListItems(status: SyncStatus): ListItem[] {
  return [...listReviewItems(status), ...listHeldItems(status), ...listWaitingItems(status)];
}

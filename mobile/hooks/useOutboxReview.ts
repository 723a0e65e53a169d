import type { ClinicContext } from '../services/dependencies';
import type { OutboxEntry } from '../services/sync/outbox';
import {
  discardRefusedChange,
  markConflictsReviewed,
  releaseHeldChanges,
  retryRefusedChange,
} from '../services/sync/outbox-review';
import { useLocalWrite } from './useLocalWrite';

type Write = (context: ClinicContext) => Promise<void>;

export interface OutboxReview {
  markReviewed(entries: OutboxEntry[]): void;
  retryRefused(entry: OutboxEntry): void;
  discardRefused(entry: OutboxEntry): void;
  releaseHeld(entries: OutboxEntry[]): void;
  /** The failure of the last of these writes, or null. */
  error: unknown;
}

function listChangeIds(entries: OutboxEntry[]): string[] {
  return entries.map((entry) => entry.change.id);
}

export function useOutboxReview(): OutboxReview {
  const { submit, error } = useLocalWrite((context, write: Write) => write(context));
  return {
    markReviewed: (entries) =>
      void submit((context) => markConflictsReviewed(context, listChangeIds(entries))),
    retryRefused: ({ change }) => void submit((context) => retryRefusedChange(context, change.id)),
    discardRefused: ({ change }) =>
      void submit((context) => discardRefusedChange(context, change.id)),
    releaseHeld: (entries) =>
      void submit((context) => releaseHeldChanges(context, listChangeIds(entries))),
    error,
  };
}

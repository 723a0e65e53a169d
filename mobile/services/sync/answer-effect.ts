import {
  deriveIncomeEntry,
  findById,
  isReferral,
  mergeRecords,
  type Change,
  type ChangeResult,
  type CurrentRecords,
  type RecordSet,
  type Source,
} from '@shanko/domain';

import type { OutboxEntry } from './outbox';
import { evaluateEntry } from './replay';

/**
 * What an answer implies about the server's records. Writing it keeps the screens right when the
 * following pull fails. The next successful pull replaces it with the server's exact records.
 */
export function getAnswerEffect(
  records: CurrentRecords,
  entry: OutboxEntry,
  result: ChangeResult,
): Partial<RecordSet> {
  if (result.outcome === 'refused') return {};
  const sourceWrites = result.outcome === 'conflict' ? getSourceWrites(records, result.record) : {};
  const evaluation = evaluateEntry(mergeRecords(records, sourceWrites), entry);
  const changeWrites = evaluation.outcome === result.outcome ? evaluation.writes : {};
  return omitPulledRecords(records, entry.change, { ...sourceWrites, ...changeWrites });
}

function getSourceWrites(records: CurrentRecords, source: Source): Partial<RecordSet> {
  const localSources: Source[] = isReferral(source) ? records.referrals : records.meetings;
  const localVersion = findById(localSources, source.id)?.version ?? 0;
  if (source.version <= localVersion) return {};
  const incomeEntries = [deriveIncomeEntry(source, records)];
  return isReferral(source)
    ? { referrals: [source], incomeEntries }
    : { meetings: [source], incomeEntries };
}

/** After a lost response, a pull can deliver exact records first, and never delivers them again. */
function omitPulledRecords(
  records: CurrentRecords,
  change: Change,
  writes: Partial<RecordSet>,
): Partial<RecordSet> {
  const incomeEntries = writes.incomeEntries?.filter(
    (entry) => entry.status !== findById(records.incomeEntries, entry.id)?.status,
  );
  const isCarePulled =
    change.op === 'create' &&
    [...records.services, ...records.escalations].some((care) => care.id === change.recordId);
  return isCarePulled
    ? { referrals: writes.referrals, incomeEntries }
    : { ...writes, incomeEntries };
}

import type {
  Escalation,
  IncentiveRate,
  IncomeEntry,
  Meeting,
  Patient,
  Referral,
  Service,
} from './entities';

/** The records that a change can write, by collection. */
export interface RecordSet {
  patients: Patient[];
  referrals: Referral[];
  services: Service[];
  escalations: Escalation[];
  meetings: Meeting[];
  incomeEntries: IncomeEntry[];
}

export type RecordCollection = keyof RecordSet;

/** In foreign key order: a collection refers only to those before it. */
export const RECORD_COLLECTIONS = [
  'patients',
  'referrals',
  'services',
  'escalations',
  'meetings',
  'incomeEntries',
] as const satisfies readonly RecordCollection[];

/** What a change is judged against: its referral or meeting, their related records, and rates. */
export interface CurrentRecords extends RecordSet {
  incentiveRates: IncentiveRate[];
}

export function createEmptyRecordSet(): RecordSet {
  return {
    patients: [],
    referrals: [],
    services: [],
    escalations: [],
    meetings: [],
    incomeEntries: [],
  };
}

export function findById<T extends { id: string }>(records: T[], id: string): T | undefined {
  return records.find((record) => record.id === id);
}

function mergeById<T extends { id: string }>(records: T[], updates: T[] = []): T[] {
  const updatedIds = new Set(updates.map((update) => update.id));
  return [...records.filter((record) => !updatedIds.has(record.id)), ...updates];
}

/** Returns `records` with each record of `writes` added, or replacing the one with its id. */
export function mergeRecords<T extends RecordSet>(records: T, writes: Partial<RecordSet>): T {
  return {
    ...records,
    patients: mergeById(records.patients, writes.patients),
    referrals: mergeById(records.referrals, writes.referrals),
    services: mergeById(records.services, writes.services),
    escalations: mergeById(records.escalations, writes.escalations),
    meetings: mergeById(records.meetings, writes.meetings),
    incomeEntries: mergeById(records.incomeEntries, writes.incomeEntries),
  };
}

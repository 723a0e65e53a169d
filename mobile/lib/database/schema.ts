import type {
  Change,
  Clinic,
  Colleague,
  Escalation,
  IncentiveRate,
  IncomeEntry,
  Meeting,
  Mhv,
  Patient,
  RecordCollection,
  Referral,
  Service,
  Source,
  Timestamp,
} from '@shanko/domain';
import type { Generated, GeneratedAlways, Kysely } from 'kysely';

import type { JsonText } from './json';

export type SqliteBoolean = 0 | 1;

/** A whole record as JSON, plus generated columns for the fields that queries filter or sort by. */
type RecordTable<T, Column extends keyof T = never> = { id: string; data: JsonText<T> } & {
  [Field in Column]: GeneratedAlways<T[Field]>;
};

export interface OutboxTable {
  sequence: Generated<number>;
  id: string;
  sourceKey: string;
  authorId: string;
  change: JsonText<Change>;
  state: Generated<'queued' | 'refused' | 'applied' | 'conflict'>;
  attempts: Generated<number>;
  /** Epoch milliseconds on the device's own, uncorrected clock. */
  lastAttemptAt: number | null;
  /** The code of the server's refusal. */
  error: string | null;
  /** Whether a provider other than the author may send the change. */
  isReleased: Generated<SqliteBoolean>;
  conflictRecord: JsonText<Source> | null;
  isReviewed: Generated<SqliteBoolean>;
  /** The server time of the first pull after the change was applied or lost a conflict. */
  confirmedAt: Timestamp | null;
}

export interface SyncStateTable {
  since: string | null;
  seen: string | null;
  lastSyncAt: Timestamp | null;
  isHistoryComplete: SqliteBoolean;
}

export interface LocalSchema {
  clinics: RecordTable<Clinic>;
  providers: RecordTable<Colleague, 'name'>;
  mhvs: RecordTable<Mhv, 'name'>;
  incentiveRates: { position: number; data: JsonText<IncentiveRate> };
  patients: RecordTable<Patient, 'name' | 'householdId'>;
  referrals: RecordTable<Referral, 'patientId' | 'mhvId' | 'status' | 'urgency' | 'createdAt'>;
  services: RecordTable<Service, 'referralId' | 'servedAt' | 'followUpDate'>;
  escalations: RecordTable<Escalation, 'referralId'>;
  meetings: RecordTable<Meeting, 'mhvId' | 'status' | 'date'>;
  incomeEntries: RecordTable<
    IncomeEntry,
    'mhvId' | 'sourceType' | 'sourceId' | 'amountBdt' | 'status' | 'date'
  >;
  /** The search index: the distinct words of patients' names, and the terms that find a record. */
  nameWords: { word: string };
  patientTerms: { kind: 'name' | 'id'; term: string; patientId: string };
  referralTerms: { term: string; referralId: string };
  /** The server's copy of each record that an unsent change overwrote. Null if it has none. */
  serverCopies: { collection: RecordCollection; id: string; data: JsonText<{ id: string }> | null };
  /** Records that the server has not sent again since it was restored from a backup. */
  staleRecords: { collection: string; id: string };
  outbox: OutboxTable;
  syncState: SyncStateTable;
  drafts: { providerId: string; referralId: string; entity: string; data: string };
}

export type LocalDatabase = Kysely<LocalSchema>;

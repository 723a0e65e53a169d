import type {
  Change,
  ChangeResult,
  Clinic,
  Colleague,
  Escalation,
  IncentiveRate,
  IncomeEntry,
  Medicine,
  Meeting,
  Mhv,
  Patient,
  Provider,
  Referral,
  Service,
  Timestamp,
} from '@shanko/domain';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

import type { DiagnosisTable, DiagnosisWordTable } from '../icd11/tables';

type WithDefaults<Row, Column extends keyof Row> = Omit<Row, Column> & {
  [Name in Column]: Generated<Row[Name]>;
};

/** A trigger sets both columns on every write. Together they order a clinic's rows for pulls. */
type Stamped<Row> = Row & { stamp: GeneratedAlways<number>; ordinal: GeneratedAlways<number> };

type ProviderTable = WithDefaults<Provider, 'role'> & {
  /** Null until the first password is set. */
  passwordHash: string | null;
  disabled: Generated<boolean>;
};

type ReferralTable = WithDefaults<
  Referral,
  'createdAt' | 'symptoms' | 'vitals' | 'urgency' | 'status' | 'version' | 'updatedAt'
>;

type ServiceTable = Omit<Service, 'medicines'> & { medicines: JSONColumnType<Medicine[]> };

interface ChangeOutcomeTable {
  clinicId: string;
  changeId: string;
  authorId: string;
  senderId: string;
  receivedAt: Timestamp;
  change: Change;
  result: ChangeResult;
}

interface SessionTokenTable {
  tokenHash: string;
  providerId: string;
  /** The provider's clinic at sign-in. */
  clinicId: string;
  expiresAt: Timestamp;
}

/** Names are camelCase here and snake_case in PostgreSQL. */
export interface Tables {
  clinics: Stamped<Clinic>;
  providers: ProviderTable;
  /** Every provider who works or worked at a clinic. A trigger on `providers` maintains it. */
  colleagues: Stamped<Colleague & { clinicId: string }>;
  mhvs: Stamped<WithDefaults<Mhv, 'villages' | 'active'>>;
  patients: Stamped<Patient>;
  referrals: Stamped<ReferralTable>;
  services: Stamped<ServiceTable>;
  escalations: Stamped<Escalation>;
  meetings: Stamped<WithDefaults<Meeting, 'createdAt' | 'status' | 'version'>>;
  incomeEntries: Stamped<IncomeEntry>;
  incentiveRates: IncentiveRate;
  /** Each patient's age as intake last received it, which tells an edit from a resend. */
  reportedAges: { clinicId: string; patientId: string; ageYears: number };
  clinicClocks: { clinicId: string; stamp: number };
  issuedStamps: { clinicId: string; stamp: number };
  changeOutcomes: ChangeOutcomeTable;
  sessionTokens: SessionTokenTable;
  intakeKeys: { name: string; keyHash: string; createdAt: Generated<Timestamp> };
  attemptCounters: { keyHash: string; attemptCount: number; expiresAt: Timestamp };
  passwordCodes: { keyHash: string; codeHash: string; attemptCount: number; expiresAt: Timestamp };
  diagnoses: DiagnosisTable;
  diagnosisWords: DiagnosisWordTable;
  sampleMarker: { isSample: boolean };
}

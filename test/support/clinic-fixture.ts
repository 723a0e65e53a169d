import {
  getDhakaDate,
  type Meeting,
  type Mhv,
  type Patient,
  type Provider,
  type Referral,
} from '@shanko/domain';
import { subHours } from 'date-fns/subHours';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';

import { sendIntake, type IntakeRecords } from '../../dev/intake-client';
import {
  generateSampleClinic,
  type SampleClinic,
  type SampleOptions,
} from '../../dev/sample/generate-clinic';
import { SAMPLE_SEED } from '../../dev/sample/seed-database';
import { storeClinicHistory } from '../../dev/sample/store-clinic';
import type { Database } from '../../server/db/database';
import {
  selectRecords,
  selectRecordsById,
  type ClinicTable,
  type Entity,
} from '../../server/db/records';
import type { AppServer } from './app-server';
import { ColleagueClient } from './colleague-client';
import { buildMeeting, buildPatient, buildReferral } from './record-factories';
import {
  insertTestClinic,
  insertTestProvider,
  type TestAccount,
  type TestClinic,
  type TestClinicOptions,
} from './test-clinic';

type DecisionField = 'status' | 'rejectReason' | 'decisionReason' | 'decidedAt' | 'decidedBy';
export type ReferralFields = Partial<Omit<Referral, DecisionField>> & {
  patient?: Partial<Patient>;
};
export type MeetingFields = Partial<Omit<Meeting, DecisionField>>;
export type ReferralWithPatient = Referral & { patient: Patient };

/** One clinic on a running server, and everything that happens to it outside the app. */
export class ClinicFixture {
  readonly id: string;
  readonly name: string;
  readonly provider: Provider;
  readonly password: string;
  readonly token: string;
  readonly mhvs: Mhv[];
  readonly key: string;
  readonly colleague: ColleagueClient;
  readonly database: Database;
  readonly #serverUrl: string;
  #nextPatientNumber = 90_001;

  constructor(server: AppServer, testClinic: TestClinic, colleagueAccount: TestAccount) {
    this.id = testClinic.clinic.id;
    this.name = testClinic.clinic.name;
    this.provider = testClinic.provider;
    this.password = testClinic.password;
    this.token = testClinic.token;
    this.mhvs = testClinic.mhvs;
    this.key = testClinic.key;
    this.colleague = new ColleagueClient(server.url, colleagueAccount);
    this.database = server.database;
    this.#serverUrl = server.url;
  }

  /** Adds or edits records through the intake API. */
  sendIntake(records: IntakeRecords): Promise<void> {
    return sendIntake({ serverUrl: this.#serverUrl, key: this.key, clinicId: this.id }, records);
  }

  /** Sends a pending referral of a new patient, created now, through the intake API. */
  async addReferral(fields: ReferralFields = {}): Promise<ReferralWithPatient> {
    const referral = this.#buildReferral(fields);
    await this.sendIntake({ patients: [referral.patient], referrals: [referral] });
    return referral;
  }

  /** Adds a referral that the colleague approved at the time of its creation. */
  async addApprovedReferral(fields: ReferralFields = {}): Promise<ReferralWithPatient> {
    const { id, createdAt, patient } = await this.addReferral(fields);
    await this.colleague.approveReferral(id, { createdAt });
    return { ...(await this.getRecord('referrals', id)), patient };
  }

  /** Adds a referral that was created, approved and served `daysAgo` times 24 hours ago. */
  async addServedReferral({
    daysAgo = 0,
    ...fields
  }: ReferralFields & { daysAgo?: number } = {}): Promise<ReferralWithPatient> {
    const { id, createdAt, patient } = await this.addApprovedReferral({
      createdAt: subHours(new Date(), daysAgo * 24).toISOString(),
      ...fields,
    });
    await this.colleague.serveReferral(id, { createdAt });
    return { ...(await this.getRecord('referrals', id)), patient };
  }

  /** Sends a pending meeting, dated today, through the intake API. */
  async addMeeting(fields: MeetingFields = {}): Promise<Meeting> {
    const meeting = buildMeeting({
      id: randomUUID(),
      clinicId: this.id,
      date: getDhakaDate(new Date()),
      ...fields,
    });
    await this.sendIntake({ meetings: [meeting] });
    return this.getRecord('meetings', meeting.id);
  }

  /** Inserts a pending referral as another system would: plain SQL and the required columns. */
  async insertReferralBySql(
    fields: Pick<ReferralFields, 'patient' | 'mhvId' | 'reason'> = {},
  ): Promise<ReferralWithPatient> {
    const { id, mhvId, reason, patient } = this.#buildReferral(fields);
    const { name, ageYears, sex, village, householdId } = patient;
    await sql`
      insert into patients (clinic_id, id, name, age_years, sex, village, household_id)
      values (${this.id}, ${patient.id}, ${name}, ${ageYears}, ${sex}, ${village}, ${householdId})
    `.execute(this.database);
    await sql`
      insert into referrals (clinic_id, id, patient_id, mhv_id, reason)
      values (${this.id}, ${id}, ${patient.id}, ${mhvId}, ${reason})
    `.execute(this.database);
    return { ...(await this.getRecord('referrals', id)), patient };
  }

  /** Gives this clinic the sample's MHVs and history, by default three months up to now. */
  async loadSample(options: Partial<SampleOptions> = {}): Promise<SampleClinic> {
    const sample = generateSampleClinic({
      seed: SAMPLE_SEED,
      now: new Date(),
      ...options,
      clinicId: this.id,
      providers: [this.provider, this.colleague.provider],
    });
    await storeClinicHistory(this.database, sample);
    return sample;
  }

  /** Reads this clinic's rows from PostgreSQL. */
  listRecords<Table extends ClinicTable>(table: Table): Promise<Entity<Table>[]> {
    return selectRecords(this.database, table, this.id);
  }

  async getRecord<Table extends ClinicTable>(table: Table, id: string): Promise<Entity<Table>> {
    const [record] = await selectRecordsById(this.database, table, this.id, [id]);
    if (!record) throw new Error(`Table ${table} has no row with id ${id}.`);
    return record;
  }

  #buildReferral({ patient: patientFields, ...fields }: ReferralFields): ReferralWithPatient {
    const clinicId = this.id;
    const patient = buildPatient({
      id: `P-${this.#nextPatientNumber++}`,
      clinicId,
      ...patientFields,
    });
    const createdAt = new Date().toISOString();
    const defaults = { id: randomUUID(), clinicId, patientId: patient.id, createdAt };
    return { ...buildReferral({ ...defaults, ...fields }), patient };
  }
}

/** Creates a clinic with a provider, a colleague, MHVs `mhv-1` and `mhv-2`, rates and a key. */
export async function createClinicFixture(
  server: AppServer,
  options?: TestClinicOptions,
): Promise<ClinicFixture> {
  const testClinic = await insertTestClinic(server.database, options);
  const colleagueAccount = await insertTestProvider(server.database, {
    clinicId: testClinic.clinic.id,
    name: 'মোঃ কামরুল হাসান',
  });
  return new ClinicFixture(server, testClinic, colleagueAccount);
}

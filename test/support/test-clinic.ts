import type {
  Clinic,
  IncentiveRate,
  Mhv,
  Provider,
  RecordSet,
  SignInRequest,
} from '@shanko/domain';
import type { Updateable } from 'kysely';
import { randomInt, randomUUID } from 'node:crypto';

import { createKey } from '../../server/auth/keys';
import { hashPassword } from '../../server/auth/passwords';
import { createToken } from '../../server/auth/tokens';
import { runClinicTransaction } from '../../server/db/clinic-transaction';
import type { Database } from '../../server/db/database';
import { upsertRecords } from '../../server/db/records';
import type { Tables } from '../../server/db/tables';
import { buildClinic, buildMhv, buildProvider, RATES } from './record-factories';

export interface TestAccount {
  provider: Provider;
  password: string;
  /** A session token, as if the provider had just signed in. */
  token: string;
}

export interface TestClinic extends TestAccount {
  clinic: Clinic;
  /** `mhv-1` and `mhv-2`, unless the options name others. */
  mhvs: Mhv[];
  /** An intake key. */
  key: string;
}

export interface TestClinicOptions {
  clinic?: Partial<Clinic>;
  provider?: Partial<Provider>;
  mhvs?: Partial<Mhv>[];
  /** Rates are shared by every clinic in the database. */
  rates?: IncentiveRate[];
  /** When the token was issued. Set it when the server has a clock of its own. */
  signedInAt?: Date;
}

const DEFAULT_MHVS: Partial<Mhv>[] = [
  { id: 'mhv-1' },
  { id: 'mhv-2', name: 'রফিকুল ইসলাম', phone: '+8801300000102', villages: ['উত্তরপাড়া'] },
];

/** Inserts a provider with a generated id, phone number, e-mail address and password. */
export async function insertTestProvider(
  database: Database,
  overrides: Partial<Provider> & Pick<Provider, 'clinicId'>,
  signedInAt = new Date(),
): Promise<TestAccount> {
  const id = `provider-${randomUUID()}`;
  const phone = `+88017${randomInt(10_000_000, 100_000_000)}`;
  const provider = buildProvider({ id, phone, email: `${id}@example.org`, ...overrides });
  const password = randomUUID();
  const passwordHash = await hashPassword(password);
  await database
    .insertInto('providers')
    .values({ ...provider, passwordHash })
    .execute();
  return { provider, password, token: await createToken(database, provider, signedInAt) };
}

export function getCredentials({ provider, password }: TestAccount): SignInRequest {
  return { identifier: provider.phone, password };
}

export async function updateTestProvider(
  database: Database,
  providerId: string,
  values: Updateable<Tables['providers']>,
): Promise<void> {
  await database.updateTable('providers').set(values).where('id', '=', providerId).execute();
}

/** Inserts a clinic with a generated id, so that many tests can share one database. */
export async function insertTestClinic(
  database: Database,
  options: TestClinicOptions = {},
): Promise<TestClinic> {
  const { mhvs: mhvOverrides = DEFAULT_MHVS, rates = RATES } = options;
  const clinic = buildClinic({ id: `clinic-${randomUUID()}`, ...options.clinic });
  const mhvs = mhvOverrides.map((overrides) => buildMhv({ ...overrides, clinicId: clinic.id }));

  await database.insertInto('clinics').values(clinic).execute();
  if (mhvs.length > 0) await database.insertInto('mhvs').values(mhvs).execute();
  if (rates.length > 0) {
    await database
      .insertInto('incentiveRates')
      .values(rates)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  const account = await insertTestProvider(
    database,
    { ...options.provider, clinicId: clinic.id },
    options.signedInAt,
  );
  const key = await createKey(database, clinic.id);
  if (key === null) throw new Error(`An intake key named ${clinic.id} already exists.`);
  return { ...account, clinic, mhvs, key };
}

export function assignToClinic(
  recordSet: Partial<RecordSet>,
  clinicId: string,
): Partial<RecordSet> {
  return Object.fromEntries(
    Object.entries(recordSet).map(([collection, records]) => [
      collection,
      records.map((record) => ({ ...record, clinicId })),
    ]),
  );
}

/** Writes records in any status to clinic `clinicId`, whatever their own `clinicId` says. */
export async function insertTestRecords(
  database: Database,
  clinicId: string,
  recordSet: Partial<RecordSet>,
): Promise<void> {
  await runClinicTransaction(database, clinicId, (transaction) =>
    upsertRecords(transaction, assignToClinic(recordSet, clinicId)),
  );
}

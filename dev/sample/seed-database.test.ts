import { getDhakaDate, RECORD_COLLECTIONS } from '@shanko/domain';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { selectRecords } from '../../server/db/records';
import { isSampleDatabase } from '../../server/db/sample-marker';
import { SERVER_TIME, setUpServerFixture } from '../../test/support/server-fixture';
import { insertTestClinic } from '../../test/support/test-clinic';
import { createTestDatabase } from '../../test/support/test-database';
import { generateSampleClinic } from './generate-clinic';
import { SAMPLE_PASSWORD } from './logins';
import { SAMPLE_SEED, seedSampleDatabase } from './seed-database';
import { createEmptyClinicStaff, type ClinicStaff } from './staff';

const now = new Date(SERVER_TIME);

describe('a seeded database', () => {
  const fixture = setUpServerFixture({ pageSize: 200 });
  const sample = generateSampleClinic({ seed: SAMPLE_SEED, now });

  beforeAll(async () => {
    await seedSampleDatabase(fixture.database, now);
  });

  async function signInAndPull({ providers: [provider] }: ClinicStaff) {
    const credentials = { identifier: provider.phone, password: SAMPLE_PASSWORD };
    const { body } = await fixture.createClient().post('/auth/sign-in', credentials);
    return fixture.createClient(body.token).pullPages();
  }

  function indexById(records: { id: string }[]) {
    return Object.fromEntries(records.map((record) => [record.id, record]));
  }

  test('is marked as a sample', async () => {
    expect(await isSampleDatabase(fixture.database)).toBe(true);
  });

  test('gives the sample login every generated record', async () => {
    const pages = await signInAndPull(sample);
    for (const collection of RECORD_COLLECTIONS) {
      const pulledRecords = pages.flatMap<{ id: string }>((page) => page[collection] ?? []);
      expect(indexById(pulledRecords)).toEqual(indexById(sample[collection]));
    }
  });

  test("gives the empty clinic's login no MHVs or referrals", async () => {
    const pages = await signInAndPull(createEmptyClinicStaff());
    expect(pages.flatMap(({ mhvs = [], referrals = [] }) => [...mhvs, ...referrals])).toEqual([]);
  });

  test('has one stamp for each day of referrals, oldest first', async () => {
    const rows = await fixture.database
      .selectFrom('referrals')
      .select(['stamp', 'updatedAt'])
      .orderBy('stamp')
      .execute();
    const dates = rows.map(({ updatedAt }) => getDhakaDate(updatedAt));
    expect(dates).toEqual(dates.toSorted());
    expect(new Set(rows.map(({ stamp }) => stamp)).size).toBe(new Set(dates).size);
  });

  test('is unchanged by seeding again on a later day', async () => {
    await seedSampleDatabase(fixture.database, new Date('2027-03-01T00:00:00Z'));
    const referrals = await selectRecords(fixture.database, 'referrals', sample.clinic.id);
    expect(indexById(referrals)).toEqual(indexById(sample.referrals));
  });
});

test('a database with a real clinic is neither seeded nor marked', async () => {
  const { database, drop } = await createTestDatabase();
  onTestFinished(drop);
  const { clinic } = await insertTestClinic(database);

  expect(await seedSampleDatabase(database, now)).toBe(false);
  expect(await database.selectFrom('clinics').select('id').execute()).toEqual([{ id: clinic.id }]);
  expect(await isSampleDatabase(database)).toBe(false);
});

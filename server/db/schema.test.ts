import { RECORD_COLLECTIONS, referralSchema } from '@shanko/domain';
import { sql } from 'kysely';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import {
  buildApproveChange,
  buildRecords,
  buildServeChange,
  buildService,
  REFERRED_AT,
} from '../../test/support/record-factories';
import { setUpServerFixture } from '../../test/support/server-fixture';
import { createEmptyDatabase } from '../../test/support/test-database';
import { migrateDatabase } from './migrate';

const fixture = setUpServerFixture();

function runInClinic(clinicId, statement) {
  return sql`${sql.raw(statement)} where clinic_id = ${clinicId}`.execute(fixture.database);
}

test('concurrent migrations of an empty database all succeed', async () => {
  const { database, drop } = await createEmptyDatabase();
  onTestFinished(drop);

  const migrations = Array.from({ length: 4 }, () => migrateDatabase(database));

  expect(await Promise.allSettled(migrations)).toEqual(Array(4).fill({ status: 'fulfilled' }));
});

test('records read back exactly as they were written', async () => {
  const records = buildRecords({ services: [buildService({ followUpDate: '2027-03-01' })] });
  const { selectRows } = await fixture.createClinic(records, {
    clinic: { id: 'clinic-1' },
    provider: { id: 'provider-1' },
  });

  for (const collection of RECORD_COLLECTIONS) {
    expect(await selectRows(collection)).toStrictEqual(records[collection]);
  }
});

test('all rows of one transaction share a stamp', async () => {
  const { clinicId } = await fixture.createClinic();

  const { rows } = await runInClinic(
    clinicId,
    'select stamp from patients join meetings using (clinic_id, stamp)',
  );

  expect(rows).toHaveLength(1);
});

describe('plain SQL', () => {
  test('a minimal insert gives a valid pending referral', async () => {
    const { clinicId, selectRows } = await fixture.createClinic({});

    await sql`insert into patients (clinic_id, id, name, age_years, sex, village, household_id)
      values (${clinicId}, 'p', 'করিম', 40, 'male', 'চর', 'HH-1')`.execute(fixture.database);
    await sql`insert into referrals (clinic_id, id, patient_id, mhv_id, reason)
      values (${clinicId}, 'r', 'p', 'mhv-1', 'জ্বর')`.execute(fixture.database);

    const [referral] = await selectRows('referrals');
    expect(referralSchema.parse(referral)).toMatchObject({ status: 'pending', version: 1 });
  });

  test('an update advances version and updated_at', async () => {
    const { clinicId, selectRows } = await fixture.createClinic();

    await runInClinic(clinicId, "update referrals set status = 'rejected'");

    expect(await selectRows('referrals')).toMatchObject([
      { version: 2, updatedAt: expect.not.stringContaining(REFERRED_AT) },
    ]);
  });

  test('an update that changes nothing takes no stamp', async () => {
    const { clinicId, phone } = await fixture.createClinic();
    const { seen } = await phone.pull();

    await runInClinic(clinicId, 'update meetings set topic = topic');

    expect((await phone.pull()).seen).toBe(seen);
  });
});

describe('constraints', () => {
  let clinicId;

  beforeAll(async () => {
    const clinic = await fixture.createClinic();
    await clinic.phone.push([buildApproveChange(), buildServeChange()]);
    clinicId = clinic.clinicId;
  });

  test.each([
    "update referrals set status = 'done'",
    "update referrals set created_at = 'infinity'",
    "update referrals set decided_at = '12027-01-01'",
    "update referrals set symptoms = '{fever,null}'",
    "update referrals set symptoms = '{{fever},{cough}}'",
    "update referrals set vitals = '[]'",
    "update referrals set vitals = 'null'",
    `update referrals set vitals = '{"tempC": "38"}'`,
    `update referrals set vitals = '{"tempC": [38]}'`,
    `update referrals set vitals = '{"pulse": 1e999}'`,
    "update services set medicines = '{}'",
    "update services set medicines = '[null]'",
    `update services set medicines = '[{"name": "ORS", "days": 1}]'`,
    `update services set medicines = '[{"name": "ORS", "dose": "1", "days": "1"}]'`,
    `update services set medicines = '[{"name": "ORS", "dose": "1", "days": 1.5}]'`,
    `update services set medicines = '[{"name": "ORS", "dose": "1", "days": [1]}]'`,
    "update meetings set date = 'infinity'",
    "update meetings set mhv_id = 'other'",
    "update meetings set id = 'other'",
    'update patients set age_years = 121',
    "update income_entries set amount_bdt = 'NaN'",
    "update income_entries set source_id = 'other'",
    "update change_outcomes set result = '{}'",
    'delete from change_outcomes',
  ])('reject: %s', async (statement) => {
    // SQLSTATE class 22 is a data exception and class 23 is a constraint violation.
    await expect(runInClinic(clinicId, statement)).rejects.toMatchObject({
      code: expect.stringMatching(/^2[23]/),
    });
  });
});

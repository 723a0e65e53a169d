import {
  createEmptyRecordSet,
  deriveIncomeEntry,
  mergeRecords,
  RECORD_COLLECTIONS,
  REFERRAL_STATUSES,
} from '@shanko/domain';
import fc from 'fast-check';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { createApiClient } from '../../test/support/api-client';
import {
  buildApproveChange,
  buildMeeting,
  buildPatient,
  buildRecords,
  buildReferral,
  buildServeChange,
  RATES,
} from '../../test/support/record-factories';
import { SERVER_TIME, setUpServerFixture } from '../../test/support/server-fixture';
import { connectDatabase } from '../db/database';

const PAGE_SIZE = 6;
const fixture = setUpServerFixture({ pageSize: PAGE_SIZE });

/** A referral with its patient and income entry: three rows. */
function buildCase(id, status, patientId = `patient-${id}`) {
  const referral = buildReferral({ id, status, patientId });
  return {
    patients: [buildPatient({ id: patientId })],
    referrals: [referral],
    incomeEntries: [deriveIncomeEntry(referral, buildRecords())],
  };
}

function listIds(pages, collection) {
  return pages.flatMap((page) => page[collection] ?? []).map((record) => record.id);
}

async function createClinicWithHistory(referralIds) {
  const clinic = await fixture.createClinic({});
  for (const id of referralIds) await clinic.insertRecords(buildCase(id, 'rejected'));
  return clinic;
}

describe('the first pull', () => {
  test('holds the open work and no history', async () => {
    const meetings = [buildMeeting({ id: 'open' }), buildMeeting({ status: 'approved' })];
    const { phone, insertRecords } = await fixture.createClinic({ meetings });
    for (const status of REFERRAL_STATUSES) await insertRecords(buildCase(status, status));

    expect(await phone.pull()).toMatchObject({
      referrals: [{ id: 'pending' }, { id: 'approved' }],
      patients: [{ id: 'patient-pending' }, { id: 'patient-approved' }],
      incomeEntries: [{ sourceId: 'pending' }, { sourceId: 'approved' }],
      meetings: [{ id: 'open' }],
      more: true,
    });
  });

  test('holds the clinic, its MHVs and the rates', async () => {
    const { phone, clinic, mhvs } = await fixture.createClinic();

    expect(await phone.pull()).toMatchObject({ clinic, mhvs, incentiveRates: RATES });
  });

  test('holds only the ids and names of current and former colleagues', async () => {
    const { phone, provider, clinicId } = await fixture.createClinic();
    const former = await fixture.createClinic();
    await former.updateProvider({ clinicId });
    await former.updateProvider({ clinicId: former.clinicId, name: 'শিরিন' });

    expect((await phone.get('/sync/pull')).body.providers).toEqual([
      { id: provider.id, name: provider.name },
      { id: former.provider.id, name: 'শিরিন' },
    ]);
  });

  test('is the last page when the clinic has only open work', async () => {
    const { phone } = await fixture.createClinic(buildCase('a', 'pending'));

    expect((await phone.pull()).more).toBe(false);
  });

  test('omits null fields and empty lists', async () => {
    const { phone } = await fixture.createClinic();

    const { body } = await phone.get('/sync/pull');

    expect(body).not.toHaveProperty('services');
    expect(body.referrals[0]).not.toHaveProperty('decidedAt');
  });
});

describe('later pulls', () => {
  test('deliver history newest first', async () => {
    const { phone } = await createClinicWithHistory(['a', 'b', 'c', 'd']);

    const pages = await phone.pullPages();

    expect(pages.map((page) => listIds([page], 'referrals'))).toEqual([[], ['c', 'd'], ['a', 'b']]);
  });

  test('deliver new changes before the remaining history', async () => {
    const { phone, insertRecords } = await createClinicWithHistory(['a', 'b', 'c']);
    const firstPage = await phone.pull();
    await insertRecords(buildCase('new', 'pending'));

    expect(listIds([await phone.pull(firstPage)], 'referrals')).toEqual(['c', 'new']);
  });

  test('split a transaction that is larger than a page', async () => {
    const patients = Array.from({ length: 15 }, (_, index) => buildPatient({ id: `${index}` }));
    const { phone } = await fixture.createClinic({ patients });

    const pages = await phone.pullPages();

    expect(pages.map((page) => page.patients?.length)).toEqual([undefined, 6, 6, 3]);
  });

  test('deliver each record once, however many referrals a patient has', async () => {
    const { phone, insertRecords } = await fixture.createClinic(
      buildCase('open', 'pending', 'shared'),
    );
    for (const id of 'abcdefgh') await insertRecords(buildCase(id, 'served', 'shared'));

    const pages = await phone.pullPages();

    expect(listIds(pages, 'patients')).toEqual(['shared']);
    expect(listIds(pages, 'referrals')).toHaveLength(9);
    expect(listIds(pages, 'incomeEntries')).toHaveLength(9);
  });

  test('deliver everything that a push wrote', async () => {
    const { phone } = await fixture.createClinic();
    const firstPage = await phone.pull();
    await phone.push([buildApproveChange(), buildServeChange({ payload: { ageYears: 30 } })]);

    expect(await phone.pull(firstPage)).toMatchObject({
      referrals: [{ status: 'served' }],
      patients: [{ ageYears: 30 }],
      services: [{ applied: true }],
      incomeEntries: [{ amountBdt: 50 }],
    });
  });

  test('deliver edits to the clinic, its MHVs and its providers', async () => {
    const { phone, clinicId, updateProvider } = await fixture.createClinic();
    const { database } = fixture;
    const firstPage = await phone.pull();
    await database.updateTable('clinics').set({ name: 'নতুন' }).where('id', '=', clinicId).execute();
    await database
      .updateTable('mhvs')
      .set({ active: false })
      .where('clinicId', '=', clinicId)
      .execute();
    await updateProvider({ name: 'শিরিন' });

    expect(await phone.pull(firstPage)).toMatchObject({
      clinic: { name: 'নতুন' },
      mhvs: [{ active: false }, { active: false }],
      providers: [{ name: 'শিরিন' }],
    });
  });

  test('end with every record, and no referral before its patient, whatever is written meanwhile', async () => {
    const writeArbitrary = fc
      .tuple(
        fc.constantFrom(...'abcdefghij'),
        fc.constantFrom(...REFERRAL_STATUSES),
        fc.constantFrom(...'vwxyz'),
        fc.nat(1),
      )
      .map(([id, status, patientId, ageYears]) => ({
        ...buildCase(id, status, patientId),
        patients: [buildPatient({ id: patientId, ageYears })],
      }));
    const historyArbitrary = fc.array(writeArbitrary, { minLength: 12, maxLength: 12 });
    const roundsArbitrary = fc.array(fc.array(writeArbitrary, { maxLength: 3 }), { maxLength: 5 });

    const property = fc.asyncProperty(
      historyArbitrary,
      roundsArbitrary,
      async (history, rounds) => {
        const { phone, insertRecords, selectRows } = await fixture.createClinic({});
        const pages = [];
        for (const writes of [history, ...rounds]) {
          for (const records of writes) await insertRecords(records);
          pages.push(await phone.pull(pages.at(-1)));
        }
        if (pages.at(-1).more) pages.push(...(await phone.pullPages(pages.at(-1))));

        for (const [index, { referrals = [] }] of pages.entries()) {
          const deliveredIds = listIds(pages.slice(0, index + 1), 'patients');
          for (const { patientId } of referrals) expect(deliveredIds).toContain(patientId);
        }
        const phoneRecords = pages.reduce(mergeRecords, createEmptyRecordSet());
        for (const collection of RECORD_COLLECTIONS) {
          expect(new Set(phoneRecords[collection])).toEqual(new Set(await selectRows(collection)));
        }
      },
    );
    await fc.assert(property, { numRuns: 25 });
  });
});

describe('a pull with nothing new', () => {
  test('holds only the rates, the cursor and the time', async () => {
    const { phone } = await fixture.createClinic();
    const { since, seen } = await phone.pull();

    expect(await phone.pull({ since, seen })).toEqual({
      incentiveRates: RATES,
      since,
      seen,
      more: false,
      serverTime: SERVER_TIME,
    });
  });

  test('takes one connection from the pool, once', async () => {
    const { phone, token, updateProvider } = await fixture.createClinic();
    await updateProvider({ lastSyncAt: SERVER_TIME });
    const firstPage = await phone.pull();
    // The fixture's pool is also used to record the sync times of earlier tests.
    const database = connectDatabase(fixture.testDatabase.url);
    onTestFinished(() => database.destroy());
    const { apiUrl } = await fixture.startServer({ database });
    const onAcquire = vi.fn();
    database.pool.on('acquire', onAcquire);

    await createApiClient(apiUrl, token).pull(firstPage);

    expect(onAcquire).toHaveBeenCalledOnce();
  });
});

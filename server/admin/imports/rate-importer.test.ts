import { deriveIncomeEntry } from '@shanko/domain';
import { sql } from 'kysely';
import { beforeEach, describe, expect, it } from 'vitest';

import { createAdminTool } from '../../../test/support/admin-tool';
import { buildMeeting, buildRecords } from '../../../test/support/record-factories';
import { POLL_OPTIONS } from '../../../test/support/server-fixture';
import { insertTestClinic, insertTestRecords } from '../../../test/support/test-clinic';
import { runClinicTransaction } from '../../db/clinic-transaction';
import { selectRecords, upsertRecords } from '../../db/records';

const clinicId = 'clinic-1';
const pendingEntry = deriveIncomeEntry(buildMeeting({ date: '2027-01-09' }), buildRecords());
let database, importFile;

beforeEach(async () => {
  ({ database, importFile } = await createAdminTool());
  await insertTestClinic(database, { clinic: { id: clinicId } });
});

function importRate(row) {
  return importFile('rates', ['sourceType,amountBdt,effectiveFrom', row]);
}

async function selectAmount() {
  const [entry] = await selectRecords(database, 'incomeEntries', clinicId);
  return entry.amountBdt;
}

async function countBlockedQueries() {
  const { rows } = await sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `.execute(database);
  return rows.length;
}

describe('import rates', () => {
  it.each([
    ['reprices a pending entry from the effective date', {}, 'Meeting,120.50,2027-01-09', 120.5],
    ['reprices a pending entry when a rate is corrected', {}, 'meeting,110,2020-01-01', 110],
    ['ignores an entry from before the rate', {}, 'meeting,120,2027-01-10', 100],
    ['ignores an entry under a later rate', {}, 'meeting,80,2019-01-01', 100],
    ['ignores an entry of the other source type', {}, 'referral,120,2027-01-01', 100],
    ['keeps an approved amount', { status: 'approved' }, 'meeting,120,2027-01-01', 100],
    ['keeps a disapproved amount', { status: 'disapproved' }, 'meeting,120,2027-01-01', 100],
    [
      'fills in a missing approved amount',
      { status: 'approved', amountBdt: null },
      'meeting,120,2027-01-01',
      120,
    ],
  ])('%s', async (_description, overrides, row, expected) => {
    const incomeEntries = [{ ...pendingEntry, ...overrides }];
    await insertTestRecords(database, clinicId, { incomeEntries });

    const { exitCode } = await importRate(row);

    expect(exitCode).toBe(0);
    expect(await selectAmount()).toBe(expected);
  });

  it('reprices an entry that is being written while it starts', async () => {
    let pendingImport;
    await runClinicTransaction(database, clinicId, async (transaction) => {
      await upsertRecords(transaction, { incomeEntries: [pendingEntry] });
      pendingImport = importRate('meeting,120,2027-01-01');
      await expect.poll(countBlockedQueries, POLL_OPTIONS).toBe(1);
    });
    await pendingImport;

    expect(await selectAmount()).toBe(120);
  });
});

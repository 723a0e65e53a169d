import { deriveIncomeEntry } from '@shanko/domain';
import { beforeEach, describe, expect, it } from 'vitest';

import { createAdminTool, parseCsv } from '../../../test/support/admin-tool';
import {
  buildClinic,
  buildMhv,
  buildPatient,
  buildRecords,
  buildReferral,
  buildService,
} from '../../../test/support/record-factories';
import { insertTestClinic, insertTestRecords } from '../../../test/support/test-clinic';

let database, runCommand;

beforeEach(async () => {
  ({ database, runCommand } = await createAdminTool());
});

async function insertClinic(clinic, recordOverrides) {
  const { provider } = await insertTestClinic(database, { clinic });
  const records = buildRecords(recordOverrides);
  const services = records.services.map((service) => ({ ...service, providerId: provider.id }));
  const incomeEntries = records.referrals.map((referral) => deriveIncomeEntry(referral, records));
  await insertTestRecords(database, clinic.id, { ...records, services, incomeEntries });
}

async function exportRows(kind, ...flags) {
  return parseCsv((await runCommand(['export', kind, '--month', '2027-01', ...flags])).stdout);
}

describe.each([
  ['referrals', 'id'],
  ['income', 'sourceId'],
])('export %s', (kind, idColumn) => {
  it('cuts the month at midnight in Dhaka', async () => {
    const referrals = Object.entries({
      december: '2026-12-31T17:59:59.999Z',
      first: '2026-12-31T18:00:00.000Z',
      last: '2027-01-31T17:59:59.999Z',
      february: '2027-01-31T18:00:00.000Z',
    }).map(([id, createdAt]) => buildReferral({ id, createdAt }));
    await insertClinic({ id: 'c1' }, { referrals });

    expect((await exportRows(kind)).map((row) => row[idColumn])).toEqual(['first', 'last']);
  });

  it('keeps apart two clinics whose records have the same ids', async () => {
    await insertClinic({ id: 'c1' }, { services: [buildService()] });
    await insertClinic({ id: 'c2' }, { services: [buildService()] });

    expect(await exportRows(kind)).toMatchObject([{ clinicId: 'c1' }, { clinicId: 'c2' }]);
  });

  it('filters by upazila in any case', async () => {
    await insertClinic({ id: 'c1', upazila: 'Trishal' });
    await insertClinic({ id: 'c2', upazila: 'Savar' });

    expect(await exportRows(kind, '--upazila', 'SAVAR')).toMatchObject([{ clinicId: 'c2' }]);
  });

  it.each([
    [['--month', '2027-01', '--upazila', 'Savr'], 'No clinic is in upazila "Savr"'],
    [['--month', '2027-13'], 'Write the month as YYYY-MM'],
    [[], "required option '--month"],
  ])('refuses %j and writes no CSV', async (flags, expected) => {
    expect(await runCommand(['export', kind, ...flags])).toEqual({
      exitCode: 1,
      stdout: '',
      stderr: expect.stringContaining(expected),
    });
  });
});

describe('the income file', () => {
  it('holds the MHV and the amount, and nothing about the patient', async () => {
    const { upazila, union, name } = buildClinic();
    await insertClinic({ id: 'c1' });

    expect(await exportRows('income')).toEqual([
      {
        upazila,
        union,
        clinicId: 'c1',
        clinicName: name,
        mhvId: 'mhv-1',
        mhvName: buildMhv().name,
        date: '2027-01-10',
        sourceType: 'referral',
        sourceId: 'referral-1',
        status: 'pending',
        amountBdt: '50',
      },
    ]);
  });
});

describe('the referrals file', () => {
  it('holds the patient and the service, in Dhaka time', async () => {
    await insertClinic({ id: 'c1' }, { services: [buildService({ diagnosisCode: 'MG26' })] });

    expect(await exportRows('referrals')).toMatchObject([
      {
        patientName: buildPatient().name,
        createdAt: '2027-01-10 09:00',
        servedAt: '2027-01-10 11:00',
        diagnosisCode: 'MG26',
        escalatedAt: '',
      },
    ]);
  });

  it('leaves out a service that lost a conflict', async () => {
    await insertClinic({ id: 'c1' }, { services: [buildService({ applied: false })] });

    expect(await exportRows('referrals')).toMatchObject([{ servedAt: '' }]);
  });
});

import { describe, expect, it } from 'vitest';

import { approveReferral, saveService } from '../../../test/support/phone-actions';
import { buildPatient, buildRecords, buildReferral } from '../../../test/support/record-factories';
import { createSyncedPhone, createTestContext } from '../../../test/support/synced-phone';
import { loadInboxPage } from '../referrals/inbox';
import { MATCH_RANKS } from './word-matches';

const REFERRAL_ID = '0b9c1f52-77aa-4c0e-9d13-a41e7c4f92bd';

/** Gives each patient one pending referral. */
function createContextWithPatients(patientFields) {
  const patients = patientFields.map((fields, index) =>
    buildPatient({ id: `patient-${index}`, ...fields }),
  );
  const referrals = patients.map(({ id }, index) =>
    buildReferral({ id: `referral-${index}`, patientId: id }),
  );
  return createTestContext({ patients, referrals });
}

function searchInbox({ database }, searchText) {
  return loadInboxPage(database, { status: 'pending', searchText }, { offset: 0, limit: 30 });
}

async function searchRows(context, searchText) {
  return (await searchInbox(context, searchText)).rows;
}

async function searchNames(names, searchText) {
  const context = await createContextWithPatients(names.map((name) => ({ name })));
  return (await searchRows(context, searchText)).map((row) => row.patient.name);
}

async function searchIds(ids, searchText) {
  const context = await createContextWithPatients(ids.map((id) => ({ id })));
  return (await searchRows(context, searchText)).map((row) => row.patient.id);
}

describe('searching by name', () => {
  it('orders whole words, then partial words, then near spellings', async () => {
    const names = await searchNames(['রহীম মিয়া', 'রহিমা খাতুন', 'জলিল শেখ', 'রহিম শেখ'], 'রহিম');

    expect(names).toEqual(['রহিম শেখ', 'রহিমা খাতুন', 'রহীম মিয়া']);
  });

  it('needs every word, in any order', async () => {
    const names = await searchNames(['রহিমা বেগম', 'রহিমা খাতুন', 'জরিনা খাতুন'], 'খাতুন রহিমা');

    expect(names).toEqual(['রহিমা খাতুন']);
  });

  it('does not take a different name for a near spelling', async () => {
    expect(await searchNames(['হাবিব রহমান'], 'রহিমা')).toEqual([]);
  });

  it('matches one letter only at the start of a word', async () => {
    expect(await searchNames(['Karim', 'Rina'], 'r')).toEqual(['Rina']);
  });

  it.each([
    ['another case and extra spaces', 'Rahima Khatun', '  rahima   KHATUN '],
    ['the end of a compound name', 'Nasiruddin', 'uddin'],
    ['a wrong vowel', 'Rahima', 'rohima'],
    ['a wrong first letter', 'শফিক', 'সফিক'],
    ['a long vowel in a short word', 'আলি', 'আলী'],
    ['two typos in a long word', 'Mohammad', 'muhamad'],
    ['a missing letter', 'Mohammad', 'mohamad'],
    ['a colon for the visarga', 'মোঃ জলিল', 'মো: জলিল'],
    ['a space that the record lacks', 'মোঃজলিল', 'মোঃ জলিল'],
  ])('finds a name typed with %s', async (_description, name, searchText) => {
    expect(await searchNames([name, 'সুমন দাস'], searchText)).toEqual([name]);
  });

  it.each([
    ['composed and decomposed ya', ['মি\u09DFা', 'মি\u09AF\u09BCা']],
    ['a joiner, a non-joiner and neither', ['র\u200D্যাব', 'র\u200C্যাব', 'র্যাব']],
    ['both forms of khanda ta', ['শর\u09CE', 'শর\u09A4\u09CD\u200D']],
  ])('treats %s as exact matches', async (_description, spellings) => {
    const context = await createContextWithPatients(spellings.map((name) => ({ name })));
    const expectedRows = spellings.map((name) => ({ patient: { name }, rank: MATCH_RANKS.exact }));

    for (const spelling of spellings) {
      expect(await searchRows(context, spelling)).toMatchObject(expectedRows);
    }
  });

  it.each(['x%', 'x_', "x' or 1=1 --", 'x"\\', '😀😀x', 'x '.repeat(500)])(
    'takes unusual text %# literally',
    async (searchText) => {
      expect(await searchNames(['Rahima Khatun'], searchText)).toEqual([]);
    },
  );
});

describe('searching by id', () => {
  it('finds an ASCII id by Bangla digits', async () => {
    expect(await searchIds(['1234', '4321'], '১২৩৪')).toEqual(['1234']);
  });

  it.each(['P-1024', 'p1024', 'P 1024', '1024'])(
    'lists the exact id first for %s',
    async (searchText) => {
      expect(await searchIds(['P-10245', 'P-1025', 'P-1024'], searchText)).toEqual([
        'P-1024',
        'P-10245',
      ]);
    },
  );

  it.each(['HH-0412', '0412', '৪১২'])('finds a whole household by %s', async (searchText) => {
    const householdIds = ['HH-0412', 'HH-0413', 'HH-0412'];
    const context = await createContextWithPatients(
      householdIds.map((householdId) => ({ householdId })),
    );

    const rows = await searchRows(context, searchText);

    expect(rows.map((row) => row.patient.householdId)).toEqual(['HH-0412', 'HH-0412']);
  });

  it.each(['7C4F-92BD', '7c4f92bd', '7C4F', '92BD'])(
    'finds a referral number by %s',
    async (searchText) => {
      const referrals = [buildReferral(), buildReferral({ id: REFERRAL_ID })];
      const context = await createTestContext(buildRecords({ referrals }));

      expect(await searchRows(context, searchText)).toMatchObject([
        { referral: { id: REFERRAL_ID } },
      ]);
    },
  );

  it('lists a referral once when its number and its patient both match', async () => {
    const context = await createTestContext({
      patients: [buildPatient({ id: 'P-77', householdId: 'HH-77' })],
      referrals: [buildReferral({ id: 'R-77', patientId: 'P-77' })],
    });

    expect(await searchRows(context, '77')).toHaveLength(1);
  });
});

describe('the search index', () => {
  it('counts matches under every status', async () => {
    const context = await createTestContext({
      patients: [buildPatient(), buildPatient({ id: 'patient-2', name: 'সুমন দাস' })],
      referrals: [
        buildReferral({ id: 'first', status: 'served' }),
        buildReferral({ id: 'second', status: 'served' }),
        buildReferral({ id: 'third', status: 'rejected' }),
        buildReferral({ id: 'fourth', patientId: 'patient-2' }),
      ],
    });

    const expectedCounts = { pending: 0, approved: 0, served: 2, escalated: 0, rejected: 1 };
    expect(await searchInbox(context, 'রহিমা')).toMatchObject({ counts: expectedCounts });
  });

  it('follows a corrected name', async () => {
    const { phone, server } = await createSyncedPhone(buildRecords());

    server.writeRecords({ patients: [buildPatient({ name: 'জরিনা বেগম' })] });
    await phone.sync();

    expect(await searchRows(phone.context, 'জরিনা')).toHaveLength(1);
    expect(await searchRows(phone.context, 'খাতুন')).toEqual([]);
  });

  it('still finds a referral after its local changes are replayed and synced', async () => {
    const { phone } = await createSyncedPhone(buildRecords());

    await approveReferral(phone);
    await saveService(phone);
    await phone.sync();

    expect(await searchInbox(phone.context, 'রহিমা')).toMatchObject({ counts: { served: 1 } });
  });
});

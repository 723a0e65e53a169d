import { describe, expect, test } from 'vitest';

import {
  buildApproveChange,
  buildIntake,
  buildMeeting,
  buildMeetingChange,
  buildPatient,
  buildReferral,
  buildServeChange,
  REFERRED_AT,
} from '../../test/support/record-factories';
import { SERVER_TIME, setUpServerFixture } from '../../test/support/server-fixture';
import { MAX_INTAKE_RECORDS } from './intake-schemas';

const fixture = setUpServerFixture();

async function createClinicByIntake() {
  const clinic = await fixture.createClinic({});
  expect(await clinic.sendIntake(buildIntake())).toMatchObject({
    status: 200,
    body: { ignored: [] },
  });
  return clinic;
}

describe('new records', () => {
  test('are stored as sent', async () => {
    const { clinicId, selectRows } = await createClinicByIntake();

    expect(await selectRows('patients')).toEqual([buildPatient({ clinicId })]);
    expect(await selectRows('referrals')).toEqual([
      buildReferral({ clinicId, updatedAt: SERVER_TIME }),
    ]);
    expect(await selectRows('meetings')).toEqual([
      buildMeeting({ clinicId, createdAt: SERVER_TIME }),
    ]);
  });

  test('get a pending income entry', async () => {
    const { selectRows } = await createClinicByIntake();

    expect(await selectRows('incomeEntries')).toMatchObject([
      { sourceId: 'referral-1', status: 'pending', amountBdt: 50 },
      { sourceId: 'meeting-1', status: 'pending', amountBdt: 100 },
    ]);
  });

  test('may omit every optional field', async () => {
    const { sendIntake, selectRows } = await fixture.createClinic({});
    const { visitNotes, symptoms, vitals, ...referral } = buildReferral();

    await sendIntake({ patients: [buildPatient({ phone: undefined })], referrals: [referral] });

    expect(await selectRows('referrals')).toMatchObject([
      { visitNotes: null, symptoms: [], vitals: {} },
    ]);
  });

  test('may use Bangla digits', async () => {
    const { sendIntake, selectRows } = await fixture.createClinic({});

    await sendIntake({
      patients: [buildPatient({ ageYears: '২৬', householdId: 'HH-০৪', phone: '০১৭০০০০০০০০' })],
      referrals: [buildReferral({ vitals: { tempC: '৩৮.৫' } })],
      meetings: [buildMeeting({ date: '২০২৭-০১-০৯', attendees: '1২' })],
    });

    expect(await selectRows('patients')).toMatchObject([
      { ageYears: 26, householdId: 'HH-04', phone: '01700000000' },
    ]);
    expect(await selectRows('referrals')).toMatchObject([{ vitals: { tempC: 38.5 } }]);
    expect(await selectRows('meetings')).toMatchObject([{ date: '2027-01-09', attendees: 12 }]);
  });

  test('may name their clinic and MHV with Bangla digits', async () => {
    const { key, selectRows } = await fixture.createClinic({}, { clinic: { id: 'CC-7' } });
    const meetings = [buildMeeting({ clinicId: 'CC-৭', mhvId: 'mhv-২' })];
    await fixture.createClient(key).post('/intake', { clinicId: 'CC-৭', meetings });
    expect(await selectRows('meetings')).toMatchObject([{ mhvId: 'mhv-2' }]);
  });

  test.each([undefined, null])('may have the clinicId %s', async (recordClinicId) => {
    const { key, clinicId, selectRows } = await fixture.createClinic({});
    const patients = [buildPatient({ clinicId: recordClinicId })];
    await fixture.createClient(key).post('/intake', { clinicId, patients });
    expect(await selectRows('patients')).toEqual([buildPatient({ clinicId })]);
  });

  test('are stored without their blank vital signs and symptoms', async () => {
    const { sendIntake, selectRows } = await fixture.createClinic({});
    const vitals = { tempC: '', bpSys: ' ', bpDia: null, pulse: '72' };
    await sendIntake(
      buildIntake({ referrals: [buildReferral({ vitals, symptoms: ['কাশি', ''] })] }),
    );
    const [referral] = await selectRows('referrals');
    expect([referral.vitals, referral.symptoms]).toEqual([{ pulse: 72 }, ['কাশি']]);
  });

  test('fit in one request up to the limit, with the longest notes', async () => {
    const { sendIntake, selectRows } = await fixture.createClinic({});
    const ids = Array.from({ length: MAX_INTAKE_RECORDS }, (_, index) => `${index}`);
    const notes = 'জ'.repeat(2000);

    await sendIntake({
      patients: ids.map((id) => buildPatient({ id })),
      referrals: ids.map((id) => buildReferral({ id, patientId: id, visitNotes: notes })),
      meetings: ids.map((id) => buildMeeting({ id, notes })),
    });

    expect(await selectRows('incomeEntries')).toHaveLength(2 * MAX_INTAKE_RECORDS);
  });
});

describe('a resend', () => {
  test('of identical records takes no stamp, even after a decision', async () => {
    const { phone, sendIntake } = await createClinicByIntake();
    const { seen } = await phone.push([buildApproveChange()]);
    fixture.advanceClock(60_000);

    expect((await sendIntake(buildIntake())).body).toEqual({ ignored: [] });

    expect((await phone.pull()).seen).toBe(seen);
  });

  test('with an edit advances the version', async () => {
    const { sendIntake, selectRows } = await createClinicByIntake();

    await sendIntake({ referrals: [buildReferral({ urgency: 'urgent' })] });

    expect(await selectRows('referrals')).toMatchObject([{ urgency: 'urgent', version: 2 }]);
  });

  test('cannot set a status', async () => {
    const { sendIntake, selectRows } = await createClinicByIntake();

    await sendIntake({ referrals: [buildReferral({ status: 'approved', urgency: 'urgent' })] });

    expect(await selectRows('referrals')).toMatchObject([{ status: 'pending', urgency: 'urgent' }]);
  });

  test('moves a pending income entry to a corrected MHV and date', async () => {
    const { sendIntake, selectRows } = await createClinicByIntake();
    const correction = { mhvId: 'mhv-2', date: '2019-12-31' };

    await sendIntake({ meetings: [buildMeeting(correction)] });

    expect((await selectRows('incomeEntries')).at(-1)).toMatchObject({
      ...correction,
      amountBdt: null,
    });
  });

  test('after a decision keeps the locked fields, lists them and applies the rest', async () => {
    const { phone, sendIntake, selectRows } = await createClinicByIntake();
    await phone.push([buildApproveChange(), buildMeetingChange()]);

    const { body } = await sendIntake({
      referrals: [buildReferral({ mhvId: 'mhv-2', createdAt: SERVER_TIME, reason: 'কাশি' })],
      meetings: [buildMeeting({ attendees: 40, topic: 'পুষ্টি' })],
    });

    expect(body.ignored).toEqual([
      { entity: 'referral', id: 'referral-1', fields: ['mhvId', 'createdAt'] },
      { entity: 'meeting', id: 'meeting-1', fields: ['attendees'] },
    ]);
    expect(await selectRows('referrals')).toMatchObject([
      { mhvId: 'mhv-1', createdAt: REFERRED_AT, reason: 'কাশি' },
    ]);
    expect(await selectRows('meetings')).toMatchObject([{ attendees: 12, topic: 'পুষ্টি' }]);
  });
});

describe.each([
  ['intake', createClinicByIntake],
  ['SQL', () => fixture.createClinic()],
])('after a provider corrects the age of a patient added by %s', (_origin, createClinic) => {
  test.each([
    ['a stale resend keeps the correction', 26, 30],
    ["the MHV's own edit applies", 31, 31],
  ])('%s', async (_name, sentAge, expectedAge) => {
    const { phone, sendIntake, selectRows } = await createClinic();
    await phone.push([buildApproveChange(), buildServeChange({ payload: { ageYears: 30 } })]);

    await sendIntake({ patients: [buildPatient({ ageYears: sentAge, village: 'চর' })] });

    expect(await selectRows('patients')).toMatchObject([{ ageYears: expectedAge, village: 'চর' }]);
  });
});

describe('a referral inserted by SQL', () => {
  test.each([
    ['is sent through intake', ({ sendIntake }) => sendIntake({ referrals: [buildReferral()] })],
    ['is decided', ({ phone }) => phone.push([buildApproveChange()])],
  ])('gets its income entry when it %s', async (_name, writeReferral) => {
    const clinic = await fixture.createClinic();
    await writeReferral(clinic);
    expect(await clinic.selectRows('incomeEntries')).toMatchObject([
      { sourceId: 'referral-1', amountBdt: 50 },
    ]);
  });
});

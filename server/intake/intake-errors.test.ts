import { describe, expect, test } from 'vitest';

import {
  buildIntake,
  buildMeeting,
  buildPatient,
  buildReferral,
} from '../../test/support/record-factories';
import { setUpServerFixture } from '../../test/support/server-fixture';
import { MAX_INTAKE_RECORDS } from './intake-schemas';

const fixture = setUpServerFixture();

function buildErrorReply(status, code, message) {
  return { status, body: { error: { code, message: expect.stringContaining(message) } } };
}

describe('a bad request', () => {
  test.each([
    [{ referrals: [buildReferral({ patientId: 'other' })] }, 'referrals.0.patientId: other'],
    [{ referrals: [buildReferral({ mhvId: 'other' })] }, 'referrals.0.mhvId: other'],
    [{ meetings: [buildMeeting({ mhvId: 'other' })] }, 'meetings.0.mhvId: other'],
  ])('with an unknown reference stores nothing (%#)', async (overrides, message) => {
    const { sendIntake, selectRows } = await fixture.createClinic({});

    const reply = await sendIntake(buildIntake(overrides));

    expect(reply).toMatchObject(buildErrorReply(422, 'unknown_reference', message));
    expect(await selectRows('patients')).toEqual([]);
  });

  test.each([
    [
      'patients.0.ageYears: must be an integer from 0 to 120',
      { patients: [buildPatient({ ageYears: 121 })] },
    ],
    [
      'patients.0.id: is listed again',
      { patients: [buildPatient(), buildPatient({ name: 'অন্য' })] },
    ],
    [
      'referrals.0.createdAt: must be an ISO 8601',
      { referrals: [buildReferral({ createdAt: '2027-01-10T09:00:00' })] },
    ],
    ['meetings.0.date: must be a date', { meetings: [buildMeeting({ date: '2027-02-30' })] }],
    ['meetings.0.attendees: Invalid input', { meetings: [buildMeeting({ attendees: '' })] }],
    ['Unrecognized key: "referral"', { patients: [buildPatient()], referral: [buildReferral()] }],
    ['meetings: Too big', { meetings: Array(MAX_INTAKE_RECORDS + 1).fill(buildMeeting()) }],
  ])('is answered with "%s"', async (message, body) => {
    const { sendIntake } = await fixture.createClinic({});

    expect(await sendIntake(body)).toMatchObject(buildErrorReply(400, 'invalid_request', message));
  });

  test('for an unknown clinic names the clinic', async () => {
    const { key } = await fixture.createClinic({});

    const reply = await fixture.createClient(key).post('/intake', { clinicId: 'other' });

    expect(reply).toMatchObject(
      buildErrorReply(422, 'unknown_reference', 'no clinic has id other'),
    );
  });

  test("with another clinic's record names the record", async () => {
    const { key, clinicId } = await fixture.createClinic({});
    const patients = [buildPatient({ clinicId: 'other' })];

    const reply = await fixture.createClient(key).post('/intake', { clinicId, patients });

    expect(reply).toMatchObject(buildErrorReply(400, 'invalid_request', 'patients.0.clinicId'));
  });
});

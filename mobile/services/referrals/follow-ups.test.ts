import { describe, expect, it } from 'vitest';

import {
  buildEscalation,
  buildPatient,
  buildRecords,
  buildReferral,
  buildService,
} from '../../../test/support/record-factories';
import { createTestContext } from '../../../test/support/synced-phone';
import { countFollowUps, listFollowUps } from './follow-ups';

// 02:00 on 21 January in Dhaka, while the UTC date is still 20 January.
const NOW = '2027-01-20T20:00:00.000Z';
const SERVED_REFERRAL = buildReferral({ status: 'served' });
const DUE_SERVICE = buildService({ followUpDate: '2027-01-19' });
const UNSERVED_FIELDS = { status: 'approved', decidedAt: '2027-01-15T05:00:00.000Z' } as const;

function createContext(records) {
  return createTestContext({ ...buildRecords(records), now: NOW });
}

async function listReferralIds(records) {
  const followUps = await listFollowUps(await createContext(records), { offset: 0, limit: 30 });
  return followUps.map((followUp) => followUp.referral.id);
}

function buildLaterService(servedAt) {
  return buildService({ id: 'later-service', referralId: 'later', servedAt });
}

describe('a follow-up date', () => {
  it.each([
    ['8 days ago', '2027-01-13', []],
    ['7 days ago', '2027-01-14', ['referral-1']],
    ['tomorrow', '2027-01-22', ['referral-1']],
    ['in 2 days', '2027-01-23', []],
  ])('%s (%s) lists %j', async (_description, followUpDate, expectedIds) => {
    const services = [buildService({ followUpDate })];

    expect(await listReferralIds({ referrals: [SERVED_REFERRAL], services })).toEqual(expectedIds);
  });

  it('is dropped once the referral is escalated', async () => {
    const referrals = [buildReferral({ status: 'escalated' })];

    expect(await listReferralIds({ referrals, services: [DUE_SERVICE] })).toEqual([]);
  });

  it('is dropped once the patient is escalated under another referral', async () => {
    const referralIds = await listReferralIds({
      referrals: [SERVED_REFERRAL, buildReferral({ id: 'later', status: 'escalated' })],
      services: [DUE_SERVICE],
      escalations: [
        buildEscalation({ referralId: 'later', createdAt: '2027-01-12T05:00:00.000Z' }),
      ],
    });

    expect(referralIds).toEqual([]);
  });

  it.each([
    ['is settled by a visit on the day before', '2027-01-18T05:00:00.000Z', []],
    ['is not settled by a visit a week before', '2027-01-12T05:00:00.000Z', ['referral-1']],
  ])('%s', async (_description, servedAt, expectedIds) => {
    const referralIds = await listReferralIds({
      referrals: [SERVED_REFERRAL, buildReferral({ id: 'later', status: 'served' })],
      services: [DUE_SERVICE, buildLaterService(servedAt)],
    });

    expect(referralIds).toEqual(expectedIds);
  });

  it('is listed even if its service lost a conflict', async () => {
    const referralIds = await listReferralIds({
      referrals: [buildReferral({ status: 'rejected' })],
      services: [{ ...DUE_SERVICE, applied: false }],
    });

    expect(referralIds).toEqual(['referral-1']);
  });
});

describe('an approved patient', () => {
  it.each([
    ['is not listed after exactly 48 hours', '2027-01-18T20:00:00.000Z', []],
    ['is listed a minute later', '2027-01-18T19:59:00.000Z', ['referral-1']],
  ])('%s', async (_description, decidedAt, expectedIds) => {
    const referrals = [buildReferral({ status: 'approved', decidedAt })];

    expect(await listReferralIds({ referrals })).toEqual(expectedIds);
  });

  it('is dropped once served under another referral', async () => {
    const referralIds = await listReferralIds({
      referrals: [buildReferral(UNSERVED_FIELDS), buildReferral({ id: 'later', status: 'served' })],
      services: [buildLaterService('2027-01-16T05:00:00.000Z')],
    });

    expect(referralIds).toEqual([]);
  });
});

describe('the list', () => {
  it('counts a patient with two reasons once', async () => {
    const context = await createContext({
      referrals: [SERVED_REFERRAL, buildReferral({ id: 'later', ...UNSERVED_FIELDS })],
      services: [DUE_SERVICE],
    });

    expect(await countFollowUps(context)).toBe(1);
  });

  it("starts with urgent patients who have not come, and ends with tomorrow's", async () => {
    const referrals = [
      buildReferral({ id: 'tomorrow', status: 'served' }),
      buildReferral({ id: 'routine', ...UNSERVED_FIELDS }),
      buildReferral({ id: 'overdue', status: 'served' }),
      buildReferral({ id: 'today', status: 'served' }),
      buildReferral({ id: 'urgent', urgency: 'urgent', ...UNSERVED_FIELDS }),
    ];
    const followUpDates = { tomorrow: '2027-01-22', overdue: '2027-01-16', today: '2027-01-21' };

    const referralIds = await listReferralIds({
      patients: referrals.map(({ id }) => buildPatient({ id })),
      referrals: referrals.map((referral) => ({ ...referral, patientId: referral.id })),
      services: Object.entries(followUpDates).map(([id, followUpDate]) =>
        buildService({ id, referralId: id, followUpDate }),
      ),
    });

    expect(referralIds).toEqual(['urgent', 'today', 'overdue', 'routine', 'tomorrow']);
  });
});

import { describe, expect, it } from 'vitest';

import {
  buildRecords,
  buildReferral,
  buildReferrals,
} from '../../../test/support/record-factories';
import { createSignedInPhone, createTestContext } from '../../../test/support/synced-phone';
import { loadInboxPage, summarizeOpenReferrals } from './inbox';
import { decideReferral } from './referral-actions';

const PENDING_FILTER = { status: 'pending', searchText: '' } as const;
const FIRST_PAGE = { offset: 0, limit: 30 };

const REFERRALS = [
  buildReferral({ id: 'routine-new', createdAt: '2027-01-09T03:00:00.000Z' }),
  buildReferral({ id: 'urgent-new', createdAt: '2027-01-10T03:00:00.000Z', urgency: 'urgent' }),
  buildReferral({ id: 'routine-old', createdAt: '2027-01-05T03:00:00.000Z' }),
  buildReferral({ id: 'urgent-old', createdAt: '2027-01-08T03:00:00.000Z', urgency: 'urgent' }),
  buildReferral({
    id: 'approved',
    createdAt: '2027-01-01T03:00:00.000Z',
    urgency: 'urgent',
    status: 'approved',
  }),
  buildReferral({ id: 'rejected', status: 'rejected' }),
];

function createContext(referrals = REFERRALS) {
  return createTestContext(buildRecords({ referrals }));
}

describe('loadInboxPage', () => {
  it('lists urgent referrals first, then the oldest', async () => {
    const { database } = await createContext();

    const { rows } = await loadInboxPage(database, PENDING_FILTER, FIRST_PAGE);

    const expectedIds = ['urgent-old', 'urgent-new', 'routine-old', 'routine-new'];
    expect(rows.map((row) => row.referral.id)).toEqual(expectedIds);
  });

  it('pages referrals of the same time without a gap or a repeat', async () => {
    const referrals = buildReferrals(5);
    const { database } = await createContext(referrals);

    const pages = await Promise.all(
      [0, 2, 4].map((offset) => loadInboxPage(database, PENDING_FILTER, { offset, limit: 2 })),
    );

    const listedIds = pages.flatMap((page) => page.rows).map((row) => row.referral.id);
    expect(listedIds.sort()).toEqual(referrals.map((referral) => referral.id));
  });

  it('counts an unsent decision under its new status', async () => {
    const context = await createContext();

    await decideReferral(context, { referralId: 'routine-new', status: 'approved' });

    const { counts } = await loadInboxPage(context.database, PENDING_FILTER, FIRST_PAGE);
    expect(counts).toEqual({ pending: 3, approved: 2, served: 0, escalated: 0, rejected: 1 });
  });

  it('has no counts before the first download', async () => {
    const { phone } = await createSignedInPhone(buildRecords());

    const { counts } = await loadInboxPage(phone.context.database, PENDING_FILTER, FIRST_PAGE);

    expect(counts).toBeNull();
  });
});

describe('summarizeOpenReferrals', () => {
  it('takes urgency and age from pending referrals only', async () => {
    const { database } = await createContext();

    expect(await summarizeOpenReferrals(database)).toEqual({
      pendingCount: 4,
      urgentPendingCount: 2,
      oldestPendingAt: '2027-01-05T03:00:00.000Z',
      approvedCount: 1,
    });
  });

  it('returns null before the first download', async () => {
    const { phone } = await createSignedInPhone(buildRecords());

    expect(await summarizeOpenReferrals(phone.context.database)).toBeNull();
  });
});

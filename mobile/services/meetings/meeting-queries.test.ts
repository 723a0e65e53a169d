import { describe, expect, it } from 'vitest';

import { COLLEAGUE } from '../../../test/support/memory-server';
import { approveMeeting } from '../../../test/support/phone-actions';
import {
  buildMeeting,
  buildMeetingChange,
  buildRecords,
  RATES,
} from '../../../test/support/record-factories';
import { createSyncedPhone, createTestContext } from '../../../test/support/synced-phone';
import { loseRequest } from '../../../test/support/test-network';
import { countMeetings, listMeetings, loadMeetingDetail } from './meeting-queries';

const meetings = [
  buildMeeting({ id: 'new-pending', date: '2027-01-09' }),
  buildMeeting({ id: 'old-pending', date: '2027-01-02' }),
  buildMeeting({ id: 'old-approved', date: '2027-01-02', status: 'approved' }),
  buildMeeting({ id: 'new-approved', date: '2027-01-09', status: 'approved' }),
];

describe('countMeetings', () => {
  it('counts every status, including one without meetings', async () => {
    const { database } = await createTestContext({ meetings });
    expect(await countMeetings(database)).toEqual({ pending: 2, approved: 2, disapproved: 0 });
  });
});

describe('listMeetings', () => {
  it.each([
    ['pending', ['old-pending', 'new-pending']],
    ['approved', ['new-approved', 'old-approved']],
  ] as const)('orders %s meetings as %j', async (status, expectedIds) => {
    const { database } = await createTestContext({ meetings });
    const rows = await listMeetings(database, status, { offset: 0, limit: 10 });
    expect(rows.map(({ id }) => id)).toEqual(expectedIds);
  });
});

describe('loadMeetingDetail', () => {
  const loadDetail = ({ context }) => loadMeetingDetail(context, 'meeting-1');

  async function createPhoneWithUnsentApproval() {
    const fixture = await createSyncedPhone(buildRecords());
    await approveMeeting(fixture.phone);
    return fixture;
  }

  it('returns null for an unknown id', async () => {
    expect(await loadMeetingDetail(await createTestContext(), 'unknown')).toBeNull();
  });

  it("uses the rate in force on the meeting's date", async () => {
    const laterRate = {
      sourceType: 'meeting',
      amountBdt: 150,
      effectiveFrom: '2027-01-10',
    } as const;
    const { phone } = await createSyncedPhone(
      buildRecords({ incentiveRates: [...RATES, laterRate] }),
    );
    expect(await loadDetail(phone)).toMatchObject({ amountBdt: 100 });
  });

  it("reports the provider's own unsent decision as changeable", async () => {
    const { phone } = await createPhoneWithUnsentApproval();
    expect(await loadDetail(phone)).toMatchObject({ decisionState: 'changeable' });
  });

  it('reports an answered decision as synced', async () => {
    const { phone } = await createPhoneWithUnsentApproval();
    await phone.sync();
    expect(await loadDetail(phone)).toMatchObject({ decisionState: 'synced' });
  });

  it("reports a colleague's unsent decision as held", async () => {
    const { phone, server } = await createPhoneWithUnsentApproval();
    await phone.signOut();
    await phone.signIn(server.getCredentials(COLLEAGUE));
    expect(await loadDetail(phone)).toMatchObject({ decisionState: 'held' });
  });

  it("reports a colleague's pulled decision as synced while the provider's own is unsent", async () => {
    const { phone, server, network } = await createPhoneWithUnsentApproval();
    server.receiveChange(buildMeetingChange());
    network.interceptAll('push', loseRequest);
    await phone.sync();

    expect(await phone.listUnsent()).toHaveLength(1);
    expect(await loadDetail(phone)).toMatchObject({
      decisionState: 'synced',
      deciderName: COLLEAGUE.name,
    });
  });
});

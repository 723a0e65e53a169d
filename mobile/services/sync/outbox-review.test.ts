import { describe, expect, it } from 'vitest';

import { COLLEAGUE } from '../../../test/support/memory-server';
import {
  approveMeeting,
  approveReferral,
  saveEscalation,
  saveService,
} from '../../../test/support/phone-actions';
import {
  ACTED_AT,
  buildApproveChange,
  buildMeeting,
  buildRecords,
  buildReferral,
  buildReferrals,
} from '../../../test/support/record-factories';
import { createSyncedPhone } from '../../../test/support/synced-phone';
import { discardRefusedChange, releaseHeldChanges, retryRefusedChange } from './outbox-review';
import { loadSyncSummary } from './sync-summary';

describe('a refused change', () => {
  /** The provider has approved a meeting whose attendees an MHV has since corrected to 0. */
  async function createPhoneWithInvalidApproval(records = buildRecords()) {
    const fixture = await createSyncedPhone(records);
    await approveMeeting(fixture.phone);
    fixture.server.writeRecords({ meetings: [buildMeeting({ attendees: 0, version: 2 })] });
    const [{ change }] = await fixture.phone.listUnsent();
    return { ...fixture, changeId: change.id };
  }

  it('shows its error while the nine changes behind it go through', async () => {
    const referrals = buildReferrals(9);
    const { phone, server } = await createPhoneWithInvalidApproval(buildRecords({ referrals }));
    for (const { id } of referrals) await approveReferral(phone, id);

    await phone.sync();

    expect(await phone.listUnsent()).toMatchObject([
      { status: 'refused', error: 'meeting_has_no_attendees' },
    ]);
    expect(server.records.referrals.map(({ status }) => status)).toEqual(Array(9).fill('approved'));
  });

  it('is neither replayed nor sent again by itself', async () => {
    const { phone, server, network } = await createPhoneWithInvalidApproval();
    await phone.sync();
    server.writeRecords({ meetings: [buildMeeting({ version: 3 })] });

    await phone.sync();

    expect((await phone.loadRecords()).meetings).toMatchObject([{ status: 'pending' }]);
    expect(network.pushes).toHaveLength(1);
  });

  it('is sent again after Retry', async () => {
    const { phone, server, changeId } = await createPhoneWithInvalidApproval();
    await phone.sync();
    server.writeRecords({ meetings: [buildMeeting({ version: 3 })] });

    await retryRefusedChange(phone.context, changeId);
    await phone.sync();

    expect(server.records.meetings).toMatchObject([{ status: 'approved' }]);
  });

  it('leaves the outbox after Discard', async () => {
    const { phone, changeId } = await createPhoneWithInvalidApproval();
    await phone.sync();

    await discardRefusedChange(phone.context, changeId);

    expect(await phone.listUnsent()).toEqual([]);
  });

  it('cannot be discarded before the server has refused it', async () => {
    const { phone, changeId } = await createPhoneWithInvalidApproval();

    await discardRefusedChange(phone.context, changeId);

    expect(await phone.listUnsent()).toHaveLength(1);
  });
});

describe('a service refused as not_yet', () => {
  /** The server has lost the approval that the provider saw. */
  async function createPhoneWithPrematureService() {
    const referrals = [buildReferral({ status: 'approved' })];
    const fixture = await createSyncedPhone(buildRecords({ referrals }));
    await saveService(fixture.phone);
    await saveEscalation(fixture.phone);
    fixture.server.writeRecords({ referrals: [buildReferral()] });
    await fixture.phone.sync();
    return fixture;
  }

  it('holds back the later changes to its referral', async () => {
    const { phone } = await createPhoneWithPrematureService();

    expect(await phone.listUnsent()).toMatchObject([
      { status: 'refused', error: 'not_yet' },
      { status: 'blocked', error: null },
    ]);
  });

  it('is retried when a pull changes its referral', async () => {
    const { phone, server } = await createPhoneWithPrematureService();
    server.receiveChange(buildApproveChange());

    await phone.sync('automatic');

    expect(server.records.referrals).toMatchObject([{ status: 'escalated' }]);
  });

  it('lets the approval that it is waiting for pass', async () => {
    const { phone, server } = await createPhoneWithPrematureService();

    await approveReferral(phone);
    await phone.sync('automatic');

    expect(server.records.services).toMatchObject([{ applied: true }]);
    expect(await phone.listUnsent()).toEqual([]);
  });
});

describe("another provider's unsent change", () => {
  async function createSharedPhone() {
    const fixture = await createSyncedPhone(buildRecords());
    await approveReferral(fixture.phone);
    await fixture.phone.signOut();
    fixture.server.advanceTime(60_000);
    await fixture.phone.signIn(fixture.server.getCredentials(COLLEAGUE));
    return fixture;
  }

  it('is held: shown but not sent', async () => {
    const { phone, server, network } = await createSharedPhone();
    server.writeRecords({ referrals: [buildReferral({ version: 2 })] });

    await phone.sync();

    expect(network.pushes).toEqual([]);
    expect(await loadSyncSummary(phone.context)).toMatchObject({ unsentCount: 1, heldCount: 1 });
    expect((await phone.loadRecords()).referrals).toMatchObject([{ status: 'approved' }]);
  });

  it('is overtaken on other records only', async () => {
    const { phone, server } = await createSharedPhone();
    await saveService(phone);
    await approveMeeting(phone);

    await phone.sync();

    expect(await phone.listUnsent()).toMatchObject([{ status: 'held' }, { status: 'blocked' }]);
    expect(server.records.meetings).toMatchObject([{ status: 'approved' }]);
  });

  it('is sent when its author signs in again', async () => {
    const { phone, server } = await createSharedPhone();

    await phone.signIn(server.getCredentials());
    await phone.sync();

    expect(server.records.referrals).toMatchObject([{ status: 'approved' }]);
  });

  it('keeps its id, time and author when a colleague releases it', async () => {
    const { phone, server, network } = await createSharedPhone();
    const [{ change }] = await phone.listUnsent();

    await releaseHeldChanges(phone.context, [change.id]);
    await phone.sync();

    expect(network.pushes[0].changes).toEqual([{ ...change, authorId: 'provider-1' }]);
    expect(server.records.referrals).toMatchObject([
      { decidedBy: 'provider-1', decidedAt: ACTED_AT },
    ]);
  });
});

import { describe, expect, it } from 'vitest';

import { approveReferral, saveService } from '../../../test/support/phone-actions';
import {
  buildRecords,
  buildReferral,
  buildRejectChange,
} from '../../../test/support/record-factories';
import { createSyncedPhone } from '../../../test/support/synced-phone';
import { loseRequest, loseResponse } from '../../../test/support/test-network';
import { listConflictEntries } from './outbox';
import { markConflictsReviewed } from './outbox-review';
import { loadSyncSummary } from './sync-summary';

const EDITED_REFERRAL = buildReferral({ vitals: { tempC: 40 }, version: 2 });

/** The provider has approved and served a referral that a colleague has rejected. */
async function createLosingPhone() {
  const fixture = await createSyncedPhone(buildRecords());
  await approveReferral(fixture.phone);
  await saveService(fixture.phone);
  fixture.server.receiveChange(buildRejectChange());
  return fixture;
}

describe('an unsent approval', () => {
  it('stays approved and queued when a pull brings new vitals', async () => {
    const { phone, server, network } = await createSyncedPhone(buildRecords());
    await approveReferral(phone);
    server.writeRecords({ referrals: [EDITED_REFERRAL] });
    network.interceptAll('push', loseRequest);

    await phone.sync();

    const { referrals } = await phone.loadRecords();
    expect(referrals).toMatchObject([{ status: 'approved', vitals: { tempC: 40 } }]);
    expect(await phone.listUnsent()).toMatchObject([{ status: 'queued' }]);
  });

  it('merges with an edit to other fields', async () => {
    const { phone, server } = await createSyncedPhone(buildRecords());
    await approveReferral(phone);
    server.writeRecords({ referrals: [EDITED_REFERRAL] });

    await phone.sync();

    const { referrals } = await phone.loadRecords();
    expect(referrals).toMatchObject([{ status: 'approved', vitals: { tempC: 40 }, version: 3 }]);
    expect(await listConflictEntries(phone.context.database)).toEqual([]);
  });

  it('is hidden but stays queued once a pull shows that it no longer fits', async () => {
    const { phone, network } = await createLosingPhone();
    network.interceptAll('push', loseRequest);

    await phone.sync();

    expect((await phone.loadRecords()).referrals).toMatchObject([{ status: 'rejected' }]);
    expect(await phone.listUnsent()).toHaveLength(2);
  });
});

describe('an applied change', () => {
  it('stays on screen when the following pull fails', async () => {
    const { phone, network } = await createSyncedPhone(buildRecords());
    await approveReferral(phone);
    await saveService(phone);
    network.interceptAll('pull', loseRequest);

    await phone.sync();
    await phone.restart();

    expect(await phone.listUnsent()).toEqual([]);
    expect(await phone.loadRecords()).toMatchObject({
      referrals: [{ status: 'served' }],
      services: [{ applied: true }],
    });
  });

  it('gives one service and no conflict when its response is lost and it is retried', async () => {
    const { phone, server, network } = await createSyncedPhone(buildRecords());
    await approveReferral(phone);
    await saveService(phone);
    network.interceptNext('push', loseResponse);

    await phone.sync();
    await phone.sync();

    expect(network.pushes).toHaveLength(2);
    expect(server.records.services).toHaveLength(1);
    expect((await phone.loadRecords()).services).toEqual(server.records.services);
    expect(await loadSyncSummary(phone.context)).toMatchObject({ unsentCount: 0, reviewCount: 0 });
  });

  it("gives way to the server's exact record after a complete pull", async () => {
    const { phone, server } = await createSyncedPhone(buildRecords());
    await approveReferral(phone);
    server.advanceTime(60_000);

    await phone.sync();

    expect((await phone.loadRecords()).referrals).toMatchObject([{ updatedAt: server.now }]);
  });
});

describe('a change that lost a conflict', () => {
  it("is listed beside the server's record", async () => {
    const { phone } = await createLosingPhone();

    await phone.sync();

    const serverRecord = { status: 'rejected', decidedBy: 'provider-2' };
    expect(await listConflictEntries(phone.context.database)).toMatchObject([
      { change: { entity: 'referral' }, serverRecord },
      { change: { entity: 'service' }, serverRecord },
    ]);
  });

  it("shows the server's status and keeps the care, even when the pull fails", async () => {
    const { phone, network } = await createLosingPhone();
    network.interceptAll('pull', loseRequest);

    await phone.sync();

    expect(await phone.loadRecords()).toMatchObject({
      referrals: [{ status: 'rejected' }],
      services: [{ applied: false }],
      incomeEntries: [{ status: 'disapproved' }],
    });
  });

  it('leaves the list once reviewed, and keeps its care record', async () => {
    const { phone } = await createLosingPhone();
    const changeIds = (await phone.listUnsent()).map(({ change }) => change.id);
    await phone.sync();

    await markConflictsReviewed(phone.context, changeIds);

    expect(await listConflictEntries(phone.context.database)).toEqual([]);
    expect((await phone.loadRecords()).services).toHaveLength(1);
  });
});

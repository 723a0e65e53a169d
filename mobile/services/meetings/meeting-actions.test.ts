import { describe, expect, it } from 'vitest';

import { COLLEAGUE } from '../../../test/support/memory-server';
import { approveMeeting, disapproveMeeting } from '../../../test/support/phone-actions';
import {
  buildMeeting,
  buildMeetingChange,
  buildRecords,
} from '../../../test/support/record-factories';
import { createSyncedPhone } from '../../../test/support/synced-phone';
import { delayResponse, loseRequest, loseResponse } from '../../../test/support/test-network';
import { loadSyncSummary } from '../sync/sync-summary';

const DISAPPROVED_RECORDS = {
  meetings: [{ status: 'disapproved' }],
  incomeEntries: [{ status: 'disapproved', amountBdt: 100 }],
};

it.each([
  { fields: { attendees: 0 }, code: 'meeting_has_no_attendees' },
  { fields: { date: '2027-01-11' }, code: 'meeting_in_future' },
])('blocks an approval with $code', async ({ fields, code }) => {
  const { phone } = await createSyncedPhone({ meetings: [buildMeeting(fields)] });

  await expect(approveMeeting(phone)).rejects.toMatchObject({ code });
});

describe('replacing a decision', () => {
  async function createApprovingPhone() {
    const fixture = await createSyncedPhone(buildRecords());
    await approveMeeting(fixture.phone);
    return fixture;
  }

  async function expectDisapprovalSynced({ phone, server }) {
    expect(server.records).toMatchObject(DISAPPROVED_RECORDS);
    expect(await phone.loadRecords()).toMatchObject(DISAPPROVED_RECORDS);
    expect(await loadSyncSummary(phone.context)).toMatchObject({ unsentCount: 0, reviewCount: 0 });
  }

  it('shows the new decision at once', async () => {
    const { phone } = await createApprovingPhone();

    await disapproveMeeting(phone);

    expect(await phone.loadRecords()).toMatchObject(DISAPPROVED_RECORDS);
  });

  it('leaves one queued change, which lists every id that it supersedes', async () => {
    const { phone } = await createApprovingPhone();
    const [first] = await phone.listUnsent();
    await disapproveMeeting(phone);
    const [second] = await phone.listUnsent();

    await approveMeeting(phone);

    const payload = { from: 'pending', replaces: [first.change.id, second.change.id] };
    expect(await phone.listUnsent()).toMatchObject([{ change: { payload } }]);
  });

  it('works while the first is in flight', async () => {
    const fixture = await createApprovingPhone();
    fixture.network.interceptNext(
      'push',
      delayResponse(() => disapproveMeeting(fixture.phone)),
    );

    await fixture.phone.sync();

    await expectDisapprovalSynced(fixture);
  });

  it('works after the first was applied and its response was lost', async () => {
    const fixture = await createApprovingPhone();
    fixture.network.interceptNext('push', loseResponse);
    await fixture.phone.sync();

    await disapproveMeeting(fixture.phone);
    await fixture.phone.sync();

    await expectDisapprovalSynced(fixture);
  });

  it("does not override a colleague's decision", async () => {
    const { phone, server } = await createApprovingPhone();
    server.receiveChange(buildMeetingChange());

    await disapproveMeeting(phone);
    await phone.sync();

    expect(server.records.meetings).toMatchObject([
      { status: 'approved', decidedBy: COLLEAGUE.id },
    ]);
    expect(await loadSyncSummary(phone.context)).toMatchObject({ reviewCount: 1 });
  });

  it('is blocked once the server has answered', async () => {
    const { phone, network } = await createApprovingPhone();
    network.interceptAll('pull', loseRequest);
    await phone.sync();

    await expect(disapproveMeeting(phone)).rejects.toMatchObject({ code: 'already_decided' });
  });

  it("is blocked for another provider's held decision", async () => {
    const { phone, server } = await createApprovingPhone();
    await phone.signIn(server.getCredentials(COLLEAGUE));

    await expect(disapproveMeeting(phone)).rejects.toMatchObject({ code: 'already_decided' });
  });

  it('keeps the first when the rules block the second', async () => {
    const { phone } = await createSyncedPhone({ meetings: [buildMeeting({ attendees: 0 })] });
    await disapproveMeeting(phone);
    const entries = await phone.listUnsent();

    await expect(approveMeeting(phone)).rejects.toThrow();

    expect(await phone.listUnsent()).toEqual(entries);
  });
});

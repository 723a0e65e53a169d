import { millisecondsInDay } from 'date-fns/constants';
import { describe, expect, it } from 'vitest';

import { COLLEAGUE } from '../../../test/support/memory-server';
import {
  approveMeeting,
  approveReferral,
  disapproveMeeting,
  saveEscalation,
  saveService,
} from '../../../test/support/phone-actions';
import {
  ACTED_AT,
  buildEscalateChange,
  buildMeeting,
  buildMeetingChange,
  buildPatient,
  buildRecords,
  buildReferral,
  buildRejectChange,
  buildServeChange,
  buildService,
  ESCALATION_FIELDS,
} from '../../../test/support/record-factories';
import { createSyncedPhone } from '../../../test/support/synced-phone';
import { listChangeSummaries } from './change-summary';
import { loadSyncStatus } from './sync-status';

function loadStatus({ context }) {
  return loadSyncStatus(context, context.clock.getNow());
}

/** The provider escalates an approved referral while `colleagueChange` reaches the server first. */
async function loseEscalation(colleagueChange) {
  const referrals = [buildReferral({ status: 'approved', decidedBy: 'provider-1' })];
  const fixture = await createSyncedPhone(buildRecords({ referrals }));
  await saveEscalation(fixture.phone);
  fixture.server.receiveChange(colleagueChange);
  await fixture.phone.sync();
  return fixture;
}

describe('conflicts', () => {
  it('of one referral form one group', async () => {
    const { phone, server } = await createSyncedPhone(buildRecords());
    await approveReferral(phone);
    await saveService(phone);
    server.receiveChange(buildRejectChange());
    await phone.sync();

    expect((await loadStatus(phone)).conflicts).toMatchObject([
      {
        source: { name: buildPatient().name },
        entries: [{ change: { entity: 'referral' } }, { change: { entity: 'service' } }],
        serverAction: { status: 'rejected', authorId: COLLEAGUE.id },
      },
    ]);
  });

  it('name the decision that won on a meeting', async () => {
    const { phone, server } = await createSyncedPhone(buildRecords());
    await disapproveMeeting(phone);
    server.receiveChange(buildMeetingChange());
    await phone.sync();

    expect((await loadStatus(phone)).conflicts).toMatchObject([
      {
        source: { name: buildMeeting().topic },
        serverAction: { status: 'approved', authorId: COLLEAGUE.id },
      },
    ]);
  });

  it.each([
    ['served', buildServeChange, null],
    ['escalated', buildEscalateChange, ESCALATION_FIELDS.reason],
  ])('name who %s the patient rather than who approved', async (status, buildChange, reason) => {
    const { phone } = await loseEscalation(buildChange());

    expect((await loadStatus(phone)).conflicts).toMatchObject([
      { serverAction: { status, authorId: COLLEAGUE.id, time: ACTED_AT, reason } },
    ]);
  });
});

describe('an escalation that lost', () => {
  it('can be repeated after a service', async () => {
    const { phone } = await loseEscalation(buildServeChange());

    expect((await loadStatus(phone)).conflicts).toMatchObject([
      { canEscalateAgain: true, isWindowMissed: false },
    ]);
  });

  it('cannot be repeated 8 days after that service', async () => {
    const { phone, server } = await loseEscalation(buildServeChange());
    server.advanceTime(8 * millisecondsInDay);

    expect((await loadStatus(phone)).conflicts).toMatchObject([{ canEscalateAgain: false }]);
  });

  it('cannot be repeated twice', async () => {
    const { phone } = await loseEscalation(buildServeChange());
    await saveEscalation(phone);

    expect((await loadStatus(phone)).conflicts).toMatchObject([{ canEscalateAgain: false }]);
  });

  it('is reported as late when it missed the 7 days', async () => {
    const referrals = [buildReferral({ status: 'served' })];
    const { phone, server } = await createSyncedPhone(
      buildRecords({ referrals, services: [buildService()] }),
    );
    server.advanceTime(8 * millisecondsInDay);
    await saveEscalation(phone);
    await phone.sync();

    expect((await loadStatus(phone)).conflicts).toMatchObject([{ isWindowMissed: true }]);
  });
});

describe('unsent changes', () => {
  it("of a colleague are held, and block the provider's next step", async () => {
    const { phone, server } = await createSyncedPhone(buildRecords());
    await approveReferral(phone);
    await phone.signIn(server.getCredentials(COLLEAGUE));
    await saveService(phone);
    await approveMeeting(phone);

    expect(await loadStatus(phone)).toMatchObject({
      heldGroups: [{ entries: [{ authorId: 'provider-1' }] }],
      waitingEntries: [{ status: 'blocked' }, { status: 'queued' }],
    });
  });

  it('are summarized without patient details or typed text', async () => {
    const referrals = [buildReferral({ status: 'approved' })];
    const { phone } = await createSyncedPhone(buildRecords({ referrals }));
    await saveService(phone);

    expect(await listChangeSummaries(phone.context.database)).toEqual([
      {
        id: expect.any(String),
        createdAt: ACTED_AT,
        sourceType: 'referral',
        sourceId: 'referral-1',
        status: 'served',
      },
    ]);
  });
});

import { describe, expect, it } from 'vitest';

import { approveReferral } from '../../../test/support/phone-actions';
import {
  buildMeeting,
  buildMhv,
  buildPatient,
  buildRecords,
  buildReferral,
  buildReferrals,
  buildService,
} from '../../../test/support/record-factories';
import { createSignedInPhone, createSyncedPhone } from '../../../test/support/synced-phone';
import {
  delayResponse,
  deliverRequest,
  loseResponse,
  respondWithServerError,
} from '../../../test/support/test-network';
import { loadDirectory } from '../store/directory';
import { loadSyncSummary } from './sync-summary';

describe('pushing', () => {
  it('counts 120 changes as unsent until the last batch is answered', async () => {
    const referrals = buildReferrals(120);
    const { phone, network } = await createSyncedPhone({ referrals });
    for (const { id } of referrals) await approveReferral(phone, id);
    const unsentCounts = [];
    const recordCount = async () =>
      unsentCounts.push((await loadSyncSummary(phone.context)).unsentCount);
    network.interceptAll('push', delayResponse(recordCount));

    await phone.sync('automatic');
    await recordCount();

    expect(unsentCounts).toEqual([120, 20, 0]);
  });

  it('does not keep a new urgent referral away when it always fails with 500', async () => {
    const { phone, server, network } = await createSyncedPhone(buildRecords());
    await approveReferral(phone);
    network.interceptAll('push', respondWithServerError);
    const urgentReferral = buildReferral({ id: 'referral-2', urgency: 'urgent' });
    server.writeRecords({ referrals: [urgentReferral] });

    expect(await phone.sync()).toMatchObject({ error: 'server' });
    expect((await phone.loadRecords()).referrals).toContainEqual(urgentReferral);
  });

  it('counts a response that leaves a change unanswered as a failed attempt', async () => {
    const { phone, network } = await createSyncedPhone(buildRecords());
    await approveReferral(phone);
    network.interceptNext('push', async () => ({ results: [], seen: '0' }));

    expect(await phone.sync()).toMatchObject({ error: 'network' });
    expect(await phone.listUnsent()).toMatchObject([{ attempts: 1 }]);
  });
});

describe('the first download', () => {
  const referrals = buildReferrals(9);

  it('resumes at the page that was dropped, with no gap', async () => {
    const { phone, network } = await createSignedInPhone({ referrals, pageSize: 2 });
    network.interceptNext('pull', deliverRequest, deliverRequest, loseResponse);

    await phone.sync();
    await phone.restart();
    await phone.sync();

    expect(network.pulls.map(({ since }) => since)).toEqual([undefined, '2', '4', '4', '6', '8']);
    expect((await phone.loadRecords()).referrals).toEqual(referrals);
  });

  it('reports history as incomplete until the last page', async () => {
    const { phone, network } = await createSignedInPhone({ referrals, pageSize: 2 });
    network.interceptNext('pull', deliverRequest, loseResponse);

    await phone.sync();
    expect(await loadSyncSummary(phone.context)).toMatchObject({ isHistoryComplete: false });

    await phone.sync();
    expect(await loadSyncSummary(phone.context)).toMatchObject({ isHistoryComplete: true });
  });

  it('pushes a write before the next page', async () => {
    const { phone, server, network } = await createSignedInPhone({ referrals, pageSize: 2 });
    const approveDuringPull = delayResponse(() => approveReferral(phone));
    network.interceptNext('pull', deliverRequest, approveDuringPull, loseResponse);

    await phone.sync('automatic');

    expect(server.records.referrals.at(-1)).toMatchObject({ id: 'referral-1', status: 'approved' });
  });
});

describe('pulling', () => {
  it("drops another clinic's records", async () => {
    const { phone, server } = await createSignedInPhone();
    const clinicId = 'clinic-2';
    server.mhvs.push(buildMhv({ id: 'mhv-2', clinicId }));
    server.writeRecords({
      patients: [buildPatient({ clinicId })],
      referrals: [buildReferral({ clinicId })],
      services: [buildService({ clinicId })],
      meetings: [buildMeeting({ clinicId })],
    });

    expect(await phone.sync()).toMatchObject({ error: null });

    expect(Object.values(await phone.loadRecords()).flat()).toEqual([]);
    expect((await loadDirectory(phone.context.database)).mhvs).toEqual([buildMhv()]);
  });

  it('prices an unsent approval with a rate that arrives later', async () => {
    const { phone, server, network } = await createSyncedPhone(
      buildRecords({ incentiveRates: [] }),
    );
    await approveReferral(phone);
    network.interceptAll('push', respondWithServerError);
    server.records.incentiveRates = buildRecords().incentiveRates;

    await phone.sync();

    expect((await phone.loadRecords()).incomeEntries).toMatchObject([{ amountBdt: 50 }]);
  });
});

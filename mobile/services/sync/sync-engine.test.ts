import { REALTIME_EVENTS } from '@shanko/domain';
import { describe, expect, it } from 'vitest';

import { approveMeeting, approveReferral } from '../../../test/support/phone-actions';
import {
  buildRecords,
  buildReferral,
  buildReferrals,
} from '../../../test/support/record-factories';
import { createSyncedPhone } from '../../../test/support/synced-phone';
import { delayResponse, loseRequest } from '../../../test/support/test-network';
import { limitFreePages } from '../../../test/support/test-sqlite';

describe('triggers', () => {
  it('send each change once when the timer, a socket event and Sync Now coincide', async () => {
    const { phone, network } = await createSyncedPhone(buildRecords());
    await approveReferral(phone);
    await approveMeeting(phone);

    const timerSync = phone.sync('automatic');
    phone.device.realtime.emit('changed');
    await Promise.all([timerSync, phone.sync('manual')]);

    const sentChanges = network.pushes.flatMap(({ changes }) => changes);
    expect(sentChanges.map(({ entity }) => entity)).toEqual(['referral', 'meeting']);
  });

  it('request exactly one more cycle when they fire during a cycle', async () => {
    const { phone, network } = await createSyncedPhone();
    const pullCount = network.pulls.length;
    const emitEvents = async () => REALTIME_EVENTS.forEach(phone.device.realtime.emit);
    network.interceptNext('pull', delayResponse(emitEvents));

    await phone.sync();

    expect(network.pulls).toHaveLength(pullCount + 2);
  });

  it.each([...REALTIME_EVENTS, 'connect'])('include the socket event %s', async (event) => {
    const { phone, server } = await createSyncedPhone();
    server.writeRecords({ referrals: [buildReferral()] });

    phone.device.realtime.emit(event);

    await expect.poll(async () => (await phone.loadRecords()).referrals).toHaveLength(1);
  });
});

describe('while the phone knows that it is offline', () => {
  it.each([
    { trigger: 'automatic', attempts: 0 },
    { trigger: 'manual', attempts: 1 },
  ])('the $trigger trigger makes $attempts attempts', async ({ trigger, attempts }) => {
    const { phone } = await createSyncedPhone(buildRecords());
    phone.device.isOnline = false;
    await approveReferral(phone);

    await phone.sync(trigger);

    expect(await phone.listUnsent()).toMatchObject([{ attempts }]);
  });
});

describe('the timer', () => {
  it.each([
    { event: 'connect', intervalMs: 300_000 },
    { event: 'disconnect', intervalMs: 60_000 },
  ])('is within 10% of $intervalMs ms after a socket $event', async ({ event, intervalMs }) => {
    const { phone } = await createSyncedPhone();
    phone.device.realtime.emit(event);

    const { nextSyncDelayMs } = await phone.sync();

    expect(Math.abs(nextSyncDelayMs - intervalMs)).toBeLessThanOrEqual(intervalMs / 10);
  });

  it('waits for the next poll when an answer cannot be stored', async () => {
    const { phone, server, network } = await createSyncedPhone(buildRecords());
    await approveReferral(phone);
    network.interceptNext('push', loseRequest);
    await phone.sync();
    server.advanceTime(5_000);
    phone.device.getSqliteFile('clinic-1').exec('pragma query_only = true');

    const { nextSyncDelayMs } = await phone.sync('automatic');

    expect(nextSyncDelayMs).toBeGreaterThanOrEqual(54_000);
  });
});

describe('a full disk', () => {
  it('is reported, and the page is pulled again once there is space', async () => {
    const { phone, server } = await createSyncedPhone();
    server.writeRecords({ referrals: buildReferrals(100) });

    await limitFreePages(phone.context.database, 0);
    expect(await phone.sync()).toMatchObject({ error: 'disk_full' });

    await limitFreePages(phone.context.database, 1000);
    await phone.sync();
    expect((await phone.loadRecords()).referrals).toHaveLength(100);
  });
});

describe('a stopped engine', () => {
  it('drops the response that was in flight', async () => {
    const { phone, server, network } = await createSyncedPhone();
    server.writeRecords({ referrals: [buildReferral()] });
    const renewSession = () => phone.signIn(server.getCredentials());
    network.interceptNext('pull', delayResponse(renewSession));

    await phone.sync();

    expect((await phone.loadRecords()).referrals).toEqual([]);
  });
});

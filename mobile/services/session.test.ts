import { millisecondsInDay } from 'date-fns/constants';
import { describe, expect, it } from 'vitest';

import { approveReferral } from '../../test/support/phone-actions';
import { buildRecords } from '../../test/support/record-factories';
import { createSyncedPhone } from '../../test/support/synced-phone';
import { isSessionExpiringSoon } from './session';
import { listUnsentEntries } from './sync/outbox';

async function createPhoneWithUnsentChange() {
  const fixture = await createSyncedPhone(buildRecords());
  await approveReferral(fixture.phone);
  return fixture;
}

async function listEntriesWhileSignedOut(phone) {
  return listUnsentEntries(await phone.dependencies.openClinicDatabase('clinic-1'), null);
}

describe('the 30 days', () => {
  it('survive Sync Now without signal on day 29', async () => {
    const { phone, server } = await createPhoneWithUnsentChange();
    phone.device.isOnline = false;
    server.advanceTime(29 * millisecondsInDay);
    await phone.restart();

    expect(await phone.sync('manual')).toMatchObject({ error: 'network' });
    expect(phone.isSignedIn).toBe(true);
  });

  it('have ended on day 31, with the outbox kept', async () => {
    const { phone, server } = await createPhoneWithUnsentChange();
    server.advanceTime(31 * millisecondsInDay);

    await phone.restart();

    expect(phone.isSignedIn).toBe(false);
    expect(await listEntriesWhileSignedOut(phone)).toHaveLength(1);
  });

  it('are not extended by a sync', async () => {
    const { phone, server } = await createSyncedPhone();
    server.advanceTime(29 * millisecondsInDay);
    await phone.sync();

    server.advanceTime(millisecondsInDay);

    expect(phone.isSignedIn).toBe(false);
  });

  it('start again when the provider renews', async () => {
    const { phone, server } = await createSyncedPhone();
    server.advanceTime(29 * millisecondsInDay);
    await phone.signIn(server.getCredentials());

    server.advanceTime(29 * millisecondsInDay);

    expect(phone.isSignedIn).toBe(true);
  });

  it.each([
    { dayCount: 22, isExpiringSoon: false },
    { dayCount: 23, isExpiringSoon: true },
  ])('bring a warning on day $dayCount: $isExpiringSoon', async ({ dayCount, isExpiringSoon }) => {
    const { phone, server } = await createSyncedPhone();

    server.advanceTime(dayCount * millisecondsInDay);

    expect(isSessionExpiringSoon(phone.authState.session, server.now)).toBe(isExpiringSoon);
  });

  it('resume when a wrong date is corrected', async () => {
    const { phone } = await createSyncedPhone();
    phone.device.setTime('2037-01-01T00:00:00Z');
    await phone.restart();
    expect(phone.isSignedIn).toBe(false);

    phone.device.clockErrorMs = 0;

    expect(phone.isSignedIn).toBe(true);
  });
});

describe('signing out', () => {
  it('works offline, and nothing syncs after a reconnect and a restart', async () => {
    const { phone, network } = await createPhoneWithUnsentChange();
    const pullCount = network.pulls.length;
    phone.device.isOnline = false;
    await phone.signOut();

    phone.device.isOnline = true;
    phone.device.realtime.emit('connect');
    await phone.restart();

    expect(phone.authState).toMatchObject({ session: null, lastSignOut: { reason: 'requested' } });
    expect(await listEntriesWhileSignedOut(phone)).toHaveLength(1);
    expect(network.pulls).toHaveLength(pullCount);
    expect(network.pushes).toEqual([]);
  });

  it('revokes the token when online', async () => {
    const { phone, server } = await createSyncedPhone();

    await phone.signOut();

    expect(server.providerIdsByToken.size).toBe(0);
  });
});

describe('a 401', () => {
  it('signs out, keeps the outbox and counts no attempt', async () => {
    const { phone, server } = await createPhoneWithUnsentChange();
    server.providerIdsByToken.clear();

    await phone.sync();

    expect(phone.authState).toMatchObject({
      session: null,
      lastSignOut: { reason: 'unauthorized' },
    });
    expect(await listEntriesWhileSignedOut(phone)).toMatchObject([{ attempts: 0 }]);
  });

  it('lets the changes go after the next sign-in', async () => {
    const { phone, server } = await createPhoneWithUnsentChange();
    server.providerIdsByToken.clear();
    await phone.sync();

    await phone.signIn(server.getCredentials());
    await phone.sync('automatic');

    expect(server.records.referrals).toMatchObject([{ status: 'approved' }]);
  });
});

describe('a 403', () => {
  it('signs out and leaves the changes held for Sync Status', async () => {
    const { phone, server } = await createPhoneWithUnsentChange();
    server.disabledProviderIds.add('provider-1');

    await phone.sync();
    await phone.restart();

    const lastSignOut = { reason: 'forbidden', clinicId: 'clinic-1' };
    expect(phone.authState).toEqual({ session: null, lastSignOut });
    expect(await listEntriesWhileSignedOut(phone)).toMatchObject([{ status: 'held' }]);
  });
});

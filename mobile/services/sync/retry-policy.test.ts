import { describe, expect, it } from 'vitest';

import { approveMeeting, approveReferral } from '../../../test/support/phone-actions';
import { buildRecords } from '../../../test/support/record-factories';
import { createSyncedPhone } from '../../../test/support/synced-phone';
import { loseRequest } from '../../../test/support/test-network';

/** A phone whose one approval has failed `attemptCount` times. The network then works again. */
async function createRetryingPhone(attemptCount) {
  const fixture = await createSyncedPhone(buildRecords());
  await approveReferral(fixture.phone);
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    fixture.network.interceptNext('push', loseRequest);
    await fixture.phone.sync();
  }
  return fixture;
}

describe.each([
  [1, 5_000],
  [2, 30_000],
  [3, 120_000],
  [4, 600_000],
])('after failure %i', (attemptCount, backoffMs) => {
  it(`the retry waits ${backoffMs} ms, across a restart`, async () => {
    const { phone, server } = await createRetryingPhone(attemptCount);
    await phone.restart();

    server.advanceTime(backoffMs - 1);
    await phone.sync('automatic');
    expect(await phone.listUnsent()).toMatchObject([{ status: 'queued', attempts: attemptCount }]);

    server.advanceTime(1);
    await phone.sync('automatic');
    expect(await phone.listUnsent()).toEqual([]);
  });
});

describe('during a backoff', () => {
  it('an automatic cycle pulls, and schedules the retry', async () => {
    const { phone, server, network } = await createRetryingPhone(2);
    const pullCount = network.pulls.length;
    server.advanceTime(10_000);

    const outcome = await phone.sync('automatic');

    expect(network.pulls).toHaveLength(pullCount + 1);
    expect(outcome.nextSyncDelayMs).toBe(20_000);
  });

  it.each(['manual', 'reconnect'])('a %s trigger pushes at once', async (trigger) => {
    const { phone } = await createRetryingPhone(4);

    await phone.sync(trigger);

    expect(await phone.listUnsent()).toEqual([]);
  });

  it('setting the clock back does not prolong the wait', async () => {
    const { phone } = await createRetryingPhone(1);
    phone.device.setTime('2010-01-01T00:00:00Z');

    await phone.sync('automatic');

    expect(await phone.listUnsent()).toEqual([]);
  });
});

describe('after the fifth failure', () => {
  it('the change is flagged, across a restart', async () => {
    const { phone } = await createRetryingPhone(5);

    await phone.restart();

    expect(await phone.listUnsent()).toMatchObject([{ status: 'flagged' }]);
  });

  it('another failure leaves it flagged', async () => {
    const { phone } = await createRetryingPhone(6);

    expect(await phone.listUnsent()).toMatchObject([{ status: 'flagged' }]);
  });

  it('a later change does not overtake it', async () => {
    const { phone, network } = await createRetryingPhone(5);
    network.interceptAll('pull', loseRequest);
    await approveMeeting(phone);

    await phone.sync('automatic');

    expect(network.pushes).toHaveLength(5);
  });

  it('a successful pull sends it again', async () => {
    const { phone } = await createRetryingPhone(5);

    await phone.sync('automatic');

    expect(await phone.listUnsent()).toEqual([]);
  });
});

import { once } from 'node:events';
import { describe, expect, test } from 'vitest';

import {
  buildApproveChange,
  buildIntake,
  buildReferral,
} from '../../test/support/record-factories';
import { POLL_OPTIONS, setUpServerFixture } from '../../test/support/server-fixture';
import { connectSocket } from '../../test/support/test-socket';
import { createToken, revokeProviderTokens, TOKEN_LIFETIME_MS } from '../auth/tokens';

const fixture = setUpServerFixture();

// A new server cannot relay the notifications of the test's setup, and it learns of later
// requests to the fixture's server only through PostgreSQL, as another process would.
async function connectToNewServer(token) {
  return connectSocket((await fixture.startServer()).url, token);
}

describe('events', () => {
  test('a referral from intake emits one referral:new, with no data', async () => {
    const { token, sendIntake } = await fixture.createClinic({});
    const { events } = await connectToNewServer(token);

    await sendIntake(buildIntake());

    await expect.poll(() => events, POLL_OPTIONS).toEqual(['referral:new']);
  });

  test('a referral inserted by SQL emits referral:new', async () => {
    const { token, clinicId } = await fixture.createClinic();
    const { events } = await connectToNewServer(token);

    await fixture.database
      .insertInto('referrals')
      .values(buildReferral({ id: 'referral-2', clinicId }))
      .execute();

    await expect.poll(() => events, POLL_OPTIONS).toEqual(['referral:new']);
  });

  test('a push emits changed', async () => {
    const { token, phone } = await fixture.createClinic();
    const { events } = await connectToNewServer(token);
    await phone.push([buildApproveChange()]);
    await expect.poll(() => events, POLL_OPTIONS).toEqual(['changed']);
  });

  test("another clinic's referral emits nothing", async () => {
    const { token, phone } = await fixture.createClinic();
    const { events } = await connectToNewServer(token);

    await fixture.createClinic();
    // Events arrive in order, so this push's event marks the end of the wait.
    await phone.push([buildApproveChange()]);

    await expect.poll(() => events, POLL_OPTIONS).toEqual(['changed']);
  });
});

describe('access', () => {
  test.each([undefined, 'unknown', 'a\0b', { token: 1 }])(
    'the token %j is denied',
    async (token) => {
      await expect(connectSocket(fixture.testServer.url, token)).rejects.toThrow('unauthorized');
    },
  );

  test('a token in the Authorization header is accepted', async () => {
    const { token } = await fixture.createClinic();
    const extraHeaders = { authorization: `Bearer ${token}` };
    const { socket } = await connectSocket(fixture.testServer.url, undefined, { extraHeaders });
    expect(socket.connected).toBe(true);
  });

  test('an intake key is denied', async () => {
    const { key } = await fixture.createClinic();

    await expect(connectSocket(fixture.testServer.url, key)).rejects.toThrow('unauthorized');
  });

  test('a disabled provider is denied', async () => {
    const { token, updateProvider } = await fixture.createClinic();
    await updateProvider({ disabled: true });

    await expect(connectSocket(fixture.testServer.url, token)).rejects.toThrow('forbidden');
  });

  test.each([
    ['signs out', ({ phone }) => phone.post('/auth/sign-out')],
    [
      'has every token revoked',
      ({ provider }) => revokeProviderTokens(fixture.database, provider.id),
    ],
    ['is disabled', ({ updateProvider }) => updateProvider({ disabled: true })],
    [
      'is transferred',
      async ({ updateProvider }) =>
        updateProvider({ clinicId: (await fixture.createClinic()).clinicId }),
    ],
  ])('a provider who %s is disconnected', async (_name, endAccess) => {
    const clinic = await fixture.createClinic();
    const { socket } = await connectToNewServer(clinic.token);

    await endAccess(clinic);

    await expect.poll(() => socket.active, POLL_OPTIONS).toBe(false);
  });

  test("a sign-out leaves the provider's other session connected", async () => {
    const { phone, provider, sendIntake } = await fixture.createClinic({});
    const otherToken = await createToken(fixture.database, provider, fixture.clock.now());
    const { events } = await connectToNewServer(otherToken);

    await phone.post('/auth/sign-out');
    await sendIntake(buildIntake());

    await expect.poll(() => events, POLL_OPTIONS).toEqual(['referral:new']);
  });
});

describe('token expiry', () => {
  async function waitForHeartbeats(socket) {
    for (let count = 0; count < 5; count += 1) await once(socket.io, 'ping');
  }

  async function connectWithFastHeartbeat() {
    const { token } = await fixture.createClinic();
    const { url } = await fixture.startServer({ heartbeatIntervalMs: 20 });
    return connectSocket(url, token);
  }

  test('a socket stays connected until its token expires', async () => {
    const { socket } = await connectWithFastHeartbeat();

    fixture.advanceClock(TOKEN_LIFETIME_MS - 1);
    await waitForHeartbeats(socket);

    expect(socket.connected).toBe(true);
  });

  test('a connected socket is dropped when its token expires', async () => {
    const { socket } = await connectWithFastHeartbeat();

    fixture.advanceClock(TOKEN_LIFETIME_MS);

    await expect.poll(() => socket.active, POLL_OPTIONS).toBe(false);
  });
});

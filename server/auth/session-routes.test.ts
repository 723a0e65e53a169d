import { beforeAll, describe, expect, test } from 'vitest';

import { SERVER_TIME, setUpServerFixture } from '../../test/support/server-fixture';
import { findAccount } from './accounts';
import { deleteExpiredRows } from './expiry-cleanup';
import { revokeKey } from './keys';
import { SIGN_IN_THROTTLE } from './throttle';
import { TOKEN_LIFETIME_MS } from './tokens';

const fixture = setUpServerFixture();

function signIn(identifier, password) {
  return fixture.createClient().post('/auth/sign-in', { identifier, password });
}

async function failSignIns(identifier, attemptCount) {
  const replies = await Promise.all(
    Array.from({ length: attemptCount }, () => signIn(identifier, 'wrong')),
  );
  return replies.map((reply) => reply.status).sort();
}

async function getPullStatus(phone) {
  return (await phone.get('/sync/pull')).status;
}

function selectTokens() {
  return fixture.database.selectFrom('sessionTokens').selectAll().execute();
}

describe('sign-in', () => {
  test('returns the provider, the clinic and its MHVs', async () => {
    const { provider, password, clinic, mhvs } = await fixture.createClinic();

    const { body } = await signIn(provider.phone, password);

    expect(body).toEqual({
      token: expect.any(String),
      provider,
      clinic,
      mhvs,
      serverTime: SERVER_TIME,
    });
  });

  test('stores passwords as argon2id hashes', async () => {
    const { provider } = await fixture.createClinic();

    expect((await findAccount(fixture.database, provider.phone)).passwordHash).toMatch(
      /^\$argon2id\$/,
    );
  });

  test('returns a working token', async () => {
    const { provider, password } = await fixture.createClinic();

    const { token } = (await signIn(provider.phone, password)).body;

    expect(await getPullStatus(fixture.createClient(token))).toBe(200);
  });

  test('does not store the token in plain text', async () => {
    const { provider, password } = await fixture.createClinic();
    const { token } = (await signIn(provider.phone, password)).body;
    expect(JSON.stringify(await selectTokens())).not.toContain(token);
  });

  test.each([{ disabled: false }, { disabled: true }, { passwordHash: null }])(
    'answers a wrong password for an account with %o like an unknown account',
    async (values) => {
      const { provider, updateProvider } = await fixture.createClinic();
      await updateProvider(values);
      const { body } = await signIn('unknown@example.org', 'wrong');

      expect(await signIn(provider.email, 'wrong')).toMatchObject({ status: 401, body });
    },
  );

  test("answers a disabled provider's correct password with 403", async () => {
    const { provider, password, updateProvider } = await fixture.createClinic();
    await updateProvider({ disabled: true });

    expect((await signIn(provider.phone, password)).status).toBe(403);
  });
});

describe('identifiers', () => {
  let clinic;

  beforeAll(async () => {
    clinic = await fixture.createClinic(
      {},
      { provider: { phone: '+8801300000000', email: 'nasrin@example.org' } },
    );
  });

  test.each([
    '01300000000',
    '+880 1300-000000',
    '০১৩০০০০০০০০',
    '8801300000000',
    '008801300000000',
    ' Nasrin@Example.ORG ',
  ])('%j names the same account', async (identifier) => {
    expect((await signIn(identifier, clinic.password)).body.provider).toEqual(clinic.provider);
  });
});

describe('throttling', () => {
  const { maxAttempts, windowMs } = SIGN_IN_THROTTLE;
  const expectedStatuses = [...Array(maxAttempts).fill(401), ...Array(5).fill(429)];

  test('allows exactly the limit of concurrent attempts', async () => {
    const { provider } = await fixture.createClinic();

    expect(await failSignIns(provider.phone, maxAttempts + 5)).toEqual(expectedStatuses);
  });

  test('treats an unknown account like a known one', async () => {
    expect(await failSignIns('01900000000', maxAttempts + 5)).toEqual(expectedStatuses);
  });

  test("counts an account's phone number and e-mail address together", async () => {
    const { provider, password } = await fixture.createClinic();
    await failSignIns(provider.phone, maxAttempts);

    const { status, headers } = await signIn(provider.email, password);

    expect([status, headers.get('retry-after')]).toEqual([429, `${windowMs / 1000}`]);
  });

  test('ends with its window', async () => {
    const { provider, password } = await fixture.createClinic();
    await failSignIns(provider.phone, maxAttempts);
    fixture.advanceClock(windowMs);

    expect((await signIn(provider.phone, password)).status).toBe(200);
  });

  test('starts again after a successful sign-in', async () => {
    const { provider, password } = await fixture.createClinic();
    await failSignIns(provider.phone, maxAttempts - 1);
    await signIn(provider.phone, password);

    expect(await failSignIns(provider.phone, 1)).toEqual([401]);
  });
});

describe('a token', () => {
  test.each([
    [TOKEN_LIFETIME_MS - 1, 200],
    [TOKEN_LIFETIME_MS, 401],
  ])('that is %i ms old gets %i', async (ageMs, expectedStatus) => {
    const { phone } = await fixture.createClinic();
    fixture.advanceClock(ageMs);

    expect(await getPullStatus(phone)).toBe(expectedStatus);
  });

  test('gets 401 after sign-out', async () => {
    const { phone } = await fixture.createClinic();
    await phone.post('/auth/sign-out');

    expect(await getPullStatus(phone)).toBe(401);
  });

  test.each(['application/json', 'application/x-www-form-urlencoded'])(
    'is revoked by a sign-out with an empty %s body',
    async (contentType) => {
      const { phone, token } = await fixture.createClinic();
      const headers = { authorization: `Bearer ${token}`, 'content-type': contentType };
      await fetch(`${fixture.testServer.apiUrl}/auth/sign-out`, { method: 'POST', headers });

      expect(await getPullStatus(phone)).toBe(401);
    },
  );

  test('of a disabled provider gets 403', async () => {
    const { phone, updateProvider } = await fixture.createClinic();
    await updateProvider({ disabled: true });

    expect(await getPullStatus(phone)).toBe(403);
  });

  test('of a transferred provider gets 403', async () => {
    const { phone, updateProvider } = await fixture.createClinic();
    await updateProvider({ clinicId: (await fixture.createClinic()).clinicId });

    expect(await getPullStatus(phone)).toBe(403);
  });

  test('does not become valid again when its provider is enabled', async () => {
    const { phone, updateProvider } = await fixture.createClinic();
    await updateProvider({ disabled: true });
    await updateProvider({ disabled: false });

    expect(await getPullStatus(phone)).toBe(401);
  });

  test('is deleted by the cleanup only once it has expired', async () => {
    await fixture.createClinic();
    fixture.advanceClock(2 * TOKEN_LIFETIME_MS);
    const { provider } = await fixture.createClinic();

    await deleteExpiredRows(fixture.database, fixture.clock.now());

    expect(await selectTokens()).toMatchObject([{ providerId: provider.id }]);
  });
});

test('a revoked intake key gets 401', async () => {
  const { clinicId, sendIntake } = await fixture.createClinic();
  await revokeKey(fixture.database, clinicId);

  expect((await sendIntake({})).status).toBe(401);
});

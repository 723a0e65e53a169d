import { addMinutes } from 'date-fns/addMinutes';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { insertTestClinic, updateTestProvider } from '../../test/support/test-clinic';
import { createTestDatabase } from '../../test/support/test-database';
import { issueCode, redeemCode } from './password-codes';
import { authenticateToken } from './sessions';
import { signIn } from './sign-in';
import { SIGN_IN_THROTTLE } from './throttle';

const INVALID_CODE = { code: 'invalid_code' };
const now = new Date();
const password = randomUUID();
let database, drop, provider, token;

beforeAll(async () => {
  ({ database, drop } = await createTestDatabase());
});
beforeEach(async () => {
  ({ provider, token } = await insertTestClinic(database));
});
afterAll(() => drop());

async function requestCode(time = now) {
  return (await issueCode(database, provider.phone, time)).code;
}

function submitCode(code, { identifier = provider.phone, time = now } = {}) {
  return redeemCode(database, { identifier, code, password }, time);
}

function submitWrongCodes(code, count) {
  const wrongCode = code === '000000' ? '000001' : '000000';
  return Promise.allSettled(Array.from({ length: count }, () => submitCode(wrongCode)));
}

function signInWith(typedPassword) {
  return signIn(database, { identifier: provider.phone, password: typedPassword }, now);
}

function updateProvider(values) {
  return updateTestProvider(database, provider.id, values);
}

describe('issueCode', () => {
  it('issues varying six-digit codes', async () => {
    const codes = [await requestCode(), await requestCode(), await requestCode()];

    expect(codes.join()).toMatch(/^\d{6},\d{6},\d{6}$/);
    expect(new Set(codes).size).toBeGreaterThan(1);
  });

  it('stores only a slow hash', async () => {
    await requestCode();

    const row = await database.selectFrom('passwordCodes').select('codeHash').executeTakeFirst();

    expect(row.codeHash).toMatch(/^\$argon2id\$/);
  });

  it('has no recipient for a disabled provider', async () => {
    await updateProvider({ disabled: true });

    expect(await issueCode(database, provider.phone, now)).toBeUndefined();
  });

  it("throttles the fourth request across the account's identifiers", async () => {
    await Promise.all([requestCode(), requestCode(), requestCode()]);

    await expect(issueCode(database, provider.email, now)).rejects.toThrow('Too many attempts');
  });

  it('throttles the eleventh request of a day', async () => {
    for (let hour = 0; hour < 10; hour++) await requestCode(addMinutes(now, hour * 60));

    await expect(requestCode(addMinutes(now, 11 * 60))).rejects.toThrow('Too many attempts');
  });
});

describe('redeemCode', () => {
  it('sets a first password', async () => {
    await updateProvider({ passwordHash: null });

    await submitCode(await requestCode());

    expect((await signInWith(password)).provider.id).toBe(provider.id);
  });

  it("revokes the account's tokens", async () => {
    await submitCode(await requestCode());

    await expect(authenticateToken(database, token, now)).rejects.toThrow('revoked');
  });

  it('resets the sign-in throttle', async () => {
    const length = SIGN_IN_THROTTLE.maxAttempts + 1;
    await Promise.allSettled(Array.from({ length }, () => signInWith('wrong password')));

    await submitCode(await requestCode());

    expect((await signInWith(password)).provider.id).toBe(provider.id);
  });

  it('accepts a code once, even concurrently', async () => {
    const code = await requestCode();

    const results = await Promise.allSettled([
      submitCode(code),
      submitCode(code),
      submitCode(code),
    ]);

    const errorCodes = results.map((result) => result.reason?.code).sort();
    expect(errorCodes).toEqual(['invalid_code', 'invalid_code', undefined]);
  });

  it('accepts a code just before 10 minutes', async () => {
    const time = addMinutes(now, 9.99);

    await expect(submitCode(await requestCode(), { time })).resolves.toBeUndefined();
  });

  it('refuses a code after 10 minutes', async () => {
    const time = addMinutes(now, 10);

    await expect(submitCode(await requestCode(), { time })).rejects.toMatchObject(INVALID_CODE);
  });

  it('accepts the fifth attempt', async () => {
    const code = await requestCode();
    await submitWrongCodes(code, 4);

    await expect(submitCode(code)).resolves.toBeUndefined();
  });

  it('refuses the right code after five concurrent wrong ones', async () => {
    const code = await requestCode();
    await submitWrongCodes(code, 5);

    await expect(submitCode(code)).rejects.toMatchObject(INVALID_CODE);
  });

  it('allows new attempts for a new code', async () => {
    await submitWrongCodes(await requestCode(), 5);

    await expect(submitCode(await requestCode())).resolves.toBeUndefined();
  });

  it("refuses another account's code", async () => {
    const identifier = (await insertTestClinic(database)).provider.phone;
    const code = await requestCode();

    await expect(submitCode(code, { identifier })).rejects.toMatchObject(INVALID_CODE);
  });

  it.each([{ disabled: true }, { email: null }, { passwordHash: null }])(
    'refuses a code that was issued before the change %j',
    async (values) => {
      const code = await requestCode();
      await updateProvider(values);

      await expect(submitCode(code)).rejects.toMatchObject(INVALID_CODE);
    },
  );
});

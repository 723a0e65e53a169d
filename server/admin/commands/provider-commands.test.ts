import { signInRequestSchema } from '@shanko/domain';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';

import { createAdminTool } from '../../../test/support/admin-tool';
import { insertTestClinic } from '../../../test/support/test-clinic';
import { authenticateToken } from '../../auth/sessions';
import { signIn } from '../../auth/sign-in';

let database, runCommand, account;

beforeEach(async () => {
  ({ database, runCommand } = await createAdminTool());
  const provider = { id: 'p1', lastSyncAt: '2027-01-05T20:30:00.000Z' };
  account = await insertTestClinic(database, { clinic: { id: 'c1' }, provider });
  await insertTestClinic(database, { clinic: { id: 'c2' } });
});

function signInWith(password) {
  const request = signInRequestSchema.parse({ identifier: account.provider.phone, password });
  return signIn(database, request, new Date());
}

function authenticateOldToken() {
  return authenticateToken(database, account.token, new Date());
}

describe('provider', () => {
  it.each(['', '\n', '\r\n'])('set-password reads a line that ends in %j', async (lineEnding) => {
    const password = `গোপন ১২৩ ${randomUUID()} `;

    await runCommand(['provider', 'set-password', 'p1'], password + lineEnding);

    expect((await signInWith(password)).provider.id).toBe('p1');
  });

  it.each([
    ['', 'No password was given'],
    ['short\n', 'must be 8 to 200 characters'],
  ])('set-password refuses %j', async (input, expected) => {
    const { stderr } = await runCommand(['provider', 'set-password', 'p1'], input);

    expect(stderr).toContain(expected);
  });

  it.each(['set-password', 'sign-out'])('%s revokes the session', async (action) => {
    await runCommand(['provider', action, 'p1'], randomUUID());

    await expect(authenticateOldToken()).rejects.toMatchObject({ code: 'unauthorized' });
  });

  it.each(['disable p1', 'transfer p1 c2'])('%s forbids the session', async (command) => {
    await runCommand(['provider', ...command.split(' ')]);

    await expect(authenticateOldToken()).rejects.toMatchObject({ code: 'forbidden' });
  });

  it.each(['disable p1', 'transfer p1 c2'])('%s prints the last sync', async (command) => {
    const { stdout } = await runCommand(['provider', ...command.split(' ')]);

    expect(stdout).toMatch(/Last sync: 2027-01-06 02:30 \(Dhaka\).*clinic c1/);
  });

  it('enable lets a disabled provider sign in again', async () => {
    await runCommand(['provider', 'disable', 'p1']);

    await runCommand(['provider', 'enable', 'p1']);

    expect((await signInWith(account.password)).provider.id).toBe('p1');
  });

  it('transfer moves the next sign-in to the new clinic', async () => {
    await runCommand(['provider', 'transfer', 'p1', 'c2']);

    expect((await signInWith(account.password)).clinic.id).toBe('c2');
  });

  it('reads Bangla digits in ids as an import does', async () => {
    const { stdout } = await runCommand(['provider', 'transfer', 'p১', 'c২']);
    expect(stdout).toMatch(/^Transferred p1 .* to clinic c2/);
  });

  it('transfer refuses an unknown clinic', async () => {
    const { stderr } = await runCommand(['provider', 'transfer', 'p1', 'c9']);

    expect(stderr).toBe('No clinic has the id "c9".\n');
  });

  it.each(['set-password p9', 'disable p9', 'transfer p9 c2', 'sign-out p9'])(
    '%s fails for an unknown provider',
    async (command) => {
      expect(await runCommand(['provider', ...command.split(' ')])).toEqual({
        exitCode: 1,
        stdout: '',
        stderr: 'No provider has the id "p9".\n',
      });
    },
  );
});

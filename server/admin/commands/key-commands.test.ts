import { beforeEach, describe, expect, it } from 'vitest';

import { createAdminTool } from '../../../test/support/admin-tool';
import { isKeyValid } from '../../auth/keys';

let database, runCommand, key;

beforeEach(async () => {
  ({ database, runCommand } = await createAdminTool());
  key = (await runCommand(['key', 'create', 'mhv-system'])).stdout.trimEnd();
});

describe('key', () => {
  it('create prints a valid key and nothing else', async () => {
    expect(await isKeyValid(database, key)).toBe(true);
  });

  it('list prints names and times but no key', async () => {
    expect((await runCommand(['key', 'list'])).stdout).toMatch(
      /^mhv-system\t[\d-]{10} \d\d:\d\d\n$/,
    );
  });

  it('revoke invalidates the key', async () => {
    await runCommand(['key', 'revoke', 'mhv-system']);

    expect(await isKeyValid(database, key)).toBe(false);
  });

  it.each([
    ['create', 'mhv-system', 'already exists'],
    ['create', ' ', 'must not be empty'],
    ['revoke', 'other', 'No key is named "other"'],
  ])('%s %j fails', async (action, name, expected) => {
    expect(await runCommand(['key', action, name])).toEqual({
      exitCode: 1,
      stdout: '',
      stderr: expect.stringContaining(expected),
    });
  });
});

import { spawnSync } from 'node:child_process';
import { describe, expect, it } from 'vitest';

function runAdminProcess(...args) {
  return spawnSync('npm', ['run', '-s', 'admin', '--', ...args], {
    cwd: new URL('../../test/support', import.meta.url),
    env: { ...process.env, DATABASE_URL: 'not a URL' },
    encoding: 'utf8',
  });
}

describe('npm run admin', () => {
  it('prints help without a database', () => {
    const { status, stdout } = runAdminProcess('import', '--help');

    expect(status).toBe(0);
    expect(stdout).toContain('id, name, union, upazila');
  });

  it('names an invalid setting', () => {
    const { status, stderr } = runAdminProcess('key', 'list');

    expect(status).toBe(1);
    expect(stderr).toContain('DATABASE_URL: must be set');
  });

  it("resolves a relative path from the caller's directory", () => {
    const { stderr } = runAdminProcess('import', 'clinics', 'missing.csv');

    expect(stderr).toMatch(/Cannot read the file: .*test.support.missing\.csv/);
  });
});

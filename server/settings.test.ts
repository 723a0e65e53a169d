import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';

import { loadSettings, parseSettings } from './settings';

const DATABASE_URL = 'postgres://localhost/shanko';

test('only DATABASE_URL is required, and an empty value counts as unset', () => {
  expect(parseSettings({ DATABASE_URL, PORT: '' })).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 4000,
    CORS_ORIGINS: [],
    TRUST_PROXY: [],
  });
});

test('DATABASE_URL may name a Unix socket', () => {
  const socketUrl = 'postgresql:///shanko?host=/var/run/postgresql';

  expect(parseSettings({ DATABASE_URL: socketUrl }).DATABASE_URL).toBe(socketUrl);
});

test('origins are separated by commas and lose a trailing slash', () => {
  const CORS_ORIGINS = 'https://app.example.org/, http://localhost:8081';

  expect(parseSettings({ DATABASE_URL, CORS_ORIGINS }).CORS_ORIGINS).toEqual([
    'https://app.example.org',
    'http://localhost:8081',
  ]);
});

test.each([
  [{ DATABASE_URL: undefined }, 'DATABASE_URL: must be set to a URL'],
  [{ DATABASE_URL: 'mysql://localhost/shanko' }, 'DATABASE_URL: must be set to a URL'],
  [{ PORT: 'http' }, 'PORT: must be an integer'],
  [{ PORT: '70000' }, 'PORT: must be an integer'],
  [{ CORS_ORIGINS: '*' }, 'CORS_ORIGINS.0: must be an origin'],
  [{ TRUST_PROXY: 'true' }, "TRUST_PROXY.0: must be a proxy's IP address"],
  [{ LOG_LEVEL: 'loud' }, 'LOG_LEVEL: must be one of'],
])('%o is rejected with a message that names the setting', (environment, expectedMessage) => {
  expect(() => parseSettings({ DATABASE_URL, ...environment })).toThrow(expectedMessage);
});

test('a .env file supplies what the environment leaves unset', async () => {
  const originalDirectory = process.cwd();
  const directory = await mkdtemp(join(tmpdir(), 'shanko-settings-'));
  onTestFinished(async () => {
    process.chdir(originalDirectory);
    vi.unstubAllEnvs();
    await rm(directory, { recursive: true });
  });
  process.chdir(directory);
  await writeFile('.env', `DATABASE_URL=${DATABASE_URL}\r\nPORT=5000\r\n`);
  vi.stubEnv('DATABASE_URL', undefined);
  vi.stubEnv('PORT', '6000');

  expect(loadSettings()).toMatchObject({ DATABASE_URL, PORT: 6000 });
});

import { expect, test } from 'vitest';

import { parseSettings } from './settings';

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

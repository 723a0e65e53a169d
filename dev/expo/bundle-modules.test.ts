import { expect, test } from 'vitest';

import { findForbiddenModules } from './bundle-modules';

const APP_SOURCES = ['/mobile/app/_layout.tsx', '/domain/text.ts', '/node_modules/a/server/b.js'];

test('the app, the domain and libraries are allowed', () => {
  expect(findForbiddenModules(APP_SOURCES)).toEqual([]);
});

test.each([
  '/dev/sample/logins.ts',
  '/test/support/memory-server.ts',
  '/server/app.ts',
  '/mobile/app/index.test.tsx',
])('%s is reported', (source) => {
  expect(findForbiddenModules([...APP_SOURCES, source])).toEqual([source]);
});

test('a source map with another path format is an error', () => {
  expect(() => findForbiddenModules(['app/_layout.tsx', '../dev/main.ts'])).toThrow(
    'does not list',
  );
});

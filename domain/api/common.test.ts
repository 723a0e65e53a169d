import { expect, test } from 'vitest';

import { errorResponseSchema } from './common';

test('an error code from a newer server is accepted', () => {
  const body = { error: { code: 'upgrade_required', message: 'Update the app.' } };
  expect(errorResponseSchema.parse(body)).toEqual(body);
});

test("a proxy's JSON error is not an API error", () => {
  expect(errorResponseSchema.safeParse({ error: 'Forbidden' }).success).toBe(false);
});

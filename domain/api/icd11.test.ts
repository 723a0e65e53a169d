import { expect, test } from 'vitest';

import { diagnosisQuerySchema } from './icd11';

test.each([{}, { q: '' }, { q: '  ' }])('query %j has no search text', (query) => {
  expect(diagnosisQuerySchema.parse(query)).toEqual({ q: null });
});

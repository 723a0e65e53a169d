import { describe, expect, test } from 'vitest';

import { ACTED_AT, buildApproveChange, REFERRED_AT } from '../../test/support/record-factories';
import { clampActionTime } from './evaluation';

describe('clampActionTime', () => {
  const context = { authorId: 'provider-1', receivedAt: '2027-01-12T00:00:00.000Z' };

  test.each([
    ['keeps a time between the previous step and arrival', ACTED_AT, ACTED_AT],
    ['moves an earlier time to the previous step', '2010-01-01T00:00:00.000Z', REFERRED_AT],
    ['moves a later time to arrival', '2037-01-01T00:00:00.000Z', context.receivedAt],
  ])('%s', (_description, createdAt, expected) => {
    expect(clampActionTime(buildApproveChange({ createdAt }), REFERRED_AT, context)).toBe(expected);
  });

  test('uses arrival when the previous step is itself dated in the future', () => {
    const time = clampActionTime(buildApproveChange(), '2037-01-01T00:00:00.000Z', context);
    expect(time).toBe(context.receivedAt);
  });
});

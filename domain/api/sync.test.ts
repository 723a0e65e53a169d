import { expect, test } from 'vitest';

import {
  ACTED_AT,
  buildApproveChange,
  buildMeeting,
  buildReferral,
} from '../../test/support/record-factories';
import { changeResultSchema, pullResponseSchema, pushRequestSchema } from './sync';

test('a malformed change does not fail its push request', () => {
  const changes = [null, buildApproveChange()];
  expect(pushRequestSchema.parse({ changes }).changes).toEqual(changes);
});

test.each([
  [100, true],
  [101, false],
])('a push of %i changes is valid: %s', (length, expected) => {
  const changes = Array.from({ length }, () => buildApproveChange());
  expect(pushRequestSchema.safeParse({ changes }).success).toBe(expected);
});

test('a pull response may omit every collection', () => {
  const response = { since: '1', seen: '1', more: false, serverTime: ACTED_AT };
  expect(pullResponseSchema.parse(response)).toEqual(response);
});

test.each(['<html>Wi-Fi login</html>', {}])('%j is not a pull response', (body) => {
  expect(pullResponseSchema.safeParse(body).success).toBe(false);
});

test.each([buildReferral(), buildMeeting()])('a conflict result keeps all of $id', (record) => {
  const result = { id: 'change-1', outcome: 'conflict', record };
  expect(changeResultSchema.parse(result)).toEqual(result);
});

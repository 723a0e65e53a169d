import { describe, expect, test } from 'vitest';

import {
  buildApproveChange,
  buildEscalateChange,
  buildMeetingChange,
  buildRejectChange,
  buildServeChange,
} from '../test/support/record-factories';
import { getFieldErrors } from '../test/support/schema-issues';
import { changeSchema, getChangeSource, getTargetStatus, type Change } from './changes';

function editPayload(change: Change, fields: object) {
  return { ...change, payload: { ...change.payload, ...fields } };
}

describe('changeSchema', () => {
  test.each([
    ['entity', { ...buildApproveChange(), entity: 'incomeEntry' }],
    ['op', { ...buildApproveChange(), op: 'create' }],
    ['baseVersion', { ...buildApproveChange(), baseVersion: -1 }],
    ['payload.status', editPayload(buildApproveChange(), { status: 'served' })],
    ['payload.rejectReason', editPayload(buildApproveChange(), { status: 'rejected' })],
    ['payload.decisionReason', editPayload(buildMeetingChange(), { status: 'disapproved' })],
    [
      'payload.medicines.0.days',
      editPayload(buildServeChange(), { medicines: [{ name: 'Zinc', dose: '1', days: 120 }] }),
    ],
  ])('reports an invalid %s', (path, change) => {
    expect(Object.keys(getFieldErrors(changeSchema, change))).toEqual([path]);
  });

  test('drops payload fields that a provider may not set', () => {
    const change = editPayload(buildApproveChange(), { amountBdt: 5000, decidedBy: 'provider-2' });
    expect(changeSchema.parse(change).payload).toEqual({ from: 'pending', status: 'approved' });
  });
});

test.each([buildApproveChange(), buildServeChange(), buildEscalateChange()])(
  'the source of a change to a $entity is the referral',
  (change) => {
    expect(getChangeSource(change)).toEqual({ sourceType: 'referral', sourceId: 'referral-1' });
  },
);

test('the source of a meeting decision is the meeting', () => {
  expect(getChangeSource(buildMeetingChange())).toEqual({
    sourceType: 'meeting',
    sourceId: 'meeting-1',
  });
});

test.each([
  ['approved', buildApproveChange()],
  ['rejected', buildRejectChange()],
  ['served', buildServeChange()],
  ['escalated', buildEscalateChange()],
])('getTargetStatus recognizes a change to %s', (expected, change) => {
  expect(change.entity !== 'meeting' && getTargetStatus(change)).toBe(expected);
});

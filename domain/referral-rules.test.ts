import { describe, expect, test } from 'vitest';

import {
  ACTED_AT,
  buildReferral,
  buildService,
  REFERRED_AT,
} from '../test/support/record-factories';
import { REFERRAL_STATUSES } from './entities';
import {
  canReachStatus,
  getEscalationDeadline,
  getPreviousStepTime,
  getReferralNumber,
  isLegalTransition,
  listAllowedStatuses,
} from './referral-rules';

test.each([
  ['pending', ['approved', 'rejected']],
  ['approved', ['served', 'escalated']],
  ['served', ['escalated']],
  ['escalated', []],
  ['rejected', []],
] as const)('one step leads from %s to %j only', (from, expected) => {
  expect(REFERRAL_STATUSES.filter((to) => isLegalTransition(from, to))).toEqual(expected);
});

test.each([
  ['pending', ['approved', 'served', 'escalated', 'rejected']],
  ['approved', ['served', 'escalated']],
  ['rejected', []],
] as const)('any number of steps lead from %s to %j only', (from, expected) => {
  expect(REFERRAL_STATUSES.filter((to) => canReachStatus(from, to))).toEqual(expected);
});

describe('getPreviousStepTime', () => {
  test('is the creation of a pending referral', () => {
    expect(getPreviousStepTime(buildReferral(), [])).toBe(REFERRED_AT);
  });

  test('is the decision of an approved referral', () => {
    const referral = buildReferral({ status: 'approved', decidedAt: ACTED_AT });
    expect(getPreviousStepTime(referral, [])).toBe(ACTED_AT);
  });

  test('is the last update of a served referral whose service is not downloaded yet', () => {
    const referral = buildReferral({ status: 'served', updatedAt: ACTED_AT });
    expect(getPreviousStepTime(referral, [])).toBe(ACTED_AT);
  });
});

describe('the escalation window', () => {
  const referral = buildReferral({ status: 'served' });
  const service = buildService({ servedAt: '2027-01-10T05:00:00.000Z' });
  const deadline = '2027-01-17T05:00:00.000Z';

  test('is open exactly 168 hours after the service', () => {
    expect(listAllowedStatuses(referral, [service], deadline)).toEqual(['escalated']);
  });

  test('is closed one millisecond later', () => {
    expect(listAllowedStatuses(referral, [service], '2027-01-17T05:00:00.001Z')).toEqual([]);
  });

  test.each([{ applied: false }, { referralId: 'referral-2' }])(
    'ignores a service with %j',
    (fields) => {
      const otherService = buildService({ servedAt: '2027-01-15T05:00:00.000Z', ...fields });
      expect(getEscalationDeadline(referral, [otherService, service])).toBe(deadline);
    },
  );

  test('does not limit an approved referral', () => {
    const approvedReferral = buildReferral({ status: 'approved', decidedAt: ACTED_AT });
    expect(listAllowedStatuses(approvedReferral, [], '2028-01-01T00:00:00.000Z')).toEqual([
      'served',
      'escalated',
    ]);
  });
});

test.each([
  ['3f2b8c1e-5d4a-4f6b-9c7d-0a1b7c4d92ef', '7C4D-92EF'],
  ['r-17', 'R-17'],
  ['ref-1234567', '1234567'],
])('the number of referral %s is %s', (id, expected) => {
  expect(getReferralNumber(id)).toBe(expected);
});

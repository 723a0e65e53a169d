import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { evaluateChange } from '../../test/support/change-evaluation';
import {
  buildApproveChange,
  buildEscalateChange,
  buildMeetingChange,
  buildRecords,
  buildReferral,
  buildRejectChange,
  buildServeChange,
} from '../../test/support/record-factories';
import type { Change } from '../changes';
import { REFERRAL_STATUSES, type ReferralStatus } from '../entities';
import { mergeRecords } from '../records';

const CHANGE_BUILDERS = {
  approved: buildApproveChange,
  rejected: buildRejectChange,
  served: buildServeChange,
  escalated: buildEscalateChange,
};

describe('every referral transition', () => {
  /** The outcome or refusal code for a referral in each of REFERRAL_STATUSES. */
  function listOutcomes(from: ReferralStatus, to: keyof typeof CHANGE_BUILDERS) {
    return REFERRAL_STATUSES.map((status) => {
      const records = buildRecords({ referrals: [buildReferral({ status })] });
      const evaluation = evaluateChange(records, CHANGE_BUILDERS[to]({ payload: { from } }));
      return evaluation.outcome === 'refused' ? evaluation.error.code : evaluation.outcome;
    });
  }

  // The current status is: pending, approved, served, escalated, rejected.
  test.each([
    ['pending', 'approved', ['applied', 'conflict', 'conflict', 'conflict', 'conflict']],
    ['pending', 'rejected', ['applied', 'conflict', 'conflict', 'conflict', 'conflict']],
    ['approved', 'served', ['not_yet', 'applied', 'conflict', 'conflict', 'conflict']],
    ['approved', 'escalated', ['not_yet', 'applied', 'conflict', 'conflict', 'conflict']],
    ['served', 'escalated', ['not_yet', 'not_yet', 'applied', 'conflict', 'conflict']],
  ] as const)('%s to %s applies only from the status that was seen', (from, to, expected) => {
    expect(listOutcomes(from, to)).toEqual(expected);
  });

  test.each([
    ['pending', ['served', 'escalated']],
    ['approved', ['approved', 'rejected']],
    ['served', ['approved', 'rejected', 'served']],
    ['escalated', ['approved', 'rejected', 'served', 'escalated']],
    ['rejected', ['approved', 'rejected', 'served', 'escalated']],
  ] as const)('%s to any of %j is illegal whatever the current status', (from, targets) => {
    const outcomes = targets.flatMap((to) => listOutcomes(from, to));
    expect(new Set(outcomes)).toEqual(new Set(['illegal_transition']));
  });
});

describe('after any sequence of legal changes', () => {
  const anyChange = fc
    .constantFrom<() => Change>(
      ...Object.values(CHANGE_BUILDERS),
      () => buildEscalateChange({ payload: { from: 'served' } }),
      buildMeetingChange,
    )
    .map((buildChange) => buildChange());
  const anyChanges = fc.array(anyChange);

  function evaluateSequence(changes: Change[], initialRecords = buildRecords()) {
    let records = initialRecords;
    const results = changes.map((change) => {
      const evaluation = evaluateChange(records, change);
      if (evaluation.outcome !== 'refused') records = mergeRecords(records, evaluation.writes);
      return { change, outcome: evaluation.outcome };
    });
    return { records, results };
  }

  test('the input records are not mutated', () => {
    fc.assert(
      fc.property(anyChanges, (changes) => {
        const initialRecords = buildRecords();
        evaluateSequence(changes, initialRecords);
        expect(initialRecords).toEqual(buildRecords());
      }),
    );
  });

  test("the referral's version has advanced once for each applied change", () => {
    fc.assert(
      fc.property(anyChanges, (changes) => {
        const { records, results } = evaluateSequence(changes);
        const appliedResults = results.filter(
          ({ change, outcome }) => change.entity !== 'meeting' && outcome === 'applied',
        );
        expect(records.referrals[0]?.version).toBe(1 + appliedResults.length);
      }),
    );
  });

  test('every service and escalation that was not refused is on record', () => {
    fc.assert(
      fc.property(anyChanges, (changes) => {
        const { records, results } = evaluateSequence(changes);
        const expectedIds = results
          .filter(({ change, outcome }) => change.op === 'create' && outcome !== 'refused')
          .map(({ change }) => change.recordId);
        const storedIds = [...records.services, ...records.escalations].map(({ id }) => id);
        expect(storedIds.sort()).toEqual(expectedIds.sort());
      }),
    );
  });

  test('each decided source has exactly one income entry', () => {
    fc.assert(
      fc.property(anyChanges, (changes) => {
        const { referrals, meetings, incomeEntries } = evaluateSequence(changes).records;
        const decidedIds = [...referrals, ...meetings]
          .filter(({ status }) => status !== 'pending')
          .map(({ id }) => id);
        expect(incomeEntries.map(({ sourceId }) => sourceId).sort()).toEqual(decidedIds.sort());
      }),
    );
  });
});

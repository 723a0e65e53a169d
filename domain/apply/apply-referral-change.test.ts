import { describe, expect, test } from 'vitest';

import { applyChanges, evaluateChange } from '../../test/support/change-evaluation';
import {
  ACTED_AT,
  buildApproveChange,
  buildEscalateChange,
  buildPatient,
  buildRecords,
  buildReferral,
  buildRejectChange,
  buildServeChange,
  buildService,
  ESCALATION_FIELDS,
} from '../../test/support/record-factories';

const approvedRecords = applyChanges(buildRecords(), buildApproveChange());
const rejectedRecords = applyChanges(buildRecords(), buildRejectChange());

describe('a decision', () => {
  test('records who approved and when', () => {
    expect(approvedRecords.referrals).toEqual([
      buildReferral({
        status: 'approved',
        decidedAt: ACTED_AT,
        decidedBy: 'provider-1',
        version: 2,
        updatedAt: ACTED_AT,
      }),
    ]);
  });

  test('records the reason for a rejection', () => {
    const change = buildRejectChange({ payload: { rejectReason: 'রোগী এলাকায় নেই' } });
    expect(applyChanges(buildRecords(), change).referrals).toMatchObject([
      { status: 'rejected', rejectReason: 'রোগী এলাকায় নেই' },
    ]);
  });

  test('merges with edits that the MHV made to other fields meanwhile', () => {
    const records = buildRecords({
      referrals: [buildReferral({ version: 4, vitals: { pulse: 96 } })],
    });
    expect(applyChanges(records, buildApproveChange({ baseVersion: 1 })).referrals).toMatchObject([
      { status: 'approved', version: 5, vitals: { pulse: 96 } },
    ]);
  });

  test('on an unknown referral is refused as not_yet', () => {
    const evaluation = evaluateChange(buildRecords(), buildApproveChange({ recordId: 'unknown' }));
    expect(evaluation).toMatchObject({ outcome: 'refused', error: { code: 'not_yet' } });
  });
});

describe('a service', () => {
  test('is stored with its author and time', () => {
    const { services } = applyChanges(approvedRecords, buildServeChange({ recordId: 'service-1' }));
    expect(services).toStrictEqual([buildService()]);
  });

  test("moves the referral and keeps a colleague's decision", () => {
    const decision = { decidedBy: 'provider-2', decidedAt: '2027-01-10T04:00:00.000Z' };
    const records = buildRecords({
      referrals: [buildReferral({ status: 'approved', ...decision })],
    });
    expect(applyChanges(records, buildServeChange()).referrals).toMatchObject([
      { status: 'served', ...decision },
    ]);
  });

  test.each([0, 31])("corrects only the patient's age, to %i", (ageYears) => {
    const { patients } = applyChanges(approvedRecords, buildServeChange({ payload: { ageYears } }));
    expect(patients).toEqual([buildPatient({ ageYears })]);
  });

  test('writes no patient without a correction', () => {
    expect(evaluateChange(approvedRecords, buildServeChange())).toHaveProperty(
      'writes.patients',
      [],
    );
  });

  test('is refused with a follow-up on its own Dhaka date', () => {
    const change = buildServeChange({
      createdAt: '2027-01-10T18:30:00.000Z',
      payload: { followUpDate: '2027-01-11' },
    });
    expect(evaluateChange(approvedRecords, change)).toHaveProperty('error.code', 'invalid_change');
  });

  test('applies when it arrives after its follow-up date', () => {
    const change = buildServeChange({ payload: { followUpDate: '2027-01-11' } });
    expect(evaluateChange(approvedRecords, change, '2027-01-20T00:00:00.000Z').outcome).toBe(
      'applied',
    );
  });

  test('from a clock that was reset to 2010 applies at the time of the approval', () => {
    const change = buildServeChange({
      createdAt: '2010-01-01T00:00:00.000Z',
      payload: { followUpDate: '2010-01-08' },
    });
    expect(evaluateChange(approvedRecords, change, '2027-01-11T00:00:00.000Z')).toMatchObject({
      outcome: 'applied',
      writes: { services: [{ servedAt: ACTED_AT }] },
    });
  });
});

describe('an escalation', () => {
  test('is stored with its author and time', () => {
    const change = buildEscalateChange({ recordId: 'escalation-1' });
    expect(applyChanges(approvedRecords, change).escalations).toStrictEqual([
      {
        ...ESCALATION_FIELDS,
        id: 'escalation-1',
        clinicId: 'clinic-1',
        referralId: 'referral-1',
        providerId: 'provider-1',
        applied: true,
        createdAt: ACTED_AT,
      },
    ]);
  });

  function getTimeAfterService(dayCount: number) {
    return new Date(Date.parse(ACTED_AT) + dayCount * 86_400_000).toISOString();
  }

  test.each([
    { madeOnDay: 6, pushedOnDay: 12, outcome: 'applied' },
    { madeOnDay: 7, pushedOnDay: 7, outcome: 'applied' },
    { madeOnDay: 8, pushedOnDay: 8, outcome: 'conflict' },
    { madeOnDay: 365, pushedOnDay: 2, outcome: 'applied' },
  ])(
    'dated day $madeOnDay after the service and pushed on day $pushedOnDay: $outcome',
    ({ madeOnDay, pushedOnDay, outcome }) => {
      const servedRecords = applyChanges(approvedRecords, buildServeChange());
      const change = buildEscalateChange({
        createdAt: getTimeAfterService(madeOnDay),
        payload: { from: 'served' },
      });
      expect(evaluateChange(servedRecords, change, getTimeAfterService(pushedOnDay))).toMatchObject(
        { outcome, writes: { escalations: [{ applied: outcome === 'applied' }] } },
      );
    },
  );
});

describe('a conflict', () => {
  test('over a decision returns the current referral and writes nothing', () => {
    expect(evaluateChange(rejectedRecords, buildApproveChange())).toEqual({
      outcome: 'conflict',
      record: rejectedRecords.referrals[0],
      writes: {},
    });
  });

  test.each([
    ['services', buildServeChange({ payload: { ageYears: 31 } })],
    ['escalations', buildEscalateChange()],
  ])('keeps the care in %s, unapplied, and writes nothing else', (collection, change) => {
    expect(evaluateChange(rejectedRecords, change)).toEqual({
      outcome: 'conflict',
      record: rejectedRecords.referrals[0],
      writes: { [collection]: [expect.objectContaining({ id: change.recordId, applied: false })] },
    });
  });
});

describe('income', () => {
  test('an approval approves the amount in force', () => {
    expect(approvedRecords.incomeEntries).toMatchObject([{ status: 'approved', amountBdt: 50 }]);
  });

  test('a rejection disapproves the same amount', () => {
    expect(rejectedRecords.incomeEntries).toMatchObject([{ status: 'disapproved', amountBdt: 50 }]);
  });

  test("an approval in the next month counts on the referral's date", () => {
    const change = buildApproveChange({ createdAt: '2027-02-03T05:00:00.000Z' });
    expect(applyChanges(buildRecords(), change).incomeEntries).toMatchObject([
      { date: '2027-01-10' },
    ]);
  });

  test('an approval with no rate in force applies without an amount', () => {
    const records = applyChanges(buildRecords({ incentiveRates: [] }), buildApproveChange());
    expect(records.incomeEntries).toMatchObject([{ status: 'approved', amountBdt: null }]);
  });

  test('a service after a change of rate leaves the approved entry as it was', () => {
    const incentiveRates = approvedRecords.incentiveRates.map((rate) => ({
      ...rate,
      amountBdt: 80,
    }));
    const records = applyChanges({ ...approvedRecords, incentiveRates }, buildServeChange());
    expect(records.incomeEntries).toEqual(approvedRecords.incomeEntries);
  });
});

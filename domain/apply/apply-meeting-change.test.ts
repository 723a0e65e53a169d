import { describe, expect, test } from 'vitest';

import { applyChanges, evaluateChange } from '../../test/support/change-evaluation';
import {
  ACTED_AT,
  buildMeeting,
  buildMeetingChange,
  buildRecords,
} from '../../test/support/record-factories';
import type { Meeting } from '../entities';

const DISAPPROVAL = { status: 'disapproved', decisionReason: 'উপস্থিতির তালিকা নেই' };
const approvedRecords = applyChanges(buildRecords(), buildMeetingChange({ id: 'decision-1' }));

function buildMeetingRecords(fields: Partial<Meeting>) {
  return buildRecords({ meetings: [buildMeeting(fields)] });
}

describe('a decision', () => {
  test('records who approved, when and by which change', () => {
    expect(approvedRecords.meetings).toEqual([
      buildMeeting({
        status: 'approved',
        decidedAt: ACTED_AT,
        decidedBy: 'provider-1',
        decisionId: 'decision-1',
        version: 2,
      }),
    ]);
  });

  test.each([{ status: 'approved' }, DISAPPROVAL])(
    'makes the meeting rate $status income',
    (payload) => {
      const { incomeEntries } = applyChanges(buildRecords(), buildMeetingChange({ payload }));
      expect(incomeEntries).toMatchObject([{ status: payload.status, amountBdt: 100 }]);
    },
  );

  test('merges with edits that the MHV made to other fields meanwhile', () => {
    const records = buildMeetingRecords({ version: 3, topic: 'ডেঙ্গু' });
    expect(applyChanges(records, buildMeetingChange({ baseVersion: 1 })).meetings).toMatchObject([
      { status: 'approved', version: 4, topic: 'ডেঙ্গু' },
    ]);
  });

  test('on an unknown meeting is refused as not_yet', () => {
    const change = buildMeetingChange({ recordId: 'unknown' });
    expect(evaluateChange(buildRecords(), change)).toHaveProperty('error.code', 'not_yet');
  });

  test('on a meeting that was seen as decided is illegal', () => {
    const change = buildMeetingChange({ payload: { ...DISAPPROVAL, from: 'approved' } });
    expect(evaluateChange(approvedRecords, change)).toHaveProperty(
      'error.code',
      'illegal_transition',
    );
  });
});

describe.each([
  { fields: { attendees: 0 }, code: 'meeting_has_no_attendees' },
  { fields: { date: '2027-01-11' }, code: 'meeting_in_future' },
])('a meeting with $fields', ({ fields, code }) => {
  const records = buildMeetingRecords(fields);

  test('cannot be approved', () => {
    expect(evaluateChange(records, buildMeetingChange())).toHaveProperty('error.code', code);
  });

  test('can be disapproved', () => {
    const { meetings } = applyChanges(records, buildMeetingChange({ payload: DISAPPROVAL }));
    expect(meetings).toMatchObject([DISAPPROVAL]);
  });
});

describe('a wrong phone clock', () => {
  test('that is ahead cannot approve a future meeting', () => {
    const change = buildMeetingChange({ createdAt: '2027-03-01T00:00:00.000Z' });
    const evaluation = evaluateChange(
      buildMeetingRecords({ date: '2027-02-01' }),
      change,
      ACTED_AT,
    );
    expect(evaluation).toHaveProperty('error.code', 'meeting_in_future');
  });

  test('that is behind can approve a past meeting', () => {
    const change = buildMeetingChange({ createdAt: '2010-01-01T00:00:00.000Z' });
    expect(evaluateChange(buildRecords(), change, ACTED_AT).outcome).toBe('applied');
  });
});

describe('a second decision', () => {
  function buildDisapproval(replaces?: string[]) {
    return buildMeetingChange({ payload: { ...DISAPPROVAL, replaces } });
  }

  test('applies when it replaces the latest decision', () => {
    const records = applyChanges(approvedRecords, buildDisapproval(['decision-1', 'decision-2']));
    expect(records).toMatchObject({
      meetings: [{ ...DISAPPROVAL, version: 3 }],
      incomeEntries: [{ status: 'disapproved', amountBdt: 100 }],
    });
  });

  test('applies when the decision that it replaces never arrived', () => {
    expect(evaluateChange(buildRecords(), buildDisapproval(['decision-1'])).outcome).toBe(
      'applied',
    );
  });

  test.each([{ replaces: undefined }, { replaces: ['decision-2'] }])(
    'conflicts when it replaces $replaces',
    ({ replaces }) => {
      expect(evaluateChange(approvedRecords, buildDisapproval(replaces))).toEqual({
        outcome: 'conflict',
        record: approvedRecords.meetings[0],
        writes: {},
      });
    },
  );

  test('to approve clears the reason of the disapproval', () => {
    const disapproval = buildDisapproval();
    const approval = buildMeetingChange({ payload: { replaces: [disapproval.id] } });
    expect(applyChanges(buildRecords(), disapproval, approval).meetings).toMatchObject([
      { status: 'approved', decisionReason: null },
    ]);
  });
});

import { expect, test } from 'vitest';

import { ACTED_AT, buildMeeting } from '../test/support/record-factories';
import { findApprovalBlocker } from './meeting-rules';

test('a meeting needs at least one attendee', () => {
  expect(findApprovalBlocker(buildMeeting({ attendees: 0 }), ACTED_AT)).toBe(
    'meeting_has_no_attendees',
  );
  expect(findApprovalBlocker(buildMeeting({ attendees: 1 }), ACTED_AT)).toBeNull();
});

test('a meeting is in the future until its date begins in Dhaka', () => {
  const meeting = buildMeeting({ date: '2027-02-01' });
  expect(findApprovalBlocker(meeting, '2027-01-31T17:59:59.999Z')).toBe('meeting_in_future');
  expect(findApprovalBlocker(meeting, '2027-01-31T18:00:00.000Z')).toBeNull();
});

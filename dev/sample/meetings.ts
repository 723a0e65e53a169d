import {
  addCalendarDays,
  getDhakaDate,
  type Meeting,
  type MeetingChange,
  type RecordSet,
} from '@shanko/domain';

import { applyCaseHistory, type GeneratorContext } from './case-history';
import {
  DISAPPROVAL_REASONS,
  MEETING_REMARKS,
  MEETING_TOPICS,
  UNATTENDED_MEETING_NOTE,
} from './content/phrases';
import { pickInteger, pickPastTime, type Range } from './random';

type Decision = MeetingChange['payload']['status'];

const REPORT_HOURS: Range = [16, 19];
const DECISION_HOURS: Range = [9, 15];

export function generateMeeting(
  { random, now, staff }: GeneratorContext,
  daysAgo: number,
): Meeting {
  const mhv = random.helpers.arrayElement(staff.mhvs);
  const { topic, note } = random.helpers.arrayElement(MEETING_TOPICS);
  const notes = `${note} ${random.helpers.arrayElement(MEETING_REMARKS)}`;
  const createdAt = pickPastTime(random, now, daysAgo, REPORT_HOURS);
  return {
    id: random.string.uuid(),
    mhvId: mhv.id,
    clinicId: staff.clinic.id,
    createdAt,
    date: getDhakaDate(createdAt),
    village: random.helpers.arrayElement(mhv.villages),
    topic,
    attendees: pickInteger(random, [7, 28]),
    durationMin: random.helpers.arrayElement([30, 40, 45, 60, 75]),
    notes: random.datatype.boolean(0.85) ? notes : null,
    status: 'pending',
    decisionReason: null,
    decidedAt: null,
    decidedBy: null,
    decisionId: null,
    version: 1,
  };
}

function generatePendingMeeting(
  context: GeneratorContext,
  daysAgo: number,
  overrides: Partial<Meeting>,
): RecordSet {
  return applyCaseHistory(context, { ...generateMeeting(context, daysAgo), ...overrides }, []);
}

export function generateMeetingDecision(
  { random, now }: GeneratorContext,
  meeting: Meeting,
  status: Decision,
  daysAgo: number,
): MeetingChange {
  const decisionReason = random.helpers.arrayElement(DISAPPROVAL_REASONS);
  const decision = status === 'approved' ? { status } : { status, decisionReason };
  return {
    id: random.string.uuid(),
    entity: 'meeting',
    op: 'update',
    recordId: meeting.id,
    baseVersion: meeting.version,
    createdAt: pickPastTime(random, now, daysAgo, DECISION_HOURS),
    payload: { from: 'pending', ...decision },
  };
}

/** The provider decides on the day after the meeting, so `daysAgo` must be at least 2. */
function generateDecidedMeeting(
  context: GeneratorContext,
  daysAgo: number,
  status: Decision,
): RecordSet {
  const meeting = generateMeeting(context, daysAgo);
  const change = generateMeetingDecision(context, meeting, status, daysAgo - 1);
  return applyCaseHistory(context, meeting, [change]);
}

/** A meeting of the last `dayCount` days that was decided by yesterday. */
export function generateClosedMeeting(context: GeneratorContext, dayCount: number): RecordSet {
  const status = context.random.datatype.boolean(0.87) ? 'approved' : 'disapproved';
  return generateDecidedMeeting(context, pickInteger(context.random, [2, dayCount]), status);
}

/** The meetings that every sample clinic has, including two that cannot be approved. */
export function generateRecentMeetings(context: GeneratorContext): RecordSet[] {
  const futureDate = addCalendarDays(getDhakaDate(context.now), 3);
  return [
    generatePendingMeeting(context, 1, { attendees: 12 }),
    generatePendingMeeting(context, 2, { attendees: 0, notes: UNATTENDED_MEETING_NOTE }),
    generatePendingMeeting(context, 1, { attendees: 15, date: futureDate, notes: null }),
    generateDecidedMeeting(context, 2, 'approved'),
    generateDecidedMeeting(context, 3, 'disapproved'),
  ];
}

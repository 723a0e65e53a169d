import {
  addCalendarDays,
  getDhakaDate,
  getStartOfDate,
  type CalendarDate,
  type ReferralStatus,
  type Timestamp,
  type Urgency,
} from '@shanko/domain';
import { max } from 'date-fns/max';
import { subMinutes } from 'date-fns/subMinutes';

import type { GeneratorContext } from './case-history';
import { pickInteger, pickPastTime, type Range } from './random';

export type StepStatus = Exclude<ReferralStatus, 'pending'>;

export interface ReferralStep {
  status: StepStatus;
  time: Timestamp;
}

/** When a referral arrives and what happens to it, whoever the patient is. */
export interface ReferralPlan {
  urgency: Urgency;
  createdAt: Timestamp;
  steps: ReferralStep[];
  /** Overrides the follow-up interval of the condition. */
  followUpDate?: CalendarDate;
}

interface Course {
  urgency: Urgency;
  steps: [status: StepStatus, daysAfterReferral: number][];
}

const VISIT_HOURS: Range = [8, 10];
const STEP_HOURS: Record<StepStatus, Range> = {
  approved: [10, 11],
  rejected: [10, 15],
  served: [11, 15],
  escalated: [11, 12],
};

function defineCourse(urgency: Urgency, ...steps: Course['steps']): Course {
  return { urgency, steps };
}

const PENDING = defineCourse('routine');
const APPROVED = defineCourse('routine', ['approved', 0]);
const REJECTED = defineCourse('routine', ['rejected', 0]);
const SERVED = defineCourse('routine', ['approved', 0], ['served', 0]);
const SERVED_NEXT_DAY = defineCourse('routine', ['approved', 0], ['served', 1]);
const SERVED_THEN_ESCALATED = defineCourse('routine', ...SERVED.steps, ['escalated', 3]);
const EMERGENCY = defineCourse('urgent', ['approved', 0], ['escalated', 0]);

const CLOSED_COURSES = [
  { weight: 46, value: SERVED },
  { weight: 30, value: SERVED_NEXT_DAY },
  { weight: 10, value: REJECTED },
  { weight: 9, value: EMERGENCY },
  { weight: 5, value: SERVED_THEN_ESCALATED },
];

function planCourse(
  { random, now }: GeneratorContext,
  course: Course,
  daysAgo: number,
): ReferralPlan {
  return {
    urgency: course.urgency,
    createdAt: pickPastTime(random, now, daysAgo, VISIT_HOURS),
    steps: course.steps.map(([status, daysAfterReferral]) => ({
      status,
      time: pickPastTime(random, now, daysAgo - daysAfterReferral, STEP_HOURS[status]),
    })),
  };
}

/** A referral of the last `dayCount` days that was closed by yesterday. */
export function planClosedReferral(context: GeneratorContext, dayCount: number): ReferralPlan {
  const course = context.random.helpers.weightedArrayElement(CLOSED_COURSES);
  const durationDays = Math.max(...course.steps.map(([, days]) => days));
  return planCourse(context, course, pickInteger(context.random, [durationDays + 1, dayCount]));
}

/** The open work and recent care that every sample clinic has, whatever its seed and size. */
export function planRecentReferrals(context: GeneratorContext): ReferralPlan[] {
  const { now } = context;
  const today = getDhakaDate(now);
  // Never before midnight, so that a month has activity from its first minute.
  const getTimeToday = (minutesAgo: number): Timestamp =>
    max([subMinutes(now, minutesAgo), getStartOfDate(today)]).toISOString();
  const planFollowUp = (servedDaysAgo: number, dueInDays: number): ReferralPlan => ({
    ...planCourse(context, SERVED, servedDaysAgo),
    followUpDate: addCalendarDays(today, dueInDays),
  });

  return [
    { urgency: 'urgent', createdAt: subMinutes(now, 20).toISOString(), steps: [] },
    { urgency: 'urgent', createdAt: subMinutes(now, 125).toISOString(), steps: [] },
    { urgency: 'routine', createdAt: subMinutes(now, 250).toISOString(), steps: [] },
    ...[1, 2, 3].map((daysAgo) => planCourse(context, PENDING, daysAgo)),
    {
      urgency: 'routine',
      createdAt: getTimeToday(190),
      steps: [{ status: 'approved', time: getTimeToday(150) }],
    },
    ...[1, 3, 4].map((daysAgo) => planCourse(context, APPROVED, daysAgo)),
    planFollowUp(1, 2),
    planFollowUp(3, 0),
    planFollowUp(5, -1),
    planCourse(context, SERVED, 8),
    planCourse(context, EMERGENCY, 2),
    planCourse(context, SERVED_THEN_ESCALATED, 6),
    planCourse(context, REJECTED, 2),
  ];
}

import fc from 'fast-check';

const HOUR_MS = 60 * 60 * 1000;
const DAY_MS = 24 * HOUR_MS;

export const NETWORK_FAULTS = [
  'lost_request',
  'lost_response',
  'repeat',
  'late_request',
  'late_repeat',
  'server_error',
  'server_error_after_commit',
  'html_200',
  'html_401',
  'html_403',
] as const;

export type NetworkFault = (typeof NETWORK_FAULTS)[number];

/** Steps that can also run while another step's request is in flight. */
const INSTANT_STEP_WEIGHTS = {
  act_on_referral: 26,
  decide_meeting: 12,
  add_referral: 6,
  add_meeting: 4,
  edit_referral: 4,
  edit_meeting: 3,
  edit_patient: 2,
  resend_records: 2,
  deliver_late_request: 5,
  jump_clock: 3,
  advance_time: 4,
  revoke_tokens: 1,
  disable_provider: 1,
  back_up: 2,
  restore_backup: 2,
};

const STEP_WEIGHTS = {
  ...INSTANT_STEP_WEIGHTS,
  sync: 36,
  schedule_kill: 6,
  switch_provider: 4,
  review_changes: 3,
};

export type StepType = keyof typeof STEP_WEIGHTS;

export const CLOCK_ERRORS_MS = [0, 3 * HOUR_MS, -DAY_MS, 9 * DAY_MS, 400 * DAY_MS, -6000 * DAY_MS];
export const TIME_ADVANCES_MS = [6_000, 60_000, HOUR_MS, DAY_MS, 4 * DAY_MS, 8 * DAY_MS];

/** Each index selects among whatever is available when the step runs, so every step is valid. */
export interface Step {
  type: StepType;
  phoneIndex: number;
  targetIndex: number;
  variantIndex: number;
  /** For `sync`: what happens to each of its first requests. */
  requests?: RequestPlan[];
}

export interface RequestPlan {
  fault: NetworkFault | null;
  /** Runs after the server has handled the request and before the phone has the response. */
  concurrentStep: Step | null;
}

export interface Schedule {
  phoneCount: number;
  steps: Step[];
}

export function selectItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('items must not be empty.');
  return item;
}

function createStepArbitrary(weights: Partial<Record<StepType, number>>): fc.Arbitrary<Step> {
  const types = Object.entries(weights).map(([type, weight]) => ({
    arbitrary: fc.constant(type as StepType),
    weight,
  }));
  return fc.record({
    type: fc.oneof(...types),
    // Phones 0 and 1 share a clinic, where conflicts arise, so they act more often.
    phoneIndex: fc.constantFrom(0, 0, 1, 1, 2),
    targetIndex: fc.nat(59),
    variantIndex: fc.nat(59),
  });
}

const requestPlansArbitrary = fc.array(
  fc.record({
    fault: fc.option(fc.constantFrom(...NETWORK_FAULTS), { freq: 2 }),
    concurrentStep: fc.option(createStepArbitrary(INSTANT_STEP_WEIGHTS), { freq: 2 }),
  }),
  { maxLength: 4 },
);

const stepArbitrary = fc
  .tuple(createStepArbitrary(STEP_WEIGHTS), requestPlansArbitrary)
  .map(([step, requests]) => (step.type === 'sync' ? { ...step, requests } : step));

export const scheduleArbitrary: fc.Arbitrary<Schedule> = fc.record({
  phoneCount: fc.integer({ min: 2, max: 3 }),
  steps: fc.array(stepArbitrary, { maxLength: 80, size: 'max' }),
});

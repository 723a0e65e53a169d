import type { Medicine, Sex } from '@shanko/domain';

import type { Range } from '../random';

/** An illness as an MHV reports it and a provider treats it. Sample text, not clinical guidance. */
export interface Condition {
  /** An ICD-11 code and its title. */
  diagnosis: [code: string, title: string];
  /** Relative frequency among the conditions that fit a patient. */
  weight: number;
  ageRange: Range;
  sex?: Sex;
  reasons: string[];
  /** Every patient has the first symptom. */
  symptoms: [string, ...string[]];
  observations: string[];
  /** Present when the vital sign is abnormal. */
  tempC?: Range;
  bpSys?: Range;
  treatment: string;
  escalationReason: string;
}

export interface RoutineCondition extends Condition {
  medicines: Medicine[];
  advice: string;
  followUpDays?: number;
}

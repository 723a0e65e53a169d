import { z } from 'zod';

import type { CalendarDate } from './calendar';
import {
  escalationPayloadSchema,
  MAX_MEDICINES_PER_SERVICE,
  medicinePayloadSchema,
  servicePayloadSchema,
} from './changes';
import { ageYearsSchema, failWith, medicineDaysSchema, reasonSchema } from './fields';
import { isFollowUpDateValid } from './referral-rules';
import { toAsciiDigits } from './text';

// Anything but digits becomes NaN, so that the piped schema reports its range error.
const typedIntegerSchema = z.string().transform((text) => {
  const digits = toAsciiDigits(text).trim();
  return /^\d+$/.test(digits) ? Number(digits) : Number.NaN;
});

/** For rejecting a referral and for disapproving a meeting. */
export const reasonFormSchema = z.object({ reason: reasonSchema });

export const escalationFormSchema = escalationPayloadSchema.omit({ from: true, referralId: true });

// A blank row becomes null and is dropped last, so that errors keep the index of their row.
const medicineRowSchema = z
  .object({ name: z.string(), dose: z.string(), days: z.string() })
  .transform((row) => (Object.values(row).some((text) => text.trim() !== '') ? row : null))
  .pipe(
    medicinePayloadSchema.extend({ days: typedIntegerSchema.pipe(medicineDaysSchema) }).nullable(),
  );

const serviceFormSchema = servicePayloadSchema.omit({ from: true, referralId: true }).extend({
  ageYears: typedIntegerSchema.pipe(ageYearsSchema),
  medicines: z
    .array(medicineRowSchema)
    .max(MAX_MEDICINES_PER_SERVICE)
    .transform((rows) => rows.filter((row) => row !== null)),
});

export function createServiceFormSchema(today: CalendarDate): typeof serviceFormSchema {
  return serviceFormSchema.extend({
    followUpDate: serviceFormSchema.shape.followUpDate.refine(
      (followUpDate) => isFollowUpDateValid(followUpDate, today),
      failWith('follow_up_too_early'),
    ),
  });
}

export type EscalationFormInput = z.input<typeof escalationFormSchema>;
export type EscalationForm = z.output<typeof escalationFormSchema>;
export type ServiceFormInput = z.input<typeof serviceFormSchema>;
export type ServiceForm = z.output<typeof serviceFormSchema>;

import {
  ageYearsSchema,
  calendarDateSchema,
  idSchema,
  optionalLongTextSchema,
  optionalShortTextSchema,
  requiredLongTextSchema,
  requiredShortTextSchema,
  sexSchema,
  sourceTypeSchema,
  timestampInputSchema,
  toAsciiDigits,
  urgencySchema,
} from '@shanko/domain';
import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';

export const MAX_INTAKE_RECORDS = 500;
const MAX_SYMPTOMS = 50;

function acceptBanglaDigits<Output>(schema: z.ZodType<Output>): z.ZodType<Output> {
  return z.preprocess(
    (input) => (typeof input === 'string' ? toAsciiDigits(input) : input),
    schema,
  );
}

/** Also accepts the number as text, in either script, as a form field holds it. */
function acceptNumericText(schema: z.ZodType<number>): z.ZodType<number> {
  return z.preprocess((input) => {
    const text = typeof input === 'string' ? toAsciiDigits(input).trim() : '';
    return /^\d+(\.\d+)?$/.test(text) ? Number(text) : input;
  }, schema);
}

// zod validates each element before the length, so an oversized list is truncated to fail fast.
function createListSchema<Item>(itemSchema: z.ZodType<Item>, maxLength: number): z.ZodType<Item[]> {
  return z
    .preprocess(
      (input) => (Array.isArray(input) ? input.slice(0, maxLength + 1) : input),
      z.array(itemSchema).max(maxLength),
    )
    .nullish()
    .transform((items) => items ?? []);
}

/** A record may be listed twice, but only with the same values. */
function createRecordListSchema<Item extends { id: string }>(
  recordSchema: z.ZodType<Item>,
): z.ZodType<Item[]> {
  return createListSchema(recordSchema, MAX_INTAKE_RECORDS).transform((records, context) => {
    const recordsById = new Map(records.map((record) => [record.id, record]));
    for (const [index, record] of records.entries()) {
      if (isDeepStrictEqual(record, recordsById.get(record.id))) continue;
      const message = 'is listed again with different values';
      context.addIssue({ code: 'custom', path: [index, 'id'], message });
    }
    return [...recordsById.values()];
  });
}

// Wide on purpose: an implausible reading must not keep a referral from the clinic.
const vitalSignSchema = acceptNumericText(z.number().min(0).max(1000))
  .nullish()
  .transform((reading) => reading ?? undefined);

const vitalsInputSchema = z
  .object({
    tempC: vitalSignSchema,
    bpSys: vitalSignSchema,
    bpDia: vitalSignSchema,
    pulse: vitalSignSchema,
  })
  .nullish()
  .transform((vitals) => vitals ?? {});

const recordInputSchema = z.object({
  id: idSchema,
  clinicId: idSchema.optional().describe("If present, must equal the request's clinicId."),
});

const patientInputSchema = recordInputSchema.extend({
  name: requiredShortTextSchema,
  ageYears: acceptNumericText(ageYearsSchema),
  sex: sexSchema,
  village: requiredShortTextSchema,
  householdId: acceptBanglaDigits(requiredShortTextSchema),
  phone: optionalShortTextSchema.transform((phone) => phone && toAsciiDigits(phone)),
});

const referralInputSchema = recordInputSchema.extend({
  patientId: idSchema,
  mhvId: idSchema,
  createdAt: acceptBanglaDigits(timestampInputSchema),
  reason: requiredLongTextSchema,
  visitNotes: optionalLongTextSchema,
  symptoms: createListSchema(requiredShortTextSchema, MAX_SYMPTOMS),
  vitals: vitalsInputSchema,
  urgency: urgencySchema,
});

const meetingInputSchema = recordInputSchema.extend({
  mhvId: idSchema,
  date: acceptBanglaDigits(calendarDateSchema),
  village: requiredShortTextSchema,
  topic: requiredShortTextSchema,
  attendees: acceptNumericText(z.int32().min(0)),
  durationMin: acceptNumericText(z.int32().min(0)),
  notes: optionalLongTextSchema,
});

export const intakeRequestSchema = z
  .object({
    clinicId: idSchema,
    patients: createRecordListSchema(patientInputSchema),
    referrals: createRecordListSchema(referralInputSchema),
    meetings: createRecordListSchema(meetingInputSchema),
  })
  .transform((request, context) => {
    for (const collection of ['patients', 'referrals', 'meetings'] as const) {
      for (const [index, { clinicId }] of request[collection].entries()) {
        if (clinicId === undefined || clinicId === request.clinicId) continue;
        const message = "must equal the request's clinicId";
        context.addIssue({ code: 'custom', path: [collection, index, 'clinicId'], message });
      }
    }
    return request;
  });

const ignoredEditSchema = z.object({
  entity: sourceTypeSchema,
  id: z.string(),
  fields: z.array(z.string()),
});

export const intakeResponseSchema = z.object({
  ignored: z.array(ignoredEditSchema).describe('Edits to fields that a decision has locked.'),
});

export type PatientInput = z.infer<typeof patientInputSchema>;
export type ReferralInput = z.infer<typeof referralInputSchema>;
export type MeetingInput = z.infer<typeof meetingInputSchema>;
export type IntakeRequest = z.infer<typeof intakeRequestSchema>;
export type IgnoredEdit = z.infer<typeof ignoredEditSchema>;
export type IntakeResponse = z.infer<typeof intakeResponseSchema>;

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
import { z } from 'zod';
import {
  acceptBanglaDigits,
  acceptNumericText,
  createListSchema,
  createRecordListSchema,
  importedIdSchema,
} from './input-schemas';

export const MAX_INTAKE_RECORDS = 500;
const MAX_SYMPTOMS = 50;

// Wide on purpose: an implausible reading must not keep a referral from the clinic.
const vitalSignSchema = acceptNumericText(z.number().min(0).max(1000).nullable())
  .optional()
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
  clinicId: importedIdSchema.nullish().describe("If present, must equal the request's clinicId."),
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
  mhvId: importedIdSchema,
  createdAt: acceptBanglaDigits(timestampInputSchema),
  reason: requiredLongTextSchema,
  visitNotes: optionalLongTextSchema,
  symptoms: createListSchema(optionalShortTextSchema, MAX_SYMPTOMS).transform((symptoms) =>
    symptoms.filter((symptom) => symptom !== null),
  ),
  vitals: vitalsInputSchema,
  urgency: urgencySchema,
});

const meetingInputSchema = recordInputSchema.extend({
  mhvId: importedIdSchema,
  date: acceptBanglaDigits(calendarDateSchema),
  village: requiredShortTextSchema,
  topic: requiredShortTextSchema,
  attendees: acceptNumericText(z.int32().min(0)),
  durationMin: acceptNumericText(z.int32().min(0)),
  notes: optionalLongTextSchema,
});

// Strict, because the records of a misspelled list would otherwise be acknowledged and lost.
export const intakeRequestSchema = z
  .strictObject({
    clinicId: importedIdSchema,
    patients: createRecordListSchema(patientInputSchema, MAX_INTAKE_RECORDS),
    referrals: createRecordListSchema(referralInputSchema, MAX_INTAKE_RECORDS),
    meetings: createRecordListSchema(meetingInputSchema, MAX_INTAKE_RECORDS),
  })
  .transform((request, context) => {
    for (const collection of ['patients', 'referrals', 'meetings'] as const) {
      for (const [index, { clinicId }] of request[collection].entries()) {
        if (!clinicId || clinicId === request.clinicId) continue;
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

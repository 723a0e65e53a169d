import { z } from 'zod';

// These schemas describe stored records and check types only. Limits apply where input enters,
// so that one unusual row can never make a phone reject a whole page of records.

const timestamp = z.iso.datetime({ precision: 3 });
const calendarDate = z.iso.date();
// The server omits null fields to save bytes.
const optionalString = z.string().nullable().default(null);
const optionalTimestamp = timestamp.nullable().default(null);

export const REFERRAL_STATUSES = [
  'pending',
  'approved',
  'served',
  'escalated',
  'rejected',
] as const;
/** The statuses of a meeting and of an income entry. */
export const APPROVAL_STATUSES = ['pending', 'approved', 'disapproved'] as const;

export const referralStatusSchema = z.enum(REFERRAL_STATUSES);
export const approvalStatusSchema = z.enum(APPROVAL_STATUSES);
export const sexSchema = z.enum(['male', 'female', 'other']);
export const urgencySchema = z.enum(['routine', 'urgent']);
export const sourceTypeSchema = z.enum(['referral', 'meeting']);

export const clinicSchema = z.object({
  id: z.string(),
  name: z.string(),
  union: z.string(),
  upazila: z.string(),
  uhcName: z.string(),
});

export const providerSchema = z.object({
  id: z.string(),
  name: z.string(),
  phone: z.string(),
  email: optionalString,
  clinicId: z.string(),
  role: z.literal('provider'),
  lastSyncAt: optionalTimestamp,
});

export const colleagueSchema = providerSchema.pick({ id: true, name: true });

export const mhvSchema = z.object({
  id: z.string(),
  name: z.string(),
  phone: z.string(),
  clinicId: z.string(),
  villages: z.array(z.string()),
  active: z.boolean(),
});

export const patientSchema = z.object({
  id: z.string(),
  clinicId: z.string(),
  name: z.string(),
  ageYears: z.int(),
  sex: sexSchema,
  village: z.string(),
  householdId: z.string(),
  phone: optionalString,
});

export const vitalsSchema = z.object({
  tempC: z.number().nullish(),
  bpSys: z.number().nullish(),
  bpDia: z.number().nullish(),
  pulse: z.number().nullish(),
});

export const referralSchema = z.object({
  id: z.string(),
  patientId: z.string(),
  mhvId: z.string(),
  clinicId: z.string(),
  createdAt: timestamp,
  reason: z.string(),
  visitNotes: optionalString,
  symptoms: z.array(z.string()),
  vitals: vitalsSchema,
  urgency: urgencySchema,
  status: referralStatusSchema,
  rejectReason: optionalString,
  decidedAt: optionalTimestamp,
  decidedBy: optionalString,
  version: z.int(),
  updatedAt: timestamp,
});

export const medicineSchema = z.object({ name: z.string(), dose: z.string(), days: z.int() });

const careRecordSchema = z.object({
  id: z.string(),
  clinicId: z.string(),
  referralId: z.string(),
  providerId: z.string(),
  /** False for care that lost a conflict: it is on record but did not move the referral. */
  applied: z.boolean(),
});

export const serviceSchema = careRecordSchema.extend({
  complaint: z.string(),
  diagnosisCode: optionalString,
  diagnosisText: z.string(),
  treatment: z.string(),
  medicines: z.array(medicineSchema),
  advice: optionalString,
  followUpDate: calendarDate.nullable().default(null),
  servedAt: timestamp,
});

export const escalationSchema = careRecordSchema.extend({
  emergency: z.boolean(),
  reason: z.string(),
  provisionalDiagnosis: z.string(),
  pretransferTreatment: optionalString,
  transportArranged: z.boolean(),
  createdAt: timestamp,
});

export const meetingSchema = z.object({
  id: z.string(),
  mhvId: z.string(),
  clinicId: z.string(),
  /** When the report reached the server. */
  createdAt: timestamp,
  date: calendarDate,
  village: z.string(),
  topic: z.string(),
  attendees: z.int(),
  durationMin: z.int(),
  notes: optionalString,
  status: approvalStatusSchema,
  decisionReason: optionalString,
  decidedAt: optionalTimestamp,
  decidedBy: optionalString,
  /** The id of the change that made the latest decision. */
  decisionId: optionalString,
  version: z.int(),
});

export const incomeEntrySchema = z.object({
  id: z.string(),
  clinicId: z.string(),
  mhvId: z.string(),
  sourceType: sourceTypeSchema,
  sourceId: z.string(),
  /** Null while no rate is in force on `date`. */
  amountBdt: z.number().nullable().default(null),
  status: approvalStatusSchema,
  date: calendarDate,
});

export const incentiveRateSchema = z.object({
  sourceType: sourceTypeSchema,
  amountBdt: z.number(),
  effectiveFrom: calendarDate,
});

export type ReferralStatus = z.infer<typeof referralStatusSchema>;
export type ApprovalStatus = z.infer<typeof approvalStatusSchema>;
export type Sex = z.infer<typeof sexSchema>;
export type Urgency = z.infer<typeof urgencySchema>;
export type SourceType = z.infer<typeof sourceTypeSchema>;
export type Clinic = z.infer<typeof clinicSchema>;
export type Provider = z.infer<typeof providerSchema>;
export type Colleague = z.infer<typeof colleagueSchema>;
export type Mhv = z.infer<typeof mhvSchema>;
export type Patient = z.infer<typeof patientSchema>;
export type Vitals = z.infer<typeof vitalsSchema>;
export type Referral = z.infer<typeof referralSchema>;
export type Medicine = z.infer<typeof medicineSchema>;
export type Service = z.infer<typeof serviceSchema>;
export type Escalation = z.infer<typeof escalationSchema>;
export type Meeting = z.infer<typeof meetingSchema>;
export type IncomeEntry = z.infer<typeof incomeEntrySchema>;
export type IncentiveRate = z.infer<typeof incentiveRateSchema>;

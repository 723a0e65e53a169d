import {
  incomeEntrySchema,
  meetingSchema,
  pullQuerySchema,
  referralSchema,
  serviceSchema,
} from '@shanko/domain';
import { z } from 'zod';
import { importedIdSchema } from './input-schemas';

export const outcomesQuerySchema = z.object({
  clinicId: importedIdSchema,
  since: pullQuerySchema.shape.since,
});

// Parsing with these schemas drops every other field, which keeps clinical details at the clinic.
const referralOutcomeSchema = referralSchema
  .pick({ id: true, mhvId: true, status: true, rejectReason: true, decidedAt: true })
  .extend({ followUpDate: serviceSchema.shape.followUpDate });

const meetingOutcomeSchema = meetingSchema.pick({
  id: true,
  mhvId: true,
  status: true,
  decisionReason: true,
  decidedAt: true,
});

export const outcomesResponseSchema = z.object({
  referrals: z.array(referralOutcomeSchema),
  meetings: z.array(meetingOutcomeSchema),
  incomeEntries: z.array(incomeEntrySchema),
  since: z.string(),
  more: z.boolean(),
});

export type OutcomesQuery = z.infer<typeof outcomesQuerySchema>;
export type OutcomesResponse = z.infer<typeof outcomesResponseSchema>;

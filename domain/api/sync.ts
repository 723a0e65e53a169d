import { z } from 'zod';

import type { Change } from '../changes';
import {
  clinicSchema,
  colleagueSchema,
  escalationSchema,
  incentiveRateSchema,
  incomeEntrySchema,
  meetingSchema,
  mhvSchema,
  patientSchema,
  referralSchema,
  serviceSchema,
} from '../entities';
import { errorDetailSchema } from './common';

export const MAX_CHANGES_PER_PUSH = 100;

/** Socket.IO events. They carry no data: each only prompts a pull. */
export const REALTIME_EVENTS = ['referral:new', 'changed'] as const;

/** Issued by the server and opaque to the phone. */
const cursorSchema = z.string().max(200);

export const pullQuerySchema = z.object({
  since: cursorSchema.optional(),
  seen: cursorSchema.optional(),
});

export const pullResponseSchema = z.object({
  referrals: z.array(referralSchema).optional(),
  patients: z.array(patientSchema).optional(),
  services: z.array(serviceSchema).optional(),
  escalations: z.array(escalationSchema).optional(),
  meetings: z.array(meetingSchema).optional(),
  incomeEntries: z.array(incomeEntrySchema).optional(),
  /** The complete list whenever it is present. */
  incentiveRates: z.array(incentiveRateSchema).optional(),
  mhvs: z.array(mhvSchema).optional(),
  providers: z.array(colleagueSchema).optional(),
  clinic: clinicSchema.optional(),
  since: cursorSchema,
  seen: cursorSchema,
  more: z.boolean(),
  serverTime: z.iso.datetime(),
});

/** Each change is parsed on its own, so that a malformed one does not fail its batch. */
export const pushRequestSchema = z.object({
  changes: z.array(z.unknown()).max(MAX_CHANGES_PER_PUSH),
  seen: cursorSchema.nullish(),
});

export const changeResultSchema = z.discriminatedUnion('outcome', [
  z.object({ id: z.string(), outcome: z.literal('applied'), version: z.int() }),
  z.object({
    id: z.string(),
    outcome: z.literal('conflict'),
    record: z.union([referralSchema, meetingSchema]),
  }),
  z.object({ id: z.string().nullable(), outcome: z.literal('refused'), error: errorDetailSchema }),
]);

export const pushResponseSchema = z.object({
  results: z.array(changeResultSchema),
  seen: cursorSchema,
});

export interface PushRequest {
  changes: Change[];
  seen?: string;
}

export type RealtimeEvent = (typeof REALTIME_EVENTS)[number];
export type PullQuery = z.infer<typeof pullQuerySchema>;
export type PullResponse = z.infer<typeof pullResponseSchema>;
export type ChangeResult = z.infer<typeof changeResultSchema>;
export type PushResponse = z.infer<typeof pushResponseSchema>;

import { z } from 'zod';

import { clinicSchema, mhvSchema, providerSchema } from '../entities';
import {
  newPasswordSchema,
  passwordCodeSchema,
  passwordSchema,
  requiredShortTextSchema,
} from '../fields';

export const codeRequestSchema = z.object({
  /** A phone number in any usual form, or an e-mail address. */
  identifier: requiredShortTextSchema,
});

export const signInRequestSchema = codeRequestSchema.extend({ password: passwordSchema });

export const passwordRequestSchema = codeRequestSchema.extend({
  code: passwordCodeSchema,
  password: newPasswordSchema,
});

export const signInResponseSchema = z.object({
  token: z.string(),
  provider: providerSchema,
  clinic: clinicSchema,
  mhvs: z.array(mhvSchema),
  serverTime: z.iso.datetime(),
});

export type CodeRequest = z.infer<typeof codeRequestSchema>;
export type SignInRequest = z.infer<typeof signInRequestSchema>;
export type PasswordRequest = z.infer<typeof passwordRequestSchema>;
export type SignInResponse = z.infer<typeof signInResponseSchema>;

/** How long a token is valid, and the app opens offline, after an online sign-in. */
export const SESSION_DURATION_DAYS = 30;

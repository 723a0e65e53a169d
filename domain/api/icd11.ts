import { z } from 'zod';

import { optionalShortTextSchema } from '../fields';

export const diagnosisQuerySchema = z.object({ q: optionalShortTextSchema });

export const diagnosisSchema = z.object({
  code: z.string(),
  title: z.string(),
  /** Null for a built-in diagnosis until the classification is imported. */
  uri: z.string().nullable(),
});

export const diagnosisResponseSchema = z.object({ results: z.array(diagnosisSchema) });

export type Diagnosis = z.infer<typeof diagnosisSchema>;

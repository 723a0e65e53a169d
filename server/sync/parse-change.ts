import { changeSchema, createRefusal, idSchema, type Change, type Refusal } from '@shanko/domain';
import { z } from 'zod';

import { describeZodError } from '../http/validation';

export type ParsedChange =
  | { id: string; change: Change }
  /** `id` is null when the malformed change has no usable one. */
  | { id: string | null; refusal: Refusal };

const MAX_PAYLOAD_LIST_LENGTH = 1000;

// zod validates each element of a list before its length, so a huge list would exhaust memory.
const boundedPayloadSchema = z.object({
  payload: z.record(
    z.string(),
    z
      .unknown()
      .refine((value) => !Array.isArray(value) || value.length <= MAX_PAYLOAD_LIST_LENGTH, {
        error: 'has too many items',
      }),
  ),
});

const changeIdSchema = z.object({ id: idSchema });

export function parseChange(input: unknown): ParsedChange {
  const boundsResult = boundedPayloadSchema.safeParse(input);
  const result = boundsResult.success ? changeSchema.safeParse(input) : boundsResult;
  if (result.success) return { id: result.data.id, change: result.data };
  return {
    id: changeIdSchema.safeParse(input).data?.id ?? null,
    refusal: createRefusal('invalid_change', describeZodError(result.error)),
  };
}

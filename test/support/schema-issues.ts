import type { z } from 'zod';

/** The message that a form would show at each field path: the first. The root's path is `''`. */
export function getFieldErrors(schema: z.ZodType, input: unknown): Record<string, string> {
  const issues = schema.safeParse(input).error?.issues ?? [];
  return Object.fromEntries(
    issues.toReversed().map(({ path, message }) => [path.join('.'), message]),
  );
}

/** The first message for a schema of one value, or undefined when the value is valid. */
export function getValueError(schema: z.ZodType, input: unknown): string | undefined {
  return getFieldErrors(schema, input)[''];
}

import { describeIssue } from '@shanko/domain';
import type { FastifySchemaCompiler } from 'fastify';
import type { z } from 'zod';

import { ApiError } from './api-error';

const MAX_LISTED_PROBLEMS = 10;

export function summarizeProblems(problems: string[]): string {
  const summary = problems.slice(0, MAX_LISTED_PROBLEMS).join('; ');
  const omittedCount = problems.length - MAX_LISTED_PROBLEMS;
  return omittedCount > 0 ? `${summary}; and ${omittedCount} more` : summary;
}

export function describeZodError(error: z.ZodError): string {
  return summarizeProblems(error.issues.map(describeIssue));
}

export const compileValidator: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  (input) => {
    const { data, error } = schema.safeParse(input);
    return error
      ? { error: new ApiError('invalid_request', describeZodError(error)) }
      : { value: data };
  };

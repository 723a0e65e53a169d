import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { isDatabaseUnavailable } from '../db/errors';
import { ApiError, RateLimitError } from './api-error';

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500, message } = error;
  if (statusCode === 413) return new ApiError('payload_too_large', message);
  if (statusCode < 500) return new ApiError('invalid_request', message, statusCode);
  if (isDatabaseUnavailable(error)) {
    return new ApiError('unavailable', 'The database is unavailable. Retry later.');
  }
  return new ApiError('internal_error', 'The server failed to handle the request.');
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message } = toApiError(error);
  if (statusCode >= 500) request.log.error({ err: error }, 'request failed');
  if (error instanceof RateLimitError) reply.header('retry-after', error.retryAfterSeconds);
  reply.status(statusCode).send({ error: { code, message } });
}

export function handleUnknownRoute(): never {
  throw new ApiError('not_found', 'No route matches this method and path.');
}

import type { ApiErrorCode } from '@shanko/domain';

const STATUS_CODES: Record<ApiErrorCode, number> = {
  invalid_request: 400,
  invalid_code: 400,
  invalid_credentials: 401,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  server_behind: 409,
  payload_too_large: 413,
  unknown_reference: 422,
  rate_limited: 429,
  internal_error: 500,
  channel_unavailable: 503,
  unavailable: 503,
};

/** Thrown anywhere in a request, it becomes the reply `{ error: { code, message } }`. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly statusCode: number;

  constructor(code: ApiErrorCode, message: string, statusCode = STATUS_CODES[code]) {
    super(message);
    this.code = code;
    this.statusCode = statusCode;
  }
}

export class RateLimitError extends ApiError {
  readonly retryAfterSeconds: number;

  constructor(retryAfterMs: number) {
    const retryAfterSeconds = Math.ceil(retryAfterMs / 1000);
    super('rate_limited', `Too many attempts. Retry in ${retryAfterSeconds} seconds.`);
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

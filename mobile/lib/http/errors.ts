import type { ApiErrorCode, ErrorDetail } from '@shanko/domain';

/** The Shanko server answered with an error. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: string;

  constructor({ code, message }: ErrorDetail) {
    super(message);
    this.code = code;
  }
}

/** No valid response arrived: a timeout, a lost connection or a captive portal's page. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

import { isDiskFullError } from '../../lib/database/sqlite-driver';
import { ApiError, hasErrorCode, NetworkError } from '../../lib/http/errors';

export type SyncErrorKind = 'network' | 'server' | 'disk_full' | 'unexpected';
export type SessionErrorCode = 'unauthorized' | 'forbidden';

export function findSessionErrorCode(error: unknown): SessionErrorCode | null {
  if (hasErrorCode(error, 'unauthorized')) return 'unauthorized';
  if (hasErrorCode(error, 'forbidden')) return 'forbidden';
  return null;
}

/** Whether the same request may succeed later. Only such a failure counts as an attempt. */
export function isRetryableError(error: unknown): boolean {
  if (findSessionErrorCode(error) || hasErrorCode(error, 'server_behind')) return false;
  return error instanceof NetworkError || error instanceof ApiError;
}

export function getSyncErrorKind(error: unknown): SyncErrorKind {
  if (error instanceof NetworkError) return 'network';
  if (error instanceof ApiError) return 'server';
  return isDiskFullError(error) ? 'disk_full' : 'unexpected';
}

import { API_PREFIX } from '@shanko/domain';
import {
  LogController,
  type FastifyError,
  type FastifyLoggerOptions,
  type FastifyServerOptions,
} from 'fastify';
import pg from 'pg';

import { isDatabaseUnavailable } from '../db/errors';

export type LoggerOptions = Pick<FastifyLoggerOptions, 'level' | 'stream'>;

const POLLED_ROUTES = new Set(['/health', `${API_PREFIX}/sync/pull`]);

type LoggedError = { type: string; message: string; stack: string; [field: string]: unknown };

// The message and detail of a failed query can quote row values, so only names are logged.
function serializeError(error: FastifyError): LoggedError {
  const { name, code, message, stack = '' } = error;
  if (error instanceof pg.DatabaseError && !isDatabaseUnavailable(error)) {
    const { table, column, constraint } = error;
    const redacted = { message: 'query failed', stack: stack.replace(message, 'query failed') };
    return { type: 'DatabaseError', code, table, column, constraint, ...redacted };
  }
  return { type: name, code, message, stack };
}

/** A request is logged by its route pattern: its URL can hold search text. */
export function createLoggerOptions(options?: LoggerOptions): FastifyServerOptions['logger'] {
  if (!options) return false;
  return {
    ...options,
    serializers: {
      req: (request) => ({
        method: request.method,
        route: request.routeOptions.url,
        remoteAddress: request.ip,
      }),
      err: serializeError,
    },
  };
}

/** Every phone polls `POLLED_ROUTES` all day, so only their server errors are logged. */
export function createLogController(): LogController {
  return new LogController({
    disableRequestLogging: (request) => POLLED_ROUTES.has(request.routeOptions.url ?? ''),
  });
}

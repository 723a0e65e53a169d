import type { FastifyError, FastifyLoggerOptions, FastifyServerOptions } from 'fastify';
import pg from 'pg';

import { isDatabaseUnavailable } from '../db/errors';

export type LoggerOptions = Pick<FastifyLoggerOptions, 'level' | 'stream'>;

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

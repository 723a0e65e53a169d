import pg from 'pg';

// SQLSTATE classes: connection exception, authorization, unknown database, transaction rollback,
// insufficient resources, object not in prerequisite state, operator intervention.
const UNAVAILABLE_SQLSTATE = /^(08|28|3D|40|53|55|57)/;
const CONNECTION_SYSCALLS = new Set<unknown>(['getaddrinfo', 'connect', 'read', 'write']);
// pg gives its own connection errors no code.
const CONNECTION_ERROR_MESSAGE = /^Connection terminated|not queryable$|trying to connect$/;

/** Whether `error` means that PostgreSQL cannot serve now, as opposed to a fault in the query. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return UNAVAILABLE_SQLSTATE.test(error.code ?? '');
  if (error instanceof AggregateError) return error.errors.some(isDatabaseUnavailable);
  if (!(error instanceof Error)) return false;
  if ('syscall' in error) return CONNECTION_SYSCALLS.has(error.syscall);
  return CONNECTION_ERROR_MESSAGE.test(error.message);
}

/** Describes a failure for the operator's terminal, without a stack trace. */
export function describeStartupError(error: unknown): string {
  // A host with several addresses fails with one error for each and no message of its own.
  if (error instanceof AggregateError) return describeStartupError(error.errors[0]);
  if (!(error instanceof Error)) return String(error);
  if (!isDatabaseUnavailable(error)) return error.message;
  return `Cannot use PostgreSQL: ${error.message}. Check DATABASE_URL.`;
}

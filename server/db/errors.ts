import pg from 'pg';

// SQLSTATE classes: connection exception, authorization, unknown database, transaction rollback,
// insufficient resources, object not in prerequisite state, operator intervention.
const UNAVAILABLE_SQLSTATE = /^(08|28|3D|40|53|55|57)/;
// pg gives its own connection errors no code.
const CONNECTION_ERROR_MESSAGE = /^Connection terminated|not queryable$|trying to connect$/;

/** Whether `error` means that PostgreSQL cannot serve now, as opposed to a fault in the query. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return UNAVAILABLE_SQLSTATE.test(error.code ?? '');
  if (error instanceof AggregateError) return error.errors.some(isDatabaseUnavailable);
  if (!(error instanceof Error)) return false;
  return 'syscall' in error || CONNECTION_ERROR_MESSAGE.test(error.message);
}

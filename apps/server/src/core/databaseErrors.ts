/** Tells a database outage, which a retry can outlast, from a fault in a statement. */
import pg from 'pg';

// SQLSTATE classes: connection exception, transaction state (read-only after a failover), authorization,
// rollback (deadlock), insufficient resources, object state (closed to connections), operator intervention.
const TRANSIENT_SQL_STATE = /^(08|25|28|40|53|55|57)/;
// node-postgres reports a lost connection or a timeout as a plain Error without a code.
const CONNECTION_FAILURE_MESSAGE =
  /^(Connection terminated|Client .*not queryable|timeout exceeded when trying to connect|Query read timeout)/;

export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return TRANSIENT_SQL_STATE.test(error.code ?? '');
  if (error instanceof AggregateError) return error.errors.some(isDatabaseUnavailable);
  if (!(error instanceof Error)) return false;
  return (
    'syscall' in error || CONNECTION_FAILURE_MESSAGE.test(error.message) || isDatabaseUnavailable(error.cause)
  );
}

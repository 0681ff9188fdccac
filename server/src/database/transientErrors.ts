import pg from 'pg';

// Connection exception, transaction rollback (deadlock), too many connections, operator intervention,
// idle transaction timeout, and a write on a primary that a failover has demoted.
const TRANSIENT_SQL_STATE_PATTERN = /^(08|40|53300|57|25P03|25006)/;
const NETWORK_ERROR_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'EHOSTUNREACH',
  'ENOTFOUND',
  'EAI_AGAIN',
];
// pg gives these errors no code.
const DRIVER_MESSAGE_PATTERN =
  /^Connection terminated|is not queryable$|^timeout exceeded when trying to connect$/;

/** True when the same work can succeed later: a lost connection, a full pool or a deadlock. */
export function isTransientDatabaseError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return TRANSIENT_SQL_STATE_PATTERN.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  return (
    ('code' in error && NETWORK_ERROR_CODES.includes(String(error.code))) ||
    DRIVER_MESSAGE_PATTERN.test(error.message)
  );
}

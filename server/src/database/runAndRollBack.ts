import { sql } from 'kysely';
import type { Database } from './connection.js';

/** Returns the result of `operation`, and undoes its writes, live events and jobs in `transaction`. */
export async function runAndRollBack<TResult>(
  transaction: Database,
  operation: () => Promise<TResult>,
): Promise<TResult> {
  await sql`savepoint dry_run`.execute(transaction);
  const result = await operation();
  await sql`rollback to savepoint dry_run`.execute(transaction);
  return result;
}

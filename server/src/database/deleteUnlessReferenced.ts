import { sql } from 'kysely';
import type { Database } from './connection.js';
import { isForeignKeyViolation } from './constraintErrors.js';

/** Returns false when a foreign key refuses `deletion`, and leaves `transaction` usable. */
export async function deleteUnlessReferenced(
  transaction: Database,
  deletion: { execute(): Promise<unknown> },
): Promise<boolean> {
  await sql`savepoint deletion`.execute(transaction);
  try {
    await deletion.execute();
    return true;
  } catch (error) {
    if (!isForeignKeyViolation(error)) throw error;
    await sql`rollback to savepoint deletion`.execute(transaction);
    return false;
  }
}

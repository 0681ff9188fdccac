import { sql } from 'kysely';
import pLimit, { type LimitFunction } from 'p-limit';
import { activeUnitColumns, type ActiveUnit } from './activeUnit.js';
import type { Database } from './connection.js';

export type UnitLockMode = 'exclusive' | 'shared';

// A transaction that waits for its unit's lock holds a connection, so one unit gets a quarter of the pool.
const MAX_TRANSACTIONS_PER_UNIT = 4;
const limiterByUnitId = new Map<string, LimitFunction>();

function getLimiter(unitId: string): LimitFunction {
  const limiter = limiterByUnitId.get(unitId) ?? pLimit(MAX_TRANSACTIONS_PER_UNIT);
  limiterByUnitId.set(unitId, limiter);
  return limiter;
}

function lockUnit(transaction: Database, unitId: string, mode: UnitLockMode): Promise<ActiveUnit> {
  return transaction
    .selectFrom(sql<ActiveUnit>`lock_unit(${unitId}, ${mode === 'shared'})`.as('units'))
    .select(activeUnitColumns)
    .executeTakeFirstOrThrow();
}

/** Runs `operation` in a new transaction that holds the unit's lock. `unit` is read under that lock. */
export function runWithUnitLock<TResult>(
  database: Database,
  unitId: string,
  mode: UnitLockMode,
  operation: (transaction: Database, unit: ActiveUnit) => Promise<TResult>,
): Promise<TResult> {
  return getLimiter(unitId)(() =>
    database
      .transaction()
      .execute(async (transaction) => operation(transaction, await lockUnit(transaction, unitId, mode))),
  );
}

/** Locks each unit exclusively, in the order of `unitIds`. */
export async function lockUnits(transaction: Database, unitIds: string[]): Promise<void> {
  await sql`
    select from unnest(${unitIds}::uuid[]) as unit_ids (id), lock_unit(unit_ids.id, false)
  `.execute(transaction);
}

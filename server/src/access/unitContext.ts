import { sql, type Expression } from 'kysely';
import { runInTransaction, type Context, type RequestContext, type UnitContext } from '../context.js';
import { activeUnitColumns, type ActiveUnit } from '../database/activeUnit.js';
import { lockUnits } from '../database/unitLock.js';
import { NotFoundError } from '../errors/httpErrors.js';
import { getUnitDate } from '../values/dates.js';

export function toUnitContext(context: Context, unit: ActiveUnit): UnitContext {
  return { ...context, unit, today: getUnitDate(context.now, unit.timeZone) };
}

/** The context for working in `unitId`, as the same actor. */
export async function createUnitContext(context: Context, unitId: string): Promise<UnitContext> {
  const unit = await context.database
    .selectFrom('units')
    .select(activeUnitColumns)
    .where('id', '=', unitId)
    .executeTakeFirstOrThrow(() => new NotFoundError('unit', unitId));
  return toUnitContext(context, unit);
}

/** Runs `operation` in a new transaction that holds the lock of each unit. Locking in id order prevents deadlocks. */
export async function runInUnitsTransaction<TContext extends UnitContext, TResult>(
  context: TContext,
  unitIds: string[],
  operation: (context: TContext) => Promise<TResult>,
): Promise<TResult> {
  const [firstUnitId = context.unit.id, ...otherUnitIds] = unitIds.toSorted();
  return runInTransaction(await createUnitContext(context, firstUnitId), async ({ database }) => {
    await lockUnits(database, otherUnitIds);
    return operation({ ...context, database });
  });
}

/** One context per unit, for scheduled jobs. */
export async function createAllUnitContexts(context: Context): Promise<UnitContext[]> {
  const units = await context.database.selectFrom('units').select(activeUnitColumns).execute();
  return units.map((unit) => toUnitContext(context, unit));
}

/**
 * The local date of the unit in `unitIdColumn`, for a query that may span the network. The dates are
 * computed here, because PostgreSQL's time zone names can differ from Node's.
 */
export async function createUnitDateExpression(
  context: RequestContext,
  unitIdColumn: string,
): Promise<Expression<string>> {
  if (!context.isNetworkScope) return sql`${context.today}::date`;
  const unitContexts = await createAllUnitContexts(context);
  const dateByUnitId = Object.fromEntries(unitContexts.map(({ unit, today }) => [unit.id, today]));
  return sql`(${JSON.stringify(dateByUnitId)}::jsonb ->> ${sql.ref(unitIdColumn)}::text)::date`;
}

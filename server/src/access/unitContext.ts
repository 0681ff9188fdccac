import { sql, type Expression } from 'kysely';
import type { Context, RequestContext, UnitContext } from '../context.js';
import { activeUnitColumns, type ActiveUnit } from '../database/activeUnit.js';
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

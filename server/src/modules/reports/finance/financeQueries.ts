import { sql } from 'kysely';
import { matchUnitScope } from '../../../access/scope.js';
import type { RequestContext } from '../../../context.js';
import { matchPeriod } from '../../../database/period.js';
import type { Period } from '../../../values/dates.js';
import { selectUnpaidAmount } from '../../finance/index.js';
import { selectScopedUnits, toMonthStart } from '../scopeQueries.js';

const EXPECTED_MONTH_COUNT = 6;

/** Revenue and expenses per currency: one row per month, one per unit, and a total with neither. */
export function findCashFlows(context: RequestContext, period: Period) {
  const { database } = context;
  const revenues = database
    .selectFrom('revenueEntries')
    .select(['unitId', 'date', sql<string>`sum(amount)`.as('revenue'), sql<string>`0`.as('expense')])
    .where(matchUnitScope(context, 'unitId'))
    .where(matchPeriod(sql.ref('date'), period))
    .groupBy(['unitId', 'date']);
  const expenses = database
    .selectFrom('expenses')
    .select(['unitId', 'date', sql<string>`0`.as('revenue'), 'amount as expense'])
    .where(matchUnitScope(context, 'unitId'))
    .where(matchPeriod(sql.ref('date'), period));
  const month = toMonthStart('date');

  return database
    .selectFrom(revenues.unionAll(expenses).as('flows'))
    .innerJoin('units', 'units.id', 'flows.unitId')
    .select([
      'currency',
      month.$castTo<string | null>().as('month'),
      sql<string | null>`units.id`.as('unitId'),
      sql<string | null>`units.name`.as('unitName'),
      sql<string>`sum(flows.revenue)`.as('revenue'),
      sql<string>`sum(flows.expense)`.as('expenses'),
    ])
    .groupBy(sql`currency, grouping sets ((), (${month}), (units.id, units.name))`)
    .orderBy('revenue', 'desc')
    .orderBy('unitName')
    .execute();
}

export function findExpenseCategories(context: RequestContext, period: Period) {
  return context.database
    .selectFrom('expenses')
    .innerJoin('units', 'units.id', 'expenses.unitId')
    .select(['currency', 'category', sql<string>`sum(amount)`.as('amount')])
    .where(matchUnitScope(context, 'unitId'))
    .where(matchPeriod(sql.ref('date'), period))
    .groupBy(['currency', 'category'])
    .orderBy('amount', 'desc')
    .orderBy('category')
    .execute();
}

export function findExpectedMonths(context: RequestContext) {
  const forecastEndDate = sql<string>`(${toMonthStart('today')} + make_interval(months => ${EXPECTED_MONTH_COUNT}))::date`;
  return context.database
    .selectFrom(selectScopedUnits(context).as('units'))
    .innerJoin('installments', 'installments.unitId', 'units.id')
    .select([
      'currency',
      toMonthStart('dueDate').as('month'),
      sql<string>`sum(${selectUnpaidAmount()})`.as('amount'),
      sql<number>`count(*)::int`.as('installmentCount'),
    ])
    .where(sql<boolean>`outstanding`)
    .whereRef('dueDate', '>=', 'today')
    .where('dueDate', '<', forecastEndDate)
    .groupBy(['currency', 'month'])
    .orderBy('month')
    .execute();
}

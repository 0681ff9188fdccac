import type { UnitContext } from '../../../context.js';
import { recordActivities } from '../../activity/index.js';
import { insertExpenses } from './expenseQueries.js';

/** Stores and logs expenses whose dates the caller has checked against the period lock. */
export async function createExpenses(
  context: UnitContext,
  rows: Parameters<typeof insertExpenses>[1],
): Promise<void> {
  const { unit } = context;
  const expenses = await insertExpenses(context, rows);
  await recordActivities(
    context,
    expenses.map(({ id, category, amount }) => ({
      type: 'expense_created',
      parameters: { category, amount, currency: unit.currency },
      unitId: unit.id,
      entity: 'expense',
      entityId: id,
    })),
  );
}

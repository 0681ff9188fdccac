import { sql } from 'kysely';
import type { UnitContext } from '../../context.js';

const capColumnByRate = { lateFeePct: 'maxLateFeePct', monthlyInterestPct: 'maxMonthlyInterestPct' } as const;

/**
 * Limits `rate` to `maxPct` on every overdue installment. One that was paid late is included, because a correction
 * of its receipt can reopen it.
 */
export async function capOverdueRate(
  { database, unit, today }: UnitContext,
  rate: keyof typeof capColumnByRate,
  maxPct: string,
) {
  const column = capColumnByRate[rate];
  await database
    .updateTable('installments')
    .set(column, maxPct)
    .where('unitId', '=', unit.id)
    .where('dueDate', '<', today)
    .where((row) => row.or([row(column, 'is', null), row(column, '>', maxPct)]))
    .where(
      sql<boolean>`(outstanding or exists (
        select from payments where installment_id = installments.id and received_on > installments.due_date))`,
    )
    .execute();
}

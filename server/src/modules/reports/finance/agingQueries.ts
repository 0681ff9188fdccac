import { sql } from 'kysely';
import type { RequestContext } from '../../../context.js';
import type { Period } from '../../../values/dates.js';
import { selectOverdueInstallments, selectUnpaidAmount, type AsOfDate } from '../../finance/index.js';

export const AGE_BUCKETS = [
  { minDays: 1, maxDays: 30 },
  { minDays: 31, maxDays: 60 },
  { minDays: 61, maxDays: 90 },
  { minDays: 91, maxDays: null },
];

/** Overdue principal per currency: one row per age bucket, one per unit, and a total with neither. */
export function findOverdueSums(context: RequestContext, period: Period, today: AsOfDate) {
  const thresholds = AGE_BUCKETS.map((bucket) => bucket.minDays);
  const debts = selectOverdueInstallments(context, period, today).select([
    'unitId',
    'studentId',
    selectUnpaidAmount().as('amount'),
    sql<number>`width_bucket(${today}::date - due_date, ${thresholds}::int[]) - 1`.as('bucketIndex'),
  ]);
  return context.database
    .selectFrom(debts.as('debts'))
    .innerJoin('units', 'units.id', 'debts.unitId')
    .select([
      'currency',
      sql<number | null>`bucket_index`.as('bucketIndex'),
      sql<string | null>`units.id`.as('unitId'),
      sql<string | null>`units.name`.as('unitName'),
      sql<string>`sum(amount)`.as('amount'),
      sql<number>`count(distinct student_id)::int`.as('studentCount'),
    ])
    .groupBy(sql`currency, grouping sets ((), (bucket_index), (units.id, units.name))`)
    .orderBy('amount', 'desc')
    .orderBy('unitName')
    .execute();
}

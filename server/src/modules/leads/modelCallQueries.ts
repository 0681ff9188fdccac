import { sql } from 'kysely';
import type { UnitContext } from '../../context.js';

/** Counts one call in one atomic statement. Returns false, and counts nothing, once today's count is at `limit`. */
export async function reserveModelCall({ database, unit, today }: UnitContext, limit: number | null) {
  if (limit === 0) return false;
  const nextCount = sql<number>`case when model_call_counts.date = ${today} then model_call_counts.call_count + 1 else 1 end`;
  const row = await database
    .insertInto('modelCallCounts')
    .values({ unitId: unit.id, date: today, callCount: 1 })
    .onConflict((conflict) =>
      conflict
        .column('unitId')
        .doUpdateSet({ date: today, callCount: nextCount })
        .where(sql<boolean>`coalesce(${nextCount} <= ${limit}::integer, true)`),
    )
    .returning('callCount')
    .executeTakeFirst();
  return row !== undefined;
}

export async function countModelCallsToday({ database, unit, today }: UnitContext) {
  const row = await database
    .selectFrom('modelCallCounts')
    .select('callCount')
    .where('unitId', '=', unit.id)
    .where('date', '=', today)
    .executeTakeFirst();
  return row?.callCount ?? 0;
}

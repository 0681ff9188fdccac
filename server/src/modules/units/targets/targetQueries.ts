import { sql } from 'kysely';
import type { Context, UnitContext } from '../../../context.js';
import type { Targets } from './targetSchemas.js';

export function findTargetRows({ database }: Context, unitIds: string[]) {
  const selectPct = <TName extends keyof Targets>(name: TName) =>
    sql<number | null>`${sql.ref(name)}::float8`.as(name);
  return database
    .selectFrom('scorecardTargets')
    .select([
      'unitId',
      selectPct('renewalPct'),
      selectPct('seatsPct'),
      selectPct('overduePct'),
      selectPct('conversionPct'),
    ])
    .where(sql<boolean>`unit_id = any(${unitIds})`)
    .execute();
}

export async function upsertTargets({ database, unit }: UnitContext, targets: Targets) {
  await database
    .insertInto('scorecardTargets')
    .values({ ...targets, unitId: unit.id })
    .onConflict((conflict) => conflict.column('unitId').doUpdateSet(targets))
    .execute();
}

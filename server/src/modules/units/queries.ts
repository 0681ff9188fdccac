import type { Insertable } from 'kysely';
import type { Context, UnitContext } from '../../context.js';
import type { Units } from '../../database/schema.generated.js';

export async function insertUnit({ database }: Context, values: Insertable<Units>) {
  const unit = await database.insertInto('units').values(values).returningAll().executeTakeFirstOrThrow();
  await database.insertInto('settings').values({ unitId: unit.id }).execute();
  return unit;
}

export function getUnitSettings({ database, unit }: UnitContext) {
  return database.selectFrom('settings').selectAll().where('unitId', '=', unit.id).executeTakeFirstOrThrow();
}

/** Reserves `count` consecutive numbers of a per-unit sequence and returns the first. */
export async function reserveNumbers({ database, unit }: UnitContext, name: string, count = 1) {
  const { value } = await database
    .insertInto('unitCounters')
    .values({ unitId: unit.id, name, value: count })
    .onConflict((conflict) =>
      conflict
        .columns(['unitId', 'name'])
        .doUpdateSet((row) => ({ value: row('unitCounters.value', '+', count) })),
    )
    .returning('value')
    .executeTakeFirstOrThrow();
  return value - count + 1;
}

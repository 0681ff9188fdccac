import { sql, type Insertable, type Updateable } from 'kysely';
import type { Context, UnitContext } from '../../context.js';
import type { Settings, Units } from '../../database/schema.generated.js';

export async function insertUnit({ database }: Context, values: Insertable<Units>) {
  const unit = await database.insertInto('units').values(values).returningAll().executeTakeFirstOrThrow();
  await database.insertInto('settings').values({ unitId: unit.id }).execute();
  return unit;
}

export function getUnitSettings({ database, unit }: UnitContext) {
  return database.selectFrom('settings').selectAll().where('unitId', '=', unit.id).executeTakeFirstOrThrow();
}

/** Reserves `count` consecutive numbers of a per-unit sequence and returns the first. */
export async function reserveNumbers(context: UnitContext, name: string, count = 1) {
  const { value } = await buildNumberReservation(context, name, count).executeTakeFirstOrThrow();
  return value - count + 1;
}

/** The statement of `reserveNumbers`, for use as a CTE. Its `value` is the last number reserved. */
export function buildNumberReservation({ database, unit }: UnitContext, name: string, count = 1) {
  return database
    .insertInto('unitCounters')
    .values({ unitId: unit.id, name, value: count })
    .onConflict((conflict) =>
      conflict
        .columns(['unitId', 'name'])
        .doUpdateSet((row) => ({ value: row('unitCounters.value', '+', count) })),
    )
    .returning('value');
}

export async function updateSettingsRow({ database, unit }: UnitContext, values: Updateable<Settings>) {
  await database
    .updateTable('settings')
    .set({ ...values, unitId: unit.id })
    .where('unitId', '=', unit.id)
    .execute();
}

/** `changes` are the credit transactions that the caller has just inserted. */
export async function addToCreditBalances(
  { database }: Context,
  changes: { unitId: string; amount: string }[],
) {
  await sql`
    update units set credit_balance = credit_balance + totals.amount
    from (
      select "unitId", sum(amount) as amount
      from jsonb_to_recordset(${JSON.stringify(changes)}) as changes ("unitId" uuid, amount numeric)
      group by "unitId"
    ) as totals
    where units.id = totals."unitId"`.execute(database);
}

import { sql } from 'kysely';
import type { UnitContext } from '../../../context.js';
import type { CreateDiscountInput, Discount } from './discountSchemas.js';

export function findDiscounts({ database, unit }: UnitContext) {
  return database
    .selectFrom('discounts')
    .select(['id', 'name', sql<number>`discount_pct::float8`.as('discountPct')])
    .where('unitId', '=', unit.id)
    .orderBy(sql`to_search_text(name)`)
    .execute();
}

export function insertDiscount({ database, unit }: UnitContext, input: CreateDiscountInput) {
  return database
    .insertInto('discounts')
    .values({ ...input, unitId: unit.id })
    .returning('id')
    .executeTakeFirstOrThrow();
}

export async function updateDiscountRow({ database, unit }: UnitContext, { id, ...values }: Discount) {
  await database
    .updateTable('discounts')
    .set(values)
    .where('unitId', '=', unit.id)
    .where('id', '=', id)
    .execute();
}

export async function deleteDiscountRow({ database, unit }: UnitContext, id: string) {
  await database.deleteFrom('discounts').where('unitId', '=', unit.id).where('id', '=', id).execute();
}

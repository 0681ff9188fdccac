import type { Updateable } from 'kysely';
import type { Context, UnitContext } from '../../context.js';
import type { DB } from '../../database/schema.generated.js';

/** The brand of `unitId`, or by default of the deployment's franchisor or only school. */
export function findBrandRow({ database }: Context, unitId?: string) {
  const rootUnitId = database
    .selectFrom('units')
    .select('id')
    .where('parentUnitId', 'is', null)
    .orderBy('createdAt')
    .limit(1);
  return database
    .selectFrom('unitBrands')
    .selectAll()
    .where('unitId', '=', unitId ?? rootUnitId)
    .executeTakeFirst();
}

export function findOwnBrandingRow({ database, unit }: UnitContext) {
  return database.selectFrom('branding').selectAll().where('unitId', '=', unit.id).executeTakeFirst();
}

export async function isLogoKey({ database }: Context, key: string) {
  const row = await database
    .selectFrom('branding')
    .select('unitId')
    .where('logoKey', '=', key)
    .executeTakeFirst();
  return row !== undefined;
}

export async function upsertBrandingRow(
  { database, unit }: UnitContext,
  changes: Updateable<DB['branding']>,
) {
  await database
    .insertInto('branding')
    .values({ ...changes, unitId: unit.id })
    .onConflict((conflict) => conflict.column('unitId').doUpdateSet(changes))
    .execute();
}

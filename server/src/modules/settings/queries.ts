import type { Updateable } from 'kysely';
import type { UnitContext } from '../../context.js';
import type { Settings } from '../../database/schema.generated.js';

export async function updateSettingsRow({ database, unit }: UnitContext, values: Updateable<Settings>) {
  await database
    .updateTable('settings')
    .set({ ...values, unitId: unit.id })
    .where('unitId', '=', unit.id)
    .execute();
}

import { sql, type Updateable } from 'kysely';
import { z } from 'zod';
import { isNetworkRole } from '../../access/accountRoles.js';
import type { Context, RequestContext } from '../../context.js';
import type { DB, Units } from '../../database/schema.generated.js';
import { matchSearch } from '../../database/search.js';
import { decodeCursor } from '../../http/pagination.js';
import { idSchema } from '../../http/schemas.js';
import type { UnitQuery } from './schemas.js';

/** The tables whose rows hold amounts in their unit's currency. */
const moneyTables: (keyof DB)[] = [
  'invoices',
  'receipts',
  'expenses',
  'payRates',
  'payExtras',
  'bankLines',
  'creditTransactions',
  'royaltyTerms',
  'coursePrices',
  'orders',
  'titles',
];

const hasMoneyRecord = sql<boolean>`(${sql.join(
  moneyTables.map((table) => sql`exists (select from ${sql.table(table)} where unit_id = units.id)`),
  sql` or `,
)} or exists (select from classes where unit_id = units.id and tuition_amount is not null))`;

const activeStudentCount = sql<number>`(
  select count(*)::int from people
  where unit_id = units.id and kind = 'student' and status = 'active' and archived_at is null)`;

function selectVisibleUnits({ database, actor }: RequestContext) {
  const query = database
    .selectFrom('units')
    .selectAll('units')
    .select(activeStudentCount.as('activeStudentCount'));
  return isNetworkRole(actor) ? query : query.where('id', '=', actor.unitId);
}

export function findUnit(context: RequestContext, id: string) {
  return selectVisibleUnits(context)
    .select(hasMoneyRecord.as('isCurrencyLocked'))
    .where('id', '=', id)
    .executeTakeFirst();
}

/** The network's schools. The franchisor's own unit is not one of them. */
export function findSchoolUnits(context: RequestContext, { search, cursor, limit }: UnitQuery) {
  let query = selectVisibleUnits(context).where('id', '!=', context.actor.unitId);
  if (search) query = query.where(matchSearch('searchName', search));
  if (cursor) {
    const [searchName, id] = decodeCursor(cursor, z.tuple([z.string(), idSchema]));
    query = query.where(sql<boolean>`(search_name, id) > (${searchName}, ${id})`);
  }
  return query
    .orderBy('searchName')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
}

/** A credit transfer from another unit does not hold this unit's lock, only its row. */
export async function lockUnitRow({ database, unit }: RequestContext) {
  await database.selectFrom('units').select('id').where('id', '=', unit.id).forUpdate().execute();
}

export async function updateUnitRow({ database }: Context, id: string, values: Updateable<Units>) {
  await database
    .updateTable('units')
    .set({ ...values, id })
    .where('id', '=', id)
    .execute();
}

export async function setParentOfAllUnits({ database }: Context, parentUnitId: string) {
  await database.updateTable('units').set({ parentUnitId }).where('id', '!=', parentUnitId).execute();
}

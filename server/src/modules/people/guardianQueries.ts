import { sql } from 'kysely';
import type { UnitContext } from '../../context.js';
import { matchSearch } from '../../database/search.js';
import { decodeCursor, nameSortKeySchema } from '../../http/pagination.js';
import type { GuardianInput, GuardianQuery } from './schemas.js';

export function findGuardians({ database, unit }: UnitContext, { search, cursor, limit }: GuardianQuery) {
  let query = database.selectFrom('guardians').selectAll().where('unitId', '=', unit.id);
  if (search) query = query.where(matchSearch('searchName', search));
  if (cursor) {
    const [searchName, id] = decodeCursor(cursor, nameSortKeySchema);
    query = query.where(sql<boolean>`(search_name, id) > (${searchName}, ${id})`);
  }
  return query
    .orderBy('searchName')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
}

export function insertGuardian(
  { database, unit }: UnitContext,
  values: GuardianInput & { fullName: string },
) {
  return database
    .insertInto('guardians')
    .values({ ...values, unitId: unit.id })
    .returning('id')
    .executeTakeFirstOrThrow();
}

export function updateGuardianRow({ database, unit }: UnitContext, id: string, values: GuardianInput) {
  return database
    .updateTable('guardians')
    .set(values)
    .where('unitId', '=', unit.id)
    .where('id', '=', id)
    .returning(['id', 'fullName'])
    .executeTakeFirst();
}

/** Deletes nothing while the guardian has a student, an account, an invoice or a receipt. */
export async function deleteUnreferencedGuardian({ database, unit }: UnitContext, id: string) {
  await database
    .deleteFrom('guardians')
    .where('unitId', '=', unit.id)
    .where('id', '=', id)
    .where(sql<boolean>`not exists (select from people where guardian_id = guardians.id)`)
    .where(sql<boolean>`not exists (select from users where guardian_id = guardians.id)`)
    .where(sql<boolean>`not exists (select from invoices where payer_id = guardians.id)`)
    .where(sql<boolean>`not exists (select from receipts where payer_id = guardians.id)`)
    .where(sql<boolean>`not exists (select from enrolments where payer_id = guardians.id)`)
    .execute();
}

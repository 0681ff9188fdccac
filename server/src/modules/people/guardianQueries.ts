import { sql } from 'kysely';
import type { UnitContext } from '../../context.js';
import { deleteUnlessReferenced } from '../../database/deleteUnlessReferenced.js';
import { matchSearch } from '../../database/search.js';
import { decodeCursor, nameSortKeySchema } from '../../http/pagination.js';
import type { GuardianAccount, GuardianQuery, UpdateGuardianInput } from './guardianSchemas.js';

export const guardianAccountExpression = sql<GuardianAccount | null>`(
  select json_build_object('id', id, 'status',
    case when not active then 'disabled' when login_id is null then 'invited' else 'active' end)
  from users where guardian_id = guardians.id)`;

export function selectGuardians({ database, unit }: UnitContext) {
  return database.selectFrom('guardians').selectAll('guardians').where('guardians.unitId', '=', unit.id);
}

export function findGuardians(context: UnitContext, { search, cursor, limit }: GuardianQuery) {
  let query = selectGuardians(context).select(
    sql<string[]>`array(
      select people.full_name from student_guardians join people on people.id = student_id
      where student_guardians.guardian_id = guardians.id order by people.search_name)`.as('studentNames'),
  );
  if (search) query = query.where(matchSearch('searchText', search));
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

export function findGuardian(context: UnitContext, id: string) {
  return selectGuardians(context)
    .select(guardianAccountExpression.as('account'))
    .where('id', '=', id)
    .executeTakeFirst();
}

export function insertGuardian(
  { database, unit }: UnitContext,
  values: UpdateGuardianInput & { fullName: string },
) {
  return database
    .insertInto('guardians')
    .values({ ...values, unitId: unit.id })
    .returning('id')
    .executeTakeFirstOrThrow();
}

export async function updateGuardianRow(
  { database, unit }: UnitContext,
  id: string,
  values: UpdateGuardianInput,
) {
  await database
    .updateTable('guardians')
    .set({ ...values, id })
    .where('unitId', '=', unit.id)
    .where('id', '=', id)
    .execute();
}

/** Also deletes the guardian's account. Returns false, and deletes nothing, when a money record refers to either. */
export function deleteGuardianRow({ database, unit }: UnitContext, id: string) {
  const deletion = database.deleteFrom('guardians').where('unitId', '=', unit.id).where('id', '=', id);
  return deleteUnlessReferenced(database, deletion);
}

/** Deletes nothing while the guardian has a student, an account or a money record. */
export async function deleteUnreferencedGuardian({ database, unit }: UnitContext, id: string) {
  const deletion = database
    .deleteFrom('guardians')
    .where('unitId', '=', unit.id)
    .where('id', '=', id)
    .where(sql<boolean>`not exists (select from student_guardians where guardian_id = guardians.id)`)
    .where(sql<boolean>`not exists (select from users where guardian_id = guardians.id)`);
  await deleteUnlessReferenced(database, deletion);
}

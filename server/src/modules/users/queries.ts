import { sql, type Insertable, type Updateable } from 'kysely';
import { getManagedRoles, getSubordinateRoles } from '../../access/accountRoles.js';
import { getRolesWithPermission } from '../../access/roles.js';
import { matchUnitScope } from '../../access/scope.js';
import type { Context, RequestContext } from '../../context.js';
import type { UserRole, Users } from '../../database/schema.generated.js';
import { matchSearch } from '../../database/search.js';
import { decodeCursor, nameSortKeySchema } from '../../http/pagination.js';
import type { UserQuery } from './schemas.js';

const hasPassword = sql<boolean>`password_hash is not null`.as('hasPassword');

function selectInvitationExpired(now: Date) {
  return sql<boolean>`password_hash is null and not exists (
    select from password_tokens where user_id = users.id and expires_at > ${now})`.as('isInvitationExpired');
}

function selectVisibleUsers(context: RequestContext) {
  return context.database
    .selectFrom('users')
    .innerJoin('units', 'units.id', 'users.unitId')
    .select(['users.id', 'unitId', 'role', 'personId', 'guardianId', 'email', 'displayName', 'active'])
    .select(['users.language', 'users.searchText', 'units.name as unitName'])
    .select([hasPassword, selectInvitationExpired(context.now)])
    .select(sql<boolean>`role = any(${getSubordinateRoles(context.actor)})`.as('isLowerRank'))
    .where(matchUnitScope(context, 'users.unitId'))
    .where(sql<boolean>`role = any(${getManagedRoles(context.actor)})`);
}

export function findUser(context: RequestContext, id: string) {
  return selectVisibleUsers(context).where('users.id', '=', id).executeTakeFirst();
}

export function findUsers(context: RequestContext, filter: UserQuery) {
  let query = selectVisibleUsers(context);
  if (filter.role) query = query.where('role', '=', filter.role);
  if (filter.unitId) query = query.where('unitId', '=', filter.unitId);
  if (filter.personId) query = query.where('personId', '=', filter.personId);
  if (filter.guardianId) query = query.where('guardianId', '=', filter.guardianId);
  if (filter.search) query = query.where(matchSearch('users.searchText', filter.search));
  if (filter.cursor) {
    const [searchText, id] = decodeCursor(filter.cursor, nameSortKeySchema);
    query = query.where(sql<boolean>`(users.search_text, users.id) > (${searchText}, ${id})`);
  }
  return query
    .orderBy('users.searchText')
    .orderBy('users.id')
    .limit(filter.limit + 1)
    .execute();
}

export function findPersonUnit({ database }: Context, personId: string) {
  return database.selectFrom('people').select('unitId').where('id', '=', personId).executeTakeFirst();
}

export function findGuardian({ database, unit }: RequestContext, guardianId: string) {
  return database
    .selectFrom('guardians')
    .select(['id', 'fullName'])
    .where('unitId', '=', unit.id)
    .where('id', '=', guardianId)
    .executeTakeFirst();
}

export function findFranchisorUnit({ database }: Context) {
  return database
    .selectFrom('users')
    .select('unitId')
    .where('role', 'in', getRolesWithPermission('network.manage'))
    .executeTakeFirst();
}

/** Returns undefined when the email, the person or the guardian already has an account. */
export function insertUser({ database, now }: Context, values: Insertable<Users>) {
  return database
    .insertInto('users')
    .values({ ...values, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
}

export async function updateUserRow({ database }: Context, id: string, values: Updateable<Users>) {
  await database
    .updateTable('users')
    .set({ ...values, id })
    .where('id', '=', id)
    .execute();
}

export async function updateDisplayName(
  { database }: Context,
  holder: { personId: string } | { guardianId: string },
  displayName: string,
) {
  await database
    .updateTable('users')
    .set({ displayName })
    .where((user) => user.and(holder))
    .execute();
}

export function findActiveUsers({ database }: Context, unitId: string, role: UserRole) {
  return database
    .selectFrom('users')
    .select(['id', hasPassword])
    .where((user) => user.and({ unitId, role, active: true }))
    .execute();
}

export async function updatePasswordHash({ database }: Context, userId: string, passwordHash: string) {
  await database.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
}

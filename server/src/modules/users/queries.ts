import { sql } from 'kysely';
import { getManagedRoles, getSubordinateRoles } from '../../access/accountRoles.js';
import { getRolesWithPermission, hasPermission } from '../../access/roles.js';
import { matchUnitScope } from '../../access/scope.js';
import { hasSecondFactor } from '../../access/twoFactorRequirement.js';
import type { Context, RequestContext } from '../../context.js';
import type { UserRole } from '../../database/schema.generated.js';
import { matchSearch } from '../../database/search.js';
import { decodeCursor, nameSortKeySchema } from '../../http/pagination.js';
import type { UserQuery } from './schemas.js';

const hasPassword = sql<boolean>`login_id is not null`.as('hasPassword');

function selectInvitationExpired(now: Date) {
  return sql<boolean>`login_id is null and not exists (
    select from password_tokens where user_id = users.id and expires_at > ${now})`.as('isInvitationExpired');
}

function selectPendingEmail(now: Date) {
  return sql<string | null>`(
    select email from email_changes where user_id = users.id and expires_at > ${now})`.as('pendingEmail');
}

/** Whether the login has a membership, enabled or not, that the actor does not manage. */
function selectManagedElsewhere({ actor }: RequestContext) {
  const isInOtherUnit = hasPermission(actor, 'network.manage')
    ? sql`false`
    : sql`memberships.unit_id <> ${actor.unitId}`;
  return sql<boolean>`exists (
    select from users as memberships
    where memberships.login_id = users.login_id and memberships.id <> users.id
      and (${isInOtherUnit} or memberships.role <> all(${getSubordinateRoles(actor)})))`.as(
    'isManagedElsewhere',
  );
}

function selectVisibleUsers(context: RequestContext) {
  return context.database
    .selectFrom('users')
    .innerJoin('units', 'units.id', 'users.unitId')
    .select(['users.id', 'unitId', 'role', 'personId', 'guardianId', 'email', 'displayName', 'active'])
    .select(['users.language', 'users.searchText', 'units.name as unitName'])
    .select(['loginId', 'isDisabledByDeparture', 'isAnonymized'])
    .select(['hasInvitationMailFailed', 'isInvitationDeclined'])
    .select([hasSecondFactor.as('hasTwoFactor'), selectPendingEmail(context.now)])
    .select([hasPassword, selectInvitationExpired(context.now), selectManagedElsewhere(context)])
    .select(sql<boolean>`role = any(${getSubordinateRoles(context.actor)})`.as('isLowerRank'))
    .where(matchUnitScope(context, 'users.unitId'))
    .where(sql<boolean>`role = any(${getManagedRoles(context.actor)})`);
}

export function findUser(context: RequestContext, id: string) {
  return selectVisibleUsers(context).where('users.id', '=', id).executeTakeFirst();
}

export type UserRow = NonNullable<Awaited<ReturnType<typeof findUser>>>;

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

/** Finds the account even when the actor does not manage its role. */
export function findPersonAccount({ database, unit }: RequestContext, personId: string) {
  return database
    .selectFrom('users')
    .select(['id', 'role', 'active', 'isDisabledByDeparture'])
    .where((user) => user.and({ unitId: unit.id, personId }))
    .executeTakeFirst();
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

/** The user that the operator restores for `email`: a membership before an invitation, and staff first. */
export function findUserToRecover({ database }: Context, email: string) {
  return database
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .orderBy(sql`login_id is null`)
    .orderBy('role')
    .orderBy('active', 'desc')
    .executeTakeFirst();
}

export function findActiveUsers({ database }: Context, unitId: string, role: UserRole) {
  return database
    .selectFrom('users')
    .select(['id', hasPassword])
    .where((user) => user.and({ unitId, role, active: true }))
    .execute();
}

/** In any unit. */
export function findActiveHolderAccount(
  { database }: Context,
  holder: { personId: string } | { guardianId: string },
) {
  return database
    .selectFrom('users')
    .select(['loginId', 'role', 'displayName', 'email', 'language'])
    .where((row) => row.and(holder))
    .where('active', '=', true)
    .executeTakeFirst();
}

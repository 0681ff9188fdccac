import { sql } from 'kysely';
import { getManagedRoles } from '../../access/accountRoles.js';
import { matchUnitScope } from '../../access/scope.js';
import { hasSecondFactor, isStaffUser } from '../../access/twoFactorRequirement.js';
import type { RequestContext } from '../../context.js';

export function getTwoFactorRequirements({ database, unit }: RequestContext) {
  return database
    .selectFrom('settings')
    .select(sql<boolean>`bool_or(requires_two_factor and unit_id = ${unit.id})`.as('isRequiredByUnit'))
    .select(sql<boolean>`bool_or(requires_network_two_factor)`.as('isRequiredByNetwork'))
    .where('unitId', 'in', [unit.id, unit.parentUnitId ?? unit.id])
    .executeTakeFirstOrThrow();
}

export function findStaffWithoutSecondFactor(context: RequestContext) {
  return context.database
    .selectFrom('users')
    .select(['id as userId', 'loginId'])
    .where(matchUnitScope(context, 'users.unitId'))
    .where('role', 'in', getManagedRoles(context.actor))
    .where(sql<boolean>`active and login_id is not null and ${isStaffUser} and not ${hasSecondFactor}`)
    .execute();
}

import { sql } from 'kysely';
import { getManagingPermission } from './accountRoles.js';
import { userRoles } from './roles.js';

// Each condition is about the row `users` of the enclosing query.

const familyRoles = userRoles.filter((role) => getManagingPermission(role) === 'users.manage');

export const isStaffUser = sql<boolean>`users.role <> all(${familyRoles})`;

export const hasSecondFactor = sql<boolean>`exists (
  select from second_factors where second_factors.login_id = users.login_id)`;

export const isTwoFactorRequired = sql<boolean>`(${isStaffUser} and exists (
  select from units as user_units
  join settings on settings.unit_id in (user_units.id, user_units.parent_unit_id)
  where user_units.id = users.unit_id
    and (requires_network_two_factor or requires_two_factor and settings.unit_id = user_units.id)))`;

const hasUsedLastRecoveryCode = sql<boolean>`exists (
  select from second_factors where second_factors.login_id = users.login_id and recovery_code_hashes = '{}')`;

/** While this holds, a session reaches only its own login's routes, and no live event. */
export const needsTwoFactorSetup = sql<boolean>`(${isTwoFactorRequired} and not ${hasSecondFactor} or ${hasUsedLastRecoveryCode})`;

import type { UserRole } from '../database/schema.generated.js';
import type { Permission } from './permissions.js';
import { getRowScope, hasPermission, userRoles, type RoleHolder } from './roles.js';

const managingPermissionByRole: Record<UserRole, Permission> = {
  franchisor: 'network.manage',
  admin: 'staff.manage',
  secretary: 'staff.manage',
  teacher: 'staff.manage',
  student: 'users.manage',
  guardian: 'users.manage',
};

/** What it takes to see, invite or change an account of `role`, and to learn what happens to it. */
export function getManagingPermission(role: UserRole): Permission {
  return managingPermissionByRole[role];
}

/** The roles whose accounts `actor` may see, invite, rename and disable. */
export function getManagedRoles(actor: RoleHolder): UserRole[] {
  return userRoles.filter((role) => hasPermission(actor, getManagingPermission(role)));
}

/** The managed roles below the actor's own. Only their accounts can get a reset link or a new email from `actor`. */
export function getSubordinateRoles(actor: RoleHolder): UserRole[] {
  return getManagedRoles(actor).filter((role) => role !== actor.role);
}

/** The kind of record that an account of `role` belongs to. Office staff have none. */
export function getHolderKind(role: UserRole): 'teacher' | 'student' | 'guardian' | null {
  return role === 'teacher' || role === 'student' || role === 'guardian' ? role : null;
}

/** Whether `holder` works in every unit. Such an account belongs to the head office. */
export function isNetworkRole(holder: RoleHolder): boolean {
  return getRowScope(holder) === 'network';
}

import type { UserRole } from '../database/schema.generated.js';
import { ForbiddenError } from '../errors/httpErrors.js';
import { permissions, type Permission } from './permissions.js';

export const userRoles = ['franchisor', 'admin', 'secretary', 'teacher', 'student', 'guardian'] as const;

/**
 * The rows that a role's permissions apply to: every unit's, its own unit's, those of the classes that it
 * teaches, its own, or those of its linked students. `scope.ts` has the SQL of each.
 */
export type RowScope = 'network' | 'unit' | 'taught' | 'own' | 'linked' | 'none';

interface RoleDefinition {
  rowScope: RowScope;
  permissions: readonly Permission[];
}

/** An actor, or a row of `users`. */
export interface RoleHolder {
  role: UserRole | 'system' | 'anonymous';
}

const memberPermissions: Permission[] = [
  'account.manage',
  'branding.read',
  'privacy.request',
  'conversations.use',
  'erasures.read',
  'notifications.read',
  'lessons.read',
  'coursework.read',
  'enrolments.read',
];

const studentRecordPermissions: Permission[] = [
  'progress.read',
  'seatHolds.answer',
  'absences.report',
  'invoices.read',
  'books.read',
  'documents.read',
];

const familyPermissions: Permission[] = [
  ...memberPermissions,
  ...studentRecordPermissions,
  'portal.read',
  'portal.pay',
  'calendar.subscribe',
  'homework.submit',
  'privateLessons.request',
];

const teacherPermissions: Permission[] = [
  ...memberPermissions,
  'classes.read',
  'classes.teach',
  'pay.read',
  'pay.query',
  'calendar.subscribe',
  'privateLessons.manage',
  'announcements.send',
  'attendance.record',
  'coursework.manage',
  'grades.record',
  'reports.academic',
  'exports.academic',
];

const secretaryPermissions: Permission[] = [
  ...memberPermissions,
  ...studentRecordPermissions,
  'users.manage',
  'requests.read',
  'records.search',
  'activity.read',
  'tasks.manage',
  'announcements.send',
  'announcements.sendToUnit',
  'people.manage',
  'classes.read',
  'classes.manage',
  'enrolments.manage',
  'privateLessons.manage',
  'makeUps.grant',
  'attendance.record',
  'coursework.manage',
  'invoices.manage',
  'payments.take',
  'books.manage',
  'documents.manage',
  'leads.manage',
  'messages.manage',
  'reports.academic',
];

const adminPermissions: Permission[] = [
  ...secretaryPermissions,
  'staff.manage',
  'settings.manage',
  'paymentDetails.manage',
  'dashboard.read',
  'imports.manage',
  'privacy.manage',
  'grades.record',
  'debts.reduce',
  'payments.refund',
  'revenue.read',
  'expenses.manage',
  'pay.read',
  'pay.manage',
  'bankStatements.manage',
  'books.writeOff',
  'orders.manage',
  'courses.manage',
  'royalties.read',
  'templates.manage',
  'reports.finance',
  'reports.teaching',
  'exports.academic',
  'exports.management',
  'exports.everything',
];

const franchisorPermissions: Permission[] = [
  ...adminPermissions,
  'network.manage',
  'orders.supply',
  'catalogue.manage',
  'credit.manage',
  'courses.publish',
  'royalties.manage',
  'templates.publish',
];

const noAccess: RoleDefinition = { rowScope: 'none', permissions: [] };

const definitionByRole = new Map<string, RoleDefinition>(
  Object.entries({
    franchisor: { rowScope: 'network', permissions: franchisorPermissions },
    admin: { rowScope: 'unit', permissions: adminPermissions },
    secretary: { rowScope: 'unit', permissions: secretaryPermissions },
    teacher: { rowScope: 'taught', permissions: teacherPermissions },
    student: { rowScope: 'own', permissions: familyPermissions },
    guardian: { rowScope: 'linked', permissions: familyPermissions },
    system: { rowScope: 'unit', permissions },
    anonymous: noAccess,
  } satisfies Record<RoleHolder['role'], RoleDefinition>),
);

/** The database can hold a role that this version does not know, while a newer instance runs beside it. */
function getRoleDefinition({ role }: RoleHolder): RoleDefinition {
  return definitionByRole.get(role) ?? noAccess;
}

export function getRowScope(holder: RoleHolder): RowScope {
  return getRoleDefinition(holder).rowScope;
}

export function getPermissions(holder: RoleHolder): Permission[] {
  return [...getRoleDefinition(holder).permissions];
}

export function hasPermission(holder: RoleHolder, permission: Permission): boolean {
  return getRoleDefinition(holder).permissions.includes(permission);
}

/** Throws 403 unless `holder` has `permission`. */
export function assertPermission(holder: RoleHolder, permission: Permission): void {
  if (!hasPermission(holder, permission)) {
    throw new ForbiddenError(`role ${holder.role} lacks the permission ${permission}`);
  }
}

export function getRolesWithPermission(permission: Permission): UserRole[] {
  return userRoles.filter((role) => hasPermission({ role }, permission));
}

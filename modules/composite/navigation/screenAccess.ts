import type { Permission } from '@/common/session/usePermissions';
import type { ActiveSession } from '@/common/session/useSession';
import type { ScreenName } from './screenNames.generated';

interface ScreenAccess {
  permission: Permission;
  /** A screen works in one unit by default. `network` is for a franchisor who has opened none. */
  scope?: 'network' | 'any';
  isModal?: true;
}

export function canOpenScreen(
  { user, audience }: ActiveSession,
  { permission, scope }: ScreenAccess,
): boolean {
  const isInScope = audience === 'network' ? scope !== undefined : scope !== 'network';
  return isInScope && user.permissions.includes(permission);
}

/**
 * Every screen above the tabs, by its file under `app/(app)/`.
 * `npm run generate:screens` lists the files. A form opens as a modal.
 */
export const screenAccess: Record<ScreenName, ScreenAccess> = {
  // People
  'people/new': { permission: 'people.manage', isModal: true },
  'people/[id]/index': { permission: 'people.manage' },
  'people/[id]/move': { permission: 'people.manage', isModal: true },
  'student-moves/[id]': { permission: 'people.manage' },
  'people/[id]/edit': { permission: 'people.manage', isModal: true },
  'people/[id]/add-guardian': { permission: 'people.manage', isModal: true },
  'guardians/[id]/index': { permission: 'people.manage' },
  'guardians/[id]/edit': { permission: 'people.manage', isModal: true },
  'guardians/[id]/anonymize': { permission: 'privacy.manage', isModal: true },
  'people/[id]/merge': { permission: 'people.manage', isModal: true },
  'people/[id]/anonymize': { permission: 'privacy.manage', isModal: true },
  // Users, units, tasks and settings
  'users/index': { permission: 'users.manage', scope: 'any' },
  'users/invite': { permission: 'users.manage', scope: 'any', isModal: true },
  'users/[id]/index': { permission: 'users.manage', scope: 'any' },
  'users/[id]/resend': { permission: 'users.manage', scope: 'any', isModal: true },
  'units/new': { permission: 'network.manage', scope: 'network', isModal: true },
  'units/[id]/index': { permission: 'settings.manage', scope: 'any' },
  'units/[id]/edit': { permission: 'settings.manage', scope: 'any', isModal: true },
  'tasks/index': { permission: 'tasks.manage', scope: 'any' },
  'tasks/new': { permission: 'tasks.manage', scope: 'any', isModal: true },
  'tasks/[id]': { permission: 'tasks.manage', scope: 'any' },
  'settings/index': { permission: 'account.manage', scope: 'any' },
  invitations: { permission: 'account.manage', scope: 'any' },
  'settings/devices': { permission: 'account.manage', scope: 'any' },
  'settings/two-factor': { permission: 'account.manage', scope: 'any' },
  'settings/recovery-codes': { permission: 'account.manage', scope: 'any', isModal: true },
  'settings/branding': { permission: 'settings.manage', scope: 'any' },
  'settings/app-code': { permission: 'users.manage', scope: 'any' },
  'settings/your-data': { permission: 'account.manage', scope: 'any' },
  'settings/password': { permission: 'account.manage', scope: 'any', isModal: true },
  // Classes and enrolments
  'courses/index': { permission: 'classes.manage', scope: 'any' },
  'courses/new': { permission: 'courses.manage', scope: 'any', isModal: true },
  'courses/[id]/index': { permission: 'classes.manage', scope: 'any' },
  'courses/[id]/edit': { permission: 'courses.manage', scope: 'any', isModal: true },
  'courses/[id]/price': { permission: 'courses.manage', isModal: true },
  'classes/new': { permission: 'classes.manage', isModal: true },
  'classes/[id]/index': { permission: 'classes.read' },
  'classes/[id]/edit': { permission: 'classes.manage', isModal: true },
  'classes/[id]/close': { permission: 'classes.manage', isModal: true },
  'classes/[id]/renew': { permission: 'classes.manage', isModal: true },
  'enrolments/[id]/leave': { permission: 'enrolments.manage', isModal: true },
  'seat-holds/[id]': { permission: 'seatHolds.answer' },
  'enrolments/family': { permission: 'enrolments.manage', isModal: true },
  'enrolments/new': { permission: 'enrolments.manage', isModal: true },
  'people/[id]/agenda': { permission: 'classes.manage' },
  holidays: { permission: 'classes.manage' },
  rooms: { permission: 'classes.manage' },
  'settings/passing': { permission: 'settings.manage', isModal: true },
  // Attendance and grades
  'lessons/[id]': { permission: 'attendance.record' },
  'classes/[id]/gradebook': { permission: 'grades.record' },
  'assessments/new': { permission: 'grades.record', isModal: true },
  'assessments/[id]/index': { permission: 'grades.record' },
  'assessments/[id]/edit': { permission: 'grades.record', isModal: true },
  'at-risk': { permission: 'people.manage', scope: 'any' },
  // Finance
  'invoices/new': { permission: 'invoices.manage', isModal: true },
  'invoices/[id]/index': { permission: 'invoices.read' },
  'invoices/[id]/renegotiate': { permission: 'invoices.manage', isModal: true },
  'payers/index': { permission: 'invoices.manage' },
  'payers/[id]': { permission: 'invoices.read' },
  'receipts/[id]': { permission: 'invoices.read' },
  'bank-statements/index': { permission: 'bankStatements.manage' },
  'bank-statements/[id]/index': { permission: 'bankStatements.manage' },
  'bank-statements/[id]/columns': { permission: 'bankStatements.manage' },
  'bank-statements/[id]/missing': { permission: 'bankStatements.manage' },
  'teacher-pay/index': { permission: 'pay.manage' },
  'teacher-pay/[id]/index': { permission: 'pay.read' },
  'teacher-pay/[id]/[month]': { permission: 'pay.read' },
  'my-pay': { permission: 'pay.query' },
  'month-end': { permission: 'exports.management' },
  'settings/export': { permission: 'exports.everything' },
  'expenses/new': { permission: 'expenses.manage', isModal: true },
  'expenses/[id]': { permission: 'expenses.manage', isModal: true },
  delinquency: { permission: 'reports.finance', scope: 'any' },
  'pending-charges': { permission: 'invoices.manage' },
  'unsettled-invoices': { permission: 'debts.reduce' },
  'settings/fees': { permission: 'settings.manage', isModal: true },
  'settings/auto-collection': { permission: 'settings.manage', isModal: true },
  // Inventory and orders
  'inventory/index': { permission: 'books.manage' },
  'inventory/receive': { permission: 'books.manage', isModal: true },
  'inventory/[id]/index': { permission: 'books.manage' },
  'inventory/[id]/edit': { permission: 'books.manage', isModal: true },
  'materials/[id]': { permission: 'books.manage' },
  'unit-orders': { permission: 'orders.manage' },
  'orders/new': { permission: 'orders.manage', isModal: true },
  'orders/[id]/index': { permission: 'orders.manage', scope: 'any' },
  'orders/[id]/edit': { permission: 'orders.manage', scope: 'any', isModal: true },
  'orders/[id]/delivery': { permission: 'orders.manage', scope: 'any', isModal: true },
  'orders/[id]/price': { permission: 'orders.supply', scope: 'any', isModal: true },
  'order-groups/new': { permission: 'orders.supply', scope: 'network', isModal: true },
  'order-groups/[id]/index': { permission: 'orders.supply', scope: 'network' },
  'order-groups/[id]/price': { permission: 'orders.supply', scope: 'network', isModal: true },
  'catalogue/index': { permission: 'catalogue.manage', scope: 'network' },
  'catalogue/new': { permission: 'catalogue.manage', scope: 'network', isModal: true },
  'catalogue/[id]': { permission: 'catalogue.manage', scope: 'network', isModal: true },
  'units/[id]/credit': { permission: 'orders.manage', scope: 'any' },
  'units/[id]/royalties': { permission: 'royalties.read', scope: 'any' },
  'units/[id]/royalty-statement': { permission: 'royalties.read', scope: 'any' },
  // Documents and imports
  'templates/index': { permission: 'documents.manage', scope: 'any' },
  'templates/tags': { permission: 'templates.manage', scope: 'any' },
  'templates/[id]': { permission: 'templates.manage', scope: 'any' },
  'documents/[id]': { permission: 'documents.read' },
  'my-documents': { permission: 'portal.read' },
  import: { permission: 'imports.manage' },
  // Messaging and leads
  'leads/new': { permission: 'leads.manage', isModal: true },
  'leads/[id]/index': { permission: 'leads.manage' },
  'leads/[id]/merge': { permission: 'leads.manage', isModal: true },
  'leads/[id]/edit': { permission: 'leads.manage', isModal: true },
  'conversations/index': { permission: 'messages.manage' },
  'conversations/[id]': { permission: 'messages.manage' },
  'my-conversation': { permission: 'conversations.use' },
  messages: { permission: 'messages.manage' },
  notifications: { permission: 'notifications.read' },
  'settings/my-notifications': { permission: 'notifications.read' },
  'settings/notifications': { permission: 'settings.manage' },
  'announcements/index': { permission: 'announcements.send', scope: 'any' },
  'announcements/new': { permission: 'announcements.send', scope: 'any', isModal: true },
  'announcements/[id]': { permission: 'notifications.read', scope: 'any' },
  'settings/reminders': { permission: 'settings.manage' },
  'settings/reminder-template': { permission: 'settings.manage', isModal: true },
  'settings/whatsapp': { permission: 'settings.manage' },
  'settings/enrolment-page': { permission: 'leads.manage' },
  'settings/assistant': { permission: 'settings.manage' },
  // Dashboard and reports
  'unit-reports': { permission: 'reports.academic' },
  'scorecard/index': { permission: 'reports.finance', scope: 'any' },
  'scorecard/records': { permission: 'reports.finance', scope: 'any' },
  'scorecard/margins': { permission: 'reports.finance' },
  search: { permission: 'records.search', scope: 'any' },
  activity: { permission: 'activity.read', scope: 'any' },
  'pending-requests': { permission: 'requests.read', scope: 'any' },
  // Portal
  agenda: { permission: 'portal.read' },
  'my-lessons/[id]': { permission: 'portal.read' },
  'calendar-feed': { permission: 'calendar.subscribe' },
  'pay/[ids]': { permission: 'portal.pay', isModal: true },
  'settings/payment-details': { permission: 'paymentDetails.manage', isModal: true },
};

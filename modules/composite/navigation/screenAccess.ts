import type { Audience } from '@/common/session/useSession';
import type { ScreenName } from './screenNames.generated';

const STAFF: Audience[] = ['staff'];
const NETWORK: Audience[] = ['network'];
const MANAGEMENT: Audience[] = ['network', 'staff'];
const TEACHING: Audience[] = ['staff', 'teacher'];
const PORTAL: Audience[] = ['portal'];
const EVERYONE: Audience[] = ['network', 'staff', 'teacher', 'portal'];

export const audiences = { STAFF, MANAGEMENT, TEACHING, PORTAL, EVERYONE };

/**
 * Every screen above the tabs, by its file under `app/(app)/`.
 * `npm run generate:screens` lists the files. A form opens as a modal.
 */
export const screenAccess: Record<ScreenName, { audiences: Audience[]; isModal?: true }> = {
  // People
  'people/new': { audiences: STAFF, isModal: true },
  'people/[id]/index': { audiences: STAFF },
  'people/[id]/edit': { audiences: STAFF, isModal: true },
  'people/[id]/anonymize': { audiences: STAFF, isModal: true },
  // Users, units, tasks and settings
  'users/index': { audiences: MANAGEMENT },
  'users/invite': { audiences: MANAGEMENT, isModal: true },
  'users/[id]/index': { audiences: MANAGEMENT },
  'users/[id]/resend': { audiences: MANAGEMENT, isModal: true },
  'units/new': { audiences: ['network'], isModal: true },
  'units/[id]/index': { audiences: MANAGEMENT },
  'units/[id]/edit': { audiences: MANAGEMENT, isModal: true },
  'tasks/index': { audiences: MANAGEMENT },
  'tasks/new': { audiences: MANAGEMENT, isModal: true },
  'tasks/[id]': { audiences: MANAGEMENT },
  'settings/index': { audiences: EVERYONE },
  'settings/password': { audiences: EVERYONE, isModal: true },
  // Classes and enrolments
  'classes/new': { audiences: STAFF, isModal: true },
  'classes/[id]/index': { audiences: TEACHING },
  'classes/[id]/edit': { audiences: STAFF, isModal: true },
  'classes/[id]/close': { audiences: STAFF, isModal: true },
  'classes/[id]/renew': { audiences: STAFF, isModal: true },
  'enrolments/new': { audiences: STAFF, isModal: true },
  'people/[id]/agenda': { audiences: STAFF },
  holidays: { audiences: STAFF },
  'settings/passing': { audiences: STAFF, isModal: true },
  // Attendance and grades
  'lessons/[id]': { audiences: TEACHING },
  'classes/[id]/gradebook': { audiences: TEACHING },
  'assessments/new': { audiences: TEACHING, isModal: true },
  'assessments/[id]/index': { audiences: TEACHING },
  'assessments/[id]/edit': { audiences: TEACHING, isModal: true },
  'at-risk': { audiences: MANAGEMENT },
  // Finance
  'invoices/new': { audiences: STAFF, isModal: true },
  'invoices/[id]/index': { audiences: [...STAFF, ...PORTAL] },
  'invoices/[id]/renegotiate': { audiences: STAFF, isModal: true },
  'expenses/new': { audiences: STAFF, isModal: true },
  'expenses/[id]': { audiences: STAFF, isModal: true },
  delinquency: { audiences: MANAGEMENT },
  'settings/auto-collection': { audiences: STAFF, isModal: true },
  // Inventory and orders
  'inventory/index': { audiences: STAFF },
  'inventory/receive': { audiences: STAFF, isModal: true },
  'inventory/[id]/index': { audiences: STAFF },
  'inventory/[id]/edit': { audiences: STAFF, isModal: true },
  'materials/[id]': { audiences: STAFF },
  'unit-orders': { audiences: STAFF },
  'orders/new': { audiences: STAFF, isModal: true },
  'orders/[id]/index': { audiences: MANAGEMENT },
  'orders/[id]/edit': { audiences: MANAGEMENT, isModal: true },
  'orders/[id]/price': { audiences: MANAGEMENT, isModal: true },
  'order-groups/new': { audiences: NETWORK, isModal: true },
  'order-groups/[id]/index': { audiences: NETWORK },
  'order-groups/[id]/price': { audiences: NETWORK, isModal: true },
  'catalogue/index': { audiences: NETWORK },
  'catalogue/new': { audiences: NETWORK, isModal: true },
  'catalogue/[id]': { audiences: NETWORK, isModal: true },
  'units/[id]/credit': { audiences: MANAGEMENT },
  // Documents and imports
  'templates/index': { audiences: MANAGEMENT },
  'templates/tags': { audiences: MANAGEMENT },
  'templates/[id]': { audiences: MANAGEMENT },
  'documents/[id]': { audiences: [...STAFF, ...PORTAL] },
  'my-documents': { audiences: PORTAL },
  import: { audiences: STAFF },
  // Messaging and leads
  'leads/new': { audiences: STAFF, isModal: true },
  'leads/[id]/index': { audiences: STAFF },
  'leads/[id]/edit': { audiences: STAFF, isModal: true },
  messages: { audiences: STAFF },
  'settings/reminders': { audiences: STAFF },
  'settings/reminder-template': { audiences: STAFF, isModal: true },
  'settings/whatsapp': { audiences: STAFF },
  'settings/assistant': { audiences: STAFF },
  // Dashboard and reports
  'unit-reports': { audiences: TEACHING },
  search: { audiences: MANAGEMENT },
  activity: { audiences: MANAGEMENT },
  'pending-requests': { audiences: MANAGEMENT },
  // Portal
  'pay/[ids]': { audiences: PORTAL, isModal: true },
  'settings/payment-details': { audiences: STAFF, isModal: true },
};

import type { Audience } from '@/common/session/useSession';

const STAFF: Audience[] = ['staff'];
const MANAGEMENT: Audience[] = ['network', 'staff'];
const TEACHING: Audience[] = ['staff', 'teacher'];
const PORTAL: Audience[] = ['portal'];
const EVERYONE: Audience[] = ['network', 'staff', 'teacher', 'portal'];

export const audiences = { STAFF, MANAGEMENT, TEACHING, PORTAL, EVERYONE };

/** Every screen above the tabs, by its file under `app/(app)/`. A form opens as a modal. */
export const screenAccess: Record<string, { audiences: Audience[]; isModal?: true }> = {
  // People
  'people/new': { audiences: STAFF, isModal: true },
  'people/[id]/index': { audiences: STAFF },
  'people/[id]/edit': { audiences: STAFF, isModal: true },
  // Accounts, units, tasks and settings
  'units/new': { audiences: ['network'], isModal: true },
  'units/[id]/index': { audiences: MANAGEMENT },
  'units/[id]/edit': { audiences: MANAGEMENT, isModal: true },
  'tasks/index': { audiences: MANAGEMENT },
  'tasks/new': { audiences: MANAGEMENT, isModal: true },
  'tasks/[id]': { audiences: MANAGEMENT },
  'settings/index': { audiences: EVERYONE },
  'settings/password': { audiences: EVERYONE, isModal: true },
  // Classes and enrolments
  // Attendance and grades
  // Finance
  // Inventory and orders
  'inventory/index': { audiences: STAFF },
  'inventory/receive': { audiences: STAFF, isModal: true },
  'inventory/[id]/index': { audiences: STAFF },
  'inventory/[id]/edit': { audiences: STAFF, isModal: true },
  'materials/[id]': { audiences: STAFF },
  // Documents and imports
  // Messaging and leads
  // Dashboard and reports
  search: { audiences: MANAGEMENT },
  activity: { audiences: MANAGEMENT },
  'pending-requests': { audiences: MANAGEMENT },
  // Portal
};

import type { Permission } from '@/common/session/usePermissions';
import type { ActiveSession, Audience } from '@/common/session/useSession';

/** The Ionicons name of each tab, by its file under `app/(app)/(drawer)/(tabs)/`, in display order. */
export const iconByTab = {
  index: 'home',
  people: 'people',
  classes: 'calendar',
  grades: 'ribbon',
  finance: 'wallet',
  leads: 'chatbubbles',
  units: 'business',
  orders: 'cube',
  reports: 'stats-chart',
  transcript: 'ribbon',
  invoices: 'receipt',
  materials: 'library',
  textbook: 'book',
} as const;

export type TabName = keyof typeof iconByTab;

const tabsByAudience: Record<Audience, TabName[]> = {
  staff: ['index', 'people', 'classes', 'finance', 'leads'],
  network: ['index', 'units', 'orders', 'reports'],
  teacher: ['index', 'classes', 'grades'],
  portal: ['index', 'transcript', 'invoices', 'materials', 'textbook'],
};

const permissionByTab: Record<TabName, Permission> = {
  index: 'account.manage',
  people: 'people.manage',
  classes: 'classes.read',
  grades: 'grades.record',
  finance: 'invoices.manage',
  leads: 'leads.manage',
  units: 'network.manage',
  orders: 'orders.supply',
  reports: 'reports.academic',
  transcript: 'progress.read',
  invoices: 'invoices.read',
  materials: 'books.read',
  textbook: 'books.read',
};

export function getVisibleTabs({ user, audience }: ActiveSession): TabName[] {
  return tabsByAudience[audience].filter((tab) => user.permissions.includes(permissionByTab[tab]));
}

import type { Audience } from '@/common/session/useSession';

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

export const tabsByAudience: Record<Audience, TabName[]> = {
  staff: ['index', 'people', 'classes', 'finance', 'leads'],
  network: ['index', 'units', 'orders', 'reports'],
  teacher: ['index', 'classes', 'grades'],
  portal: ['index', 'transcript', 'invoices', 'materials', 'textbook'],
};

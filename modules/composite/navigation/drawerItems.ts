import type { IconName } from '@/common/components/content/Icon';
import type { Audience } from '@/common/session/useSession';
import type { navigation } from '@/i18n/resources/navigation/en';
import { audiences } from './screenAccess';

interface DrawerItem {
  label: keyof typeof navigation;
  icon: IconName;
  href: string;
  audiences: Audience[];
  /** Hidden in a school that has no franchisor. */
  needsNetwork?: true;
}

const { STAFF, MANAGEMENT, PORTAL, EVERYONE } = audiences;

export const drawerItems: DrawerItem[] = [
  { label: 'inventory', icon: 'library-outline', href: '/inventory', audiences: STAFF },
  { label: 'orders', icon: 'cube-outline', href: '/unit-orders', audiences: STAFF, needsNetwork: true },
  { label: 'catalogue', icon: 'book-outline', href: '/catalogue', audiences: ['network'] },
  { label: 'reports', icon: 'stats-chart-outline', href: '/unit-reports', audiences: ['staff', 'teacher'] },
  { label: 'documents', icon: 'document-text-outline', href: '/templates', audiences: MANAGEMENT },
  { label: 'documents', icon: 'document-text-outline', href: '/my-documents', audiences: PORTAL },
  { label: 'tasks', icon: 'checkmark-done-outline', href: '/tasks', audiences: MANAGEMENT },
  { label: 'messages', icon: 'logo-whatsapp', href: '/messages', audiences: STAFF },
  { label: 'users', icon: 'key-outline', href: '/users', audiences: MANAGEMENT },
  { label: 'settings', icon: 'settings-outline', href: '/settings', audiences: EVERYONE },
];

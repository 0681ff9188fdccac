import type { IconName } from '@/common/components/content/Icon';
import type { ActiveSession } from '@/common/session/useSession';
import type { navigation } from '@/i18n/resources/navigation/en';
import { canOpenScreen, screenAccess } from './screenAccess';
import type { ScreenName } from './screenNames.generated';

interface DrawerItem {
  label: keyof typeof navigation;
  icon: IconName;
  screen: ScreenName;
  /** Hidden in a school that has no franchisor. */
  needsNetwork?: true;
}

const drawerItems: DrawerItem[] = [
  { label: 'courses', icon: 'school-outline', screen: 'courses/index' },
  { label: 'inventory', icon: 'library-outline', screen: 'inventory/index' },
  { label: 'orders', icon: 'cube-outline', screen: 'unit-orders', needsNetwork: true },
  { label: 'catalogue', icon: 'book-outline', screen: 'catalogue/index' },
  { label: 'bankStatements', icon: 'swap-horizontal-outline', screen: 'bank-statements/index' },
  { label: 'teacherPay', icon: 'cash-outline', screen: 'teacher-pay/index' },
  { label: 'myPay', icon: 'cash-outline', screen: 'my-pay' },
  { label: 'reports', icon: 'stats-chart-outline', screen: 'unit-reports' },
  { label: 'documents', icon: 'document-text-outline', screen: 'templates/index' },
  { label: 'agenda', icon: 'calendar-outline', screen: 'agenda' },
  { label: 'documents', icon: 'document-text-outline', screen: 'my-documents' },
  { label: 'tasks', icon: 'checkmark-done-outline', screen: 'tasks/index' },
  { label: 'inbox', icon: 'chatbubbles-outline', screen: 'conversations/index' },
  { label: 'announcements', icon: 'megaphone-outline', screen: 'announcements/index' },
  { label: 'users', icon: 'key-outline', screen: 'users/index' },
  { label: 'settings', icon: 'settings-outline', screen: 'settings/index' },
];

/** The items whose screens the user can open. */
export function getDrawerItems(session: ActiveSession): (DrawerItem & { href: string })[] {
  return drawerItems
    .filter(({ screen }) => canOpenScreen(session, screenAccess[screen]))
    .filter(({ needsNetwork }) => !needsNetwork || session.unit.parentUnitId)
    .map((item) => ({ ...item, href: `/${item.screen.replace(/\/index$/, '')}` }));
}

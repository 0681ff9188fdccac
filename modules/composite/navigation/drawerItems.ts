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
  /** Hidden for a franchisor who has opened no unit. */
  needsUnit?: true;
}

interface DrawerGroup<TItem> {
  title: keyof typeof navigation;
  items: TItem[];
}

const drawerGroups: DrawerGroup<DrawerItem>[] = [
  {
    title: 'officeGroup',
    items: [
      { label: 'agenda', icon: 'calendar-outline', screen: 'agenda' },
      { label: 'inbox', icon: 'chatbubbles-outline', screen: 'conversations/index' },
      { label: 'announcements', icon: 'megaphone-outline', screen: 'announcements/index' },
      { label: 'tasks', icon: 'checkmark-done-outline', screen: 'tasks/index' },
      { label: 'documents', icon: 'document-text-outline', screen: 'templates/index' },
      { label: 'documents', icon: 'document-text-outline', screen: 'my-documents' },
    ],
  },
  {
    title: 'teachingGroup',
    items: [
      { label: 'courses', icon: 'school-outline', screen: 'courses/index' },
      { label: 'inventory', icon: 'library-outline', screen: 'inventory/index' },
      { label: 'orders', icon: 'cube-outline', screen: 'unit-orders', needsNetwork: true },
      { label: 'catalogue', icon: 'book-outline', screen: 'catalogue/index' },
    ],
  },
  {
    title: 'moneyGroup',
    items: [
      { label: 'reports', icon: 'stats-chart-outline', screen: 'unit-reports' },
      { label: 'scorecard', icon: 'speedometer-outline', screen: 'scorecard/index', needsUnit: true },
      { label: 'bankStatements', icon: 'swap-horizontal-outline', screen: 'bank-statements/index' },
      { label: 'teacherPay', icon: 'cash-outline', screen: 'teacher-pay/index' },
      { label: 'myPay', icon: 'cash-outline', screen: 'my-pay' },
    ],
  },
  {
    title: 'settingsGroup',
    items: [
      { label: 'users', icon: 'key-outline', screen: 'users/index' },
      { label: 'settings', icon: 'settings-outline', screen: 'settings/index' },
    ],
  },
];

/** The items whose screens the user can open, in the groups that have any. */
export function getDrawerGroups(session: ActiveSession): DrawerGroup<DrawerItem & { href: string }>[] {
  return drawerGroups
    .map(({ title, items }) => ({
      title,
      items: items
        .filter(({ screen }) => canOpenScreen(session, screenAccess[screen]))
        .filter(({ needsNetwork }) => !needsNetwork || session.unit.parentUnitId)
        .filter(({ needsUnit }) => !needsUnit || session.audience !== 'network')
        .map((item) => ({ ...item, href: `/${item.screen.replace(/\/index$/, '')}` })),
    }))
    .filter(({ items }) => items.length > 0);
}

import type { IconName } from '@/common/components/content/Icon';
import type { TranslationKey } from '@/i18n';

interface SettingsLink {
  /** A key with its namespace, such as `'finance:settings.title'`. */
  title: TranslationKey;
  subtitle: TranslationKey;
  icon: IconName;
  href: string;
}

/** The school's settings screens, listed in Settings after the school profile. */
export const settingsLinks: SettingsLink[] = [
  {
    title: 'terms:criteria.title',
    subtitle: 'terms:criteria.subtitle',
    icon: 'ribbon-outline',
    href: '/settings/passing',
  },
  {
    title: 'absences:settings.title',
    subtitle: 'absences:settings.subtitle',
    icon: 'swap-horizontal-outline',
    href: '/settings/make-ups',
  },
  {
    title: 'classes:calendar.holidays.title',
    subtitle: 'classes:calendar.holidays.subtitle',
    icon: 'sunny-outline',
    href: '/holidays',
  },
  {
    title: 'timetable:rooms.title',
    subtitle: 'timetable:rooms.subtitle',
    icon: 'location-outline',
    href: '/rooms',
  },
  {
    title: 'hourPackages:title',
    subtitle: 'hourPackages:notice.summary',
    icon: 'time-outline',
    href: '/settings/private-lessons',
  },
  {
    title: 'finance:autoCollection.title',
    subtitle: 'finance:autoCollection.summary',
    icon: 'repeat-outline',
    href: '/settings/auto-collection',
  },
  {
    title: 'billing:fees.title',
    subtitle: 'billing:fees.summary',
    icon: 'pricetags-outline',
    href: '/settings/fees',
  },
  {
    title: 'checkout:details.title',
    subtitle: 'checkout:details.subtitle',
    icon: 'qr-code-outline',
    href: '/settings/payment-details',
  },
  {
    title: 'notifications:title',
    subtitle: 'notifications:settings.summary',
    icon: 'notifications-outline',
    href: '/settings/notifications',
  },
  {
    title: 'reminders:settings.title',
    subtitle: 'reminders:settings.summary',
    icon: 'alarm-outline',
    href: '/settings/reminders',
  },
  {
    title: 'messaging:connection.title',
    subtitle: 'messaging:connection.summary',
    icon: 'logo-whatsapp',
    href: '/settings/whatsapp',
  },
  {
    title: 'enrolmentPage:title',
    subtitle: 'enrolmentPage:summary',
    icon: 'globe-outline',
    href: '/settings/enrolment-page',
  },
  {
    title: 'leads:assistant.title',
    subtitle: 'leads:assistant.summary',
    icon: 'sparkles-outline',
    href: '/settings/assistant',
  },
  {
    title: 'monthEnd:title',
    subtitle: 'monthEnd:summary',
    icon: 'calculator-outline',
    href: '/month-end',
  },
  {
    title: 'dataExport:title',
    subtitle: 'dataExport:summary',
    icon: 'download-outline',
    href: '/settings/export',
  },
];

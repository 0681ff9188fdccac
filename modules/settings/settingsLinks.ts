import type { IconName } from '@/common/components/Icon';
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
    title: 'calendar:holidays.title',
    subtitle: 'calendar:holidays.subtitle',
    icon: 'sunny-outline',
    href: '/holidays',
  },
  {
    title: 'finance:autoCollection.title',
    subtitle: 'finance:autoCollection.summary',
    icon: 'repeat-outline',
    href: '/settings/auto-collection',
  },
  {
    title: 'portal:details.title',
    subtitle: 'portal:details.subtitle',
    icon: 'qr-code-outline',
    href: '/settings/payment-details',
  },
  {
    title: 'messages:reminders.title',
    subtitle: 'messages:reminders.summary',
    icon: 'alarm-outline',
    href: '/settings/reminders',
  },
  {
    title: 'messages:connection.title',
    subtitle: 'messages:connection.summary',
    icon: 'logo-whatsapp',
    href: '/settings/whatsapp',
  },
  {
    title: 'assistant:title',
    subtitle: 'assistant:summary',
    icon: 'sparkles-outline',
    href: '/settings/assistant',
  },
];

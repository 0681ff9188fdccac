import type { IconName } from '@/common/components/Icon';
import type { Audience } from '@/common/session/useSession';
import type { TranslationKey } from '@/i18n';

interface SettingsLink {
  /** A key with its namespace, such as `'finance:settings.title'`. */
  title: TranslationKey;
  subtitle: TranslationKey;
  icon: IconName;
  href: string;
  audiences: Audience[];
}

/** The school's settings screens, listed in Settings after the school profile. */
export const settingsLinks: SettingsLink[] = [
  // Classes and grades
  {
    title: 'terms:criteria.title',
    subtitle: 'terms:criteria.subtitle',
    icon: 'ribbon-outline',
    href: '/settings/passing',
    audiences: ['staff'],
  },
  {
    title: 'calendar:holidays.title',
    subtitle: 'calendar:holidays.subtitle',
    icon: 'sunny-outline',
    href: '/holidays',
    audiences: ['staff'],
  },
  // Finance
  {
    title: 'finance:autoCollection.title',
    subtitle: 'finance:autoCollection.summary',
    icon: 'repeat-outline',
    href: '/settings/auto-collection',
    audiences: ['staff'],
  },
  // Payments
  {
    title: 'portal:details.title',
    subtitle: 'portal:details.subtitle',
    icon: 'qr-code-outline',
    href: '/settings/payment-details',
    audiences: ['staff'],
  },
  // Documents and imports
  // Messaging and leads
  {
    title: 'messages:reminders.title',
    subtitle: 'messages:reminders.summary',
    icon: 'alarm-outline',
    href: '/settings/reminders',
    audiences: ['staff'],
  },
  {
    title: 'messages:connection.title',
    subtitle: 'messages:connection.summary',
    icon: 'logo-whatsapp',
    href: '/settings/whatsapp',
    audiences: ['staff'],
  },
  {
    title: 'assistant:title',
    subtitle: 'assistant:summary',
    icon: 'sparkles-outline',
    href: '/settings/assistant',
    audiences: ['staff'],
  },
];

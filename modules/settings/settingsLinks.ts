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
  // Finance
  // Payments
  // Documents and imports
  // Messaging and leads
];

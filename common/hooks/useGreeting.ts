import { useTranslation } from 'react-i18next';
import { getFirstName } from '../format/text';
import { useSession } from '../session/useSession';

/** "Good morning, Sofia" */
export function useGreeting(): string {
  const { t } = useTranslation();
  const name = getFirstName(useSession().user.displayName);
  const hour = new Date().getHours();
  if (hour < 12) return t('greeting.morning', { name });
  return t(hour < 18 ? 'greeting.afternoon' : 'greeting.evening', { name });
}

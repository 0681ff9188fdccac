import { useTranslation } from 'react-i18next';
import { getFirstName } from '../format/text';
import { useSession } from '../session/useSession';

/** "Hi, Sofia", which fits on one line beside a Home's logo and two actions. */
export function useGreeting(): string {
  const { t } = useTranslation();
  return t('greeting', { name: getFirstName(useSession().user.displayName) });
}

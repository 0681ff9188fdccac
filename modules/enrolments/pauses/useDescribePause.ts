import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { useFormatter } from '@/common/format/useFormatter';

export function useDescribePause(): (pause: Schemas['Pause']) => string {
  const { t } = useTranslation('pauses');
  const { formatDate, formatDateRange } = useFormatter();
  return ({ startDate, endDate }) =>
    endDate
      ? t('period', { period: formatDateRange(startDate, endDate) })
      : t('openPeriod', { date: formatDate(startDate, 'short') });
}

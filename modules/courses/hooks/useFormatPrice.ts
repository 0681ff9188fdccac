import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { useFormatter } from '@/common/format/useFormatter';

type Price = Pick<Schemas['ClassSummary'], 'billingMode' | 'tuitionAmount'>;

export function useFormatPrice(): (price: Price | null) => string {
  const { t } = useTranslation('courses');
  const { formatMoney } = useFormatter();
  return (price) => {
    if (!price?.tuitionAmount) return t('price.none');
    const amount = formatMoney(price.tuitionAmount);
    return price.billingMode === 'monthly' ? t('price.monthly', { amount }) : amount;
  };
}

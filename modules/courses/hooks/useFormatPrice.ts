import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { useFormatter } from '@/common/format/useFormatter';

type Price = Pick<Schemas['ClassSummary'], 'billingMode' | 'tuitionAmount'>;

export function useFormatPrice(): (price: Price | null, currency?: string) => string {
  const { t } = useTranslation('courses');
  const { formatMoney } = useFormatter();
  return (price, currency) => {
    if (!price?.tuitionAmount) return t('price.none');
    const amount = formatMoney(price.tuitionAmount, { currency });
    return price.billingMode === 'monthly' ? t('price.monthly', { amount }) : amount;
  };
}

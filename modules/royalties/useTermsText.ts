import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';

/** Returns a function that writes terms as "8% royalty · 2% marketing · minimum R$ 600". */
export function useTermsText(): (terms: Schemas['RoyaltyTerms'], currency: string) => string {
  const { t } = useTranslation('royalties');
  const { formatMoney, formatNumber } = useFormatter();
  return ({ royaltyPct, marketingPct, minimumAmount }, currency) =>
    joinDetails(
      t('terms.royalty', { pct: formatNumber(royaltyPct) }),
      marketingPct > 0 && t('terms.marketing', { pct: formatNumber(marketingPct) }),
      Number(minimumAmount) > 0 &&
        t('terms.minimum', { amount: formatMoney(minimumAmount, { currency, isCompact: true }) }),
    );
}

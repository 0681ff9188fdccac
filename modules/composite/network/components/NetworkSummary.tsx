import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Figure } from '@/common/components/content/Figure';
import { Text } from '@/common/components/content/Text';
import { BrandCard } from '@/common/components/layout/Card';
import { joinDetails } from '@/common/format/text';
import { CurrencyChips, findCurrencyTotals } from '@/modules/reports';
import { RoyaltyTotalCard } from '@/modules/royalties';
import { useMetricText } from '@/modules/scorecard';
import type { NetworkView } from '../networkViews';

interface NetworkSummaryProps {
  view: NetworkView;
  metrics: Schemas['ScorecardMetrics'];
  currencies: Schemas['NetworkRoyalties']['currencies'];
}

export function NetworkSummary({ view, metrics, currencies }: NetworkSummaryProps): ReactElement {
  const { t } = useTranslation('scorecard');
  const describeMetric = useMetricText();
  const [currency, setCurrency] = useState<string>();
  const totals = findCurrencyTotals(currencies, currency);

  if (view === 'royalties' && totals) {
    return (
      <>
        <CurrencyChips currencies={currencies} value={totals.currency} onChange={setCurrency} />
        <RoyaltyTotalCard totals={totals} />
      </>
    );
  }
  const name = view === 'retention' ? 'renewal' : 'seats';
  const { valueText, detail, targetText } = describeMetric(metrics, name);
  return (
    <BrandCard>
      <Text variant="secondary" color="onBrandSecondary">
        {t(`metrics.${name}.title`)}
      </Text>
      <Figure value={valueText} color="onBrand" />
      <Text variant="secondary" color="onBrandSecondary">
        {joinDetails(detail, targetText)}
      </Text>
    </BrandCard>
  );
}

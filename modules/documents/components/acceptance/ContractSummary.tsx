import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { Schemas } from '@/common/api/types';
import { Card } from '@/common/components/layout/Card';
import { Toolbar } from '@/common/components/layout/Screen';
import { DetailRow } from '@/common/components/lists/DetailRow';
import { useFormatter } from '@/common/format/useFormatter';
import { useIsNarrowScreen } from '@/common/hooks/useIsNarrowScreen';

const MIN_WINDOW_HEIGHT = 700;

/** The main terms, above the contract's text. A small screen or large text leaves the space to the text. */
export function ContractSummary({
  terms,
  payerName,
}: Pick<Schemas['Contract'], 'terms' | 'payerName'>): ReactElement | null {
  const { t } = useTranslation('documents');
  const { formatDateRange, formatSlots, formatMoney } = useFormatter();
  const isNarrow = useIsNarrowScreen();
  const { height } = useWindowDimensions();
  if (!terms || isNarrow || height < MIN_WINDOW_HEIGHT) return null;
  const { startDate, endDate, slots, total, installmentCount, installmentAmount } = terms;
  const tuition = installmentAmount
    ? `${installmentCount} × ${formatMoney(installmentAmount)}`
    : total && t('terms.total', { total: formatMoney(total), count: installmentCount });
  return (
    <Toolbar>
      <Card>
        <DetailRow label={t('terms.dates')} value={formatDateRange(startDate, endDate)} />
        {slots.length > 0 && <DetailRow label={t('terms.lessons')} value={formatSlots(slots)} />}
        {tuition ? <DetailRow label={t('terms.tuition')} value={tuition} /> : null}
        <DetailRow label={t('terms.payer')} value={payerName} />
      </Card>
    </Toolbar>
  );
}

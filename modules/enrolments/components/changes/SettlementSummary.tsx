import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { Card } from '@/common/components/layout/Card';
import { Column } from '@/common/components/layout/Layout';
import { DetailRow } from '@/common/components/lists/DetailRow';
import { useFormatter } from '@/common/format/useFormatter';
import { isPositiveAmount } from '@/modules/finance';

export function SettlementSummary({ settlement }: { settlement: Schemas['Settlement'] }): ReactElement {
  const { t } = useTranslation('enrolmentChanges');
  const { formatDate, formatMoney, formatNumber, getToday } = useFormatter();
  const {
    settlementMode,
    cancellationFee,
    uninvoicedAmount,
    paidAmount,
    creditAmount,
    reducedAmount,
    lateFee,
    seatFreeOn,
  } = settlement;
  const effects = [
    isPositiveAmount(reducedAmount) && t('settlement.reduced', { amount: formatMoney(reducedAmount) }),
    isPositiveAmount(lateFee) && t('settlement.lateFee', { amount: formatMoney(lateFee) }),
    seatFreeOn > getToday()
      ? t('settlement.seatFreeOn', { date: formatDate(seatFreeOn) })
      : t('settlement.seatFreeNow'),
  ];

  return (
    <Column gap="md">
      <Card>
        <DetailRow
          label={t(`settlement.${settlementMode}`, {
            takenCount: settlement.takenLessonCount,
            count: settlement.lessonCount,
          })}
          value={formatMoney(
            settlementMode === 'prorated' ? settlement.takenLessonsAmount : settlement.chargeAmount,
          )}
        />
        {isPositiveAmount(cancellationFee) && (
          <DetailRow
            label={t('settlement.fee', { percent: formatNumber(settlement.cancellationFeePct) })}
            value={formatMoney(cancellationFee)}
          />
        )}
        {isPositiveAmount(uninvoicedAmount) && !settlement.issuesInvoice && (
          <DetailRow label={t('settlement.uninvoiced')} value={`− ${formatMoney(uninvoicedAmount)}`} />
        )}
        {isPositiveAmount(paidAmount) && (
          <DetailRow label={t('settlement.paid')} value={`− ${formatMoney(paidAmount)}`} />
        )}
        {isPositiveAmount(creditAmount) && (
          <DetailRow label={t('settlement.credit')} value={formatMoney(creditAmount)} valueColor="success" />
        )}
        <DetailRow label={t('settlement.unpaid')} value={formatMoney(settlement.unpaidAmount)} isTotal />
      </Card>
      <Notice message={effects.filter(Boolean).join(' ')} />
    </Column>
  );
}

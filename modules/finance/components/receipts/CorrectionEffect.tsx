import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Text } from '@/common/components/content/Text';
import { DetailRow } from '@/common/components/lists/DetailRow';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { getInstallmentLabel, isPositiveAmount } from '../../invoiceLabels';
import { getShortName } from '../../payerLabels';
import { Panel } from '../Panel';

/** What a correction does to the revenue, to each installment and to the payer's debt. */
export function CorrectionEffect({ effect }: { effect: Schemas['CorrectionPreview'] }): ReactElement {
  const { t } = useTranslation('finance');
  const { formatMoney, formatDate } = useFormatter();
  const { creditAmount, forgivenAmount, reopenedAmount, balance } = effect;
  const studentNames = effect.payments.map(({ studentName }) => studentName);
  return (
    <Panel isPadded>
      {isPositiveAmount(creditAmount) && (
        <DetailRow label={t('payer.credit')} value={formatMoney(`-${creditAmount}`)} />
      )}
      {effect.payments.map((payment) => (
        <DetailRow
          key={payment.id}
          label={joinDetails(
            getShortName(payment.studentName, studentNames),
            getInstallmentLabel({ ...payment, number: payment.installmentNumber }),
          )}
          value={formatMoney(`-${payment.amount}`)}
        />
      ))}
      <DetailRow
        label={t('correction.revenue', { date: formatDate(effect.effectiveOn, 'short') })}
        value={formatMoney(`-${effect.amount}`)}
        isTotal
      />
      {isPositiveAmount(forgivenAmount) && (
        <DetailRow label={t('correction.forgiven')} value={formatMoney(forgivenAmount)} />
      )}
      <DetailRow
        label={t('correction.reopened')}
        value={isPositiveAmount(reopenedAmount) ? formatMoney(reopenedAmount) : t('correction.nothing')}
        isTotal
      />
      {isPositiveAmount(reopenedAmount) && isPositiveAmount(balance.overdueAmount) && (
        <Text variant="secondary" color="error">
          {t(isPositiveAmount(balance.lateFee) ? 'correction.overdueWithFee' : 'correction.overdue', {
            amount: formatMoney(balance.overdueAmount),
            lateFee: formatMoney(balance.lateFee),
          })}
        </Text>
      )}
    </Panel>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Icon } from '@/common/components/content/Icon';
import { Button } from '@/common/components/controls/Button';
import { ListRow } from '@/common/components/lists/ListRow';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useIsNarrowScreen } from '@/common/hooks/useIsNarrowScreen';
import { useShareReceipt } from '../../hooks/useShareReceipt';
import { getDisplayStatus, isPositiveAmount } from '../../invoiceLabels';

const iconByState = {
  paid: { name: 'checkmark-circle', color: 'success' },
  overdue: { name: 'alert-circle', color: 'error' },
  pending: { name: 'time-outline', color: 'secondaryText' },
  cancelled: { name: 'close-circle-outline', color: 'secondaryText' },
} as const;

interface InstallmentRowProps {
  invoice: Schemas['Invoice'];
  installment: Schemas['Installment'];
  /** Without it, a paid installment offers its receipt. */
  action?: ReactNode;
  onPress?(): void;
}

export function InstallmentRow({ invoice, installment, action, onPress }: InstallmentRowProps): ReactElement {
  const { t } = useTranslation('finance');
  const { formatMoney, formatDate } = useFormatter();
  const isNarrow = useIsNarrowScreen();
  const { shareReceipt, isSharing } = useShareReceipt();
  const { status, outstanding, lastPaymentId, paidAmount, dueDate } = installment;
  const { currency } = invoice;
  const state = outstanding || status === 'paid' ? status : 'cancelled';

  const labelByState = {
    paid: isPositiveAmount(installment.amount)
      ? t('installment.paidOn', { date: formatDate(installment.paidOn ?? dueDate, 'short') })
      : t('correction.forgiven'),
    overdue: t('daysOverdue', { count: installment.daysOverdue }),
    pending: t('installment.dueOn', { date: formatDate(dueDate, 'short') }),
    cancelled: t(`status.${getDisplayStatus(invoice)}`),
  };
  const position = t('installment.position', {
    number: installment.number,
    total: invoice.installments.length,
  });
  const isPartlyPaid = status !== 'paid' && isPositiveAmount(paidAmount);

  const receiptButton = status === 'paid' && lastPaymentId !== null && (
    <Button
      label={t('receipt.label')}
      accessibilityLabel={joinDetails(t('receipt.label'), position)}
      variant="text"
      size="small"
      needsConnection
      isLoading={isSharing}
      onPress={() => shareReceipt(lastPaymentId, invoice.studentName)}
    />
  );

  return (
    <ListRow
      title={formatMoney(outstanding ? installment.amountDue : installment.amount, { currency })}
      isTitleAmount
      titleColor={state === 'cancelled' ? 'secondaryText' : 'text'}
      subtitle={joinDetails(
        state !== 'overdue' && position,
        labelByState[state],
        isPartlyPaid && t('installment.partlyPaid', { amount: formatMoney(paidAmount, { currency }) }),
      )}
      subtitleColor={state === 'overdue' ? 'error' : undefined}
      lineCount={4}
      leading={!isNarrow && <Icon size="lg" {...iconByState[state]} />}
      action={action || receiptButton}
      onPress={onPress}
    />
  );
}

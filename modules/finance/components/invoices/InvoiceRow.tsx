import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Avatar } from '@/common/components/content/Avatar';
import { ListRow } from '@/common/components/lists/ListRow';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useIsNarrowScreen } from '@/common/hooks/useIsNarrowScreen';
import { findNextInstallment, getDisplayStatus } from '../../invoiceLabels';
import { RowAmount } from '../RowAmount';

const amountColorByStatus = {
  open: 'text',
  partial: 'text',
  paid: 'success',
  cancelled: 'secondaryText',
} as const;

/** Shows what is overdue, else what is still to pay, else the total. */
export function InvoiceRow({
  invoice,
  onPress,
}: {
  invoice: Schemas['Invoice'];
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation('finance');
  const { formatDate } = useFormatter();
  const isNarrow = useIsNarrowScreen();
  const { currency, status } = invoice;
  const nextInstallment = findNextInstallment(invoice);
  const dateLabel = nextInstallment
    ? t('installment.dueOn', { date: formatDate(nextInstallment.dueDate, 'short') })
    : formatDate(invoice.issuedOn, 'short');

  const trailing =
    nextInstallment?.status === 'overdue' ? (
      <RowAmount amount={invoice.overdueAmount} currency={currency} color="error" caption={t('overdue')} />
    ) : (
      <RowAmount
        amount={nextInstallment ? invoice.amountDue : invoice.total}
        currency={currency}
        color={amountColorByStatus[status]}
        caption={t(`status.${getDisplayStatus(invoice)}`)}
      />
    );

  return (
    <ListRow
      title={invoice.studentName}
      subtitle={joinDetails(t(`kind.${invoice.kind}`), dateLabel)}
      lineCount={2}
      leading={!isNarrow && <Avatar name={invoice.studentName} />}
      trailing={trailing}
      onPress={onPress}
    />
  );
}

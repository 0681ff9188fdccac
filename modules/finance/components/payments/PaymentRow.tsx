import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { ListRow } from '@/common/components/lists/ListRow';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useIsNarrowScreen } from '@/common/hooks/useIsNarrowScreen';
import { iconByPaymentMethod, isPositiveAmount } from '../../invoiceLabels';
import { RowAmount } from '../RowAmount';

interface PaymentRowProps {
  payment: Schemas['Payment'];
  /** The student in a day's list, or the date in an invoice's. */
  title: string;
  onPress(): void;
}

export function PaymentRow({ payment, title, onPress }: PaymentRowProps): ReactElement {
  const { t } = useTranslation('finance');
  const { formatMoney } = useFormatter();
  const isNarrow = useIsNarrowScreen();
  const { amount, currency, method, isReversed, lateFeeAmount } = payment;
  const methodLabel = t(`method.${method}`);

  if (payment.reversesPaymentId) {
    return (
      <ListRow
        title={title}
        subtitle={joinDetails(methodLabel, payment.reversalReason)}
        lineCount={2}
        leading={!isNarrow && <IconTile icon="arrow-undo-outline" tone="error" />}
        trailing={
          <RowAmount amount={amount} currency={currency} color="error" caption={t('reversal.label')} />
        }
        onPress={onPress}
      />
    );
  }

  const feeCaption = isPositiveAmount(lateFeeAmount)
    ? t('payment.includesFee', { amount: formatMoney(lateFeeAmount, { currency }) })
    : undefined;
  return (
    <ListRow
      title={title}
      subtitle={joinDetails(methodLabel, t('receipt.numbered', { number: payment.receiptNumber }))}
      lineCount={2}
      leading={
        !isNarrow && <IconTile icon={iconByPaymentMethod[method]} tone={isReversed ? 'neutral' : 'success'} />
      }
      trailing={
        <RowAmount
          amount={amount}
          currency={currency}
          color={isReversed ? 'secondaryText' : 'text'}
          caption={isReversed ? t('reversal.reversed') : feeCaption}
        />
      }
      onPress={onPress}
    />
  );
}

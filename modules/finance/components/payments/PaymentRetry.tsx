import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Figure } from '@/common/components/content/Figure';
import { IconTile } from '@/common/components/content/IconTile';
import { Text } from '@/common/components/content/Text';
import { Button } from '@/common/components/controls/Button';
import { Column } from '@/common/components/layout/Layout';
import { getErrorMessage } from '@/common/feedback/getErrorMessage';
import { useFormatter } from '@/common/format/useFormatter';
import type { UnconfirmedPayment } from '../../hooks/usePaymentForm';

interface PaymentRetryProps {
  payment: UnconfirmedPayment;
  currency: string | undefined;
}

/** Replaces the payment's fields until the server says whether it recorded the payment. */
export function PaymentRetry({ payment, currency }: PaymentRetryProps): ReactElement {
  const { t } = useTranslation('finance');
  const { formatMoney } = useFormatter();
  const amount = formatMoney(payment.amount, { currency });
  return (
    <>
      <Column align="center" gap="sm" role="alert">
        <IconTile icon="help-outline" tone="warning" size="large" />
        <Figure value={amount} />
        <Text variant="detail" color="secondaryText" align="center">
          {payment.error ? getErrorMessage(payment.error) : t('payment.confirming')}
        </Text>
      </Column>
      <Button label={t('payment.submit', { amount })} isLoading={!payment.error} onPress={payment.retry} />
    </>
  );
}

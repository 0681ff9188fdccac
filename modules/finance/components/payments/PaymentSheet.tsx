import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Figure } from '@/common/components/content/Figure';
import { IconTile } from '@/common/components/content/IconTile';
import { Text } from '@/common/components/content/Text';
import { Button } from '@/common/components/controls/Button';
import { Column, Row } from '@/common/components/layout/Layout';
import { closeSheetThen } from '@/common/components/sheets/ActionSheet';
import { Sheet } from '@/common/components/sheets/Sheet';
import { hasContent, QueryFallback } from '@/common/feedback/QueryView';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { FormFooter } from '@/common/forms/FormScreen';
import { useConfirmDiscard } from '@/common/forms/useDiscardGuard';
import { usePaymentForm, type PaymentTarget } from '../../hooks/usePaymentForm';
import { useShareReceiptPdf } from '../../hooks/useShareReceiptPdf';
import { isPositiveAmount } from '../../invoiceLabels';
import { PaymentFields } from './PaymentFields';
import { PaymentRetry } from './PaymentRetry';

interface PaymentConfirmationProps {
  receipt: Schemas['Receipt'];
  onClose(): void;
}

function PaymentConfirmation({ receipt, onClose }: PaymentConfirmationProps): ReactElement {
  const { t } = useTranslation(['finance', 'common']);
  const { formatMoney } = useFormatter();
  const { shareReceiptPdf } = useShareReceiptPdf();
  return (
    <>
      <Column align="center" gap="sm" role="alert">
        <IconTile icon="checkmark" tone="success" size="large" />
        <Figure value={formatMoney(receipt.amount, { currency: receipt.currency })} />
        <Text variant="detail" color="secondaryText">
          {joinDetails(
            t(`method.${receipt.method}`),
            t('receipt.numbered', { number: receipt.number }),
            isPositiveAmount(receipt.creditAmount) &&
              t('payer.creditAmount', { amount: formatMoney(receipt.creditAmount) }),
          )}
        </Text>
      </Column>
      <Row gap="sm" wraps>
        <Button
          label={t('receipt.share')}
          icon="share-outline"
          variant="tonal"
          grows
          needsConnection
          onPress={() => closeSheetThen(onClose, () => shareReceiptPdf(receipt))}
        />
        <Button label={t('common:done')} grows onPress={onClose} />
      </Row>
    </>
  );
}

/** Records one amount from one payer, prefilled with the amount due, then offers its receipt. */
export function PaymentSheet({ onClose, ...target }: PaymentTarget & { onClose(): void }): ReactElement {
  const { t } = useTranslation('finance');
  const { formatMoney } = useFormatter();
  const confirmDiscard = useConfirmDiscard();
  const paymentForm = usePaymentForm(target);
  const {
    form,
    amount,
    receipt,
    unconfirmed,
    debt: { query },
  } = paymentForm;

  // Every state returns a Sheet at the root, so the same modal stays presented throughout.
  if (receipt) {
    return (
      <Sheet title={t('payment.recorded')} subtitle={receipt.payerName} onClose={onClose}>
        <PaymentConfirmation receipt={receipt} onClose={onClose} />
      </Sheet>
    );
  }
  if (unconfirmed) {
    return (
      <Sheet title={t('payment.unconfirmed')} subtitle={query.data?.payerName} onClose={onClose}>
        <PaymentRetry payment={unconfirmed} currency={query.data?.currency} />
      </Sheet>
    );
  }
  if (!hasContent(query)) {
    return (
      <Sheet title={t('payment.record')} onClose={onClose}>
        <QueryFallback query={query} skeleton={['card', 3]} />
      </Sheet>
    );
  }

  const { payerName, currency } = query.data;
  return (
    <Sheet
      title={t('payment.record')}
      subtitle={payerName}
      onClose={onClose}
      confirmClose={form.hasUnsavedChanges ? confirmDiscard : undefined}
      footer={
        <FormFooter
          form={form}
          submitLabel={
            amount ? t('payment.submit', { amount: formatMoney(amount, { currency }) }) : t('payment.record')
          }
          isSubmitDisabled={!paymentForm.isEffectShown}
          needsConnection
        />
      }
    >
      <PaymentFields target={target} paymentForm={paymentForm} debt={query.data} />
    </Sheet>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '@/common/api/ApiError';
import type { Schemas } from '@/common/api/types';
import { Figure } from '@/common/components/content/Figure';
import { IconTile } from '@/common/components/content/IconTile';
import { Notice } from '@/common/components/content/Notice';
import { Text } from '@/common/components/content/Text';
import { Button } from '@/common/components/controls/Button';
import { Column, Row } from '@/common/components/layout/Layout';
import { closeSheetThen } from '@/common/components/sheets/ActionSheet';
import { Sheet } from '@/common/components/sheets/Sheet';
import { getErrorMessage } from '@/common/feedback/getErrorMessage';
import { hasContent, QueryFallback } from '@/common/feedback/QueryView';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { FormFooter } from '@/common/forms/FormScreen';
import { useConfirmDiscard } from '@/common/forms/useDiscardGuard';
import { usePaymentForm, type PaymentTarget } from '../../hooks/usePaymentForm';
import { useShareReceipt } from '../../hooks/useShareReceipt';
import { getSelectionLabel } from '../../invoiceLabels';
import { PaymentFields } from './PaymentFields';
import { PaymentRetry } from './PaymentRetry';

interface PaymentConfirmationProps {
  payment: Schemas['Payment'];
  amount: string;
  onClose(): void;
}

function PaymentConfirmation({ payment, amount, onClose }: PaymentConfirmationProps): ReactElement {
  const { t } = useTranslation(['finance', 'common']);
  const { formatMoney } = useFormatter();
  const { shareReceipt } = useShareReceipt();
  return (
    <>
      <Column align="center" gap="sm" role="alert">
        <IconTile icon="checkmark" tone="success" size="large" />
        <Figure value={formatMoney(amount, { currency: payment.currency })} />
        <Text variant="detail" color="secondaryText">
          {joinDetails(
            t(`method.${payment.method}`),
            t('receipt.numbered', { number: payment.receiptNumber }),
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
          onPress={() => closeSheetThen(onClose, () => shareReceipt(payment.id, payment.studentName))}
        />
        <Button label={t('common:done')} grows onPress={onClose} />
      </Row>
    </>
  );
}

/** Records a payment, prefilled with the amount due, then offers its receipt. */
export function PaymentSheet({ onClose, ...target }: PaymentTarget & { onClose(): void }): ReactElement {
  const { t } = useTranslation('finance');
  const { formatMoney } = useFormatter();
  const confirmDiscard = useConfirmDiscard();
  const paymentForm = usePaymentForm(target);
  const {
    form,
    amount,
    result,
    unconfirmed,
    debt: { query },
  } = paymentForm;

  // Every state returns a Sheet at the root, so the same modal stays presented throughout.
  if (result) {
    return (
      <Sheet title={t('payment.recorded')} subtitle={result.payment.studentName} onClose={onClose}>
        <PaymentConfirmation {...result} onClose={onClose} />
      </Sheet>
    );
  }
  if (unconfirmed) {
    return (
      <Sheet title={t('payment.unconfirmed')} subtitle={query.data?.studentName} onClose={onClose}>
        <PaymentRetry payment={unconfirmed} currency={query.data?.currency} />
      </Sheet>
    );
  }
  if (!hasContent(query)) {
    const isRefused = query.error instanceof ApiError && query.error.status === 409;
    return (
      <Sheet title={t('payment.record')} onClose={onClose}>
        {isRefused ? (
          <Notice message={getErrorMessage(query.error)} />
        ) : (
          <QueryFallback query={query} skeleton={['card', 3]} />
        )}
      </Sheet>
    );
  }

  const { studentName, currency } = query.data;
  return (
    <Sheet
      title={t('payment.record')}
      subtitle={joinDetails(studentName, getSelectionLabel(query.data))}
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
      <PaymentFields paymentForm={paymentForm} debt={query.data} />
    </Sheet>
  );
}

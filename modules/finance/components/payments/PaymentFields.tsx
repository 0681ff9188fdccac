import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { Text } from '@/common/components/content/Text';
import { Column, Row } from '@/common/components/layout/Layout';
import { getFieldErrorMessage } from '@/common/feedback/getErrorMessage';
import { useFormatter } from '@/common/format/useFormatter';
import { MoneyField } from '@/common/forms/TextField';
import { usePermissions } from '@/common/session/usePermissions';
import type { PaymentForm, PaymentTarget } from '../../hooks/usePaymentForm';
import { isPositiveAmount } from '../../invoiceLabels';
import { DateButton } from '../DateButton';
import { PendingPayments } from '../notices/PendingPayments';
import { Panel } from '../Panel';
import { InstallmentChecklist } from '../payers/InstallmentChecklist';
import { PreviewView } from '../PreviewView';
import { PaymentEffect } from './PaymentEffect';
import { PaymentMethodField } from './PaymentMethodField';

interface PaymentFieldsProps {
  target: PaymentTarget;
  paymentForm: PaymentForm;
  debt: Schemas['ReceiptPreview'];
}

export function PaymentFields({ target, paymentForm, debt }: PaymentFieldsProps): ReactElement {
  const { t } = useTranslation('finance');
  const { formatDecimalInput } = useFormatter();
  const [isDateRefused, setIsDateRefused] = useState(false);
  const { hasPermission } = usePermissions();
  const { form, effect, installmentIds } = paymentForm;
  const isSelectionStale = installmentIds.some((id) => !debt.installments.some((row) => row.id === id));

  function selectDate(date: string): void {
    setIsDateRefused(date > debt.today);
    if (date <= debt.today) paymentForm.setReceivedOn(date);
  }

  const waiveAction = hasPermission('debts.reduce') &&
    isPositiveAmount(debt.lateFee) && {
      label: t('payment.waiveFee'),
      onPress: () =>
        form.setValue('amount', formatDecimalInput(debt.unpaidAmount), {
          shouldDirty: true,
          shouldValidate: true,
        }),
    };

  return (
    <>
      <PendingPayments payerId={target.payerId} />
      {isSelectionStale && <Notice tone="warning" message={t('payment.staleSelection')} />}
      {debt.installments.length > 0 && (
        <Panel>
          <InstallmentChecklist
            payerId={target.payerId}
            installments={debt.installments}
            initialVisibleIds={target.installmentIds}
            selectedIds={installmentIds}
            onChange={paymentForm.setInstallmentIds}
          />
        </Panel>
      )}
      <MoneyField
        control={form.control}
        name="amount"
        label={t('payment.amount')}
        labelAction={waiveAction}
        currency={debt.currency}
        isLarge
        enterKeyHint="done"
      />
      {effect ? (
        <PreviewView preview={effect}>{(data) => <PaymentEffect effect={data} />}</PreviewView>
      ) : (
        <PaymentEffect effect={debt} />
      )}
      <Column gap="xs">
        <PaymentMethodField control={form.control} name="method" label={t('payment.method')} />
        <Row justify="space-between">
          <Text variant="detail" color="secondaryText">
            {t('payment.receivedOn')}
          </Text>
          <DateButton
            label={t('payment.receivedOn')}
            date={paymentForm.receivedOn ?? debt.today}
            onChange={selectDate}
          />
        </Row>
        {isDateRefused && <Notice tone="error" message={getFieldErrorMessage('future_date')} />}
      </Column>
    </>
  );
}

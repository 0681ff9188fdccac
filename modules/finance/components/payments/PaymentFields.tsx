import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { Text } from '@/common/components/content/Text';
import { Column, Row } from '@/common/components/layout/Layout';
import { getFieldErrorMessage } from '@/common/feedback/getErrorMessage';
import { useFormatter } from '@/common/format/useFormatter';
import { ChoiceField } from '@/common/forms/ChoiceField';
import { MoneyField } from '@/common/forms/TextField';
import type { PaymentForm } from '../../hooks/usePaymentForm';
import { iconByPaymentMethod, isPositiveAmount } from '../../invoiceLabels';
import { deskPaymentMethods } from '../../validation/paymentForm';
import { DateButton } from '../DateButton';
import { PaymentBreakdown } from './PaymentBreakdown';

function PartialPaymentNotice({ effect }: { effect: Schemas['PaymentPreview'] }): ReactElement {
  const { t } = useTranslation('finance');
  const { formatMoney } = useFormatter();
  const { currency, waivedLateFee, remainingAmount } = effect;
  const waivesFee = isPositiveAmount(waivedLateFee);
  const sentences = [
    waivesFee && t('payment.feeWaived', { amount: formatMoney(waivedLateFee, { currency }) }),
    isPositiveAmount(remainingAmount) &&
      t('payment.remaining', { amount: formatMoney(remainingAmount, { currency }) }),
  ];
  return <Notice tone={waivesFee ? 'warning' : 'info'} message={sentences.filter(Boolean).join(' ')} />;
}

export function PaymentFields({
  paymentForm,
  debt,
}: {
  paymentForm: PaymentForm;
  debt: Schemas['PaymentPreview'];
}): ReactElement {
  const { t } = useTranslation('finance');
  const { formatDecimalInput } = useFormatter();
  const [isDateRefused, setIsDateRefused] = useState(false);
  const { form, partialEffect } = paymentForm;

  function selectDate(date: string): void {
    setIsDateRefused(date > debt.today);
    if (date <= debt.today) paymentForm.setReceivedOn(date);
  }

  const waiveAction = isPositiveAmount(debt.lateFee) && {
    label: t('payment.waiveFee'),
    onPress: () =>
      form.setValue('amount', formatDecimalInput(debt.unpaidAmount), {
        shouldDirty: true,
        shouldValidate: true,
      }),
  };

  return (
    <>
      <PaymentBreakdown debt={debt} selection={paymentForm.selection} />
      <MoneyField
        control={form.control}
        name="amount"
        label={t('payment.amount')}
        labelAction={waiveAction}
        currency={debt.currency}
        isLarge
        enterKeyHint="done"
      />
      {partialEffect && <PartialPaymentNotice effect={partialEffect} />}
      <Column gap="xs">
        <ChoiceField
          control={form.control}
          name="method"
          label={t('payment.method')}
          options={deskPaymentMethods.map((value) => ({
            value,
            label: t(`method.${value}`),
            icon: iconByPaymentMethod[value],
          }))}
        />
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

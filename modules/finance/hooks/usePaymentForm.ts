import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { isOutcomeUnknown } from '@/common/api/ApiError';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiPreview, type ApiPreview } from '@/common/api/hooks/useApiPreview';
import type { Schemas } from '@/common/api/types';
import { getErrorMessage } from '@/common/feedback/getErrorMessage';
import { playSuccessHaptic } from '@/common/feedback/haptics';
import { useFormatter } from '@/common/format/useFormatter';
import { useAppForm, type AppForm } from '@/common/forms/useAppForm';
import { isPositiveAmount } from '../invoiceLabels';
import { paymentSchema, type PaymentValues } from '../validation/paymentForm';
import { useLockedPeriodOffer } from './useLockedPeriodOffer';

export interface PaymentTarget {
  payerId: string;
  /** The payer's installments that are selected from the start. */
  installmentIds: string[];
}

export interface UnconfirmedPayment {
  amount: string;
  /** Null while the request is being repeated. */
  error: Error | null;
  /** Repeats the request without validating it, because the amount due may already reflect it. */
  retry(): void;
}

export interface PaymentForm {
  form: AppForm<PaymentValues, PaymentValues>;
  /** What the selected installments owe on receivedOn. */
  debt: ApiPreview<Schemas['ReceiptPreview']>;
  /** What the typed amount would do. Undefined when it is the amount due. */
  effect: ApiPreview<Schemas['ReceiptPreview']> | undefined;
  /** False while the figures on screen do not yet describe the input. */
  isEffectShown: boolean;
  /** The typed amount as a decimal string, or undefined while it is not valid. */
  amount: string | undefined;
  receivedOn: string | undefined;
  setReceivedOn(date: string): void;
  installmentIds: string[];
  setInstallmentIds(installmentIds: string[]): void;
  /** Set while the last request may or may not have recorded the payment. */
  unconfirmed: UnconfirmedPayment | undefined;
  /** Set once the payment is recorded. */
  receipt: Schemas['Receipt'] | undefined;
}

export function usePaymentForm(target: PaymentTarget): PaymentForm {
  const { formatDecimalInput } = useFormatter();
  const [installmentIds, setInstallmentIds] = useState(target.installmentIds);
  const [receivedOn, setReceivedOn] = useState<string>();
  const debtInput = { payerId: target.payerId, installmentIds, receivedOn };

  const [isUnconfirmed, setIsUnconfirmed] = useState(false);
  const recordReceipt = useApiMutation('post', '/receipts', {
    onSuccess: playSuccessHaptic,
    onSettled: (_receipt, error) => setIsUnconfirmed(isOutcomeUnknown(error)),
  });
  const debt = useApiPreview('/receipts/preview', recordReceipt.isSuccess ? null : { body: debtInput });
  const amountDue = debt.query.data?.amountDue;
  const offerOpenDate = useLockedPeriodOffer('receipt');
  const form = useAppForm({
    schema: paymentSchema,
    defaultValues: { amount: '', method: 'cash' },
    onSubmit(values) {
      const body = { ...debtInput, ...values, expectedAmount: amountDue };
      return recordReceipt.mutateAsync({ body }).catch(async (error: unknown) => {
        await offerOpenDate(error);
        return recordReceipt.mutateAsync({ body: { ...body, deferIfLocked: true } });
      });
    },
  });

  // The field follows the amount due until the user edits it.
  const { getFieldState, resetField } = form;
  useEffect(() => {
    if (amountDue === undefined || getFieldState('amount').isDirty) return;
    resetField('amount', { defaultValue: isPositiveAmount(amountDue) ? formatDecimalInput(amountDue) : '' });
  }, [amountDue, formatDecimalInput, getFieldState, resetField]);

  const amount = paymentSchema.safeParse(useWatch({ control: form.control })).data?.amount;
  const isOtherAmount = amount !== undefined && Number(amount) !== Number(amountDue);
  const effect = useApiPreview(
    '/receipts/preview',
    isOtherAmount && !recordReceipt.isSuccess ? { body: { ...debtInput, amount } } : null,
  );

  const { variables: sentInput, error } = recordReceipt;

  return {
    // A retry bypasses the form, so the latest failure is the mutation's.
    form: { ...form, errorMessage: form.errorMessage && error ? getErrorMessage(error) : undefined },
    debt,
    effect: isOtherAmount ? effect : undefined,
    isEffectShown: debt.isCurrent && (!isOtherAmount || effect.isCurrent),
    amount,
    receivedOn,
    setReceivedOn,
    installmentIds,
    setInstallmentIds,
    unconfirmed:
      isUnconfirmed && sentInput
        ? { amount: sentInput.body.amount, error, retry: () => recordReceipt.mutate(sentInput) }
        : undefined,
    receipt: recordReceipt.data,
  };
}

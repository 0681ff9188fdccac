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
import { createPaymentSchema, type DeskPaymentMethod, type PaymentValues } from '../validation/paymentForm';
import { useInstallmentSelection, type InstallmentSelection } from './useInstallmentSelection';

const PREVIEW_PATH = '/installments/{id}/payment-preview';

export interface PaymentTarget {
  /** The installments of one student that are selected from the start. */
  installmentIds: string[];
  /** Defaults to cash. */
  method?: DeskPaymentMethod;
  /** Defaults to the unit's today. */
  receivedOn?: string;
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
  debt: ApiPreview<Schemas['PaymentPreview']>;
  /** What the typed amount would waive and leave. Undefined for a full payment, and while it loads. */
  partialEffect: Schemas['PaymentPreview'] | undefined;
  /** False while the figures on screen do not yet describe the input. */
  isEffectShown: boolean;
  /** The typed amount as a decimal string, or undefined while it is not valid. */
  amount: string | undefined;
  receivedOn: string | undefined;
  setReceivedOn(date: string): void;
  selection: InstallmentSelection;
  /** Set while the last request may or may not have recorded the payment. */
  unconfirmed: UnconfirmedPayment | undefined;
  /** Set once the payment is recorded. `amount` is the total over all its installments. */
  result: { payment: Schemas['Payment']; amount: string } | undefined;
}

export function usePaymentForm(target: PaymentTarget): PaymentForm {
  const { formatDecimalInput } = useFormatter();
  const selection = useInstallmentSelection(target.installmentIds);
  const [receivedOn, setReceivedOn] = useState(target.receivedOn);
  const { path, additionalInstallmentIds } = selection;
  const debtInput = { additionalInstallmentIds, receivedOn };

  const [isUnconfirmed, setIsUnconfirmed] = useState(false);
  const recordPayment = useApiMutation('post', '/installments/{id}/payments', {
    onSuccess: playSuccessHaptic,
    onSettled: (_payment, error) => setIsUnconfirmed(isOutcomeUnknown(error)),
  });
  const debt = useApiPreview(PREVIEW_PATH, recordPayment.isSuccess ? null : { path, body: debtInput });
  const amountDue = debt.query.data?.amountDue;
  const schema = createPaymentSchema(debt.query.data);
  const form = useAppForm({
    schema,
    defaultValues: { amount: '', method: target.method ?? 'cash' },
    onSubmit: (values) => recordPayment.mutateAsync({ path, body: { ...debtInput, ...values } }),
  });

  // The field follows the amount due until the user edits it.
  const { getFieldState, resetField } = form;
  useEffect(() => {
    if (amountDue === undefined || getFieldState('amount').isDirty) return;
    resetField('amount', { defaultValue: formatDecimalInput(amountDue) });
  }, [amountDue, formatDecimalInput, getFieldState, resetField]);

  const amount = schema.safeParse(useWatch({ control: form.control })).data?.amount;
  const isPartial = !recordPayment.isSuccess && Number(amount) < Number(amountDue);
  const effect = useApiPreview(PREVIEW_PATH, isPartial ? { path, body: { ...debtInput, amount } } : null);

  const { variables: sentInput, error } = recordPayment;

  return {
    // A retry bypasses the form, so the latest failure is the mutation's.
    form: { ...form, errorMessage: form.errorMessage && error ? getErrorMessage(error) : undefined },
    debt,
    partialEffect: isPartial && effect.isCurrent ? effect.query.data : undefined,
    isEffectShown: debt.isCurrent && (!isPartial || effect.isCurrent || effect.query.isError),
    amount,
    receivedOn,
    setReceivedOn,
    selection,
    unconfirmed:
      isUnconfirmed && sentInput
        ? { amount: sentInput.body.amount, error, retry: () => recordPayment.mutate(sentInput) }
        : undefined,
    result: recordPayment.isSuccess
      ? { payment: recordPayment.data, amount: recordPayment.variables.body.amount }
      : undefined,
  };
}

import { useState } from 'react';
import { useApiPreview, type ApiPreview } from '@/common/api/hooks/useApiPreview';
import type { ApiInput, Schemas } from '@/common/api/types';
import { isPositiveAmount } from '@/modules/finance';
import type { PaymentChoice } from '../components/FirstPayment';

type EnrolmentInput = ApiInput<'post', '/enrolments'>['body'];

interface FirstPaymentState {
  choice: PaymentChoice;
  setChoice(choice: PaymentChoice): void;
  /** Null until a method is chosen. */
  preview: ApiPreview<Schemas['FirstPayment']> | null;
  /** True while a method is chosen and its amount is not known. */
  isPending: boolean;
  /** Undefined when the enrolment takes no payment. */
  input: { method: Schemas['PaymentMethod']; expectedAmount: string } | undefined;
}

/** The optional first payment of one enrolment. `enrolment` is null while it is incomplete or charges nothing. */
export function useFirstPayment(enrolment: EnrolmentInput | null): FirstPaymentState {
  const [choice, setChoice] = useState<PaymentChoice>('later');
  const isPaying = enrolment !== null && choice !== 'later';
  const preview = useApiPreview('/enrolments/first-payment-preview', isPaying ? { body: enrolment } : null);
  const amountDue = preview.isCurrent ? preview.query.data?.amountDue : undefined;
  return {
    choice,
    setChoice,
    preview: isPaying ? preview : null,
    isPending: isPaying && amountDue === undefined,
    input:
      isPaying && amountDue && isPositiveAmount(amountDue)
        ? { method: choice, expectedAmount: amountDue }
        : undefined,
  };
}

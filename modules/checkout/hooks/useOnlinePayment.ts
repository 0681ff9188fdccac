import { hasErrorCode, isOutcomeUnknown } from '@/common/api/ApiError';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { playSuccessHaptic } from '@/common/feedback/haptics';
import type { InstallmentSelection } from '../installmentSelection';

type ClosedState = 'alreadyPaid' | 'cancelled' | 'inProgress';
export type PaymentOutcome = Schemas['ChargeOutcome']['outcome'] | ClosedState;

export interface OnlinePayment {
  /** Charges `expectedAmount`, or nothing if the amount due differs. */
  pay(expectedAmount: string): void;
  /** Repeats the last request, to learn its outcome. */
  checkOutcome(): void;
  isConfirming: boolean;
  outcome: PaymentOutcome | undefined;
  charge: Schemas['ChargeOutcome'] | undefined;
  /** The server's reason for not attempting the charge. */
  refusal: Error | null;
  reset(): void;
}

/** Why there is nothing to pay, when `error` says so. */
export function toClosedState(error: Error | null): ClosedState | undefined {
  if (hasErrorCode(error, 'installment_paid')) return 'alreadyPaid';
  if (hasErrorCode(error, 'payment_in_progress')) return 'inProgress';
  return hasErrorCode(error, 'invoice_cancelled') ? 'cancelled' : undefined;
}

/** Unless the server refused the request, the charge may have gone through. */
function toOutcome(error: Error): PaymentOutcome | undefined {
  return isOutcomeUnknown(error) ? 'unknown' : toClosedState(error);
}

export function useOnlinePayment({ path, additionalInstallmentIds }: InstallmentSelection): OnlinePayment {
  const { mutate, isPending, data, variables, error, reset } = useApiMutation(
    'post',
    '/installments/{id}/pay',
    {
      onSuccess: ({ outcome }) => outcome === 'paid' && playSuccessHaptic(),
    },
  );
  const outcome = error ? toOutcome(error) : data?.outcome;
  return {
    pay: (expectedAmount) => mutate({ path, body: { additionalInstallmentIds, expectedAmount } }),
    checkOutcome: () => variables && mutate(variables),
    isConfirming: isPending,
    outcome,
    charge: data,
    refusal: outcome ? null : error,
    reset,
  };
}

import { ApiError, hasErrorCode } from '@/common/api/ApiError';
import type { Schemas } from '@/common/api/types';
import { useApiMutation } from '@/common/api/useApiMutation';
import { playSuccessHaptic } from '@/common/feedback/haptics';

export type PaymentOutcome = Schemas['ChargeOutcome']['outcome'] | 'alreadyPaid';

export interface OnlinePayment {
  pay(): void;
  isConfirming: boolean;
  outcome: PaymentOutcome | undefined;
  charge: Schemas['ChargeOutcome'] | undefined;
  /** The server's reason for not attempting the charge. */
  refusal: Error | null;
  reset(): void;
}

/** Unless the server refused the request, the charge may have gone through. */
function toOutcome(error: Error): PaymentOutcome | undefined {
  if (hasErrorCode(error, 'installment_paid')) return 'alreadyPaid';
  const isRefusal = error instanceof ApiError && error.status >= 400 && error.status < 500;
  return isRefusal ? undefined : 'unknown';
}

export function useOnlinePayment(installmentId: string): OnlinePayment {
  const { mutate, isPending, data, error, reset } = useApiMutation('post', '/installments/{id}/pay', {
    onSuccess: ({ outcome }) => outcome === 'paid' && playSuccessHaptic(),
  });
  const outcome = error ? toOutcome(error) : data?.outcome;
  return {
    pay: () => mutate({ path: { id: installmentId } }),
    isConfirming: isPending,
    outcome,
    charge: data,
    refusal: outcome ? null : error,
    reset,
  };
}

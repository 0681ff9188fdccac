import type { Schemas } from '@/common/api/types';
import { useSession } from '@/common/session/useSession';
import { deskPaymentMethods } from '../validation/paymentForm';

/** Pix exists only in reais. */
export function useDeskPaymentMethods(): Schemas['PaymentMethod'][] {
  const { currency } = useSession().user.unit;
  return deskPaymentMethods.filter((method) => method !== 'pix' || currency === 'BRL');
}

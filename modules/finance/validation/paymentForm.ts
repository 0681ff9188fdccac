import { z } from 'zod';
import type { Schemas } from '@/common/api/types';
import { requireAmount } from '@/common/forms/validation';

/** The methods that staff take. Online payments come from the portal. */
export const deskPaymentMethods = ['cash', 'transfer', 'card'] as const;
export type DeskPaymentMethod = (typeof deskPaymentMethods)[number];

export interface PaymentValues {
  amount: string;
  method: DeskPaymentMethod;
}

export function createPaymentSchema(
  debt: Pick<Schemas['PaymentPreview'], 'currency' | 'amountDue'> | undefined,
): z.ZodType<PaymentValues, PaymentValues> {
  return z.object({
    amount: requireAmount({ currency: debt?.currency }).refine(
      (amount) => !debt || Number(amount) <= Number(debt.amountDue),
      'exceeds_amount_due',
    ),
    method: z.enum(deskPaymentMethods),
  });
}

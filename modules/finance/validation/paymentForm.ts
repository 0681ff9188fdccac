import { z } from 'zod';
import { requireAmount } from '@/common/forms/validation';

/** The methods that staff take. Online payments come from the portal. */
export const deskPaymentMethods = ['cash', 'pix', 'card', 'transfer'] as const;

export const paymentSchema = z.object({ amount: requireAmount(), method: z.enum(deskPaymentMethods) });
export type PaymentValues = z.output<typeof paymentSchema>;

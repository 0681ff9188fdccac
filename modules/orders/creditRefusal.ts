import { z } from 'zod';
import { hasErrorCode } from '@/common/api/ApiError';
import type { Schemas } from '@/common/api/types';

export type CreditRefusal = Schemas['CreditRefusal'];

const creditRefusalSchema: z.ZodType<CreditRefusal> = z.object({
  orderId: z.string(),
  orderNumber: z.number(),
  unitId: z.string(),
  unitName: z.string(),
  currency: z.string(),
  total: z.string(),
  creditBalance: z.string(),
  shortfallAmount: z.string(),
});

/** The details of a confirmation that was refused for insufficient credit. */
export function readCreditRefusal(error: unknown): CreditRefusal | undefined {
  return hasErrorCode(error, 'insufficient_credit')
    ? creditRefusalSchema.safeParse(error.details).data
    : undefined;
}

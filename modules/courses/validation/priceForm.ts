import { z } from 'zod';
import type { ApiInput } from '@/common/api/types';
import { allowBlank, requireAmount, requireDate, requireNumber } from '@/common/forms/validation';
import { billingModes, type PriceFormValues } from '@/modules/classes';

type PriceChange = Omit<ApiInput<'post', '/courses/{id}/prices'>['body'], 'classIds'>;
type PriceChangeFormValues = PriceFormValues & { startDate: string; isRemoved: boolean };

/** `currency` defaults to the active unit's. */
export function createPriceFormSchema(currency?: string): z.ZodType<PriceChange, PriceChangeFormValues> {
  return z
    .object({
      startDate: requireDate(),
      isRemoved: z.boolean(),
      billingMode: z.enum(billingModes),
      tuitionAmount: requireAmount({ allowsZero: true, currency }),
      installmentCount: allowBlank(requireNumber({ min: 1, max: 60 })),
    })
    .transform(({ startDate, isRemoved, ...price }) => ({ startDate, price: isRemoved ? null : price }));
}

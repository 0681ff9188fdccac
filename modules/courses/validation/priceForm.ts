import { z } from 'zod';
import { allowBlank, requireAmount, requireDate, requireNumber } from '@/common/forms/validation';
import { billingModes } from '@/modules/classes';

export const priceFormSchema = z
  .object({
    startDate: requireDate(),
    isRemoved: z.boolean(),
    billingMode: z.enum(billingModes),
    tuitionAmount: requireAmount({ allowsZero: true }),
    installmentCount: allowBlank(requireNumber({ min: 1, max: 60 })),
  })
  .transform(({ startDate, isRemoved, ...price }) => ({ startDate, price: isRemoved ? null : price }));

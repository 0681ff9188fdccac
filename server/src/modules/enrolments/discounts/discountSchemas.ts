import { z } from 'zod';
import { createTextSchema } from '../../../http/schemas.js';

export const discountSchema = z
  .object({ id: z.string(), name: z.string(), discountPct: z.number() })
  .meta({ id: 'Discount' });
export type Discount = z.infer<typeof discountSchema>;

export const createDiscountSchema = z.object({
  name: createTextSchema(60),
  discountPct: z.number().min(0.01).max(100).multipleOf(0.01),
});
export type CreateDiscountInput = z.infer<typeof createDiscountSchema>;

export const updateDiscountSchema = createDiscountSchema.partial();
export type UpdateDiscountInput = z.infer<typeof updateDiscountSchema>;

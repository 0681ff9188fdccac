import { z } from 'zod';
import { createOptionalTextSchema } from '../../../http/schemas.js';
import { currentPasswordSchema } from '../../auth/index.js';

export const pixKeyTypeSchema = z
  .enum(['cpf', 'cnpj', 'phone', 'email', 'random'])
  .meta({ id: 'PixKeyType' });

export const paymentDetailsSchema = z
  .object({
    transferInstructions: z.string().nullable(),
    pixKey: z.string().nullable(),
    /** Null beside a pixKey that an admin has yet to confirm. Such a key gives no Pix code. */
    pixKeyType: z.union([pixKeyTypeSchema, z.null()]),
    pixCity: z.string().nullable(),
  })
  .meta({ id: 'PaymentDetails' });
export type PaymentDetails = z.infer<typeof paymentDetailsSchema>;

const paymentDetailsInputSchema = z.object({
  transferInstructions: createOptionalTextSchema(1000),
  pixKey: createOptionalTextSchema(100),
  /** Required with a pixKey that is valid both as a CPF and as a phone. Alone, it applies to the stored key. */
  pixKeyType: z.union([pixKeyTypeSchema, z.null()]).optional(),
  pixCity: createOptionalTextSchema(60),
});
export type PaymentDetailsInput = z.infer<typeof paymentDetailsInputSchema>;

export const changePaymentDetailsSchema = paymentDetailsInputSchema.extend({
  currentPassword: currentPasswordSchema,
});

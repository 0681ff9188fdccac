import { z } from 'zod';
import type { Schemas } from '@/common/api/types';
import { requireAmount, requireDate, requireText } from '@/common/forms/validation';

export const rateFormSchema = z
  .object({
    hourlyRate: requireAmount({ allowsZero: true }),
    startDate: requireDate(),
    scope: z.enum(['all', 'private', 'class']),
    schoolClass: z.custom<Schemas['ClassSummary'] | null>(),
  })
  .refine(({ scope, schoolClass }) => scope !== 'class' || schoolClass !== null, {
    path: ['schoolClass'],
    message: 'required',
  });

export const extraFormSchema = z.object({
  isDeduction: z.boolean(),
  amount: requireAmount(),
  description: requireText(120),
});

export const messageFormSchema = z.object({ text: requireText(1000) });

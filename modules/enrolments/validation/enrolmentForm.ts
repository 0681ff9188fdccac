import type { Control } from 'react-hook-form';
import { z } from 'zod';
import type { Schemas } from '@/common/api/types';
import { allowBlank, requireDate, requireNumber, requireSelection } from '@/common/forms/validation';
import type { PayerReference } from '@/modules/finance';
import type { IssuableMaterial } from '@/modules/inventory';
import type { PersonReference } from '@/modules/people';

/** The fields that the preview depends on. */
export const termsSchema = z.object({
  startDate: requireDate(),
  discountId: z.string().nullable(),
  discountPct: allowBlank(requireNumber({ min: 0, max: 100, maxDecimals: 2 })),
  prorate: z.boolean(),
  waiveEnrolmentFee: z.boolean(),
});

export const enrolmentFormSchema = termsSchema.extend({
  student: requireSelection<PersonReference>(),
  schoolClass: requireSelection<Schemas['ClassSummary']>(),
  overridesWaitingList: z.boolean(),
  payer: z.custom<PayerReference | null>(),
  materials: z.custom<IssuableMaterial[]>(),
});

export type EnrolmentFormControl = Control<
  z.input<typeof enrolmentFormSchema>,
  unknown,
  z.output<typeof enrolmentFormSchema>
>;

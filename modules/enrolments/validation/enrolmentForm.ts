import { z } from 'zod';
import type { Schemas } from '@/common/api/types';
import { getFormatter } from '@/common/format/useFormatter';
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

export type TermsValues = z.input<typeof termsSchema>;
export type Terms = z.output<typeof termsSchema>;

export function createDefaultTerms(): Terms {
  const startDate = getFormatter().getToday();
  return { startDate, discountId: null, discountPct: null, prorate: true, waiveEnrolmentFee: false };
}

export const enrolmentFormSchema = termsSchema.extend({
  student: requireSelection<PersonReference>(),
  schoolClass: requireSelection<Schemas['ClassSummary']>(),
  overridesWaitingList: z.boolean(),
  payer: z.custom<PayerReference | null>(),
  materials: z.custom<IssuableMaterial[]>(),
});

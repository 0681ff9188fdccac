import { z } from 'zod';
import type { Schemas } from '@/common/api/types';
import { getFormatter } from '@/common/format/useFormatter';
import {
  allowBlank,
  requireAmount,
  requireDate,
  requireNumber,
  requireSelection,
  requireText,
} from '@/common/forms/validation';
import type { PersonReference } from '@/modules/people';
import type { PayerReference } from '../components/payers/PayerField';
import { isPositiveAmount } from '../invoiceLabels';

export const MAX_ITEM_COUNT = 50;
export const invoiceKinds = ['tuition', 'material', 'other'] as const;

/** A blank field is left out of the request, so that the server's default applies. */
function omitBlank<TOutput>(schema: z.ZodType<TOutput, string>): z.ZodType<TOutput | undefined, string> {
  return allowBlank(schema).transform((value) => value ?? undefined);
}

const invoiceTermsSchema = z.object({
  discount: omitBlank(requireAmount({ allowsZero: true })),
  discountPct: omitBlank(requireNumber({ min: 0, max: 100, maxDecimals: 2 })),
  installmentCount: requireNumber({ min: 1, max: 60 }),
  firstDueDate: omitBlank(requireDate()),
});
export type InvoiceTermsValues = z.input<typeof invoiceTermsSchema>;

export const defaultInvoiceTerms: InvoiceTermsValues = {
  discount: '',
  discountPct: '',
  installmentCount: '1',
  firstDueDate: '',
};

const itemPriceSchema = z.object({
  quantity: requireNumber({ min: 1, max: 9999 }),
  unitPrice: requireAmount(),
});

export const blankInvoiceItem = { description: '', quantity: '1', unitPrice: '' };

/** The fields that the plan depends on, so that it shows before the rest of the form is valid. */
export const invoicePreviewSchema = invoiceTermsSchema.extend({
  kind: z.enum(invoiceKinds),
  items: z.array(itemPriceSchema),
});

export const invoiceFormSchema = invoiceTermsSchema.extend({
  student: requireSelection<PersonReference>(),
  payer: z.custom<PayerReference | null>(),
  kind: z.enum(invoiceKinds),
  items: z.array(itemPriceSchema.extend({ description: requireText(200) })),
});
export type InvoiceFormValues = z.input<typeof invoiceFormSchema>;

/** The fields that an enrolment fills in. */
export function toTuitionValues(
  enrolment: Schemas['UninvoicedEnrolment'],
): Omit<InvoiceFormValues, 'student' | 'payer'> {
  const { formatDecimalInput } = getFormatter();
  const hasFixedDiscount = enrolment.discountPct === null && isPositiveAmount(enrolment.discountAmount);
  return {
    kind: 'tuition',
    items: [
      {
        description: enrolment.className,
        quantity: '1',
        unitPrice: formatDecimalInput(enrolment.tuitionAmount),
      },
    ],
    discount: hasFixedDiscount ? formatDecimalInput(enrolment.discountAmount) : '',
    discountPct: formatDecimalInput(enrolment.discountPct),
    installmentCount: String(enrolment.installmentCount ?? 1),
    firstDueDate: enrolment.firstDueDate ?? '',
  };
}

export const renegotiationFormSchema = invoiceTermsSchema.extend({ waiveLateFees: z.boolean() });

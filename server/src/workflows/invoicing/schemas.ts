import type { z } from 'zod';
import { createInvoiceSchema, previewInvoiceSchema } from '../../modules/finance/index.js';

/** With an enrolment and the kind `tuition`, the plan includes that enrolment's pauses and leaving. */
export const previewSettledInvoiceSchema = previewInvoiceSchema.extend({
  enrolmentId: createInvoiceSchema.shape.enrolmentId,
  kind: createInvoiceSchema.shape.kind.optional(),
});
export type PreviewSettledInvoiceInput = z.infer<typeof previewSettledInvoiceSchema>;

import { defineRoute } from '../../http/defineRoute.js';
import { createInvoiceSchema, invoiceDetailSchema, invoicePlanSchema } from '../../modules/finance/index.js';
import { previewSettledInvoiceSchema } from './schemas.js';
import { createSettledInvoice, previewSettledInvoice } from './service.js';

export const invoicingRoutes = [
  defineRoute({
    operationId: 'createInvoice',
    method: 'post',
    path: '/invoices',
    permission: 'invoices.manage',
    body: createInvoiceSchema,
    response: invoiceDetailSchema,
    status: 201,
    handler: (context, { body }) => createSettledInvoice(context, body),
  }),
  defineRoute({
    operationId: 'previewInvoice',
    method: 'post',
    path: '/invoices/preview',
    permission: 'invoices.manage',
    body: previewSettledInvoiceSchema,
    response: invoicePlanSchema,
    transaction: false,
    handler: (context, { body }) => previewSettledInvoice(context, body),
  }),
];

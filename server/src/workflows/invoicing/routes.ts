import { defineRoute } from '../../http/defineRoute.js';
import { createInvoiceSchema, invoiceDetailSchema } from '../../modules/finance/index.js';
import { createSettledInvoice } from './service.js';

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
];

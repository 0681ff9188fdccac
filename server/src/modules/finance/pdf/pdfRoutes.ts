import { z } from 'zod';
import { defineRoute, fileResponseSchema } from '../../../http/defineRoute.js';
import { monthSchema } from '../../../http/schemas.js';
import { renderCompanyMonth } from './companyMonthPdf.js';
import { renderInvoice } from './invoicePdf.js';
import { renderPaymentReceipt, renderReceipt } from './receiptPdf.js';
import { renderStatement } from './statementPdf.js';
import { renderTillClosing } from './tillClosingPdf.js';

const fileRoute = { method: 'get', response: fileResponseSchema, rateLimit: 'export' } as const;

export const financePdfRoutes = [
  defineRoute({
    ...fileRoute,
    operationId: 'getReceipt',
    path: '/payments/{id}/receipt',
    permission: 'invoices.read',
    handler: (context, { params }) => renderPaymentReceipt(context, params.id),
  }),
  defineRoute({
    ...fileRoute,
    operationId: 'getReceiptPdf',
    path: '/receipts/{id}/pdf',
    permission: 'invoices.read',
    handler: (context, { params }) => renderReceipt(context, params.id),
  }),
  defineRoute({
    ...fileRoute,
    operationId: 'getInvoicePdf',
    path: '/invoices/{id}/pdf',
    permission: 'invoices.read',
    handler: (context, { params }) => renderInvoice(context, params.id),
  }),
  defineRoute({
    ...fileRoute,
    operationId: 'getPayerStatement',
    path: '/payers/{id}/statement',
    permission: 'invoices.read',
    handler: (context, { params }) => renderStatement(context, params.id),
  }),
  defineRoute({
    ...fileRoute,
    operationId: 'getCompanyMonthlyReport',
    path: '/payers/{id}/monthly-report',
    permission: 'invoices.manage',
    query: z.object({ month: monthSchema }),
    handler: (context, { params, query }) => renderCompanyMonth(context, params.id, query.month),
  }),
  defineRoute({
    ...fileRoute,
    operationId: 'getTillClosingPdf',
    path: '/till-closings/{id}/pdf',
    permission: 'payments.take',
    handler: (context, { params }) => renderTillClosing(context, params.id),
  }),
];

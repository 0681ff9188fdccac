import { defineRoute } from '../../../http/defineRoute.js';
import { createPageSchema } from '../../../http/pagination.js';
import { getInvoice, getInvoiceTotals, listInvoices } from './invoiceReadService.js';
import {
  invoiceDetailSchema,
  invoiceFilterSchema,
  invoicePlanSchema,
  invoiceQuerySchema,
  invoiceSchema,
  invoiceTotalsSchema,
  renegotiateInvoiceSchema,
  renegotiationSchema,
  uninvoicedEnrolmentSchema,
  updateInstallmentSchema,
} from './invoiceSchemas.js';
import { cancelInvoice, changeDueDate } from './invoiceService.js';
import { previewRenegotiation, renegotiateInvoice } from './renegotiationService.js';
import { listUninvoicedEnrolments } from '../billing/tuitionService.js';

export const invoiceRoutes = [
  defineRoute({
    operationId: 'listInvoices',
    method: 'get',
    path: '/invoices',
    permission: 'invoices.read',
    query: invoiceQuerySchema,
    response: createPageSchema(invoiceSchema),
    handler: (context, { query }) => listInvoices(context, query),
  }),
  defineRoute({
    operationId: 'getInvoiceTotals',
    method: 'get',
    path: '/invoices/totals',
    permission: 'revenue.read',
    query: invoiceFilterSchema,
    response: invoiceTotalsSchema,
    handler: (context, { query }) => getInvoiceTotals(context, query),
  }),
  defineRoute({
    operationId: 'listUninvoicedEnrolments',
    method: 'get',
    path: '/students/{id}/uninvoiced-enrolments',
    permission: 'invoices.manage',
    response: createPageSchema(uninvoicedEnrolmentSchema),
    handler: (context, { params }) => listUninvoicedEnrolments(context, params.id),
  }),
  defineRoute({
    operationId: 'getInvoice',
    method: 'get',
    path: '/invoices/{id}',
    permission: 'invoices.read',
    response: invoiceDetailSchema,
    handler: (context, { params }) => getInvoice(context, params.id),
  }),
  defineRoute({
    operationId: 'cancelInvoice',
    method: 'post',
    path: '/invoices/{id}/cancel',
    permission: 'debts.reduce',
    response: invoiceDetailSchema,
    handler: (context, { params }) => cancelInvoice(context, params.id),
  }),
  defineRoute({
    operationId: 'previewRenegotiation',
    method: 'post',
    path: '/invoices/{id}/renegotiation-preview',
    permission: 'invoices.manage',
    body: renegotiationSchema,
    response: invoicePlanSchema,
    transaction: false,
    handler: (context, { params, body }) => previewRenegotiation(context, params.id, body),
  }),
  defineRoute({
    operationId: 'renegotiateInvoice',
    method: 'post',
    path: '/invoices/{id}/renegotiate',
    permission: 'invoices.manage',
    body: renegotiateInvoiceSchema,
    response: invoiceDetailSchema,
    status: 201,
    handler: (context, { params, body }) => renegotiateInvoice(context, params.id, body),
  }),
  defineRoute({
    operationId: 'changeDueDate',
    method: 'patch',
    path: '/installments/{id}',
    permission: 'invoices.manage',
    body: updateInstallmentSchema,
    response: invoiceDetailSchema,
    handler: (context, { params, body }) => changeDueDate(context, params.id, body.dueDate),
  }),
];

import { defineRoute } from '../../../http/defineRoute.js';
import { createPageSchema } from '../../../http/pagination.js';
import { paymentFilterSchema, paymentQuerySchema } from '../payments/paymentSchemas.js';
import {
  cashCountSchema,
  closeTillSchema,
  previewClosingSchema,
  tillClosingSchema,
} from './closingSchemas.js';
import { closeTill, previewClosing, reopenTill } from './closingService.js';
import { paymentTotalsSchema, tillEntrySchema } from './tillSchemas.js';
import { getPaymentTotals, listTillEntries } from './tillService.js';

export const tillRoutes = [
  defineRoute({
    operationId: 'getPaymentTotals',
    method: 'get',
    path: '/payments/totals',
    permission: 'revenue.read',
    query: paymentFilterSchema,
    response: paymentTotalsSchema,
    handler: (context, { query }) => getPaymentTotals(context, query),
  }),
  defineRoute({
    operationId: 'listTillEntries',
    method: 'get',
    path: '/till-entries',
    permission: 'payments.take',
    query: paymentQuerySchema,
    response: createPageSchema(tillEntrySchema),
    handler: (context, { query }) => listTillEntries(context, query),
  }),
  defineRoute({
    operationId: 'getTillTotals',
    method: 'get',
    path: '/till-entries/totals',
    permission: 'payments.take',
    query: paymentFilterSchema,
    response: paymentTotalsSchema,
    handler: (context, { query }) => getPaymentTotals(context, query),
  }),
  defineRoute({
    operationId: 'closeTill',
    method: 'post',
    path: '/till-closings',
    permission: 'payments.take',
    body: closeTillSchema,
    response: tillClosingSchema,
    status: 201,
    handler: (context, { body }) => closeTill(context, body),
  }),
  defineRoute({
    operationId: 'previewTillClosing',
    method: 'post',
    path: '/till-closings/preview',
    permission: 'payments.take',
    body: previewClosingSchema,
    response: cashCountSchema,
    transaction: false,
    handler: (context, { body }) => previewClosing(context, body),
  }),
  defineRoute({
    operationId: 'reopenTill',
    method: 'delete',
    path: '/till-closings/{id}',
    permission: 'payments.refund',
    handler: (context, { params }) => reopenTill(context, params.id),
  }),
];

import { defineRoute } from '../../../http/defineRoute.js';
import { createPageSchema } from '../../../http/pagination.js';
import { paymentFilterSchema, paymentQuerySchema } from '../payments/paymentSchemas.js';
import { closeTillSchema, paymentTotalsSchema, tillClosingSchema, tillEntrySchema } from './tillSchemas.js';
import { closeTill, getPaymentTotals, listTillEntries } from './tillService.js';

export const tillRoutes = [
  defineRoute({
    operationId: 'getPaymentTotals',
    method: 'get',
    path: '/payments/totals',
    permission: 'revenue.read',
    query: paymentFilterSchema,
    response: paymentTotalsSchema,
    handler: (context, { query }) => getPaymentTotals(context, query.date),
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
    handler: (context, { query }) => getPaymentTotals(context, query.date),
  }),
  defineRoute({
    operationId: 'closeTill',
    method: 'post',
    path: '/till-closings',
    permission: 'payments.take',
    body: closeTillSchema,
    response: tillClosingSchema,
    status: 201,
    handler: (context, { body }) => closeTill(context, body.date),
  }),
];

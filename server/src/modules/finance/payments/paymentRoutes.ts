import { defineRoute } from '../../../http/defineRoute.js';
import { createPageSchema } from '../../../http/pagination.js';
import { correctionReasonSchema } from '../receipts/receiptSchemas.js';
import { listPayments } from './paymentReadService.js';
import {
  paymentPreviewSchema,
  paymentQuerySchema,
  paymentSchema,
  previewPaymentSchema,
  recordPaymentSchema,
} from './paymentSchemas.js';
import { previewPayment, recordPayment, reversePayment } from './paymentService.js';

export const paymentRoutes = [
  defineRoute({
    operationId: 'previewPayment',
    method: 'post',
    path: '/installments/{id}/payment-preview',
    permission: 'payments.take',
    body: previewPaymentSchema,
    response: paymentPreviewSchema,
    transaction: false,
    handler: (context, { params, body }) => previewPayment(context, params.id, body),
  }),
  defineRoute({
    operationId: 'recordPayment',
    method: 'post',
    path: '/installments/{id}/payments',
    permission: 'payments.take',
    body: recordPaymentSchema,
    response: paymentSchema,
    status: 201,
    unitLock: 'shared',
    handler: (context, { params, body }) => recordPayment(context, params.id, body),
  }),
  defineRoute({
    operationId: 'listPayments',
    method: 'get',
    path: '/payments',
    permission: 'payments.take',
    query: paymentQuerySchema,
    response: createPageSchema(paymentSchema),
    handler: (context, { query }) => listPayments(context, query),
  }),
  defineRoute({
    operationId: 'reversePayment',
    method: 'post',
    path: '/payments/{id}/reverse',
    permission: 'payments.refund',
    body: correctionReasonSchema,
    response: paymentSchema,
    status: 201,
    handler: (context, { params, body }) => reversePayment(context, params.id, body.reason),
  }),
];

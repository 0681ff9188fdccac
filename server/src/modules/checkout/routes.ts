import { defineRoute } from '../../http/defineRoute.js';
import { readIdempotencyKey } from '../../http/idempotency.js';
import { payInstallments } from './charges/chargeService.js';
import { findPaymentDetails } from './details/detailsQueries.js';
import { paymentDetailsInputSchema, paymentDetailsSchema } from './details/detailsSchemas.js';
import { patchPaymentDetails, savePaymentDetails } from './details/detailsService.js';
import {
  chargeOutcomeSchema,
  checkoutQuerySchema,
  checkoutSchema,
  paymentRequestSchema,
  pendingPaymentFilterSchema,
  pendingPaymentsSchema,
  toPaymentRequest,
} from './schemas.js';
import { getCheckout, getPendingPayments } from './service.js';

export const checkoutRoutes = [
  defineRoute({
    operationId: 'getPaymentDetails',
    method: 'get',
    path: '/settings/payment-details',
    permission: 'paymentDetails.manage',
    response: paymentDetailsSchema,
    handler: (context) => findPaymentDetails(context),
  }),
  defineRoute({
    operationId: 'savePaymentDetails',
    method: 'put',
    path: '/settings/payment-details',
    permission: 'paymentDetails.manage',
    body: paymentDetailsInputSchema,
    response: paymentDetailsSchema,
    handler: (context, { body }) => savePaymentDetails(context, body),
  }),
  defineRoute({
    operationId: 'patchPaymentDetails',
    method: 'patch',
    path: '/settings/payment-details',
    permission: 'paymentDetails.manage',
    body: paymentDetailsInputSchema,
    response: paymentDetailsSchema,
    handler: (context, { body }) => patchPaymentDetails(context, body),
  }),
  defineRoute({
    operationId: 'getCheckout',
    method: 'get',
    path: '/installments/{id}/checkout',
    permission: 'portal.pay',
    query: checkoutQuerySchema,
    response: checkoutSchema,
    handler: (context, { params, query }) =>
      getCheckout(context, [params.id, ...query.additionalInstallmentIds]),
  }),
  defineRoute({
    operationId: 'payInstallment',
    method: 'post',
    path: '/installments/{id}/pay',
    permission: 'portal.pay',
    transaction: false,
    body: paymentRequestSchema,
    response: chargeOutcomeSchema,
    handler: (context, { params, body, request }) =>
      payInstallments(
        context,
        toPaymentRequest(params.id, body),
        readIdempotencyKey(context, 'payInstallment', request),
      ),
  }),
  defineRoute({
    operationId: 'getPendingPayments',
    method: 'get',
    path: '/pending-payments',
    permission: 'invoices.read',
    query: pendingPaymentFilterSchema,
    response: pendingPaymentsSchema,
    handler: (context, { query }) => getPendingPayments(context, query),
  }),
];

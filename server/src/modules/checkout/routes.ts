import { defineRoute } from '../../http/defineRoute.js';
import { readIdempotencyKey } from '../../http/idempotency.js';
import { payInstallments } from './charges/chargeService.js';
import { changePaymentDetails } from './details/detailsChangeService.js';
import { findPaymentDetails } from './details/detailsQueries.js';
import { changePaymentDetailsSchema, paymentDetailsSchema } from './details/detailsSchemas.js';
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
    body: changePaymentDetailsSchema,
    response: paymentDetailsSchema,
    // The body holds a password, so its hash must not be stored under an idempotency key.
    transaction: false,
    handler: (context, { body: { currentPassword, ...details } }) =>
      changePaymentDetails(context, currentPassword, (transaction) =>
        savePaymentDetails(transaction, details),
      ),
  }),
  defineRoute({
    operationId: 'patchPaymentDetails',
    method: 'patch',
    path: '/settings/payment-details',
    permission: 'paymentDetails.manage',
    body: changePaymentDetailsSchema,
    response: paymentDetailsSchema,
    transaction: false,
    handler: (context, { body: { currentPassword, ...details } }) =>
      changePaymentDetails(context, currentPassword, (transaction) =>
        patchPaymentDetails(transaction, details),
      ),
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

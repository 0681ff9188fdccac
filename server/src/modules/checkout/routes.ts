import { defineRoute } from '../../http/defineRoute.js';
import { readIdempotencyKey } from '../../http/idempotency.js';
import { payInstallments } from './chargeService.js';
import { findPaymentDetails } from './queries.js';
import {
  chargeOutcomeSchema,
  checkoutQuerySchema,
  checkoutSchema,
  paymentDetailsInputSchema,
  paymentDetailsSchema,
  paymentRequestSchema,
} from './schemas.js';
import {
  declinePaymentNotice,
  getCheckout,
  patchPaymentDetails,
  reportPayment,
  savePaymentDetails,
} from './service.js';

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
    handler: (context, { params, query }) => getCheckout(context, { ...query, installmentId: params.id }),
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
        { ...body, installmentId: params.id },
        readIdempotencyKey(context, 'payInstallment', request),
      ),
  }),
  defineRoute({
    operationId: 'reportPayment',
    method: 'post',
    path: '/installments/{id}/payment-notices',
    permission: 'portal.pay',
    body: paymentRequestSchema,
    handler: (context, { params, body }) => reportPayment(context, { ...body, installmentId: params.id }),
  }),
  defineRoute({
    operationId: 'declinePaymentNotice',
    method: 'post',
    path: '/payment-notices/{id}/decline',
    permission: 'payments.take',
    handler: (context, { params }) => declinePaymentNotice(context, params.id),
  }),
];

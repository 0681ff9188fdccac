import { defineRoute, PORTAL_ROLES, STAFF_ROLES } from '../../http/defineRoute.js';
import { payInstallment } from './chargeService.js';
import { findPaymentDetails } from './queries.js';
import {
  chargeOutcomeSchema,
  checkoutSchema,
  paymentDetailsInputSchema,
  paymentDetailsSchema,
} from './schemas.js';
import { declinePaymentNotice, getCheckout, reportPayment, savePaymentDetails } from './service.js';

export const checkoutRoutes = [
  defineRoute({
    operationId: 'getPaymentDetails',
    method: 'get',
    path: '/settings/payment-details',
    roles: STAFF_ROLES,
    response: paymentDetailsSchema,
    handler: (context) => findPaymentDetails(context),
  }),
  defineRoute({
    operationId: 'savePaymentDetails',
    method: 'put',
    path: '/settings/payment-details',
    roles: STAFF_ROLES,
    body: paymentDetailsInputSchema,
    response: paymentDetailsSchema,
    handler: (context, { body }) => savePaymentDetails(context, body),
  }),
  defineRoute({
    operationId: 'getCheckout',
    method: 'get',
    path: '/installments/{id}/checkout',
    roles: PORTAL_ROLES,
    response: checkoutSchema,
    handler: (context, { params }) => getCheckout(context, params.id),
  }),
  defineRoute({
    operationId: 'payInstallment',
    method: 'post',
    path: '/installments/{id}/pay',
    roles: PORTAL_ROLES,
    transaction: false,
    response: chargeOutcomeSchema,
    handler: (context, { params }) => payInstallment(context, params.id),
  }),
  defineRoute({
    operationId: 'reportPayment',
    method: 'post',
    path: '/installments/{id}/payment-notices',
    roles: PORTAL_ROLES,
    handler: (context, { params }) => reportPayment(context, params.id),
  }),
  defineRoute({
    operationId: 'declinePaymentNotice',
    method: 'post',
    path: '/payment-notices/{id}/decline',
    roles: STAFF_ROLES,
    handler: (context, { params }) => declinePaymentNotice(context, params.id),
  }),
];

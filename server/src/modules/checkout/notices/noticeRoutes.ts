import { defineRoute, fileResponseSchema } from '../../../http/defineRoute.js';
import { createPageSchema } from '../../../http/pagination.js';
import { getUploadedFile } from '../../../http/requestInput.js';
import { receiptSchema } from '../../finance/index.js';
import { paymentRequestSchema, toPaymentRequest } from '../schemas.js';
import { assertImageNotDamaged } from '../../files/index.js';
import { confirmNoticeSchema, noticeQuerySchema, paymentNoticeSchema } from './noticeSchemas.js';
import {
  closeNotice,
  confirmNotice,
  declineNotice,
  getNotice,
  listNotices,
  reportPayment,
} from './noticeService.js';
import { attachProof, openProof } from './proofService.js';

export const noticeRoutes = [
  defineRoute({
    operationId: 'reportPayment',
    method: 'post',
    path: '/installments/{id}/payment-notices',
    permission: 'portal.pay',
    body: paymentRequestSchema,
    handler: (context, { params, body }) => reportPayment(context, toPaymentRequest(params.id, body)),
  }),
  defineRoute({
    operationId: 'listPaymentNotices',
    method: 'get',
    path: '/payment-notices',
    permission: 'payments.take',
    query: noticeQuerySchema,
    response: createPageSchema(paymentNoticeSchema),
    handler: (context, { query }) => listNotices(context, query),
  }),
  defineRoute({
    operationId: 'getPaymentNotice',
    method: 'get',
    path: '/payment-notices/{id}',
    permission: 'payments.take',
    response: paymentNoticeSchema,
    handler: (context, { params }) => getNotice(context, params.id),
  }),
  defineRoute({
    operationId: 'attachPaymentProof',
    method: 'post',
    path: '/payment-notices/{id}/proof',
    permission: 'portal.pay',
    upload: true,
    rateLimit: 'upload',
    response: paymentNoticeSchema,
    prepare: (context, { request }) => assertImageNotDamaged(context, getUploadedFile(request).content),
    handler: (context, { params, request }) => attachProof(context, params.id, getUploadedFile(request)),
  }),
  defineRoute({
    operationId: 'getPaymentProof',
    method: 'get',
    path: '/payment-notices/{id}/proof',
    permission: 'payments.take',
    rateLimit: 'export',
    streamed: true,
    response: fileResponseSchema,
    handler: (context, { params }) => openProof(context, params.id),
  }),
  defineRoute({
    operationId: 'confirmPaymentNotice',
    method: 'post',
    path: '/payment-notices/{id}/confirm',
    permission: 'payments.take',
    body: confirmNoticeSchema,
    response: receiptSchema,
    status: 201,
    handler: (context, { params, body }) => confirmNotice(context, params.id, body),
  }),
  defineRoute({
    operationId: 'closePaymentNotice',
    method: 'post',
    path: '/payment-notices/{id}/close',
    permission: 'payments.take',
    handler: (context, { params }) => closeNotice(context, params.id),
  }),
  defineRoute({
    operationId: 'declinePaymentNotice',
    method: 'post',
    path: '/payment-notices/{id}/decline',
    permission: 'payments.take',
    handler: (context, { params }) => declineNotice(context, params.id),
  }),
];

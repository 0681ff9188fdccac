import { defineRoute } from '../../../http/defineRoute.js';
import { correctReceipt, previewCorrection } from './correctionService.js';
import { getReceipt } from './receiptReadService.js';
import {
  correctionPreviewSchema,
  correctionReasonSchema,
  previewCorrectionSchema,
  previewReceiptSchema,
  receiptPreviewSchema,
  receiptSchema,
  recordReceiptSchema,
  refundSchema,
} from './receiptSchemas.js';
import { previewReceipt, recordReceipt } from './receiptService.js';

export const receiptRoutes = [
  defineRoute({
    operationId: 'previewReceipt',
    method: 'post',
    path: '/receipts/preview',
    permission: 'payments.take',
    body: previewReceiptSchema,
    response: receiptPreviewSchema,
    transaction: false,
    handler: (context, { body }) => previewReceipt(context, body),
  }),
  defineRoute({
    operationId: 'recordReceipt',
    method: 'post',
    path: '/receipts',
    permission: 'payments.take',
    body: recordReceiptSchema,
    response: receiptSchema,
    status: 201,
    unitLock: 'shared',
    handler: (context, { body }) => recordReceipt(context, body),
  }),
  defineRoute({
    operationId: 'getReceiptDetail',
    method: 'get',
    path: '/receipts/{id}',
    permission: 'invoices.read',
    response: receiptSchema,
    handler: (context, { params }) => getReceipt(context, params.id),
  }),
  defineRoute({
    operationId: 'previewCorrection',
    method: 'post',
    path: '/receipts/{id}/correction-preview',
    permission: 'payments.take',
    body: previewCorrectionSchema,
    response: correctionPreviewSchema,
    transaction: false,
    handler: (context, { params, body }) => previewCorrection(context, params.id, body),
  }),
  defineRoute({
    operationId: 'voidReceipt',
    method: 'post',
    path: '/receipts/{id}/void',
    permission: 'payments.take',
    body: correctionReasonSchema,
    response: receiptSchema,
    handler: (context, { params, body }) => correctReceipt(context, params.id, { ...body, kind: 'void' }),
  }),
  defineRoute({
    operationId: 'refundReceipt',
    method: 'post',
    path: '/receipts/{id}/refunds',
    permission: 'payments.refund',
    body: refundSchema,
    response: receiptSchema,
    status: 201,
    handler: (context, { params, body }) => correctReceipt(context, params.id, { ...body, kind: 'refund' }),
  }),
  defineRoute({
    operationId: 'reverseReceipt',
    method: 'post',
    path: '/receipts/{id}/reverse',
    permission: 'payments.refund',
    body: correctionReasonSchema,
    response: receiptSchema,
    handler: (context, { params, body }) => correctReceipt(context, params.id, { ...body, kind: 'reversal' }),
  }),
];

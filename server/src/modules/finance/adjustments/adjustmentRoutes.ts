import { defineRoute } from '../../../http/defineRoute.js';
import { invoiceDetailSchema } from '../invoices/invoiceSchemas.js';
import {
  adjustmentPreviewSchema,
  createAdjustmentSchema,
  previewAdjustmentSchema,
} from './adjustmentSchemas.js';
import { adjustInstallment, previewAdjustment, undoAdjustment } from './adjustmentService.js';

export const adjustmentRoutes = [
  defineRoute({
    operationId: 'previewAdjustment',
    method: 'post',
    path: '/installments/{id}/adjustment-preview',
    permission: 'debts.reduce',
    body: previewAdjustmentSchema,
    response: adjustmentPreviewSchema,
    transaction: false,
    handler: (context, { params, body }) => previewAdjustment(context, params.id, body),
  }),
  defineRoute({
    operationId: 'adjustInstallment',
    method: 'post',
    path: '/installments/{id}/adjustments',
    permission: 'debts.reduce',
    body: createAdjustmentSchema,
    response: invoiceDetailSchema,
    status: 201,
    handler: (context, { params, body }) => adjustInstallment(context, params.id, body),
  }),
  defineRoute({
    operationId: 'undoAdjustment',
    method: 'post',
    path: '/adjustments/{id}/undo',
    permission: 'debts.reduce',
    response: invoiceDetailSchema,
    handler: (context, { params }) => undoAdjustment(context, params.id),
  }),
];

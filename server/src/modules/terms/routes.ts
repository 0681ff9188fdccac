import { defineRoute, STAFF_ROLES } from '../../http/defineRoute.js';
import { classSchema } from '../classes/schemas.js';
import { closeClass, previewClosing, reopenClass } from './closingService.js';
import { closeClassSchema, closingPreviewSchema, closingResultSchema } from './schemas.js';

export const termRoutes = [
  defineRoute({
    operationId: 'previewClosing',
    method: 'post',
    path: '/classes/{id}/closing-preview',
    roles: STAFF_ROLES,
    body: closeClassSchema,
    response: closingPreviewSchema,
    transaction: false,
    handler: (context, { params, body }) => previewClosing(context, params.id, body),
  }),
  defineRoute({
    operationId: 'closeClass',
    method: 'post',
    path: '/classes/{id}/close',
    roles: STAFF_ROLES,
    body: closeClassSchema,
    response: closingResultSchema,
    handler: (context, { params, body }) => closeClass(context, params.id, body),
  }),
  defineRoute({
    operationId: 'reopenClass',
    method: 'post',
    path: '/classes/{id}/reopen',
    roles: STAFF_ROLES,
    response: classSchema,
    handler: (context, { params }) => reopenClass(context, params.id),
  }),
];

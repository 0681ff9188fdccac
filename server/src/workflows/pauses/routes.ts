import { defineRoute } from '../../http/defineRoute.js';
import { pauseSchema } from '../../modules/enrolments/index.js';
import { createPauseSchema, pausePreviewSchema, previewPauseSchema, updatePauseSchema } from './schemas.js';
import { createPause, previewPause, undoPause, updatePause } from './service.js';

export const pauseRoutes = [
  defineRoute({
    operationId: 'previewPause',
    method: 'post',
    path: '/enrolments/{id}/pause-preview',
    permission: 'enrolments.manage',
    body: previewPauseSchema,
    response: pausePreviewSchema,
    transaction: false,
    handler: (context, { params, body }) => previewPause(context, params.id, body),
  }),
  defineRoute({
    operationId: 'createPause',
    method: 'post',
    path: '/enrolments/{id}/pauses',
    permission: 'enrolments.manage',
    body: createPauseSchema,
    response: pauseSchema,
    status: 201,
    handler: (context, { params, body }) => createPause(context, params.id, body),
  }),
  defineRoute({
    operationId: 'updatePause',
    method: 'patch',
    path: '/pauses/{id}',
    permission: 'enrolments.manage',
    body: updatePauseSchema,
    response: pauseSchema,
    handler: (context, { params, body }) => updatePause(context, params.id, body),
  }),
  defineRoute({
    operationId: 'undoPause',
    method: 'delete',
    path: '/pauses/{id}',
    permission: 'enrolments.manage',
    handler: (context, { params }) => undoPause(context, params.id),
  }),
];

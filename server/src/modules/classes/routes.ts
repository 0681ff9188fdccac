import { defineRoute } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/pagination.js';
import { previewSchedule } from './schedule/scheduleService.js';
import {
  classQuerySchema,
  classSchema,
  classSummarySchema,
  schedulePreviewInputSchema,
  schedulePreviewSchema,
} from './schemas.js';
import { getClass, listClasses } from './service.js';

export const classRoutes = [
  defineRoute({
    operationId: 'listClasses',
    method: 'get',
    path: '/classes',
    permission: 'classes.read',
    query: classQuerySchema,
    response: createPageSchema(classSummarySchema),
    handler: (context, { query }) => listClasses(context, query),
  }),
  defineRoute({
    operationId: 'getClass',
    method: 'get',
    path: '/classes/{id}',
    permission: 'classes.read',
    response: classSchema,
    handler: (context, { params }) => getClass(context, params.id),
  }),
  defineRoute({
    operationId: 'previewSchedule',
    method: 'post',
    path: '/classes/preview',
    permission: 'classes.manage',
    body: schedulePreviewInputSchema,
    response: schedulePreviewSchema,
    transaction: false,
    handler: (context, { body }) => previewSchedule(context, body),
  }),
];

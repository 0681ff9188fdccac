import { defineRoute, STAFF_ROLES, TEACHING_ROLES } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/pagination.js';
import { classQuerySchema, classSchema, classSummarySchema, createClassSchema } from './schemas.js';
import { createClass, getClass, listClasses } from './service.js';

export const classRoutes = [
  defineRoute({
    operationId: 'listClasses',
    method: 'get',
    path: '/classes',
    roles: TEACHING_ROLES,
    query: classQuerySchema,
    response: createPageSchema(classSummarySchema),
    handler: (context, { query }) => listClasses(context, query),
  }),
  defineRoute({
    operationId: 'createClass',
    method: 'post',
    path: '/classes',
    roles: STAFF_ROLES,
    body: createClassSchema,
    response: classSchema,
    status: 201,
    handler: (context, { body }) => createClass(context, body),
  }),
  defineRoute({
    operationId: 'getClass',
    method: 'get',
    path: '/classes/{id}',
    roles: TEACHING_ROLES,
    response: classSchema,
    handler: (context, { params }) => getClass(context, params.id),
  }),
];

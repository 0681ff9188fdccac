import { defineRoute, STAFF_ROLES } from '../../http/defineRoute.js';
import { classSchema, updateClassSchema } from '../../modules/classes/index.js';
import { updateClass } from './service.js';

export const classWorkflowRoutes = [
  defineRoute({
    operationId: 'updateClass',
    method: 'patch',
    path: '/classes/{id}',
    roles: STAFF_ROLES,
    body: updateClassSchema,
    response: classSchema,
    handler: (context, { params, body }) => updateClass(context, params.id, body),
  }),
];

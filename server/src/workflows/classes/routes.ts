import { defineRoute } from '../../http/defineRoute.js';
import { classSchema, updateClassSchema } from '../../modules/classes/index.js';
import { newClassSchema } from './schemas.js';
import { completeClassInput, createClassWithCourse, deleteClass, updateClass } from './service.js';

export const classWorkflowRoutes = [
  defineRoute({
    operationId: 'createClass',
    method: 'post',
    path: '/classes',
    permission: 'classes.manage',
    body: newClassSchema,
    response: classSchema,
    status: 201,
    handler: async (context, { body }) =>
      createClassWithCourse(context, await completeClassInput(context, body)),
  }),
  defineRoute({
    operationId: 'updateClass',
    method: 'patch',
    path: '/classes/{id}',
    permission: 'classes.manage',
    body: updateClassSchema,
    response: classSchema,
    handler: (context, { params, body }) => updateClass(context, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteClass',
    method: 'delete',
    path: '/classes/{id}',
    permission: 'classes.manage',
    handler: (context, { params }) => deleteClass(context, params.id),
  }),
];

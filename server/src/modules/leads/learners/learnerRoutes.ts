import { defineRoute } from '../../../http/defineRoute.js';
import { learnerInputSchema, learnerSchema, updateLearnerSchema } from './learnerSchemas.js';
import { addLearner, deleteLearner, updateLearner } from './learnerService.js';

export const learnerRoutes = [
  defineRoute({
    operationId: 'addLeadLearner',
    method: 'post',
    path: '/leads/{id}/learners',
    permission: 'leads.manage',
    body: learnerInputSchema,
    response: learnerSchema,
    status: 201,
    handler: (context, { params, body }) => addLearner(context, params.id, body),
  }),
  defineRoute({
    operationId: 'updateLeadLearner',
    method: 'patch',
    path: '/lead-learners/{id}',
    permission: 'leads.manage',
    body: updateLearnerSchema,
    response: learnerSchema,
    handler: (context, { params, body }) => updateLearner(context, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteLeadLearner',
    method: 'delete',
    path: '/lead-learners/{id}',
    permission: 'leads.manage',
    handler: (context, { params }) => deleteLearner(context, params.id),
  }),
];

import { defineRoute } from '../../http/defineRoute.js';
import {
  createPersonSchema,
  deletePersonResultSchema,
  personSchema,
  updatePersonSchema,
} from '../../modules/people/index.js';
import { createPerson, deletePerson, updatePerson } from './service.js';

export const peopleWorkflowRoutes = [
  defineRoute({
    operationId: 'createPerson',
    method: 'post',
    path: '/people',
    permission: 'people.manage',
    body: createPersonSchema,
    response: personSchema,
    status: 201,
    handler: (context, { body }) => createPerson(context, body),
  }),
  defineRoute({
    operationId: 'updatePerson',
    method: 'patch',
    path: '/people/{id}',
    permission: 'people.manage',
    body: updatePersonSchema,
    response: personSchema,
    handler: (context, { params, body }) => updatePerson(context, params.id, body),
  }),
  defineRoute({
    operationId: 'deletePerson',
    method: 'delete',
    path: '/people/{id}',
    permission: 'people.manage',
    response: deletePersonResultSchema,
    handler: (context, { params }) => deletePerson(context, params.id),
  }),
];

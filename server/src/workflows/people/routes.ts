import { defineRoute, STAFF_ROLES } from '../../http/defineRoute.js';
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
    roles: STAFF_ROLES,
    body: createPersonSchema,
    response: personSchema,
    status: 201,
    handler: (context, { body }) => createPerson(context, body),
  }),
  defineRoute({
    operationId: 'updatePerson',
    method: 'patch',
    path: '/people/{id}',
    roles: STAFF_ROLES,
    body: updatePersonSchema,
    response: personSchema,
    handler: (context, { params, body }) => updatePerson(context, params.id, body),
  }),
  defineRoute({
    operationId: 'deletePerson',
    method: 'delete',
    path: '/people/{id}',
    roles: STAFF_ROLES,
    response: deletePersonResultSchema,
    handler: (context, { params }) => deletePerson(context, params.id),
  }),
];

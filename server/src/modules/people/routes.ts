import { defineRoute, STAFF_ROLES } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/pagination.js';
import { listGuardians } from './guardianService.js';
import { countPeople } from './queries.js';
import {
  guardianQuerySchema,
  guardianSchema,
  peopleCountsSchema,
  peopleQuerySchema,
  personSchema,
  personSummarySchema,
} from './schemas.js';
import { getPerson, listPeople, restorePerson } from './service.js';

export const peopleRoutes = [
  defineRoute({
    operationId: 'listPeople',
    method: 'get',
    path: '/people',
    roles: STAFF_ROLES,
    query: peopleQuerySchema,
    response: createPageSchema(personSummarySchema),
    handler: (context, { query }) => listPeople(context, query),
  }),
  defineRoute({
    operationId: 'countPeople',
    method: 'get',
    path: '/people/counts',
    roles: STAFF_ROLES,
    response: peopleCountsSchema,
    handler: (context) => countPeople(context),
  }),
  defineRoute({
    operationId: 'getPerson',
    method: 'get',
    path: '/people/{id}',
    roles: STAFF_ROLES,
    response: personSchema,
    handler: (context, { params }) => getPerson(context, params.id),
  }),
  defineRoute({
    operationId: 'restorePerson',
    method: 'post',
    path: '/people/{id}/restore',
    roles: STAFF_ROLES,
    response: personSchema,
    handler: (context, { params }) => restorePerson(context, params.id),
  }),
  defineRoute({
    operationId: 'listGuardians',
    method: 'get',
    path: '/guardians',
    roles: STAFF_ROLES,
    query: guardianQuerySchema,
    response: createPageSchema(guardianSchema),
    handler: (context, { query }) => listGuardians(context, query),
  }),
];

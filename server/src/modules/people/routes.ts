import { defineRoute } from '../../http/defineRoute.js';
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
    permission: 'people.manage',
    query: peopleQuerySchema,
    response: createPageSchema(personSummarySchema),
    handler: (context, { query }) => listPeople(context, query),
  }),
  defineRoute({
    operationId: 'countPeople',
    method: 'get',
    path: '/people/counts',
    permission: 'people.manage',
    response: peopleCountsSchema,
    handler: (context) => countPeople(context),
  }),
  defineRoute({
    operationId: 'getPerson',
    method: 'get',
    path: '/people/{id}',
    permission: 'people.manage',
    response: personSchema,
    handler: (context, { params }) => getPerson(context, params.id),
  }),
  defineRoute({
    operationId: 'restorePerson',
    method: 'post',
    path: '/people/{id}/restore',
    permission: 'people.manage',
    response: personSchema,
    handler: (context, { params }) => restorePerson(context, params.id),
  }),
  defineRoute({
    operationId: 'listGuardians',
    method: 'get',
    path: '/guardians',
    permission: 'people.manage',
    query: guardianQuerySchema,
    response: createPageSchema(guardianSchema),
    handler: (context, { query }) => listGuardians(context, query),
  }),
];

import { defineRoute, fileResponseSchema } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/pagination.js';
import { getUploadedFile } from '../../http/requestInput.js';
import { guardianQuerySchema, guardianRecordSchema, guardianSummarySchema } from './guardianSchemas.js';
import { getGuardian, listGuardians } from './guardianService.js';
import { openPersonPhoto, readPersonPhoto, setPersonPhoto } from './photoService.js';
import { countPeople } from './queries.js';
import {
  peopleCountsSchema,
  peopleFilterSchema,
  peopleQuerySchema,
  personSchema,
  personSummarySchema,
} from './schemas.js';
import { getPerson, listPeople } from './service.js';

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
    query: peopleFilterSchema,
    response: peopleCountsSchema,
    handler: (context, { query }) => countPeople(context, query),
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
    operationId: 'listGuardians',
    method: 'get',
    path: '/guardians',
    permission: 'people.manage',
    query: guardianQuerySchema,
    response: createPageSchema(guardianSummarySchema),
    handler: (context, { query }) => listGuardians(context, query),
  }),
  defineRoute({
    operationId: 'getGuardian',
    method: 'get',
    path: '/guardians/{id}',
    permission: 'people.manage',
    response: guardianRecordSchema,
    handler: (context, { params }) => getGuardian(context, params.id),
  }),
  defineRoute({
    operationId: 'getPersonPhoto',
    method: 'get',
    path: '/people/{id}/photo',
    permission: 'people.manage',
    rateLimit: 'export',
    streamed: true,
    response: fileResponseSchema,
    handler: (context, { params }) => openPersonPhoto(context, params.id),
  }),
  defineRoute({
    operationId: 'setPersonPhoto',
    method: 'post',
    path: '/people/{id}/photo',
    permission: 'people.manage',
    upload: true,
    rateLimit: 'upload',
    response: personSchema,
    prepare: (context, { request }) => readPersonPhoto(context, getUploadedFile(request)),
    handler: (context, { params, prepared }) => setPersonPhoto(context, params.id, prepared),
  }),
  defineRoute({
    operationId: 'deletePersonPhoto',
    method: 'delete',
    path: '/people/{id}/photo',
    permission: 'people.manage',
    response: personSchema,
    handler: (context, { params }) => setPersonPhoto(context, params.id, null),
  }),
];

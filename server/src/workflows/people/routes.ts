import { defineRoute } from '../../http/defineRoute.js';
import {
  createPersonSchema,
  deletePersonResultSchema,
  personSchema,
  updatePersonSchema,
} from '../../modules/people/index.js';
import { previewPersonDeletion } from './deletionPreviewService.js';
import { getStudentOverview } from './overviewService.js';
import { deletionPreviewSchema, studentOverviewSchema } from './schemas.js';
import { archivePerson, createPerson, deletePerson, restorePerson, updatePerson } from './service.js';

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
  defineRoute({
    operationId: 'previewPersonDeletion',
    method: 'get',
    path: '/people/{id}/deletion-preview',
    permission: 'people.manage',
    response: deletionPreviewSchema,
    handler: (context, { params }) => previewPersonDeletion(context, params.id),
  }),
  defineRoute({
    operationId: 'archivePerson',
    method: 'post',
    path: '/people/{id}/archive',
    permission: 'people.manage',
    response: personSchema,
    handler: (context, { params }) => archivePerson(context, params.id),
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
    operationId: 'getStudentOverview',
    method: 'get',
    path: '/students/{id}/overview',
    permission: 'people.manage',
    response: studentOverviewSchema,
    handler: (context, { params }) => getStudentOverview(context, params.id),
  }),
];

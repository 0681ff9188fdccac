import { defineRoute } from '../../http/defineRoute.js';
import { getLead, leadSchema } from '../../modules/leads/index.js';
import { getPerson, personSchema } from '../../modules/people/index.js';
import { mergeLeads } from './leadService.js';
import { mergePeople } from './personService.js';
import { previewMerge } from './previewService.js';
import { mergePreviewSchema, mergeSchema } from './schemas.js';

export const mergeRoutes = [
  defineRoute({
    operationId: 'previewPersonMerge',
    method: 'get',
    path: '/people/{id}/merge-preview',
    permission: 'people.manage',
    query: mergeSchema,
    response: mergePreviewSchema,
    handler: (context, { params, query }) => previewMerge(context, mergePeople, params.id, query.duplicateId),
  }),
  defineRoute({
    operationId: 'mergePeople',
    method: 'post',
    path: '/people/{id}/merge',
    permission: 'people.manage',
    body: mergeSchema,
    response: personSchema,
    handler: async (context, { params, body }) => {
      await mergePeople(context, params.id, body.duplicateId);
      return getPerson(context, params.id);
    },
  }),
  defineRoute({
    operationId: 'previewLeadMerge',
    method: 'get',
    path: '/leads/{id}/merge-preview',
    permission: 'leads.manage',
    query: mergeSchema,
    response: mergePreviewSchema,
    handler: (context, { params, query }) => previewMerge(context, mergeLeads, params.id, query.duplicateId),
  }),
  defineRoute({
    operationId: 'mergeLeads',
    method: 'post',
    path: '/leads/{id}/merge',
    permission: 'leads.manage',
    body: mergeSchema,
    response: leadSchema,
    handler: async (context, { params, body }) => {
      await mergeLeads(context, params.id, body.duplicateId);
      return getLead(context, params.id);
    },
  }),
];

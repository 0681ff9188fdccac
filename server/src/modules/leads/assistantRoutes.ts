import { defineRoute, STAFF_ROLES } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/pagination.js';
import {
  askAssistant,
  createFaqEntry,
  deleteFaqEntry,
  listFaqEntries,
  updateFaqEntry,
} from './assistantService.js';
import { assistantResultSchema, faqEntryInputSchema, faqEntrySchema, questionSchema } from './schemas.js';

export const assistantRoutes = [
  defineRoute({
    operationId: 'listFaqEntries',
    method: 'get',
    path: '/faq-entries',
    roles: STAFF_ROLES,
    response: createPageSchema(faqEntrySchema),
    handler: (context) => listFaqEntries(context),
  }),
  defineRoute({
    operationId: 'createFaqEntry',
    method: 'post',
    path: '/faq-entries',
    roles: STAFF_ROLES,
    body: faqEntryInputSchema,
    response: faqEntrySchema,
    status: 201,
    handler: (context, { body }) => createFaqEntry(context, body),
  }),
  defineRoute({
    operationId: 'updateFaqEntry',
    method: 'put',
    path: '/faq-entries/{id}',
    roles: STAFF_ROLES,
    body: faqEntryInputSchema,
    response: faqEntrySchema,
    handler: (context, { params, body }) => updateFaqEntry(context, params.id, body),
  }),
  defineRoute({
    operationId: 'patchFaqEntry',
    method: 'patch',
    path: '/faq-entries/{id}',
    roles: STAFF_ROLES,
    body: faqEntryInputSchema.partial(),
    response: faqEntrySchema,
    handler: (context, { params, body }) => updateFaqEntry(context, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteFaqEntry',
    method: 'delete',
    path: '/faq-entries/{id}',
    roles: STAFF_ROLES,
    handler: (context, { params }) => deleteFaqEntry(context, params.id),
  }),
  defineRoute({
    operationId: 'previewAssistantAnswer',
    method: 'post',
    path: '/assistant/preview',
    roles: STAFF_ROLES,
    body: questionSchema,
    response: assistantResultSchema,
    transaction: false,
    handler: (context, { body }) => askAssistant(context, body.question),
  }),
];

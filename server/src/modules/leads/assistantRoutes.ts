import { defineRoute } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/pagination.js';
import {
  askAssistant,
  createFaqEntry,
  deleteFaqEntry,
  getAssistantUsage,
  listFaqEntries,
  updateFaqEntry,
} from './assistantService.js';
import {
  assistantResultSchema,
  assistantUsageSchema,
  faqEntryInputSchema,
  faqEntrySchema,
  questionSchema,
} from './schemas.js';

export const assistantRoutes = [
  defineRoute({
    operationId: 'listFaqEntries',
    method: 'get',
    path: '/faq-entries',
    permission: 'settings.manage',
    response: createPageSchema(faqEntrySchema),
    handler: (context) => listFaqEntries(context),
  }),
  defineRoute({
    operationId: 'createFaqEntry',
    method: 'post',
    path: '/faq-entries',
    permission: 'settings.manage',
    body: faqEntryInputSchema,
    response: faqEntrySchema,
    status: 201,
    handler: (context, { body }) => createFaqEntry(context, body),
  }),
  defineRoute({
    operationId: 'updateFaqEntry',
    method: 'put',
    path: '/faq-entries/{id}',
    permission: 'settings.manage',
    body: faqEntryInputSchema,
    response: faqEntrySchema,
    handler: (context, { params, body }) => updateFaqEntry(context, params.id, body),
  }),
  defineRoute({
    operationId: 'patchFaqEntry',
    method: 'patch',
    path: '/faq-entries/{id}',
    permission: 'settings.manage',
    body: faqEntryInputSchema.partial(),
    response: faqEntrySchema,
    handler: (context, { params, body }) => updateFaqEntry(context, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteFaqEntry',
    method: 'delete',
    path: '/faq-entries/{id}',
    permission: 'settings.manage',
    handler: (context, { params }) => deleteFaqEntry(context, params.id),
  }),
  defineRoute({
    operationId: 'getAssistantUsage',
    method: 'get',
    path: '/assistant/usage',
    permission: 'settings.manage',
    response: assistantUsageSchema,
    handler: (context) => getAssistantUsage(context),
  }),
  defineRoute({
    operationId: 'previewAssistantAnswer',
    method: 'post',
    path: '/assistant/preview',
    permission: 'settings.manage',
    body: questionSchema,
    response: assistantResultSchema,
    transaction: false,
    handler: (context, { body }) => askAssistant(context, body.question),
  }),
];

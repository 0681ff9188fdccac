import { defineRoute, fileResponseSchema } from '../../../http/defineRoute.js';
import { createPageSchema } from '../../../http/pagination.js';
import { getUploadedFile } from '../../../http/requestInput.js';
import { runTask } from '../../../subprocess/runTask.js';
import {
  createStarterTemplateSchema,
  createTemplateSchema,
  mergeTagSchema,
  templatePreviewSchema,
  templateQuerySchema,
  templateSchema,
  updateTemplateSchema,
} from '../schemas.js';
import { createStarterFileTask } from '../subprocessTasks.js';
import { sandboxHeaders } from '../views/htmlPage.js';
import { listMergeTags, readTemplateUpload } from './previewService.js';
import {
  createTemplate,
  getEditableTemplate,
  getTemplate,
  getTemplateFile,
  listTemplates,
  previewTemplate,
  replaceTemplateFile,
  updateTemplate,
} from './templateService.js';

export const templateRoutes = [
  defineRoute({
    operationId: 'listTemplates',
    method: 'get',
    path: '/templates',
    permission: 'documents.manage',
    query: templateQuerySchema,
    response: createPageSchema(templateSchema),
    handler: (context, { query }) => listTemplates(context, query),
  }),
  defineRoute({
    operationId: 'createTemplate',
    method: 'post',
    path: '/templates',
    permission: 'templates.manage',
    upload: true,
    rateLimit: 'upload',
    body: createTemplateSchema,
    response: templateSchema,
    status: 201,
    prepare: (context, { request }) => readTemplateUpload(context, getUploadedFile(request)),
    handler: (context, { body, prepared }) => createTemplate(context, prepared, body.name),
  }),
  defineRoute({
    operationId: 'createStarterTemplate',
    method: 'post',
    path: '/templates/starter',
    permission: 'templates.manage',
    rateLimit: 'upload',
    body: createStarterTemplateSchema,
    response: templateSchema,
    status: 201,
    prepare: async (context, { body }) => {
      const file = await runTask(context, createStarterFileTask, [body.language ?? context.unit.language]);
      return readTemplateUpload(context, file);
    },
    handler: (context, { prepared }) => createTemplate(context, prepared),
  }),
  defineRoute({
    operationId: 'listMergeTags',
    method: 'get',
    path: '/templates/tags',
    permission: 'templates.manage',
    response: createPageSchema(mergeTagSchema),
    handler: async (context) => ({ items: await listMergeTags(context), nextCursor: null }),
  }),
  defineRoute({
    operationId: 'getTemplate',
    method: 'get',
    path: '/templates/{id}',
    permission: 'documents.manage',
    response: templateSchema,
    handler: (context, { params }) => getTemplate(context, params.id),
  }),
  defineRoute({
    operationId: 'updateTemplate',
    method: 'patch',
    path: '/templates/{id}',
    permission: 'templates.manage',
    body: updateTemplateSchema,
    response: templateSchema,
    handler: (context, { params, body }) => updateTemplate(context, params.id, body),
  }),
  defineRoute({
    operationId: 'previewTemplate',
    method: 'get',
    path: '/templates/{id}/preview',
    permission: 'documents.manage',
    rateLimit: 'export',
    response: templatePreviewSchema,
    handler: async (context, { params }) => ({ html: await previewTemplate(context, params.id) }),
  }),
  defineRoute({
    operationId: 'downloadTemplateFile',
    method: 'get',
    path: '/templates/{id}/file',
    permission: 'templates.manage',
    rateLimit: 'export',
    streamed: true,
    response: fileResponseSchema,
    handler: async (context, { params }) => {
      const { name, ...file } = await getTemplateFile(context, params.id);
      return { ...file, fileName: name, headers: sandboxHeaders };
    },
  }),
  defineRoute({
    operationId: 'replaceTemplateFile',
    method: 'post',
    path: '/templates/{id}/file',
    permission: 'templates.manage',
    upload: true,
    rateLimit: 'upload',
    response: templateSchema,
    prepare: async (context, { params, request }) => {
      await getEditableTemplate(context, params.id);
      return readTemplateUpload(context, getUploadedFile(request));
    },
    handler: (context, { params, prepared }) => replaceTemplateFile(context, params.id, prepared),
  }),
];

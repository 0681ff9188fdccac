import { defineRoute, fileResponseSchema, STAFF_ROLES } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/pagination.js';
import { getUploadedFile } from '../../http/requestInput.js';
import { createExampleFile } from './exampleFile.js';
import {
  importPreviewSchema,
  importRowQuerySchema,
  importRowSchema,
  importSummarySchema,
  updateImportSchema,
} from './schemas.js';
import { commitImport, createImport, getImportPreview, listImportRows, updateImport } from './service.js';

export const importRoutes = [
  defineRoute({
    operationId: 'createImport',
    method: 'post',
    path: '/imports',
    roles: STAFF_ROLES,
    upload: true,
    rateLimit: 'upload',
    // It writes one row, and its response holds personal data that an idempotency key would keep.
    transaction: false,
    response: importPreviewSchema,
    status: 201,
    handler: (context, { request }) => createImport(context, getUploadedFile(request)),
  }),
  defineRoute({
    operationId: 'downloadImportExample',
    method: 'get',
    path: '/imports/example',
    roles: STAFF_ROLES,
    rateLimit: 'export',
    response: fileResponseSchema,
    handler: (context) => createExampleFile(context),
  }),
  defineRoute({
    operationId: 'getImport',
    method: 'get',
    path: '/imports/{id}',
    roles: STAFF_ROLES,
    response: importPreviewSchema,
    handler: (context, { params }) => getImportPreview(context, params.id),
  }),
  defineRoute({
    operationId: 'listImportRows',
    method: 'get',
    path: '/imports/{id}/rows',
    roles: STAFF_ROLES,
    query: importRowQuerySchema,
    response: createPageSchema(importRowSchema),
    handler: (context, { params, query }) => listImportRows(context, params.id, query),
  }),
  defineRoute({
    operationId: 'updateImport',
    method: 'patch',
    path: '/imports/{id}',
    roles: STAFF_ROLES,
    body: updateImportSchema,
    response: importPreviewSchema,
    handler: (context, { params, body }) => updateImport(context, params.id, body),
  }),
  defineRoute({
    operationId: 'commitImport',
    method: 'post',
    path: '/imports/{id}/commit',
    roles: STAFF_ROLES,
    response: importSummarySchema,
    handler: (context, { params }) => commitImport(context, params.id),
  }),
];

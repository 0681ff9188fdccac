import { runInTransaction } from '../../context.js';
import { defineRoute, fileResponseSchema, MEGABYTE } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/pagination.js';
import { getUploadedFile } from '../../http/requestInput.js';
import { SerialQueue } from '../../subprocess/SerialQueue.js';
import { createExampleFile } from './exampleFile.js';
import { importRowQuerySchema, importRowSchema } from './rowSchemas.js';
import { importPreviewSchema, importSummarySchema, updateImportSchema } from './schemas.js';
import { commitImport, createImport, getImportPreview, listImportRows, updateImport } from './service.js';

// Each request holds its whole sheet in memory, so an instance serves one at a time. A write starts its
// transaction after the wait, which keeps waiting requests from exhausting the connection pool.
const importQueue = new SerialQueue({ maxWaitingPerUnit: 10 });

export const importRoutes = [
  defineRoute({
    operationId: 'createImport',
    method: 'post',
    path: '/imports',
    permission: 'imports.manage',
    upload: true,
    rateLimit: 'upload',
    transaction: false,
    response: importPreviewSchema,
    status: 201,
    handler: (context, { request }) =>
      importQueue.runOperation(context, () => createImport(context, getUploadedFile(request))),
  }),
  defineRoute({
    operationId: 'downloadImportExample',
    method: 'get',
    path: '/imports/example',
    permission: 'imports.manage',
    rateLimit: 'export',
    response: fileResponseSchema,
    handler: (context) => createExampleFile(context),
  }),
  defineRoute({
    operationId: 'getImport',
    method: 'get',
    path: '/imports/{id}',
    permission: 'imports.manage',
    response: importPreviewSchema,
    handler: (context, { params }) =>
      importQueue.runOperation(context, () => getImportPreview(context, params.id)),
  }),
  defineRoute({
    operationId: 'listImportRows',
    method: 'get',
    path: '/imports/{id}/rows',
    permission: 'imports.manage',
    query: importRowQuerySchema,
    response: createPageSchema(importRowSchema),
    handler: (context, { params, query }) =>
      importQueue.runOperation(context, () => listImportRows(context, params.id, query)),
  }),
  defineRoute({
    operationId: 'updateImport',
    method: 'patch',
    path: '/imports/{id}',
    permission: 'imports.manage',
    body: updateImportSchema,
    maxBodyBytes: 2 * MEGABYTE,
    response: importPreviewSchema,
    transaction: false,
    unitLock: 'shared',
    handler: (context, { params, body }) =>
      importQueue.runOperation(context, () =>
        runInTransaction(context, (transactionContext) => updateImport(transactionContext, params.id, body)),
      ),
  }),
  defineRoute({
    operationId: 'commitImport',
    method: 'post',
    path: '/imports/{id}/commit',
    permission: 'imports.manage',
    response: importSummarySchema,
    transaction: false,
    handler: (context, { params }) =>
      importQueue.runOperation(context, () =>
        runInTransaction(context, (transactionContext) => commitImport(transactionContext, params.id)),
      ),
  }),
];

import { defineRoute } from '../../http/defineRoute.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { getUploadedFile } from '../../http/requestInput.js';
import { commitStatement } from './commitService.js';
import { lineQuerySchema, lineSchema } from './lines/lineSchemas.js';
import {
  commitResultSchema,
  missingTransferSchema,
  statementSchema,
  statementSummarySchema,
  updateStatementSchema,
} from './schemas.js';
import {
  deleteStatement,
  getStatement,
  listLines,
  listMissingTransfers,
  listStatements,
  rematchStatement,
} from './service.js';
import { createStatement, parseStoredSheet, parseUpload, replaceLines } from './uploadService.js';

export const bankStatementRoutes = [
  defineRoute({
    operationId: 'createBankStatement',
    method: 'post',
    path: '/bank-statements',
    permission: 'bankStatements.manage',
    upload: true,
    rateLimit: 'upload',
    response: statementSchema,
    status: 201,
    prepare: (context, { request }) => parseUpload(context, getUploadedFile(request)),
    handler: (context, { request, prepared }) => createStatement(context, getUploadedFile(request), prepared),
  }),
  defineRoute({
    operationId: 'listBankStatements',
    method: 'get',
    path: '/bank-statements',
    permission: 'bankStatements.manage',
    query: pageQuerySchema,
    response: createPageSchema(statementSummarySchema),
    handler: (context, { query }) => listStatements(context, query),
  }),
  defineRoute({
    operationId: 'getBankStatement',
    method: 'get',
    path: '/bank-statements/{id}',
    permission: 'bankStatements.manage',
    response: statementSchema,
    handler: (context, { params }) => getStatement(context, params.id),
  }),
  defineRoute({
    operationId: 'updateBankStatement',
    method: 'patch',
    path: '/bank-statements/{id}',
    permission: 'bankStatements.manage',
    body: updateStatementSchema,
    response: statementSchema,
    prepare: (context, { params, body }) => parseStoredSheet(context, params.id, body),
    handler: (context, { params, prepared }) => replaceLines(context, params.id, prepared),
  }),
  defineRoute({
    operationId: 'deleteBankStatement',
    method: 'delete',
    path: '/bank-statements/{id}',
    permission: 'bankStatements.manage',
    handler: (context, { params }) => deleteStatement(context, params.id),
  }),
  defineRoute({
    operationId: 'listBankLines',
    method: 'get',
    path: '/bank-statements/{id}/lines',
    permission: 'bankStatements.manage',
    query: lineQuerySchema,
    response: createPageSchema(lineSchema),
    handler: (context, { params, query }) => listLines(context, params.id, query),
  }),
  defineRoute({
    operationId: 'listMissingTransfers',
    method: 'get',
    path: '/bank-statements/{id}/missing-transfers',
    permission: 'bankStatements.manage',
    query: pageQuerySchema,
    response: createPageSchema(missingTransferSchema),
    handler: (context, { params, query }) => listMissingTransfers(context, params.id, query),
  }),
  defineRoute({
    operationId: 'rematchBankStatement',
    method: 'post',
    path: '/bank-statements/{id}/rematch',
    permission: 'bankStatements.manage',
    response: statementSchema,
    handler: (context, { params }) => rematchStatement(context, params.id),
  }),
  defineRoute({
    operationId: 'commitBankStatement',
    method: 'post',
    path: '/bank-statements/{id}/commit',
    permission: 'bankStatements.manage',
    transaction: false,
    response: commitResultSchema,
    handler: (context, { params }) => commitStatement(context, params.id),
  }),
];

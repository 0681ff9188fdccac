import { contentTypes } from '../../fileFormats/fileTypes.js';
import { definePublicRoute, defineRoute, fileResponseSchema } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/pagination.js';
import { getUploadedFile } from '../../http/requestInput.js';
import { openFile } from '../files/index.js';
import { attachContract, renderRequestedContract } from './contracts/contractService.js';
import { createDocumentLink, getLinkedDocument, renderLinkedView } from './linkService.js';
import {
  documentLinkSchema,
  documentQuerySchema,
  documentSchema,
  generateDocumentSchema,
  linkQuerySchema,
} from './schemas.js';
import { attachSignedCopy, deleteSignedCopy, getDocument, listDocuments, readSignedCopy } from './service.js';
import { sandboxHeaders } from './views/htmlPage.js';

export const documentRoutes = [
  defineRoute({
    operationId: 'listDocuments',
    method: 'get',
    path: '/documents',
    permission: 'documents.read',
    query: documentQuerySchema,
    response: createPageSchema(documentSchema),
    handler: (context, { query }) => listDocuments(context, query),
  }),
  defineRoute({
    operationId: 'generateDocument',
    method: 'post',
    path: '/documents',
    permission: 'documents.manage',
    body: generateDocumentSchema,
    response: documentSchema,
    status: 201,
    prepare: (context, { body }) => renderRequestedContract(context, body),
    handler: (context, { prepared }) => attachContract(context, prepared),
  }),
  defineRoute({
    operationId: 'getDocument',
    method: 'get',
    path: '/documents/{id}',
    permission: 'documents.read',
    response: documentSchema,
    handler: (context, { params }) => getDocument(context, params.id),
  }),
  defineRoute({
    operationId: 'attachSignedCopy',
    method: 'post',
    path: '/documents/{id}/signed-copies',
    permission: 'documents.manage',
    upload: true,
    rateLimit: 'upload',
    response: documentSchema,
    status: 201,
    prepare: (context, { params, request }) => readSignedCopy(context, params.id, getUploadedFile(request)),
    handler: (context, { prepared }) => attachSignedCopy(context, prepared),
  }),
  defineRoute({
    operationId: 'deleteSignedCopy',
    method: 'delete',
    path: '/documents/{id}',
    permission: 'documents.manage',
    handler: (context, { params }) => deleteSignedCopy(context, params.id),
  }),
  defineRoute({
    operationId: 'getDocumentLink',
    method: 'get',
    path: '/documents/{id}/link',
    permission: 'documents.read',
    response: documentLinkSchema,
    handler: (context, { params }) => createDocumentLink(context, params.id),
  }),
  definePublicRoute({
    operationId: 'downloadDocument',
    method: 'get',
    path: '/documents/{id}/file',
    rateLimit: 'export',
    streamed: true,
    query: linkQuerySchema,
    response: fileResponseSchema,
    getUnitId: async (context, { params, query }) =>
      (await getLinkedDocument(context, params.id, query.token)).unitId,
    handler: async (context, { params, query }) => {
      const { fileKey } = await getLinkedDocument(context, params.id, query.token);
      const { name, ...file } = await openFile(context, fileKey);
      return { ...file, fileName: name, headers: sandboxHeaders };
    },
  }),
  definePublicRoute({
    operationId: 'viewDocument',
    method: 'get',
    path: '/documents/{id}/view',
    rateLimit: 'export',
    query: linkQuerySchema,
    response: fileResponseSchema,
    getUnitId: async (context, { params, query }) =>
      (await getLinkedDocument(context, params.id, query.token)).unitId,
    handler: async (context, { params, query }) => ({
      content: await renderLinkedView(context, params.id, query.token),
      contentType: contentTypes.html,
      headers: sandboxHeaders,
    }),
  }),
];

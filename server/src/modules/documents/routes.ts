import { contentTypes } from '../../fileFormats/fileTypes.js';
import { definePublicRoute, defineRoute, fileResponseSchema } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/pagination.js';
import { getUploadedFile } from '../../http/requestInput.js';
import { openFile } from '../files/index.js';
import { attachContract, previewContract, renderRequestedContract } from './contracts/contractService.js';
import { createDocumentLink, getLinkedDocument, renderLinkedView } from './linkService.js';
import {
  contractPreviewSchema,
  createAttachmentSchema,
  documentLinkSchema,
  documentQuerySchema,
  documentSchema,
  generateDocumentSchema,
  linkQuerySchema,
  pdfPagesQuerySchema,
  pdfPagesSchema,
  updateAttachmentSchema,
} from './schemas.js';
import { getDocument, listDocuments } from './service.js';
import {
  attachSignedCopy,
  createAttachment,
  deleteUpload,
  readSignedCopy,
  readStudentAttachment,
  updateAttachment,
} from './uploadService.js';
import { sandboxHeaders } from './views/htmlPage.js';
import { renderDocumentPages } from './views/pdfPagesService.js';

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
    operationId: 'previewContract',
    method: 'post',
    path: '/documents/preview',
    permission: 'documents.manage',
    transaction: false,
    body: generateDocumentSchema,
    response: contractPreviewSchema,
    handler: (context, { body }) => previewContract(context, body),
  }),
  defineRoute({
    operationId: 'createAttachment',
    method: 'post',
    path: '/people/{id}/documents',
    permission: 'documents.manage',
    upload: true,
    rateLimit: 'upload',
    body: createAttachmentSchema,
    response: documentSchema,
    status: 201,
    prepare: (context, { params, body, request }) =>
      readStudentAttachment(context, params.id, getUploadedFile(request), body),
    handler: (context, { prepared }) => createAttachment(context, prepared),
  }),
  defineRoute({
    operationId: 'updateAttachment',
    method: 'patch',
    path: '/documents/{id}',
    permission: 'documents.manage',
    body: updateAttachmentSchema,
    response: documentSchema,
    handler: (context, { params, body }) => updateAttachment(context, params.id, body),
  }),
  defineRoute({
    operationId: 'listDocumentPages',
    method: 'get',
    path: '/documents/{id}/pages',
    permission: 'documents.read',
    rateLimit: 'export',
    query: pdfPagesQuerySchema,
    response: pdfPagesSchema,
    handler: (context, { params, query }) => renderDocumentPages(context, params.id, query.from),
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
    handler: (context, { params }) => deleteUpload(context, params.id),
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

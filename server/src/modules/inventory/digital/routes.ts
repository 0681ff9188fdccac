import { defineRoute, fileResponseSchema } from '../../../http/defineRoute.js';
import { getUploadedFile } from '../../../http/requestInput.js';
import { readAttachment } from '../../files/index.js';
import { materialTitleSchema } from '../schemas.js';
import { classIssueInputSchema, classIssueQuerySchema, classIssueSchema } from './schemas.js';
import { issueTitleToClass, openMaterialPdf, previewClassIssue, saveTitlePdf } from './service.js';

export const digitalBookRoutes = [
  defineRoute({
    operationId: 'uploadTitlePdf',
    method: 'post',
    path: '/material-titles/{id}/pdf',
    permission: 'books.manage',
    upload: true,
    rateLimit: 'upload',
    response: materialTitleSchema,
    prepare: (context, { request }) => readAttachment(context, getUploadedFile(request), ['pdf']),
    handler: (context, { params, prepared }) => saveTitlePdf(context, params.id, prepared),
  }),
  defineRoute({
    operationId: 'deleteTitlePdf',
    method: 'delete',
    path: '/material-titles/{id}/pdf',
    permission: 'books.manage',
    response: materialTitleSchema,
    handler: (context, { params }) => saveTitlePdf(context, params.id, null),
  }),
  defineRoute({
    operationId: 'getMaterialPdf',
    method: 'get',
    path: '/materials/{id}/pdf',
    permission: 'books.read',
    rateLimit: 'export',
    streamed: true,
    response: fileResponseSchema,
    handler: async (context, { params }) => {
      const file = await openMaterialPdf(context, params.id);
      return { ...file, fileName: file.name };
    },
  }),
  defineRoute({
    operationId: 'previewClassIssue',
    method: 'get',
    path: '/material-titles/{id}/class-issue',
    permission: 'books.manage',
    query: classIssueQuerySchema,
    response: classIssueSchema,
    handler: (context, { params, query }) => previewClassIssue(context, params.id, query.classId),
  }),
  defineRoute({
    operationId: 'issueTitleToClass',
    method: 'post',
    path: '/material-titles/{id}/class-issue',
    permission: 'books.manage',
    body: classIssueInputSchema,
    response: classIssueSchema,
    handler: (context, { params, body }) => issueTitleToClass(context, params.id, body),
  }),
];

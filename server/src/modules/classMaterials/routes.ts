import { defineRoute, fileResponseSchema } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/pagination.js';
import { getUploadedFile } from '../../http/requestInput.js';
import { readAttachment } from '../files/index.js';
import { classMaterialSchema, courseworkQuerySchema, shareFileSchema, shareLinkSchema } from './schemas.js';
import {
  deleteClassMaterial,
  getClassMaterial,
  listClassMaterials,
  openClassMaterialFile,
  shareFile,
  shareLink,
} from './service.js';

export const classMaterialRoutes = [
  defineRoute({
    operationId: 'listClassMaterials',
    method: 'get',
    path: '/class-materials',
    permission: 'coursework.read',
    query: courseworkQuerySchema,
    response: createPageSchema(classMaterialSchema),
    handler: (context, { query }) => listClassMaterials(context, query),
  }),
  defineRoute({
    operationId: 'shareClassLink',
    method: 'post',
    path: '/classes/{id}/links',
    permission: 'coursework.manage',
    body: shareLinkSchema,
    response: classMaterialSchema,
    status: 201,
    handler: (context, { params, body }) => shareLink(context, params.id, body),
  }),
  defineRoute({
    operationId: 'shareClassFile',
    method: 'post',
    path: '/classes/{id}/files',
    permission: 'coursework.manage',
    upload: true,
    rateLimit: 'upload',
    body: shareFileSchema,
    response: classMaterialSchema,
    status: 201,
    prepare: (context, { request }) =>
      readAttachment(context, getUploadedFile(request), ['pdf', 'audio', 'image']),
    handler: (context, { params, body, prepared }) =>
      shareFile(context, { ...body, classId: params.id }, prepared),
  }),
  defineRoute({
    operationId: 'getClassMaterial',
    method: 'get',
    path: '/class-materials/{id}',
    permission: 'coursework.read',
    response: classMaterialSchema,
    handler: (context, { params }) => getClassMaterial(context, params.id),
  }),
  defineRoute({
    operationId: 'getClassMaterialFile',
    method: 'get',
    path: '/class-materials/{id}/file',
    permission: 'coursework.read',
    rateLimit: 'export',
    streamed: true,
    response: fileResponseSchema,
    handler: async (context, { params }) => {
      const file = await openClassMaterialFile(context, params.id);
      return { ...file, fileName: file.name };
    },
  }),
  defineRoute({
    operationId: 'deleteClassMaterial',
    method: 'delete',
    path: '/class-materials/{id}',
    permission: 'coursework.manage',
    handler: (context, { params }) => deleteClassMaterial(context, params.id),
  }),
];

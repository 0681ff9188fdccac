import { defineRoute, fileResponseSchema, KILOBYTE } from '../../http/defineRoute.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { getUploadedFile } from '../../http/requestInput.js';
import { readAttachment } from '../files/index.js';
import {
  announcementPreviewSchema,
  announcementQuerySchema,
  announcementSchema,
  announcementStudentSchema,
  audienceInputSchema,
  createAnnouncementSchema,
  uploadAnnouncementSchema,
} from './schemas.js';
import {
  createAnnouncement,
  deleteAnnouncement,
  getAnnouncement,
  listAnnouncements,
  listAnnouncementStudents,
  openAttachment,
  previewAnnouncement,
} from './service.js';

export const announcementRoutes = [
  defineRoute({
    operationId: 'listAnnouncements',
    method: 'get',
    path: '/announcements',
    permission: 'announcements.send',
    query: announcementQuerySchema,
    response: createPageSchema(announcementSchema),
    handler: (context, { query }) => listAnnouncements(context, query),
  }),
  defineRoute({
    operationId: 'previewAnnouncement',
    method: 'post',
    path: '/announcements/preview',
    permission: 'announcements.send',
    transaction: false,
    body: audienceInputSchema,
    response: announcementPreviewSchema,
    handler: (context, { body }) => previewAnnouncement(context, body),
  }),
  defineRoute({
    operationId: 'createAnnouncement',
    method: 'post',
    path: '/announcements',
    permission: 'announcements.send',
    body: createAnnouncementSchema,
    response: announcementSchema,
    status: 201,
    handler: (context, { body }) => createAnnouncement(context, body),
  }),
  defineRoute({
    operationId: 'createAnnouncementWithAttachment',
    method: 'post',
    path: '/announcements/with-attachment',
    permission: 'announcements.send',
    upload: true,
    maxFieldBytes: 8 * KILOBYTE,
    rateLimit: 'upload',
    body: uploadAnnouncementSchema,
    response: announcementSchema,
    status: 201,
    prepare: (context, { request }) => readAttachment(context, getUploadedFile(request), ['image', 'pdf']),
    handler: (context, { body, prepared: { name, contentType, content } }) =>
      createAnnouncement(context, body, { name, contentType, content }),
  }),
  defineRoute({
    operationId: 'getAnnouncement',
    method: 'get',
    path: '/announcements/{id}',
    permission: 'notifications.read',
    response: announcementSchema,
    handler: (context, { params }) => getAnnouncement(context, params.id),
  }),
  defineRoute({
    operationId: 'getAnnouncementAttachment',
    method: 'get',
    path: '/announcements/{id}/attachment',
    permission: 'notifications.read',
    rateLimit: 'export',
    streamed: true,
    response: fileResponseSchema,
    handler: async (context, { params }) => {
      const file = await openAttachment(context, params.id);
      return { ...file, fileName: file.name };
    },
  }),
  defineRoute({
    operationId: 'listAnnouncementStudents',
    method: 'get',
    path: '/announcements/{id}/students',
    permission: 'announcements.send',
    query: pageQuerySchema,
    response: createPageSchema(announcementStudentSchema),
    handler: (context, { params, query }) => listAnnouncementStudents(context, params.id, query),
  }),
  defineRoute({
    operationId: 'deleteAnnouncement',
    method: 'delete',
    path: '/announcements/{id}',
    permission: 'announcements.send',
    handler: (context, { params }) => deleteAnnouncement(context, params.id),
  }),
];

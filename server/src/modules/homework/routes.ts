import { defineRoute, fileResponseSchema, KILOBYTE } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/pagination.js';
import { getUploadedFile } from '../../http/requestInput.js';
import { readAttachment } from '../files/index.js';
import type { SubmissionKey } from './queries.js';
import {
  answerSchema,
  homeworkQuerySchema,
  homeworkSchema,
  homeworkSummarySchema,
  reviewInputSchema,
  submissionInputSchema,
} from './schemas.js';
import { deleteHomework, getHomework, listHomework } from './service.js';
import { openSubmissionPhoto, reviewHomework, submitHomework } from './submissionService.js';

function toSubmissionKey({ id, studentId }: { id: string; studentId: string }): SubmissionKey {
  return { homeworkId: id, studentId };
}

export const homeworkRoutes = [
  defineRoute({
    operationId: 'listHomework',
    method: 'get',
    path: '/homework',
    permission: 'coursework.read',
    query: homeworkQuerySchema,
    response: createPageSchema(homeworkSummarySchema),
    handler: (context, { query }) => listHomework(context, query),
  }),
  defineRoute({
    operationId: 'getHomework',
    method: 'get',
    path: '/homework/{id}',
    permission: 'coursework.read',
    response: homeworkSchema,
    handler: (context, { params }) => getHomework(context, params.id),
  }),
  defineRoute({
    operationId: 'deleteHomework',
    method: 'delete',
    path: '/homework/{id}',
    permission: 'coursework.manage',
    handler: (context, { params }) => deleteHomework(context, params.id),
  }),
  defineRoute({
    operationId: 'submitHomework',
    method: 'put',
    path: '/homework/{id}/students/{studentId}/submission',
    permission: 'homework.submit',
    body: submissionInputSchema,
    response: homeworkSchema,
    handler: (context, { params, body }) => submitHomework(context, toSubmissionKey(params), body),
  }),
  defineRoute({
    operationId: 'submitHomeworkPhoto',
    method: 'post',
    path: '/homework/{id}/students/{studentId}/photo',
    permission: 'homework.submit',
    upload: true,
    maxFieldBytes: 20 * KILOBYTE,
    rateLimit: 'upload',
    body: answerSchema,
    response: homeworkSchema,
    prepare: (context, { request }) => readAttachment(context, getUploadedFile(request), ['image']),
    handler: (context, { params, body, prepared }) =>
      submitHomework(context, toSubmissionKey(params), body, prepared),
  }),
  defineRoute({
    operationId: 'getHomeworkPhoto',
    method: 'get',
    path: '/homework/{id}/students/{studentId}/photo',
    permission: 'coursework.read',
    rateLimit: 'export',
    streamed: true,
    response: fileResponseSchema,
    handler: async (context, { params }) => {
      const file = await openSubmissionPhoto(context, toSubmissionKey(params));
      return { ...file, fileName: file.name };
    },
  }),
  defineRoute({
    operationId: 'reviewHomework',
    method: 'put',
    path: '/homework/{id}/students/{studentId}/review',
    permission: 'coursework.manage',
    body: reviewInputSchema,
    response: homeworkSchema,
    handler: (context, { params, body }) => reviewHomework(context, toSubmissionKey(params), body),
  }),
];

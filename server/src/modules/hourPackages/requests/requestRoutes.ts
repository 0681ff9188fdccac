import { defineRoute } from '../../../http/defineRoute.js';
import { createPageSchema } from '../../../http/pagination.js';
import { getAvailability, listOpenTimes, saveAvailability } from './availabilityService.js';
import {
  availabilitySchema,
  createRequestSchema,
  openTimesQuerySchema,
  openTimesSchema,
  requestQuerySchema,
  requestSchema,
} from './requestSchemas.js';
import {
  confirmRequest,
  createRequest,
  declineRequest,
  listRequests,
  withdrawRequest,
} from './requestService.js';

export const lessonRequestRoutes = [
  defineRoute({
    operationId: 'getAvailability',
    method: 'get',
    path: '/people/{id}/availability',
    permission: 'privateLessons.manage',
    response: availabilitySchema,
    handler: (context, { params }) => getAvailability(context, params.id),
  }),
  defineRoute({
    operationId: 'saveAvailability',
    method: 'put',
    path: '/people/{id}/availability',
    permission: 'privateLessons.manage',
    body: availabilitySchema,
    response: availabilitySchema,
    handler: (context, { params, body }) => saveAvailability(context, params.id, body),
  }),
  defineRoute({
    operationId: 'listOpenTimes',
    method: 'get',
    path: '/hour-packages/{id}/open-times',
    permission: 'lessons.read',
    query: openTimesQuerySchema,
    response: openTimesSchema,
    handler: (context, { params, query }) => listOpenTimes(context, params.id, query),
  }),
  defineRoute({
    operationId: 'listLessonRequests',
    method: 'get',
    path: '/lesson-requests',
    permission: 'lessons.read',
    query: requestQuerySchema,
    response: createPageSchema(requestSchema),
    handler: (context, { query }) => listRequests(context, query),
  }),
  defineRoute({
    operationId: 'createLessonRequest',
    method: 'post',
    path: '/hour-packages/{id}/requests',
    permission: 'privateLessons.request',
    body: createRequestSchema,
    response: requestSchema,
    status: 201,
    handler: (context, { params, body }) => createRequest(context, params.id, body),
  }),
  defineRoute({
    operationId: 'confirmLessonRequest',
    method: 'post',
    path: '/lesson-requests/{id}/confirm',
    permission: 'privateLessons.manage',
    handler: (context, { params }) => confirmRequest(context, params.id),
  }),
  defineRoute({
    operationId: 'declineLessonRequest',
    method: 'post',
    path: '/lesson-requests/{id}/decline',
    permission: 'privateLessons.manage',
    handler: (context, { params }) => declineRequest(context, params.id),
  }),
  defineRoute({
    operationId: 'withdrawLessonRequest',
    method: 'post',
    path: '/lesson-requests/{id}/withdraw',
    permission: 'privateLessons.request',
    handler: (context, { params }) => withdrawRequest(context, params.id),
  }),
];

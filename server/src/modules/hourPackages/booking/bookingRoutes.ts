import { defineRoute } from '../../../http/defineRoute.js';
import { createPageSchema } from '../../../http/pagination.js';
import { lessonSchema, occurrenceSchema } from '../../classes/index.js';
import {
  bookingPreviewSchema,
  bookingSchema,
  cancelPrivateLessonSchema,
  packageLessonQuerySchema,
  packageLessonSchema,
} from './bookingSchemas.js';
import { bookLessons, previewBooking } from './bookingService.js';
import {
  cancelPrivateLesson,
  listPackageLessons,
  movePrivateLesson,
  waivePrivateLesson,
} from './lessonService.js';

export const bookingRoutes = [
  defineRoute({
    operationId: 'listHourPackageLessons',
    method: 'get',
    path: '/hour-packages/{id}/lessons',
    permission: 'lessons.read',
    query: packageLessonQuerySchema,
    response: createPageSchema(packageLessonSchema),
    handler: (context, { params, query }) => listPackageLessons(context, params.id, query),
  }),
  defineRoute({
    operationId: 'previewPrivateLessons',
    method: 'post',
    path: '/hour-packages/{id}/lesson-preview',
    permission: 'privateLessons.manage',
    body: bookingSchema,
    response: bookingPreviewSchema,
    transaction: false,
    handler: (context, { params, body }) => previewBooking(context, params.id, body),
  }),
  defineRoute({
    operationId: 'bookPrivateLessons',
    method: 'post',
    path: '/hour-packages/{id}/lessons',
    permission: 'privateLessons.manage',
    body: bookingSchema,
    response: lessonSchema,
    status: 201,
    handler: (context, { params, body }) => bookLessons(context, params.id, body),
  }),
  defineRoute({
    operationId: 'movePrivateLesson',
    method: 'post',
    path: '/private-lessons/{id}/move',
    permission: 'privateLessons.manage',
    body: occurrenceSchema,
    response: packageLessonSchema,
    handler: (context, { params, body }) => movePrivateLesson(context, params.id, body),
  }),
  defineRoute({
    operationId: 'cancelPrivateLesson',
    method: 'post',
    path: '/private-lessons/{id}/cancel',
    permission: 'privateLessons.manage',
    body: cancelPrivateLessonSchema,
    response: packageLessonSchema,
    handler: (context, { params, body }) => cancelPrivateLesson(context, params.id, body.cancelledBy),
  }),
  defineRoute({
    operationId: 'waivePrivateLesson',
    method: 'post',
    path: '/private-lessons/{id}/waive',
    permission: 'classes.manage',
    response: packageLessonSchema,
    handler: (context, { params }) => waivePrivateLesson(context, params.id),
  }),
];

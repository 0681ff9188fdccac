import { ALL_ROLES, defineRoute, STAFF_ROLES } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/pagination.js';
import { cancelLesson, createLesson, getLessonWarnings, getReplacementOccurrence, restoreLesson, updateLesson } from './lessonChangeService.js';
import { cancelLessonResultSchema, cancelLessonSchema, classLessonQuerySchema, createLessonSchema, lessonQuerySchema, lessonSchema, lessonWarningQuerySchema, lessonWarningsSchema, occurrenceSchema, updateLessonSchema } from './lessonSchemas.js';
import { getLesson, listClassLessons, listLessons } from './lessonService.js';

export const lessonRoutes = [
  defineRoute({
    operationId: 'listLessons',
    method: 'get',
    path: '/lessons',
    roles: ALL_ROLES,
    query: lessonQuerySchema,
    response: createPageSchema(lessonSchema),
    handler: (context, { query }) => listLessons(context, query),
  }),
  defineRoute({
    operationId: 'listClassLessons',
    method: 'get',
    path: '/classes/{id}/lessons',
    roles: ALL_ROLES,
    query: classLessonQuerySchema,
    response: createPageSchema(lessonSchema),
    handler: (context, { params, query }) => listClassLessons(context, params.id, query),
  }),
  defineRoute({
    operationId: 'createLesson',
    method: 'post',
    path: '/classes/{id}/lessons',
    roles: STAFF_ROLES,
    body: createLessonSchema,
    response: lessonSchema,
    status: 201,
    handler: (context, { params, body }) => createLesson(context, params.id, body),
  }),
  defineRoute({
    operationId: 'getLessonWarnings',
    method: 'get',
    path: '/classes/{id}/lesson-warnings',
    roles: STAFF_ROLES,
    query: lessonWarningQuerySchema,
    response: lessonWarningsSchema,
    handler: (context, { params, query }) => getLessonWarnings(context, params.id, query),
  }),
  defineRoute({
    operationId: 'getReplacementOccurrence',
    method: 'get',
    path: '/classes/{id}/replacement-slot',
    roles: STAFF_ROLES,
    response: occurrenceSchema,
    handler: (context, { params }) => getReplacementOccurrence(context, params.id),
  }),
  defineRoute({
    operationId: 'getLesson',
    method: 'get',
    path: '/lessons/{id}',
    roles: STAFF_ROLES,
    response: lessonSchema,
    handler: (context, { params }) => getLesson(context, params.id),
  }),
  defineRoute({
    operationId: 'updateLesson',
    method: 'patch',
    path: '/lessons/{id}',
    roles: STAFF_ROLES,
    body: updateLessonSchema,
    response: lessonSchema,
    handler: (context, { params, body }) => updateLesson(context, params.id, body),
  }),
  defineRoute({
    operationId: 'cancelLesson',
    method: 'post',
    path: '/lessons/{id}/cancel',
    roles: STAFF_ROLES,
    body: cancelLessonSchema,
    response: cancelLessonResultSchema,
    handler: (context, { params, body }) => cancelLesson(context, params.id, body.addReplacement),
  }),
  defineRoute({
    operationId: 'restoreLesson',
    method: 'post',
    path: '/lessons/{id}/restore',
    roles: STAFF_ROLES,
    response: lessonSchema,
    handler: (context, { params }) => restoreLesson(context, params.id),
  }),
];

import { ALL_ROLES, defineRoute } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/pagination.js';
import { classLessonQuerySchema, lessonQuerySchema, lessonSchema } from './lessonSchemas.js';
import { listClassLessons, listLessons } from './lessonService.js';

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
];

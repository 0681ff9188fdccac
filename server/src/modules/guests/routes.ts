import { defineRoute } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/pagination.js';
import { listGuestLessons } from './lessonService.js';
import { guestLessonQuerySchema, guestLessonSchema } from './schemas.js';

export const guestRoutes = [
  defineRoute({
    operationId: 'listGuestLessons',
    method: 'get',
    path: '/guest-lessons',
    permission: 'leads.manage',
    query: guestLessonQuerySchema,
    response: createPageSchema(guestLessonSchema),
    handler: (context, { query }) => listGuestLessons(context, query),
  }),
];

import { defineRoute } from '../../http/defineRoute.js';
import { timetableQuerySchema, timetableSchema } from './schemas.js';
import { getTimetable } from './service.js';

export const timetableRoutes = [
  defineRoute({
    operationId: 'getTimetable',
    method: 'get',
    path: '/timetable',
    permission: 'classes.manage',
    query: timetableQuerySchema,
    response: timetableSchema,
    handler: (context, { query }) => getTimetable(context, query.date),
  }),
];

import { defineRoute } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/pagination.js';
import { activityQuerySchema, activitySchema } from './schemas.js';
import { listActivities } from './service.js';

export const activityRoutes = [
  defineRoute({
    operationId: 'listActivities',
    method: 'get',
    path: '/activities',
    permission: 'activity.read',
    query: activityQuerySchema,
    response: createPageSchema(activitySchema),
    handler: (context, { query }) => listActivities(context, query),
  }),
];

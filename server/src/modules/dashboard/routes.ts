import { defineRoute } from '../../http/defineRoute.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { dashboardSchema, pendingRequestSchema, searchQuerySchema, searchResultsSchema } from './schemas.js';
import { getDashboard, listPendingRequests, searchRecords } from './service.js';

export const dashboardRoutes = [
  defineRoute({
    operationId: 'getDashboard',
    method: 'get',
    path: '/dashboard',
    permission: 'dashboard.read',
    response: dashboardSchema,
    handler: (context) => getDashboard(context),
  }),
  defineRoute({
    operationId: 'listPendingRequests',
    method: 'get',
    path: '/pending-requests',
    permission: 'requests.read',
    query: pageQuerySchema,
    response: createPageSchema(pendingRequestSchema),
    handler: (context, { query }) => listPendingRequests(context, query),
  }),
  defineRoute({
    operationId: 'searchRecords',
    method: 'get',
    path: '/search',
    permission: 'records.search',
    query: searchQuerySchema,
    response: searchResultsSchema,
    handler: (context, { query }) => searchRecords(context, query.search),
  }),
];

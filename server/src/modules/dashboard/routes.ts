import { defineRoute } from '../../http/defineRoute.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import {
  dashboardSchema,
  frontDeskSchema,
  pendingRequestSchema,
  searchQuerySchema,
  searchResultsSchema,
} from './schemas.js';
import { getDashboard, getFrontDesk, listPendingRequests, searchRecords } from './service.js';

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
    operationId: 'getFrontDesk',
    method: 'get',
    path: '/dashboard/front-desk',
    permission: 'requests.read',
    response: frontDeskSchema,
    handler: (context) => getFrontDesk(context),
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

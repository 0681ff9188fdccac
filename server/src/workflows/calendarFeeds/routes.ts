import { z } from 'zod';
import { runInTransaction } from '../../context.js';
import { contentTypes } from '../../fileFormats/fileTypes.js';
import { definePublicRoute, defineRoute, fileResponseSchema } from '../../http/defineRoute.js';
import { createFeed, FEED_PATH, getFeedStatus, renderFeed, revokeFeeds } from './service.js';

export const calendarFeedRoutes = [
  defineRoute({
    operationId: 'getCalendarFeedStatus',
    method: 'get',
    path: '/calendar-feeds',
    permission: 'calendar.subscribe',
    response: z.object({ feedCount: z.number() }),
    handler: (context) => getFeedStatus(context),
  }),
  defineRoute({
    operationId: 'createCalendarFeed',
    method: 'post',
    path: '/calendar-feeds',
    permission: 'calendar.subscribe',
    // An idempotency key would store the response, and with it the token.
    transaction: false,
    response: z.object({ url: z.string() }),
    status: 201,
    handler: (context) => runInTransaction(context, createFeed),
  }),
  defineRoute({
    operationId: 'revokeCalendarFeeds',
    method: 'delete',
    path: '/calendar-feeds',
    permission: 'calendar.subscribe',
    handler: (context) => revokeFeeds(context),
  }),
  definePublicRoute({
    operationId: 'getCalendarFeed',
    method: 'get',
    path: FEED_PATH,
    rateLimit: 'page',
    query: z.object({ token: z.string().max(200) }),
    response: fileResponseSchema,
    handler: async (context, { query }) => ({
      content: await renderFeed(context, query.token),
      contentType: contentTypes.ics,
    }),
  }),
];

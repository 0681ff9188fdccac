import { sql } from 'kysely';
import { z } from 'zod';
import { definePublicRoute } from '../../http/defineRoute.js';

export const healthRoutes = [
  definePublicRoute({
    operationId: 'getHealth',
    method: 'get',
    path: '/health',
    response: z.object({ status: z.literal('ok') }),
    handler: async (context) => {
      await sql`select 1`.execute(context.database);
      return { status: 'ok' as const };
    },
  }),
];

import { defineRoute } from '../../../http/defineRoute.js';
import { createPageSchema, pageQuerySchema } from '../../../http/pagination.js';
import { atRiskStudentSchema } from './atRiskSchemas.js';
import { listAtRiskStudents } from './atRiskService.js';

export const atRiskRoutes = [
  defineRoute({
    operationId: 'listAtRiskStudents',
    method: 'get',
    path: '/reports/at-risk',
    permission: 'people.manage',
    query: pageQuerySchema,
    response: createPageSchema(atRiskStudentSchema),
    handler: (context, { query }) => listAtRiskStudents(context, query),
  }),
];

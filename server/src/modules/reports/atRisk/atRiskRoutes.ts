import { defineRoute, STAFF_ROLES } from '../../../http/defineRoute.js';
import { createPageSchema, pageQuerySchema } from '../../../http/pagination.js';
import { atRiskStudentSchema } from './atRiskSchemas.js';
import { listAtRiskStudents } from './atRiskService.js';

export const atRiskRoutes = [
  defineRoute({
    operationId: 'listAtRiskStudents',
    method: 'get',
    path: '/reports/at-risk',
    roles: STAFF_ROLES,
    query: pageQuerySchema,
    response: createPageSchema(atRiskStudentSchema),
    handler: (context, { query }) => listAtRiskStudents(context, query),
  }),
];

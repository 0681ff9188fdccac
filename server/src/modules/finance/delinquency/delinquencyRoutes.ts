import { defineRoute, PORTAL_ROLES, STAFF_ROLES } from '../../../http/defineRoute.js';
import {
  delinquencyQuerySchema,
  delinquencyReportSchema,
  studentBalanceSchema,
} from './delinquencySchemas.js';
import { getDelinquencyReport, getStudentBalance } from './delinquencyService.js';

export const delinquencyRoutes = [
  defineRoute({
    operationId: 'getDelinquencyReport',
    method: 'get',
    path: '/reports/delinquency',
    roles: STAFF_ROLES,
    query: delinquencyQuerySchema,
    response: delinquencyReportSchema,
    handler: (context, { query }) => getDelinquencyReport(context, query),
  }),
  defineRoute({
    operationId: 'getStudentBalance',
    method: 'get',
    path: '/students/{id}/balance',
    roles: [...STAFF_ROLES, ...PORTAL_ROLES],
    response: studentBalanceSchema,
    handler: (context, { params }) => getStudentBalance(context, params.id),
  }),
];

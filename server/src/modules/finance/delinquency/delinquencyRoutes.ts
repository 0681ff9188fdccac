import { defineRoute } from '../../../http/defineRoute.js';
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
    permission: 'reports.finance',
    query: delinquencyQuerySchema,
    response: delinquencyReportSchema,
    handler: (context, { query }) => getDelinquencyReport(context, query),
  }),
  defineRoute({
    operationId: 'getStudentBalance',
    method: 'get',
    path: '/students/{id}/balance',
    permission: 'invoices.read',
    response: studentBalanceSchema,
    handler: (context, { params }) => getStudentBalance(context, params.id),
  }),
];

import { defineRoute } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/pagination.js';
import { getAgingReport } from './finance/agingService.js';
import { getFinanceReport } from './finance/financeService.js';
import { findLeadMetrics } from './leadQueries.js';
import { createReportContext } from './reportContext.js';
import {
  agingReportSchema,
  attendanceReportSchema,
  classReportQuerySchema,
  financeReportSchema,
  gradeReportSchema,
  leadReportSchema,
  reportQuerySchema,
  studentAttendanceRowSchema,
  studentGradeRowSchema,
  studentRowsQuerySchema,
  teachingReportSchema,
} from './schemas.js';
import {
  getAttendanceReport,
  getGradeReport,
  getTeachingReport,
  listStudentAttendanceRows,
  listStudentGradeRows,
} from './service.js';

export const reportRoutes = [
  defineRoute({
    operationId: 'getAttendanceReport',
    method: 'get',
    path: '/reports/attendance',
    permission: 'reports.academic',
    query: classReportQuerySchema,
    response: attendanceReportSchema,
    handler: async (context, { query }) =>
      getAttendanceReport(await createReportContext(context, query), query),
  }),
  defineRoute({
    operationId: 'listStudentAttendanceRows',
    method: 'get',
    path: '/reports/attendance/students',
    permission: 'reports.academic',
    query: studentRowsQuerySchema,
    response: createPageSchema(studentAttendanceRowSchema),
    handler: async (context, { query }) =>
      listStudentAttendanceRows(await createReportContext(context, query), query),
  }),
  defineRoute({
    operationId: 'getGradeReport',
    method: 'get',
    path: '/reports/grades',
    permission: 'reports.academic',
    query: classReportQuerySchema,
    response: gradeReportSchema,
    handler: async (context, { query }) => getGradeReport(await createReportContext(context, query), query),
  }),
  defineRoute({
    operationId: 'listStudentGradeRows',
    method: 'get',
    path: '/reports/grades/students',
    permission: 'reports.academic',
    query: studentRowsQuerySchema,
    response: createPageSchema(studentGradeRowSchema),
    handler: async (context, { query }) =>
      listStudentGradeRows(await createReportContext(context, query), query),
  }),
  defineRoute({
    operationId: 'getFinanceReport',
    method: 'get',
    path: '/reports/finance',
    permission: 'reports.finance',
    query: reportQuerySchema,
    response: financeReportSchema,
    handler: async (context, { query }) => getFinanceReport(await createReportContext(context, query), query),
  }),
  defineRoute({
    operationId: 'getAgingReport',
    method: 'get',
    path: '/reports/delinquency/aging',
    permission: 'reports.finance',
    query: reportQuerySchema,
    response: agingReportSchema,
    handler: async (context, { query }) => getAgingReport(await createReportContext(context, query), query),
  }),
  defineRoute({
    operationId: 'getLeadReport',
    method: 'get',
    path: '/reports/leads',
    permission: 'leads.manage',
    query: reportQuerySchema,
    response: leadReportSchema,
    handler: async (context, { query }) => findLeadMetrics(await createReportContext(context, query), query),
  }),
  defineRoute({
    operationId: 'getTeachingReport',
    method: 'get',
    path: '/reports/teaching',
    permission: 'reports.teaching',
    query: reportQuerySchema,
    response: teachingReportSchema,
    handler: async (context, { query }) =>
      getTeachingReport(await createReportContext(context, query), query),
  }),
];

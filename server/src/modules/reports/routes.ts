import { defineRoute, STAFF_ROLES, TEACHING_ROLES } from '../../http/defineRoute.js';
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
    roles: TEACHING_ROLES,
    query: classReportQuerySchema,
    response: attendanceReportSchema,
    handler: async (context, { query }) =>
      getAttendanceReport(await createReportContext(context, query), query),
  }),
  defineRoute({
    operationId: 'listStudentAttendanceRows',
    method: 'get',
    path: '/reports/attendance/students',
    roles: TEACHING_ROLES,
    query: studentRowsQuerySchema,
    response: createPageSchema(studentAttendanceRowSchema),
    handler: async (context, { query }) =>
      listStudentAttendanceRows(await createReportContext(context, query), query),
  }),
  defineRoute({
    operationId: 'getGradeReport',
    method: 'get',
    path: '/reports/grades',
    roles: TEACHING_ROLES,
    query: classReportQuerySchema,
    response: gradeReportSchema,
    handler: async (context, { query }) => getGradeReport(await createReportContext(context, query), query),
  }),
  defineRoute({
    operationId: 'listStudentGradeRows',
    method: 'get',
    path: '/reports/grades/students',
    roles: TEACHING_ROLES,
    query: studentRowsQuerySchema,
    response: createPageSchema(studentGradeRowSchema),
    handler: async (context, { query }) =>
      listStudentGradeRows(await createReportContext(context, query), query),
  }),
  defineRoute({
    operationId: 'getFinanceReport',
    method: 'get',
    path: '/reports/finance',
    roles: STAFF_ROLES,
    query: reportQuerySchema,
    response: financeReportSchema,
    handler: async (context, { query }) => getFinanceReport(await createReportContext(context, query), query),
  }),
  defineRoute({
    operationId: 'getAgingReport',
    method: 'get',
    path: '/reports/delinquency/aging',
    roles: STAFF_ROLES,
    query: reportQuerySchema,
    response: agingReportSchema,
    handler: async (context, { query }) => getAgingReport(await createReportContext(context, query), query),
  }),
  defineRoute({
    operationId: 'getLeadReport',
    method: 'get',
    path: '/reports/leads',
    roles: STAFF_ROLES,
    query: reportQuerySchema,
    response: leadReportSchema,
    handler: async (context, { query }) => findLeadMetrics(await createReportContext(context, query), query),
  }),
  defineRoute({
    operationId: 'getTeachingReport',
    method: 'get',
    path: '/reports/teaching',
    roles: STAFF_ROLES,
    query: reportQuerySchema,
    response: teachingReportSchema,
    handler: async (context, { query }) =>
      getTeachingReport(await createReportContext(context, query), query),
  }),
];

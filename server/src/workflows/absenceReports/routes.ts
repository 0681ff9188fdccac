import { defineRoute } from '../../http/defineRoute.js';
import { rejectUnreportableLesson, reportAbsenceSchema } from '../../modules/absences/index.js';
import { cancelAbsenceReport, submitAbsenceReport } from './service.js';

export const absenceReportRoutes = [
  defineRoute({
    operationId: 'reportAbsence',
    method: 'put',
    path: '/students/{id}/absences/{lessonId}',
    permission: 'absences.report',
    body: reportAbsenceSchema,
    async handler(context, { params, body }) {
      const key = { studentId: params.id, lessonId: params.lessonId };
      if (!(await submitAbsenceReport(context, key, body.reason)))
        await rejectUnreportableLesson(context, key);
    },
  }),
  defineRoute({
    operationId: 'withdrawAbsenceReport',
    method: 'delete',
    path: '/students/{id}/absences/{lessonId}',
    permission: 'absences.report',
    async handler(context, { params }) {
      const key = { studentId: params.id, lessonId: params.lessonId };
      if (!(await cancelAbsenceReport(context, key))) await rejectUnreportableLesson(context, key);
    },
  }),
];

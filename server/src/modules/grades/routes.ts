import {
  defineRoute,
  fileResponseSchema,
  PORTAL_ROLES,
  STAFF_ROLES,
  TEACHING_ROLES,
} from '../../http/defineRoute.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { idSchema } from '../../http/schemas.js';
import {
  assessmentSchema,
  createAssessmentSchema,
  gradebookSchema,
  gradebookSummarySchema,
  saveGradesSchema,
  scoreSheetSchema,
  studentScoreSchema,
  transcriptSchema,
  updateAssessmentSchema,
} from './schemas.js';
import {
  createAssessment,
  deleteAssessment,
  getGradebook,
  getScoreSheet,
  listGradebooks,
  saveGrades,
  updateAssessment,
} from './service.js';
import { getTranscript, getTranscriptPdf, listStudentScores } from './transcriptService.js';

const STUDENT_RECORD_ROLES = [...STAFF_ROLES, ...PORTAL_ROLES];

export const gradeRoutes = [
  defineRoute({
    operationId: 'listGradebooks',
    method: 'get',
    path: '/gradebooks',
    roles: ['teacher'],
    query: pageQuerySchema,
    response: createPageSchema(gradebookSummarySchema),
    handler: (context, { query }) => listGradebooks(context, query),
  }),
  defineRoute({
    operationId: 'getGradebook',
    method: 'get',
    path: '/classes/{id}/gradebook',
    roles: TEACHING_ROLES,
    response: gradebookSchema,
    handler: (context, { params }) => getGradebook(context, params.id),
  }),
  defineRoute({
    operationId: 'createAssessment',
    method: 'post',
    path: '/classes/{id}/assessments',
    roles: TEACHING_ROLES,
    body: createAssessmentSchema,
    response: assessmentSchema,
    status: 201,
    handler: (context, { params, body }) => createAssessment(context, params.id, body),
  }),
  defineRoute({
    operationId: 'updateAssessment',
    method: 'patch',
    path: '/assessments/{id}',
    roles: TEACHING_ROLES,
    body: updateAssessmentSchema,
    response: assessmentSchema,
    handler: (context, { params, body }) => updateAssessment(context, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteAssessment',
    method: 'delete',
    path: '/assessments/{id}',
    roles: TEACHING_ROLES,
    handler: (context, { params }) => deleteAssessment(context, params.id),
  }),
  defineRoute({
    operationId: 'getScoreSheet',
    method: 'get',
    path: '/assessments/{id}/grades',
    roles: TEACHING_ROLES,
    response: scoreSheetSchema,
    handler: (context, { params }) => getScoreSheet(context, params.id),
  }),
  defineRoute({
    operationId: 'saveGrades',
    method: 'put',
    path: '/assessments/{id}/grades',
    roles: TEACHING_ROLES,
    body: saveGradesSchema,
    response: scoreSheetSchema,
    handler: (context, { params, body }) => saveGrades(context, params.id, body.grades),
  }),
  defineRoute({
    operationId: 'listStudentScores',
    method: 'get',
    path: '/students/{id}/grades',
    roles: STUDENT_RECORD_ROLES,
    query: pageQuerySchema.extend({ classId: idSchema.optional() }),
    response: createPageSchema(studentScoreSchema),
    handler: (context, { params, query }) => listStudentScores(context, params.id, query),
  }),
  defineRoute({
    operationId: 'getTranscript',
    method: 'get',
    path: '/students/{id}/transcript',
    roles: STUDENT_RECORD_ROLES,
    response: transcriptSchema,
    handler: (context, { params }) => getTranscript(context, params.id),
  }),
  defineRoute({
    operationId: 'getTranscriptPdf',
    method: 'get',
    path: '/students/{id}/transcript/pdf',
    roles: STUDENT_RECORD_ROLES,
    rateLimit: 'export',
    response: fileResponseSchema,
    handler: (context, { params }) => getTranscriptPdf(context, params.id),
  }),
];

import { defineRoute, fileResponseSchema, KILOBYTE } from '../../http/defineRoute.js';
import { getProgress, getProgressReport } from './progressService.js';
import { progressSchema, saveSkillsSchema, skillSheetSchema } from './schemas.js';
import { getSkillSheet, saveSkills } from './sheetService.js';

export const progressRoutes = [
  defineRoute({
    operationId: 'getSkillSheet',
    method: 'get',
    path: '/classes/{id}/skills',
    permission: 'grades.record',
    response: skillSheetSchema,
    handler: (context, { params }) => getSkillSheet(context, params.id),
  }),
  defineRoute({
    operationId: 'saveSkills',
    method: 'put',
    path: '/classes/{id}/skills',
    permission: 'grades.record',
    body: saveSkillsSchema,
    maxBodyBytes: 1024 * KILOBYTE,
    response: skillSheetSchema,
    handler: (context, { params, body }) => saveSkills(context, params.id, body.records),
  }),
  defineRoute({
    operationId: 'getProgress',
    method: 'get',
    path: '/students/{id}/progress',
    permission: 'progress.read',
    response: progressSchema,
    handler: (context, { params }) => getProgress(context, params.id),
  }),
  defineRoute({
    operationId: 'getProgressReport',
    method: 'get',
    path: '/students/{id}/progress/{classId}/pdf',
    permission: 'progress.read',
    rateLimit: 'export',
    response: fileResponseSchema,
    handler: (context, { params }) => getProgressReport(context, params.id, params.classId),
  }),
];

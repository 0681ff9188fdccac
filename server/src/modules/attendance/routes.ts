import { defineRoute, KILOBYTE } from '../../http/defineRoute.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { getUploadedFile } from '../../http/requestInput.js';
import { idSchema } from '../../http/schemas.js';
import { readAttachment } from '../files/index.js';
import { addHomeworkFile, saveAttendance, undoAttendance } from './markService.js';
import {
  attendanceRecordSchema,
  rosterSchema,
  saveAttendanceSchema,
  savedRosterSchema,
  teacherScheduleSchema,
} from './schemas.js';
import { getRoster, getTeacherSchedule, listAttendanceRecords } from './service.js';

export const attendanceRoutes = [
  defineRoute({
    operationId: 'getRoster',
    method: 'get',
    path: '/lessons/{id}/attendance',
    permission: 'attendance.record',
    response: rosterSchema,
    handler: (context, { params }) => getRoster(context, params.id),
  }),
  defineRoute({
    operationId: 'saveAttendance',
    method: 'put',
    path: '/lessons/{id}/attendance',
    permission: 'attendance.record',
    body: saveAttendanceSchema,
    maxBodyBytes: 512 * KILOBYTE,
    response: savedRosterSchema,
    unitLock: 'shared',
    handler: (context, { params, body }) => saveAttendance(context, params.id, body),
  }),
  defineRoute({
    operationId: 'addHomeworkFile',
    method: 'post',
    path: '/lessons/{id}/homework-files',
    permission: 'attendance.record',
    upload: true,
    rateLimit: 'upload',
    response: rosterSchema,
    status: 201,
    prepare: (context, { request }) =>
      readAttachment(context, getUploadedFile(request), ['pdf', 'audio', 'image']),
    handler: (context, { params, prepared }) => addHomeworkFile(context, params.id, prepared),
  }),
  defineRoute({
    operationId: 'undoAttendance',
    method: 'delete',
    path: '/lessons/{id}/attendance',
    permission: 'attendance.record',
    response: rosterSchema,
    handler: (context, { params }) => undoAttendance(context, params.id),
  }),
  defineRoute({
    operationId: 'getTeacherSchedule',
    method: 'get',
    path: '/teacher-schedule',
    permission: 'classes.teach',
    response: teacherScheduleSchema,
    handler: (context) => getTeacherSchedule(context),
  }),
  defineRoute({
    operationId: 'listAttendanceRecords',
    method: 'get',
    path: '/students/{id}/attendance',
    permission: 'progress.read',
    query: pageQuerySchema.extend({ classId: idSchema.optional() }),
    response: createPageSchema(attendanceRecordSchema),
    handler: (context, { params, query }) => listAttendanceRecords(context, params.id, query),
  }),
];

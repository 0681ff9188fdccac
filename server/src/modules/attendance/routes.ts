import { defineRoute, KILOBYTE } from '../../http/defineRoute.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { idSchema } from '../../http/schemas.js';
import { saveAttendance, undoAttendance } from './markService.js';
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
    maxBodyBytes: 256 * KILOBYTE,
    response: savedRosterSchema,
    unitLock: 'shared',
    handler: (context, { params, body }) => saveAttendance(context, params.id, body),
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

import { defineRoute, KILOBYTE, PORTAL_ROLES, STAFF_ROLES, TEACHING_ROLES } from '../../http/defineRoute.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { idSchema } from '../../http/schemas.js';
import {
  attendanceRecordSchema,
  rosterSchema,
  saveAttendanceSchema,
  savedRosterSchema,
  teacherScheduleSchema,
} from './schemas.js';
import { getRoster, getTeacherSchedule, listAttendanceRecords, saveAttendance } from './service.js';

export const attendanceRoutes = [
  defineRoute({
    operationId: 'getRoster',
    method: 'get',
    path: '/lessons/{id}/attendance',
    roles: TEACHING_ROLES,
    response: rosterSchema,
    handler: (context, { params }) => getRoster(context, params.id),
  }),
  defineRoute({
    operationId: 'saveAttendance',
    method: 'put',
    path: '/lessons/{id}/attendance',
    roles: TEACHING_ROLES,
    body: saveAttendanceSchema,
    maxBodyBytes: 256 * KILOBYTE,
    response: savedRosterSchema,
    unitLock: 'shared',
    handler: (context, { params, body }) => saveAttendance(context, params.id, body),
  }),
  defineRoute({
    operationId: 'getTeacherSchedule',
    method: 'get',
    path: '/teacher-schedule',
    roles: ['teacher'],
    response: teacherScheduleSchema,
    handler: (context) => getTeacherSchedule(context),
  }),
  defineRoute({
    operationId: 'listAttendanceRecords',
    method: 'get',
    path: '/students/{id}/attendance',
    roles: [...STAFF_ROLES, ...PORTAL_ROLES],
    query: pageQuerySchema.extend({ classId: idSchema.optional() }),
    response: createPageSchema(attendanceRecordSchema),
    handler: (context, { params, query }) => listAttendanceRecords(context, params.id, query),
  }),
];

import { defineRoute } from '../../http/defineRoute.js';
import { classStudentSchema } from './schemas.js';
import { getClassStudent } from './service.js';

export const classStudentRoutes = [
  defineRoute({
    operationId: 'getClassStudent',
    method: 'get',
    path: '/classes/{id}/students/{studentId}',
    permission: 'classes.read',
    response: classStudentSchema,
    handler: (context, { params }) => getClassStudent(context, params.id, params.studentId),
  }),
];

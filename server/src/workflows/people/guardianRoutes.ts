import { defineRoute } from '../../http/defineRoute.js';
import {
  addGuardianSchema,
  guardianRecordSchema,
  removeGuardianQuerySchema,
  studentGuardianSchema,
  updateGuardianLinkSchema,
  updateGuardianSchema,
} from '../../modules/people/index.js';
import { previewGuardianDeletion } from './deletionPreviewService.js';
import {
  addGuardian,
  deleteGuardian,
  removeGuardian,
  updateGuardian,
  updateStudentGuardian,
} from './guardianService.js';
import { deletionPreviewSchema } from './schemas.js';

export const guardianWorkflowRoutes = [
  defineRoute({
    operationId: 'addGuardian',
    method: 'post',
    path: '/people/{id}/guardians',
    permission: 'people.manage',
    body: addGuardianSchema,
    response: studentGuardianSchema,
    status: 201,
    handler: (context, { params, body }) => addGuardian(context, params.id, body),
  }),
  defineRoute({
    operationId: 'updateStudentGuardian',
    method: 'patch',
    path: '/people/{id}/guardians/{guardianId}',
    permission: 'people.manage',
    body: updateGuardianLinkSchema,
    response: studentGuardianSchema,
    handler: (context, { params, body }) =>
      updateStudentGuardian(context, params.id, params.guardianId, body),
  }),
  defineRoute({
    operationId: 'removeGuardian',
    method: 'delete',
    path: '/people/{id}/guardians/{guardianId}',
    permission: 'people.manage',
    query: removeGuardianQuerySchema,
    handler: (context, { params, query }) => removeGuardian(context, params.id, params.guardianId, query),
  }),
  defineRoute({
    operationId: 'updateGuardian',
    method: 'patch',
    path: '/guardians/{id}',
    permission: 'people.manage',
    body: updateGuardianSchema,
    response: guardianRecordSchema,
    handler: (context, { params, body }) => updateGuardian(context, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteGuardian',
    method: 'delete',
    path: '/guardians/{id}',
    permission: 'people.manage',
    handler: (context, { params }) => deleteGuardian(context, params.id),
  }),
  defineRoute({
    operationId: 'previewGuardianDeletion',
    method: 'get',
    path: '/guardians/{id}/deletion-preview',
    permission: 'people.manage',
    response: deletionPreviewSchema,
    handler: (context, { params }) => previewGuardianDeletion(context, params.id),
  }),
];

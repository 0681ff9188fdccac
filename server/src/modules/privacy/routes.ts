import { defineRoute, fileResponseSchema, STAFF_ROLES } from '../../http/defineRoute.js';
import { personSchema } from '../people/schemas.js';
import { anonymizePerson } from './anonymizationService.js';
import { exportPersonalData } from './exportService.js';

export const privacyRoutes = [
  defineRoute({
    operationId: 'exportPersonalData',
    method: 'get',
    path: '/people/{id}/export',
    roles: STAFF_ROLES,
    rateLimit: 'export',
    response: fileResponseSchema,
    handler: (context, { params }) => exportPersonalData(context, params.id),
  }),
  defineRoute({
    operationId: 'anonymizePerson',
    method: 'post',
    path: '/people/{id}/anonymize',
    roles: STAFF_ROLES,
    response: personSchema,
    handler: (context, { params }) => anonymizePerson(context, params.id),
  }),
];

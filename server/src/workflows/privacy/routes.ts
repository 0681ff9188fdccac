import { defineRoute, fileResponseSchema, KILOBYTE } from '../../http/defineRoute.js';
import { personSchema } from '../../modules/people/index.js';
import { anonymizePerson, previewAnonymization } from './anonymizationService.js';
import { exportPersonalData } from './exportService.js';
import { anonymizationPreviewSchema, anonymizePersonSchema } from './schemas.js';

export const privacyRoutes = [
  defineRoute({
    operationId: 'exportPersonalData',
    method: 'get',
    path: '/people/{id}/export',
    permission: 'privacy.manage',
    rateLimit: 'export',
    response: fileResponseSchema,
    handler: (context, { params }) => exportPersonalData(context, params.id),
  }),
  defineRoute({
    operationId: 'previewAnonymization',
    method: 'get',
    path: '/people/{id}/anonymization-preview',
    permission: 'privacy.manage',
    response: anonymizationPreviewSchema,
    handler: (context, { params }) => previewAnonymization(context, params.id),
  }),
  defineRoute({
    operationId: 'anonymizePerson',
    method: 'post',
    path: '/people/{id}/anonymize',
    permission: 'privacy.manage',
    body: anonymizePersonSchema,
    maxBodyBytes: 128 * KILOBYTE,
    response: personSchema,
    handler: (context, { params, body }) => anonymizePerson(context, params.id, body.mentionIds),
  }),
];

import { defineRoute, fileResponseSchema, KILOBYTE } from '../../http/defineRoute.js';
import { personSchema } from '../../modules/people/index.js';
import {
  anonymizeGuardian,
  anonymizePerson,
  getLastErasure,
  previewAnonymization,
  previewGuardianAnonymization,
} from './anonymizationService.js';
import { exportPersonalData } from './exportService.js';
import { anonymizationPreviewSchema, anonymizePersonSchema, lastErasureSchema } from './schemas.js';
import { createPrivacyRequest, privacyRequestSchema } from './requestService.js';

export const privacyRoutes = [
  defineRoute({
    operationId: 'createPrivacyRequest',
    method: 'post',
    path: '/privacy-requests',
    permission: 'privacy.request',
    body: privacyRequestSchema,
    handler: (context, { body }) => createPrivacyRequest(context, body),
  }),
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
  defineRoute({
    operationId: 'previewGuardianAnonymization',
    method: 'get',
    path: '/guardians/{id}/anonymization-preview',
    permission: 'privacy.manage',
    response: anonymizationPreviewSchema,
    handler: (context, { params }) => previewGuardianAnonymization(context, params.id),
  }),
  defineRoute({
    operationId: 'anonymizeGuardian',
    method: 'post',
    path: '/guardians/{id}/anonymize',
    permission: 'privacy.manage',
    body: anonymizePersonSchema,
    maxBodyBytes: 128 * KILOBYTE,
    handler: (context, { params, body }) => anonymizeGuardian(context, params.id, body.mentionIds),
  }),
  defineRoute({
    operationId: 'getLastErasure',
    method: 'get',
    path: '/last-erasure',
    permission: 'erasures.read',
    response: lastErasureSchema,
    handler: (context) => getLastErasure(context),
  }),
];

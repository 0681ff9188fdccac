import { definePublicRoute, defineRoute, fileResponseSchema, MEGABYTE } from '../../http/defineRoute.js';
import { classSchema } from '../../modules/classes/index.js';
import { documentSchema } from '../../modules/documents/index.js';
import { selectLanguage } from '../../values/language.js';
import { closeClass, previewClosing, reopenClass } from './closingService.js';
import { renderReplacementCertificate, replaceCertificate } from './reissueService.js';
import { listRenewalCandidates, previewRenewal, renewClass } from './renewalService.js';
import {
  closeClassSchema,
  closingPreviewSchema,
  closingResultSchema,
  renewalCandidatesSchema,
  renewalPreviewInputSchema,
  renewalPreviewSchema,
  renewalResultSchema,
  renewClassSchema,
} from './schemas.js';
import { renderVerificationPage } from './verificationService.js';

export const termRoutes = [
  defineRoute({
    operationId: 'previewClosing',
    method: 'post',
    path: '/classes/{id}/closing-preview',
    permission: 'classes.manage',
    body: closeClassSchema,
    maxBodyBytes: 2 * MEGABYTE,
    response: closingPreviewSchema,
    transaction: false,
    handler: (context, { params, body }) => previewClosing(context, params.id, body),
  }),
  defineRoute({
    operationId: 'closeClass',
    method: 'post',
    path: '/classes/{id}/close',
    permission: 'classes.manage',
    body: closeClassSchema,
    maxBodyBytes: 2 * MEGABYTE,
    response: closingResultSchema,
    handler: (context, { params, body }) => closeClass(context, params.id, body),
  }),
  defineRoute({
    operationId: 'reissueCertificate',
    method: 'post',
    path: '/documents/{id}/reissue',
    permission: 'documents.manage',
    response: documentSchema,
    status: 201,
    prepare: (context, { params }) => renderReplacementCertificate(context, params.id),
    handler: (context, { params, prepared }) => replaceCertificate(context, params.id, prepared),
  }),
  definePublicRoute({
    operationId: 'getCertificatePage',
    method: 'get',
    path: '/certificates/{id}',
    rateLimit: 'page',
    response: fileResponseSchema,
    handler: (context, { params, request }) =>
      renderVerificationPage(context, params.id, selectLanguage(request.acceptsLanguages())),
  }),
  defineRoute({
    operationId: 'reopenClass',
    method: 'post',
    path: '/classes/{id}/reopen',
    permission: 'classes.manage',
    response: classSchema,
    handler: (context, { params }) => reopenClass(context, params.id),
  }),
  defineRoute({
    operationId: 'listRenewalCandidates',
    method: 'get',
    path: '/classes/{id}/renewal-candidates',
    permission: 'classes.manage',
    response: renewalCandidatesSchema,
    handler: (context, { params }) => listRenewalCandidates(context, params.id),
  }),
  defineRoute({
    operationId: 'previewRenewal',
    method: 'post',
    path: '/classes/{id}/renewal-preview',
    permission: 'classes.manage',
    body: renewalPreviewInputSchema,
    response: renewalPreviewSchema,
    transaction: false,
    handler: (context, { params, body }) => previewRenewal(context, params.id, body),
  }),
  defineRoute({
    operationId: 'renewClass',
    method: 'post',
    path: '/classes/{id}/renew',
    permission: 'classes.manage',
    body: renewClassSchema,
    response: renewalResultSchema,
    status: 201,
    handler: (context, { params, body }) => renewClass(context, params.id, body),
  }),
];

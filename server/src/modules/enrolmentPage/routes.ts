import { getClientAddress } from '../../http/clientAddress.js';
import { definePublicRoute, defineRoute, fileResponseSchema, KILOBYTE } from '../../http/defineRoute.js';
import { selectLanguage } from '../../values/language.js';
import { showPage, submitForm } from './pageService.js';
import {
  enrolmentPageSchema,
  formValuesSchema,
  pageQuerySchema,
  updateEnrolmentPageSchema,
} from './schemas.js';
import { getEnrolmentPage, renderEnrolmentPoster, setPageEnabled } from './settingsService.js';

export const enrolmentPageRoutes = [
  defineRoute({
    operationId: 'getEnrolmentPage',
    method: 'get',
    path: '/enrolment-page',
    permission: 'leads.manage',
    response: enrolmentPageSchema,
    handler: getEnrolmentPage,
  }),
  defineRoute({
    operationId: 'updateEnrolmentPage',
    method: 'patch',
    path: '/enrolment-page',
    permission: 'settings.manage',
    body: updateEnrolmentPageSchema,
    response: enrolmentPageSchema,
    handler: (context, { body }) => setPageEnabled(context, body.isEnabled),
  }),
  defineRoute({
    operationId: 'downloadEnrolmentPoster',
    method: 'get',
    path: '/enrolment-page/poster',
    permission: 'leads.manage',
    rateLimit: 'export',
    response: fileResponseSchema,
    handler: renderEnrolmentPoster,
  }),
  definePublicRoute({
    operationId: 'showEnrolmentForm',
    method: 'get',
    path: '/enrol/{unitId}',
    query: pageQuerySchema,
    rateLimit: 'page',
    response: fileResponseSchema,
    handler: (context, { params, query, request }) =>
      showPage(context, params.unitId, {
        language: query.language ?? selectLanguage(request.acceptsLanguages()),
        isSent: query.sent !== undefined,
      }),
  }),
  definePublicRoute({
    operationId: 'submitEnrolmentForm',
    method: 'post',
    path: '/enrol/{unitId}',
    query: pageQuerySchema.pick({ language: true }),
    formBody: true,
    maxBodyBytes: 32 * KILOBYTE,
    body: formValuesSchema,
    rateLimit: 'page',
    response: fileResponseSchema,
    handler: (context, { params, query, body, request }) =>
      submitForm(context, params.unitId, body, {
        language: query.language ?? selectLanguage(request.acceptsLanguages()),
        clientAddress: getClientAddress(request),
      }),
  }),
];

import { definePublicRoute, defineRoute, fileResponseSchema } from '../../../http/defineRoute.js';
import { linkPageQuerySchema } from '../schemas.js';
import { renderConfirmationPage } from './confirmationPage.js';
import { changeOwnEmailSchema, confirmEmailSchema, emailChangeResultSchema } from './schemas.js';
import { changeOwnEmail, confirmEmailChange } from './service.js';

export const emailRoutes = [
  defineRoute({
    operationId: 'changeOwnEmail',
    method: 'put',
    path: '/auth/me/email',
    permission: 'account.manage',
    body: changeOwnEmailSchema,
    response: emailChangeResultSchema,
    transaction: false,
    handler: (context, { body }) => changeOwnEmail(context, body),
  }),
  definePublicRoute({
    operationId: 'getEmailConfirmationPage',
    method: 'get',
    path: '/auth/email',
    query: linkPageQuerySchema,
    response: fileResponseSchema,
    handler: (context, { query, request }) =>
      renderConfirmationPage(context, query.token, request.acceptsLanguages()),
  }),
  definePublicRoute({
    operationId: 'confirmEmailChange',
    method: 'post',
    path: '/auth/email',
    rateLimit: 'auth',
    body: confirmEmailSchema,
    handler: (context, { body }) => confirmEmailChange(context, body.token),
  }),
];

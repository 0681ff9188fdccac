import { getClientAddress } from '../../http/clientAddress.js';
import { definePublicRoute, defineRoute, fileResponseSchema } from '../../http/defineRoute.js';
import { renderPasswordPage } from './passwordPage.js';
import { requestPasswordReset, setPassword } from './passwordService.js';
import {
  currentUserSchema,
  loginSchema,
  linkPageQuerySchema,
  refreshTokenSchema,
  resetRequestSchema,
  resetResultSchema,
  sessionSchema,
  setPasswordSchema,
} from './schemas.js';
import { logIn, logOut, refreshSession, toCurrentUser } from './sessionService.js';

export const authRoutes = [
  definePublicRoute({
    operationId: 'logIn',
    method: 'post',
    path: '/auth/login',
    rateLimit: 'auth',
    body: loginSchema,
    response: sessionSchema,
    handler: (context, { body, request }) => logIn(context, body, getClientAddress(request)),
  }),
  definePublicRoute({
    operationId: 'refreshSession',
    method: 'post',
    path: '/auth/refresh',
    rateLimit: 'auth',
    body: refreshTokenSchema,
    response: sessionSchema,
    handler: (context, { body }) => refreshSession(context, body.refreshToken),
  }),
  definePublicRoute({
    operationId: 'logOut',
    method: 'post',
    path: '/auth/logout',
    rateLimit: 'auth',
    body: refreshTokenSchema,
    handler: (context, { body }) => logOut(context, body.refreshToken),
  }),
  defineRoute({
    operationId: 'getCurrentUser',
    method: 'get',
    path: '/auth/me',
    permission: 'account.manage',
    response: currentUserSchema,
    handler: async (context) => toCurrentUser(context, context.now),
  }),
  definePublicRoute({
    operationId: 'requestPasswordReset',
    method: 'post',
    path: '/auth/reset',
    rateLimit: 'auth',
    body: resetRequestSchema,
    response: resetResultSchema,
    handler: (context, { body }) => requestPasswordReset(context, body.email),
  }),
  definePublicRoute({
    operationId: 'getPasswordPage',
    method: 'get',
    path: '/auth/password',
    query: linkPageQuerySchema,
    response: fileResponseSchema,
    handler: (context, { query, request }) =>
      renderPasswordPage(context, query.token, request.acceptsLanguages()),
  }),
  definePublicRoute({
    operationId: 'setPassword',
    method: 'post',
    path: '/auth/password',
    rateLimit: 'auth',
    body: setPasswordSchema,
    handler: (context, { body, request }) => setPassword(context, body, getClientAddress(request)),
  }),
];

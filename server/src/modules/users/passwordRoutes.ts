import { getClientAddress } from '../../http/clientAddress.js';
import { definePublicRoute, defineRoute } from '../../http/defineRoute.js';
import { readIdempotencyKey } from '../../http/idempotency.js';
import { changePasswordSchema, setPasswordSchema } from '../auth/index.js';
import { changePassword, setPassword } from './passwordService.js';

export const passwordRoutes = [
  definePublicRoute({
    operationId: 'setPassword',
    method: 'post',
    path: '/auth/password',
    rateLimit: 'auth',
    body: setPasswordSchema,
    handler: (context, { body, request }) => setPassword(context, body, getClientAddress(request)),
  }),
  defineRoute({
    operationId: 'changePassword',
    method: 'put',
    path: '/auth/me/password',
    permission: 'account.manage',
    body: changePasswordSchema,
    transaction: false,
    handler: (context, { body, request }) =>
      changePassword(context, body, readIdempotencyKey(context, 'changePassword', request)),
  }),
];

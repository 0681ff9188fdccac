import { defineRoute } from '../../http/defineRoute.js';
import { readIdempotencyKey } from '../../http/idempotency.js';
import { changePasswordSchema } from '../auth/index.js';
import { changePassword } from './passwordService.js';

export const passwordRoutes = [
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

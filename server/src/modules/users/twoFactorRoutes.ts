import { defineRoute } from '../../http/defineRoute.js';
import { resetTwoFactor } from './recoveryService.js';
import { resetTwoFactorSchema, setTwoFactorPolicySchema, twoFactorPolicySchema } from './schemas.js';
import { getTwoFactorPolicy, setTwoFactorPolicy } from './twoFactorPolicyService.js';

export const staffTwoFactorRoutes = [
  defineRoute({
    operationId: 'getTwoFactorPolicy',
    method: 'get',
    path: '/settings/two-factor',
    permission: 'settings.manage',
    response: twoFactorPolicySchema,
    handler: (context) => getTwoFactorPolicy(context),
  }),
  defineRoute({
    operationId: 'setTwoFactorPolicy',
    method: 'put',
    path: '/settings/two-factor',
    permission: 'settings.manage',
    body: setTwoFactorPolicySchema,
    response: twoFactorPolicySchema,
    handler: (context, { body }) => setTwoFactorPolicy(context, body.isRequired),
  }),
  defineRoute({
    operationId: 'resetTwoFactor',
    method: 'post',
    path: '/users/{id}/two-factor-reset',
    permission: 'users.manage',
    body: resetTwoFactorSchema,
    transaction: false,
    handler: (context, { params, body }) => resetTwoFactor(context, params.id, body.currentPassword),
  }),
];

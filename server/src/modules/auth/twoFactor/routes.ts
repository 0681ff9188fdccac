import { defineRoute } from '../../../http/defineRoute.js';
import {
  enableTwoFactorSchema,
  reauthenticationSchema,
  recoveryCodesSchema,
  twoFactorSetupSchema,
  twoFactorStatusSchema,
} from './schemas.js';
import {
  disableTwoFactor,
  enableTwoFactor,
  getTwoFactorStatus,
  replaceRecoveryCodes,
  startTwoFactorSetup,
} from './service.js';

// The writes receive or return secrets, which must not be stored under an idempotency key.
export const twoFactorRoutes = [
  defineRoute({
    operationId: 'getTwoFactorStatus',
    method: 'get',
    path: '/auth/two-factor',
    permission: 'account.manage',
    response: twoFactorStatusSchema,
    handler: (context) => getTwoFactorStatus(context),
  }),
  defineRoute({
    operationId: 'startTwoFactorSetup',
    method: 'post',
    path: '/auth/two-factor/setup',
    permission: 'account.manage',
    body: reauthenticationSchema,
    response: twoFactorSetupSchema,
    transaction: false,
    handler: (context, { body }) => startTwoFactorSetup(context, body),
  }),
  defineRoute({
    operationId: 'enableTwoFactor',
    method: 'post',
    path: '/auth/two-factor/enable',
    permission: 'account.manage',
    body: enableTwoFactorSchema,
    response: recoveryCodesSchema,
    transaction: false,
    handler: (context, { body }) => enableTwoFactor(context, body.code),
  }),
  defineRoute({
    operationId: 'disableTwoFactor',
    method: 'post',
    path: '/auth/two-factor/disable',
    permission: 'account.manage',
    body: reauthenticationSchema,
    transaction: false,
    handler: (context, { body }) => disableTwoFactor(context, body),
  }),
  defineRoute({
    operationId: 'replaceRecoveryCodes',
    method: 'post',
    path: '/auth/two-factor/recovery-codes',
    permission: 'account.manage',
    body: reauthenticationSchema,
    response: recoveryCodesSchema,
    transaction: false,
    handler: (context, { body }) => replaceRecoveryCodes(context, body),
  }),
];

import { runInTransaction } from '../../context.js';
import { defineRoute } from '../../http/defineRoute.js';
import { readIdempotencyKey } from '../../http/idempotency.js';
import { createPageSchema } from '../../http/pagination.js';
import { currentUserSchema } from '../auth/index.js';
import { inviteUser, resendInvitation } from './invitationService.js';
import { changeEmail, createResetLink } from './recoveryService.js';
import {
  changeEmailSchema,
  createUserSchema,
  invitedUserSchema,
  resendInvitationSchema,
  resetLinkSchema,
  updateCurrentUserSchema,
  updateUserSchema,
  userQuerySchema,
  userSchema,
} from './schemas.js';
import { getUser, listUsers, setCurrentUserLanguage, updateUser } from './service.js';

export const userRoutes = [
  defineRoute({
    operationId: 'listUsers',
    method: 'get',
    path: '/users',
    permission: 'users.manage',
    query: userQuerySchema,
    response: createPageSchema(userSchema),
    handler: (context, { query }) => listUsers(context, query),
  }),
  defineRoute({
    operationId: 'inviteUser',
    method: 'post',
    path: '/users',
    permission: 'users.manage',
    body: createUserSchema,
    response: invitedUserSchema,
    status: 201,
    transaction: false,
    handler: (context, { body, request }) =>
      inviteUser(context, body, readIdempotencyKey(context, 'inviteUser', request)),
  }),
  defineRoute({
    operationId: 'getUser',
    method: 'get',
    path: '/users/{id}',
    permission: 'users.manage',
    response: userSchema,
    handler: (context, { params }) => getUser(context, params.id),
  }),
  defineRoute({
    operationId: 'updateUser',
    method: 'patch',
    path: '/users/{id}',
    permission: 'users.manage',
    body: updateUserSchema,
    response: userSchema,
    handler: (context, { params, body }) => updateUser(context, params.id, body),
  }),
  defineRoute({
    operationId: 'resendInvitation',
    method: 'post',
    path: '/users/{id}/invitation',
    permission: 'users.manage',
    body: resendInvitationSchema,
    response: invitedUserSchema,
    transaction: false,
    handler: (context, { params, body }) =>
      runInTransaction(context, (transaction) => resendInvitation(transaction, params.id, body)),
  }),
  defineRoute({
    operationId: 'createResetLink',
    method: 'post',
    path: '/users/{id}/reset-link',
    permission: 'users.manage',
    response: resetLinkSchema,
    transaction: false,
    handler: (context, { params }) => createResetLink(context, params.id),
  }),
  defineRoute({
    operationId: 'changeEmail',
    method: 'put',
    path: '/users/{id}/email',
    permission: 'users.manage',
    body: changeEmailSchema,
    transaction: false,
    handler: (context, { params, body }) => changeEmail(context, params.id, body),
  }),
  defineRoute({
    operationId: 'updateCurrentUser',
    method: 'patch',
    path: '/auth/me',
    permission: 'account.manage',
    body: updateCurrentUserSchema,
    response: currentUserSchema,
    handler: (context, { body }) => setCurrentUserLanguage(context, body.language),
  }),
];

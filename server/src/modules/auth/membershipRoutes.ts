import { definePublicRoute, defineRoute } from '../../http/defineRoute.js';
import { acceptInvitation, declineInvitation, getInvitationDetails } from './invitationService.js';
import {
  acceptInvitationSchema,
  invitationDetailsSchema,
  invitationLinkSchema,
  invitationReferenceSchema,
  membershipListSchema,
  membershipSchema,
  switchMembershipSchema,
} from './membershipSchemas.js';
import { listMemberships, switchMembership } from './membershipService.js';
import { sessionSchema } from './schemas.js';

export const membershipRoutes = [
  defineRoute({
    operationId: 'listMemberships',
    method: 'get',
    path: '/auth/memberships',
    permission: 'account.manage',
    response: membershipListSchema,
    handler: (context) => listMemberships(context),
  }),
  defineRoute({
    operationId: 'switchMembership',
    method: 'post',
    path: '/auth/switch',
    permission: 'account.manage',
    body: switchMembershipSchema,
    response: sessionSchema,
    // The response holds tokens, so it must not be stored under an idempotency key.
    transaction: false,
    handler: (context, { body }) => switchMembership(context, body.userId),
  }),
  definePublicRoute({
    operationId: 'previewInvitation',
    method: 'post',
    path: '/auth/invitations/preview',
    rateLimit: 'auth',
    body: invitationLinkSchema,
    response: invitationDetailsSchema,
    handler: (context, { body }) => getInvitationDetails(context, body.token),
  }),
  defineRoute({
    operationId: 'acceptInvitation',
    method: 'post',
    path: '/auth/invitations/accept',
    permission: 'account.manage',
    body: acceptInvitationSchema,
    response: membershipSchema,
    // The write locks the invitation's unit, not the caller's.
    transaction: false,
    handler: (context, { body }) => acceptInvitation(context, body),
  }),
  defineRoute({
    operationId: 'declineInvitation',
    method: 'post',
    path: '/auth/invitations/decline',
    permission: 'account.manage',
    body: invitationReferenceSchema,
    transaction: false,
    handler: (context, { body }) => declineInvitation(context, body),
  }),
];

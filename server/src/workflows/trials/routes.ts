import { defineRoute } from '../../http/defineRoute.js';
import { cancelTrial, listLeadTrials, moveTrial } from './bookingService.js';
import { moveGuestSchema, trialListSchema, trialSchema } from './schemas.js';

export const trialRoutes = [
  defineRoute({
    operationId: 'listLeadTrials',
    method: 'get',
    path: '/leads/{id}/trials',
    permission: 'leads.manage',
    response: trialListSchema,
    handler: (context, { params }) => listLeadTrials(context, params.id),
  }),
  defineRoute({
    operationId: 'moveGuest',
    method: 'patch',
    path: '/guests/{id}',
    permission: 'leads.manage',
    body: moveGuestSchema,
    response: trialSchema,
    handler: (context, { params, body }) => moveTrial(context, params.id, body.lessonId),
  }),
  defineRoute({
    operationId: 'cancelGuest',
    method: 'delete',
    path: '/guests/{id}',
    permission: 'leads.manage',
    handler: (context, { params }) => cancelTrial(context, params.id),
  }),
];

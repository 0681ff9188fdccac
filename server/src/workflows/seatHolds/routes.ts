import { defineRoute } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/pagination.js';
import {
  addToWaitingList,
  declineHold,
  extendHold,
  listHolds,
  prioritizeHold,
  seatHoldQuerySchema,
  seatHoldSchema,
  withdrawHold,
} from '../../modules/enrolments/index.js';
import { acceptOfferSchema, extendHoldSchema, joinWaitingListSchema, seatOfferSchema } from './schemas.js';
import { acceptSeatOffer, getSeatOffer } from './service.js';

export const seatHoldRoutes = [
  defineRoute({
    operationId: 'addToWaitingList',
    method: 'post',
    path: '/classes/{id}/waiting-list',
    permission: 'enrolments.manage',
    body: joinWaitingListSchema,
    response: seatHoldSchema,
    status: 201,
    handler: (context, { params, body }) => addToWaitingList(context, params.id, body.studentId),
  }),
  defineRoute({
    operationId: 'listSeatHolds',
    method: 'get',
    path: '/seat-holds',
    permission: 'seatHolds.answer',
    query: seatHoldQuerySchema,
    response: createPageSchema(seatHoldSchema),
    handler: (context, { query }) => listHolds(context, query),
  }),
  defineRoute({
    operationId: 'getSeatOffer',
    method: 'get',
    path: '/seat-holds/{id}',
    permission: 'seatHolds.answer',
    response: seatOfferSchema,
    handler: (context, { params }) => getSeatOffer(context, params.id),
  }),
  defineRoute({
    operationId: 'acceptSeatOffer',
    method: 'post',
    path: '/seat-holds/{id}/accept',
    permission: 'seatHolds.answer',
    body: acceptOfferSchema,
    response: seatOfferSchema,
    handler: (context, { params, body }) => acceptSeatOffer(context, params.id, body),
  }),
  defineRoute({
    operationId: 'declineSeatHold',
    method: 'post',
    path: '/seat-holds/{id}/decline',
    permission: 'seatHolds.answer',
    response: seatHoldSchema,
    handler: (context, { params }) => declineHold(context, params.id),
  }),
  defineRoute({
    operationId: 'extendSeatHold',
    method: 'post',
    path: '/seat-holds/{id}/extend',
    permission: 'enrolments.manage',
    body: extendHoldSchema,
    response: seatHoldSchema,
    handler: (context, { params, body }) => extendHold(context, params.id, body.endDate),
  }),
  defineRoute({
    operationId: 'prioritizeSeatHold',
    method: 'post',
    path: '/seat-holds/{id}/prioritize',
    permission: 'enrolments.manage',
    response: seatHoldSchema,
    handler: (context, { params }) => prioritizeHold(context, params.id),
  }),
  defineRoute({
    operationId: 'withdrawSeatHold',
    method: 'delete',
    path: '/seat-holds/{id}',
    permission: 'enrolments.manage',
    handler: (context, { params }) => withdrawHold(context, params.id),
  }),
];

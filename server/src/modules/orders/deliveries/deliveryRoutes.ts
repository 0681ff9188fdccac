import { defineRoute } from '../../../http/defineRoute.js';
import { creditShortfallSchema, orderSchema, receiveOrderSchema, shortfallNoteSchema } from '../schemas.js';
import { creditShortfall, receiveOrder, setShortfallReported } from './deliveryService.js';

export const deliveryRoutes = [
  defineRoute({
    operationId: 'receiveOrder',
    method: 'post',
    path: '/orders/{id}/receive',
    permission: 'orders.manage',
    body: receiveOrderSchema,
    response: orderSchema,
    handler: (context, { params, body }) => receiveOrder(context, params.id, body.lines),
  }),
  defineRoute({
    operationId: 'reportShortfall',
    method: 'post',
    path: '/orders/{id}/shortfall/report',
    permission: 'orders.manage',
    body: shortfallNoteSchema,
    response: orderSchema,
    handler: (context, { params, body }) => setShortfallReported(context, params.id, true, body.note),
  }),
  defineRoute({
    operationId: 'dismissShortfall',
    method: 'post',
    path: '/orders/{id}/shortfall/dismiss',
    permission: 'orders.manage',
    body: shortfallNoteSchema,
    response: orderSchema,
    handler: (context, { params, body }) => setShortfallReported(context, params.id, false, body.note),
  }),
  defineRoute({
    operationId: 'creditShortfall',
    method: 'post',
    path: '/orders/{id}/shortfall/credit',
    permission: 'orders.supply',
    body: creditShortfallSchema,
    response: orderSchema,
    handler: (context, { params, body }) => creditShortfall(context, params.id, body),
  }),
];

import { defineRoute, KILOBYTE } from '../../../http/defineRoute.js';
import { createPageSchema, pageQuerySchema } from '../../../http/pagination.js';
import {
  confirmationResultSchema,
  confirmOrderGroupSchema,
  createOrderGroupSchema,
  orderGroupSchema,
  orderGroupSummarySchema,
  orderSchema,
  priceOrderGroupSchema,
} from '../schemas.js';
import {
  confirmOrderGroup,
  createOrderGroup,
  getOrderGroup,
  listOrderGroups,
  priceOrderGroup,
  ungroupOrder,
} from './groupService.js';

export const orderGroupRoutes = [
  defineRoute({
    operationId: 'listOrderGroups',
    method: 'get',
    path: '/order-groups',
    permission: 'orders.supply',
    query: pageQuerySchema,
    response: createPageSchema(orderGroupSummarySchema),
    handler: (context, { query }) => listOrderGroups(context, query),
  }),
  defineRoute({
    operationId: 'createOrderGroup',
    method: 'post',
    path: '/order-groups',
    permission: 'orders.supply',
    body: createOrderGroupSchema,
    response: orderGroupSchema,
    status: 201,
    handler: (context, { body }) => createOrderGroup(context, body),
  }),
  defineRoute({
    operationId: 'getOrderGroup',
    method: 'get',
    path: '/order-groups/{id}',
    permission: 'orders.supply',
    response: orderGroupSchema,
    handler: (context, { params }) => getOrderGroup(context, params.id),
  }),
  defineRoute({
    operationId: 'priceOrderGroup',
    method: 'post',
    path: '/order-groups/{id}/price',
    permission: 'orders.supply',
    body: priceOrderGroupSchema,
    maxBodyBytes: 256 * KILOBYTE,
    response: orderGroupSchema,
    handler: (context, { params, body }) => priceOrderGroup(context, params.id, body),
  }),
  defineRoute({
    operationId: 'confirmOrderGroup',
    method: 'post',
    path: '/order-groups/{id}/confirm',
    permission: 'orders.supply',
    body: confirmOrderGroupSchema,
    response: confirmationResultSchema,
    handler: (context, { params, body }) => confirmOrderGroup(context, params.id, body.expectedAmount),
  }),
  defineRoute({
    operationId: 'ungroupOrder',
    method: 'post',
    path: '/orders/{id}/ungroup',
    permission: 'orders.supply',
    response: orderSchema,
    handler: (context, { params }) => ungroupOrder(context, params.id),
  }),
];

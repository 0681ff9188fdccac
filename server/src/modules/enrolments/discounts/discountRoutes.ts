import { z } from 'zod';
import { defineRoute } from '../../../http/defineRoute.js';
import { createDiscountSchema, discountSchema, updateDiscountSchema } from './discountSchemas.js';
import { createDiscount, deleteDiscount, listDiscounts, updateDiscount } from './discountService.js';

export const discountRoutes = [
  defineRoute({
    operationId: 'listDiscounts',
    method: 'get',
    path: '/discounts',
    permission: 'enrolments.manage',
    response: z.object({ items: z.array(discountSchema) }),
    handler: (context) => listDiscounts(context),
  }),
  defineRoute({
    operationId: 'createDiscount',
    method: 'post',
    path: '/discounts',
    permission: 'settings.manage',
    body: createDiscountSchema,
    response: discountSchema,
    status: 201,
    handler: (context, { body }) => createDiscount(context, body),
  }),
  defineRoute({
    operationId: 'updateDiscount',
    method: 'patch',
    path: '/discounts/{id}',
    permission: 'settings.manage',
    body: updateDiscountSchema,
    response: discountSchema,
    handler: (context, { params, body }) => updateDiscount(context, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteDiscount',
    method: 'delete',
    path: '/discounts/{id}',
    permission: 'settings.manage',
    handler: (context, { params }) => deleteDiscount(context, params.id),
  }),
];

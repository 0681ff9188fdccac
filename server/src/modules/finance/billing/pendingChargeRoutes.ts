import { defineRoute } from '../../../http/defineRoute.js';
import { pageQuerySchema } from '../../../http/pagination.js';
import { chargeSelectionSchema, pendingChargesSchema, skipChargesSchema } from './pendingChargeSchemas.js';
import { issuePendingCharges, listPendingCharges, skipPendingCharges } from './pendingChargeService.js';

export const pendingChargeRoutes = [
  defineRoute({
    operationId: 'listPendingCharges',
    method: 'get',
    path: '/pending-charges',
    permission: 'invoices.manage',
    query: pageQuerySchema,
    response: pendingChargesSchema,
    handler: (context, { query }) => listPendingCharges(context, query),
  }),
  defineRoute({
    operationId: 'issuePendingCharges',
    method: 'post',
    path: '/pending-charges/issue',
    permission: 'invoices.manage',
    body: chargeSelectionSchema,
    response: pendingChargesSchema,
    handler: (context, { body }) => issuePendingCharges(context, body),
  }),
  defineRoute({
    operationId: 'skipPendingCharges',
    method: 'post',
    path: '/pending-charges/skip',
    permission: 'debts.reduce',
    body: skipChargesSchema,
    response: pendingChargesSchema,
    handler: (context, { body }) => skipPendingCharges(context, body),
  }),
];

import { defineRoute } from '../../../http/defineRoute.js';
import { createPageSchema, pageQuerySchema } from '../../../http/pagination.js';
import { adjustCreditSchema, creditTransactionSchema, transferCreditSchema } from '../schemas.js';
import { adjustCredit, listCreditTransactions, transferCredit } from './creditService.js';

export const creditRoutes = [
  defineRoute({
    operationId: 'listCreditTransactions',
    method: 'get',
    path: '/units/{id}/credit-transactions',
    permission: 'orders.manage',
    query: pageQuerySchema,
    response: createPageSchema(creditTransactionSchema),
    handler: (context, { params, query }) => listCreditTransactions(context, params.id, query),
  }),
  defineRoute({
    operationId: 'adjustCredit',
    method: 'post',
    path: '/units/{id}/credit-transactions',
    permission: 'credit.manage',
    body: adjustCreditSchema,
    response: creditTransactionSchema,
    status: 201,
    handler: (context, { params, body }) => adjustCredit(context, params.id, body),
  }),
  defineRoute({
    operationId: 'transferCredit',
    method: 'post',
    path: '/units/{id}/credit-transfers',
    permission: 'credit.manage',
    body: transferCreditSchema,
    response: creditTransactionSchema,
    status: 201,
    handler: (context, { params, body }) => transferCredit(context, params.id, body),
  }),
];

import { defineRoute } from '../../../http/defineRoute.js';
import { pageQuerySchema } from '../../../http/pagination.js';
import { unsettledInvoicesSchema } from './unsettledSchemas.js';
import { keepUnsettledBalance, listUnsettledInvoices } from './unsettledService.js';

export const unsettledRoutes = [
  defineRoute({
    operationId: 'listUnsettledInvoices',
    method: 'get',
    path: '/unsettled-invoices',
    permission: 'debts.reduce',
    query: pageQuerySchema,
    response: unsettledInvoicesSchema,
    handler: (context, { query }) => listUnsettledInvoices(context, query),
  }),
  defineRoute({
    operationId: 'keepUnsettledBalance',
    method: 'post',
    path: '/enrolments/{id}/keep-balance',
    permission: 'debts.reduce',
    handler: (context, { params }) => keepUnsettledBalance(context, params.id),
  }),
];

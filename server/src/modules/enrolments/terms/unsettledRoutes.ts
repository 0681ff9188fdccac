import { defineRoute } from '../../../http/defineRoute.js';
import { createPageSchema } from '../../../http/pagination.js';
import { unsettledInvoiceSchema } from './unsettledSchemas.js';
import { keepUnsettledBalance, listUnsettledInvoices } from './unsettledService.js';

export const unsettledRoutes = [
  defineRoute({
    operationId: 'listUnsettledInvoices',
    method: 'get',
    path: '/unsettled-invoices',
    permission: 'debts.reduce',
    response: createPageSchema(unsettledInvoiceSchema),
    handler: (context) => listUnsettledInvoices(context),
  }),
  defineRoute({
    operationId: 'keepUnsettledBalance',
    method: 'post',
    path: '/enrolments/{id}/keep-balance',
    permission: 'debts.reduce',
    handler: (context, { params }) => keepUnsettledBalance(context, params.id),
  }),
];

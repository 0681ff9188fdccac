import { defineRoute } from '../../http/defineRoute.js';
import { getPortalBalance } from './balanceService.js';
import { getPortal } from './queries.js';
import { portalBalanceSchema, portalSchema, studentHomeSchema } from './schemas.js';
import { getStudentHome } from './service.js';

export const portalRoutes = [
  defineRoute({
    operationId: 'getPortal',
    method: 'get',
    path: '/portal',
    permission: 'portal.read',
    response: portalSchema,
    handler: (context) => getPortal(context),
  }),
  defineRoute({
    operationId: 'getPortalBalance',
    method: 'get',
    path: '/portal/balance',
    permission: 'portal.pay',
    response: portalBalanceSchema,
    handler: (context) => getPortalBalance(context),
  }),
  defineRoute({
    operationId: 'getStudentHome',
    method: 'get',
    path: '/students/{id}/home',
    permission: 'portal.read',
    response: studentHomeSchema,
    handler: (context, { params }) => getStudentHome(context, params.id),
  }),
];

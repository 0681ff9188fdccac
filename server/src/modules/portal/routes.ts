import { defineRoute } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/pagination.js';
import { getPortalBalance } from './balanceService.js';
import { getFamilyHome, listFamilyHolidays, listFamilyLessons } from './homeService.js';
import { getPortal } from './queries.js';
import {
  familyHolidaysSchema,
  familyHomeSchema,
  familyLessonQuerySchema,
  familyLessonSchema,
  portalBalanceSchema,
  portalSchema,
  studentHomeSchema,
} from './schemas.js';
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
    operationId: 'getFamilyHome',
    method: 'get',
    path: '/portal/home',
    permission: 'portal.read',
    response: familyHomeSchema,
    handler: (context) => getFamilyHome(context),
  }),
  defineRoute({
    operationId: 'listFamilyLessons',
    method: 'get',
    path: '/portal/lessons',
    permission: 'portal.read',
    query: familyLessonQuerySchema,
    response: createPageSchema(familyLessonSchema),
    handler: (context, { query }) => listFamilyLessons(context, query),
  }),
  defineRoute({
    operationId: 'listFamilyHolidays',
    method: 'get',
    path: '/portal/holidays',
    permission: 'portal.read',
    response: familyHolidaysSchema,
    handler: (context) => listFamilyHolidays(context),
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

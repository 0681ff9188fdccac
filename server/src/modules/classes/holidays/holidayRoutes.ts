import { defineRoute, STAFF_ROLES, TEACHING_ROLES } from '../../../http/defineRoute.js';
import { createPageSchema } from '../../../http/pagination.js';
import { createHolidaySchema, holidayQuerySchema, holidaySchema } from './holidaySchemas.js';
import { createHoliday, deleteHoliday, listHolidays } from './holidayService.js';

export const holidayRoutes = [
  defineRoute({
    operationId: 'listHolidays',
    method: 'get',
    path: '/holidays',
    roles: TEACHING_ROLES,
    query: holidayQuerySchema,
    response: createPageSchema(holidaySchema),
    handler: (context, { query }) => listHolidays(context, query),
  }),
  defineRoute({
    operationId: 'createHoliday',
    method: 'post',
    path: '/holidays',
    roles: STAFF_ROLES,
    body: createHolidaySchema,
    response: holidaySchema,
    status: 201,
    handler: (context, { body }) => createHoliday(context, body),
  }),
  defineRoute({
    operationId: 'deleteHoliday',
    method: 'delete',
    path: '/holidays/{id}',
    roles: STAFF_ROLES,
    handler: (context, { params }) => deleteHoliday(context, params.id),
  }),
];

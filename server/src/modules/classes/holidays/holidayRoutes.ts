import { defineRoute } from '../../../http/defineRoute.js';
import { createPageSchema } from '../../../http/pagination.js';
import { createHolidaySchema, holidayQuerySchema, holidaySchema } from './holidaySchemas.js';
import { createHoliday, deleteHoliday, listHolidays } from './holidayService.js';

export const holidayRoutes = [
  defineRoute({
    operationId: 'listHolidays',
    method: 'get',
    path: '/holidays',
    permission: 'classes.read',
    query: holidayQuerySchema,
    response: createPageSchema(holidaySchema),
    handler: (context, { query }) => listHolidays(context, query),
  }),
  defineRoute({
    operationId: 'createHoliday',
    method: 'post',
    path: '/holidays',
    permission: 'classes.manage',
    body: createHolidaySchema,
    response: holidaySchema,
    status: 201,
    handler: (context, { body }) => createHoliday(context, body),
  }),
  defineRoute({
    operationId: 'deleteHoliday',
    method: 'delete',
    path: '/holidays/{id}',
    permission: 'classes.manage',
    handler: (context, { params }) => deleteHoliday(context, params.id),
  }),
];

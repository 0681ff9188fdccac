import { defineRoute } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/pagination.js';
import { getRegionOptions } from './regionOptions.js';
import {
  createUnitSchema,
  regionOptionsQuerySchema,
  regionOptionsSchema,
  unitQuerySchema,
  unitSchema,
  unitSummarySchema,
  updateUnitSchema,
} from './schemas.js';
import { createUnit, getUnit, listUnits, updateUnit } from './service.js';

export const unitRoutes = [
  defineRoute({
    operationId: 'listUnits',
    method: 'get',
    path: '/units',
    permission: 'network.manage',
    query: unitQuerySchema,
    response: createPageSchema(unitSummarySchema),
    handler: (context, { query }) => listUnits(context, query),
  }),
  defineRoute({
    operationId: 'createUnit',
    method: 'post',
    path: '/units',
    permission: 'network.manage',
    body: createUnitSchema,
    response: unitSchema,
    status: 201,
    handler: (context, { body }) => createUnit(context, body),
  }),
  defineRoute({
    operationId: 'getUnit',
    method: 'get',
    path: '/units/{id}',
    permission: 'settings.manage',
    response: unitSchema,
    handler: (context, { params }) => getUnit(context, params.id),
  }),
  defineRoute({
    operationId: 'updateUnit',
    method: 'patch',
    path: '/units/{id}',
    permission: 'settings.manage',
    body: updateUnitSchema,
    response: unitSchema,
    handler: (context, { params, body }) => updateUnit(context, params.id, body),
  }),
  defineRoute({
    operationId: 'getRegionOptions',
    method: 'get',
    path: '/region-options',
    permission: 'settings.manage',
    query: regionOptionsQuerySchema,
    response: regionOptionsSchema,
    handler: async (context, { query }) => getRegionOptions(query.language, context.now),
  }),
];

import { createFilterContext } from '../../../access/filterContext.js';
import { defineRoute } from '../../../http/defineRoute.js';
import { targetsSchema, unitTargetsSchema } from './targetSchemas.js';
import { getTargets, setTargets } from './targetService.js';

export const targetRoutes = [
  defineRoute({
    operationId: 'getScorecardTargets',
    method: 'get',
    path: '/units/{id}/targets',
    permission: 'reports.finance',
    response: unitTargetsSchema,
    handler: async (context, { params }) =>
      getTargets(await createFilterContext(context, { unitId: params.id })),
  }),
  defineRoute({
    operationId: 'setScorecardTargets',
    method: 'put',
    path: '/units/{id}/targets',
    permission: 'settings.manage',
    body: targetsSchema,
    handler: async (context, { params, body }) =>
      setTargets(await createFilterContext(context, { unitId: params.id }), body),
  }),
];

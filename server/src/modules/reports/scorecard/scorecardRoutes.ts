import { createFilterContext } from '../../../access/filterContext.js';
import { defineRoute } from '../../../http/defineRoute.js';
import { listClassMargins } from './marginService.js';
import {
  marginPageSchema,
  marginQuerySchema,
  monthQuerySchema,
  networkScorecardSchema,
  recordPageSchema,
  recordQuerySchema,
  unitQuerySchema,
  unitScorecardSchema,
} from './scorecardSchemas.js';
import { getNetworkScorecard, getUnitScorecard, listScorecardRecords } from './scorecardService.js';

export const scorecardRoutes = [
  defineRoute({
    operationId: 'getNetworkScorecard',
    method: 'get',
    path: '/reports/network-scorecard',
    permission: 'network.manage',
    query: monthQuerySchema,
    response: networkScorecardSchema,
    handler: (context, { query }) => getNetworkScorecard(context, query.month),
  }),
  defineRoute({
    operationId: 'getUnitScorecard',
    method: 'get',
    path: '/reports/scorecard',
    permission: 'reports.finance',
    query: unitQuerySchema,
    response: unitScorecardSchema,
    handler: async (context, { query }) =>
      getUnitScorecard(await createFilterContext(context, query), query.month),
  }),
  defineRoute({
    operationId: 'listScorecardRecords',
    method: 'get',
    path: '/reports/scorecard/records',
    permission: 'reports.finance',
    query: recordQuerySchema,
    response: recordPageSchema,
    handler: async (context, { query }) =>
      listScorecardRecords(await createFilterContext(context, query), query),
  }),
  defineRoute({
    operationId: 'listClassMargins',
    method: 'get',
    path: '/reports/class-margins',
    permission: 'reports.finance',
    query: marginQuerySchema,
    response: marginPageSchema,
    handler: async (context, { query }) => listClassMargins(await createFilterContext(context, query), query),
  }),
];

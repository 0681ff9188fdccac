import { defineRoute, fileResponseSchema } from '../../http/defineRoute.js';
import { dataExportSchema, latestDataExportSchema } from './schemas.js';
import { getLatestDataExport, openDataExport, startDataExport } from './service.js';

export const dataExportRoutes = [
  defineRoute({
    operationId: 'startDataExport',
    method: 'post',
    path: '/data-exports',
    permission: 'exports.everything',
    response: dataExportSchema,
    status: 202,
    handler: (context) => startDataExport(context),
  }),
  defineRoute({
    operationId: 'getLatestDataExport',
    method: 'get',
    path: '/data-exports/latest',
    permission: 'exports.everything',
    response: latestDataExportSchema,
    handler: (context) => getLatestDataExport(context),
  }),
  defineRoute({
    operationId: 'getDataExportFile',
    method: 'get',
    path: '/data-exports/{id}/file',
    permission: 'exports.everything',
    rateLimit: 'export',
    streamed: true,
    response: fileResponseSchema,
    handler: (context, { params }) => openDataExport(context, params.id),
  }),
];

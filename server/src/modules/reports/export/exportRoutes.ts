import type { RequestContext } from '../../../context.js';
import { defineRoute, fileResponseSchema, type FileResponse, type Route } from '../../../http/defineRoute.js';
import { SerialQueue } from '../../../subprocess/SerialQueue.js';
import { createReportContext } from '../reportContext.js';
import { classReportQuerySchema, reportQuerySchema, type ClassReportQuery } from '../schemas.js';
import { monthQuerySchema } from '../scorecard/scorecardSchemas.js';
import {
  exportNetworkScorecard,
  exportReport,
  exportWorkbook,
  type ReportName,
  type WorkbookName,
} from './exportService.js';

// An instance builds one report file at a time, which bounds its memory.
const exportQueue = new SerialQueue({ maxWaitingPerUnit: 10 });

const formats = [
  { format: 'pdf', operationSuffix: 'Pdf' },
  { format: 'xlsx', operationSuffix: 'Xlsx' },
] as const;

function defineExportRoutes(name: ReportName, operationPrefix: string): Route[] {
  const isClassReport = name === 'attendance' || name === 'grades';
  return formats.map(({ format, operationSuffix }) =>
    defineRoute({
      operationId: operationPrefix + operationSuffix,
      method: 'get',
      path: `/reports/${name}/${format}`,
      permission: isClassReport ? 'exports.academic' : 'exports.management',
      query: isClassReport ? classReportQuerySchema : reportQuerySchema,
      response: fileResponseSchema,
      rateLimit: 'export',
      handler: async (context, { query }) => {
        const reportContext = await createReportContext(context, query);
        return exportQueue.runOperation(context, () => exportReport(reportContext, name, format, query));
      },
    }),
  );
}

const scorecardExportRoutes = formats.map(({ format, operationSuffix }) =>
  defineRoute({
    operationId: `exportNetworkScorecard${operationSuffix}`,
    method: 'get',
    path: `/reports/network-scorecard/${format}`,
    permission: 'network.manage',
    query: monthQuerySchema,
    response: fileResponseSchema,
    rateLimit: 'export',
    handler: (context, { query }) =>
      exportQueue.runOperation(context, () => exportNetworkScorecard(context, format, query.month)),
  }),
);

async function queueWorkbook(
  context: RequestContext,
  name: WorkbookName,
  query: ClassReportQuery,
): Promise<FileResponse> {
  const reportContext = await createReportContext(context, query);
  return exportQueue.runOperation(context, () => exportWorkbook(reportContext, name, query));
}

const workbookRoute = {
  method: 'get',
  permission: 'exports.management',
  response: fileResponseSchema,
  rateLimit: 'export',
} as const;

export const reportExportRoutes = [
  defineRoute({
    ...workbookRoute,
    operationId: 'exportLedgerXlsx',
    path: '/reports/ledger/xlsx',
    query: reportQuerySchema,
    handler: (context, { query }) => queueWorkbook(context, 'ledger', query),
  }),
  defineRoute({
    ...workbookRoute,
    operationId: 'exportPeopleXlsx',
    path: '/reports/people/xlsx',
    query: reportQuerySchema.pick({ unitId: true }),
    handler: (context, { query }) => queueWorkbook(context, 'people', query),
  }),
  defineRoute({
    ...workbookRoute,
    operationId: 'exportClassListsXlsx',
    path: '/reports/class-lists/xlsx',
    query: classReportQuerySchema.pick({ unitId: true, classId: true }),
    handler: (context, { query }) => queueWorkbook(context, 'classLists', query),
  }),
  ...scorecardExportRoutes,
  ...defineExportRoutes('attendance', 'exportAttendanceReport'),
  ...defineExportRoutes('grades', 'exportGradeReport'),
  ...defineExportRoutes('finance', 'exportFinanceReport'),
  ...defineExportRoutes('delinquency', 'exportDelinquencyReport'),
  ...defineExportRoutes('leads', 'exportLeadReport'),
  ...defineExportRoutes('teaching', 'exportTeachingReport'),
];

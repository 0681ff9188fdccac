import { defineRoute, fileResponseSchema, type Route } from '../../../http/defineRoute.js';
import { SerialQueue } from '../../../subprocess/SerialQueue.js';
import { createReportContext } from '../reportContext.js';
import { classReportQuerySchema, reportQuerySchema } from '../schemas.js';
import { exportReport, type ReportName } from './exportService.js';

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

export const reportExportRoutes = [
  ...defineExportRoutes('attendance', 'exportAttendanceReport'),
  ...defineExportRoutes('grades', 'exportGradeReport'),
  ...defineExportRoutes('finance', 'exportFinanceReport'),
  ...defineExportRoutes('delinquency', 'exportDelinquencyReport'),
  ...defineExportRoutes('leads', 'exportLeadReport'),
  ...defineExportRoutes('teaching', 'exportTeachingReport'),
];

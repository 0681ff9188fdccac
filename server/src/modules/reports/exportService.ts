import type { RequestContext } from '../../context.js';
import type { FileResponse } from '../../http/defineRoute.js';
import { runTask } from '../../subprocess/runTask.js';
import { formatDate, type Period } from '../../values/dates.js';
import type { Language } from '../../values/language.js';
import { getClass } from '../classes/service.js';
import { createAttendanceTables, createGradeTables, createTeachingTables } from './export/academicTables.js';
import { createDelinquencyTables, createFinanceTables } from './export/financeTables.js';
import type { Labels } from './export/labels/en.js';
import { getLabels } from './export/labels/getLabels.js';
import { createLeadTables } from './export/leadTables.js';
import { createReportPdfDefinition } from './export/reportPdf.js';
import type { ReportDocument, ReportTable } from './export/reportTable.js';
import { getFinancePeriod } from './financeService.js';
import type { ClassReportQuery } from './schemas.js';

/** Above it, a file is built in a subprocess. */
export const LARGE_REPORT_ROW_COUNT = 3_000;

const tableFactories = {
  attendance: createAttendanceTables,
  grades: createGradeTables,
  finance: createFinanceTables,
  delinquency: createDelinquencyTables,
  leads: createLeadTables,
  teaching: createTeachingTables,
};

export type ReportName = keyof typeof tableFactories;
export type ExportFormat = 'pdf' | 'xlsx';

function describePeriod({ from, to }: Period, language: Language, labels: Labels): string {
  if (from && to) return `${formatDate(from, language)} – ${formatDate(to, language)}`;
  if (from) return `${labels.from} ${formatDate(from, language)}`;
  return to ? `${labels.until} ${formatDate(to, language)}` : labels.allDates;
}

async function describeFilters(
  context: RequestContext,
  query: ClassReportQuery,
  labels: Labels,
): Promise<ReportDocument['filters']> {
  const { actor, unit, isNetworkScope, today } = context;
  const filters = [
    { label: labels.period, value: describePeriod(query, actor.language, labels) },
    { label: labels.unit, value: isNetworkScope ? labels.allUnits : unit.name },
  ];
  if (query.classId)
    filters.push({ label: labels.class, value: (await getClass(context, query.classId)).name });
  if (actor.role === 'teacher') filters.push({ label: labels.teacher, value: actor.displayName });
  return [...filters, { label: labels.createdOn, value: formatDate(today, actor.language) }];
}

/** Drops empty tables, and tells tables of different currencies apart by their titles. */
function prepareTables(tables: ReportTable[]): ReportTable[] {
  const hasSeveralCurrencies = new Set(tables.map((table) => table.currency)).size > 1;
  return tables
    .filter((table) => table.rows.length > 0)
    .map((table) =>
      hasSeveralCurrencies ? { ...table, title: `${table.title} (${table.currency})` } : table,
    );
}

async function renderReport(
  context: RequestContext,
  document: ReportDocument,
  format: ExportFormat,
  labels: Labels,
): Promise<Buffer> {
  const rowCount = document.tables.reduce((sum, { rows }) => sum + rows.length, 0);
  const isLarge = rowCount > LARGE_REPORT_ROW_COUNT;
  if (format === 'xlsx') return runTask('renderReportXlsx', [document, labels], { isLarge });
  return runTask('renderPdf', [await createReportPdfDefinition(context, document, labels)], { isLarge });
}

/** Builds a report's file, in the reader's language, from the services that answer its screen. */
export async function exportReport(
  context: RequestContext,
  name: ReportName,
  format: ExportFormat,
  requestedQuery: ClassReportQuery,
): Promise<FileResponse> {
  const labels = getLabels(context.actor.language);
  const query = name === 'finance' ? getFinancePeriod(context, requestedQuery) : requestedQuery;
  const document = {
    title: labels[name],
    filters: await describeFilters(context, query, labels),
    tables: prepareTables(await tableFactories[name](context, query, labels)),
  };
  return {
    content: await renderReport(context, document, format, labels),
    contentType: format,
    fileName: `${document.title} ${context.today}.${format}`,
  };
}

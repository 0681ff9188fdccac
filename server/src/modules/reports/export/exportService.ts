import type { TFunction } from 'i18next';
import { hasPermission } from '../../../access/roles.js';
import type { RequestContext } from '../../../context.js';
import { ConflictError } from '../../../errors/httpErrors.js';
import type { FileResponse } from '../../../http/defineRoute.js';
import { getTranslator } from '../../../i18n/translator.js';
import { renderPdfTask } from '../../../pdf/subprocessTasks.js';
import { runTask } from '../../../subprocess/runTask.js';
import { formatDate, formatMonth, type Period } from '../../../values/dates.js';
import type { Language } from '../../../values/language.js';
import { getClass } from '../../classes/index.js';
import { getFinancePeriod } from '../finance/financeService.js';
import { createLedgerTables } from '../ledger/ledgerTables.js';
import { createClassListTables, createPeopleTables } from '../lists/listTables.js';
import { createScorecardTables } from '../scorecard/scorecardTables.js';
import type { ClassReportQuery } from '../schemas.js';
import { renderReportXlsxTask } from '../subprocessTasks.js';
import { createAttendanceTables, createGradeTables, createTeachingTables } from './academicTables.js';
import { createDelinquencyTables, createFinanceTables } from './financeTables.js';
import { createLeadTables } from './leadTables.js';
import { createReportPdfDefinition } from './reportPdf.js';
import { MAX_WORKBOOK_ROW_COUNT, type ReportDocument, type ReportTable } from './reportTable.js';

/** Above it, a file is built in a subprocess of its own. */
export const LARGE_REPORT_ROW_COUNT = 3_000;

const tableFactories = {
  attendance: createAttendanceTables,
  grades: createGradeTables,
  finance: createFinanceTables,
  delinquency: createDelinquencyTables,
  leads: createLeadTables,
  teaching: createTeachingTables,
};

const workbookFactories = {
  ledger: createLedgerTables,
  people: createPeopleTables,
  classLists: createClassListTables,
};

export type WorkbookName = keyof typeof workbookFactories;
export type ReportName = keyof typeof tableFactories;
export type ExportFormat = 'pdf' | 'xlsx';

function describePeriod({ from, to }: Period, language: Language, t: TFunction<'reports'>): string {
  if (from && to) return `${formatDate(from, language)} – ${formatDate(to, language)}`;
  if (from) return `${t('from')} ${formatDate(from, language)}`;
  return to ? `${t('until')} ${formatDate(to, language)}` : t('allDates');
}

async function describeFilters(
  context: RequestContext,
  query: ClassReportQuery,
  t: TFunction<'reports'>,
): Promise<ReportDocument['filters']> {
  const { actor, unit, isNetworkScope, today } = context;
  const filters = [
    { label: t('period'), value: describePeriod(query, actor.language, t) },
    { label: t('unit'), value: isNetworkScope ? t('allUnits') : unit.name },
  ];
  if (query.classId)
    filters.push({ label: t('class'), value: (await getClass(context, query.classId)).name });
  if (hasPermission(actor, 'classes.teach')) filters.push({ label: t('teacher'), value: actor.displayName });
  return [...filters, { label: t('createdOn'), value: formatDate(today, actor.language) }];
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
  t: TFunction<'reports'>,
): Promise<Buffer> {
  const rowCount = document.tables.reduce((sum, { rows }) => sum + rows.length, 0);
  if (rowCount > MAX_WORKBOOK_ROW_COUNT) {
    const details = { maxRowCount: MAX_WORKBOOK_ROW_COUNT };
    throw new ConflictError('export_too_large', `the file has over ${MAX_WORKBOOK_ROW_COUNT} rows`, details);
  }
  const isLarge = rowCount > LARGE_REPORT_ROW_COUNT;
  if (format === 'xlsx')
    return runTask(context, renderReportXlsxTask, [document, context.actor.language], { isLarge });
  return runTask(context, renderPdfTask, [await createReportPdfDefinition(context, document, t)], {
    isLarge,
  });
}

/** Builds a report's file, in the reader's language, from the services that answer its screen. */
export async function exportReport(
  context: RequestContext,
  name: ReportName,
  format: ExportFormat,
  requestedQuery: ClassReportQuery,
): Promise<FileResponse> {
  const t = getTranslator(context.actor.language, 'reports');
  const query = name === 'finance' ? getFinancePeriod(context, requestedQuery) : requestedQuery;
  const document = {
    title: t(name),
    filters: await describeFilters(context, query, t),
    tables: prepareTables(await tableFactories[name](context, query, t)),
  };
  return {
    content: await renderReport(context, document, format, t),
    contentType: format,
    fileName: `${document.title} ${context.today}.${format}`,
  };
}

/** Lists one unit's records. Unlike a report, it keeps its empty sheets, so that its layout never changes. */
export async function exportWorkbook(
  context: RequestContext,
  name: WorkbookName,
  requestedQuery: ClassReportQuery,
): Promise<FileResponse> {
  const t = getTranslator(context.actor.language, 'reports');
  const query = name === 'ledger' ? getFinancePeriod(context, requestedQuery) : requestedQuery;
  const document = {
    title: t(name),
    filters: await describeFilters({ ...context, isNetworkScope: false }, query, t),
    tables: await workbookFactories[name](context, query),
  };
  const content = await renderReport(context, document, 'xlsx', t);
  return { content, contentType: 'xlsx', fileName: `${document.title} ${query.to ?? context.today}.xlsx` };
}

/** The network's scorecard and royalties of `month`. */
export async function exportNetworkScorecard(
  context: RequestContext,
  format: ExportFormat,
  month: string,
): Promise<FileResponse> {
  const { language } = context.actor;
  const t = getTranslator(language, 'reports');
  const document = {
    title: t('scorecard.title'),
    filters: [
      { label: t('month'), value: formatMonth(`${month}-01`, language) },
      { label: t('createdOn'), value: formatDate(context.today, language) },
    ],
    tables: await createScorecardTables(context, month, t),
  };
  const content = await renderReport(context, document, format, t);
  return { content, contentType: format, fileName: `${document.title} ${month}.${format}` };
}

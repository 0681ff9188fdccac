import type { TFunction } from 'i18next';
import type { RequestContext } from '../../../context.js';
import { getLocale, type Language } from '../../../values/language.js';
import type { AttendanceMetrics, ClassReportQuery, GradeMetrics, TeachingMetrics } from '../schemas.js';
import {
  getAttendanceReport,
  getGradeReport,
  getTeachingReport,
  listStudentAttendanceRows,
  listStudentGradeRows,
} from '../service.js';
import { listExportRows, type CellValue, type ReportColumn, type ReportTable } from './reportTable.js';

const groupTitleKeys = { unit: 'byUnit', class: 'byClass', teacher: 'byTeacher' } as const;

function getStudentColumns(t: TFunction<'reports'>): ReportColumn[] {
  return [
    { header: t('student'), type: 'text' },
    { header: t('class'), type: 'text' },
  ];
}

export async function createAttendanceTables(
  context: RequestContext,
  query: ClassReportQuery,
  t: TFunction<'reports'>,
): Promise<ReportTable[]> {
  const report = await getAttendanceReport(context, query);
  const students = context.isNetworkScope
    ? []
    : await listExportRows((page) => listStudentAttendanceRows(context, { ...query, ...page }));
  const columns: ReportColumn[] = [
    { header: t('attended'), type: 'count' },
    { header: t('held'), type: 'count' },
    { header: t('attendance'), type: 'percent' },
  ];
  const toCells = (row: AttendanceMetrics): CellValue[] => [
    row.attendedCount,
    row.heldCount,
    row.attendancePct,
  ];
  return [
    {
      title: t('byMonth'),
      columns: [{ header: t('month'), type: 'month' }, ...columns],
      rows: report.months.map((row) => [row.month, ...toCells(row)]),
      totalRow: toCells(report),
      chartColumnIndexes: [3],
    },
    {
      title: t(groupTitleKeys[report.groupedBy]),
      columns: [{ header: t(report.groupedBy), type: 'text' }, ...columns],
      rows: report.groups.map((row) => [row.name, ...toCells(row)]),
    },
    {
      title: t('byStudent'),
      columns: [...getStudentColumns(t), ...columns],
      rows: students.map((row) => [row.studentName, row.className, ...toCells(row)]),
    },
  ];
}

/** "7–7.9", or "9–10" for the last bin, which includes the top grade. */
function describeGradeBin(index: number, language: Language): string {
  const highestGrade = index === 9 ? 10 : index + 0.9;
  return `${index}–${highestGrade.toLocaleString(getLocale(language))}`;
}

export async function createGradeTables(
  context: RequestContext,
  query: ClassReportQuery,
  t: TFunction<'reports'>,
): Promise<ReportTable[]> {
  const report = await getGradeReport(context, query);
  const students = context.isNetworkScope
    ? []
    : await listExportRows((page) => listStudentGradeRows(context, { ...query, ...page }));
  const columns: ReportColumn[] = [
    { header: t('gradeCount'), type: 'count' },
    { header: t('average'), type: 'decimal' },
  ];
  const toCells = (row: GradeMetrics): CellValue[] => [row.gradeCount, row.averageGrade];
  const distribution = report.gradeCount > 0 ? report.distribution : [];
  return [
    {
      title: t('byGrade'),
      columns: [
        { header: t('finalGrade'), type: 'text' },
        { header: t('gradeCount'), type: 'count' },
      ],
      rows: distribution.map((gradeCount, index) => [
        describeGradeBin(index, context.actor.language),
        gradeCount,
      ]),
      chartColumnIndexes: [1],
    },
    {
      title: t('byLevel'),
      columns: [{ header: t('level'), type: 'text' }, ...columns],
      rows: report.levels.map((row) => [row.level, ...toCells(row)]),
      totalRow: toCells(report),
    },
    {
      title: t(groupTitleKeys[report.groupedBy]),
      columns: [{ header: t(report.groupedBy), type: 'text' }, ...columns],
      rows: report.groups.map((row) => [row.name, ...toCells(row)]),
    },
    {
      title: t('byStudent'),
      columns: [...getStudentColumns(t), { header: t('finalGrade'), type: 'decimal' }],
      rows: students.map((row) => [row.studentName, row.className, row.finalGrade]),
    },
  ];
}

export async function createTeachingTables(
  context: RequestContext,
  query: ClassReportQuery,
  t: TFunction<'reports'>,
): Promise<ReportTable[]> {
  const report = await getTeachingReport(context, query);
  const columns: ReportColumn[] = [
    { header: t('lessons'), type: 'count' },
    { header: t('hours'), type: 'hours' },
  ];
  const toCells = (row: TeachingMetrics): CellValue[] => [row.lessonCount, row.hours];
  return [
    {
      title: t('byMonth'),
      columns: [{ header: t('month'), type: 'month' }, ...columns],
      rows: report.months.map((row) => [row.month, ...toCells(row)]),
      totalRow: toCells(report),
      chartColumnIndexes: [2],
    },
    {
      title: t(groupTitleKeys[report.groupedBy]),
      columns: [{ header: t(report.groupedBy), type: 'text' }, ...columns],
      rows: report.groups.map((row) => [row.name, ...toCells(row)]),
    },
  ];
}

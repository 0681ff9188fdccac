import type { RequestContext } from '../../../context.js';
import { getLocale, type Language } from '../../../values/language.js';
import type { AttendanceFigures, ClassReportQuery, GradeFigures, TeachingFigures } from '../schemas.js';
import {
  getAttendanceReport,
  getGradeReport,
  getTeachingReport,
  listStudentAttendanceRows,
  listStudentGradeRows,
} from '../service.js';
import type { Labels } from './labels/en.js';
import { listExportRows, type CellValue, type ReportColumn, type ReportTable } from './reportTable.js';

const groupTitleKeys = { unit: 'byUnit', class: 'byClass', teacher: 'byTeacher' } as const;

function getStudentColumns(labels: Labels): ReportColumn[] {
  return [
    { header: labels.student, type: 'text' },
    { header: labels.class, type: 'text' },
  ];
}

export async function createAttendanceTables(
  context: RequestContext,
  query: ClassReportQuery,
  labels: Labels,
): Promise<ReportTable[]> {
  const report = await getAttendanceReport(context, query);
  const students = context.isNetworkScope
    ? []
    : await listExportRows((page) => listStudentAttendanceRows(context, { ...query, ...page }));
  const columns: ReportColumn[] = [
    { header: labels.attended, type: 'count' },
    { header: labels.held, type: 'count' },
    { header: labels.attendance, type: 'percent' },
  ];
  const toCells = (row: AttendanceFigures): CellValue[] => [
    row.attendedCount,
    row.heldCount,
    row.attendancePct,
  ];
  return [
    {
      title: labels.byMonth,
      columns: [{ header: labels.month, type: 'month' }, ...columns],
      rows: report.months.map((row) => [row.month, ...toCells(row)]),
      totalRow: toCells(report),
      chartColumnIndexes: [3],
    },
    {
      title: labels[groupTitleKeys[report.groupedBy]],
      columns: [{ header: labels[report.groupedBy], type: 'text' }, ...columns],
      rows: report.groups.map((row) => [row.name, ...toCells(row)]),
    },
    {
      title: labels.byStudent,
      columns: [...getStudentColumns(labels), ...columns],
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
  labels: Labels,
): Promise<ReportTable[]> {
  const report = await getGradeReport(context, query);
  const students = context.isNetworkScope
    ? []
    : await listExportRows((page) => listStudentGradeRows(context, { ...query, ...page }));
  const columns: ReportColumn[] = [
    { header: labels.gradeCount, type: 'count' },
    { header: labels.average, type: 'decimal' },
  ];
  const toCells = (row: GradeFigures): CellValue[] => [row.gradeCount, row.averageGrade];
  const distribution = report.gradeCount > 0 ? report.distribution : [];
  return [
    {
      title: labels.byGrade,
      columns: [
        { header: labels.finalGrade, type: 'text' },
        { header: labels.gradeCount, type: 'count' },
      ],
      rows: distribution.map((gradeCount, index) => [
        describeGradeBin(index, context.actor.language),
        gradeCount,
      ]),
      chartColumnIndexes: [1],
    },
    {
      title: labels.byLevel,
      columns: [{ header: labels.level, type: 'text' }, ...columns],
      rows: report.levels.map((row) => [row.level, ...toCells(row)]),
      totalRow: toCells(report),
    },
    {
      title: labels[groupTitleKeys[report.groupedBy]],
      columns: [{ header: labels[report.groupedBy], type: 'text' }, ...columns],
      rows: report.groups.map((row) => [row.name, ...toCells(row)]),
    },
    {
      title: labels.byStudent,
      columns: [...getStudentColumns(labels), { header: labels.finalGrade, type: 'decimal' }],
      rows: students.map((row) => [row.studentName, row.className, row.finalGrade]),
    },
  ];
}

export async function createTeachingTables(
  context: RequestContext,
  query: ClassReportQuery,
  labels: Labels,
): Promise<ReportTable[]> {
  const report = await getTeachingReport(context, query);
  const columns: ReportColumn[] = [
    { header: labels.lessons, type: 'count' },
    { header: labels.hours, type: 'hours' },
  ];
  const toCells = (row: TeachingFigures): CellValue[] => [row.lessonCount, row.hours];
  return [
    {
      title: labels.byMonth,
      columns: [{ header: labels.month, type: 'month' }, ...columns],
      rows: report.months.map((row) => [row.month, ...toCells(row)]),
      totalRow: toCells(report),
      chartColumnIndexes: [2],
    },
    {
      title: labels[groupTitleKeys[report.groupedBy]],
      columns: [{ header: labels[report.groupedBy], type: 'text' }, ...columns],
      rows: report.groups.map((row) => [row.name, ...toCells(row)]),
    },
  ];
}

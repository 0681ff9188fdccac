import type { RequestContext } from '../../context.js';
import { toPage, type Page } from '../../http/pagination.js';
import type { Period } from '../../values/dates.js';
import { findAttendanceFigures, findStudentAttendanceRows } from './attendanceQueries.js';
import { findGradeFigures, findStudentGradeRows } from './gradeQueries.js';
import type {
  AttendanceReport,
  ClassReportQuery,
  GradeReport,
  StudentAttendanceRow,
  StudentGradeRow,
  StudentRowsQuery,
  TeachingReport,
} from './schemas.js';
import { findTeachingFigures } from './teachingQueries.js';

const GRADE_BIN_COUNT = 10;

export async function getAttendanceReport(
  context: RequestContext,
  query: ClassReportQuery,
): Promise<AttendanceReport> {
  const figures = await findAttendanceFigures(context, query);
  return { ...figures, groupedBy: context.isNetworkScope ? 'unit' : 'class' };
}

export async function listStudentAttendanceRows(
  context: RequestContext,
  query: StudentRowsQuery,
): Promise<Page<StudentAttendanceRow>> {
  const rows = await findStudentAttendanceRows(context, query);
  return toPage(rows, query.limit, (row) => [row.attendancePct, row.searchName, row.studentId, row.classId]);
}

export async function getGradeReport(context: RequestContext, query: ClassReportQuery): Promise<GradeReport> {
  const { bins, ...figures } = await findGradeFigures(context, query);
  const distribution = Array.from(
    { length: GRADE_BIN_COUNT },
    (_, index) => bins.find((bin) => bin.binIndex === index)?.gradeCount ?? 0,
  );
  return { ...figures, distribution, groupedBy: context.isNetworkScope ? 'unit' : 'class' };
}

export async function listStudentGradeRows(
  context: RequestContext,
  query: StudentRowsQuery,
): Promise<Page<StudentGradeRow>> {
  const rows = await findStudentGradeRows(context, query);
  return toPage(rows, query.limit, (row) => [row.finalGrade, row.searchName, row.studentId, row.classId]);
}

export async function getTeachingReport(context: RequestContext, period: Period): Promise<TeachingReport> {
  const figures = await findTeachingFigures(context, period);
  return { ...figures, groupedBy: context.isNetworkScope ? 'unit' : 'teacher' };
}

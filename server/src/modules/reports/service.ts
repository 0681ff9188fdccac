import type { RequestContext } from '../../context.js';
import { toPage, type Page } from '../../http/pagination.js';
import type { Period } from '../../values/dates.js';
import { findAttendanceMetrics, findStudentAttendanceRows } from './attendanceQueries.js';
import { findGradeMetrics, findStudentGradeRows } from './gradeQueries.js';
import type {
  AttendanceReport,
  ClassReportQuery,
  GradeReport,
  StudentAttendanceRow,
  StudentGradeRow,
  StudentRowsQuery,
  TeachingReport,
} from './schemas.js';
import { findTeachingMetrics } from './teachingQueries.js';

const GRADE_BIN_COUNT = 10;

export async function getAttendanceReport(
  context: RequestContext,
  query: ClassReportQuery,
): Promise<AttendanceReport> {
  const metrics = await findAttendanceMetrics(context, query);
  return { ...metrics, groupedBy: context.isNetworkScope ? 'unit' : 'class' };
}

export async function listStudentAttendanceRows(
  context: RequestContext,
  query: StudentRowsQuery,
): Promise<Page<StudentAttendanceRow>> {
  const rows = await findStudentAttendanceRows(context, query);
  return toPage(rows, query.limit, (row) => [row.attendancePct, row.searchName, row.studentId, row.classId]);
}

export async function getGradeReport(context: RequestContext, query: ClassReportQuery): Promise<GradeReport> {
  const { bins, ...metrics } = await findGradeMetrics(context, query);
  const distribution = Array.from(
    { length: GRADE_BIN_COUNT },
    (_, index) => bins.find((bin) => bin.binIndex === index)?.gradeCount ?? 0,
  );
  return { ...metrics, distribution, groupedBy: context.isNetworkScope ? 'unit' : 'class' };
}

export async function listStudentGradeRows(
  context: RequestContext,
  query: StudentRowsQuery,
): Promise<Page<StudentGradeRow>> {
  const rows = await findStudentGradeRows(context, query);
  return toPage(rows, query.limit, (row) => [row.finalGrade, row.searchName, row.studentId, row.classId]);
}

export async function getTeachingReport(context: RequestContext, period: Period): Promise<TeachingReport> {
  const metrics = await findTeachingMetrics(context, period);
  return { ...metrics, groupedBy: context.isNetworkScope ? 'unit' : 'teacher' };
}

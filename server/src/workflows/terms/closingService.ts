import { isDeepStrictEqual } from 'node:util';
import { runInTransaction, type UnitContext } from '../../context.js';
import { runAndRollBack } from '../../database/runAndRollBack.js';
import { ConflictError } from '../../errors/httpErrors.js';
import { enqueueJob } from '../../jobs/defineJob.js';
import {
  assertClassOpen,
  assertGroupClass,
  getClass,
  getClassRow,
  getOpenClassRow,
  markClassClosed,
  markClassOpen,
  recordClassActivity,
  type Class,
} from '../../modules/classes/index.js';
import { getCourse } from '../../modules/courses/index.js';
import { deleteResultDocuments } from '../../modules/documents/index.js';
import {
  finishEnrolments,
  freeElapsedSeats,
  reactivateEnrolments,
  revokeClassHolds,
} from '../../modules/enrolments/index.js';
import { resolveBlankScores } from '../../modules/grades/index.js';
import { getUnitSettings } from '../../modules/units/index.js';
import { issueCertificatesJob } from './certificateService.js';
import { shareProgressReportsJob, withdrawProgressReports } from './progressReportService.js';
import { countBookedMakeUps, findBlankScores, findStudentMetrics, getLessonTotals } from './queries.js';
import type { CloseClassInput, ClosingPreview, StudentResult } from './schemas.js';

type PassCriteria = Pick<ClosingPreview, 'passingGrade' | 'minimumAttendancePct'>;
type StudentMetrics = Omit<StudentResult, 'result' | 'isGradeBelowMinimum' | 'isAttendanceBelowMinimum'>;

type PassMarks = Record<keyof PassCriteria, string | number | null>;

function toPassCriteria(marks: PassMarks | null, unitMarks: PassMarks): PassCriteria {
  return {
    passingGrade: Number(marks?.passingGrade ?? unitMarks.passingGrade),
    minimumAttendancePct: Number(marks?.minimumAttendancePct ?? unitMarks.minimumAttendancePct),
  };
}

/** Compares the rounded figures that users see. A criterion without a figure is skipped. */
function calculateResult(metrics: StudentMetrics, criteria: PassCriteria): StudentResult {
  const { finalGrade, attendancePct } = metrics;
  const isGradeBelowMinimum = finalGrade !== null && finalGrade < criteria.passingGrade;
  const isAttendanceBelowMinimum = attendancePct !== null && attendancePct < criteria.minimumAttendancePct;
  const result = isGradeBelowMinimum || isAttendanceBelowMinimum ? 'failed' : 'passed';
  const hasMetrics = finalGrade !== null || attendancePct !== null;
  return { ...metrics, isGradeBelowMinimum, isAttendanceBelowMinimum, result: hasMetrics ? result : null };
}

export async function calculateResults(
  context: UnitContext,
  classId: string,
  usesCurrentPassMarks = false,
): Promise<PassCriteria & Pick<ClosingPreview, 'hasEarlierPassMarks' | 'results'>> {
  const settings = await getUnitSettings(context);
  const schoolClass = await getClassRow(context, classId);
  assertGroupClass(schoolClass);
  const course = schoolClass.courseId ? await getCourse(context, schoolClass.courseId) : null;
  const currentCriteria = toPassCriteria(course, settings);
  const classCriteria = toPassCriteria(schoolClass, settings);
  const criteria = usesCurrentPassMarks ? currentCriteria : classCriteria;
  const studentMetrics = await findStudentMetrics(context, classId);
  return {
    ...criteria,
    hasEarlierPassMarks: !isDeepStrictEqual(classCriteria, currentCriteria),
    results: studentMetrics.map((metrics) => calculateResult(metrics, criteria)),
  };
}

/** Applies `resolutions` and rolls them back, so the preview uses the SQL of `closeClass`. */
export function previewClosing(
  unitContext: UnitContext,
  classId: string,
  { resolutions, usesCurrentPassMarks }: CloseClassInput,
): Promise<ClosingPreview> {
  return runInTransaction(unitContext, (context) =>
    runAndRollBack(context.database, async () => {
      assertClassOpen(await getClass(context, classId));
      await freeElapsedSeats(context);
      const blankScores = await findBlankScores(context, classId);
      const lessonTotals = await getLessonTotals(context, classId);
      await resolveBlankScores(context, classId, resolutions);
      return {
        ...lessonTotals,
        bookedMakeUpCount: await countBookedMakeUps(context, classId),
        blankScores,
        ...(await calculateResults(context, classId, usesCurrentPassMarks)),
      };
    }),
  );
}

/** Everything in closing except the certificates and progress reports. */
export async function storeClassResults(
  context: UnitContext,
  classId: string,
  { resolutions, usesCurrentPassMarks }: CloseClassInput,
): Promise<StudentResult[]> {
  const schoolClass = await getOpenClassRow(context, classId);
  assertGroupClass(schoolClass);
  await freeElapsedSeats(context);
  await resolveBlankScores(context, classId, resolutions);
  const blankScoreCount = (await findBlankScores(context, classId)).length;
  if (blankScoreCount > 0) {
    const message = `classId ${classId} has ${blankScoreCount} blank scores that resolutions omits`;
    throw new ConflictError('blank_scores_unresolved', message, { count: blankScoreCount });
  }
  const { results, passingGrade, minimumAttendancePct } = await calculateResults(
    context,
    classId,
    usesCurrentPassMarks,
  );
  const { lastTaughtDate } = await getLessonTotals(context, classId);
  await finishEnrolments(context, results, lastTaughtDate ?? context.today);
  await markClassClosed(context, classId, { passingGrade, minimumAttendancePct });
  await revokeClassHolds(context, classId);
  await recordClassActivity(context, 'class_closed', schoolClass);
  return results;
}

export async function closeClass(
  context: UnitContext,
  classId: string,
  input: CloseClassInput,
): Promise<{ results: StudentResult[] }> {
  const results = await storeClassResults(context, classId, input);
  await enqueueJob(context, issueCertificatesJob, { unitId: context.unit.id, classId });
  await enqueueJob(context, shareProgressReportsJob, { unitId: context.unit.id, classId });
  return { results };
}

/** Clears the fixed results and withdraws the certificates and reports. Zeros and exemptions from closing stay. */
export async function reopenClass(context: UnitContext, classId: string): Promise<Class> {
  const schoolClass = await getClassRow(context, classId);
  assertGroupClass(schoolClass);
  if (!schoolClass.closedAt) throw new ConflictError('class_not_closed', `classId ${classId} is open`);
  await markClassOpen(context, classId);
  const enrolmentIds = await reactivateEnrolments(context, classId);
  await deleteResultDocuments(context, 'certificate', enrolmentIds);
  await withdrawProgressReports(context, enrolmentIds);
  await recordClassActivity(context, 'class_reopened', schoolClass);
  return getClass(context, classId);
}

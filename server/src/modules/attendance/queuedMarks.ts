import { addDays } from 'date-fns';
import type { UnitContext } from '../../context.js';
import { ConflictError } from '../../errors/httpErrors.js';
import { findMergedIds } from './markQueries.js';
import type { MarkInput, SaveAttendanceInput } from './schemas.js';

// The client supplies updatedAt, so the period in which the server trusts it is limited.
const QUEUED_MARK_DAY_COUNT = 30;

/** When a mark was made. One that claims to be older than the trusted period is taken as made `now`. */
export function getMarkTime(updatedAt: Date, now: Date): Date {
  return now <= addDays(updatedAt, QUEUED_MARK_DAY_COUNT) ? updatedAt : now;
}

/** A replaced teacher may only deliver a batch of marks that were all made before `replacedAt`. */
export function assertQueuedBeforeReplacement(
  { marks: studentMarks = [], guestMarks = [], topic, note, homework, suggestedLevels }: SaveAttendanceInput,
  replacedAt: Date,
  now: Date,
): void {
  const marks = [...studentMarks, ...guestMarks];
  const hasOnlyMarks =
    marks.length > 0 && [topic, note, homework, suggestedLevels].every((value) => value === undefined);
  const isQueuedEarlier = marks.every(({ updatedAt }) => new Date(updatedAt) < replacedAt);
  if (hasOnlyMarks && isQueuedEarlier && now <= addDays(replacedAt, QUEUED_MARK_DAY_COUNT)) return;
  throw new ConflictError(
    'teacher_replaced',
    `only marks with updatedAt before ${replacedAt.toISOString()} are accepted, for ${QUEUED_MARK_DAY_COUNT} days`,
  );
}

/** Gives each mark of a record that has since been merged the id of the kept student. */
export async function resolveMergedStudents(
  context: UnitContext,
  marks: MarkInput[],
  rosterStudentIds: Set<string>,
): Promise<MarkInput[]> {
  if (marks.every(({ studentId }) => rosterStudentIds.has(studentId))) return marks;
  const merges = await findMergedIds(context, [...rosterStudentIds]);
  const studentIdByMergedId = new Map(merges.map(({ mergedId, studentId }) => [mergedId, studentId]));
  return marks.map((mark) => ({
    ...mark,
    studentId: studentIdByMergedId.get(mark.studentId) ?? mark.studentId,
  }));
}

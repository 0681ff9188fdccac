import type { UnitContext } from '../../context.js';
import { findLessonMakeUps } from '../guests/index.js';
import type { MarkInput } from './schemas.js';

interface SeparatedMarks {
  marks: MarkInput[];
  guestMarks: (MarkInput & { guestId: string })[];
}

/** A student on a make-up can be marked by `studentId`, like the others. It runs no statement when none is. */
export async function separateGuestMarks(
  context: UnitContext,
  lessonId: string,
  marks: MarkInput[],
  rosterStudentIds: Set<string>,
): Promise<SeparatedMarks> {
  const hasOutsider = marks.some(({ studentId }) => !rosterStudentIds.has(studentId));
  const guests = hasOutsider ? await findLessonMakeUps(context, lessonId) : [];
  const guestIdByStudentId = new Map(
    guests.filter(({ isCurrent }) => isCurrent).map(({ studentId, id }) => [studentId, id]),
  );
  return {
    marks: marks.filter(({ studentId }) => !guestIdByStudentId.has(studentId)),
    guestMarks: marks.flatMap((mark) => {
      const guestId = guestIdByStudentId.get(mark.studentId);
      return guestId ? { ...mark, guestId } : [];
    }),
  };
}

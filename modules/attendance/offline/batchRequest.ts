import type { ApiInput, ApiOutput } from '@/common/api/types';
import { getAttendeeId } from '../attendees';
import type { Batch } from './outboxStore';

type RequestBody = ApiInput<'put', '/lessons/{id}/attendance'>['body'];

export function toRequestBody({ marks, topic, note, homework, suggestedLevels }: Batch): RequestBody {
  const studentMarks = marks
    ?.filter((item) => 'studentId' in item)
    .map(({ studentId, mark, updatedAt }) => ({ studentId, mark, updatedAt }));
  const guestMarks = (marks ?? [])
    .filter((item) => 'guestId' in item)
    .map(({ guestId, mark, updatedAt }) => ({ guestId, mark, updatedAt }));
  const hasGuestMarks = guestMarks.length > 0;
  return {
    // An empty list would record a lesson to which no student came.
    marks: hasGuestMarks && studentMarks?.length === 0 ? undefined : studentMarks,
    guestMarks: hasGuestMarks ? guestMarks : undefined,
    topic,
    note,
    homework: homework && {
      text: homework.text,
      links: homework.links,
      dueLessonId: homework.dueLesson?.id,
      removedFileIds: homework.removedFileIds,
    },
    suggestedLevels: suggestedLevels?.map(({ guestId, level }) => ({ guestId, level })),
  };
}

/** The part of the batch that concerns people who are no longer on the roster, or null. */
export function findRefusedPart(
  batch: Batch,
  { refusedStudentIds, refusedGuestIds }: ApiOutput<'put', '/lessons/{id}/attendance'>,
): Batch | null {
  const refusedIds = new Set([...refusedStudentIds, ...refusedGuestIds]);
  const marks = batch.marks?.filter((mark) => refusedIds.has(getAttendeeId(mark)));
  const suggestedLevels = batch.suggestedLevels?.filter(({ guestId }) => refusedIds.has(guestId));
  if (!marks?.length && !suggestedLevels?.length) return null;
  const refusal = refusedStudentIds.length > 0 ? 'not_on_roster' : 'guest_removed';
  return { ...batch, marks, suggestedLevels, refusal };
}

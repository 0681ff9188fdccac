import type { Schemas } from '@/common/api/types';
import { marks } from '../marks';
import type { LocalMark, Outbox } from './outboxStore';

type Roster = Schemas['Roster'];
type RosterStudent = Schemas['RosterStudent'];

export type SyncState = 'refused' | 'draft' | 'waiting' | 'synced' | 'notTaken';

const tieBreakOrder = [null, ...marks];

/** The server's rule: the latest `updatedAt` wins, and on a tie absent beats late, present and a cleared mark. */
function applyMark(student: RosterStudent, { studentId, mark, updatedAt }: LocalMark): RosterStudent {
  if (studentId !== student.studentId) return student;
  if (student.updatedAt === null) return { ...student, mark, updatedAt };
  const order =
    Date.parse(updatedAt) - Date.parse(student.updatedAt) ||
    tieBreakOrder.indexOf(mark) - tieBreakOrder.indexOf(student.mark);
  return order > 0 ? { ...student, mark, updatedAt } : student;
}

/** The roster as it will be once the lesson's waiting batches and its draft reach the server. */
export function applyOutbox(roster: Roster, { batches, draftByLessonId }: Outbox): Roster {
  const waitingBatches = batches.filter((batch) => batch.lessonId === roster.id && !batch.refusal);
  const localMarks = [
    ...waitingBatches.flatMap((batch) => batch.marks ?? []),
    ...(draftByLessonId[roster.id]?.marks ?? []),
  ];
  const rosterWithNotes = waitingBatches.reduce(
    (current, { topic = current.topic, note = current.note }) => ({ ...current, topic, note }),
    roster,
  );
  return {
    ...rosterWithNotes,
    students: roster.students.map((student) => localMarks.reduce(applyMark, student)),
  };
}

export function getSyncState(roster: Roster, { batches, draftByLessonId }: Outbox): SyncState {
  const markBatches = batches.filter((batch) => batch.lessonId === roster.id && batch.marks);
  if (draftByLessonId[roster.id]) return 'draft';
  if (markBatches.some((batch) => !batch.refusal)) return 'waiting';
  if (markBatches.length > 0) return 'refused';
  // Marks from before the lesson's day leave it scheduled, with its attendance still to take.
  if (roster.status === 'scheduled') return 'notTaken';
  return roster.status === 'held' || roster.students.some((student) => student.mark) ? 'synced' : 'notTaken';
}

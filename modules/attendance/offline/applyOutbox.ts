import type { Schemas } from '@/common/api/types';
import { getAttendeeId, type Attendee } from '../attendees';
import { marks } from '../marks';
import { applyHomework, applyPreviousLesson, listWaitingBatches } from './applyHomework';
import type { LocalMark, Outbox } from './outboxStore';

type Roster = Schemas['Roster'];

export type SyncState = 'refused' | 'draft' | 'waiting' | 'synced' | 'notTaken';

const tieBreakOrder = [null, ...marks];

/** The server's rule: the latest `updatedAt` wins, and on a tie absent beats late, present and a cleared mark. */
function applyMark<TAttendee extends Attendee>(attendee: TAttendee, localMark: LocalMark): TAttendee {
  const { mark, updatedAt } = localMark;
  if (getAttendeeId(localMark) !== getAttendeeId(attendee)) return attendee;
  if (attendee.updatedAt === null) return { ...attendee, mark, updatedAt };
  const order =
    Date.parse(updatedAt) - Date.parse(attendee.updatedAt) ||
    tieBreakOrder.indexOf(mark) - tieBreakOrder.indexOf(attendee.mark);
  return order > 0 ? { ...attendee, mark, updatedAt } : attendee;
}

/** The roster as it will be once the lesson's waiting batches and its draft reach the server. */
export function applyOutbox(roster: Roster, outbox: Outbox): Roster {
  const waitingBatches = listWaitingBatches(outbox, roster.id);
  const localMarks = [
    ...waitingBatches.flatMap((batch) => batch.marks ?? []),
    ...(outbox.draftByLessonId[roster.id]?.marks ?? []),
  ];
  const rosterWithNotes = waitingBatches.reduce(
    (current, { topic = current.topic, note = current.note }) => ({ ...current, topic, note }),
    roster,
  );
  const levelByGuestId = new Map(
    waitingBatches
      .flatMap((batch) => batch.suggestedLevels ?? [])
      .map(({ guestId, level }) => [guestId, level]),
  );
  const guests = roster.guests.map((guest) => {
    const suggestedLevel = levelByGuestId.get(guest.guestId);
    return suggestedLevel === undefined ? guest : { ...guest, suggestedLevel };
  });
  return {
    ...rosterWithNotes,
    ...applyPreviousLesson(roster, outbox),
    homework: applyHomework(roster, outbox),
    guests: guests.map((guest) => localMarks.reduce(applyMark, guest)),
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

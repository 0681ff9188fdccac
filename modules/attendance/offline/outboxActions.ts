import { randomUUID } from 'expo-crypto';
import { getServerTime } from '@/common/api/serverClock';
import type { Schemas } from '@/common/api/types';
import type { PickedFile } from '@/common/device/deviceAdapters';
import { getAttendeeId, toAttendeeReference, type Attendee } from '../attendees';
import type { Mark } from '../marks';
import {
  getOutbox,
  updateOutbox,
  type Batch,
  type LessonNotes,
  type LocalMark,
  type Outbox,
  type QueuedHomework,
} from './outboxStore';
import { saveQueuedFile } from './queuedFiles';
import { replaceBatch, syncOutbox } from './syncOutbox';

type User = Schemas['CurrentUser'];
type Roster = Schemas['Roster'];

// Older than any tap, so that a bulk mark never replaces one, even one made before the lesson started.
const BULK_MARK_TIME = new Date(0).toISOString();

function omitDraft({ draftByLessonId }: Outbox, lessonId: string): Outbox['draftByLessonId'] {
  return Object.fromEntries(Object.entries(draftByLessonId).filter(([id]) => id !== lessonId));
}

function createBatch(user: User, { id, className, date }: Roster, content: Partial<Batch>): Batch {
  return { idempotencyKey: randomUUID(), unitId: user.unit.id, lessonId: id, className, date, ...content };
}

/** A tap must outrank the mark that the user is looking at, even if that one came from a faster clock. */
function getTapTime({ updatedAt }: Attendee): string {
  const earliestTimeMs = updatedAt ? Date.parse(updatedAt) + 1 : 0;
  return new Date(Math.max(getServerTime().getTime(), earliestTimeMs)).toISOString();
}

function createLocalMark(attendee: Attendee, mark: Mark | null, updatedAt: string): LocalMark {
  return { ...toAttendeeReference(attendee), fullName: attendee.fullName, mark, updatedAt };
}

export function saveDraftMark(
  user: User,
  { id: lessonId, className, date }: Pick<Roster, 'id' | 'className' | 'date'>,
  attendee: Attendee,
  mark: Mark | null,
): Promise<void> {
  const attendeeId = getAttendeeId(attendee);
  const localMark = createLocalMark(attendee, mark, getTapTime(attendee));
  return updateOutbox(user.id, ({ draftByLessonId }) => {
    const otherMarks =
      draftByLessonId[lessonId]?.marks.filter((item) => getAttendeeId(item) !== attendeeId) ?? [];
    const marks = [...otherMarks, localMark];
    const draft = { unitId: user.unit.id, className, date, marks };
    return { draftByLessonId: { ...draftByLessonId, [lessonId]: draft } };
  });
}

export function discardDraft(user: User, lessonId: string): Promise<void> {
  return updateOutbox(user.id, (outbox) => ({ draftByLessonId: omitDraft(outbox, lessonId) }));
}

async function enqueueChanges(user: User, getChanges: (outbox: Outbox) => Partial<Outbox>): Promise<void> {
  try {
    await updateOutbox(user.id, getChanges);
  } finally {
    // When storage is full, the batch is still in memory and can be sent.
    void syncOutbox();
  }
}

/** Moves the lesson's draft to the queue, and marks each of `remainingAttendees` present, or absent if they reported it. */
export function enqueueAttendance(user: User, roster: Roster, remainingAttendees: Attendee[]): Promise<void> {
  const defaultMarks = remainingAttendees.map((attendee) => {
    const isExcused = 'reportedAbsence' in attendee && attendee.reportedAbsence;
    // An unmarked attendee has an updatedAt when their mark was cleared.
    const updatedAt = attendee.updatedAt ? getTapTime(attendee) : BULK_MARK_TIME;
    return createLocalMark(attendee, isExcused ? 'absent' : 'present', updatedAt);
  });
  return enqueueChanges(user, (outbox) => {
    const marks = [...(outbox.draftByLessonId[roster.id]?.marks ?? []), ...defaultMarks];
    return {
      draftByLessonId: omitDraft(outbox, roster.id),
      batches: [...outbox.batches, createBatch(user, roster, { marks })],
    };
  });
}

export function enqueueLessonNotes(user: User, roster: Roster, notes: LessonNotes): Promise<void> {
  return enqueueChanges(user, ({ batches }) => ({ batches: [...batches, createBatch(user, roster, notes)] }));
}

/** Null removes the homework. A removed file that is still in the queue is never sent. */
export async function enqueueHomework(
  user: User,
  roster: Roster,
  homework: QueuedHomework | null,
  addedFiles: PickedFile[] = [],
): Promise<void> {
  const queuedFiles = await Promise.all(addedFiles.map(saveQueuedFile));
  const removedFileBatches = getOutbox(user.id).batches.filter(
    ({ lessonId, homeworkFile }) =>
      lessonId === roster.id &&
      homeworkFile &&
      (!homework || homework.removedFileIds.includes(homeworkFile.key)),
  );
  await Promise.all(removedFileBatches.map((batch) => discardBatch(user, batch)));
  const newBatches = [
    createBatch(user, roster, { homework }),
    ...queuedFiles.map((homeworkFile) => createBatch(user, roster, { homeworkFile })),
  ];
  await enqueueChanges(user, ({ batches }) => ({ batches: [...batches, ...newBatches] }));
}

/** The retry takes a new idempotency key, because the old one would replay the refusal of its marks. */
export async function retryBatch(user: User, batch: Batch): Promise<void> {
  await replaceBatch(user.id, batch, { ...batch, idempotencyKey: randomUUID(), refusal: undefined });
  await syncOutbox();
}

export function discardBatch(user: User, batch: Batch): Promise<void> {
  return replaceBatch(user.id, batch, null);
}

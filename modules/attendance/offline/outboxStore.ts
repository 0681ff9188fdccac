import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import type { ApiErrorCode } from '@/common/api/ApiError';
import type { Schemas } from '@/common/api/types';
import { getServerStorageKey } from '@/common/server/serverStore';
import { useSessionStore } from '@/common/session/sessionStore';
import type { AttendeeReference } from '../attendees';
import type { Mark } from '../marks';
import type { QueuedFile } from './queuedFiles';

const STORAGE_KEY = 'attendance-outbox';

export type LocalMark = AttendeeReference & {
  /** Names the attendee in a refusal, when the roster no longer lists them. */
  fullName: string;
  /** Null clears the mark. */
  mark: Mark | null;
  updatedAt: string;
};

export interface QueuedHomework extends Pick<Schemas['LessonHomework'], 'text' | 'links' | 'dueLesson'> {
  removedFileIds: string[];
}

/** An undefined field keeps the lesson's value. */
export interface LessonNotes {
  topic?: string | null;
  note?: string | null;
  suggestedLevels?: { guestId: string; fullName: string; level: string | null }[];
}

export interface Batch extends LessonNotes {
  idempotencyKey: string;
  unitId: string;
  lessonId: string;
  className: string;
  date: string;
  /** Undefined when the batch holds only notes or homework. */
  marks?: LocalMark[];
  /** Null removes the lesson's homework. */
  homework?: QueuedHomework | null;
  /** A batch with a file holds nothing else, because the file is a request of its own. */
  homeworkFile?: QueuedFile;
  /** Why the server refused the batch. A refused batch is not sent again until the user retries it. */
  refusal?: ApiErrorCode | 'not_on_roster' | 'guest_removed' | 'lesson_cancelled';
}

/** Marks that were tapped and not submitted. It names its lesson, which may be deleted meanwhile. */
interface Draft {
  unitId: string;
  className: string;
  date: string;
  marks: LocalMark[];
}

/** One user's attendance that the server does not have yet. */
export interface Outbox {
  draftByLessonId: Record<string, Draft>;
  /** Submissions, oldest first. */
  batches: Batch[];
}

const EMPTY_OUTBOX: Outbox = { draftByLessonId: {}, batches: [] };

// Keyed by userId, so that an outbox outlasts a sign-out and stays out of reach of the phone's next user.
const useOutboxStore = create<Record<string, Outbox>>(() => ({}));

let isStorageLoaded = false;

export function getOutbox(userId: string): Outbox {
  return useOutboxStore.getState()[userId] ?? EMPTY_OUTBOX;
}

function mergeOutboxes(older: Outbox, newer: Outbox): Outbox {
  const draftByLessonId = { ...older.draftByLessonId };
  for (const [lessonId, draft] of Object.entries(newer.draftByLessonId)) {
    const olderMarks = draftByLessonId[lessonId]?.marks ?? [];
    draftByLessonId[lessonId] = { ...draft, marks: [...olderMarks, ...draft.marks] };
  }
  return { draftByLessonId, batches: [...older.batches, ...newer.batches] };
}

/** Earlier versions stored a key conflict as a refusal, although the server had not judged the marks. */
function clearKeyConflict(batch: Batch): Batch {
  return batch.refusal === 'idempotency_key_reused' ? { ...batch, refusal: undefined } : batch;
}

async function loadStorage(): Promise<void> {
  const json = await AsyncStorage.getItem(getServerStorageKey(STORAGE_KEY));
  if (isStorageLoaded) return;
  isStorageLoaded = true;
  for (const [userId, outbox] of Object.entries(JSON.parse(json ?? '{}') as Record<string, Outbox>)) {
    const storedOutbox = { ...outbox, batches: outbox.batches.map(clearKeyConflict) };
    useOutboxStore.setState({ [userId]: mergeOutboxes(storedOutbox, getOutbox(userId)) });
  }
}

export function restoreOutboxes(): Promise<void> {
  isStorageLoaded = false;
  useOutboxStore.setState({}, true);
  return loadStorage();
}

/** Applies the change at once, and resolves when it is in storage. */
export async function updateOutbox(
  userId: string,
  getChanges: (outbox: Outbox) => Partial<Outbox>,
): Promise<void> {
  const outbox = getOutbox(userId);
  useOutboxStore.setState({ [userId]: { ...outbox, ...getChanges(outbox) } });
  // If the read at start-up failed, writing without reading again would erase the stored marks.
  if (!isStorageLoaded) await loadStorage();
  await AsyncStorage.setItem(getServerStorageKey(STORAGE_KEY), JSON.stringify(useOutboxStore.getState()));
}

/** The signed-in user's outbox. */
export function useOutbox(): Outbox {
  const userId = useSessionStore((state) => state.session?.user.id ?? '');
  return useOutboxStore((outboxes) => outboxes[userId] ?? EMPTY_OUTBOX);
}

export function countUnsentLessons({ draftByLessonId, batches }: Outbox): number {
  return new Set([...Object.keys(draftByLessonId), ...batches.map((batch) => batch.lessonId)]).size;
}

export function useUnsentLessonCount(userIds: string[]): number {
  return useOutboxStore((outboxes) =>
    userIds.reduce((count, userId) => count + countUnsentLessons(outboxes[userId] ?? EMPTY_OUTBOX), 0),
  );
}

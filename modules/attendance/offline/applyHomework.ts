import type { Schemas } from '@/common/api/types';
import type { Batch, Outbox, QueuedHomework } from './outboxStore';
import type { QueuedFile } from './queuedFiles';

type Roster = Schemas['Roster'];

/** The id of homework that the server does not have yet. */
export const UNSENT_HOMEWORK_ID = 'unsent';

export function listWaitingBatches({ batches }: Outbox, lessonId: string): Batch[] {
  return batches.filter((batch) => batch.lessonId === lessonId && !batch.refusal);
}

export function listQueuedFiles(outbox: Outbox, lessonId: string): QueuedFile[] {
  return listWaitingBatches(outbox, lessonId).flatMap(({ homeworkFile }) => homeworkFile ?? []);
}

function applyEdit(current: Roster['homework'], edit: QueuedHomework | null | undefined): Roster['homework'] {
  if (!edit) return edit === null ? null : current;
  const { removedFileIds, ...content } = edit;
  const files = current?.files.filter(({ id }) => !removedFileIds.includes(id)) ?? [];
  return { ...content, id: current?.id ?? UNSENT_HOMEWORK_ID, files };
}

export function applyHomework({ id, homework }: Roster, outbox: Outbox): Roster['homework'] {
  return listWaitingBatches(outbox, id).reduce(
    (current, batch) => applyEdit(current, batch.homework),
    homework,
  );
}

/** "Last time" with the topic, note and homework that the previous lesson still has in the queue. */
export function applyPreviousLesson(
  { previousLesson, earlierHomework }: Roster,
  outbox: Outbox,
): Pick<Roster, 'previousLesson' | 'earlierHomework'> {
  if (!previousLesson) return { previousLesson, earlierHomework };
  const batches = listWaitingBatches(outbox, previousLesson.id);
  const edit = batches.filter(({ homework }) => homework !== undefined).at(-1)?.homework;
  const storedHomework = earlierHomework.find(({ lessonId }) => lessonId === previousLesson.id);
  const editedHomework = edit && {
    ...edit,
    id: storedHomework?.id ?? UNSENT_HOMEWORK_ID,
    lessonId: previousLesson.id,
  };
  return {
    previousLesson: batches.reduce(
      (current, { topic = current.topic, note = current.note }) => ({ ...current, topic, note }),
      previousLesson,
    ),
    earlierHomework:
      edit === undefined
        ? earlierHomework
        : [
            ...earlierHomework.filter((item) => item !== storedHomework),
            ...(editedHomework ? [editedHomework] : []),
          ],
  };
}

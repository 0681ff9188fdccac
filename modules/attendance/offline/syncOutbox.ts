import { randomUUID } from 'expo-crypto';
import { ApiError, type ApiErrorCode } from '@/common/api/ApiError';
import { createQueryOptions } from '@/common/api/hooks/useApiQuery';
import { invalidateAllQueries, queryClient } from '@/common/api/queryClient';
import { requestApi } from '@/common/api/requestApi';
import type { ApiOutput, Schemas } from '@/common/api/types';
import { uploadFile } from '@/common/api/uploadFile';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { findSession, listSessions } from '@/common/session/sessionStore';
import { getRefusalTitle } from '../describeMarks';
import { findRefusedPart, toRequestBody } from './batchRequest';
import { getOutbox, updateOutbox, type Batch } from './outboxStore';
import { loadQueuedFile, removeQueuedFile } from './queuedFiles';

type TeacherSchedule = ApiOutput<'get', '/teacher-schedule'>;

// These answers concern the batch itself, so sending it again unchanged would not help.
const REFUSAL_STATUSES = [400, 403, 404, 409, 413];
const TEMPORARY_ERROR_CODES: ApiErrorCode[] = ['network', 'two_factor_setup_required'];

let latestSync = Promise.resolve();

export async function replaceBatch(userId: string, batch: Batch, replacement: Batch | null): Promise<void> {
  await updateOutbox(userId, ({ batches }) => ({
    batches: batches.flatMap((item) =>
      item.idempotencyKey === batch.idempotencyKey ? (replacement ?? []) : item,
    ),
  }));
  if (batch.homeworkFile && !replacement) await removeQueuedFile(batch.homeworkFile);
}

function renewKey(userId: string, batch: Batch): string {
  const idempotencyKey = randomUUID();
  replaceBatch(userId, batch, { ...batch, idempotencyKey }).catch(showErrorToast);
  return idempotencyKey;
}

/** Without this, the marks would vanish from the screens between leaving the queue and the refetch. */
function cacheRoster(userId: string, roster: Schemas['Roster']): void {
  const session = findSession(userId);
  if (!session) return;
  const { queryKey } = createQueryOptions('/lessons/{id}/attendance', { path: { id: roster.id } }, session);
  queryClient.setQueryData(queryKey, roster);
  const scheduleKey = createQueryOptions('/teacher-schedule', {}, session).queryKey;
  queryClient.setQueryData<TeacherSchedule>(
    scheduleKey,
    (schedule) =>
      schedule && { rosters: schedule.rosters.map((item) => (item.id === roster.id ? roster : item)) },
    // The other rosters are no fresher than before.
    { updatedAt: queryClient.getQueryState(scheduleKey)?.dataUpdatedAt },
  );
}

/** Returns the refused part of the batch, or null when the server stored all of it. Throws when it should be retried. */
async function sendBatch(userId: string, batch: Batch): Promise<Batch | null> {
  const { idempotencyKey, unitId, homeworkFile } = batch;
  const path = { id: batch.lessonId };
  try {
    if (homeworkFile) {
      const upload = { file: await loadQueuedFile(homeworkFile), path, idempotencyKey };
      cacheRoster(userId, await uploadFile('/lessons/{id}/homework-files', upload, { userId, unitId }));
      return null;
    }
    const input = { path, body: toRequestBody(batch) };
    const roster = await requestApi('put', '/lessons/{id}/attendance', input, {
      idempotencyKey,
      userId,
      unitId,
    });
    cacheRoster(userId, roster);
    if (roster.status === 'cancelled' && batch.marks?.some(({ mark }) => mark)) {
      return { ...batch, refusal: 'lesson_cancelled' };
    }
    return findRefusedPart(batch, roster);
  } catch (error) {
    const isRefusal =
      error instanceof ApiError &&
      !TEMPORARY_ERROR_CODES.includes(error.code) &&
      REFUSAL_STATUSES.includes(error.status);
    if (!isRefusal) throw error;
    return { ...batch, refusal: error.code };
  }
}

async function sendWaitingBatches(userId: string): Promise<void> {
  // A failed batch delays only the later ones of its lesson, whose notes must arrive in order.
  const failedLessonIds = new Set<string>();
  const renewedKeys = new Set<string>();
  while (findSession(userId)) {
    const batches = getOutbox(userId).batches.filter(
      (item) => !item.refusal && !failedLessonIds.has(item.lessonId),
    );
    // Files go last, so that an upload on a weak signal does not delay marks.
    const batch = batches.find((item) => !item.homeworkFile) ?? batches[0];
    if (!batch) return;
    const refusedBatch = await sendBatch(userId, batch).catch(() => 'failed' as const);
    if (refusedBatch === 'failed') {
      failedLessonIds.add(batch.lessonId);
      continue;
    }
    if (refusedBatch?.refusal === 'idempotency_key_reused') {
      // The key holds a different request, so the batch is unsent. It gets one new key per sync.
      if (renewedKeys.has(batch.idempotencyKey)) failedLessonIds.add(batch.lessonId);
      else renewedKeys.add(renewKey(userId, batch));
      continue;
    }
    replaceBatch(userId, batch, refusedBatch).catch(showErrorToast);
    invalidateAllQueries();
    if (refusedBatch && findSession(userId)) {
      showToast(getRefusalTitle(refusedBatch), 'error');
    }
  }
}

/** Sends the waiting batches of every membership. A call during a sync starts another when that one ends. */
export function syncOutbox(): Promise<void> {
  latestSync = latestSync.then(async () => {
    for (const { user } of listSessions()) await sendWaitingBatches(user.id);
  });
  return latestSync;
}

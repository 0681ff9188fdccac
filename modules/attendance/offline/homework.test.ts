import { ApiError } from '@/common/api/ApiError';
import { uploadFile } from '@/common/api/uploadFile';
import { createTestRoster } from '@/test/createTestRoster';
import { failNetwork, installFakeApi } from '@/test/fakeApi';
import { createTestSession, startTestSession } from '@/test/testSession';
import { listQueuedFiles } from './applyHomework';
import { applyOutbox } from './applyOutbox';
import { enqueueAttendance, enqueueHomework, enqueueLessonNotes } from './outboxActions';
import { getOutbox, restoreOutboxes } from './outboxStore';
import { setQueuedFileStorage } from './queuedFiles';
import { syncOutbox } from './syncOutbox';

jest.mock('@/common/feedback/toastStore');
jest.mock('@/common/api/uploadFile');

const ROUTE = 'PUT /lessons/lesson-1/attendance';
const { user } = createTestSession();
const roster = createTestRoster(['Ana']);
const homework = { text: 'Page 42', links: [], dueLesson: null, removedFileIds: [] };
const worksheet = { name: 'Worksheet.pdf' };
const fileByKey = new Map();

async function syncOnline() {
  await syncOutbox();
  const requests = installFakeApi({ [ROUTE]: roster });
  await syncOutbox();
  return requests;
}

beforeEach(async () => {
  startTestSession();
  await restoreOutboxes();
  fileByKey.clear();
  setQueuedFileStorage({
    save: async (key, file) => void fileByKey.set(key, file),
    load: async (key) => fileByKey.get(key) ?? null,
    remove: async (key) => void fileByKey.delete(key),
  });
  installFakeApi({ [ROUTE]: failNetwork });
  uploadFile.mockReset().mockResolvedValue(roster);
});

afterEach(syncOutbox);

test("the next lesson's roster shows the waiting note and homework", async () => {
  await enqueueLessonNotes(user, roster, { note: 'Revise tenses' });
  await enqueueHomework(user, roster, homework);
  const nextRoster = createTestRoster(['Ana'], {
    id: 'lesson-2',
    previousLesson: { id: roster.id, note: null },
  });
  expect(applyOutbox(nextRoster, getOutbox(user.id))).toMatchObject({
    previousLesson: { note: 'Revise tenses' },
    earlierHomework: [{ text: 'Page 42' }],
  });
});

test('an uploaded file is deleted from the phone', async () => {
  await enqueueHomework(user, roster, homework, [worksheet]);
  await syncOnline();
  expect([uploadFile.mock.calls[0][1].file, fileByKey.size]).toEqual([worksheet, 0]);
});

test('a file that is removed before the sync is not uploaded', async () => {
  await enqueueHomework(user, roster, homework, [worksheet]);
  const [{ key }] = listQueuedFiles(getOutbox(user.id), roster.id);
  await enqueueHomework(user, roster, { ...homework, removedFileIds: [key] });
  await syncOnline();
  expect(uploadFile).not.toHaveBeenCalled();
});

test('a failing upload does not delay marks that were queued after it', async () => {
  uploadFile.mockRejectedValue(new ApiError('timeout', 'the upload timed out'));
  await enqueueHomework(user, roster, homework, [worksheet]);
  await enqueueAttendance(user, roster, roster.students);
  await syncOnline();
  expect(getOutbox(user.id).batches).toMatchObject([{ homeworkFile: worksheet }]);
});

test('a file that is missing from storage becomes a refusal', async () => {
  await enqueueHomework(user, roster, homework, [worksheet]);
  fileByKey.clear();
  await syncOnline();
  expect(getOutbox(user.id).batches).toMatchObject([{ refusal: 'file_damaged' }]);
});

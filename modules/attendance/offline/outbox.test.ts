import AsyncStorage from '@react-native-async-storage/async-storage';
import { recordServerTime, restoreClockOffset } from '@/common/api/serverClock';
import { activateSession, getSession } from '@/common/session/sessionStore';
import { createTestRoster } from '@/test/createTestRoster';
import { createErrorResponse, failNetwork, installFakeApi } from '@/test/fakeApi';
import { addTestMembership, createTestSession, startTestSession } from '@/test/testSession';
import { applyOutbox } from './applyOutbox';
import { enqueueAttendance, enqueueLessonNotes, retryBatch, saveDraftMark } from './outboxActions';
import { getOutbox, restoreOutboxes, updateOutbox } from './outboxStore';
import { syncOutbox } from './syncOutbox';

jest.mock('@/common/feedback/toastStore');

const ROUTE = 'PUT /lessons/lesson-1/attendance';
const OTHER_ROUTE = 'PUT /lessons/lesson-2/attendance';
const { user } = createTestSession();
const roster = createTestRoster(['Ana', 'Bruno']);
const otherRoster = createTestRoster(['Ana'], { id: 'lesson-2' });
const [ana, bruno] = roster.students;

/** Queues an absence for Ana and a bulk present mark for Bruno while the network is down. */
async function submitOffline() {
  const requests = installFakeApi({ [ROUTE]: failNetwork });
  await saveDraftMark(user, roster, ana, 'absent');
  await enqueueAttendance(user, roster, [bruno]);
  await syncOutbox();
  return requests;
}

beforeEach(async () => {
  startTestSession();
  await Promise.all([restoreOutboxes(), restoreClockOffset()]);
});

describe('storage', () => {
  test('a draft is restored after a restart', async () => {
    await saveDraftMark(user, roster, ana, 'late');
    const outboxBeforeRestart = getOutbox(user.id);
    await restoreOutboxes();
    expect(getOutbox(user.id)).not.toBe(outboxBeforeRestart);
    expect(applyOutbox(roster, getOutbox(user.id)).students[0].mark).toBe('late');
  });

  test('a batch keeps its idempotency key across a restart', async () => {
    const [failedRequest] = await submitOffline();
    await restoreOutboxes();
    const requests = installFakeApi({ [ROUTE]: roster });
    await syncOutbox();
    expect(requests.map(({ headers }) => headers['idempotency-key'])).toEqual([
      failedRequest.headers['idempotency-key'],
    ]);
  });

  test('a tap after a failed read of the storage keeps the stored batch and draft', async () => {
    await submitOffline();
    await saveDraftMark(user, otherRoster, ana, 'late');
    AsyncStorage.getItem.mockRejectedValueOnce(new Error('database is locked'));
    await restoreOutboxes().catch(() => undefined);
    await saveDraftMark(user, otherRoster, bruno, 'absent');
    await restoreOutboxes();
    expect(getOutbox(user.id)).toMatchObject({
      batches: [{ lessonId: roster.id }],
      draftByLessonId: { [otherRoster.id]: { marks: [{ mark: 'late' }, { mark: 'absent' }] } },
    });
  });

  test('after a switch the batch is sent as the membership that queued it', async () => {
    await submitOffline();
    addTestMembership();
    await activateSession('user-2');
    const requests = installFakeApi({ [ROUTE]: roster });
    await syncOutbox();
    expect(requests.map(({ headers }) => headers.authorization)).toEqual(['Bearer access-1']);
  });

  test("another user's sync does not send the batch", async () => {
    await submitOffline();
    startTestSession({ id: 'user-2' });
    const requests = installFakeApi({ [ROUTE]: roster });
    await syncOutbox();
    expect([requests.length, getOutbox(user.id).batches.length]).toEqual([0, 1]);
  });
});

describe('updatedAt', () => {
  test.each([
    ['before', '2024-01-08T20:55:00.000Z'],
    ['after', '2024-01-08T21:05:00.000Z'],
  ])("a bulk present mark loses to an absence tapped %s the lesson's start", async (_order, updatedAt) => {
    await submitOffline();
    const students = [ana, { ...bruno, mark: 'absent', updatedAt }];
    expect(applyOutbox({ ...roster, students }, getOutbox(user.id)).students[1].mark).toBe('absent');
  });

  test("a tap is dated by the server's clock, with the offset restored after a restart", async () => {
    const serverTime = new Date(Date.now() - 3_600_000);
    recordServerTime(serverTime.toUTCString());
    await restoreClockOffset();
    await saveDraftMark(user, roster, ana, 'late');
    const [{ updatedAt }] = getOutbox(user.id).draftByLessonId[roster.id].marks;
    expect(Math.abs(Date.parse(updatedAt) - serverTime.getTime())).toBeLessThan(60_000);
  });

  test('a tap outranks the displayed mark when that one came from a faster clock', async () => {
    const student = { ...ana, mark: 'absent', updatedAt: '2199-01-01T00:00:00.000Z' };
    await saveDraftMark(user, roster, student, 'present');
    expect(applyOutbox({ ...roster, students: [student] }, getOutbox(user.id)).students[0].mark).toBe(
      'present',
    );
  });
});

describe('idempotency_key_reused', () => {
  const keyConflict = createErrorResponse(409, 'idempotency_key_reused');

  function installKeyConflict(usedKey) {
    return installFakeApi({
      [ROUTE]: ({ headers }) => (headers['idempotency-key'] === usedKey ? keyConflict : roster),
    });
  }

  test('the marks are sent again under a new key', async () => {
    const [{ headers, body }] = await submitOffline();
    const requests = installKeyConflict(headers['idempotency-key']);
    await syncOutbox();
    expect([requests.map((request) => request.body), getOutbox(user.id).batches]).toEqual([[body, body], []]);
  });

  test('the batch keeps waiting when the new key conflicts too', async () => {
    await submitOffline();
    installFakeApi({ [ROUTE]: keyConflict });
    await syncOutbox();
    expect(getOutbox(user.id).batches.map((batch) => batch.refusal)).toEqual([undefined]);
  });

  test('a batch that was stored with this refusal syncs after a restart', async () => {
    await submitOffline();
    const [batch] = getOutbox(user.id).batches;
    await updateOutbox(user.id, () => ({ batches: [{ ...batch, refusal: 'idempotency_key_reused' }] }));
    await restoreOutboxes();
    installKeyConflict(batch.idempotencyKey);
    await syncOutbox();
    expect(getOutbox(user.id).batches).toEqual([]);
  });
});

describe('sync', () => {
  test('renews an expired token and sends the batch', async () => {
    await submitOffline();
    installFakeApi({
      [ROUTE]: ({ headers }) =>
        headers.authorization === 'Bearer access-2' ? roster : createErrorResponse(401, 'unauthenticated'),
      'POST /auth/refresh': { accessToken: 'access-2', refreshToken: 'refresh-2' },
    });
    await syncOutbox();
    expect(getOutbox(user.id).batches).toEqual([]);
  });

  test('keeps the batch waiting when the session has ended', async () => {
    await submitOffline();
    const unauthenticated = createErrorResponse(401, 'unauthenticated');
    installFakeApi({ [ROUTE]: unauthenticated, 'POST /auth/refresh': unauthenticated });
    await syncOutbox();
    expect([getSession(), getOutbox(user.id).batches.map((batch) => batch.refusal)]).toEqual([
      null,
      [undefined],
    ]);
  });

  test('keeps a batch visible when its lesson was cancelled meanwhile', async () => {
    await submitOffline();
    installFakeApi({ [ROUTE]: { ...roster, status: 'cancelled', refusedStudentIds: [] } });
    await syncOutbox();
    expect(getOutbox(user.id).batches).toMatchObject([{ refusal: 'lesson_cancelled' }]);
  });

  test('keeps only the refused marks of a partly stored batch', async () => {
    await submitOffline();
    installFakeApi({ [ROUTE]: { ...roster, refusedStudentIds: ['Bruno'] } });
    await syncOutbox();
    expect(getOutbox(user.id).batches).toMatchObject([
      { refusal: 'not_on_roster', marks: [{ fullName: 'Bruno' }] },
    ]);
  });

  test.each([
    { status: 409, code: 'class_closed', expectedRefusal: 'class_closed' },
    { status: 500, code: 'internal_error', expectedRefusal: undefined },
  ])(
    "a $status keeps its batch and does not block another lesson's",
    async ({ status, code, expectedRefusal }) => {
      await submitOffline();
      installFakeApi({ [ROUTE]: createErrorResponse(status, code), [OTHER_ROUTE]: otherRoster });
      await enqueueAttendance(user, otherRoster, [ana]);
      await syncOutbox();
      const remainingBatches = getOutbox(user.id).batches.map(({ lessonId, refusal }) => [lessonId, refusal]);
      expect(remainingBatches).toEqual([[roster.id, expectedRefusal]]);
    },
  );

  test('a refused batch is not sent again by a sync', async () => {
    await submitOffline();
    installFakeApi({ [ROUTE]: createErrorResponse(409, 'class_closed') });
    await syncOutbox();
    const requests = installFakeApi({ [ROUTE]: roster });
    await syncOutbox();
    expect(requests).toEqual([]);
  });

  test('a refused batch is sent again when the user retries it', async () => {
    await submitOffline();
    installFakeApi({ [ROUTE]: createErrorResponse(409, 'class_closed') });
    await syncOutbox();
    installFakeApi({ [ROUTE]: roster });
    await retryBatch(user, getOutbox(user.id).batches[0]);
    expect(getOutbox(user.id).batches).toEqual([]);
  });

  test('notes are sent without marks, which would hold the lesson', async () => {
    const requests = installFakeApi({ [ROUTE]: roster });
    await enqueueLessonNotes(user, roster, { topic: 'Past tense' });
    await syncOutbox();
    expect(requests.map(({ body }) => body)).toEqual([{ topic: 'Past tense' }]);
  });
});

describe('a required two-factor set-up', () => {
  beforeEach(async () => {
    await submitOffline();
    installFakeApi({ [ROUTE]: () => createErrorResponse(403, 'two_factor_setup_required') });
    await syncOutbox();
  });

  test('leaves the batch waiting', () => {
    expect(getOutbox(user.id).batches.filter(({ refusal }) => !refusal)).toHaveLength(1);
  });

  test('is recorded on the session', () => {
    expect(getSession().user.needsTwoFactorSetup).toBe(true);
  });
});

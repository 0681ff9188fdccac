import { describe, expect, test } from 'vitest';
import { createTestClassroom, getTranscriptItem } from '../factories/attendance.js';
import { createTestGuest, saveTestGuestMark } from '../factories/trials.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const EARLIER = '2027-03-10T14:00:00.000Z';
const LATER = '2027-03-10T14:05:00.000Z';

async function createRosterFixture() {
  const { admin, teacher, students, lessons } = await createTestClassroom(server, ['Ana Ribeiro']);
  const lesson = lessons.find(({ date }) => date === '2027-03-10');
  const guest = await createTestGuest(admin, lesson.id, { name: 'Yuki Mori' });
  return {
    admin,
    teacher,
    guest,
    student: students[0],
    path: `/lessons/${lesson.id}/attendance`,
    saveMark: (mark, updatedAt = EARLIER) => saveTestGuestMark(teacher, guest, mark, updatedAt),
    listTrials: async () => (await readBody(admin.get(`/leads/${guest.leadId}/trials`))).items,
    listOpenTasks: async () => (await readBody(admin.get(`/tasks?leadId=${guest.leadId}&done=false`))).items,
  };
}

test("the teacher's offline schedule has the guest, without their lead", async () => {
  const { teacher } = await createRosterFixture();
  const { rosters } = await readBody(teacher.get('/teacher-schedule'));
  expect(rosters.flatMap(({ guests }) => guests)).toMatchObject([
    { fullName: 'Yuki Mori', leadId: null, allowedActions: [] },
  ]);
});

test("a guest's mark does not make the lesson count for its students", async () => {
  const { admin, student, saveMark } = await createRosterFixture();
  await saveMark('present');
  expect((await getTranscriptItem(admin, student.id)).attendancePct).toBeNull();
});

test('an older mark that arrives later does not replace a newer one', async () => {
  const { saveMark } = await createRosterFixture();
  await saveMark('present', LATER);
  expect((await saveMark('absent', EARLIER)).guests[0].mark).toBe('present');
});

test('saveAttendance lists a cancelled guest in refusedGuestIds', async () => {
  const { admin, guest, saveMark } = await createRosterFixture();
  await readBody(admin.delete(`/guests/${guest.id}`));
  expect((await saveMark('present')).refusedGuestIds).toEqual([guest.id]);
});

test("undoAttendance clears a guest's mark", async () => {
  const { teacher, path, saveMark } = await createRosterFixture();
  await saveMark('present');
  expect((await readBody(teacher.delete(path))).guests[0].mark).toBeNull();
});

test("the teacher's suggested level shows on the lead's trial", async () => {
  const { teacher, guest, path, listTrials } = await createRosterFixture();
  await readBody(teacher.put(path, { suggestedLevels: [{ guestId: guest.id, level: 'A2' }] }));
  expect(await listTrials()).toMatchObject([{ suggestedLevel: 'A2' }]);
});

describe('the follow-up task', () => {
  test('is due when the lesson ends', async () => {
    const { saveMark, listOpenTasks } = await createRosterFixture();
    await saveMark('present');
    expect(await listOpenTasks()).toMatchObject([
      { title: 'Follow up Yuki Mori’s trial lesson', dueAt: '2027-03-10T22:30:00.000Z' },
    ]);
  });

  test('follows a correction to a no-show', async () => {
    const { saveMark, listOpenTasks } = await createRosterFixture();
    await saveMark('present', EARLIER);
    await saveMark('absent', LATER);
    expect(await listOpenTasks()).toMatchObject([{ title: 'Yuki Mori missed the trial lesson' }]);
  });

  test('is not raised again after staff completed it', async () => {
    const { admin, saveMark, listOpenTasks } = await createRosterFixture();
    await saveMark('present', EARLIER);
    await readBody(admin.patch(`/tasks/${(await listOpenTasks())[0].id}`, { done: true }));
    await saveMark('late', LATER);
    expect(await listOpenTasks()).toEqual([]);
  });

  test('is withdrawn when the mark is cleared before the lesson ends', async () => {
    const { saveMark, listOpenTasks } = await createRosterFixture();
    await saveMark('absent', EARLIER);
    await saveMark(null, LATER);
    expect(await listOpenTasks()).toEqual([]);
  });
});

import { describe, expect, test } from 'vitest';
import { createClassInput, createTestClass, getTestLesson, listTestLessons } from '../factories/classes.js';
import { createTestSchool } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function createClassFixture(overrides = {}) {
  const { admin } = await createTestSchool(server);
  const { id: classId, teacherId } = await createTestClass(admin, overrides);
  const getLesson = (date: string) => getTestLesson(admin, classId, date);
  return {
    admin,
    classId,
    teacherId,
    getLesson,
    getClass: () => readBody(admin.get(`/classes/${classId}`)),
    moveLesson: async (from: string, date: string) =>
      readBody(admin.patch(`/lessons/${(await getLesson(from)).id}`, { date })),
  };
}

describe('a lesson moved past the last day', () => {
  test('gets a warning', async () => {
    const { admin, classId } = await createClassFixture();
    const occurrence = { date: '2028-03-15', start: '18:00', minutes: 90 };
    const warnings = await readBody(admin.get(`/classes/${classId}/lesson-warnings`).query(occurrence));
    expect(warnings.exceededEndDate).toBe('2027-06-30');
  });

  test('restores the last day when it is moved back', async () => {
    const { moveLesson, getClass } = await createClassFixture();
    await moveLesson('2027-03-15', '2028-03-15');
    await moveLesson('2028-03-15', '2027-03-16');
    expect(await getClass()).toMatchObject({ endDate: '2027-06-30', plannedEndDate: null });
  });

  test('restores the last day when it is cancelled', async () => {
    const { admin, moveLesson, getClass } = await createClassFixture();
    const { id } = await moveLesson('2027-03-15', '2028-03-15');
    await readBody(admin.post(`/lessons/${id}/cancel`, {}));
    expect((await getClass()).endDate).toBe('2027-06-30');
  });

  test('adds no lessons when the slots are edited', async () => {
    const { admin, classId, moveLesson } = await createClassFixture();
    await moveLesson('2027-03-15', '2028-03-15');
    const slots = [1, 3].map((weekday) => ({ weekday, start: '19:00', minutes: 90 }));
    expect((await readBody(admin.patch(`/classes/${classId}`, { slots }))).lessonCount).toBe(44);
  });

  test('does not delay the replacement of another lesson', async () => {
    const { admin, moveLesson, getLesson } = await createClassFixture();
    await moveLesson('2027-03-15', '2028-03-15');
    const { id } = await getLesson('2027-03-17');
    const { replacement } = await readBody(admin.post(`/lessons/${id}/cancel`, { addReplacement: true }));
    expect(replacement.date).toBe('2027-07-05');
  });
});

test('deleting a holiday leaves a lesson cancelled when another has taken its time', async () => {
  const { admin, classId, moveLesson } = await createClassFixture();
  const holiday = await readBody(admin.post('/holidays', { name: 'Training', startDate: '2027-03-15' }));
  await moveLesson('2027-03-17', '2027-03-15');
  await admin.delete(`/holidays/${holiday.id}`).expect(204);
  expect(
    await listTestLessons(admin, classId, { from: '2027-03-15', to: '2027-03-15', status: 'scheduled' }),
  ).toHaveLength(1);
});

describe('across midnight', () => {
  const lateSlot = { weekday: 7, start: '23:30', minutes: 90 };
  const earlySlot = { weekday: 1, start: '00:30', minutes: 60 };

  test.each([
    [lateSlot, earlySlot],
    [earlySlot, lateSlot],
  ])("a teacher's class at %j clashes with one at %j", async (existingSlot, newSlot) => {
    const { admin, teacherId } = await createClassFixture({ slots: [existingSlot] });
    const input = await createClassInput(admin, { teacherId, slots: [newSlot] });
    const { clashes } = await readBody(admin.post('/classes/preview', input));
    expect(clashes).toMatchObject([{ className: 'English B1', sharesTeacher: true }]);
  });

  test('two slots of one class return 400', async () => {
    const { admin } = await createTestSchool(server);
    const input = await createClassInput(admin, { slots: [lateSlot, earlySlot] });
    expect((await admin.post('/classes', input)).status).toBe(400);
  });
});

test.each([
  ['18:00', 'cancelled'],
  ['08:00', 'scheduled'],
])("closing at noon leaves today's lesson at %s %s", async (start, expectedStatus) => {
  const { admin, classId, getLesson } = await createClassFixture({
    slots: [{ weekday: 3, start, minutes: 60 }],
  });
  await readBody(admin.post(`/classes/${classId}/close`, {}));
  expect((await getLesson('2027-03-10')).status).toBe(expectedStatus);
});

describe('allowedActions', () => {
  test('a closed class can be reopened and not edited', async () => {
    const { admin, classId, getClass } = await createClassFixture();
    await readBody(admin.post(`/classes/${classId}/close`, {}));
    expect((await getClass()).allowedActions).toEqual(['renew', 'reopen', 'delete']);
  });

  test('a cancelled lesson can only be restored', async () => {
    const { admin, getLesson } = await createClassFixture();
    const { lesson } = await readBody(
      admin.post(`/lessons/${(await getLesson('2027-03-15')).id}/cancel`, {}),
    );
    expect(lesson.allowedActions).toEqual(['restore']);
  });

  test("a closed class's lesson has none", async () => {
    const { admin, classId, getLesson } = await createClassFixture();
    await readBody(admin.post(`/classes/${classId}/close`, {}));
    expect((await getLesson('2027-03-15')).allowedActions).toEqual([]);
  });
});

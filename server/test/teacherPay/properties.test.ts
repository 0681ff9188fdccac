import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sumAmounts } from '../../src/values/money.js';
import { saveTestMarks } from '../factories/attendance.js';
import { listTestLessons } from '../factories/classes.js';
import { createTestTeacher } from '../factories/people.js';
import {
  approveTestPay,
  createTestPaySchool,
  getTestPayMonth,
  setTestRate,
} from '../factories/teacherPay.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const months = ['2026-12', '2027-01', '2027-02', '2027-03'];

const commandArbitrary = fc.record({
  type: fc.constantFrom('mark', 'mark', 'mark', 'unmark', 'substitute', 'resize', 'cancel', 'setRate'),
  lessonIndex: fc.nat(12),
  value: fc.integer({ min: 30, max: 100 }),
});
/** The commands that run before each month's approval. They reach the lessons of any month. */
const historyArbitrary = fc.tuple(
  ...months.map(() => fc.array(commandArbitrary, { minLength: 3, maxLength: 8 })),
);

async function runCommand({ admin, teacherIds, lessons }, { type, lessonIndex, value }) {
  const { id, date } = lessons[lessonIndex];
  const teacherId = teacherIds[value % 2];
  const commands = {
    mark: () => saveTestMarks(admin, id, {}),
    unmark: () => admin.delete(`/lessons/${id}/attendance`),
    substitute: () => admin.patch(`/lessons/${id}`, { teacherId }),
    resize: () => admin.patch(`/lessons/${id}`, { minutes: value }),
    cancel: () => admin.post(`/lessons/${id}/cancel`, {}),
    setRate: () => setTestRate(admin, teacherId, { hourlyRate: String(value), startDate: date }),
  };
  await commands[type]();
}

async function runHistory(history) {
  const { admin, teacherId, classId } = await createTestPaySchool(server);
  const teacherIds = [teacherId, (await createTestTeacher(admin)).id];
  await setTestRate(admin, teacherIds[1]);
  const school = { admin, teacherIds, lessons: await listTestLessons(admin, classId) };
  const statements = [];
  for (const [index, month] of months.entries()) {
    for (const command of history[index]) await runCommand(school, command);
    for (const id of teacherIds) statements.push(await approveTestPay(admin, id, month));
  }
  return { admin, statements, lessons: await listTestLessons(admin, classId) };
}

/** The minutes that the statements paid, by teacher and lesson, net of what they took back. */
function sumPaidMinutes(statements) {
  const minutesByKey = {};
  for (const { teacherId, groups } of statements) {
    for (const { sourceId, minutes } of groups.flatMap((group) => group.lines)) {
      const key = `${teacherId} ${sourceId}`;
      minutesByKey[key] = (minutesByKey[key] ?? 0) + (minutes ?? 0);
    }
  }
  return Object.fromEntries(Object.entries(minutesByKey).filter(([, minutes]) => minutes !== 0));
}

test('every lesson given is paid exactly once, to whoever gave it, on a statement that never changes', async () => {
  const property = fc.asyncProperty(historyArbitrary, async (history) => {
    const { admin, statements, lessons } = await runHistory(history);
    const givenLessons = lessons.filter(({ status }) => status === 'held');
    expect(sumPaidMinutes(statements)).toEqual(
      Object.fromEntries(givenLessons.map(({ id, teacherId, minutes }) => [`${teacherId} ${id}`, minutes])),
    );
    for (const { teacherId, month, groups } of statements) {
      expect((await getTestPayMonth(admin, teacherId, month)).groups).toEqual(groups);
    }
    const { items: expenses } = await readBody(admin.get('/expenses'));
    expect(sumAmounts(expenses.map(({ amount }) => amount))).toEqual(
      sumAmounts(statements.map(({ total }) => total)),
    );
  });
  await fc.assert(property, { seed: 2027, numRuns: 15 });
}, 120_000);

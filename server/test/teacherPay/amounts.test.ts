import { beforeEach, describe, expect, test } from 'vitest';
import { saveTestMarks } from '../factories/attendance.js';
import { getTestLesson } from '../factories/classes.js';
import { createTestTeacher } from '../factories/people.js';
import {
  addTestExtra,
  approveTestPay,
  createTestPayClass,
  createTestPaySchool,
  getTestPayMonth,
  giveTestLesson,
  setTestRate,
} from '../factories/teacherPay.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
let admin;
let teacherId;
let classId;

beforeEach(async () => {
  ({ admin, teacherId, classId } = await createTestPaySchool(server));
});

async function getTotal(month = '2027-01', id = teacherId) {
  return (await getTestPayMonth(admin, id, month)).total;
}

describe('rates', () => {
  test('90 minutes at 60 and, after a rise, 50 minutes at 70 give 148.33', async () => {
    await giveTestLesson(admin, classId, '2027-01-05', { minutes: 90 });
    await giveTestLesson(admin, classId, '2027-01-19', { minutes: 50 });
    await setTestRate(admin, teacherId, { hourlyRate: '70', startDate: '2027-01-19' });
    expect((await approveTestPay(admin, teacherId)).total).toBe('148.33');
  });

  test('rounds once per rate, across classes', async () => {
    await setTestRate(admin, teacherId, { hourlyRate: '70' });
    for (const name of ['Teens A2', 'Kids A1', 'Adults B2']) {
      const { id } = await createTestPayClass(admin, { teacherId, name });
      await giveTestLesson(admin, id, '2027-01-05', { minutes: 50 });
    }
    expect(await getTotal()).toBe('175.00');
  });

  test("a class's rate precedes a later general rate, for that class only", async () => {
    const otherClass = await createTestPayClass(admin, { teacherId, name: 'Teens A2' });
    await setTestRate(admin, teacherId, { hourlyRate: '90', classId });
    await setTestRate(admin, teacherId, { hourlyRate: '70', startDate: '2027-01-01' });
    await giveTestLesson(admin, classId, '2027-01-05');
    await giveTestLesson(admin, otherClass.id, '2027-01-06');
    expect(await getTotal()).toBe('160.00');
  });

  test('the private rate does not apply to a class', async () => {
    await setTestRate(admin, teacherId, { hourlyRate: '80', isPrivate: true });
    await giveTestLesson(admin, classId, '2027-01-05');
    expect(await getTotal()).toBe('60.00');
  });

  test('a backdated rate does not change a lesson that was paid', async () => {
    await giveTestLesson(admin, classId, '2027-01-05');
    await approveTestPay(admin, teacherId);
    await setTestRate(admin, teacherId, { hourlyRate: '70', startDate: '2027-01-01' });
    expect([await getTotal(), await getTotal('2027-02')]).toEqual(['60.00', '0.00']);
  });

  test('deleting a mistaken rate restores the previous one', async () => {
    await giveTestLesson(admin, classId, '2027-01-05');
    const { id } = await setTestRate(admin, teacherId, { hourlyRate: '700', startDate: '2027-01-01' });
    await admin.delete(`/pay-rates/${id}`).expect(204);
    expect(await getTotal()).toBe('60.00');
  });

  test("refuses another unit's class", async () => {
    const otherSchool = await createTestPaySchool(server);
    const rate = { hourlyRate: '70', startDate: '2027-01-01', classId: otherSchool.classId };
    expect((await admin.post(`/people/${teacherId}/pay-rates`, rate)).status).toBe(404);
  });
});

describe('a draft', () => {
  test('credits a substituted lesson to the substitute', async () => {
    const substitute = await createTestTeacher(admin);
    await setTestRate(admin, substitute.id, { hourlyRate: '50' });
    await giveTestLesson(admin, classId, '2027-01-05', { teacherId: substitute.id });
    expect(await getTotal()).toBe('0.00');
    expect((await getTestPayMonth(admin, substitute.id)).groups).toMatchObject([
      { type: 'substitution', amount: '50.00' },
    ]);
  });

  test('flags the lessons that ended without attendance, and does not count them', async () => {
    expect(await getTestPayMonth(admin, teacherId, '2027-03')).toMatchObject({
      total: '0.00',
      unmarkedLessons: [{ date: '2027-03-07' }],
    });
  });

  test('flags a lesson before the first rate, and does not count it', async () => {
    const school = await createTestPaySchool(server, { hasRate: false });
    await setTestRate(school.admin, school.teacherId, { startDate: '2027-01-10' });
    await giveTestLesson(school.admin, school.classId, '2027-01-05');
    expect(await getTestPayMonth(school.admin, school.teacherId)).toMatchObject({
      total: '0.00',
      unratedLessons: [{ date: '2027-01-05' }],
    });
  });

  test('adds extras and subtracts deductions', async () => {
    await addTestExtra(admin, teacherId);
    await addTestExtra(admin, teacherId, { amount: '45.50', isDeduction: true });
    expect(await getTotal()).toBe('149.50');
  });

  test("leaves out the months before the teacher's first statement", async () => {
    await giveTestLesson(admin, classId, '2026-12-08');
    await approveTestPay(admin, teacherId);
    expect(await getTotal('2027-02')).toBe('0.00');
  });

  test('takes in a month that was skipped between two statements', async () => {
    await giveTestLesson(admin, classId, '2027-01-05');
    await approveTestPay(admin, teacherId, '2026-12');
    await approveTestPay(admin, teacherId, '2027-02');
    expect(await getTotal('2027-03')).toBe('60.00');
  });
});

describe('after approval', () => {
  async function markLateLesson() {
    await approveTestPay(admin, teacherId);
    await saveTestMarks(admin, (await getTestLesson(admin, classId, '2027-01-10')).id, {});
  }

  test('a lesson marked late leaves the statement unchanged', async () => {
    await markLateLesson();
    expect(await getTestPayMonth(admin, teacherId)).toMatchObject({ total: '0.00', pendingChangeCount: 1 });
  });

  test("a lesson marked late is on the next statement, at its own date's rate", async () => {
    await markLateLesson();
    await setTestRate(admin, teacherId, { hourlyRate: '70', startDate: '2027-02-01' });
    expect((await approveTestPay(admin, teacherId, '2027-02')).groups).toMatchObject([
      { type: 'correction', amount: '60.00' },
    ]);
  });

  test('a lesson marked late is not paid twice', async () => {
    await markLateLesson();
    await approveTestPay(admin, teacherId, '2027-02');
    expect(await getTotal('2027-03')).toBe('0.00');
  });

  test('an undone lesson is taken back at the rate that paid it', async () => {
    const lesson = await giveTestLesson(admin, classId, '2027-01-05');
    await approveTestPay(admin, teacherId);
    await setTestRate(admin, teacherId, { hourlyRate: '70' });
    await readBody(admin.delete(`/lessons/${lesson.id}/attendance`));
    await giveTestLesson(admin, classId, '2027-02-02');
    expect(await getTotal('2027-02')).toBe('10.00');
  });

  test('a deleted extra is taken back on the next statement', async () => {
    const { id } = await addTestExtra(admin, teacherId, { amount: '25' });
    await approveTestPay(admin, teacherId);
    await admin.delete(`/pay-extras/${id}`).expect(204);
    await giveTestLesson(admin, classId, '2027-02-02');
    expect([await getTotal(), await getTotal('2027-02')]).toEqual(['25.00', '35.00']);
  });

  test('a negative total is carried to the next statement', async () => {
    await addTestExtra(admin, teacherId, { amount: '20', isDeduction: true });
    await giveTestLesson(admin, classId, '2027-02-02');
    const statement = await approveTestPay(admin, teacherId);
    expect([statement.total, await getTotal('2027-02')]).toEqual(['0.00', '40.00']);
  });

  test('the month takes no new extra', async () => {
    await approveTestPay(admin, teacherId);
    const extra = { teacherId, month: '2027-01', description: 'Bonus', amount: '10' };
    expect((await admin.post('/pay-extras', extra)).body.code).toBe('statement_exists');
  });
});

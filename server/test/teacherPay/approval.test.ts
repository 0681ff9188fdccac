import { beforeEach, describe, expect, test } from 'vitest';
import { createTestTeacher, mergeTestPeople } from '../factories/people.js';
import {
  addTestExtra,
  approveTestPay,
  askTestQuery,
  createTestPaySchool,
  getTestPayMonth,
  giveTestLesson,
} from '../factories/teacherPay.js';
import { readPdfText } from '../support/readPdf.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
let admin;
let teacher;
let teacherId;
let classId;

beforeEach(async () => {
  ({ admin, teacher, teacherId, classId } = await createTestPaySchool(server));
});

beforeEach(() => giveTestLesson(admin, classId, '2027-01-05'));

const month = '2027-01';
const listExpenses = async () => (await readBody(admin.get('/expenses'))).items;
const getPayroll = (query = {}) => readBody(admin.get('/teacher-pay').query({ month, ...query }));

describe('approvePay', () => {
  test("records one expense, on the month's last day", async () => {
    const { id } = await approveTestPay(admin, teacherId);
    expect(await listExpenses()).toMatchObject([{ amount: '60.00', date: '2027-01-31', statementId: id }]);
  });

  test('lets one of two concurrent approvals through', async () => {
    const responses = await Promise.all(
      [1, 2].map(() => admin.post('/pay-statements', { teacherId, month })),
    );
    expect(responses.map(({ status }) => status).toSorted()).toEqual([201, 409]);
    expect(await listExpenses()).toHaveLength(1);
  });

  test('refuses a total that differs from expectedAmount', async () => {
    const response = await admin.post('/pay-statements', { teacherId, month, expectedAmount: '59' });
    expect([response.body.code, (await getTestPayMonth(admin, teacherId)).statementId]).toEqual([
      'amount_changed',
      null,
    ]);
  });

  test('refuses a month that has not started', async () => {
    expect((await admin.post('/pay-statements', { teacherId, month: '2027-04' })).status).toBe(400);
  });

  test('refuses a month in which no lesson has a rate', async () => {
    const school = await createTestPaySchool(server, { hasRate: false });
    await giveTestLesson(school.admin, school.classId, '2027-01-05');
    const response = await school.admin.post('/pay-statements', { teacherId: school.teacherId, month });
    expect(response.body.code).toBe('pay_rate_missing');
  });

  test('dates the expense today when the month is locked', async () => {
    await readBody(admin.patch('/settings', { lockedThrough: '2027-01-31' }));
    await approveTestPay(admin, teacherId);
    expect(await listExpenses()).toMatchObject([{ date: '2027-03-10' }]);
  });

  test('notifies the teacher', async () => {
    await approveTestPay(admin, teacherId);
    expect((await readBody(teacher.get('/notifications'))).items).toContainEqual(
      expect.objectContaining({
        kind: 'pay_approved',
        text: expect.stringMatching(/60.00 was approved for January 2027/),
      }),
    );
  });

  test('gives the teacher a PDF with each lesson', async () => {
    const { id } = await approveTestPay(admin, teacherId);
    const { body } = await teacher.get(`/pay-statements/${id}/pdf`).expect(200);
    expect(await readPdfText(body)).toMatch(/Marta Lopes.*January 2027.*English B1 1:00 h × R\$ ?60.00/);
  });
});

describe("a statement's expense", () => {
  test.each([
    ['a new amount', (path) => admin.patch(path, { amount: '61' })],
    ['repeating', (path) => admin.patch(path, { repeatsMonthly: true })],
    ['deletion', (path) => admin.delete(path)],
  ])('refuses %s', async (_name, sendRequest) => {
    await approveTestPay(admin, teacherId);
    const [expense] = await listExpenses();
    expect((await sendRequest(`/expenses/${expense.id}`)).body.code).toBe('expense_has_statement');
  });

  test('can move to the day on which it was paid', async () => {
    await approveTestPay(admin, teacherId);
    const [expense] = await listExpenses();
    expect((await readBody(admin.patch(`/expenses/${expense.id}`, { date: '2027-02-05' }))).date).toBe(
      '2027-02-05',
    );
  });
});

describe('undoPayApproval', () => {
  test('leaves one expense after the month is corrected and approved again', async () => {
    const { id } = await approveTestPay(admin, teacherId);
    await admin.delete(`/pay-statements/${id}`).expect(204);
    await addTestExtra(admin, teacherId);
    await approveTestPay(admin, teacherId);
    expect(await listExpenses()).toMatchObject([{ amount: '255.00' }]);
  });

  test('refuses a statement that a later one follows', async () => {
    const { id } = await approveTestPay(admin, teacherId);
    await approveTestPay(admin, teacherId, '2027-02');
    expect((await admin.delete(`/pay-statements/${id}`)).body.code).toBe('statement_not_latest');
  });

  test('refuses a statement whose expense is locked', async () => {
    const { id } = await approveTestPay(admin, teacherId);
    await readBody(admin.patch('/settings', { lockedThrough: '2027-01-31' }));
    expect((await admin.delete(`/pay-statements/${id}`)).body.code).toBe('period_locked');
  });
});

describe('the payroll', () => {
  test('approves no teacher when one total has changed', async () => {
    const colleague = await createTestTeacher(admin);
    await addTestExtra(admin, colleague.id);
    const approvals = [teacherId, colleague.id].map((id) => ({ teacherId: id, expectedAmount: '60' }));
    const response = await admin.post('/teacher-pay/approvals', { month, approvals });
    expect([response.body.code, await listExpenses()]).toEqual(['amount_changed', []]);
  });

  test('does not mark a teacher with an open query as ready', async () => {
    await askTestQuery(teacher);
    expect(await getPayroll()).toMatchObject({
      total: '60.00',
      ready: { total: '0.00', approvals: [] },
      items: [{ isReady: false }],
    });
  });

  test('lists each teacher on one page', async () => {
    const colleague = await createTestTeacher(admin, { fullName: 'Zoe Zanetti' });
    const firstPage = await getPayroll({ limit: 1 });
    const secondPage = await getPayroll({ limit: 1, cursor: firstPage.nextCursor });
    expect([firstPage, secondPage]).toMatchObject([
      { items: [{ teacherId }] },
      { items: [{ teacherId: colleague.id }], nextCursor: null },
    ]);
  });

  test('totals the teachers of every page', async () => {
    await addTestExtra(admin, (await createTestTeacher(admin)).id);
    expect(await getPayroll({ limit: 1 })).toMatchObject({
      total: '255.00',
      teacherCount: 2,
      ready: { total: '255.00', approvals: { length: 2 } },
    });
  });

  test('lists an archived teacher only while their month has lines', async () => {
    const [owedTeacher, idleTeacher] = [await createTestTeacher(admin), await createTestTeacher(admin)];
    await addTestExtra(admin, owedTeacher.id);
    for (const { id } of [owedTeacher, idleTeacher]) await readBody(admin.post(`/people/${id}/archive`));
    const teacherIds = (await getPayroll()).items.map((item) => item.teacherId);
    expect(teacherIds.toSorted()).toEqual([teacherId, owedTeacher.id].toSorted());
  });
});

describe('merging two teachers', () => {
  test('does not pay a lesson again', async () => {
    await approveTestPay(admin, teacherId);
    const kept = await createTestTeacher(admin);
    await mergeTestPeople(admin, kept.id, teacherId);
    expect((await getTestPayMonth(admin, kept.id, '2027-02')).groups).toEqual([]);
  });

  test('is refused when both have a statement for one month', async () => {
    const duplicate = await createTestTeacher(admin);
    for (const id of [teacherId, duplicate.id]) await approveTestPay(admin, id);
    const response = await admin.post(`/people/${teacherId}/merge`, { duplicateId: duplicate.id });
    expect(response.body.code).toBe('merge_statements_overlap');
  });
});

test('deleting a class without students returns 409 class_in_use once a lesson was paid', async () => {
  await approveTestPay(admin, teacherId);
  expect((await admin.delete(`/classes/${classId}`)).body.code).toBe('class_in_use');
});

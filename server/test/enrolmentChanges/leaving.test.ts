import { afterEach, describe, expect, test } from 'vitest';
import { freeAllElapsedSeats } from '../../src/modules/enrolments/departureService.js';
import { createTestEnrolment } from '../factories/classes.js';
import { createTestInvoice } from '../factories/finance.js';
import { createScoredAssessment } from '../factories/grades.js';
import { commitTestImport, createCsvFile } from '../factories/imports.js';
import { createTestStudent } from '../factories/people.js';
import { DEFAULT_TEST_TIME } from '../support/FakeClock.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';
import { createTuitionFixture, isOnRoster } from './tuitionFixture.js';

const server = await startTestServer();
afterEach(() => server.adapters.clock.setTime(DEFAULT_TEST_TIME));

const endDate = '2027-03-22';
const upcomingClass = { startDate: '2027-03-30', tuitionAmount: '600.00' };

describe('the settlement', () => {
  test.each([
    [undefined, '280.50'],
    ['due_to_date', '0.00'],
    ['full_amount', '1320.00'],
  ])(
    'of 15 of 36 lessons with 660 paid, in the mode %s, leaves %s',
    async (settlementMode, expectedAmount) => {
      const { payAmount, leaveClass, getBalance } = await createTuitionFixture(server);
      await payAmount('660');
      await leaveClass({ endDate, settlementMode });
      expect((await getBalance()).unpaidAmount).toBe(expectedAmount);
    },
  );

  test('is itemized by the preview', async () => {
    const { admin, path, payAmount } = await createTuitionFixture(server);
    await payAmount('660');
    expect(await readBody(admin.post(`${path}/cancel-preview`, { endDate }))).toMatchObject({
      lessonCount: 36,
      takenLessonCount: 15,
      takenLessonsAmount: '825.00',
      cancellationFee: '115.50',
      paidAmount: '660.00',
      unpaidAmount: '280.50',
      reducedAmount: '1039.50',
      seatFreeOn: '2027-03-23',
    });
  });

  test('is not stored by the preview', async () => {
    const { admin, path, getBalance } = await createTuitionFixture(server);
    await readBody(admin.post(`${path}/cancel-preview`, {}));
    expect((await getBalance()).unpaidAmount).toBe('1980.00');
  });

  test('lowers the installments from the last one back', async () => {
    const { leaveClass, getInvoice } = await createTuitionFixture(server);
    await leaveClass({ endDate });
    const amounts = (await getInvoice()).installments.map(({ amount }) => amount);
    expect(amounts).toEqual(['330.00', '330.00', '280.50', '0.00', '0.00', '0.00']);
  });

  test('turns an overpayment into credit', async () => {
    const { payAmount, leaveClass, getBalance } = await createTuitionFixture(server);
    await payAmount('1980');
    await leaveClass({ endDate });
    expect((await getBalance()).creditAmount).toBe('1039.50');
  });

  test('does not count the lessons that a holiday cancelled', async () => {
    const { admin, path } = await createTuitionFixture(server);
    await readBody(
      admin.post('/holidays', { name: 'Break', startDate: '2027-03-15', endDate: '2027-03-17' }),
    );
    const settlement = await readBody(admin.post(`${path}/cancel-preview`, { endDate }));
    expect(settlement).toMatchObject({ takenLessonCount: 13, lessonCount: 34 });
  });

  test('is the same after a renegotiation', async () => {
    const { admin, enrolment, payAmount, leaveClass, getBalance } = await createTuitionFixture(server);
    await payAmount('660');
    await readBody(
      admin.post(`/invoices/${enrolment.tuitionInvoiceId}/renegotiate`, { installmentCount: 8 }),
    );
    await leaveClass({ endDate });
    expect((await getBalance()).unpaidAmount).toBe('280.50');
  });

  test("leaves the student's other invoices alone", async () => {
    const { admin, studentId, leaveClass, getBalance } = await createTuitionFixture(server, {
      classOverrides: upcomingClass,
    });
    await createTestInvoice(admin, studentId, { amount: '80.00' });
    await leaveClass();
    expect((await getBalance()).unpaidAmount).toBe('80.00');
  });

  test.each([
    [undefined, '0.00'],
    [true, '940.50'],
  ])('of uninvoiced tuition with issuesInvoice %s leaves %s', async (issuesInvoice, expectedAmount) => {
    const { leaveClass, getBalance } = await createTuitionFixture(server, {
      settings: { autoCollect: false },
    });
    await leaveClass({ endDate, issuesInvoice });
    expect((await getBalance()).unpaidAmount).toBe(expectedAmount);
  });

  test('returns 409 amount_changed when a payment arrived after the preview', async () => {
    const { admin, path, payAmount } = await createTuitionFixture(server);
    await payAmount('330');
    const response = await admin.post(`${path}/cancel`, { endDate, expectedAmount: '940.50' });
    expect(response.body.code).toBe('amount_changed');
  });

  test('of cancelling 20 days before the start owes nothing', async () => {
    const { leaveClass, getBalance } = await createTuitionFixture(server, { classOverrides: upcomingClass });
    await leaveClass();
    expect((await getBalance()).unpaidAmount).toBe('0.00');
  });

  test('makes enrolling at 600, cancelling and enrolling again owe 600', async () => {
    const { admin, classId, studentId, leaveClass, getBalance } = await createTuitionFixture(server, {
      classOverrides: upcomingClass,
    });
    await leaveClass();
    await createTestEnrolment(admin, { classId, studentId });
    expect((await getBalance()).unpaidAmount).toBe('600.00');
  });
});

describe('a last day of today', () => {
  test('frees the seat at once', async () => {
    const { admin, classId, leaveClass } = await createTuitionFixture(server);
    await leaveClass();
    expect((await readBody(admin.get(`/classes/${classId}`))).studentCount).toBe(0);
  });

  test("keeps the student on today's roster", async () => {
    const { admin, enrolment, leaveClass } = await createTuitionFixture(server);
    await leaveClass();
    expect(await isOnRoster(admin, enrolment, '2027-03-10')).toBe(true);
  });
});

describe('a future last day', () => {
  test('keeps the enrolment active, with its reason', async () => {
    const { leaveClass } = await createTuitionFixture(server);
    const enrolment = await leaveClass({ endDate, leavingReason: 'price' });
    expect(enrolment).toMatchObject({ status: 'active', scheduledChange: 'leaving', leavingReason: 'price' });
  });

  test.each([
    [endDate, true],
    ['2027-03-24', false],
  ])('on %s has the student on the roster and the score sheet: %s', async (date, isListed) => {
    const { admin, classId, enrolment, leaveClass } = await createTuitionFixture(server);
    await leaveClass({ endDate });
    const { grades } = await createScoredAssessment(
      admin,
      classId,
      { [enrolment.studentId]: null },
      { date },
    );
    expect([await isOnRoster(admin, enrolment, date), grades.length > 0]).toEqual([isListed, isListed]);
  });

  test.each([
    [endDate, 409],
    ['2027-03-23', 201],
  ])('makes taking the only seat on %s answer %i', async (date, expectedStatus) => {
    const { classId, leaveClass, loginAs } = await createTuitionFixture(server, {
      classOverrides: { capacity: 1 },
    });
    await leaveClass({ endDate });
    server.adapters.clock.setTime(`${date}T15:00:00Z`);
    const admin = await loginAs('admin');
    const response = await admin.post('/enrolments', {
      classId,
      studentId: (await createTestStudent(admin)).id,
    });
    expect(response.status).toBe(expectedStatus);
  });

  test('is stored as cancelled by the job on the next day', async () => {
    const { enrolment, leaveClass } = await createTuitionFixture(server);
    await leaveClass({ endDate });
    server.adapters.clock.setTime('2027-03-23T03:00:00Z');
    await freeAllElapsedSeats(server.createContext());
    const rows = await server.database
      .selectFrom('enrolments')
      .select('status')
      .where('id', '=', enrolment.id)
      .execute();
    expect(rows).toEqual([{ status: 'cancelled' }]);
  });

  test('is replaced by a later one, with its settlement', async () => {
    const { leaveClass, getBalance } = await createTuitionFixture(server);
    await leaveClass({ endDate: '2027-03-11' });
    await leaveClass({ endDate });
    expect((await getBalance()).unpaidAmount).toBe('940.50');
  });
});

describe('a departure', () => {
  test.each([
    ['archiving', (admin, id) => admin.post(`/people/${id}/archive`)],
    ['the status left', (admin, id) => admin.patch(`/people/${id}`, { status: 'left' })],
  ])('by %s charges the 12 lessons taken and the fee', async (_name, sendDeparture) => {
    const { admin, studentId, getBalance } = await createTuitionFixture(server);
    await readBody(sendDeparture(admin, studentId));
    expect((await getBalance()).unpaidAmount).toBe('792.00');
  });

  test('is stated by its preview', async () => {
    const { admin, studentId } = await createTuitionFixture(server);
    const { settlements } = await readBody(admin.post(`/students/${studentId}/departure-preview`));
    expect(settlements).toMatchObject([{ className: 'English B1', unpaidAmount: '792.00' }]);
  });

  test('with the lessons paid leaves no late fee or debt to remind of three months later', async () => {
    const settings = { lateFeePct: 2, cancellationFeePct: null };
    const { admin, studentId, payAmount, loginAs } = await createTuitionFixture(server, { settings });
    await payAmount('660');
    await readBody(admin.patch(`/people/${studentId}`, { status: 'left' }));
    server.adapters.clock.setTime('2027-06-15T15:00:00Z');
    const balance = await readBody((await loginAs('admin')).get(`/payers/${studentId}/balance`));
    expect(balance).toMatchObject({ unpaidAmount: '0.00', lateFee: '0.00' });
  });

  test('by an import settles nothing', async () => {
    const { admin, studentId, path, getBalance } = await createTuitionFixture(server);
    await readBody(admin.patch(`/people/${studentId}`, { docId: '111' }));
    await commitTestImport(admin, createCsvFile('Name,CPF,Status', 'Ana Ribeiro,111,Left'), {
      acceptChanges: true,
    });
    const { status } = await readBody(admin.get(path));
    expect([status, (await getBalance()).unpaidAmount]).toEqual(['cancelled', '1980.00']);
  });
});

test.each([
  [{}, 200],
  [{ endDate }, 200],
  [{ settlementMode: 'full_amount' }, 200],
  [{ settlementMode: 'due_to_date' }, 403],
  [{ endDate: '2027-03-09' }, 403],
])("a secretary's leaving with %o answers %i", async (input, expectedStatus) => {
  const { path, loginAs } = await createTuitionFixture(server);
  const secretary = await loginAs('secretary');
  expect((await secretary.post(`${path}/cancel`, input)).status).toBe(expectedStatus);
});

test('a secretary cannot move a start date past lessons that a leaving would charge', async () => {
  const { path, loginAs } = await createTuitionFixture(server);
  const secretary = await loginAs('secretary');
  expect((await secretary.patch(path, { startDate: '2027-03-11' })).status).toBe(403);
});

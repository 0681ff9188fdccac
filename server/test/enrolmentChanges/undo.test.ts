import { describe, expect, test } from 'vitest';
import { createTestClass, markTestLesson } from '../factories/classes.js';
import { createScoredAssessment } from '../factories/grades.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';
import { courseInput, createTuitionFixture } from './tuitionFixture.js';

const server = await startTestServer();
const endDate = '2027-03-22';

describe('undoing a future leaving', () => {
  test('clears the last day', async () => {
    const { admin, path, leaveClass } = await createTuitionFixture(server);
    await leaveClass({ endDate, leavingReason: 'price' });
    await readBody(admin.post(`${path}/undo-change`));
    expect(await readBody(admin.get(path))).toMatchObject({
      status: 'active',
      endDate: null,
      leavingReason: null,
    });
  });

  test('restores the installments, and spends the credit that it had freed', async () => {
    const { admin, path, payAmount, leaveClass, getBalance } = await createTuitionFixture(server);
    await payAmount('1320');
    await leaveClass({ endDate });
    await readBody(admin.post(`${path}/undo-change`));
    expect(await getBalance()).toMatchObject({ unpaidAmount: '660.00', creditAmount: '0.00' });
  });

  test('restores the charge after a renegotiation', async () => {
    const { admin, path, enrolment, leaveClass, getBalance } = await createTuitionFixture(server);
    await leaveClass({ endDate });
    await readBody(
      admin.post(`/invoices/${enrolment.tuitionInvoiceId}/renegotiate`, { installmentCount: 2 }),
    );
    await readBody(admin.post(`${path}/undo-change`));
    expect((await getBalance()).unpaidAmount).toBe('1980.00');
  });

  test('is stated by its preview', async () => {
    const { admin, path, leaveClass } = await createTuitionFixture(server);
    await leaveClass({ endDate });
    expect((await readBody(admin.post(`${path}/undo-change-preview`))).chargeChange).toBe('1039.50');
  });
});

test('a leaving that has taken effect returns 409 no_scheduled_change', async () => {
  const { admin, path, leaveClass } = await createTuitionFixture(server);
  await leaveClass();
  expect((await admin.post(`${path}/undo-change`)).body.code).toBe('no_scheduled_change');
});

test.each(['2340.00', '1620.00'])(
  'undoing a future transfer to a class of %s restores the enrolment and its debt',
  async (tuitionAmount) => {
    const { admin, path, enrolment, studentId, getBalance } = await createTuitionFixture(server);
    const { id: classId } = await createTestClass(admin, { ...courseInput, tuitionAmount });
    await readBody(
      admin.post(`${path}/transfer`, { classId, startDate: '2027-04-05', appliesPriceDifference: true }),
    );
    await readBody(admin.post(`${path}/undo-change`));
    const { items } = await readBody(admin.get('/enrolments').query({ studentId }));
    expect(items).toMatchObject([{ id: enrolment.id, endDate: null }]);
    expect((await getBalance()).unpaidAmount).toBe('1980.00');
  },
);

describe('undoing an enrolment made by mistake', () => {
  test('leaves no trace in the transcript', async () => {
    const { admin, path, enrolment, classId, studentId, getTranscript } = await createTuitionFixture(server);
    await markTestLesson(admin, enrolment, '2027-03-08', 'absent');
    await createScoredAssessment(admin, classId, { [studentId]: 0 });
    await readBody(admin.post(`${path}/void`));
    expect(await getTranscript()).toMatchObject({ items: [], heldCount: 0, averageGrade: null });
  });

  test('states first what it deletes', async () => {
    const { admin, path, enrolment } = await createTuitionFixture(server);
    await markTestLesson(admin, enrolment, '2027-03-08');
    const effect = await readBody(admin.post(`${path}/void-preview`));
    expect(effect).toMatchObject({ chargeChange: '-1980.00', deletedMarkCount: 1, deletedScoreCount: 0 });
  });

  test('turns what was paid into credit', async () => {
    const { admin, path, payAmount, getBalance } = await createTuitionFixture(server);
    await payAmount('330');
    await readBody(admin.post(`${path}/void`));
    expect(await getBalance()).toMatchObject({ unpaidAmount: '0.00', creditAmount: '330.00' });
  });

  test.each([
    ['2027-03-15', 200],
    ['2027-02-01', 403],
  ])('by a secretary, in a class that starts on %s, answers %i', async (startDate, expectedStatus) => {
    const { path, loginAs } = await createTuitionFixture(server, { classOverrides: { startDate } });
    expect((await (await loginAs('secretary')).post(`${path}/void`)).status).toBe(expectedStatus);
  });

  test('returns 409 transfer_in_effect for the new class of a past transfer', async () => {
    const { admin, path } = await createTuitionFixture(server);
    const target = await readBody(
      admin.post(`${path}/transfer`, { classId: (await createTestClass(admin)).id }),
    );
    expect((await admin.post(`/enrolments/${target.id}/void`)).body.code).toBe('transfer_in_effect');
  });
});

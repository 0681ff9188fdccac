import { expect, test } from 'vitest';
import { createTestClass, createTestEnrolment } from '../factories/classes.js';
import { createTestInvoice } from '../factories/finance.js';
import { createTestSchool } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function createEnrolmentFixture() {
  const { admin } = await createTestSchool(server);
  const { id: classId } = await createTestClass(admin, { tuitionAmount: '1800', installmentCount: 6 });
  const { id: enrolmentId, studentId } = await createTestEnrolment(admin, { classId, discountPct: 10 });
  return {
    admin,
    enrolmentId,
    createInvoice: (kind: string) => createTestInvoice(admin, studentId, { enrolmentId, kind }),
    listEnrolments: async () =>
      (await readBody(admin.get(`/students/${studentId}/uninvoiced-enrolments`))).items,
  };
}

test('an enrolment is listed with its agreed terms', async () => {
  const { enrolmentId, listEnrolments } = await createEnrolmentFixture();
  expect(await listEnrolments()).toMatchObject([
    {
      id: enrolmentId,
      className: 'English B1',
      tuitionAmount: '1800.00',
      installmentCount: 6,
      discountPct: 10,
    },
  ]);
});

test.each([
  ['tuition', 0],
  ['material', 1],
])('an invoice of kind %s leaves %i enrolments listed', async (kind, expectedCount) => {
  const { createInvoice, listEnrolments } = await createEnrolmentFixture();
  await createInvoice(kind);
  expect(await listEnrolments()).toHaveLength(expectedCount);
});

test('an enrolment is listed again once its tuition invoice is cancelled', async () => {
  const { admin, createInvoice, listEnrolments } = await createEnrolmentFixture();
  await readBody(admin.post(`/invoices/${(await createInvoice('tuition')).id}/cancel`));
  expect(await listEnrolments()).toHaveLength(1);
});

test('an enrolment that came from a transfer is listed with the terms that followed the student', async () => {
  const { admin, enrolmentId, listEnrolments } = await createEnrolmentFixture();
  const { id: classId } = await createTestClass(admin, { name: 'English B2' });
  await readBody(admin.post(`/enrolments/${enrolmentId}/transfer`, { classId }));
  expect(await listEnrolments()).toMatchObject([{ className: 'English B2', tuitionAmount: '1800.00' }]);
});

test('an enrolment whose invoice followed it through a transfer is omitted', async () => {
  const { admin, enrolmentId, createInvoice, listEnrolments } = await createEnrolmentFixture();
  await createInvoice('tuition');
  const { id: classId } = await createTestClass(admin, { name: 'English B2' });
  await readBody(admin.post(`/enrolments/${enrolmentId}/transfer`, { classId }));
  expect(await listEnrolments()).toEqual([]);
});

test("a transfer's price difference is part of the listed price", async () => {
  const { admin, enrolmentId, listEnrolments } = await createEnrolmentFixture();
  const { id: classId } = await createTestClass(admin, { startDate: '2027-03-10', tuitionAmount: '1000' });
  await readBody(
    admin.post(`/enrolments/${enrolmentId}/transfer`, { classId, appliesPriceDifference: true }),
  );
  expect(await listEnrolments()).toMatchObject([
    { tuitionAmount: '1080.00', discountPct: null, discountAmount: '180.00' },
  ]);
});

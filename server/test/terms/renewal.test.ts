import { expect, test } from 'vitest';
import { createClassInput, createTestEnrolment, markTestLesson } from '../factories/classes.js';
import { createDefaultTemplate } from '../factories/documents.js';
import { createTestStudent } from '../factories/people.js';
import { createTestSchool, updateTestSettings } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function createRenewalFixture() {
  const { unit, admin } = await createTestSchool(server);
  const { classId, studentId: discountedStudentId } = await createTestEnrolment(admin, { discountPct: 10 });
  const { studentId } = await createTestEnrolment(admin, { classId });
  const nextTerm = {
    name: 'English B2',
    startDate: '2027-08-02',
    endDate: '2027-12-15',
    tuitionAmount: '1800',
  };
  const input = {
    ...(await createClassInput(admin, nextTerm)),
    studentIds: [discountedStudentId, studentId],
  };
  return {
    unit,
    admin,
    classId,
    studentId,
    previewRenewal: (overrides = {}) =>
      readBody(admin.post(`/classes/${classId}/renewal-preview`, { ...input, ...overrides })),
    postRenewal: (overrides = {}) => admin.post(`/classes/${classId}/renew`, { ...input, ...overrides }),
  };
}

test('enrols only the chosen students, from the first day of the next class', async () => {
  const { admin, studentId, postRenewal } = await createRenewalFixture();
  const renewal = await readBody(postRenewal({ studentIds: [studentId] }));
  const { items } = await readBody(admin.get('/enrolments').query({ classId: renewal.class.id }));
  expect(items).toMatchObject([{ studentId, status: 'active', startDate: '2027-08-02' }]);
});

test('links the class to the next one', async () => {
  const { admin, classId, postRenewal } = await createRenewalFixture();
  const renewal = await readBody(postRenewal());
  expect((await readBody(admin.get(`/classes/${classId}`))).nextClass).toEqual({
    id: renewal.class.id,
    name: 'English B2',
  });
});

test("issues each tuition invoice with the student's discount when auto-collect is on", async () => {
  const { unit, admin, postRenewal } = await createRenewalFixture();
  await updateTestSettings(server, unit.id, { autoCollect: true });
  await readBody(postRenewal());
  const { items } = await readBody(admin.get('/invoices'));
  expect(items.map((invoice) => invoice.total).sort()).toEqual(['1620.00', '1800.00']);
});

test('generates the default contract for each student', async () => {
  const { admin, postRenewal } = await createRenewalFixture();
  await createDefaultTemplate(admin);
  await readBody(postRenewal());
  await server.runJobs();
  expect((await readBody(admin.get('/documents'))).items).toMatchObject([
    { kind: 'contract' },
    { kind: 'contract' },
  ]);
});

test('returns 409 class_full and creates no class when the students exceed its capacity', async () => {
  const { admin, postRenewal } = await createRenewalFixture();
  const response = await postRenewal({ capacity: 1 });
  const { items } = await readBody(admin.get('/classes'));
  expect([response.body.code, items.length]).toEqual(['class_full', 1]);
});

test('returns 404 for a student who was never in the class', async () => {
  const { admin, postRenewal } = await createRenewalFixture();
  expect((await postRenewal({ studentIds: [(await createTestStudent(admin)).id] })).status).toBe(404);
});

test('the preview says that auto-collect is off', async () => {
  const { previewRenewal } = await createRenewalFixture();
  expect(await previewRenewal()).toEqual({ outcome: 'auto_collect_off', invoiceCount: 0, total: '0.00' });
});

test("the preview sums the invoices, less each student's discount", async () => {
  const { unit, previewRenewal } = await createRenewalFixture();
  await updateTestSettings(server, unit.id, { autoCollect: true });
  expect(await previewRenewal()).toEqual({ outcome: 'invoice', invoiceCount: 2, total: '3420.00' });
});

test('returns 409 amount_changed when auto-collect was turned on after the preview', async () => {
  const { unit, postRenewal } = await createRenewalFixture();
  await updateTestSettings(server, unit.id, { autoCollect: true });
  expect((await postRenewal({ expectedAmount: '0.00' })).body.code).toBe('amount_changed');
});

test('charges no enrolment fee', async () => {
  const { unit, postRenewal } = await createRenewalFixture();
  await updateTestSettings(server, unit.id, { autoCollect: true, enrolmentFee: '80.00' });
  expect((await readBody(postRenewal())).invoiceCount).toBe(2);
});

test.each([
  ['absent', { attendancePct: 0, result: 'failed', isPreselected: false }],
  ['present', { attendancePct: 100, result: 'passed', isPreselected: true }],
])('a student of an open class who was %s is the candidate %j', async (mark, expectedCandidate) => {
  const { admin } = await createTestSchool(server);
  const enrolment = await createTestEnrolment(admin, { startDate: '2027-02-01' });
  await markTestLesson(admin, enrolment, '2027-03-08', mark);
  const { items } = await readBody(admin.get(`/classes/${enrolment.classId}/renewal-candidates`));
  expect(items).toMatchObject([expectedCandidate]);
});

test("the preview of offers gives each student's price", async () => {
  const { previewRenewal } = await createRenewalFixture();
  const { prices } = await previewRenewal({ offerEndDate: '2027-03-20' });
  expect(prices.map(({ amount }) => amount)).toEqual(['1620.00', '1800.00']);
});

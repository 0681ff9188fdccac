import { expect, test } from 'vitest';
import { createClassInput, createTestEnrolment } from '../factories/classes.js';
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

import { describe, expect, test } from 'vitest';
import { createTestClass, createTestEnrolment } from '../factories/classes.js';
import { createDefaultTemplate } from '../factories/documents.js';
import { createTestHeldMaterial, createTestMaterial } from '../factories/inventory.js';
import { createTestStudent } from '../factories/people.js';
import { createTestSchool, loginAsRole, updateTestSettings } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function postEnrolment(admin, classId: string, fields = {}) {
  return admin.post('/enrolments', { classId, studentId: (await createTestStudent(admin)).id, ...fields });
}

describe('seats', () => {
  test('acceptance check 1: the second enrolment in a class of capacity 1 returns 409 class_full', async () => {
    const { admin } = await createTestSchool(server);
    const { id: classId } = await createTestClass(admin, { capacity: 1 });
    await createTestEnrolment(admin, { classId });
    const response = await postEnrolment(admin, classId);
    expect(response).toMatchObject({ status: 409, body: { code: 'class_full', details: { capacity: 1 } } });
  });

  test('one of five concurrent requests gets the last seat', async () => {
    const { admin } = await createTestSchool(server);
    const { id: classId } = await createTestClass(admin, { capacity: 1 });
    const students = await Promise.all(Array.from({ length: 5 }, () => createTestStudent(admin)));
    const responses = await Promise.all(
      students.map(({ id }) => admin.post('/enrolments', { classId, studentId: id })),
    );
    const outcomes = responses.map(({ body }) => body.code ?? body.status).sort();
    expect(outcomes).toEqual(['active', 'class_full', 'class_full', 'class_full', 'class_full']);
  });

  test('a cancelled enrolment does not count toward capacity', async () => {
    const { admin } = await createTestSchool(server);
    const { id: classId } = await createTestClass(admin, { capacity: 1 });
    const { id } = await createTestEnrolment(admin, { classId });
    await readBody(admin.post(`/enrolments/${id}/cancel`, {}));
    expect((await postEnrolment(admin, classId)).status).toBe(201);
  });

  test('returns 409 already_enrolled for a second active enrolment in the class', async () => {
    const { admin } = await createTestSchool(server);
    const { classId, studentId } = await createTestEnrolment(admin);
    expect((await admin.post('/enrolments', { classId, studentId })).body.code).toBe('already_enrolled');
  });

  test('returns 409 person_archived for an archived student', async () => {
    const { admin } = await createTestSchool(server);
    const { studentId } = await createTestEnrolment(admin);
    await readBody(admin.delete(`/people/${studentId}`));
    const { id: classId } = await createTestClass(admin);
    expect((await admin.post('/enrolments', { classId, studentId })).body.code).toBe('person_archived');
  });
});

describe('startDate', () => {
  test.each([
    ['2027-02-01', '2027-03-10'],
    ['2027-04-05', '2027-04-05'],
  ])('in a class that starts on %s it defaults to %s', async (classStartDate, expectedDate) => {
    const { admin } = await createTestSchool(server);
    const { id: classId } = await createTestClass(admin, { startDate: classStartDate });
    expect((await createTestEnrolment(admin, { classId })).startDate).toBe(expectedDate);
  });

  test("returns 400 after the class's endDate", async () => {
    const { admin } = await createTestSchool(server);
    const response = await postEnrolment(admin, (await createTestClass(admin)).id, {
      startDate: '2027-07-01',
    });
    expect(response.body.details.fields).toEqual([{ field: 'startDate', reason: 'after_class_end' }]);
  });
});

describe('auto-collect', () => {
  async function createBillingFixture({ autoCollect = true, tuitionAmount = '1800' as string | null } = {}) {
    const { unit, admin } = await createTestSchool(server);
    await updateTestSettings(server, unit.id, { autoCollect });
    const { id: classId, teacherId } = await createTestClass(admin, { tuitionAmount, installmentCount: 6 });
    const listInvoices = async () => (await readBody(admin.get('/invoices'))).items;
    return { unit, admin, classId, teacherId, listInvoices };
  }

  test('tuition 1800 less 10% in 6 with books at 150 and 90 gives 6 × 270, 150 and 90', async () => {
    const { admin, classId, listInvoices } = await createBillingFixture();
    const workbook = await createTestMaterial(admin, { title: 'Workbook', price: '90.00' });
    const materialIds = [(await createTestMaterial(admin, { price: '150.00' })).id, workbook.id];
    await createTestEnrolment(admin, { classId, discountPct: 10, materialIds });
    const plans = (await listInvoices()).map((invoice) => invoice.installments.map(({ amount }) => amount));
    expect(plans.sort()).toEqual([['150.00'], Array(6).fill('270.00'), ['90.00']]);
  });

  test.each([
    ['auto_collect_off', { autoCollect: false }, 0],
    ['no_price', { tuitionAmount: null }, 0],
    ['zero_total', {}, 100],
  ])('enrols without an invoice and reports %s', async (expectedOutcome, options, discountPct) => {
    const { admin, classId, listInvoices } = await createBillingFixture(options);
    const { tuitionOutcome } = await createTestEnrolment(admin, { classId, discountPct });
    expect([tuitionOutcome, await listInvoices()]).toEqual([expectedOutcome, []]);
  });

  test('previewEnrolment gives the installments that createEnrolment issues', async () => {
    const { admin, classId, listInvoices } = await createBillingFixture();
    const input = { classId, discountPct: 12.5, startDate: '2027-04-12' };
    const preview = await readBody(admin.post('/enrolments/preview', input));
    await createTestEnrolment(admin, input);
    expect(await listInvoices()).toMatchObject([{ installments: preview.tuition.plan.installments }]);
  });

  test('a refused book leaves no enrolment and no invoice', async () => {
    const { unit, admin, classId, listInvoices } = await createBillingFixture({ autoCollect: false });
    const heldMaterial = await createTestHeldMaterial(admin, (await createTestStudent(admin)).id);
    await updateTestSettings(server, unit.id, { autoCollect: true });
    const { status } = await postEnrolment(admin, classId, { materialIds: [heldMaterial.id] });
    const { items: enrolments } = await readBody(admin.get('/enrolments'));
    expect([status, enrolments, await listInvoices()]).toEqual([409, [], []]);
  });

  test('listEnrolments omits the discount for a teacher', async () => {
    const { unit, admin, classId, teacherId } = await createBillingFixture();
    await createTestEnrolment(admin, { classId, discountPct: 10 });
    const teacher = await loginAsRole(server, unit.id, 'teacher', { personId: teacherId });
    expect((await readBody(teacher.get('/enrolments'))).items).toMatchObject([{ discountPct: null }]);
  });
});

test('generates the default contract for the enrolment', async () => {
  const { admin } = await createTestSchool(server);
  await createDefaultTemplate(admin);
  const { id: enrolmentId, contractOutcome } = await createTestEnrolment(admin);
  await server.runJobs();
  const { items } = await readBody(admin.get('/documents'));
  expect([contractOutcome, items]).toMatchObject(['generated', [{ enrolmentId }]]);
});

import { describe, expect, test } from 'vitest';
import { createTestEnrolment } from '../factories/classes.js';
import { createTestDocument, uploadTestFile } from '../factories/documents.js';
import { createTestInvoice, recordTestPayment, recordTestReceipt } from '../factories/finance.js';
import { createTestHeldMaterial } from '../factories/inventory.js';
import { createTestLead } from '../factories/leads.js';
import {
  addTestGuardian,
  createTestStudent,
  createTestTeacher,
  mergeTestPeople,
  previewTestMerge,
  testPhoto,
} from '../factories/people.js';
import { createTestTask } from '../factories/tasks.js';
import { addTestMembership, createTestSchool, loginAsRole } from '../factories/users.js';
import { findTablesContaining } from '../support/findTablesContaining.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function createPair(keptFields = {}, duplicateFields = {}) {
  const { admin, unit } = await createTestSchool(server);
  const kept = await createTestStudent(admin, keptFields);
  const duplicate = await createTestStudent(admin, duplicateFields);
  return { admin, unit, kept, duplicate, mergePair: () => mergeTestPeople(admin, kept.id, duplicate.id) };
}

async function createHistory(admin, studentId) {
  await createTestEnrolment(admin, { studentId });
  const invoice = await createTestInvoice(admin, studentId, { firstDueDate: '2027-03-01' });
  await recordTestPayment(admin, invoice.installments[0].id, '60.00');
  await createTestHeldMaterial(admin, studentId);
  await createTestDocument(admin, studentId);
  await createTestTask(admin, { studentId });
  await readBody(admin.post(`/leads/${(await createTestLead(admin)).id}/convert`, { studentId }));
}

async function getUnpaidAmount(admin, payerId) {
  return Number((await readBody(admin.get(`/payers/${payerId}/balance`))).unpaidAmount);
}

async function listGuardians(admin, studentId) {
  return (await readBody(admin.get(`/students/${studentId}/overview`))).guardians;
}

describe('records', () => {
  test('only people.merged_ids refers to the duplicate afterwards', async () => {
    const { admin, duplicate, mergePair } = await createPair();
    await createHistory(admin, duplicate.id);
    await mergePair();
    await server.pool.query('UPDATE people SET merged_ids = array_remove(merged_ids, $1)', [duplicate.id]);
    expect(await findTablesContaining(server, duplicate.id)).toEqual([]);
  });

  test('the unpaid amount is the sum of both records', async () => {
    const { admin, kept, duplicate, mergePair } = await createPair();
    await createTestInvoice(admin, kept.id, { amount: '30.00' });
    const invoice = await createTestInvoice(admin, duplicate.id);
    await recordTestPayment(admin, invoice.installments[0].id, '60.00');
    await mergePair();
    expect(await getUnpaidAmount(admin, kept.id)).toBe(70);
  });

  test("one record's credit pays the other's debt", async () => {
    const { admin, kept, duplicate, mergePair } = await createPair();
    await createTestInvoice(admin, kept.id);
    await recordTestReceipt(admin, duplicate.id, '40.00');
    await mergePair();
    expect(await getUnpaidAmount(admin, kept.id)).toBe(60);
  });

  test("the duplicate's details fill only empty fields", async () => {
    const { mergePair } = await createPair({ docId: 'A1' }, { docId: 'B2', address: 'Rua Augusta, 12' });
    expect(await mergePair()).toMatchObject({ docId: 'A1', address: 'Rua Augusta, 12' });
  });

  test('both care notes are kept', async () => {
    const { mergePair } = await createPair({ careNote: 'Asthma' }, { careNote: 'Nut allergy' });
    expect((await mergePair()).careNote).toBe('Asthma\nNut allergy');
  });

  test("the duplicate's WhatsApp opt-out is kept", async () => {
    const { mergePair } = await createPair({}, { whatsappOptOut: true });
    expect((await mergePair()).whatsappOptOut).toBe(true);
  });

  test("the duplicate's photo is kept", async () => {
    const { admin, kept, duplicate, mergePair } = await createPair();
    await uploadTestFile(admin, `/people/${duplicate.id}/photo`, testPhoto);
    await mergePair();
    expect((await admin.get(`/people/${kept.id}/photo`)).status).toBe(200);
  });

  test('an archived person is restored by a duplicate who is active', async () => {
    const { admin, kept, mergePair } = await createPair({ status: 'left' });
    await readBody(admin.post(`/people/${kept.id}/archive`));
    expect(await mergePair()).toMatchObject({ status: 'active', archivedAt: null });
  });
});

describe('preview', () => {
  test('counts the records that move', async () => {
    const { admin, kept, duplicate } = await createPair();
    await createHistory(admin, duplicate.id);
    const { moved } = await previewTestMerge(admin, kept.id, duplicate.id);
    expect(Object.fromEntries(moved.map(({ kind, count }) => [kind, count]))).toMatchObject({
      enrolments: 1,
      receipts: 1,
      books: 1,
      documents: 1,
      leads: 1,
      tasks: 1,
    });
  });

  test('lists the values that are discarded', async () => {
    const { admin, kept, duplicate } = await createPair(
      { docId: 'A1' },
      { docId: 'B2', address: 'Rua Augusta' },
    );
    const { discardedValues } = await previewTestMerge(admin, kept.id, duplicate.id);
    expect(discardedValues).toEqual([{ field: 'docId', keptValue: 'A1', discardedValue: 'B2' }]);
  });

  test('changes nothing', async () => {
    const { admin, kept, duplicate } = await createPair();
    await createTestInvoice(admin, duplicate.id);
    await previewTestMerge(admin, kept.id, duplicate.id);
    expect(await getUnpaidAmount(admin, duplicate.id)).toBe(100);
  });
});

describe('guardians', () => {
  const mother = { fullName: 'Paula Ribeiro', phone: '11988880001' };

  test('a guardian who was entered twice becomes one, with both debts', async () => {
    const { admin, kept, duplicate, mergePair } = await createPair({ guardianName: mother.fullName });
    await addTestGuardian(admin, duplicate.id, { ...mother, pays: true, relationship: 'mother' });
    for (const { id } of [kept, duplicate]) await createTestInvoice(admin, id);
    await mergePair();
    expect(await listGuardians(admin, kept.id)).toMatchObject([
      { id: kept.guardianId, phone: '+5511988880001', relationship: 'mother', isDefaultPayer: true },
    ]);
    expect(await getUnpaidAmount(admin, kept.guardianId)).toBe(200);
  });

  test('guardians with one name and different phones both stay', async () => {
    const { admin, kept, mergePair } = await createPair(
      { guardian: mother },
      { guardian: { ...mother, phone: '11977770002' } },
    );
    await mergePair();
    expect(await listGuardians(admin, kept.id)).toHaveLength(2);
  });

  test('a guardian of both records who pays for the duplicate still pays', async () => {
    const { admin, kept, duplicate, mergePair } = await createPair({}, { guardian: mother });
    await addTestGuardian(admin, kept.id, { guardianId: duplicate.guardianId });
    await mergePair();
    expect(await listGuardians(admin, kept.id)).toMatchObject([{ pays: true, isDefaultPayer: true }]);
  });
});

describe('logins', () => {
  test("the duplicate's login opens the kept record", async () => {
    const { unit, kept, duplicate, mergePair } = await createPair();
    const student = await loginAsRole(server, unit.id, 'student', { personId: duplicate.id });
    await mergePair();
    expect((await student.get(`/students/${kept.id}/transcript`)).status).toBe(200);
  });

  test("of two logins, the duplicate's ends", async () => {
    const { unit, kept, duplicate, mergePair } = await createPair();
    const keptLogin = await loginAsRole(server, unit.id, 'student', { personId: kept.id });
    const duplicateLogin = await loginAsRole(server, unit.id, 'student', { personId: duplicate.id });
    await mergePair();
    expect((await keptLogin.get('/auth/me')).status).toBe(200);
    expect((await duplicateLogin.get('/auth/me')).status).toBe(401);
  });

  test("the duplicate's login replaces an invitation that was not accepted", async () => {
    const { admin, unit, kept, duplicate, mergePair } = await createPair();
    await readBody(
      admin.post('/users', { role: 'student', personId: kept.id, email: 'invited@example.com' }),
    );
    const student = await loginAsRole(server, unit.id, 'student', { personId: duplicate.id });
    await mergePair();
    expect((await student.get(`/students/${kept.id}/transcript`)).status).toBe(200);
  });

  test('the ended login keeps its membership in another unit', async () => {
    const { unit, kept, duplicate, mergePair } = await createPair();
    await loginAsRole(server, unit.id, 'student', { personId: kept.id });
    const { user } = await loginAsRole(server, unit.id, 'student', { personId: duplicate.id });
    const otherMembership = await addTestMembership(
      server,
      user,
      (await createTestSchool(server)).unit.id,
      'admin',
    );
    await mergePair();
    expect((await otherMembership.get('/auth/me')).status).toBe(200);
  });

  test('a secretary cannot merge a teacher who has an account', async () => {
    const { admin, unit } = await createTestSchool(server);
    const [kept, duplicate] = [await createTestTeacher(admin), await createTestTeacher(admin)];
    await loginAsRole(server, unit.id, 'teacher', { personId: duplicate.id });
    const secretary = await loginAsRole(server, unit.id, 'secretary');
    expect((await secretary.post(`/people/${kept.id}/merge`, { duplicateId: duplicate.id })).status).toBe(
      403,
    );
  });
});

describe('refusals', () => {
  test('returns 400 when duplicateId is the same person', async () => {
    const { admin, kept } = await createPair();
    expect((await admin.post(`/people/${kept.id}/merge`, { duplicateId: kept.id })).status).toBe(400);
  });

  test('returns 409 merge_kinds_differ for a student and a teacher', async () => {
    const { admin, kept } = await createPair();
    const { id: duplicateId } = await createTestTeacher(admin);
    expect((await admin.post(`/people/${kept.id}/merge`, { duplicateId })).body.code).toBe(
      'merge_kinds_differ',
    );
  });

  test('returns 404 for a duplicate of another unit', async () => {
    const { admin, kept } = await createPair();
    const { duplicate } = await createPair();
    expect((await admin.post(`/people/${kept.id}/merge`, { duplicateId: duplicate.id })).status).toBe(404);
  });

  test('returns 409 person_anonymized for an anonymized duplicate', async () => {
    const { admin, kept, duplicate } = await createPair();
    await readBody(admin.post(`/people/${duplicate.id}/archive`));
    await readBody(admin.post(`/people/${duplicate.id}/anonymize`));
    const { body } = await admin.post(`/people/${kept.id}/merge`, { duplicateId: duplicate.id });
    expect(body.code).toBe('person_anonymized');
  });

  test('of two opposite merges at once, one record remains', async () => {
    const { admin, kept, duplicate } = await createPair();
    await Promise.all([
      admin.post(`/people/${kept.id}/merge`, { duplicateId: duplicate.id }),
      admin.post(`/people/${duplicate.id}/merge`, { duplicateId: kept.id }),
    ]);
    expect((await readBody(admin.get('/people'))).items).toHaveLength(1);
  });
});

import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import PizZip from 'pizzip';
import { describe, expect, test } from 'vitest';
import { saveTestMarks } from '../factories/attendance.js';
import { createTestPayer, proofFile, reportTestPayment } from '../factories/checkout.js';
import { createTestClass, createTestEnrolment, listTestLessons } from '../factories/classes.js';
import { openTestReplyWindow } from '../factories/conversations.js';
import { createTestDocument, uploadTestFile } from '../factories/documents.js';
import { createTestExpense, createTestInvoice, recordTestPayment } from '../factories/finance.js';
import { createScoredAssessment } from '../factories/grades.js';
import { createCsvFile, previewTestImport } from '../factories/imports.js';
import { createTestHeldMaterial } from '../factories/inventory.js';
import { createTestLead } from '../factories/leads.js';
import { createTestStudent, testPhoto } from '../factories/people.js';
import { createTestTask } from '../factories/tasks.js';
import { createTestSchool, loginAsRole } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

/** A student with a record in every feature. `marker` is in each personal value, and nowhere else. */
async function createStudentHistory() {
  const marker = `zq${randomUUID().slice(0, 8)}`;
  const fullName = `Lia ${marker}`;
  const { unit, admin } = await createTestSchool(server);
  const lead = await createTestLead(admin, { name: fullName, notes: marker });
  await readBody(admin.post(`/leads/${lead.id}/interactions`, { channel: 'call', text: marker }));
  await openTestReplyWindow(admin, lead.id);
  const { studentId } = await readBody(admin.post(`/leads/${lead.id}/convert`, {}));
  const contact = { docId: marker, email: `${marker}@example.com`, phone: '11 98888-7777' };
  const changes = {
    ...contact,
    address: marker,
    notes: marker,
    guardian: { ...contact, fullName: `Rita ${marker}` },
  };
  const student = await readBody(admin.patch(`/people/${studentId}`, changes).set('Idempotency-Key', 'edit'));
  const login = await loginAsRole(server, unit.id, 'student', {
    personId: studentId,
    email: contact.email,
    displayName: fullName,
  });
  await loginAsRole(server, unit.id, 'guardian', { guardianId: student.guardianId, displayName: marker });

  const schoolClass = await createTestClass(admin, { name: `Private: ${fullName}` });
  await createTestEnrolment(admin, { classId: schoolClass.id, studentId, startDate: '2027-02-01' });
  const [lesson] = await listTestLessons(admin, schoolClass.id);
  await saveTestMarks(admin, lesson.id, { [studentId]: 'present' });
  await createScoredAssessment(admin, schoolClass.id, { [studentId]: 8 });
  const invoice = await createTestInvoice(admin, studentId, { firstDueDate: '2027-03-01' });
  await recordTestPayment(admin, invoice.installments[0].id, '60.00');
  await readBody(admin.post(`/students/${studentId}/reminders`, {}));
  await createTestHeldMaterial(admin, studentId);
  await createTestDocument(admin, studentId);
  await createTestTask(admin, { title: `Call ${marker}`, studentId });
  await createTestTask(admin, { title: `Print a card for ${fullName.toUpperCase()}` });
  await createTestExpense(admin, { note: `Refund to ${fullName}` });
  await createTestLead(admin, { name: `Rita ${marker}`, phone: contact.phone });
  const friend = await createTestStudent(admin, { notes: `Cousin of ${fullName}` });
  await createTestTask(admin, { title: `Seat beside ${fullName}`, studentId: friend.id });
  const referral = await createTestLead(admin, { source: fullName, notes: `Referred by ${fullName}` });
  await readBody(
    admin.post(`/leads/${referral.id}/interactions`, { channel: 'visit', text: `With ${fullName}` }),
  );
  await previewTestImport(admin, createCsvFile('Name', fullName));
  return { admin, login, student, marker };
}

async function anonymizePerson(admin, personId: string) {
  await readBody(admin.delete(`/people/${personId}`));
  return readBody(admin.post(`/people/${personId}/anonymize`));
}

async function exportArchive(admin, personId: string) {
  return new PizZip(await readBody(admin.get(`/people/${personId}/export`).responseType('blob')));
}

async function exportData(admin, personId: string) {
  return JSON.parse((await exportArchive(admin, personId)).file('data.json').asText());
}

async function findTablesContaining(text: string) {
  const { rows } = await sql`select tablename from pg_tables where schemaname = 'public'`.execute(
    server.database,
  );
  const tables = [];
  for (const { tablename } of rows) {
    const query = sql`select from ${sql.table(tablename)} as record where record::text ilike ${`%${text}%`}`;
    if ((await query.execute(server.database)).rows.length > 0) tables.push(tablename);
  }
  return tables;
}

describe('exportPersonalData', () => {
  test("fills the section of every feature that holds the student's records", async () => {
    const { admin, student } = await createStudentHistory();
    const data = await exportData(admin, student.id);
    const filledSections = Object.keys(data).filter((section) => data[section].length !== 0);
    expect(filledSections.sort()).toEqual([
      'activities',
      'attendance',
      'contracts',
      'conversationMessages',
      'conversations',
      'documents',
      'enrolments',
      'exportedAt',
      'grades',
      'installments',
      'interactions',
      'invoiceItems',
      'invoices',
      'leads',
      'materialTransactions',
      'materials',
      'notificationStudents',
      'notifications',
      'outboundMessages',
      'payers',
      'payments',
      'person',
      'studentGuardians',
      'tasks',
      'unit',
      'users',
    ]);
  });

  test("includes the documents' files", async () => {
    const { admin, student } = await createStudentHistory();
    const files = (await exportArchive(admin, student.id)).file(/^documents\//);
    expect(files.map((file) => file.asText())).toEqual([expect.stringContaining(student.fullName)]);
  });

  test('includes the proof of a transfer', async () => {
    const { admin, student, studentId, installmentId } = await createTestPayer(server);
    const { id } = await reportTestPayment(student, [installmentId]);
    await readBody(uploadTestFile(student, `/payment-notices/${id}/proof`, proofFile));
    const archive = await exportArchive(admin, studentId);
    expect(archive.file(`paymentNotices/${id}/proof.png`).asNodeBuffer()).toEqual(proofFile.content);
  });

  test('includes the photo', async () => {
    const { admin } = await createTestSchool(server);
    const { id } = await createTestStudent(admin);
    await readBody(uploadTestFile(admin, `/people/${id}/photo`, testPhoto));
    expect((await exportArchive(admin, id)).file(/^photo\//)).toHaveLength(1);
  });

  test("holds nothing of a sibling's", async () => {
    const { admin, student } = await createStudentHistory();
    const sibling = await createTestStudent(admin, { guardian: student.guardian });
    await createTestInvoice(admin, sibling.id);
    expect(JSON.stringify(await exportData(admin, student.id))).not.toContain(sibling.id);
  });
});

describe('anonymizePerson', () => {
  test('leaves no personal value in any table when every mention is selected', async () => {
    const { admin, student, marker } = await createStudentHistory();
    expect(await findTablesContaining(marker)).toContain('idempotency_keys');
    await readBody(admin.delete(`/people/${student.id}`));
    const { mentions } = await readBody(admin.get(`/people/${student.id}/anonymization-preview`));
    await readBody(
      admin.post(`/people/${student.id}/anonymize`, { mentionIds: mentions.map(({ id }) => id) }),
    );
    expect(await findTablesContaining(marker)).toEqual([]);
  });

  test('keeps invoices, installments and payments whole', async () => {
    const { admin, student } = await createStudentHistory();
    const { invoices, invoiceItems, installments, payments } = await exportData(admin, student.id);
    await anonymizePerson(admin, student.id);
    expect(await exportData(admin, student.id)).toMatchObject({
      invoices,
      invoiceItems,
      installments,
      payments,
    });
  });

  test("ends the person's sessions", async () => {
    const { admin, student, login } = await createStudentHistory();
    await anonymizePerson(admin, student.id);
    expect((await login.get('/auth/me')).status).toBe(401);
  });

  test('keeps a guardian who has another student', async () => {
    const { admin, student } = await createStudentHistory();
    const sibling = await createTestStudent(admin, { guardian: student.guardian });
    await anonymizePerson(admin, student.id);
    expect((await readBody(admin.get(`/people/${sibling.id}`))).guardian).toEqual(student.guardian);
  });

  test("keeps a namesake's task", async () => {
    const { admin, student } = await createStudentHistory();
    const namesake = await createTestStudent(admin, { fullName: student.fullName });
    const task = await createTestTask(admin, { title: `Call ${student.fullName}`, studentId: namesake.id });
    await anonymizePerson(admin, student.id);
    expect((await readBody(admin.get(`/tasks/${task.id}`))).title).toBe(task.title);
  });

  test('refuses a person who is not archived', async () => {
    const { admin } = await createTestSchool(server);
    const response = await admin.post(`/people/${(await createTestStudent(admin)).id}/anonymize`);
    expect(response.body.code).toBe('person_not_archived');
  });

  test('cannot be followed by a restore', async () => {
    const { admin, student } = await createStudentHistory();
    await anonymizePerson(admin, student.id);
    expect((await admin.post(`/people/${student.id}/restore`)).body.code).toBe('person_anonymized');
  });
});

import { describe, expect, test } from 'vitest';
import { createTestClass, createTestEnrolment } from '../factories/classes.js';
import {
  createDefaultTemplate,
  createDocxFile,
  createHtmlFile,
  createTestDocument,
  createTestTemplate,
  readLinkedFile,
} from '../factories/documents.js';
import { createTestInvoice } from '../factories/finance.js';
import { createTestStudent } from '../factories/people.js';
import { createTestSchool } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const installmentTable = createHtmlFile('{{#installments}}{{amount}}{{/installments}}');

async function createScenario(file, studentOverrides = {}) {
  const { admin } = await createTestSchool(server);
  const student = await createTestStudent(admin, studentOverrides);
  const template = await createTestTemplate(admin, file);
  const generate = (overrides = {}) =>
    admin.post('/documents', { templateId: template.id, studentId: student.id, ...overrides });
  return { admin, student, generate };
}

async function listItems(admin, path: string) {
  return (await readBody(admin.get(path))).items;
}

describe('generateDocument', () => {
  test('acceptance check 8: an empty docId blocks generation and is listed', async () => {
    const { admin, generate } = await createScenario(await createDocxFile(['{{student.docId}}']), {
      docId: '',
    });
    const { status, body } = await generate();
    expect([status, body.code, body.details.missingFields]).toEqual([
      409,
      'missing_fields',
      ['student.docId'],
    ]);
    expect(await listItems(admin, '/documents')).toEqual([]);
  });

  test('lists every missing field and unknown tag at once', async () => {
    const { generate } = await createScenario(
      createHtmlFile('{{student.email}} {{unit.taxId}} {{class.name}} {{shoeSize}}'),
    );
    expect((await generate()).body.details).toMatchObject({
      missingFields: ['student.email', 'unit.taxId', 'class.name'],
      unknownTags: ['shoeSize'],
    });
  });

  test("does not fill a guardian's blank docId with the student's", async () => {
    const { generate } = await createScenario(createHtmlFile('{{payer.docId}}'), {
      docId: '111',
      guardianName: 'Paula',
    });
    expect((await generate()).body.details.missingFields).toEqual(['payer.docId']);
  });

  test('the installment table is missing until the enrolment has a price', async () => {
    const { admin, student, generate } = await createScenario(installmentTable);
    await createTestEnrolment(admin, { studentId: student.id });
    expect((await generate()).body.details.missingFields).toEqual(['installments']);
  });

  test('the first tuition invoice of an enrolment with no price fills the table', async () => {
    const { admin, student, generate } = await createScenario(installmentTable);
    const { id: enrolmentId } = await createTestEnrolment(admin, { studentId: student.id });
    await createTestInvoice(admin, student.id, { amount: '450.00', enrolmentId });
    expect(String(await readLinkedFile(server, admin, (await readBody(generate())).id))).toContain('450.00');
  });

  test('a tuition invoice from before the enrolment does not fill its table', async () => {
    const { admin, student, generate } = await createScenario(installmentTable);
    await createTestInvoice(admin, student.id);
    server.adapters.clock.setTime('2027-03-11T15:00:00Z');
    await createTestEnrolment(admin, { studentId: student.id });
    expect((await generate()).body.details.missingFields).toEqual(['installments']);
  });

  test('attaches the document to the student', async () => {
    const { admin, student, generate } = await createScenario(createHtmlFile('{{today}}'));
    const { id } = await readBody(generate());
    expect(await listItems(admin, `/documents?studentId=${student.id}`)).toMatchObject([
      { id, kind: 'contract' },
    ]);
  });

  test('a student with a document is archived instead of deleted', async () => {
    const { admin } = await createTestSchool(server);
    const student = await createTestStudent(admin);
    await createTestDocument(admin, student.id);
    expect(await readBody(admin.delete(`/people/${student.id}`))).toEqual({ outcome: 'archived' });
  });

  test("returns 404 for another student's enrolment", async () => {
    const { admin, generate } = await createScenario(createHtmlFile('{{class.name}}'));
    expect((await generate({ enrolmentId: (await createTestEnrolment(admin)).id })).status).toBe(404);
  });
});

describe('with two active enrolments', () => {
  async function createTwoEnrolments() {
    const scenario = await createScenario(createHtmlFile('{{class.name}}'));
    const { admin, student } = scenario;
    await createTestEnrolment(admin, { studentId: student.id });
    const spanishClass = await createTestClass(admin, { name: 'Spanish A1' });
    const spanishEnrolment = await createTestEnrolment(admin, {
      studentId: student.id,
      classId: spanishClass.id,
    });
    return { ...scenario, spanishEnrolment };
  }

  test('asks which one to use', async () => {
    const { generate } = await createTwoEnrolments();
    expect((await generate()).body).toMatchObject({
      code: 'enrolment_required',
      details: { enrolments: [{ className: 'English B1' }, { className: 'Spanish A1' }] },
    });
  });

  test('fills the tags from the chosen one', async () => {
    const { admin, generate, spanishEnrolment } = await createTwoEnrolments();
    const document = await readBody(generate({ enrolmentId: spanishEnrolment.id }));
    expect(String(await readLinkedFile(server, admin, document.id))).toContain('Spanish A1');
  });
});

describe('enrolment with a default template', () => {
  test('generates the contract', async () => {
    const { admin } = await createTestSchool(server);
    const template = await createDefaultTemplate(admin);
    const enrolment = await createTestEnrolment(admin);
    await server.runJobs();
    expect(await listItems(admin, '/documents')).toMatchObject([
      { templateId: template.id, enrolmentId: enrolment.id },
    ]);
  });

  test('stands when the contract is blocked, and a task lists the fields', async () => {
    const { admin } = await createTestSchool(server);
    await createDefaultTemplate(admin, createHtmlFile('{{student.docId}}'));
    const { status, studentId } = await createTestEnrolment(admin);
    expect(status).toBe('active');
    expect(await listItems(admin, '/tasks')).toMatchObject([{ studentId, note: "Missing: student's ID" }]);
  });

  test('generating the blocked contract later completes its task', async () => {
    const { admin } = await createTestSchool(server);
    const template = await createDefaultTemplate(admin, createHtmlFile('{{student.docId}}'));
    const { studentId } = await createTestEnrolment(admin);
    await readBody(admin.patch(`/people/${studentId}`, { docId: '123' }));
    await readBody(admin.post('/documents', { templateId: template.id, studentId }));
    expect(await listItems(admin, '/tasks')).toMatchObject([{ done: true }]);
  });
});

import { describe, expect, test } from 'vitest';
import { issueContract } from '../../src/modules/documents/contracts/defaultContractService.js';
import { createTestEnrolment } from '../factories/classes.js';
import {
  createDefaultTemplate,
  createHtmlFile,
  createPdfFile,
  createTestDocument,
  uploadTestFile,
} from '../factories/documents.js';
import { createTestInvoice } from '../factories/finance.js';
import { createTestStudent } from '../factories/people.js';
import { createTestSchool } from '../factories/users.js';
import { interceptNextTask } from '../support/interceptNextTask.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const htmlFile = createHtmlFile('{{student.fullName}}');
const pdfFile = await createPdfFile();

async function createScenario() {
  const { unit, admin } = await createTestSchool(server);
  const { id: studentId } = await createTestStudent(admin, { docId: '123' });
  const { id: templateId } = await createDefaultTemplate(admin, createHtmlFile('{{student.docId}}'));
  const listItems = async (path: string) => (await readBody(admin.get(path))).items;
  async function anonymizeStudent() {
    // A student without a record would be deleted, not archived.
    await createTestInvoice(admin, studentId);
    await readBody(admin.delete(`/people/${studentId}`));
    await readBody(admin.post(`/people/${studentId}/anonymize`, {}));
  }
  return { unit, admin, studentId, templateId, listItems, anonymizeStudent };
}

test.each([
  ['createTemplate', ({ admin }) => uploadTestFile(admin, '/templates', htmlFile)],
  ['createStarterTemplate', ({ admin }) => admin.post('/templates/starter', {})],
  [
    'replaceTemplateFile',
    ({ admin, templateId }) => uploadTestFile(admin, `/templates/${templateId}/file`, htmlFile),
  ],
  [
    'generateDocument',
    ({ admin, templateId, studentId }) => admin.post('/documents', { templateId, studentId }),
  ],
  ['attachSignedCopy', ({ admin }, id) => uploadTestFile(admin, `/documents/${id}/signed-copies`, pdfFile)],
])('%s has no open transaction while its subprocess works', async (_operationId, sendRequest) => {
  const scenario = await createScenario();
  const document = await createTestDocument(scenario.admin, scenario.studentId);
  let transactionCount;
  interceptNextTask(async () => {
    const result = await server.pool.query(
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND state = 'idle in transaction'",
    );
    transactionCount = result.rowCount;
  });
  await readBody(sendRequest(scenario, document.id));
  expect(transactionCount).toBe(0);
});

describe('generateDocument', () => {
  test('returns 409 person_anonymized for a student anonymized during the rendering', async () => {
    const { admin, templateId, studentId, anonymizeStudent } = await createScenario();
    interceptNextTask(anonymizeStudent);
    const { status, body } = await admin.post('/documents', { templateId, studentId });
    expect([status, body.code]).toEqual([409, 'person_anonymized']);
  });

  test('returns the stored document for a repeated key, after the template was archived', async () => {
    const { admin, templateId, studentId } = await createScenario();
    const generateDocument = () =>
      readBody(admin.post('/documents', { templateId, studentId }).set('Idempotency-Key', 'contract'));
    const { id } = await generateDocument();
    await readBody(admin.patch(`/templates/${templateId}`, { archived: true }));
    expect(await generateDocument()).toMatchObject({ id });
  });
});

describe("an enrolment's contract", () => {
  test('is not rendered by the request', async () => {
    const { admin, studentId, listItems } = await createScenario();
    await createTestEnrolment(admin, { studentId });
    expect(await listItems('/documents')).toEqual([]);
  });

  test('is stored once when its job runs twice', async () => {
    const { unit, admin, studentId, listItems } = await createScenario();
    const { id: enrolmentId } = await createTestEnrolment(admin, { studentId });
    const payload = { unitId: unit.id, enrolmentId, documentId: crypto.randomUUID() };
    await issueContract(server.createContext(), payload);
    await issueContract(server.createContext(), payload);
    expect(await listItems('/documents')).toHaveLength(1);
  });

  test('is not stored for a student anonymized during the rendering', async () => {
    const { unit, admin, studentId, listItems, anonymizeStudent } = await createScenario();
    const { id: enrolmentId } = await createTestEnrolment(admin, { studentId });
    interceptNextTask(anonymizeStudent);
    await issueContract(server.createContext(), {
      unitId: unit.id,
      enrolmentId,
      documentId: crypto.randomUUID(),
    });
    expect(await listItems('/documents')).toEqual([]);
  });

  test('becomes a task when a field is cleared before its job runs', async () => {
    const { admin, studentId, listItems } = await createScenario();
    await createTestEnrolment(admin, { studentId });
    await readBody(admin.patch(`/people/${studentId}`, { docId: null }));
    await server.runJobs();
    expect(await listItems('/tasks')).toMatchObject([{ note: "Missing: student's ID" }]);
  });
});

import { describe, expect, test } from 'vitest';
import {
  createDefaultTemplate,
  createHtmlFile,
  createTestDocument,
  createTestTemplate,
  readLinkedFile,
  uploadTestFile,
} from '../factories/documents.js';
import { createTestStudent } from '../factories/people.js';
import { createTestSchool, createTestUnit, loginAsRole } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function createPublishedTemplate() {
  const franchisor = await loginAsRole(server, (await createTestUnit(server)).id, 'franchisor');
  const { admin } = await createTestSchool(server, { parentUnitId: franchisor.user.unitId });
  const path = `/templates/${(await createTestTemplate(franchisor)).id}`;
  const template = await readBody(franchisor.patch(path, { published: true }));
  return { franchisor, admin, template, path };
}

describe('replacing the file', () => {
  test('updates the tags', async () => {
    const { admin } = await createTestSchool(server);
    const { id } = await createTestTemplate(admin);
    const template = await readBody(
      uploadTestFile(admin, `/templates/${id}/file`, createHtmlFile('{{today}}')),
    );
    expect(template.tags).toEqual(['today']);
  });

  test('keeps the previous file when the new one is refused', async () => {
    const { admin } = await createTestSchool(server);
    const { id } = await createTestTemplate(admin, createHtmlFile('{{today}}'));
    await uploadTestFile(admin, `/templates/${id}/file`, createHtmlFile('{{today')).expect(400);
    expect((await admin.get(`/templates/${id}/file`)).text).toBe('{{today}}');
  });

  test('does not change a generated document', async () => {
    const { admin } = await createTestSchool(server);
    const document = await createTestDocument(admin, (await createTestStudent(admin)).id);
    const expectedContent = await readLinkedFile(server, admin, document.id);
    await readBody(
      uploadTestFile(admin, `/templates/${document.templateId}/file`, createHtmlFile('{{today}}')),
    );
    expect(await readLinkedFile(server, admin, document.id)).toEqual(expectedContent);
  });
});

test('a new default replaces the previous one', async () => {
  const { admin } = await createTestSchool(server);
  const previous = await createDefaultTemplate(admin);
  await createDefaultTemplate(admin);
  expect((await readBody(admin.get(`/templates/${previous.id}`))).isDefault).toBe(false);
});

describe('an archived template', () => {
  test('stops being the default', async () => {
    const { admin } = await createTestSchool(server);
    const { id } = await createDefaultTemplate(admin);
    expect((await readBody(admin.patch(`/templates/${id}`, { archived: true }))).isDefault).toBe(false);
  });

  test('generates no document', async () => {
    const { admin } = await createTestSchool(server);
    const { id } = await createTestTemplate(admin);
    await readBody(admin.patch(`/templates/${id}`, { archived: true }));
    const response = await admin.post('/documents', {
      templateId: id,
      studentId: (await createTestStudent(admin)).id,
    });
    expect(response.body.code).toBe('template_archived');
  });
});

describe('a published template', () => {
  test("generates a document for another unit's student", async () => {
    const { admin, template } = await createPublishedTemplate();
    const student = await createTestStudent(admin);
    const response = await admin.post('/documents', { templateId: template.id, studentId: student.id });
    expect(response.status).toBe(201);
  });

  test("can be another unit's default", async () => {
    const { admin, path } = await createPublishedTemplate();
    expect((await readBody(admin.patch(path, { isDefault: true }))).isDefault).toBe(true);
  });

  test('cannot be changed by an admin', async () => {
    const { admin, path } = await createPublishedTemplate();
    const renameResponse = await admin.patch(path, { name: 'Ours' });
    const replaceResponse = await uploadTestFile(admin, `${path}/file`, createHtmlFile('{{today}}'));
    expect([renameResponse.status, replaceResponse.status]).toEqual([403, 403]);
  });

  test('leaves the other units when it is unpublished', async () => {
    const { franchisor, admin, path } = await createPublishedTemplate();
    await readBody(franchisor.patch(path, { published: false }));
    expect((await admin.get(path)).status).toBe(404);
  });
});

test('an admin cannot publish a template', async () => {
  const { admin } = await createTestSchool(server);
  const { id } = await createTestTemplate(admin);
  expect((await admin.patch(`/templates/${id}`, { published: true })).status).toBe(403);
});

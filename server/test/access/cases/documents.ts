import {
  attachTestDocument,
  createHtmlFile,
  createJpegFile,
  createPdfFile,
  createTestDocument,
  createTestTemplate,
  uploadTestFile,
} from '../../factories/documents.js';
import { readBody } from '../../support/testClient.js';
import type { AccessCases } from '../accessFixture.js';

const file = createHtmlFile('<p>{{today}}</p>');
const signer = { fullName: 'Paula Carvalho' };

async function requestTemplate({ admin }) {
  return { params: { id: (await createTestTemplate(admin)).id } };
}

async function requestDocument({ admin, studentPerson }) {
  return { params: { id: (await createTestDocument(admin, studentPerson.id)).id } };
}

async function requestAttachment({ admin, studentPerson }, attachedFile = createJpegFile()) {
  const { id } = await readBody(
    attachTestDocument(admin, studentPerson.id, attachedFile, { isShared: 'true' }),
  );
  return { params: { id } };
}

export const accessCases: AccessCases = {
  listTemplates: async ({ admin }) => ({ privateIds: [(await createTestTemplate(admin)).id] }),
  createTemplate: ({ unit }) => ({ file, privateIds: [unit.id] }),
  createStarterTemplate: ({ unit }) => ({ privateIds: [unit.id] }),
  listMergeTags: () => ({ sharedWith: 'network' }),
  getTemplate: requestTemplate,
  previewTemplate: requestTemplate,
  downloadTemplateFile: requestTemplate,
  updateTemplate: async (owners) => ({ ...(await requestTemplate(owners)), body: { isDefault: true } }),
  replaceTemplateFile: async (owners) => ({ ...(await requestTemplate(owners)), file }),
  listDocuments: async ({ admin, studentPerson }) => ({
    query: { studentId: studentPerson.id },
    privateIds: [(await createTestDocument(admin, studentPerson.id)).id],
  }),
  generateDocument: async ({ admin, studentPerson }) => ({
    body: { templateId: (await createTestTemplate(admin)).id, studentId: studentPerson.id },
  }),
  previewContract: async ({ admin, studentPerson }) => ({
    body: { templateId: (await createTestTemplate(admin)).id, studentId: studentPerson.id },
  }),
  createAttachment: ({ studentPerson }) => ({
    params: { id: studentPerson.id },
    file: createJpegFile(),
    body: { name: 'ID card', isShared: 'true' },
  }),
  updateAttachment: async (owners) => ({ ...(await requestAttachment(owners)), body: { name: 'ID card' } }),
  listDocumentPages: async (owners) => requestAttachment(owners, await createPdfFile()),
  acceptContract: async (owners) => ({ ...(await requestDocument(owners)), body: signer }),
  voidContract: async (owners) => ({ ...(await requestDocument(owners)), body: { reason: 'Wrong price' } }),
  remindContractPayer: requestDocument,
  createAcceptanceLink: requestDocument,
  revokeAcceptanceLinks: requestDocument,
  downloadAcceptanceRecord: async (owners) => {
    const request = await requestDocument(owners);
    await readBody(owners.admin.post(`/documents/${request.params.id}/accept`, signer));
    return request;
  },
  getDocument: requestDocument,
  getDocumentLink: requestDocument,
  attachSignedCopy: async (owners) => ({ ...(await requestDocument(owners)), file: await createPdfFile() }),
  deleteSignedCopy: async (owners) => {
    const path = `/documents/${(await requestDocument(owners)).params.id}/signed-copies`;
    return { params: { id: (await readBody(uploadTestFile(owners.admin, path, await createPdfFile()))).id } };
  },
};

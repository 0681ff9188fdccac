import { createTestAttachment, openTestReplyWindow } from '../../factories/conversations.js';
import { createJpegFile } from '../../factories/documents.js';
import { readBody } from '../../support/testClient.js';
import type { AccessCases } from '../accessFixture.js';

async function createConversationRequest({ admin, studentPerson }) {
  await openTestReplyWindow(admin, studentPerson.guardianId);
  return { params: { id: studentPerson.guardianId } };
}

export const accessCases: AccessCases = {
  listConversations: async (owners) => ({
    privateIds: [(await createConversationRequest(owners)).params.id],
  }),
  async getInboxCounts({ admin, studentPerson }) {
    await readBody(admin.post(`/conversations/${studentPerson.guardianId}/messages`, { text: 'Hello' }));
    return { privateIds: ['"badgeCount":1'] };
  },
  listContacts: ({ studentPerson }) => ({ privateIds: [studentPerson.id, studentPerson.guardianId] }),
  getConversation: createConversationRequest,
  markConversationRead: createConversationRequest,
  markConversationHandled: createConversationRequest,
  listConversationMessages: createConversationRequest,
  sendConversationMessage: async (owners) => ({
    ...(await createConversationRequest(owners)),
    body: { text: 'Hello' },
  }),
  sendConversationAttachment: async (owners) => ({
    ...(await createConversationRequest(owners)),
    file: createJpegFile(),
  }),
  getConversationMessageFile: async ({ guardian, studentPerson }) => ({
    params: { id: (await createTestAttachment(guardian, studentPerson.guardianId)).id },
  }),
};

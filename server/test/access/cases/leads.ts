import { createTestFaqEntry, createTestLead, createTestLearner } from '../../factories/leads.js';
import { openTestReplyWindow } from '../../factories/conversations.js';
import { createTestGuest, getUpcomingTestLesson } from '../../factories/trials.js';
import { readBody } from '../../support/testClient.js';
import type { AccessCases } from '../accessFixture.js';

const faqEntryBody = { question: 'Is there parking?', answer: 'Yes.' };

async function createLeadParams(admin) {
  return { id: (await createTestLead(admin)).id };
}

export const accessCases: AccessCases = {
  listLeads: async ({ admin }) => ({ privateIds: [(await createTestLead(admin)).id] }),
  async countLeads({ admin }) {
    await createTestLead(admin, { stage: 'proposal' });
    return { privateIds: ['proposal'] };
  },
  createLead: ({ unit }) => ({ body: { name: 'Yuki Mori' }, privateIds: [unit.id] }),
  getLead: async ({ admin }) => ({ params: await createLeadParams(admin) }),
  updateLead: async ({ admin }) => ({ params: await createLeadParams(admin), body: { stage: 'trial' } }),
  deleteLead: async ({ admin }) => ({ params: await createLeadParams(admin) }),
  convertLead: async ({ admin }) => ({ params: await createLeadParams(admin) }),
  addLeadLearner: async ({ admin }) => ({
    params: await createLeadParams(admin),
    body: { name: 'Yuki Mori', age: 9, level: 'A1' },
  }),
  updateLeadLearner: async ({ admin }) => ({
    params: { id: (await createTestLearner(admin)).id },
    body: { level: 'A2' },
  }),
  deleteLeadLearner: async ({ admin }) => ({ params: { id: (await createTestLearner(admin)).id } }),
  listLeadTrials: async ({ admin }) => ({ params: { id: (await createTestGuest(admin)).leadId } }),
  listGuestLessons: async ({ admin }) => ({ privateIds: [(await getUpcomingTestLesson(admin)).id] }),
  moveGuest: async ({ admin }) => ({
    params: { id: (await createTestGuest(admin)).id },
    body: { lessonId: (await getUpcomingTestLesson(admin)).id },
  }),
  cancelGuest: async ({ admin }) => ({ params: { id: (await createTestGuest(admin)).id } }),
  listInteractions: async ({ admin }) => ({ params: await createLeadParams(admin) }),
  logInteraction: async ({ admin }) => ({
    params: await createLeadParams(admin),
    body: { channel: 'call', text: 'No answer' },
  }),
  async sendLeadReply({ server, unit, admin }) {
    const { database } = server;
    const params = await createLeadParams(admin);
    await database
      .updateTable('units')
      .set({ whatsappPhoneNumberId: unit.id })
      .where('id', '=', unit.id)
      .execute();
    await openTestReplyWindow(admin, params.id);
    return { params, body: { text: 'Hello!' } };
  },
  listFaqEntries: async ({ admin }) => ({ privateIds: [(await createTestFaqEntry(admin)).id] }),
  createFaqEntry: () => ({ body: faqEntryBody, sharedWith: 'network' }),
  updateFaqEntry: async ({ admin }) => ({
    params: { id: (await createTestFaqEntry(admin)).id },
    body: faqEntryBody,
  }),
  patchFaqEntry: async ({ admin }) => ({
    params: { id: (await createTestFaqEntry(admin)).id },
    body: faqEntryBody,
  }),
  deleteFaqEntry: async ({ admin }) => ({ params: { id: (await createTestFaqEntry(admin)).id } }),
  async getAssistantUsage({ admin }) {
    await readBody(admin.patch('/settings', { dailyModelCallLimit: 98_765 }));
    return { privateIds: ['98765'] };
  },
  async previewAssistantAnswer({ admin }) {
    const { question, answer } = await createTestFaqEntry(admin);
    return { body: { question }, privateIds: [answer] };
  },
};

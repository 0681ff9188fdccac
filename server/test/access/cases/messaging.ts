import { createTestInvoice } from '../../factories/finance.js';
import { readBody } from '../../support/testClient.js';
import type { AccessCases } from '../accessFixture.js';

async function createDebtorRequest({ admin, studentPerson }) {
  await createTestInvoice(admin, studentPerson.id, { firstDueDate: '2027-03-01' });
  return { params: { id: studentPerson.id } };
}

/** The student's guardian has no phone, so the reminder is not sent. */
async function createFailedMessageParams(owners) {
  const { params } = await createDebtorRequest(owners);
  return { id: (await readBody(owners.admin.post(`/students/${params.id}/reminders`))).id };
}

export const accessCases: AccessCases = {
  resendMessage: async (owners) => ({ params: await createFailedMessageParams(owners) }),
  updateMessage: async (owners) => ({
    params: await createFailedMessageParams(owners),
    body: { isDismissed: true },
  }),
  async resendFailedMessages(owners) {
    await createFailedMessageParams(owners);
    return { privateIds: ['"messageCount":1'] };
  },
  async listMessages(owners) {
    const { params } = await createDebtorRequest(owners);
    const message = await readBody(owners.admin.post(`/students/${params.id}/reminders`));
    return { privateIds: [message.id] };
  },
  getWhatsAppConnection: ({ unit }) => ({ privateIds: [unit.id] }),
  async getReminderTemplates({ admin, unit }) {
    await readBody(admin.patch('/settings', { messageTemplate: unit.id }));
    return { privateIds: [unit.id] };
  },
  async listWhatsAppTemplates({ admin, unit }) {
    await readBody(admin.patch('/settings', { messageTemplate: unit.id }));
    return { privateIds: [unit.id] };
  },
  async previewReminderTemplate({ franchisor, unit }) {
    await readBody(franchisor.patch(`/units/${unit.id}`, { name: unit.id }));
    return { body: { template: 'Hello from all of us at {{unit.name}}!' }, privateIds: [unit.id] };
  },
  previewReminder: createDebtorRequest,
  sendReminder: createDebtorRequest,
};

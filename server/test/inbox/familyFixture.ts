import { createTestInvoice } from '../factories/finance.js';
import { createTestStudent } from '../factories/people.js';
import { loginAsRole } from '../factories/users.js';
import { createWhatsAppSchool, SENDER_PHONE } from '../factories/whatsApp.js';
import { readBody } from '../support/testClient.js';
import type { TestServer } from '../support/testServer.js';

/** Paula, who has an account and writes from SENDER_PHONE, and her children Bruno and Clara. */
export async function createFamily(server: TestServer) {
  const school = await createWhatsAppSchool(server);
  const { admin, unit, listItems } = school;
  const bruno = await createTestStudent(admin, {
    fullName: 'Bruno Carvalho',
    guardian: { fullName: 'Paula Carvalho', phone: SENDER_PHONE },
  });
  const clara = await createTestStudent(admin, { fullName: 'Clara Carvalho', guardian: bruno.guardian });
  const { guardianId } = bruno;
  const path = `/conversations/${guardianId}`;

  async function sendReminder(student) {
    await createTestInvoice(admin, student.id, { firstDueDate: '2027-03-01' });
    const reminder = await readBody(admin.post(`/students/${student.id}/reminders`));
    await server.runJobs();
    return reminder;
  }

  async function sendMessage(sender, text: string) {
    const message = await readBody(sender.post(`${path}/messages`, { text }));
    await server.runJobs();
    return message;
  }

  return {
    ...school,
    bruno,
    clara,
    guardianId,
    path,
    guardian: await loginAsRole(server, unit.id, 'guardian', { guardianId }),
    sendReminder,
    sendMessage,
    getConversation: () => readBody(admin.get(path)),
    listMessages: () => listItems(`${path}/messages`),
  };
}

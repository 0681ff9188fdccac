import { expect, test } from 'vitest';
import { saveTestMarks } from '../factories/attendance.js';
import { createTestEnrolment, getTestLesson } from '../factories/classes.js';
import { whatsAppEnvironment } from '../factories/whatsApp.js';
import { createSenderFamily } from '../selfService/selfServiceFixture.js';
import { findTablesContaining } from '../support/findTablesContaining.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer({ environment: whatsAppEnvironment });

/** The guardian stays after the anonymization, because she also has Bruno. */
async function createSiblingToErase(firstName: string) {
  const family = await createSenderFamily(server);
  const { admin, classId } = family;
  const { id } = await family.createSibling({ fullName: `${firstName} Carvalho` });
  await createTestEnrolment(admin, { classId, studentId: id, startDate: '2027-02-01' });
  async function anonymizeSibling() {
    await readBody(admin.post(`/people/${id}/archive`));
    await readBody(admin.post(`/people/${id}/anonymize`));
  }
  return { ...family, siblingId: id, anonymizeSibling };
}

test("anonymizing a student removes their first name from a notification's WhatsApp copy", async () => {
  const { admin, classId, siblingId, anonymizeSibling } = await createSiblingToErase('Zuleica');
  const lesson = await getTestLesson(admin, classId, '2027-03-10');
  server.adapters.clock.setTime('2027-03-10T21:05:00Z');
  await saveTestMarks(admin, lesson.id, { [siblingId]: 'absent' });
  server.adapters.clock.setTime('2027-03-10T21:30:00Z');
  await server.runJobs();
  expect(await findTablesContaining(server, 'Zuleica')).toContain('outbound_messages');
  await anonymizeSibling();
  expect(await findTablesContaining(server, 'Zuleica')).toEqual([]);
});

test('anonymizing a student removes their name from the rows of a self-service list', async () => {
  const { receiveMessage, anonymizeSibling } = await createSiblingToErase('Quiteria');
  await receiveMessage('absence');
  expect(await findTablesContaining(server, 'Quiteria')).toContain('outbound_messages');
  await anonymizeSibling();
  expect(await findTablesContaining(server, 'Quiteria')).toEqual([]);
});

test('anonymizing a student keeps the answers that do not name them', async () => {
  const { student, receiveMessage, listItems, anonymizeSibling } = await createSiblingToErase('Filomena');
  await receiveMessage('menu');
  await anonymizeSibling();
  expect(await listItems(`/conversations/${student.guardianId}/messages`)).toMatchObject([
    { sender: 'automatic' },
    { sender: 'contact' },
  ]);
});

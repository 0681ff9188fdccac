import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { deliverAnnouncement } from '../../src/modules/announcements/deliveryService.js';
import { createTestClass, createTestEnrolment } from '../factories/classes.js';
import { uploadTestFile } from '../factories/documents.js';
import {
  createNotifiedClass,
  createTestAnnouncement,
  listTestNotifications,
} from '../factories/notifications.js';
import { createTestStudent, testPhoto } from '../factories/people.js';
import { createTestNetwork, createTestSchool } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function getDelivery(user, id) {
  return (await readBody(user.get(`/announcements/${id}`))).delivery;
}

async function insertStudents(unitId, studentCount) {
  await server.pool.query(
    `insert into people (unit_id, kind, full_name) select $1, 'student', 'Student ' || index from generate_series(1, $2) as index`,
    [unitId, studentCount],
  );
}

describe('to a class', () => {
  test("a teacher's announcement is one notification with its text", async () => {
    const { teacher, guardian, classId } = await createNotifiedClass(server);
    const { id } = await createTestAnnouncement(teacher, { classId });
    expect(await listTestNotifications(guardian)).toMatchObject([
      { title: 'English B1', text: 'Bring a dictionary.', recordType: 'announcement', recordId: id },
    ]);
  });

  test('a teacher cannot write to the unit', async () => {
    const { teacher } = await createNotifiedClass(server);
    expect((await teacher.post('/announcements', { text: 'Hello' })).status).toBe(403);
  });

  test('a class without students returns 409 audience_empty', async () => {
    const { admin } = await createTestSchool(server);
    const response = await admin.post('/announcements', {
      classId: (await createTestClass(admin)).id,
      text: 'Hello',
    });
    expect([response.status, response.text]).toEqual([409, expect.stringContaining('audience_empty')]);
  });

  test('the preview counts each recipient once, and lists the unreached student first', async () => {
    const { admin, teacher, classId, bruno, clara } = await createNotifiedClass(server);
    const { id: studentId } = await createTestStudent(admin, { fullName: 'Zeca Lima' });
    await createTestEnrolment(admin, { classId, studentId });
    const reach = { hasApp: true, hasWhatsApp: false, hasEmail: true };
    expect(await readBody(teacher.post('/announcements/preview', { classId }))).toEqual({
      studentCount: 3,
      recipientCount: 2,
      appCount: 1,
      whatsAppCount: 0,
      emailCount: 1,
      unreachedStudentCount: 1,
      students: [
        { id: studentId, fullName: 'Zeca Lima', hasApp: false, hasWhatsApp: false, hasEmail: false },
        { id: bruno.id, fullName: 'Bruno Carvalho', ...reach },
        { id: clara.id, fullName: 'Clara Carvalho', ...reach },
      ],
    });
  });

  test('opening it raises readCount and marks the students', async () => {
    const { teacher, guardian, classId } = await createNotifiedClass(server);
    const { id } = await createTestAnnouncement(teacher, { classId });
    await readBody(guardian.post('/notifications/read', { recordId: id }));
    expect(await getDelivery(teacher, id)).toEqual({ progress: 1, recipientCount: 1, readCount: 1 });
    expect((await readBody(teacher.get(`/announcements/${id}/students`))).items).toMatchObject([
      { isRead: true },
      { isRead: true },
    ]);
  });

  test('a recipient downloads the attachment of a text of 2,000 accented characters', async () => {
    const { teacher, guardian, classId } = await createNotifiedClass(server);
    const upload = uploadTestFile(teacher, '/announcements/with-attachment', testPhoto);
    const { id } = await readBody(upload.field({ classId, text: 'ã'.repeat(2000) }));
    expect((await guardian.get(`/announcements/${id}/attachment`)).body).toEqual(testPhoto.content);
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('sendsCopies %s sends %i emails', async (sendsCopies, expectedCount) => {
    const { teacher, guardian, classId } = await createNotifiedClass(server);
    await createTestAnnouncement(teacher, { classId, sendsCopies });
    await server.runJobs();
    expect(server.adapters.mailSender.getMessagesTo(guardian.user.email)).toHaveLength(expectedCount);
  });

  test('a WhatsApp copy has the text on one line', async () => {
    const { admin, classId } = await createNotifiedClass(server, { whatsappPhoneNumberId: randomUUID() });
    await readBody(admin.patch('/notification-settings', { topic: 'announcement', channel: 'whatsapp' }));
    await createTestAnnouncement(admin, { classId, text: 'Bring:\n\n\ta pen' });
    await server.runJobs();
    expect(server.adapters.whatsAppSender.acceptedMessages[0].content.parameters.at(-1)).toBe('Bring: a pen');
  });

  test('deleting it removes the notifications', async () => {
    const { teacher, guardian, classId } = await createNotifiedClass(server);
    const { id } = await createTestAnnouncement(teacher, { classId });
    await readBody(teacher.delete(`/announcements/${id}`));
    expect(await listTestNotifications(guardian)).toEqual([]);
  });

  test("a teacher cannot delete the office's announcement", async () => {
    const { admin, teacher, classId } = await createNotifiedClass(server);
    const { id } = await createTestAnnouncement(admin, { classId });
    expect((await teacher.delete(`/announcements/${id}`)).status).toBe(403);
  });
});

describe('to a unit or the network', () => {
  test('one job notifies one batch and reports the progress', async () => {
    const { unit, admin } = await createTestSchool(server);
    await insertStudents(unit.id, 1000);
    const { id } = await createTestAnnouncement(admin, { sendsCopies: false });
    await deliverAnnouncement(server.createContext(), { announcementId: id });
    expect(await getDelivery(admin, id)).toEqual({ progress: 0.25, recipientCount: 250, readCount: 0 });
  });

  test('concurrent and repeated jobs notify each recipient once', async () => {
    const { unit, admin } = await createTestSchool(server);
    await insertStudents(unit.id, 600);
    const { id } = await createTestAnnouncement(admin, { sendsCopies: false });
    await Promise.all([1, 2].map(() => deliverAnnouncement(server.createContext(), { announcementId: id })));
    await server.runJobs();
    expect(await getDelivery(admin, id)).toEqual({ progress: 1, recipientCount: 600, readCount: 0 });
  });

  test("a franchisor's announcement reaches every unit, whose staff count their own recipients", async () => {
    const { franchisor } = await createTestNetwork(server);
    const schools = [
      await createNotifiedClass(server, { parentUnitId: franchisor.user.unitId }),
      await createNotifiedClass(server, { parentUnitId: franchisor.user.unitId }),
    ];
    const { id } = await createTestAnnouncement(franchisor, { sendsCopies: false });
    await server.runJobs();
    for (const { admin, guardian } of schools) {
      expect(await listTestNotifications(guardian)).toMatchObject([{ title: 'Head office', recordId: id }]);
      expect(await getDelivery(admin, id)).toMatchObject({ progress: 1, recipientCount: 1 });
    }
  });
});

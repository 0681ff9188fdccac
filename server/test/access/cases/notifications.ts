import { createTestClass, createTestEnrolment } from '../../factories/classes.js';
import { uploadTestFile } from '../../factories/documents.js';
import { createTestAnnouncement, listTestNotifications } from '../../factories/notifications.js';
import { testPhoto } from '../../factories/people.js';
import { readBody } from '../../support/testClient.js';
import type { AccessCases } from '../accessFixture.js';

async function createTaughtClass({ admin, teacherPerson, studentPerson }) {
  const { id: classId } = await createTestClass(admin, { teacherId: teacherPerson.id });
  await createTestEnrolment(admin, { classId, studentId: studentPerson.id });
  return classId;
}

async function createAnnouncementRequest(owners) {
  const classId = await createTaughtClass(owners);
  const upload = uploadTestFile(owners.teacher, '/announcements/with-attachment', testPhoto);
  const { id } = await readBody(upload.field({ classId, text: 'Our class photo.' }));
  return { params: { id } };
}

async function createGuardianNotification(owners) {
  await createTestAnnouncement(owners.admin, { classId: await createTaughtClass(owners) });
  return (await listTestNotifications(owners.guardian))[0];
}

export const accessCases: AccessCases = {
  listNotifications: async (owners) => ({ privateIds: [(await createGuardianNotification(owners)).id] }),
  countUnreadNotifications: () => ({ sharedWith: 'network' }),
  markNotificationsRead: async (owners) => ({
    body: { ids: [(await createGuardianNotification(owners)).id] },
    sharedWith: 'network',
  }),
  getNotificationPreferences: () => ({ sharedWith: 'network' }),
  updateNotificationPreferences: () => ({
    body: { topic: 'schedule', isEnabled: false },
    sharedWith: 'network',
  }),
  getNotificationSettings: () => ({ sharedWith: 'network' }),
  updateNotificationSettings: () => ({ body: { topic: 'schedule', channel: 'app' }, sharedWith: 'network' }),
  listAnnouncements: async (owners) => ({
    privateIds: [(await createAnnouncementRequest(owners)).params.id],
  }),
  previewAnnouncement: async (owners) => ({ body: { classId: await createTaughtClass(owners) } }),
  createAnnouncement: async (owners) => ({
    body: { classId: await createTaughtClass(owners), text: 'Hello' },
  }),
  createAnnouncementWithAttachment: async (owners) => ({
    body: { classId: await createTaughtClass(owners), text: 'Hello' },
    file: testPhoto,
  }),
  getAnnouncement: createAnnouncementRequest,
  getAnnouncementAttachment: createAnnouncementRequest,
  listAnnouncementStudents: createAnnouncementRequest,
  deleteAnnouncement: createAnnouncementRequest,
};

import { readBody } from '../support/testClient.js';
import { createTestClass, getTestLesson } from './classes.js';
import { createTestLead } from './leads.js';
import type { TestUser } from './users.js';

/** A lesson of a new class, on the Monday after the test clock's day. */
export async function getUpcomingTestLesson(admin: TestUser, classOverrides = {}) {
  return getTestLesson(admin, (await createTestClass(admin, classOverrides)).id, '2027-03-15');
}

export function bookTestTrial(admin: TestUser, lessonId: string, leadId: string) {
  return readBody(admin.post(`/lessons/${lessonId}/guests`, { leadId }));
}

/** Books a new lead into the lesson, or into one of a new class. */
export async function createTestGuest(admin: TestUser, lessonId?: string, leadOverrides = {}) {
  const lead = await createTestLead(admin, leadOverrides);
  return bookTestTrial(admin, lessonId ?? (await getUpcomingTestLesson(admin)).id, lead.id);
}

export function saveTestGuestMark(
  user: TestUser,
  { id: guestId, lessonId }: { id: string; lessonId: string },
  mark: string | null,
  updatedAt = '2027-03-10T14:00:00.000Z',
) {
  return readBody(
    user.put(`/lessons/${lessonId}/attendance`, { guestMarks: [{ guestId, mark, updatedAt }] }),
  );
}

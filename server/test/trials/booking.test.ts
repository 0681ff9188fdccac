import { describe, expect, test } from 'vitest';
import { createTestEnrolment, getTestLesson } from '../factories/classes.js';
import { createTestLead } from '../factories/leads.js';
import {
  bookTestTrial,
  createTestGuest,
  getUpcomingTestLesson,
  saveTestGuestMark,
} from '../factories/trials.js';
import { createTestSchool } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function createBookingFixture(classOverrides = {}) {
  const { admin } = await createTestSchool(server);
  const lesson = await getUpcomingTestLesson(admin, classOverrides);
  return {
    admin,
    lesson,
    requestBooking: async (lessonId = lesson.id) =>
      admin.post(`/lessons/${lessonId}/guests`, { leadId: (await createTestLead(admin)).id }),
    getStage: async (leadId) => (await readBody(admin.get(`/leads/${leadId}`))).stage,
    listGuests: async (lessonId = lesson.id) =>
      (await readBody(admin.get(`/lessons/${lessonId}/attendance`))).guests,
    listLessonDates: async (query = '') =>
      (await readBody(admin.get(`/guest-lessons?limit=3${query}`))).items.map(({ date }) => date),
  };
}

describe('bookGuest', () => {
  test('makes a lead without learners its own learner', async () => {
    const { admin, lesson, listGuests } = await createBookingFixture();
    await createTestGuest(admin, lesson.id, { name: 'Yuki Mori' });
    expect(await listGuests()).toMatchObject([{ fullName: 'Yuki Mori', kind: 'trial', mark: null }]);
  });

  test('books the learner of learnerId', async () => {
    const { admin, lesson, listGuests } = await createBookingFixture();
    const lead = await createTestLead(admin, { learners: [{ name: 'Yuki' }, { name: 'Ken', age: 13 }] });
    const body = { leadId: lead.id, learnerId: lead.learners[1].id };
    await readBody(admin.post(`/lessons/${lesson.id}/guests`, body));
    expect(await listGuests()).toMatchObject([{ fullName: 'Ken', age: 13 }]);
  });

  test("returns 404 for another lead's learner", async () => {
    const { admin, lesson } = await createBookingFixture();
    const { learners } = await createTestLead(admin, { learners: [{ name: 'Yuki' }] });
    const body = { leadId: (await createTestLead(admin)).id, learnerId: learners[0].id };
    expect((await admin.post(`/lessons/${lesson.id}/guests`, body)).status).toBe(404);
  });

  test.each([
    ['new', 'trial'],
    ['lost', 'trial'],
    ['won', 'won'],
  ])('leaves a lead that was %s in %s', async (stage, expectedStage) => {
    const { admin, lesson, getStage } = await createBookingFixture();
    const { leadId } = await createTestGuest(admin, lesson.id, { stage });
    expect(await getStage(leadId)).toBe(expectedStage);
  });

  test("does not change the class's seats", async () => {
    const { admin, lesson } = await createBookingFixture();
    await createTestGuest(admin, lesson.id);
    const schoolClass = await readBody(admin.get(`/classes/${lesson.classId}`));
    expect(schoolClass).toMatchObject({ studentCount: 0, freeSeatCount: 12 });
  });

  test('returns 409 for a second booking of the same lesson', async () => {
    const { admin, lesson } = await createBookingFixture();
    const { leadId } = await createTestGuest(admin, lesson.id);
    const response = await admin.post(`/lessons/${lesson.id}/guests`, { leadId });
    expect(response.body.code).toBe('guest_already_booked');
  });

  test('returns class_full when students have every seat', async () => {
    const { admin, lesson, requestBooking } = await createBookingFixture({ capacity: 1 });
    await createTestEnrolment(admin, { classId: lesson.classId });
    expect((await requestBooking()).body.code).toBe('class_full');
  });

  test('gives the last seat to one of five concurrent requests', async () => {
    const { requestBooking } = await createBookingFixture({ capacity: 1 });
    const responses = await Promise.all(Array.from({ length: 5 }, () => requestBooking()));
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409, 409]);
  });

  test('returns 409 for a cancelled lesson', async () => {
    const { admin, lesson, requestBooking } = await createBookingFixture();
    await readBody(admin.post(`/lessons/${lesson.id}/cancel`, {}));
    expect((await requestBooking()).body.code).toBe('lesson_not_bookable');
  });

  test("returns 409 for an earlier day's lesson", async () => {
    const { admin, lesson, requestBooking } = await createBookingFixture();
    const pastLesson = await getTestLesson(admin, lesson.classId, '2027-03-08');
    expect((await requestBooking(pastLesson.id)).body.code).toBe('lesson_not_bookable');
  });
});

test('moveGuest takes the guest to the other roster', async () => {
  const { admin, lesson, listGuests } = await createBookingFixture();
  const guest = await createTestGuest(admin, lesson.id);
  const nextLesson = await getTestLesson(admin, lesson.classId, '2027-03-17');
  await readBody(admin.patch(`/guests/${guest.id}`, { lessonId: nextLesson.id }));
  expect([await listGuests(), await listGuests(nextLesson.id)]).toMatchObject([[], [{ guestId: guest.id }]]);
});

describe('cancelGuest', () => {
  test('returns a lead with no other trial to contacted', async () => {
    const { admin, lesson, getStage } = await createBookingFixture();
    const guest = await createTestGuest(admin, lesson.id);
    await readBody(admin.delete(`/guests/${guest.id}`));
    expect(await getStage(guest.leadId)).toBe('contacted');
  });

  test('leaves a lead with another trial in trial', async () => {
    const { admin, lesson, getStage } = await createBookingFixture();
    const guest = await createTestGuest(admin, lesson.id);
    await bookTestTrial(admin, (await getUpcomingTestLesson(admin)).id, guest.leadId);
    await readBody(admin.delete(`/guests/${guest.id}`));
    expect(await getStage(guest.leadId)).toBe('trial');
  });

  test('returns 409 once the guest is marked', async () => {
    const { admin, lesson } = await createBookingFixture();
    const guest = await createTestGuest(admin, lesson.id);
    await saveTestGuestMark(admin, guest, 'present');
    expect((await admin.delete(`/guests/${guest.id}`)).body.code).toBe('guest_already_marked');
  });
});

test('a guest who enrols in the class before the trial is no longer its guest', async () => {
  const { admin, lesson, listGuests } = await createBookingFixture();
  const { leadId } = await createTestGuest(admin, lesson.id);
  const { studentId } = await readBody(admin.post(`/leads/${leadId}/convert`, {}));
  await createTestEnrolment(admin, { classId: lesson.classId, studentId });
  expect(await listGuests()).toEqual([]);
});

describe('listGuestLessons', () => {
  test('omits a lesson whose last seat a guest has', async () => {
    const { admin, lesson, listLessonDates } = await createBookingFixture({ capacity: 1 });
    await createTestGuest(admin, lesson.id);
    expect(await listLessonDates()).toEqual(['2027-03-10', '2027-03-17', '2027-03-22']);
  });

  test('filters by level, ignoring case', async () => {
    const { admin, listLessonDates } = await createBookingFixture();
    await getUpcomingTestLesson(admin, { level: 'A1' });
    expect(await listLessonDates('&level=a1')).toEqual(['2027-03-10', '2027-03-15', '2027-03-17']);
  });
});

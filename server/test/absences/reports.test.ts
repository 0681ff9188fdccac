import { describe, expect, test } from 'vitest';
import { getTranscriptItem, saveTestMarks } from '../factories/attendance.js';
import { getTestLesson } from '../factories/classes.js';
import { createMakeUpSchool, reportTestAbsence } from '../factories/makeUps.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

describe('reportAbsence', () => {
  test("shows the family's reason on the roster", async () => {
    const { admin, guardian, studentId, missedLessonId } = await createMakeUpSchool(server);
    await readBody(reportTestAbsence(guardian, studentId, missedLessonId, 'travel'));
    const { students } = await readBody(admin.get(`/lessons/${missedLessonId}/attendance`));
    expect(students).toMatchObject([{ reportedAbsence: { reason: 'travel' } }]);
  });

  test('leaves the lesson an absence in the percentage', async () => {
    const { admin, studentId, missedLessonId } = await createMakeUpSchool(server);
    await saveTestMarks(admin, missedLessonId, { [studentId]: 'absent' });
    expect((await getTranscriptItem(admin, studentId)).attendancePct).toBe(0);
  });

  test.each([
    [6, 'available', '2027-03-24'],
    [7, 'not_earned', null],
    [null, 'not_earned', null],
  ])('6 hours ahead with makeUpNoticeHours %s is %s', async (makeUpNoticeHours, makeUpStatus, expiresOn) => {
    const { admin, guardian, studentId, classId } = await createMakeUpSchool(server);
    await readBody(admin.patch('/settings', { makeUpNoticeHours }));
    const { id: lessonId } = await getTestLesson(admin, classId, '2027-03-10');
    await readBody(reportTestAbsence(guardian, studentId, lessonId));
    const { items } = await readBody(guardian.get('/absences').query({ lessonId }));
    expect(items).toMatchObject([{ makeUpStatus, makeUpExpiresOn: expiresOn }]);
  });

  test('keeps the make-up when the reason changes after the settings did', async () => {
    const { admin, guardian, studentId, missedLessonId, getAbsence } = await createMakeUpSchool(server);
    await readBody(admin.patch('/settings', { makeUpNoticeHours: null }));
    await readBody(reportTestAbsence(guardian, studentId, missedLessonId, 'other'));
    expect((await getAbsence()).makeUpExpiresOn).toBe('2027-03-29');
  });

  test('returns 409 absence_not_reportable for a past lesson', async () => {
    const { admin, guardian, studentId, classId } = await createMakeUpSchool(server);
    const lesson = await getTestLesson(admin, classId, '2027-03-08');
    expect((await reportTestAbsence(guardian, studentId, lesson.id)).body.code).toBe(
      'absence_not_reportable',
    );
  });
});

describe('withdrawAbsenceReport', () => {
  test('cancels the booked make-up', async () => {
    const { guardian, studentId, missedLessonId, bookMakeUp, listHostGuests } =
      await createMakeUpSchool(server);
    await readBody(bookMakeUp(guardian));
    await readBody(guardian.delete(`/students/${studentId}/absences/${missedLessonId}`));
    expect(await listHostGuests()).toEqual([]);
  });
});

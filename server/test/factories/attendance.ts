import { readBody } from '../support/testClient.js';
import type { TestServer } from '../support/testServer.js';
import { createTestClass, createTestEnrolment, listTestLessons } from './classes.js';
import { createTestStudent } from './people.js';
import { createTestSchool, loginAsRole, type TestUser } from './users.js';

export const EARLY_MARK_TIME = '2027-01-01T00:00:00.000Z';

/** Submits attendance. `markByStudentId` maps each studentId to 'present', 'late' or 'absent'. */
export function saveTestMarks(
  user: TestUser,
  lessonId: string,
  markByStudentId: Record<string, string>,
  updatedAt = EARLY_MARK_TIME,
) {
  const marks = Object.entries(markByStudentId).map(([studentId, mark]) => ({ studentId, mark, updatedAt }));
  return readBody(user.put(`/lessons/${lessonId}/attendance`, { marks }));
}

/** Holds one lesson per mark, in order. A null mark holds the lesson with the student unmarked. */
export async function saveTestMarkSeries(
  user: TestUser,
  lessons: { id: string }[],
  studentId: string,
  marks: (string | null)[],
) {
  for (const [index, mark] of marks.entries()) {
    await saveTestMarks(user, lessons[index].id, mark ? { [studentId]: mark } : {});
  }
}

/** Creates a student and enrols them from `startDate`. */
export async function enrolTestStudent(
  admin: TestUser,
  classId: string,
  fullName: string,
  startDate = '2027-02-01',
) {
  const student = await createTestStudent(admin, { fullName });
  const enrolment = await createTestEnrolment(admin, { classId, studentId: student.id, startDate });
  return { ...student, enrolmentId: enrolment.id };
}

/** A new school with one class, its signed-in teacher, and students enrolled since the first lesson. */
export async function createTestClassroom(
  server: TestServer,
  studentNames = ['Ana Ribeiro', 'Bruno Carvalho'],
) {
  const { unit, admin } = await createTestSchool(server);
  const schoolClass = await createTestClass(admin);
  const teacher = await loginAsRole(server, unit.id, 'teacher', { personId: schoolClass.teacherId });
  const students = [];
  for (const fullName of studentNames) students.push(await enrolTestStudent(admin, schoolClass.id, fullName));
  const lessons = await listTestLessons(admin, schoolClass.id);
  return { unit, admin, teacher, classId: schoolClass.id, students, lessons };
}

export async function getTranscriptItem(user: TestUser, studentId: string) {
  const transcript = await readBody(user.get(`/students/${studentId}/transcript`));
  return transcript.items[0];
}

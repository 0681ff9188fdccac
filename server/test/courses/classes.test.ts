import { expect, test } from 'vitest';
import { haveSameCourse } from '../../src/modules/classes/index.js';
import {
  createClassInput,
  createTestClass,
  createTestEnrolment,
  getTestLesson,
  listTestLessons,
} from '../factories/classes.js';
import { createTestCourse, createTestCourseClass, setTestCoursePrice } from '../factories/courses.js';
import { createTestAssessment } from '../factories/grades.js';
import { createTestCatalogueItem, createTestFranchise } from '../factories/orders.js';
import { createTestSchool, type TestUser } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const topics = ['Greetings', 'Family', 'Food'];
const assessments = [
  { title: 'Quiz', weight: 1, lessonNumber: 2 },
  { title: 'Final exam', weight: 3, lessonNumber: null },
];

async function createCourseFixture(overrides = {}) {
  const { admin } = await createTestSchool(server);
  const { id: courseId } = await createTestCourse(admin, { topics, assessments, ...overrides });
  return { admin, courseId };
}

async function listTopics(admin: TestUser, classId: string) {
  return (await listTestLessons(admin, classId)).map((lesson) => lesson.topic);
}

/** Oldest first. */
async function listAssessments(admin: TestUser, classId: string) {
  return (await readBody(admin.get(`/classes/${classId}/gradebook`))).assessments.toReversed();
}

test('a teacher, slots and a first day make a whole class', async () => {
  const { admin, courseId } = await createCourseFixture({ capacity: 8 });
  await setTestCoursePrice(admin, courseId, '2027-01-01', '1200');
  expect(await createTestCourseClass(admin, courseId)).toMatchObject({
    course: { id: courseId },
    name: 'English B1',
    level: 'B1',
    capacity: 8,
    startDate: '2027-04-05',
    endDate: '2027-04-14',
    tuitionAmount: '1200.00',
    installmentCount: 4,
  });
});

test('a class without a course still requires its name, level, capacity and last day', async () => {
  const { admin } = await createTestSchool(server);
  const { teacherId, startDate, slots } = await createClassInput(admin);
  const { body } = await admin.post('/classes', { teacherId, startDate, slots });
  expect(body.details.fields.map(({ field }) => field).sort()).toEqual([
    'capacity',
    'endDate',
    'level',
    'name',
  ]);
});

test('the last day makes up for a holiday', async () => {
  const { admin, courseId } = await createCourseFixture();
  await readBody(admin.post('/holidays', { name: 'Easter', startDate: '2027-04-07', endDate: '2027-04-07' }));
  expect((await createTestCourseClass(admin, courseId)).endDate).toBe('2027-04-19');
});

test('the lessons take the topics in order', async () => {
  const { admin, courseId } = await createCourseFixture();
  const { id } = await createTestCourseClass(admin, courseId);
  expect(await listTopics(admin, id)).toEqual([...topics, null]);
});

test("a cancelled lesson's topic moves to the next lesson", async () => {
  const { admin, courseId } = await createCourseFixture();
  const { id } = await createTestCourseClass(admin, courseId);
  await readBody(admin.post(`/lessons/${(await getTestLesson(admin, id, '2027-04-07')).id}/cancel`, {}));
  expect(await listTopics(admin, id)).toEqual(['Greetings', null, 'Family', 'Food']);
});

test('the assessments are dated on their lessons', async () => {
  const { admin, courseId } = await createCourseFixture();
  const { id } = await createTestCourseClass(admin, courseId);
  expect(await listAssessments(admin, id)).toMatchObject([
    { title: 'Quiz', weight: 1, date: '2027-04-07' },
    { title: 'Final exam', weight: 3, date: '2027-04-14' },
  ]);
});

test('the assessments follow a rescheduled class', async () => {
  const { admin, courseId } = await createCourseFixture();
  const { id } = await createTestCourseClass(admin, courseId);
  await readBody(admin.patch(`/classes/${id}`, { startDate: '2027-05-03', endDate: '2027-05-12' }));
  expect((await listAssessments(admin, id)).map(({ date }) => date)).toEqual(['2027-05-05', '2027-05-12']);
});

test("the class takes the course's books", async () => {
  const { franchisor, admin } = await createTestFranchise(server);
  const { id: catalogueItemId } = await createTestCatalogueItem(franchisor);
  const course = await createTestCourse(admin, { catalogueItemIds: [catalogueItemId] });
  const { id } = await createTestCourseClass(admin, course.id);
  expect((await readBody(admin.get(`/classes/${id}/books`))).items).toMatchObject([{ catalogueItemId }]);
});

test("closing uses the course's pass mark, and the unit's for the one that it omits", async () => {
  const { admin, courseId } = await createCourseFixture({ passingGrade: 8.5 });
  const { id } = await createTestCourseClass(admin, courseId);
  const { minimumAttendancePct } = await readBody(admin.get('/settings'));
  expect(await readBody(admin.post(`/classes/${id}/closing-preview`, {}))).toMatchObject({
    passingGrade: 8.5,
    minimumAttendancePct,
    hasEarlierPassMarks: false,
  });
});

test("the transcript states the course's pass mark", async () => {
  const { admin, courseId } = await createCourseFixture({ passingGrade: 8.5 });
  const { id: classId } = await createTestCourseClass(admin, courseId);
  const { studentId } = await createTestEnrolment(admin, { classId });
  const { items } = await readBody(admin.get(`/students/${studentId}/transcript`));
  expect(items).toMatchObject([{ passingGrade: 8.5, minimumAttendancePct: null }]);
});

test('editing a course changes neither the topics nor the pass marks of its class', async () => {
  const { admin, courseId } = await createCourseFixture({ passingGrade: 8.5 });
  const { id } = await createTestCourseClass(admin, courseId);
  await readBody(admin.patch(`/courses/${courseId}`, { topics: ['Travel'], passingGrade: 5 }));
  expect(await listTopics(admin, id)).toEqual([...topics, null]);
  expect((await readBody(admin.post(`/classes/${id}/closing-preview`, {}))).passingGrade).toBe(8.5);
});

test('a class made from a course can be deleted', async () => {
  const { admin, courseId } = await createCourseFixture();
  const { id } = await createTestCourseClass(admin, courseId);
  expect((await admin.delete(`/classes/${id}`)).status).toBe(204);
});

test('a class that is tied to a course keeps its dates, price and assessments', async () => {
  const { admin, courseId } = await createCourseFixture();
  await setTestCoursePrice(admin, courseId, '2027-01-01', '1200');
  const { id } = await createTestClass(admin, { tuitionAmount: '900' });
  await createTestAssessment(admin, id, { title: 'Oral test' });
  expect(await readBody(admin.patch(`/classes/${id}`, { courseId }))).toMatchObject({
    course: { id: courseId },
    endDate: '2027-06-30',
    tuitionAmount: '900.00',
  });
  expect(await listAssessments(admin, id)).toMatchObject([{ title: 'Oral test' }]);
});

test('untying a class withdraws its planned topics and assessments', async () => {
  const { admin, courseId } = await createCourseFixture();
  const { id } = await createTestCourseClass(admin, courseId);
  await readBody(admin.patch(`/classes/${id}`, { courseId: null }));
  expect(await listTopics(admin, id)).toEqual([null, null, null, null]);
  expect(await listAssessments(admin, id)).toEqual([]);
});

test('renewal proposes the next course', async () => {
  const { admin, courseId: nextCourseId } = await createCourseFixture();
  const course = await createTestCourse(admin, { name: 'English A2', nextCourseId });
  const { id } = await createTestCourseClass(admin, course.id);
  expect((await readBody(admin.get(`/classes/${id}/renewal-candidates`))).proposedCourse.id).toBe(
    nextCourseId,
  );
});

test('renewal proposes the same course when the next is archived', async () => {
  const { admin, courseId: nextCourseId } = await createCourseFixture();
  const course = await createTestCourse(admin, { name: 'English A2', nextCourseId });
  const { id } = await createTestCourseClass(admin, course.id);
  await readBody(admin.patch(`/courses/${nextCourseId}`, { archived: true }));
  expect((await readBody(admin.get(`/classes/${id}/renewal-candidates`))).proposedCourse.id).toBe(course.id);
});

test("a renewed class takes its course's topics", async () => {
  const { admin, courseId } = await createCourseFixture();
  const { classId, studentId } = await createTestEnrolment(admin);
  const input = await createClassInput(admin, { courseId, startDate: '2027-08-02', endDate: '2027-08-09' });
  const renewal = await readBody(
    admin.post(`/classes/${classId}/renew`, { ...input, studentIds: [studentId] }),
  );
  expect(await listTopics(admin, renewal.class.id)).toEqual(topics);
});

test.each([
  ['French A1 Mon', 'A1 French', true],
  ['French A1', 'Kids A1', false],
])('haveSameCourse for "%s" and "%s" without a course is %s', async (firstName, secondName, expected) => {
  const { admin } = await createTestSchool(server);
  const first = await createTestClass(admin, { name: firstName, level: 'A1' });
  const second = await createTestClass(admin, { name: secondName, level: 'A1' });
  expect(await haveSameCourse(await admin.createContext(), first.id, second.id)).toBe(expected);
});

test('haveSameCourse is false for namesakes of different courses', async () => {
  const { admin, courseId } = await createCourseFixture();
  const first = await createTestCourseClass(admin, courseId);
  const second = await createTestCourseClass(admin, (await createTestCourse(admin)).id);
  expect(await haveSameCourse(await admin.createContext(), first.id, second.id)).toBe(false);
});

test('haveSameCourse is true for classes of one course with different names', async () => {
  const { admin, courseId } = await createCourseFixture();
  const first = await createTestCourseClass(admin, courseId);
  const second = await createTestCourseClass(admin, courseId, { name: 'Early birds' });
  expect(await haveSameCourse(await admin.createContext(), first.id, second.id)).toBe(true);
});

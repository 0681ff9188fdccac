import { expect, test } from 'vitest';
import {
  createTestCourse,
  createTestCourseClass,
  postCourseClass,
  setTestCoursePrice,
} from '../factories/courses.js';
import { createTestFranchise } from '../factories/orders.js';
import { createTestSchool } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function createPublishedCourse() {
  const { franchisor, admin } = await createTestFranchise(server);
  const { id } = await createTestCourse(franchisor);
  await readBody(franchisor.patch(`/courses/${id}`, { published: true }));
  return { franchisor, admin, id };
}

test("a unit cannot read the franchisor's unpublished course", async () => {
  const { franchisor, admin } = await createTestFranchise(server);
  const { id } = await createTestCourse(franchisor);
  expect((await admin.get(`/courses/${id}`)).status).toBe(404);
});

test('a unit may use, price and copy a published course', async () => {
  const { admin, id } = await createPublishedCourse();
  const course = await readBody(admin.get(`/courses/${id}`));
  expect(course).toMatchObject({ isOwn: false, allowedActions: ['createClass', 'setPrice', 'copy'] });
});

test('a unit cannot edit a published course', async () => {
  const { admin, id } = await createPublishedCourse();
  expect((await admin.patch(`/courses/${id}`, { hours: 1 })).status).toBe(403);
});

test('an admin cannot publish a course', async () => {
  const { admin } = await createTestSchool(server);
  const { id } = await createTestCourse(admin);
  expect((await admin.patch(`/courses/${id}`, { published: true })).status).toBe(403);
});

test("a unit's price for a published course is hidden from other units", async () => {
  const { admin, id } = await createPublishedCourse();
  await setTestCoursePrice(admin, id, '2027-01-01', '1200');
  const { admin: otherAdmin } = await createTestSchool(server);
  expect((await readBody(otherAdmin.get(`/courses/${id}`))).prices).toEqual([]);
});

test("a copy starts with the unit's prices", async () => {
  const { admin, id } = await createPublishedCourse();
  await setTestCoursePrice(admin, id, '2027-01-01', '1200');
  const copy = await createTestCourse(admin, { copiedFromCourseId: id });
  expect(copy).toMatchObject({ isOwn: true, currentPrice: { tuitionAmount: '1200.00' } });
});

test('a unit still reads an unpublished course that one of its classes has', async () => {
  const { franchisor, admin, id } = await createPublishedCourse();
  await createTestCourseClass(admin, id);
  await readBody(franchisor.patch(`/courses/${id}`, { published: false }));
  expect((await readBody(admin.get(`/courses/${id}`))).isAvailable).toBe(false);
});

test('an archived course takes no new class', async () => {
  const { admin } = await createTestSchool(server);
  const { id } = await createTestCourse(admin);
  await readBody(admin.patch(`/courses/${id}`, { archived: true }));
  expect((await postCourseClass(admin, id)).body.code).toBe('course_archived');
});

test('a class of an archived course can be edited', async () => {
  const { admin } = await createTestSchool(server);
  const { id: courseId } = await createTestCourse(admin);
  const { id } = await createTestCourseClass(admin, courseId);
  await readBody(admin.patch(`/courses/${courseId}`, { archived: true }));
  expect((await readBody(admin.patch(`/classes/${id}`, { courseId, capacity: 5 }))).capacity).toBe(5);
});

test('a course cannot follow itself', async () => {
  const { admin } = await createTestSchool(server);
  const { id } = await createTestCourse(admin);
  expect((await admin.patch(`/courses/${id}`, { nextCourseId: id })).status).toBe(400);
});

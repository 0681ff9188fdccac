import { readBody } from '../support/testClient.js';
import { createTestTeacher } from './people.js';
import type { TestUser } from './users.js';

export const courseInput = { name: 'English B1', language: 'English', level: 'B1', hours: 6 };

export function createTestCourse(user: TestUser, overrides = {}) {
  return readBody(user.post('/courses', { ...courseInput, ...overrides }));
}

export async function publishTestCourse(franchisor: TestUser) {
  const { id } = await createTestCourse(franchisor);
  return readBody(franchisor.patch(`/courses/${id}`, { published: true }));
}

export function createPriceChange(startDate: string, tuitionAmount: string) {
  return { startDate, price: { billingMode: 'course', tuitionAmount, installmentCount: 4 } };
}

export function setTestCoursePrice(user: TestUser, courseId: string, startDate: string, amount: string) {
  return readBody(user.post(`/courses/${courseId}/prices`, createPriceChange(startDate, amount)));
}

/** With the default course, the class has four lessons of 90 minutes: 5, 7, 12 and 14 April 2027. */
export async function postCourseClass(admin: TestUser, courseId: string, overrides = {}) {
  return admin.post('/classes', {
    courseId,
    teacherId: (await createTestTeacher(admin)).id,
    startDate: '2027-04-05',
    slots: [1, 3].map((weekday) => ({ weekday, start: '18:00', minutes: 90 })),
    ...overrides,
  });
}

export function createTestCourseClass(admin: TestUser, courseId: string, overrides = {}) {
  return readBody(postCourseClass(admin, courseId, overrides));
}

import {
  courseInput,
  createPriceChange,
  createTestCourse,
  publishTestCourse,
} from '../../factories/courses.js';
import type { AccessCases } from '../accessFixture.js';

const priceChange = createPriceChange('2027-04-01', '1200.00');

async function requestCourse({ admin }, body?: object) {
  return { params: { id: (await createTestCourse(admin)).id }, body };
}

async function requestPublishedCourse({ franchisor }, body?: object) {
  return { params: { id: (await publishTestCourse(franchisor)).id }, body };
}

export const accessCases: AccessCases = {
  listCourses: async ({ admin }) => ({ privateIds: [(await createTestCourse(admin)).id] }),
  createCourse: async ({ admin }) => ({
    body: {
      ...courseInput,
      topics: ['Greetings'],
      assessments: [{ title: 'Final exam', weight: 2, lessonNumber: 4 }],
      passingGrade: 7,
      nextCourseId: (await createTestCourse(admin)).id,
    },
  }),
  getCourse: (owners) => requestCourse(owners),
  updateCourse: (owners) => requestCourse(owners, { hours: 40 }),
  previewCoursePrice: (owners) => requestCourse(owners, priceChange),
  changeCoursePrice: (owners) => requestCourse(owners, priceChange),
  getNetworkCoursePrices: (owners) => requestPublishedCourse(owners),
  previewNetworkCoursePrice: (owners) => requestPublishedCourse(owners, { ...priceChange, currency: 'BRL' }),
  changeNetworkCoursePrice: (owners) =>
    requestPublishedCourse(owners, { ...priceChange, currency: 'BRL', unitIds: [owners.unit.id] }),
  planCourseClass: (owners) =>
    requestCourse(owners, { startDate: '2027-04-05', slots: [{ weekday: 1, start: '18:00', minutes: 90 }] }),
};

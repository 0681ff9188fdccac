import { saveTestMarks } from '../../factories/attendance.js';
import { postTestBooking, saveTestAvailability, sellTestPackage } from '../../factories/hourPackages.js';
import { readBody } from '../../support/testClient.js';
import type { AccessCases } from '../accessFixture.js';

const TIME = { date: '2027-03-18', start: '14:00', minutes: 60 };

async function sellPackage({ admin, studentPerson, teacherPerson }) {
  await saveTestAvailability(admin, teacherPerson.id);
  return sellTestPackage(admin, { studentId: studentPerson.id, teacherId: teacherPerson.id });
}

async function createRequest(fixture) {
  const { id } = await sellPackage(fixture);
  return readBody(fixture.student.post(`/hour-packages/${id}/requests`, { kind: 'book', ...TIME }));
}

async function bookLesson(fixture, booking = {}) {
  return readBody(postTestBooking(fixture.admin, (await sellPackage(fixture)).id, booking));
}

function createCase(createRecord, request = {}) {
  return async (fixture) => ({ params: { id: (await createRecord(fixture)).id }, ...request });
}

export const accessCases: AccessCases = {
  listHourPackages: async (fixture) => ({ privateIds: [(await sellPackage(fixture)).id] }),
  getHourPackageDefaults: createCase(({ studentPerson }) => studentPerson, { query: { minutes: 600 } }),
  sellHourPackage: async ({ studentPerson, teacherPerson }) => ({
    body: { studentId: studentPerson.id, teacherId: teacherPerson.id, minutes: 600, price: '1000.00' },
  }),
  getHourPackage: createCase(sellPackage),
  updateHourPackage: createCase(sellPackage, { body: { expiresOn: '2027-06-30' } }),
  previewHourPackageSettlement: createCase(sellPackage),
  settleHourPackage: createCase(sellPackage, { body: {} }),
  undoHourPackageSettlement: createCase(sellPackage),
  previewHourPackageVoid: createCase(sellPackage),
  voidHourPackage: createCase(sellPackage),
  listHourPackageLessons: createCase(sellPackage),
  previewPrivateLessons: createCase(sellPackage, { body: TIME }),
  bookPrivateLessons: createCase(sellPackage, { body: TIME }),
  movePrivateLesson: createCase(bookLesson, { body: { ...TIME, start: '15:00' } }),
  cancelPrivateLesson: createCase(bookLesson, { body: { cancelledBy: 'student' } }),
  waivePrivateLesson: async (fixture) => {
    const { id } = await bookLesson(fixture, { date: '2027-03-01' });
    await saveTestMarks(fixture.admin, id, { [fixture.studentPerson.id]: 'absent' });
    return { params: { id } };
  },
  getAvailability: createCase(({ teacherPerson }) => teacherPerson),
  saveAvailability: createCase(({ teacherPerson }) => teacherPerson, {
    body: { windows: [{ weekday: 1, start: '09:00', end: '12:00' }] },
  }),
  listOpenTimes: createCase(sellPackage, { query: { minutes: 60 } }),
  listLessonRequests: async (fixture) => ({ privateIds: [(await createRequest(fixture)).id] }),
  createLessonRequest: createCase(sellPackage, { body: { kind: 'book', ...TIME } }),
  confirmLessonRequest: createCase(createRequest),
  declineLessonRequest: createCase(createRequest),
  withdrawLessonRequest: createCase(createRequest),
};

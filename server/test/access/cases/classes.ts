import { randomUUID } from 'node:crypto';
import {
  createClassInput,
  createTestClass,
  createTestEnrolment,
  createUnsettledEnrolment,
  listTestLessons,
  markTestLesson,
} from '../../factories/classes.js';
import { readBody } from '../../support/testClient.js';
import { addTestMembership, createTestSchool } from '../../factories/users.js';
import type { AccessCases } from '../accessFixture.js';

const occurrence = { date: '2027-03-13', start: '09:00', minutes: 60 };
const pause = { startDate: '2027-04-01', endDate: '2027-04-30', billing: 'keep' };

async function createRecords({ admin, teacherPerson, studentPerson }) {
  const { id: classId } = await createTestClass(admin, { teacherId: teacherPerson.id });
  const { id: enrolmentId } = await createTestEnrolment(admin, { classId, studentId: studentPerson.id });
  const [{ id: lessonId }] = await listTestLessons(admin, classId, { from: '2027-03-11' });
  return { classId, enrolmentId, lessonId };
}

/** A case whose path holds the id of one of the records. */
function createRecordCase(idName: 'classId' | 'enrolmentId' | 'lessonId', request = {}) {
  return async (owners) => ({ params: { id: (await createRecords(owners))[idName] }, ...request });
}

async function createPauseParams(owners) {
  const { enrolmentId } = await createRecords(owners);
  const { id } = await readBody(owners.admin.post(`/enrolments/${enrolmentId}/pauses`, pause));
  return { id };
}

function createDiscount({ admin }) {
  return readBody(admin.post('/discounts', { name: randomUUID(), discountPct: 10 }));
}

async function createMonthlyEnrolment({ admin, studentPerson }) {
  const { id: classId } = await createTestClass(admin, { billingMode: 'monthly', tuitionAmount: '300' });
  return createTestEnrolment(admin, { classId, studentId: studentPerson.id });
}

function createHoliday({ admin }) {
  return readBody(admin.post('/holidays', { name: 'Easter', startDate: '2027-03-26' }));
}

function createRoom({ admin }) {
  return readBody(admin.post('/rooms', { name: randomUUID() }));
}

async function createTransferCase(owners) {
  return {
    params: { id: (await createRecords(owners)).enrolmentId },
    body: { classId: (await createTestClass(owners.admin)).id },
  };
}

async function createScheduledLeavingCase(owners) {
  const { enrolmentId } = await createRecords(owners);
  await readBody(owners.admin.post(`/enrolments/${enrolmentId}/cancel`, { endDate: '2027-03-31' }));
  return { params: { id: enrolmentId } };
}

export const accessCases: AccessCases = {
  listClasses: async (owners) => ({ privateIds: [(await createRecords(owners)).classId] }),
  createClass: async ({ admin }) => ({ body: await createClassInput(admin) }),
  previewSchedule: async (owners) => {
    const { classId } = await createRecords(owners);
    const body = await createClassInput(owners.admin, { teacherId: owners.teacherPerson.id });
    return { body, privateIds: [classId] };
  },
  getClass: createRecordCase('classId'),
  updateClass: createRecordCase('classId', { body: { room: 'Room 4' } }),
  deleteClass: async ({ admin }) => ({ params: { id: (await createTestClass(admin)).id } }),
  listLessons: async (owners) => ({
    query: { studentId: owners.studentPerson.id },
    privateIds: [(await createRecords(owners)).classId],
  }),
  listOtherUnitLessons: async ({ server, teacher }) => {
    const { unit, admin } = await createTestSchool(server);
    const { id, teacherId } = await createTestClass(admin);
    await addTestMembership(server, teacher.user, unit.id, 'teacher', { personId: teacherId });
    return { query: { from: '2027-03-08', to: '2027-03-14' }, privateIds: [id], sharedWith: 'login' };
  },
  listClassLessons: createRecordCase('classId'),
  createLesson: createRecordCase('classId', { body: occurrence }),
  getLessonWarnings: createRecordCase('classId', { query: occurrence }),
  getReplacementOccurrence: createRecordCase('classId'),
  updateLesson: createRecordCase('lessonId', { body: occurrence }),
  cancelLesson: createRecordCase('lessonId', { body: {} }),
  restoreLesson: createRecordCase('lessonId'),
  listHolidays: async (owners) => ({ privateIds: [(await createHoliday(owners)).id], sharedWith: 'unit' }),
  createHoliday: () => ({ body: { name: 'Easter', startDate: '2027-03-26' }, sharedWith: 'network' }),
  deleteHoliday: async (owners) => ({ params: { id: (await createHoliday(owners)).id } }),
  listFamilyHolidays: async (owners) => ({
    privateIds: [(await createHoliday(owners)).id],
    sharedWith: 'unit',
  }),
  getTimetable: async (owners) => ({
    query: { date: '2027-03-15' },
    privateIds: [(await createRecords(owners)).classId],
  }),
  getCalendarFeedStatus: () => ({ sharedWith: 'network' }),
  createCalendarFeed: () => ({ sharedWith: 'network' }),
  revokeCalendarFeeds: () => ({ sharedWith: 'network' }),
  listRooms: async (owners) => ({ privateIds: [(await createRoom(owners)).id] }),
  createRoom: () => ({ body: { name: randomUUID() }, sharedWith: 'network' }),
  updateRoom: async (owners) => ({
    params: { id: (await createRoom(owners)).id },
    body: { isArchived: true },
  }),
  mergeRooms: async (owners) => ({
    params: { id: (await createRoom(owners)).id },
    body: { duplicateId: (await createRoom(owners)).id },
  }),
  listEnrolments: async (owners) => ({ privateIds: [(await createRecords(owners)).enrolmentId] }),
  createEnrolment: async ({ admin, studentPerson }) => ({
    body: { classId: (await createTestClass(admin)).id, studentId: studentPerson.id },
  }),
  previewEnrolment: async ({ admin }) => ({ body: { classId: (await createTestClass(admin)).id } }),
  updateEnrolment: createRecordCase('enrolmentId', { body: { startDate: '2027-03-01' } }),
  cancelEnrolment: createRecordCase('enrolmentId', { body: {} }),
  getEnrolment: createRecordCase('enrolmentId'),
  previewLeaving: createRecordCase('enrolmentId', { body: {} }),
  previewDeparture: ({ studentPerson }) => ({ params: { id: studentPerson.id } }),
  previewEnrolmentChangeUndo: createScheduledLeavingCase,
  undoEnrolmentChange: createScheduledLeavingCase,
  previewEnrolmentVoid: createRecordCase('enrolmentId'),
  voidEnrolment: createRecordCase('enrolmentId'),
  previewTransfer: createTransferCase,
  transferEnrolment: createTransferCase,
  previewPause: createRecordCase('enrolmentId', { body: pause }),
  createPause: createRecordCase('enrolmentId', { body: pause }),
  updatePause: async (owners) => ({
    params: await createPauseParams(owners),
    body: { endDate: '2027-04-15' },
  }),
  undoPause: async (owners) => ({ params: await createPauseParams(owners) }),
  reissueCertificate: async (owners) => {
    const { admin, server, studentPerson } = owners;
    const { classId, enrolmentId } = await createRecords(owners);
    await markTestLesson(admin, { classId, studentId: studentPerson.id }, '2027-03-10');
    await readBody(admin.post(`/classes/${classId}/close`, {}));
    await server.runJobs();
    const { items } = await readBody(admin.get('/documents').query({ studentId: studentPerson.id }));
    return {
      params: {
        id: items.find((document) => document.enrolmentId === enrolmentId && document.kind === 'certificate')
          .id,
      },
    };
  },
  previewClosing: createRecordCase('classId', { body: {} }),
  listDiscounts: async (owners) => ({ privateIds: [(await createDiscount(owners)).id] }),
  createDiscount: () => ({ body: { name: randomUUID(), discountPct: 10 }, sharedWith: 'network' }),
  updateDiscount: async (owners) => ({
    params: { id: (await createDiscount(owners)).id },
    body: { discountPct: 15 },
  }),
  deleteDiscount: async (owners) => ({ params: { id: (await createDiscount(owners)).id } }),
  listPendingCharges: async (owners) => ({ privateIds: [(await createMonthlyEnrolment(owners)).id] }),
  issuePendingCharges: async (owners) => ({
    body: { enrolmentId: (await createMonthlyEnrolment(owners)).id },
  }),
  skipPendingCharges: async (owners) => ({
    body: { enrolmentId: (await createMonthlyEnrolment(owners)).id },
  }),
  listUnsettledInvoices: async ({ admin, studentPerson }) => ({
    privateIds: [(await createUnsettledEnrolment(admin, studentPerson.id)).id],
  }),
  keepUnsettledBalance: createRecordCase('enrolmentId'),
  listRenewalCandidates: createRecordCase('classId'),
  previewRenewal: createRecordCase('classId', {
    body: { startDate: '2027-08-02', endDate: '2027-12-15', tuitionAmount: '600', studentIds: [] },
  }),
  closeClass: createRecordCase('classId', { body: {} }),
  reopenClass: async (owners) => {
    const { classId } = await createRecords(owners);
    await readBody(owners.admin.post(`/classes/${classId}/close`, {}));
    return { params: { id: classId } };
  },
  renewClass: async (owners) => ({
    params: { id: (await createRecords(owners)).classId },
    body: { ...(await createClassInput(owners.admin)), studentIds: [owners.studentPerson.id] },
  }),
};

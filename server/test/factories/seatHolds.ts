import { freeAllElapsedSeats } from '../../src/modules/enrolments/departureService.js';
import { readBody } from '../support/testClient.js';
import type { TestServer } from '../support/testServer.js';
import { createClassInput, createTestClass, createTestEnrolment } from './classes.js';
import { createTestStudent } from './people.js';
import type { TestUser } from './users.js';

/** A class of one seat, which is taken. */
export async function createFullClass(admin: TestUser, overrides = {}) {
  const { id: classId } = await createTestClass(admin, { capacity: 1, ...overrides });
  return { classId, enrolment: await createTestEnrolment(admin, { classId }) };
}

/** Creates the student unless `studentId` is given. */
export async function addTestWaitingStudent(admin: TestUser, classId: string, studentId?: string) {
  const body = { studentId: studentId ?? (await createTestStudent(admin)).id };
  return readBody(admin.post(`/classes/${classId}/waiting-list`, body));
}

/** Offers a course of 1800 in 3 installments through 20 March 2027, to a student with a discount of 10%. */
export async function createTestRenewalOffer(admin: TestUser, studentId: string, overrides = {}) {
  const { classId } = await createTestEnrolment(admin, { studentId, discountPct: 10 });
  const input = await createClassInput(admin, {
    name: 'English B2',
    startDate: '2027-08-02',
    endDate: '2027-12-15',
    tuitionAmount: '1800',
    installmentCount: 3,
    studentIds: [studentId],
    offerEndDate: '2027-03-20',
    ...overrides,
  });
  const renewal = await readBody(admin.post(`/classes/${classId}/renew`, input));
  const { items } = await readBody(admin.get('/seat-holds').query({ classId: renewal.class.id }));
  return items[0];
}

export async function getHoldStatus(user: TestUser, hold: { id: string }) {
  return (await readBody(user.get(`/seat-holds/${hold.id}`))).status;
}

export async function runSeatJob(server: TestServer, instant: string) {
  server.adapters.clock.setTime(instant);
  await freeAllElapsedSeats(server.createContext());
}

export async function listNotificationKinds(server: TestServer, payerId: string) {
  const { rows } = await server.pool.query(
    `SELECT kind FROM notifications WHERE payer_id = $1 AND kind ~ '^(seat|renewal)_'`,
    [payerId],
  );
  return rows.map(({ kind }) => kind);
}

import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { publishEvents } from '../../src/live/events.js';
import {
  createOtherUnitUsers,
  createOwners,
  createPeers,
  createSecondMembership,
  createUnknownRoleUser,
} from '../access/accessFixture.js';
import { createTestClass, createTestEnrolment, listTestLessons } from '../factories/classes.js';
import { createTestInvoice } from '../factories/finance.js';
import { addTestGuardian, createTestTeacher } from '../factories/people.js';
import { loginAsRole } from '../factories/users.js';
import { openAuthenticatedSocket, openLiveSocket } from '../support/liveSocket.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const staff = ['franchisor', 'admin', 'secretary'];
let users;
let ids;

beforeAll(async () => {
  const owners = await createOwners(server);
  const outsiders = {
    ...(await createOtherUnitUsers(owners)),
    ...(await createPeers(owners)),
    'role with no permissions': await createUnknownRoleUser(owners),
    "admin's login in another unit": await createSecondMembership(owners, 'admin'),
    "guardian's login in another unit": await createSecondMembership(owners, 'guardian'),
  };
  const { unit, franchisor, admin, secretary, teacher, student, guardian, studentPerson, teacherPerson } =
    owners;
  const { id: classId } = await createTestClass(admin, { teacherId: teacherPerson.id });
  await createTestEnrolment(admin, { classId, studentId: studentPerson.id });
  const { 'another student': classmate, ...otherOutsiders } = outsiders;
  await createTestEnrolment(admin, { classId, studentId: classmate.user.personId });

  const [lesson, substitutedLesson] = await listTestLessons(admin, classId, { from: '2027-03-10' });
  const { id: substituteId } = await createTestTeacher(admin);
  await server.database
    .updateTable('lessons')
    .set({ teacherId: substituteId })
    .where('id', '=', substitutedLesson.id)
    .execute();
  const substitute = await loginAsRole(server, unit.id, 'teacher', { personId: substituteId });

  const { id: invoiceId } = await createTestInvoice(admin, studentPerson.id);

  // The classmate's guardian is "another guardian".
  users = {
    franchisor,
    admin,
    secretary,
    teacher,
    substitute,
    student,
    guardian,
    classmate,
    ...otherOutsiders,
  };
  ids = { unitId: unit.id, studentId: studentPerson.id, invoiceId, classId, lesson, substitutedLesson };
});

/** Publishes `event`, and returns the labels of the users whose socket received it. */
async function listRecipients(event, otherUsers = {}) {
  const connections = await Promise.all(
    Object.entries({ ...users, ...otherUsers }).map(async ([label, user]) => ({
      label,
      ...(await openAuthenticatedSocket(server.url, user)),
    })),
  );
  connections.push({ label: 'anonymous', ...(await openLiveSocket(server.url)) });
  await publishEvents(server.createContext(), [{ ...event, unitId: ids.unitId }]);
  // The franchisor receives every event. A pong then follows whatever the batch sent to each other socket.
  await expect
    .poll(() => connections[0].messages, { timeout: 15_000 })
    .toContainEqual(expect.objectContaining(event));
  await Promise.all(
    connections.map(({ socket }) => new Promise((resolve) => socket.once('pong', resolve).ping())),
  );
  return connections
    .filter(({ messages }) => messages.some(({ type }) => type === event.type))
    .map(({ label }) => label);
}

test("an activity about a student reaches only the unit's staff", async () => {
  expect(await listRecipients({ type: 'activity', entity: 'person', entityId: ids.studentId })).toEqual(
    staff,
  );
});

test("a lead event reaches only the unit's staff", async () => {
  expect(await listRecipients({ type: 'lead', leadId: randomUUID() })).toEqual(staff);
});

test("a task event reaches only the unit's staff", async () => {
  expect(await listRecipients({ type: 'task', taskId: randomUUID() })).toEqual(staff);
});

test('an installment event reaches the student and the guardian, but no classmate or teacher', async () => {
  const event = {
    type: 'installment',
    studentId: ids.studentId,
    invoiceId: ids.invoiceId,
    installmentId: randomUUID(),
  };
  expect(await listRecipients(event)).toEqual([...staff, 'student', 'guardian']);
});

test("a grade event reaches the class's teacher, but no classmate or substitute", async () => {
  const event = { type: 'grade', studentId: ids.studentId, classId: ids.classId, assessmentId: randomUUID() };
  expect(await listRecipients(event)).toEqual([...staff, 'teacher', 'student', 'guardian']);
});

test("an attendance event reaches the class's teacher, but no classmate or substitute of another lesson", async () => {
  const event = {
    type: 'attendance',
    studentId: ids.studentId,
    classId: ids.classId,
    lessonId: ids.lesson.id,
  };
  expect(await listRecipients(event)).toEqual([...staff, 'teacher', 'student', 'guardian']);
});

test("an attendance event reaches the lesson's substitute", async () => {
  const lessonId = ids.substitutedLesson.id;
  const event = { type: 'attendance', studentId: ids.studentId, classId: ids.classId, lessonId };
  expect(await listRecipients(event)).toContain('substitute');
});

test("a schedule event reaches the class's teachers, students and their guardians", async () => {
  expect(await listRecipients({ type: 'schedule', classId: ids.classId })).toEqual([
    ...staff,
    'teacher',
    'substitute',
    'student',
    'guardian',
    'classmate',
    'another guardian',
  ]);
});

test('a student event reaches the student and the guardian, but no sibling', async () => {
  expect(await listRecipients({ type: 'student', studentId: ids.studentId })).toEqual([
    ...staff,
    'student',
    'guardian',
  ]);
});

test("a message event reaches only the unit's staff", async () => {
  expect(await listRecipients({ type: 'message', messageId: randomUUID() })).toEqual(staff);
});

test("a conversation event reaches only its contact and the unit's staff", async () => {
  const event = { type: 'conversation', contactId: users.guardian.user.guardianId };
  expect(await listRecipients(event)).toEqual([...staff, 'guardian']);
});

test('an account event reaches only those who manage staff', async () => {
  expect(await listRecipients({ type: 'account', userId: randomUUID() })).toEqual(['franchisor', 'admin']);
});

async function createNonPayingGuardian() {
  const { id } = await addTestGuardian(users.admin, ids.studentId);
  return { nonPayingGuardian: await loginAsRole(server, ids.unitId, 'guardian', { guardianId: id }) };
}

test('an installment event does not reach a guardian who does not pay', async () => {
  const event = {
    type: 'installment',
    studentId: ids.studentId,
    invoiceId: ids.invoiceId,
    installmentId: randomUUID(),
  };
  expect(await listRecipients(event, await createNonPayingGuardian())).not.toContain('nonPayingGuardian');
});

test('a grade event reaches a guardian who does not pay', async () => {
  const event = { type: 'grade', studentId: ids.studentId, classId: ids.classId, assessmentId: randomUUID() };
  expect(await listRecipients(event, await createNonPayingGuardian())).toContain('nonPayingGuardian');
});

test('a guardian event reaches that guardian and no other family member', async () => {
  const event = { type: 'guardian', guardianId: users.guardian.user.guardianId };
  expect(await listRecipients(event, await createNonPayingGuardian())).toEqual([...staff, 'guardian']);
});

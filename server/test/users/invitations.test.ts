import { addDays } from 'date-fns';
import { expect, test } from 'vitest';
import { createTestClass } from '../factories/classes.js';
import { createTestStudent, createTestTeacher } from '../factories/people.js';
import {
  createTestNetwork,
  createTestSchool,
  inviteTestUser,
  loginAsRole,
  readLinkToken,
} from '../factories/users.js';
import { createTestClient, readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const client = createTestClient(server);
const password = 'correct horse battery';
const setPassword = (token) => client.post('/auth/password', { token, password });

test('an invited teacher sets a password and signs in as that person', async () => {
  const { admin } = await createTestSchool(server);
  const teacher = await createTestTeacher(admin);
  const { email, token } = await inviteTestUser(admin, { role: 'teacher', personId: teacher.id });
  await setPassword(token);
  const { user } = await readBody(client.post('/auth/login', { email, password }));
  expect(user).toMatchObject({ role: 'teacher', personId: teacher.id, displayName: teacher.fullName });
});

test('the emailed link sets the password', async () => {
  const { admin } = await createTestSchool(server);
  const { email } = await inviteTestUser(admin);
  await server.runJobs();
  const [message] = server.adapters.mailSender.getMessagesTo(email);
  expect((await setPassword(readLinkToken(message.text))).status).toBe(204);
});

test("the invitation is written in the unit's language", async () => {
  const { admin } = await createTestSchool(server, { language: 'pt-BR' });
  const { email } = await inviteTestUser(admin);
  await server.runJobs();
  expect(server.adapters.mailSender.getMessagesTo(email)[0].subject).toBe(
    'Pinheiros convidou você para o Cognate',
  );
});

test('the HTML mail escapes the display name', async () => {
  const { admin } = await createTestSchool(server);
  const { email } = await inviteTestUser(admin, { displayName: '<b>Ana' });
  await server.runJobs();
  expect(server.adapters.mailSender.getMessagesTo(email)[0].html).toContain('&lt;b&gt;Ana');
});

test('a failed mail is sent by a later attempt', async () => {
  const { admin } = await createTestSchool(server);
  const { email } = await inviteTestUser(admin);
  server.adapters.mailSender.isFailing = true;
  await server.runJobs();
  server.adapters.mailSender.isFailing = false;
  await server.runJobs();
  expect(server.adapters.mailSender.getMessagesTo(email)).toHaveLength(1);
});

test.each([
  { failingAttempts: [true], hasInvitationMailFailed: true },
  { failingAttempts: [true, false], hasInvitationMailFailed: false },
])(
  'after failingAttempts $failingAttempts hasInvitationMailFailed is $hasInvitationMailFailed',
  async ({ failingAttempts, hasInvitationMailFailed }) => {
    const { admin } = await createTestSchool(server);
    const { id } = await inviteTestUser(admin);
    for (const isFailing of failingAttempts) {
      server.adapters.mailSender.isFailing = isFailing;
      await server.runJobs();
    }
    expect(await readBody(admin.get(`/users/${id}`))).toMatchObject({ hasInvitationMailFailed });
  },
);

test('without mail configuration the returned link works', async () => {
  server.adapters.mailSender = null;
  const { admin } = await createTestSchool(server);
  const { token, isEmailQueued } = await inviteTestUser(admin);
  expect([isEmailQueued, (await setPassword(token)).status]).toEqual([false, 204]);
});

test('inviteUser stores only the user id for an Idempotency-Key, because the response holds a token', async () => {
  const { admin } = await createTestSchool(server);
  const { id } = await readBody(
    admin.post('/users', { email: 'key@example.com', role: 'admin' }).set('Idempotency-Key', 'key'),
  );
  expect(
    await server.database
      .selectFrom('idempotencyKeys')
      .select('responseBody')
      .where('key', '=', 'key')
      .execute(),
  ).toEqual([{ responseBody: id }]);
});

test('a repeated inviteUser returns the account that the first request created', async () => {
  const { admin } = await createTestSchool(server);
  const sendInvitation = () =>
    admin.post('/users', { email: 'repeat@example.com', role: 'admin' }).set('Idempotency-Key', 'repeat');
  const { id } = await readBody(sendInvitation());
  expect((await sendInvitation()).body).toMatchObject({ id, invitationUrl: expect.any(String) });
});

test('inviteUser returns 409 email_taken for an existing email in another letter case', async () => {
  const { admin } = await createTestSchool(server);
  const response = await admin.post('/users', { email: admin.user.email.toUpperCase(), role: 'admin' });
  expect([response.status, response.body.code]).toEqual([409, 'email_taken']);
});

test('inviteUser returns 409 account_exists for a person who has an account', async () => {
  const { admin } = await createTestSchool(server);
  const input = { role: 'student', personId: (await createTestStudent(admin)).id };
  await inviteTestUser(admin, input);
  const response = await admin.post('/users', { ...input, email: 'second@example.com' });
  expect([response.status, response.body.code]).toEqual([409, 'account_exists']);
});

test('inviteUser returns 409 person_archived for an archived teacher', async () => {
  const { admin } = await createTestSchool(server);
  const { teacherId: personId } = await createTestClass(admin);
  await readBody(admin.delete(`/people/${personId}`));
  const response = await admin.post('/users', { email: 'archived@example.com', role: 'teacher', personId });
  expect([response.status, response.body.code]).toEqual([409, 'person_archived']);
});

test('inviteUser returns 400 for a student without personId', async () => {
  const { admin } = await createTestSchool(server);
  const response = await admin.post('/users', { email: 'student@example.com', role: 'student' });
  expect(response.body.details.fields).toEqual([{ field: 'personId', reason: 'required' }]);
});

test('inviteUser returns 404 for a teacher role with the personId of a student', async () => {
  const { admin } = await createTestSchool(server);
  const personId = (await createTestStudent(admin)).id;
  expect((await admin.post('/users', { email: 'a@example.com', role: 'teacher', personId })).status).toBe(
    404,
  );
});

test("inviteUser links a guardian account through the student's personId", async () => {
  const { admin } = await createTestSchool(server);
  const student = await createTestStudent(admin, { guardianName: 'Paula Carvalho' });
  expect(await inviteTestUser(admin, { role: 'guardian', personId: student.id })).toMatchObject({
    guardianId: student.guardianId,
    personId: null,
    displayName: 'Paula Carvalho',
  });
});

test('inviteUser returns 404 for the guardianId of another unit', async () => {
  const { admin } = await createTestSchool(server);
  const otherSchool = await createTestSchool(server);
  const { guardianId } = await createTestStudent(otherSchool.admin, { guardianName: 'Paula Carvalho' });
  expect((await admin.post('/users', { email: 'g@example.com', role: 'guardian', guardianId })).status).toBe(
    404,
  );
});

test('inviteUser returns 403 to an admin who invites a franchisor', async () => {
  const { admin } = await createTestSchool(server);
  expect((await admin.post('/users', { email: 'f@example.com', role: 'franchisor' })).status).toBe(403);
});

test('inviteUser returns 404 to an admin who names another unit', async () => {
  const { admin } = await createTestSchool(server);
  const unitId = (await createTestSchool(server)).unit.id;
  expect((await admin.post('/users', { email: 'u@example.com', role: 'admin', unitId })).status).toBe(404);
});

test('a franchisor invites an admin into the unit of X-Unit-Id', async () => {
  const { franchisor, unit } = await createTestNetwork(server);
  const request = franchisor.post('/users', { email: 'header@example.com', role: 'admin' });
  expect((await readBody(request.set('X-Unit-Id', unit.id))).unitId).toBe(unit.id);
});

test("a franchisor who selects no unit invites a student into the student's unit", async () => {
  const { franchisor, unit, admin } = await createTestNetwork(server);
  const personId = (await createTestStudent(admin)).id;
  expect((await inviteTestUser(franchisor, { role: 'student', personId })).unitId).toBe(unit.id);
});

test("an invited franchisor belongs to the franchisor's unit, whichever unit is selected", async () => {
  const { franchisor, unit } = await createTestNetwork(server);
  const user = await inviteTestUser(franchisor, { role: 'franchisor', unitId: unit.id });
  expect(user.unitId).toBe(franchisor.user.unitId);
});

test('resendInvitation ends the earlier link', async () => {
  const { admin } = await createTestSchool(server);
  const { id, token } = await inviteTestUser(admin);
  await readBody(admin.post(`/users/${id}/invitation`));
  expect((await setPassword(token)).body.code).toBe('link_expired');
});

test.each([
  { dayCount: 6, isInvitationExpired: false },
  { dayCount: 7, isInvitationExpired: true },
])('after $dayCount days isInvitationExpired is $isInvitationExpired', async (testCase) => {
  const { unit, admin } = await createTestSchool(server);
  const { id } = await inviteTestUser(admin);
  const { clock } = server.adapters;
  clock.setTime(addDays(clock.getTime(), testCase.dayCount));
  const laterAdmin = await loginAsRole(server, unit.id, 'admin');
  const user = await readBody(laterAdmin.get(`/users/${id}`));
  expect(user.isInvitationExpired).toBe(testCase.isInvitationExpired);
});

test('resendInvitation with a corrected email sends nothing to the mistyped one', async () => {
  const { admin } = await createTestSchool(server);
  const { id } = await inviteTestUser(admin, { email: 'mistyped@example.com' });
  await admin.post(`/users/${id}/invitation`, { email: 'corrected@example.com' });
  await server.runJobs();
  const { mailSender } = server.adapters;
  const messageCounts = ['mistyped', 'corrected'].map(
    (name) => mailSender.getMessagesTo(`${name}@example.com`).length,
  );
  expect(messageCounts).toEqual([0, 1]);
});

test('resendInvitation returns 409 invitation_accepted once the password is set', async () => {
  const { admin } = await createTestSchool(server);
  const { id, token } = await inviteTestUser(admin);
  await setPassword(token);
  const response = await admin.post(`/users/${id}/invitation`);
  expect([response.status, response.body.code]).toEqual([409, 'invitation_accepted']);
});

import { expect, test } from 'vitest';
import { createTestStudent } from '../factories/people.js';
import { createMoveParties, moveTestStudent, requestTestMove } from '../factories/studentMoves.js';
import { createTestSchool } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function setUpRequest() {
  const parties = await createMoveParties(server);
  const { sender, receiver, student } = parties;
  const move = await requestTestMove(sender, student.id, receiver.user.unitId);
  const repeatRequest = () => sender.post(`/students/${student.id}/move`, { toUnitId: receiver.user.unitId });
  return { ...parties, path: `/student-moves/${move.id}`, repeatRequest };
}

test('a request is listed for the receiving unit, without the id of the sender’s record', async () => {
  const { receiver } = await setUpRequest();
  expect((await readBody(receiver.get('/student-moves/incoming'))).items).toMatchObject([
    {
      studentName: 'Ana Ribeiro',
      unitName: 'Pinheiros',
      studentId: null,
      allowedActions: ['accept', 'decline'],
    },
  ]);
});

test('a request leaves the student active', async () => {
  const { sender, student } = await setUpRequest();
  expect(await readBody(sender.get(`/people/${student.id}`))).toMatchObject({ status: 'active' });
});

test('a second request returns 409 move_exists', async () => {
  const { repeatRequest } = await setUpRequest();
  expect((await repeatRequest()).body.code).toBe('move_exists');
});

test('a student who has moved out cannot be moved again', async () => {
  const { receiver, path, repeatRequest } = await setUpRequest();
  await readBody(receiver.post(`${path}/accept`));
  expect((await repeatRequest()).body.code).toBe('move_exists');
});

test('a unit outside the network is no destination', async () => {
  const { sender, student } = await createMoveParties(server);
  const { unit } = await createTestSchool(server);
  expect((await sender.post(`/students/${student.id}/move`, { toUnitId: unit.id })).status).toBe(404);
});

test('a school without a network has canRequest false', async () => {
  const { admin } = await createTestSchool(server);
  const { id } = await createTestStudent(admin);
  expect(await readBody(admin.get(`/students/${id}/move`))).toEqual({ latestMove: null, canRequest: false });
});

test.each([
  ['sender', 'accept'],
  ['sender', 'decline'],
  ['receiver', 'withdraw'],
])('the %s cannot %s', async (party, action) => {
  const setup = await setUpRequest();
  expect((await setup[party].post(`${setup.path}/${action}`)).status).toBe(404);
});

test('declining shows the sender the reason, and allows a new request', async () => {
  const { sender, receiver, student, path } = await setUpRequest();
  await readBody(receiver.post(`${path}/decline`, { reason: 'No class at this level' }));
  expect(await readBody(sender.get(`/students/${student.id}/move`))).toMatchObject({
    latestMove: { status: 'declined', declineReason: 'No class at this level' },
    canRequest: true,
  });
});

test('a withdrawn request cannot be accepted', async () => {
  const { sender, receiver, path } = await setUpRequest();
  await readBody(sender.post(`${path}/withdraw`));
  expect((await receiver.post(`${path}/accept`)).body.code).toBe('move_decided');
});

test('two concurrent acceptances create one student', async () => {
  const { receiver, path } = await setUpRequest();
  await Promise.all([receiver.post(`${path}/accept`), receiver.post(`${path}/accept`)]);
  expect((await readBody(receiver.get('/people?kind=student'))).items).toHaveLength(1);
});

test('of a concurrent acceptance and withdrawal, one returns 409', async () => {
  const { sender, receiver, path } = await setUpRequest();
  const responses = await Promise.all([receiver.post(`${path}/accept`), sender.post(`${path}/withdraw`)]);
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('opposite moves are both accepted concurrently', async () => {
  const { sender, receiver, student } = await createMoveParties(server);
  const otherStudent = await createTestStudent(receiver, { fullName: 'Caio Lima' });
  const copies = await Promise.all([
    moveTestStudent(sender, receiver, student.id),
    moveTestStudent(receiver, sender, otherStudent.id),
  ]);
  expect(copies.map(({ unitId }) => unitId)).toEqual([receiver.user.unitId, sender.user.unitId]);
});

test('anonymizing the student deletes the request', async () => {
  const { sender, receiver, student, path } = await setUpRequest();
  await readBody(sender.post(`/people/${student.id}/archive`));
  await readBody(sender.post(`/people/${student.id}/anonymize`));
  expect((await receiver.get(path)).status).toBe(404);
});

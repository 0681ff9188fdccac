import { readBody } from '../support/testClient.js';
import type { TestServer } from '../support/testServer.js';
import { createTestStudent } from './people.js';
import { createTestNetwork, createTestSchool, type TestUser } from './users.js';

export function requestTestMove(sender: TestUser, studentId: string, toUnitId: string) {
  return readBody(sender.post(`/students/${studentId}/move`, { toUnitId }));
}

/** Requests and accepts a move. Returns the student's record in the receiving unit. */
export async function moveTestStudent(sender: TestUser, receiver: TestUser, studentId: string, body = {}) {
  const { id } = await requestTestMove(sender, studentId, receiver.user.unitId);
  const move = await readBody(receiver.post(`/student-moves/${id}/accept`, body));
  return readBody(receiver.get(`/people/${move.studentId}`));
}

/** The admins of Pinheiros and Santos, and a student of Pinheiros who has a guardian. */
export async function createMoveParties(server: TestServer) {
  const { franchisor, admin: sender, unit } = await createTestNetwork(server);
  const { admin: receiver } = await createTestSchool(server, {
    name: 'Santos',
    parentUnitId: unit.parentUnitId,
  });
  const student = await createTestStudent(sender, {
    birthDate: '2015-05-04',
    careNote: 'Peanut allergy',
    notes: 'Often pays late',
    guardian: { fullName: 'Paula Ribeiro', relationship: 'mother' },
  });
  return { franchisor, sender, receiver, student };
}

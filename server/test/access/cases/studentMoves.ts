import { createTestStudent } from '../../factories/people.js';
import { requestTestMove } from '../../factories/studentMoves.js';
import { createTestSchool } from '../../factories/users.js';
import type { AccessCases } from '../accessFixture.js';

function createOtherSchool({ server, unit }) {
  return createTestSchool(server, { parentUnitId: unit.parentUnitId });
}

async function createIncomingMove(owners) {
  const { admin } = await createOtherSchool(owners);
  return requestTestMove(admin, (await createTestStudent(admin)).id, owners.unit.id);
}

const createIncomingMoveCase = async (owners) => ({ params: { id: (await createIncomingMove(owners)).id } });

export const accessCases: AccessCases = {
  getStudentMoveState: ({ studentPerson }) => ({ params: { id: studentPerson.id } }),
  requestStudentMove: async (owners) => ({
    params: { id: (await createTestStudent(owners.admin)).id },
    body: { toUnitId: (await createOtherSchool(owners)).unit.id, note: 'Moving house' },
  }),
  listIncomingStudentMoves: async (owners) => ({ privateIds: [(await createIncomingMove(owners)).id] }),
  listMoveDestinations: () => ({ sharedWith: 'network' }),
  getStudentMove: createIncomingMoveCase,
  acceptStudentMove: async (owners) => ({ ...(await createIncomingMoveCase(owners)), body: {} }),
  declineStudentMove: async (owners) => ({
    ...(await createIncomingMoveCase(owners)),
    body: { reason: 'Full' },
  }),
  async withdrawStudentMove(owners) {
    const { unit } = await createOtherSchool(owners);
    const student = await createTestStudent(owners.admin);
    return { params: { id: (await requestTestMove(owners.admin, student.id, unit.id)).id } };
  },
};

import { createTestStudent, createTestTeacher } from '../factories/people.js';
import { createTestSchool, createTestUnit, loginAsRole } from '../factories/users.js';
import type { TestServer } from '../support/testServer.js';

async function createMembers(server: TestServer, admin) {
  const { unitId } = admin.user;
  const teacherPerson = await createTestTeacher(admin);
  const studentPerson = await createTestStudent(admin, {
    email: 'family@example.com',
    guardian: { fullName: 'Paula Carvalho' },
  });
  return {
    teacherPerson,
    studentPerson,
    secretary: await loginAsRole(server, unitId, 'secretary'),
    teacher: await loginAsRole(server, unitId, 'teacher', { personId: teacherPerson.id }),
    student: await loginAsRole(server, unitId, 'student', { personId: studentPerson.id }),
    guardian: await loginAsRole(server, unitId, 'guardian', { guardianId: studentPerson.guardianId }),
  };
}

/** A user of each role, who may reach the records that a case creates. */
export async function createOwners(server: TestServer) {
  const franchisorUnit = await createTestUnit(server);
  const franchisor = await loginAsRole(server, franchisorUnit.id, 'franchisor');
  const { unit, admin } = await createTestSchool(server, { parentUnitId: franchisorUnit.id });
  return { server, unit, franchisor, admin, ...(await createMembers(server, admin)) };
}

/** The owners of a case's records, and everyone who must not reach those records. */
export async function createAccessFixture(server: TestServer) {
  const owners = await createOwners(server);
  const { unit, admin } = owners;
  const peers = await createMembers(server, admin);
  const { email, guardian } = owners.studentPerson;
  const siblingPerson = await createTestStudent(admin, { email, guardian });
  const sibling = await loginAsRole(server, unit.id, 'student', { personId: siblingPerson.id });
  const otherSchool = await createTestSchool(server, { parentUnitId: owners.franchisor.user.unitId });
  const otherMembers = await createMembers(server, otherSchool.admin);
  return {
    owners,
    outsiders: {
      'admin of another unit': otherSchool.admin,
      'secretary of another unit': otherMembers.secretary,
      'teacher of another unit': otherMembers.teacher,
      'student of another unit': otherMembers.student,
      'guardian of another unit': otherMembers.guardian,
      'another teacher': peers.teacher,
      'another student': peers.student,
      'another guardian': peers.guardian,
      'sibling with the same email': sibling,
    },
  };
}

type Owners = Awaited<ReturnType<typeof createOwners>>;

export interface AccessRequest {
  params?: Record<string, string>;
  query?: object;
  body?: object;
  /** Sent as the multipart part `file`, with `body` as the other fields. */
  file?: { name: string; content: Buffer };
  /**
   * For a request that an outsider may also make, such as a list: ids or other values that the owner's response
   * contains, and an outsider's must not. Without it or `sharedWith`, an outsider must get 404.
   */
  privateIds?: string[];
  /** `unit`: only other units' users are outsiders. `network`: the response holds no unit's stored data. */
  sharedWith?: 'unit' | 'network';
}

/** By operationId: creates records that belong to the owners, and returns a valid request for them. */
export type AccessCases = Record<string, (owners: Owners) => AccessRequest | Promise<AccessRequest>>;

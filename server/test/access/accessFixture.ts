import { createTestStudent, createTestTeacher } from '../factories/people.js';
import { addTestMembership, createTestSchool, createTestUnit, loginAsRole } from '../factories/users.js';
import type { TestServer } from '../support/testServer.js';

const unitRoles = ['admin', 'secretary', 'teacher', 'student', 'guardian'];

/** The people that accounts of `roles` belong to, and each role's columns of `users`. */
async function createHolders(admin, roles) {
  const teacherPerson = roles.includes('teacher') ? await createTestTeacher(admin) : undefined;
  const studentPerson =
    roles.includes('student') || roles.includes('guardian')
      ? await createTestStudent(admin, {
          email: 'family@example.com',
          guardian: { fullName: 'Paula Carvalho' },
        })
      : undefined;
  const columnsByRole = {
    teacher: { personId: teacherPerson?.id },
    student: { personId: studentPerson?.id },
    guardian: { guardianId: studentPerson?.guardianId },
  };
  return { teacherPerson, studentPerson, columnsByRole };
}

/** A user of each of `roles` in the admin's unit, keyed by `getLabel`. */
async function createMembers(server: TestServer, admin, roles, getLabel = (role) => role) {
  const { columnsByRole, ...people } = await createHolders(admin, roles);
  const users = {};
  for (const role of roles) {
    users[getLabel(role)] =
      role === 'admin' ? admin : await loginAsRole(server, admin.user.unitId, role, columnsByRole[role]);
  }
  return { people, users };
}

/** A user of each role, who may reach the records that a case creates. */
export async function createOwners(server: TestServer) {
  const franchisorUnit = await createTestUnit(server);
  const franchisor = await loginAsRole(server, franchisorUnit.id, 'franchisor');
  const { unit, admin } = await createTestSchool(server, { parentUnitId: franchisorUnit.id });
  const { people, users } = await createMembers(server, admin, unitRoles);
  return { server, unit, franchisor, ...people, ...users };
}

/** Those teachers, students and guardians of the owners' unit who must not reach the owners' records. */
export async function createPeers({ server, unit, admin, studentPerson }, roles = unitRoles) {
  const peerRoles = roles.filter((role) => ['teacher', 'student', 'guardian'].includes(role));
  const { users } = await createMembers(server, admin, peerRoles, (role) => `another ${role}`);
  if (!roles.includes('student')) return users;
  const { email, guardian } = studentPerson;
  const siblingPerson = await createTestStudent(admin, { email, guardian });
  const sibling = await loginAsRole(server, unit.id, 'student', { personId: siblingPerson.id });
  return { ...users, 'sibling with the same email': sibling };
}

export async function createOtherUnitUsers({ server, unit }, roles = unitRoles) {
  const { admin } = await createTestSchool(server, { parentUnitId: unit.parentUnitId });
  return (await createMembers(server, admin, roles, (role) => `${role} of another unit`)).users;
}

/** The login of the owner with `ownerRole`, signed in as a `role` of another unit. */
export async function createSecondMembership(owners, ownerRole, role = ownerRole) {
  const { unit, admin } = await createTestSchool(owners.server, { parentUnitId: owners.unit.parentUnitId });
  const { columnsByRole } = await createHolders(admin, [role]);
  return addTestMembership(owners.server, owners[ownerRole].user, unit.id, role, columnsByRole[role]);
}

/** A user whose role exists in the database and not in the server's code. */
export async function createUnknownRoleUser({ server, unit }) {
  await server.pool.query(`ALTER TYPE user_role ADD VALUE IF NOT EXISTS 'auditor'`);
  return loginAsRole(server, unit.id, 'auditor');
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
  /**
   * `unit`: only other units' users are outsiders. `login`: the owner's other memberships may read it.
   * `network`: the response holds no unit's stored data.
   */
  sharedWith?: 'unit' | 'login' | 'network';
}

/** By operationId: creates records that belong to the owners, and returns a valid request for them. */
export type AccessCases = Record<string, (owners: Owners) => AccessRequest | Promise<AccessRequest>>;

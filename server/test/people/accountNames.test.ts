import { expect, test } from 'vitest';
import { createTestStudent } from '../factories/people.js';
import { createTestSchool, loginAsRole } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function createFamily() {
  const { admin, unit } = await createTestSchool(server);
  const { id, guardianId } = await createTestStudent(admin, { guardian: { fullName: 'Rita Lima' } });
  const student = await loginAsRole(server, unit.id, 'student', { personId: id });
  const guardian = await loginAsRole(server, unit.id, 'guardian', { guardianId });
  return { admin, studentId: id, guardianId, student, guardian };
}

async function getDisplayName(user) {
  return (await readBody(user.get('/auth/me'))).displayName;
}

test("updatePerson renames the person's account", async () => {
  const { admin, studentId, student } = await createFamily();
  await readBody(admin.patch(`/people/${studentId}`, { fullName: 'Ana Souza' }));
  expect(await getDisplayName(student)).toBe('Ana Souza');
});

test("updatePerson renames the guardian's account", async () => {
  const { admin, studentId, guardianId, guardian } = await createFamily();
  await readBody(
    admin.patch(`/people/${studentId}`, { guardian: { id: guardianId, fullName: 'Rita Souza' } }),
  );
  expect(await getDisplayName(guardian)).toBe('Rita Souza');
});

test("createPerson renames an existing guardian's account", async () => {
  const { admin, guardianId, guardian } = await createFamily();
  await createTestStudent(admin, {
    fullName: 'Bia Souza',
    guardian: { id: guardianId, fullName: 'Rita Souza' },
  });
  expect(await getDisplayName(guardian)).toBe('Rita Souza');
});

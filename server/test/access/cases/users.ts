import { randomUUID } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import { createTestStudent } from '../../factories/people.js';
import { createTestTask } from '../../factories/tasks.js';
import { inviteTestUser } from '../../factories/users.js';
import type { AccessCases } from '../accessFixture.js';

const password = 'correct horse battery';

export const accessCases: AccessCases = {
  listUnits: ({ unit }) => ({ privateIds: [unit.id] }),
  createUnit: () => ({
    body: { name: 'Santos', currency: 'BRL', timeZone: 'America/Sao_Paulo', countryCode: 'BR' },
  }),
  getUnit: ({ unit }) => ({ params: { id: unit.id } }),
  updateUnit: ({ unit }) => ({ params: { id: unit.id }, body: { legalName: 'Pinheiros Ltda.' } }),
  getRegionOptions: () => ({ sharedWith: 'network' }),

  getIntegrations: () => ({ sharedWith: 'network' }),
  getSettings: ({ unit }) => ({ privateIds: [unit.id] }),
  updateSettings: ({ unit }) => ({ body: { autoCollect: true }, privateIds: [unit.id] }),

  listUsers: ({ student }) => ({ privateIds: [student.user.id] }),
  inviteUser: async ({ admin }) => ({
    body: {
      email: `${randomUUID()}@example.com`,
      role: 'student',
      personId: (await createTestStudent(admin)).id,
    },
  }),
  getUser: ({ student }) => ({ params: { id: student.user.id } }),
  updateUser: ({ student }) => ({ params: { id: student.user.id }, body: { active: false } }),
  resendInvitation: async ({ admin }) => {
    const personId = (await createTestStudent(admin)).id;
    return { params: { id: (await inviteTestUser(admin, { role: 'student', personId })).id } };
  },
  createResetLink: ({ student }) => ({ params: { id: student.user.id } }),
  changeEmail: ({ student }) => ({
    params: { id: student.user.id },
    body: { email: `${randomUUID()}@example.com` },
  }),
  updateCurrentUser: ({ guardian }) => ({ body: { language: 'es' }, privateIds: [guardian.user.id] }),
  changePassword: async ({ server, guardian }) => {
    const passwordHash = await hash(password);
    await server.database
      .updateTable('logins')
      .set({ passwordHash })
      .where('id', '=', guardian.user.loginId)
      .execute();
    return {
      body: { currentPassword: password, password: 'another password' },
      sharedWith: 'network',
    };
  },

  listTasks: async ({ admin }) => ({ privateIds: [(await createTestTask(admin)).id] }),
  listTaskAssignees: ({ admin }) => ({ privateIds: [admin.user.id] }),
  createTask: ({ studentPerson }) => ({ body: { title: 'Call Ana', studentId: studentPerson.id } }),
  getTask: async ({ admin }) => ({ params: { id: (await createTestTask(admin)).id } }),
  updateTask: async ({ admin }) => ({
    params: { id: (await createTestTask(admin)).id },
    body: { done: true },
  }),
  deleteTask: async ({ admin }) => ({ params: { id: (await createTestTask(admin)).id } }),
};

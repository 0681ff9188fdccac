import { describe, expect, test } from 'vitest';
import {
  matchClassScope,
  matchInvoiceScope,
  matchLessonScope,
  matchPayerScope,
  matchStudentScope,
  matchUnitScope,
} from '../../src/access/scope.js';
import { anonymousActor, systemActor } from '../../src/context.js';
import { createTestEnrolment } from '../factories/classes.js';
import { createTestInvoice } from '../factories/finance.js';
import { startTestServer } from '../support/testServer.js';
import { createOwners, createUnknownRoleUser } from './accessFixture.js';

const server = await startTestServer();
const owners = await createOwners(server);
await createTestEnrolment(owners.admin, { studentId: owners.studentPerson.id });
await createTestInvoice(owners.admin, owners.studentPerson.id);
const context = await (await createUnknownRoleUser(owners)).createContext();

describe.each([
  { name: 'unit', tables: ['people'], matchScope: (scoped) => matchUnitScope(scoped, 'people.unitId') },
  { name: 'student', tables: ['people'], matchScope: (scoped) => matchStudentScope(scoped, 'people.id') },
  { name: 'payer', tables: ['payers'], matchScope: (scoped) => matchPayerScope(scoped, 'payers.id') },
  { name: 'invoice', tables: ['invoices'], matchScope: (scoped) => matchInvoiceScope(scoped, 'invoices') },
  { name: 'class', tables: ['classes'], matchScope: matchClassScope },
  { name: 'lesson', tables: ['lessons', 'classes'], matchScope: matchLessonScope },
])('the $name scope', ({ tables, matchScope }) => {
  async function countRows(actor) {
    const query = server.database.selectFrom(tables).where(matchScope({ ...context, actor }));
    return (await query.select(`${tables[0]}.id`).execute()).length;
  }

  test('matches no row for a role that the server does not know', async () => {
    expect(await countRows(context.actor)).toBe(0);
  });

  test('matches no row for the anonymous actor', async () => {
    expect(await countRows(anonymousActor)).toBe(0);
  });

  test('matches rows for the system actor', async () => {
    expect(await countRows(systemActor)).toBeGreaterThan(0);
  });
});

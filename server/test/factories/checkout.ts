import type { TestServer } from '../support/testServer.js';
import { createTestInvoice } from './finance.js';
import { createTestStudent } from './people.js';
import { createTestSchool, loginAsRole } from './users.js';

/** A new school with a signed-in student who has one invoice. */
export async function createTestPayer(server: TestServer, invoiceOverrides = {}) {
  const { unit, admin } = await createTestSchool(server);
  const { id: studentId } = await createTestStudent(admin);
  const invoice = await createTestInvoice(admin, studentId, invoiceOverrides);
  const student = await loginAsRole(server, unit.id, 'student', { personId: studentId });
  return { unit, admin, student, studentId, invoice, installmentId: invoice.installments[0].id };
}

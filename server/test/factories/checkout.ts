import { readBody } from '../support/testClient.js';
import type { TestServer } from '../support/testServer.js';
import { createTestInvoice } from './finance.js';
import { createTestStudent } from './people.js';
import { createTestSchool, loginAsRole, type TestUser } from './users.js';

/** A new school with a signed-in student who has one invoice. */
export async function createTestPayer(server: TestServer, invoiceOverrides = {}) {
  const { unit, admin } = await createTestSchool(server);
  const { id: studentId } = await createTestStudent(admin);
  const invoice = await createTestInvoice(admin, studentId, invoiceOverrides);
  const student = await loginAsRole(server, unit.id, 'student', { personId: studentId });
  return { unit, admin, student, studentId, invoice, installmentId: invoice.installments[0].id };
}

/** A guardian who pays 100.00 for Bruno and 200.00 for Clara. The guardian and Bruno are signed in. */
export async function createPayingGuardian(server: TestServer, invoiceOverrides = {}) {
  const { unit, admin } = await createTestSchool(server);
  const bruno = await createTestStudent(admin, {
    fullName: 'Bruno Carvalho',
    guardianName: 'Paula Carvalho',
  });
  const guardianId = bruno.guardian.id;
  const clara = await createTestStudent(admin, { fullName: 'Clara Carvalho', guardian: { id: guardianId } });
  const invoices = [
    await createTestInvoice(admin, bruno.id, invoiceOverrides),
    await createTestInvoice(admin, clara.id, { amount: '200.00' }),
  ];
  return {
    unit,
    admin,
    guardianId,
    bruno,
    clara,
    guardian: await loginAsRole(server, unit.id, 'guardian', { guardianId }),
    student: await loginAsRole(server, unit.id, 'student', { personId: bruno.id }),
    installmentIds: invoices.map(({ installments }) => installments[0].id),
  };
}

export function requestCheckout(user: TestUser, [id, ...additionalInstallmentIds]: string[]) {
  return user.get(`/installments/${id}/checkout`).query({ additionalInstallmentIds });
}

export function payTestInstallments(user: TestUser, [id, ...additionalInstallmentIds]: string[]) {
  return user.post(`/installments/${id}/pay`, { additionalInstallmentIds });
}

/** Returns the user's newest open notice. */
export async function reportTestPayment(user: TestUser, [id, ...additionalInstallmentIds]: string[]) {
  await readBody(user.post(`/installments/${id}/payment-notices`, { additionalInstallmentIds }));
  return (await readBody(user.get('/pending-payments'))).notices.at(-1);
}

/** A PNG of one pixel. */
export const proofFile = {
  name: 'proof.png',
  content: Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
    'base64',
  ),
};

import { readBody } from '../support/testClient.js';
import type { TestUser } from './users.js';

/** An invoice of one item priced `amount`, in one installment due on 10 April 2027 unless overridden. */
export function createTestInvoice(
  admin: TestUser,
  studentId: string,
  { amount = '100.00', ...overrides }: Record<string, unknown> = {},
) {
  return readBody(
    admin.post('/invoices', {
      studentId,
      kind: 'tuition',
      items: [{ description: 'English B1', quantity: 1, unitPrice: amount }],
      installmentCount: 1,
      firstDueDate: '2027-04-10',
      ...overrides,
    }),
  );
}

export function recordTestPayment(admin: TestUser, installmentId: string, amount: string, overrides = {}) {
  return readBody(
    admin.post(`/installments/${installmentId}/payments`, { amount, method: 'cash', ...overrides }),
  );
}

export function createTestExpense(admin: TestUser, overrides = {}) {
  return readBody(admin.post('/expenses', { category: 'Rent', amount: '4500.00', ...overrides }));
}

export function recordTestReceipt(staff: TestUser, payerId: string, amount: string, overrides = {}) {
  return readBody(staff.post('/receipts', { payerId, amount, method: 'cash', ...overrides }));
}

export function createTestCompany(admin: TestUser, overrides = {}) {
  return readBody(admin.post('/payers', { name: 'Acme Ltda', ...overrides }));
}

import { getSchoolDate, type Account } from './api';

/** One installment of 100.00 that was due ten days ago. */
export function createOverdueInvoice(admin: Account, studentId: string) {
  return admin.post('/invoices', {
    studentId,
    kind: 'tuition',
    items: [{ description: 'English B1', quantity: 1, unitPrice: '100.00' }],
    installmentCount: 1,
    firstDueDate: getSchoolDate(-10),
  });
}

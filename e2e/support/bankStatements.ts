import { createEmptySchool, getSchoolDate } from './api';

/** A school where the guardians of Bruno, Lia and Davi each owe 330.00 since yesterday. */
export async function createSchoolWithDebts() {
  const admin = await createEmptySchool();
  const families = {
    'Bruno Carvalho': 'Paula Carvalho',
    'Lia Silva': 'Márcia Silva',
    'Davi Silva': 'Mauro Silva',
  };
  for (const [fullName, guardianName] of Object.entries(families)) {
    const { id: studentId } = await admin.post('/people', {
      kind: 'student',
      fullName,
      guardian: { fullName: guardianName },
    });
    const items = [{ description: 'Teens A2', quantity: 1, unitPrice: '330.00' }];
    await admin.post('/invoices', { studentId, kind: 'tuition', items, firstDueDate: getSchoolDate(-1) });
  }
  return admin;
}

/** Each row is "memo,amount", and is dated yesterday. */
export function createStatementCsv(...rows: string[]) {
  return ['Date,Description,Amount', ...rows.map((row) => `${getSchoolDate(-1)},${row}`)].join('\n');
}

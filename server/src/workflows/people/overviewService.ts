import type { UnitContext } from '../../context.js';
import { listUnacceptedContracts } from '../../modules/documents/index.js';
import { findStudentDebts } from '../../modules/finance/index.js';
import { getFamily, getPerson } from '../../modules/people/index.js';
import { formatAmount, sumAmounts } from '../../values/money.js';
import type { StudentOverview } from './schemas.js';

async function findAmountDue(context: UnitContext, studentId: string): Promise<StudentOverview['amountDue']> {
  const debts = await findStudentDebts(context, studentId, context.today);
  const dueDebts = debts.filter(({ dueDate }) => dueDate <= context.today);
  const [oldestDebt] = dueDebts;
  if (!oldestDebt) return null;
  const amount = sumAmounts(dueDebts.flatMap(({ unpaidAmount, lateFee }) => [unpaidAmount, lateFee]));
  return {
    amount: formatAmount(amount, context.unit.currency),
    oldestDueDate: oldestDebt.dueDate,
    payerId: oldestDebt.payerId,
  };
}

export async function getStudentOverview(context: UnitContext, studentId: string): Promise<StudentOverview> {
  const { fullName: studentName } = await getPerson(context, studentId, 'student');
  const [family, amountDue, unacceptedContracts] = await Promise.all([
    getFamily(context, studentId),
    findAmountDue(context, studentId),
    listUnacceptedContracts(context, studentId),
  ]);
  return { ...family, studentName, amountDue, unacceptedContracts };
}

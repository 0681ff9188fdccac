import type { UnitContext } from '../../context.js';
import { ConflictError, NotFoundError } from '../../errors/httpErrors.js';
import { formatAmount, parsePositiveAmount } from '../../values/money.js';
import { findStatements } from '../statements/index.js';
import { deletePayExtraRow, insertPayExtra } from './queries.js';
import type { CreatePayExtraInput, PayExtra } from './schemas.js';
import { getTeacher, recordPayActivity } from './teacherService.js';

export async function createPayExtra(
  context: UnitContext,
  { teacherId, month, description, isDeduction, ...input }: CreatePayExtraInput,
): Promise<PayExtra> {
  const { currency } = context.unit;
  const teacher = await getTeacher(context, teacherId);
  const magnitude = parsePositiveAmount(input.amount, currency, 'amount');
  const [statement] = await findStatements(context, { kind: 'pay', teacherId, month });
  if (statement)
    throw new ConflictError('statement_exists', `month ${month} has the statement ${statement.id}`);
  const amount = formatAmount(isDeduction ? magnitude.neg() : magnitude, currency);
  const extra = await insertPayExtra(context, { teacherId, month, description, amount });
  await recordPayActivity(context, 'pay_extra_added', teacher, { amount, month });
  return extra;
}

/** A statement that has the extra keeps it, and the next one takes it back. */
export async function deletePayExtra(context: UnitContext, id: string): Promise<void> {
  const extra = await deletePayExtraRow(context, id);
  if (!extra) throw new NotFoundError('pay extra', id);
  const teacher = await getTeacher(context, extra.teacherId);
  await recordPayActivity(context, 'pay_extra_deleted', teacher, {
    amount: extra.amount,
    month: extra.month,
  });
}

import type { UnitContext } from '../../context.js';
import { isForeignKeyViolation } from '../../database/constraintErrors.js';
import { NotFoundError } from '../../errors/httpErrors.js';
import type { Page } from '../../http/pagination.js';
import { normalizeAmount } from '../../values/money.js';
import { getEditablePerson } from '../people/index.js';
import { deletePayRateRow, findPayRates, upsertPayRate } from './queries.js';
import type { CreatePayRateInput, PayRate } from './schemas.js';
import { getTeacher, recordPayActivity } from './teacherService.js';

export async function listPayRates(context: UnitContext, teacherId: string): Promise<Page<PayRate>> {
  await getTeacher(context, teacherId);
  return { items: await findPayRates(context, teacherId), nextCursor: null };
}

export async function setPayRate(
  context: UnitContext,
  teacherId: string,
  input: CreatePayRateInput,
): Promise<PayRate> {
  const teacher = await getEditablePerson(context, teacherId, 'teacher');
  const hourlyRate = normalizeAmount(input.hourlyRate, context.unit.currency, 'hourlyRate');
  const { id } = await upsertPayRate(context, { ...input, teacherId, hourlyRate }).catch((error: unknown) => {
    throw isForeignKeyViolation(error) ? new NotFoundError('class', String(input.classId)) : error;
  });
  await recordPayActivity(context, 'pay_rate_set', teacher, { amount: hourlyRate, date: input.startDate });
  const rate = (await findPayRates(context, teacherId)).find((candidate) => candidate.id === id);
  if (!rate) throw new NotFoundError('pay rate', id);
  return rate;
}

export async function deletePayRate(context: UnitContext, id: string): Promise<void> {
  const rate = await deletePayRateRow(context, id);
  if (!rate) throw new NotFoundError('pay rate', id);
  const teacher = await getTeacher(context, rate.teacherId);
  await recordPayActivity(context, 'pay_rate_deleted', teacher, {
    amount: rate.hourlyRate,
    date: rate.startDate,
  });
}

import Big from 'big.js';
import type { RequestContext } from '../../../context.js';
import { ConflictError, InvalidFieldError, NotFoundError } from '../../../errors/httpErrors.js';
import { formatAmount, normalizeAmount } from '../../../values/money.js';
import { recordActivity } from '../../activity/index.js';
import {
  deleteClosing,
  findClosing,
  findClosings,
  findLatestOwnClosing,
  sumOwnCash,
  upsertClosing,
  type ClosingRow,
} from './closingQueries.js';
import type { CashCount, CloseTillInput, PreviewClosingInput, TillClosing } from './closingSchemas.js';

type StoredAmounts = Omit<CashCount, 'currency' | 'expectedAmount' | 'difference'>;

function calculateCashCount(amounts: StoredAmounts, currency: string): CashCount {
  const { openingFloat, cashIn, cashRefunded, cashRemoved, countedAmount } = amounts;
  const expectedAmount = new Big(openingFloat).plus(cashIn).minus(cashRefunded).minus(cashRemoved);
  return {
    currency,
    openingFloat: formatAmount(openingFloat, currency),
    cashIn: formatAmount(cashIn, currency),
    cashRefunded: formatAmount(cashRefunded, currency),
    cashRemoved: formatAmount(cashRemoved, currency),
    expectedAmount: formatAmount(expectedAmount, currency),
    countedAmount: formatAmount(countedAmount, currency),
    difference: formatAmount(new Big(countedAmount).minus(expectedAmount), currency),
  };
}

function toClosing({ unit }: RequestContext, row: ClosingRow): TillClosing {
  return { ...row, ...calculateCashCount(row, unit.currency) };
}

export async function listClosings(context: RequestContext, date: string): Promise<TillClosing[]> {
  return (await findClosings(context, date)).map((row) => toClosing(context, row));
}

/** Throws 404 unless the till is the actor's own, or they may see revenue. */
export async function getClosing(context: RequestContext, id: string): Promise<TillClosing> {
  const row = await findClosing(context, id);
  if (!row) throw new NotFoundError('tillClosing', id);
  return toClosing(context, row);
}

async function planClosing(
  context: RequestContext,
  input: PreviewClosingInput,
): Promise<StoredAmounts & { date: string }> {
  const { date = context.today } = input;
  if (date > context.today) throw new InvalidFieldError('date', 'future_date', `date ${date} is after today`);
  const latestClosing = await findLatestOwnClosing(context, date);
  const { currency } = context.unit;
  const parseField = (field: 'openingFloat' | 'cashRemoved' | 'countedAmount', defaultAmount = '0'): string =>
    normalizeAmount(input[field] ?? defaultAmount, currency, field);
  return {
    date,
    ...(await sumOwnCash(context, date)),
    openingFloat: parseField('openingFloat', latestClosing?.openingFloat),
    cashRemoved: parseField('cashRemoved'),
    countedAmount: parseField('countedAmount'),
  };
}

export async function previewClosing(
  context: RequestContext,
  input: PreviewClosingInput,
): Promise<CashCount> {
  return calculateCashCount(await planClosing(context, input), context.unit.currency);
}

function recordClosingActivity(
  context: RequestContext,
  type: 'till_closed' | 'till_closed_with_difference' | 'till_reopened',
  { userId, staffName, date, difference, currency }: TillClosing,
): Promise<void> {
  const parameters = { name: staffName, date, amount: difference, currency };
  return recordActivity(context, { type, parameters, entity: 'user', entityId: userId });
}

/** Closes the actor's own till of one day. A closing is replaced only when cash has moved since. */
export async function closeTill(context: RequestContext, input: CloseTillInput): Promise<TillClosing> {
  const plan = await planClosing(context, input);
  const latestClosing = await findLatestOwnClosing(context, plan.date);
  if (latestClosing?.date === plan.date && !latestClosing.isOutdated) {
    throw new ConflictError('till_already_closed', `the till of ${plan.date} is closed`);
  }
  const { id } = await upsertClosing(context, { ...plan, note: input.note ?? null });
  const closing = await getClosing(context, id);
  const isBalanced = new Big(closing.difference).eq(0);
  await recordClosingActivity(context, isBalanced ? 'till_closed' : 'till_closed_with_difference', closing);
  return closing;
}

/** Discards the count, so that its staff member can close the till again. */
export async function reopenTill(context: RequestContext, id: string): Promise<void> {
  const closing = await getClosing(context, id);
  await deleteClosing(context, id);
  await recordClosingActivity(context, 'till_reopened', closing);
}

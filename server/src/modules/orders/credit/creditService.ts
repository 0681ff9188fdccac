import type Big from 'big.js';
import type { RequestContext } from '../../../context.js';
import { ConflictError, InvalidFieldError, NotFoundError } from '../../../errors/httpErrors.js';
import { toPage, type Page, type PageQuery } from '../../../http/pagination.js';
import { formatAmount, parseAmount } from '../../../values/money.js';
import { recordActivities } from '../../activity/index.js';
import { getUnit } from '../../units/index.js';
import type { AdjustCreditInput, CreditTransaction, TransferCreditInput } from '../schemas.js';
import {
  findCreditTransactions,
  insertCreditTransactions,
  lockCreditAccounts,
  type CreditAccount,
  type NewCreditTransaction,
} from './creditQueries.js';

export async function listCreditTransactions(
  context: RequestContext,
  unitId: string,
  query: PageQuery,
): Promise<Page<CreditTransaction>> {
  await getUnit(context, unitId);
  const transactions = await findCreditTransactions(context, unitId, query);
  return toPage(transactions, query.limit, (transaction) => [transaction.sequence]);
}

export function getCreditAccount(accounts: CreditAccount[], unitId: string): CreditAccount {
  const account = accounts.find(({ id }) => id === unitId);
  if (!account) throw new NotFoundError('unit', unitId);
  return account;
}

function parseCreditAmount(amount: string, currency: string): Big {
  const value = parseAmount(amount, currency, 'amount');
  if (value.eq(0)) throw new InvalidFieldError('amount', 'too_small', 'amount must not be 0');
  return value;
}

type ManualChange = Omit<NewCreditTransaction, 'amount' | 'unitId'> & { account: CreditAccount; amount: Big };

async function applyManualChanges(context: RequestContext, changes: ManualChange[]): Promise<void> {
  await insertCreditTransactions(
    context,
    changes.map(({ account, amount, ...columns }) => ({
      ...columns,
      unitId: account.id,
      amount: formatAmount(amount, account.currency),
    })),
  );
  await recordActivities(
    context,
    changes.map(({ account: { id, name, currency }, amount }) => ({
      type: amount.gt(0) ? 'credit_added' : 'credit_removed',
      parameters: { unit: name, amount: formatAmount(amount.abs(), currency), currency },
      unitId: id,
      entity: 'unit',
      entityId: id,
    })),
  );
}

async function getLatestTransaction(context: RequestContext, unitId: string): Promise<CreditTransaction> {
  const [transaction] = await findCreditTransactions(context, unitId, { limit: 1 });
  if (!transaction) throw new NotFoundError('creditTransaction of unit', unitId);
  return transaction;
}

/** Adds or removes credit. A removal may leave the balance below 0, as an override may. */
export async function adjustCredit(
  context: RequestContext,
  unitId: string,
  { amount, note }: AdjustCreditInput,
): Promise<CreditTransaction> {
  const account = getCreditAccount(await lockCreditAccounts(context, [unitId]), unitId);
  await applyManualChanges(context, [
    { account, kind: 'adjustment', amount: parseCreditAmount(amount, account.currency), note },
  ]);
  return getLatestTransaction(context, unitId);
}

/** Returns the debit of `fromUnitId`. */
export async function transferCredit(
  context: RequestContext,
  fromUnitId: string,
  { toUnitId, note, ...input }: TransferCreditInput,
): Promise<CreditTransaction> {
  if (toUnitId === fromUnitId) {
    throw new InvalidFieldError('toUnitId', 'invalid', `toUnitId must differ from the source ${fromUnitId}`);
  }
  const accounts = await lockCreditAccounts(context, [fromUnitId, toUnitId]);
  const source = getCreditAccount(accounts, fromUnitId);
  const target = getCreditAccount(accounts, toUnitId);
  const { currency } = source;
  if (target.currency !== currency) {
    throw new ConflictError('credit_currency_mismatch', `cannot transfer ${currency} to ${target.currency}`);
  }
  const amount = parseCreditAmount(input.amount, currency);
  if (amount.gt(source.creditBalance)) {
    throw new ConflictError(
      'insufficient_credit',
      `amount ${input.amount} exceeds creditBalance ${source.creditBalance}`,
      {
        unitName: source.name,
        currency,
        creditBalance: formatAmount(source.creditBalance, currency),
        shortfallAmount: formatAmount(amount.minus(source.creditBalance), currency),
      },
    );
  }
  await applyManualChanges(context, [
    { account: source, kind: 'transfer', amount: amount.neg(), counterpartUnitId: toUnitId, note },
    { account: target, kind: 'transfer', amount, counterpartUnitId: fromUnitId, note },
  ]);
  return getLatestTransaction(context, fromUnitId);
}

import Big from 'big.js';
import type { UnitContext } from '../../context.js';
import { getTranslator } from '../../i18n/translator.js';
import { getTransferOptions } from '../../modules/checkout/index.js';
import { findPortalDebts, findReceiptPayments, type DebtRow } from '../../modules/finance/index.js';
import { listBalancesDue, type BalanceDue } from '../../modules/portal/index.js';
import { formatDate } from '../../values/dates.js';
import { getLocale, type Language } from '../../values/language.js';
import { formatCurrency, sumAmounts } from '../../values/money.js';
import { createMenuAnswer, type Answer } from './answers.js';
import { findSharedRows, type Family } from './family.js';
import { findRecentReceipts, findStudentsWithFinanceAccess } from './queries.js';

function formatNames(names: string[], language: Language): string {
  return new Intl.ListFormat(getLocale(language)).format(names);
}

/** Null when some holder of the number may see no student's finance. */
async function listPaidForNames(family: Family): Promise<string[] | null> {
  const students = await findSharedRows(family, findStudentsWithFinanceAccess, ({ id }) => id);
  return students.length > 0 ? students.map(({ fullName }) => fullName) : null;
}

function findFamilyDebts(family: Family): Promise<DebtRow[]> {
  const studentIds = family.students.map(({ id }) => id);
  const findDebts = (holder: UnitContext): Promise<DebtRow[]> =>
    findPortalDebts(holder, studentIds, holder.actor.guardianId ?? holder.actor.personId);
  return findSharedRows(family, findDebts, ({ installmentId }) => installmentId);
}

/** The Pix code is a message of its own, because WhatsApp copies only whole messages. */
async function describeBalance(
  context: UnitContext,
  balance: BalanceDue,
  language: Language,
): Promise<Answer[]> {
  const t = getTranslator(language, 'selfService', 'balance');
  const summary = t(balance.isOverdue ? 'overdue' : 'due', {
    names: formatNames(balance.studentNames, language),
    amount: formatCurrency(balance.amount, context.unit.currency, language),
    overdueAmount: formatCurrency(balance.overdueAmount, context.unit.currency, language),
    date: formatDate(balance.dueDate, language),
  });
  if (balance.noticeStatus === 'pending')
    return [createMenuAnswer(`${summary}\n\n${t('reported')}`, language)];

  const { pixCode, transferInstructions } = await getTransferOptions(context, balance.amount);
  const instructions = pixCode ? t('pix') : (transferInstructions ?? t('payAtSchool'));
  const answer = createMenuAnswer(`${summary}\n\n${instructions}`, language);
  return pixCode ? [answer, { text: pixCode }] : [answer];
}

/** The same amounts as the family's Home in the app. */
export async function answerBalance(
  context: UnitContext,
  family: Family,
  language: Language,
): Promise<Answer[] | null> {
  const names = await listPaidForNames(family);
  if (!names) return null;
  const debts = (await findFamilyDebts(family)).toSorted((first, second) =>
    first.dueDate.localeCompare(second.dueDate),
  );
  if (debts.length === 0) {
    const t = getTranslator(language, 'selfService', 'balance');
    return [createMenuAnswer(t('nothingDue', { names: formatNames(names, language) }), language)];
  }
  const balances = await listBalancesDue(context, debts);
  return (await Promise.all(balances.map((balance) => describeBalance(context, balance, language)))).flat();
}

export async function answerReceipt(
  context: UnitContext,
  family: Family,
  language: Language,
): Promise<Answer[] | null> {
  if (!(await listPaidForNames(family))) return null;
  const t = getTranslator(language, 'selfService', 'receipt');
  const receipts = await findSharedRows(
    family,
    (holder) => findRecentReceipts(holder, family.students),
    ({ id }) => id,
  );
  const [receipt] = receipts.toSorted(
    (first, second) => second.receivedOn.localeCompare(first.receivedOn) || second.number - first.number,
  );
  if (!receipt) return [createMenuAnswer(t('none'), language)];

  const payments = await findSharedRows(
    family,
    (holder) => findReceiptPayments(holder, receipt.id),
    ({ id }) => id,
  );
  const lines = payments.filter(({ remainingAmount }) => new Big(remainingAmount).gt(0));
  // Only its payer may see the rest of a receipt: other students' lines, and credit.
  const isWholeReceipt =
    receipt.isOwn && family.guardianContexts.length + family.studentContexts.length === 1;
  const total = isWholeReceipt
    ? receipt.remainingAmount
    : sumAmounts(lines.map((line) => line.remainingAmount));
  const formatMoney = (amount: Big | string): string =>
    formatCurrency(amount, context.unit.currency, language);
  const summary = t('summary', {
    number: receipt.number,
    amount: formatMoney(total),
    date: formatDate(receipt.receivedOn, language),
    method: getTranslator(language, 'finance')(`methods.${receipt.method}`),
  });
  const details = lines.map((line) => t('line', { ...line, amount: formatMoney(line.remainingAmount) }));
  return [createMenuAnswer([summary, ...details].join('\n'), language)];
}

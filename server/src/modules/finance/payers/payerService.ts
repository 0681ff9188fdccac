import type { UnitContext } from '../../../context.js';
import { ConflictError, InvalidFieldError, NotFoundError } from '../../../errors/httpErrors.js';
import { toPage, type Page, type PageQuery } from '../../../http/pagination.js';
import { countDaysBetween } from '../../../values/dates.js';
import { formatAmount, sumAmounts } from '../../../values/money.js';
import { parsePhone } from '../../../values/phone.js';
import { recordActivity, type Activity } from '../../activity/index.js';
import { isStaffActor } from '../financeAccess.js';
import { findPayerDebts, type DebtRow } from '../payments/debtQueries.js';
import { findPayerHistory, type BalanceRow } from './balanceQueries.js';
import {
  deleteCompanyRow,
  findFamilyPayers,
  findPayer,
  findPayerSummaries,
  findPayerSummary,
  insertCompany,
  updateCompanyRow,
} from './payerQueries.js';
import type {
  CreateCompanyInput,
  Payer,
  PayerAccount,
  PayerBalance,
  PayerHistoryEntry,
  PayerInstallment,
  PayerQuery,
  PayerSummary,
  UpdateCompanyInput,
} from './payerSchemas.js';

function toPayerBalance(row: BalanceRow, currency: string): PayerBalance {
  return {
    currency,
    unpaidAmount: formatAmount(row.unpaidAmount, currency),
    overdueAmount: formatAmount(row.overdueAmount, currency),
    lateFee: formatAmount(row.lateFee, currency),
    creditAmount: formatAmount(row.creditAmount, currency),
  };
}

export function toPayerInstallment(debt: DebtRow, asOf: string, currency: string): PayerInstallment {
  return {
    ...debt,
    id: debt.installmentId,
    number: debt.installmentNumber,
    daysOverdue: Math.max(0, countDaysBetween(debt.dueDate, asOf)),
    isDue: debt.dueDate <= asOf,
    unpaidAmount: formatAmount(debt.unpaidAmount, currency),
    lateFee: formatAmount(debt.lateFee, currency),
    amountDue: formatAmount(sumAmounts([debt.unpaidAmount, debt.lateFee]), currency),
  };
}

/** Throws 404 unless the actor is staff or that payer. */
export async function getPayer(context: UnitContext, id: string): Promise<Payer> {
  const payer = await findPayer(context, id);
  if (!payer) throw new NotFoundError('payer', id);
  return payer;
}

/** Like `getPayer`, and refuses a payer other than the student, one of their guardians or a company. */
export async function getEligiblePayer(context: UnitContext, studentId: string, id: string): Promise<Payer> {
  const payer = await getPayer(context, id);
  if (payer.kind === 'company') return payer;
  if ((await findFamilyPayers(context, studentId)).some((option) => option.id === id)) return payer;
  const message = `payerId ${id} must be studentId ${studentId}, one of their guardians or a company`;
  throw new InvalidFieldError('payerId', 'invalid', message);
}

export async function getPayerSummary(context: UnitContext, id: string): Promise<PayerSummary> {
  const row = await findPayerSummary(context, id);
  if (!row) throw new NotFoundError('payer', id);
  return { ...row, ...toPayerBalance(row, context.unit.currency) };
}

export async function getPayerAccount(context: UnitContext, id: string): Promise<PayerAccount> {
  const { today, unit } = context;
  const summary = await getPayerSummary(context, id);
  const debts = await findPayerDebts(context, id, today);
  const installments = debts.map((debt) => toPayerInstallment(debt, today, unit.currency));
  const dueAmounts = installments.filter(({ isDue }) => isDue).map(({ amountDue }) => amountDue);
  return {
    ...summary,
    today,
    installments,
    dueNowAmount: formatAmount(sumAmounts(dueAmounts), unit.currency),
    overdueAmountDue: formatAmount(sumAmounts([summary.overdueAmount, summary.lateFee]), unit.currency),
  };
}

export async function listPayers(context: UnitContext, query: PayerQuery): Promise<Page<PayerSummary>> {
  const rows = await findPayerSummaries(context, query);
  const payers = rows.map((row) => ({ ...row, ...toPayerBalance(row, context.unit.currency) }));
  return toPage(payers, query.limit, (payer) => [payer.searchName, payer.id]);
}

export async function listPayerHistory(
  context: UnitContext,
  id: string,
  query: PageQuery,
): Promise<Page<PayerHistoryEntry>> {
  await getPayer(context, id);
  const entries = (await findPayerHistory(context, id, query)).map((row) => ({
    ...row,
    currency: context.unit.currency,
    reason: isStaffActor(context) ? row.reason : null,
  }));
  return toPage(entries, query.limit, (entry) => [entry.date, entry.sequence]);
}

async function recordCompanyActivity(
  context: UnitContext,
  type: Activity['type'],
  id: string,
): Promise<Payer> {
  const company = await getPayer(context, id);
  await recordActivity(context, { type, parameters: { name: company.name }, entity: 'payer', entityId: id });
  return company;
}

export async function createCompany(context: UnitContext, input: CreateCompanyInput): Promise<Payer> {
  const phone = parsePhone(input.phone, context.unit.countryCode);
  const { id } = await insertCompany(context, { ...input, phone });
  return recordCompanyActivity(context, 'company_created', id);
}

export async function updateCompany(
  context: UnitContext,
  id: string,
  input: UpdateCompanyInput,
): Promise<Payer> {
  const phone = parsePhone(input.phone, context.unit.countryCode);
  if (!(await updateCompanyRow(context, id, { ...input, phone }))) throw new NotFoundError('company', id);
  return recordCompanyActivity(context, 'company_updated', id);
}

/** It must run in a transaction. */
export async function deleteCompany(context: UnitContext, id: string): Promise<void> {
  if ((await getPayer(context, id)).kind !== 'company') throw new NotFoundError('company', id);
  await recordCompanyActivity(context, 'company_deleted', id);
  if (await deleteCompanyRow(context, id)) return;
  throw new ConflictError('company_in_use', `company ${id} has students, enrolments, invoices or receipts`);
}

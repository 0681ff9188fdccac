import { createAllUnitContexts } from '../../../access/unitContext.js';
import { runInTransaction, type Context, type UnitContext } from '../../../context.js';
import { decodeCursor, nameSortKeySchema, toPage, type PageQuery } from '../../../http/pagination.js';
import { getTranslator } from '../../../i18n/translator.js';
import { getNextMonthStart } from '../../../values/dates.js';
import { assertExpectedAmount, formatAmount, sumAmounts } from '../../../values/money.js';
import { recordActivity } from '../../activity/index.js';
import {
  getEnrolment,
  markEnrolmentsBilled,
  publishStudentChanges,
  recordEnrolmentActivity,
} from '../../enrolments/index.js';
import { raiseTask, resolveTask } from '../../tasks/index.js';
import { getUnitSettings } from '../../units/index.js';
import { buildFeeInvoice } from './chargeInvoices.js';
import {
  buildMonthInvoice,
  discountReducedTotal,
  getReducedTotal,
  type PendingInvoice,
} from './monthInvoice.js';
import { findPendingFees, findPendingMonths } from './pendingChargeQueries.js';
import type { ChargeSelection, PendingCharges } from './pendingChargeSchemas.js';
import { issuePendingInvoices } from './pendingInvoiceService.js';

const TASK_KEY = 'pending_charges';

interface EnrolmentCharges {
  enrolmentId: string;
  studentId: string;
  studentName: string;
  invoices: PendingInvoice[];
}

type SortKey = [studentName: string, enrolmentId: string];

function getSortKey({
  studentName,
  enrolmentId,
}: Pick<EnrolmentCharges, 'studentName' | 'enrolmentId'>): SortKey {
  return [studentName, enrolmentId];
}

function compareSortKeys([firstName, firstId]: SortKey, [secondName, secondId]: SortKey): number {
  return firstName.localeCompare(secondName) || firstId.localeCompare(secondId);
}

/**
 * The monthly and enrolment fee invoices that are waiting to be issued, by enrolment. A wholly waived month stays
 * pending until its enrolment has an amount to charge.
 */
async function planCharges(context: UnitContext): Promise<EnrolmentCharges[]> {
  const months = await findPendingMonths(context);
  const fees = await findPendingFees(context);
  const rows = [
    ...months.map((month) => ({ ...month, invoice: buildMonthInvoice(context, month) })),
    ...fees.map((fee) => ({ ...fee, invoice: buildFeeInvoice(context, fee) })),
  ];
  const chargesByEnrolmentId = new Map<string, EnrolmentCharges>();
  for (const { enrolmentId, studentId, studentName, invoice } of rows) {
    if (!invoice) continue;
    const invoices = [...(chargesByEnrolmentId.get(enrolmentId)?.invoices ?? []), invoice];
    chargesByEnrolmentId.set(enrolmentId, { enrolmentId, studentId, studentName, invoices });
  }
  return [...chargesByEnrolmentId.values()]
    .filter(({ invoices }) => invoices.some((invoice) => getReducedTotal(invoice).gt(0)))
    .sort((first, second) => compareSortKeys(getSortKey(first), getSortKey(second)));
}

function summarizeCharges({ unit }: UnitContext, charges: EnrolmentCharges[]): PendingCharges {
  const sumTotals = (invoices: PendingInvoice[]): string =>
    formatAmount(sumAmounts(invoices.map(getReducedTotal)), unit.currency);
  const allInvoices = charges.flatMap(({ invoices }) => invoices);
  return {
    items: charges.map(({ invoices, ...enrolment }) => ({
      ...enrolment,
      descriptions: invoices.flatMap(({ items }) => items.map(({ description }) => description)),
      amount: sumTotals(invoices),
    })),
    nextCursor: null,
    invoiceCount: allInvoices.length,
    total: sumTotals(allInvoices),
  };
}

/** Keeps one task open for as long as charges are waiting. */
export async function updatePendingChargesTask(context: UnitContext): Promise<void> {
  if ((await planCharges(context)).length === 0) return resolveTask(context, TASK_KEY);
  const t = getTranslator(context.unit.language, 'finance', 'pendingChargesTask');
  await raiseTask(context, { title: t('title'), note: t('note'), deduplicationKey: TASK_KEY });
}

/** Marks the selected charges as billed, so that no later call returns them. */
async function claimCharges(
  context: UnitContext,
  { enrolmentId, expectedAmount }: ChargeSelection,
): Promise<EnrolmentCharges[]> {
  const charges = (await planCharges(context)).filter(
    (charge) => !enrolmentId || charge.enrolmentId === enrolmentId,
  );
  assertExpectedAmount(summarizeCharges(context, charges).total, expectedAmount, context.unit.currency);
  await markEnrolmentsBilled(
    context,
    charges.map((charge) => charge.enrolmentId),
    getNextMonthStart(context.today),
  );
  await publishStudentChanges(context, charges);
  await updatePendingChargesTask(context);
  return charges;
}

/** `total` and `invoiceCount` cover every page, so all charges are planned before the page is cut. */
export async function listPendingCharges(
  context: UnitContext,
  { limit, cursor }: PageQuery,
): Promise<PendingCharges> {
  const cursorKey = cursor ? decodeCursor(cursor, nameSortKeySchema) : undefined;
  const { items, ...totals } = summarizeCharges(context, await planCharges(context));
  const remainingItems = items.filter(
    (item) => !cursorKey || compareSortKeys(getSortKey(item), cursorKey) > 0,
  );
  return { ...totals, ...toPage(remainingItems, limit, getSortKey) };
}

/** Returns the charges that it issued. */
export async function issuePendingCharges(
  context: UnitContext,
  selection: ChargeSelection,
): Promise<PendingCharges> {
  if (selection.enrolmentId) await getEnrolment(context, selection.enrolmentId);
  const charges = await claimCharges(context, selection);
  const summary = summarizeCharges(context, charges);
  if (charges.length === 0) return summary;
  await issuePendingInvoices(
    context,
    charges.flatMap(({ invoices }) => invoices),
  );
  await recordActivity(context, {
    type: 'charges_issued',
    parameters: { amount: summary.total, currency: context.unit.currency },
    entity: 'unit',
    entityId: context.unit.id,
  });
  return summary;
}

/** The skipped amounts are never charged. A month that a pause or a leaving lowered is invoiced at zero. */
export async function skipPendingCharges(
  context: UnitContext,
  selection: ChargeSelection & { enrolmentId: string },
): Promise<PendingCharges> {
  const enrolment = await getEnrolment(context, selection.enrolmentId);
  const charges = await claimCharges(context, selection);
  const summary = summarizeCharges(context, charges);
  const reducedInvoices = charges
    .flatMap(({ invoices }) => invoices)
    .filter(({ reductions = [] }) => reductions.length > 0)
    .map((invoice) => discountReducedTotal(invoice, context.unit.currency));
  if (reducedInvoices.length > 0) await issuePendingInvoices(context, reducedInvoices);
  if (summary.invoiceCount > 0) {
    const parameters = { amount: summary.total, currency: context.unit.currency };
    await recordEnrolmentActivity(context, 'charges_skipped', enrolment, parameters);
  }
  return summary;
}

/** Issues the waiting charges with auto-collect on, and otherwise asks staff to confirm them. */
export function collectUnitCharges(unitContext: UnitContext): Promise<void> {
  return runInTransaction(unitContext, async (context) => {
    if ((await getUnitSettings(context)).autoCollect) await issuePendingCharges(context, {});
    else await updatePendingChargesTask(context);
  });
}

/** One unit's failure does not stop the others. The next run retries it. */
export async function collectPendingCharges(context: Context): Promise<void> {
  for (const unitContext of await createAllUnitContexts(context)) {
    await collectUnitCharges(unitContext).catch((error: unknown) => {
      context.logger.error({ error, unitId: unitContext.unit.id }, 'collectUnitCharges failed');
    });
  }
}

import Big from 'big.js';
import { countDaysBetween } from '../../../values/dates.js';
import { sumAmounts } from '../../../values/money.js';
import { groupBy } from '../../../values/groupBy.js';
import type { MatchReason } from '../lines/lineSchemas.js';
import { findDebtFit, type Debt } from './debtFit.js';

// A transfer made before a long weekend is booked days later.
const NEAR_DAY_COUNT = 5;
// Staff can record a transfer weeks after it arrived. A whole month would reach the next installment's.
const FAR_DAY_COUNT = 20;

export interface Credit {
  date: string;
  amount: string;
}

/** A receipt that has no bank line, or an open payment notice. */
export interface Transfer extends Credit {
  id: string;
  payerId: string;
}

type ReceiptGroup = Transfer & { ids: string[] };

/** What a credit is recorded against. With no receiptIds or noticeId, it becomes a plain receipt. */
export interface Target {
  reasons: MatchReason[];
  receiptIds?: string[];
  noticeId?: string;
  installmentIds?: string[];
  waivedLateFee?: string;
  /** True when the credit pays an installment that is due over FAR_DAY_COUNT days later. */
  isAdvance?: boolean;
  /** True when the credit pays an installment of a later calendar month than its own. */
  paysLaterMonth?: boolean;
}

export interface TargetRecords {
  receipts: Transfer[];
  notices: (Transfer & { installmentIds: string[] })[];
  /** Oldest first. */
  debts: Debt[];
  lateFees: { installmentId: string; date: string; lateFee: string }[];
}

function countDaysApart(first: Credit, second: Credit): number {
  return Math.abs(countDaysBetween(first.date, second.date));
}

function findNearestTransfer<TTransfer extends Transfer>(
  transfers: TTransfer[] | undefined,
  credit: Credit,
  isAvailable: (transfer: TTransfer) => boolean,
): TTransfer | undefined {
  return transfers
    ?.filter(isAvailable)
    .filter((transfer) => countDaysApart(credit, transfer) <= FAR_DAY_COUNT)
    .sort((first, second) => countDaysApart(credit, first) - countDaysApart(credit, second))[0];
}

function listTargetIds({ receiptIds = [], noticeId, installmentIds = [] }: Target): string[] {
  return [...receiptIds, noticeId, ...installmentIds].filter((id) => id !== undefined);
}

function toAmountKey(amount: Big | string): string {
  return new Big(amount).toString();
}

/** Each receipt, then a payer's receipts of one day together: staff can record one transfer in several parts. */
function listReceiptGroups(receipts: Transfer[]): ReceiptGroup[] {
  const dayGroups = [...groupBy(receipts, ({ payerId, date }) => payerId + date).values()];
  const groups = [...receipts.map((receipt) => [receipt]), ...dayGroups.filter(({ length }) => length > 1)];
  return groups.flatMap((group) => {
    const ids = group.map(({ id }) => id);
    const amount = toAmountKey(sumAmounts(group.map((receipt) => receipt.amount)));
    return group.slice(0, 1).map((receipt) => ({ ...receipt, ids, amount }));
  });
}

function toPayerAmountKey({ payerId, amount }: { payerId: string; amount: Big | string }): string {
  return `${payerId} ${toAmountKey(amount)}`;
}

/** Finds what a payer's credit pays: a recorded receipt, else a reported transfer, else installments. */
export class TargetIndex {
  private readonly receiptsByPayer: Map<string, Transfer[]>;
  private readonly receiptGroupsByPayerAmount: Map<string, ReceiptGroup[]>;
  private readonly noticesByPayerAmount: Map<string, TargetRecords['notices']>;
  private readonly debtsByPayer: Map<string, Debt[]>;
  private readonly lateFeesByInstallment: Map<string, TargetRecords['lateFees']>;
  private readonly transfersByAmount: Map<string, Transfer[]>;
  private readonly duePaymentsByAmount: Map<string, Transfer[]>;
  private readonly reservedIds = new Set<string>();

  constructor({ receipts, notices, debts, lateFees }: TargetRecords) {
    this.receiptsByPayer = groupBy(receipts, ({ payerId }) => payerId);
    this.receiptGroupsByPayerAmount = groupBy(listReceiptGroups(receipts), toPayerAmountKey);
    this.noticesByPayerAmount = groupBy(notices, toPayerAmountKey);
    this.debtsByPayer = groupBy(debts, ({ payerId }) => payerId);
    this.lateFeesByInstallment = groupBy(lateFees, ({ installmentId }) => installmentId);
    this.transfersByAmount = groupBy([...receipts, ...notices], ({ amount }) => toAmountKey(amount));
    const duePayments = [...groupBy(debts, (debt) => debt.payerId + debt.dueDate).values()].flatMap(
      (group) => {
        const amount = toAmountKey(sumAmounts(group.map(({ unpaidAmount }) => unpaidAmount)));
        return group.slice(0, 1).map(({ id, payerId, dueDate }) => ({ id, payerId, date: dueDate, amount }));
      },
    );
    this.duePaymentsByAmount = groupBy(duePayments, ({ amount }) => amount);
  }

  /** Whether the credit fits the payer, even if another credit has reserved what it fits. */
  hasTarget(payerId: string, credit: Credit): boolean {
    return this.searchTarget(payerId, credit, new Set()) !== undefined;
  }

  findTarget(payerId: string, credit: Credit): Target | undefined {
    return this.searchTarget(payerId, credit, this.reservedIds);
  }

  /** Whether an unreserved receipt near the credit's date can be the same money under another amount. */
  hasUnmatchedReceipt(payerId: string, credit: Credit): boolean {
    const receipts = this.receiptsByPayer.get(payerId) ?? [];
    return receipts.some(
      (receipt) => !this.reservedIds.has(receipt.id) && countDaysApart(credit, receipt) <= NEAR_DAY_COUNT,
    );
  }

  /** Whether no credit pays another installment of the payer that is due on the same day as one of `target`. */
  isPartial(payerId: string, { installmentIds = [], noticeId }: Target): boolean {
    // A payment notice states which installments the payer meant.
    if (noticeId) return false;
    const debts = this.debtsByPayer.get(payerId) ?? [];
    const dueDates = debts.filter(({ id }) => installmentIds.includes(id)).map(({ dueDate }) => dueDate);
    return debts.some(({ id, dueDate }) => dueDates.includes(dueDate) && !this.reservedIds.has(id));
  }

  /** Keeps later credits from paying the same thing. */
  reserveTarget(target: Target): void {
    for (const id of listTargetIds(target)) this.reservedIds.add(id);
  }

  releaseTarget(target: Target): void {
    for (const id of listTargetIds(target)) this.reservedIds.delete(id);
  }

  /** The payers from whom this amount is expected around this date. Empty when more than `maxCount` are. */
  findPayerIdsByAmount(credit: Credit, maxCount: number): string[] {
    const sources = [
      { transfersByAmount: this.transfersByAmount, dayCount: NEAR_DAY_COUNT },
      { transfersByAmount: this.duePaymentsByAmount, dayCount: FAR_DAY_COUNT },
    ];
    for (const { transfersByAmount, dayCount } of sources) {
      const payerIds = new Set<string>();
      for (const transfer of transfersByAmount.get(toAmountKey(credit.amount)) ?? []) {
        if (this.reservedIds.has(transfer.id) || countDaysApart(credit, transfer) > dayCount) continue;
        if (payerIds.add(transfer.payerId).size > maxCount) return [];
      }
      if (payerIds.size > 0) return [...payerIds];
    }
    return [];
  }

  private findLateFee(installmentId: string, date: string): string {
    return this.lateFeesByInstallment.get(installmentId)?.find((fee) => fee.date === date)?.lateFee ?? '0';
  }

  private searchTarget(payerId: string, credit: Credit, excludedIds: Set<string>): Target | undefined {
    const amount = new Big(credit.amount);
    const key = toPayerAmountKey({ payerId, amount });
    const receiptGroup = findNearestTransfer(this.receiptGroupsByPayerAmount.get(key), credit, ({ ids }) =>
      ids.every((id) => !excludedIds.has(id)),
    );
    if (receiptGroup) {
      const isNear = countDaysApart(credit, receiptGroup) <= NEAR_DAY_COUNT;
      return {
        receiptIds: receiptGroup.ids,
        reasons: ['recorded_receipt', isNear ? 'same_amount' : 'other_date'],
      };
    }

    const notice = findNearestTransfer(
      this.noticesByPayerAmount.get(key),
      credit,
      ({ id }) => !excludedIds.has(id),
    );
    const debts = (this.debtsByPayer.get(payerId) ?? []).filter(
      ({ id }) => !excludedIds.has(id) && (!notice || notice.installmentIds.includes(id)),
    );
    const fit = findDebtFit(debts, amount, ({ id }) => this.findLateFee(id, credit.date));
    const amountReason = fit?.waivedLateFee.gt(0) ? 'without_late_fee' : 'same_amount';
    const waivedLateFee = fit?.waivedLateFee.toFixed();
    if (notice) {
      const { id: noticeId, installmentIds } = notice;
      return { noticeId, installmentIds, waivedLateFee, reasons: ['reported_transfer', amountReason] };
    }
    if (!fit) return undefined;
    return {
      installmentIds: fit.debts.map(({ id }) => id),
      waivedLateFee,
      isAdvance: fit.debts.some(({ dueDate }) => countDaysBetween(credit.date, dueDate) > FAR_DAY_COUNT),
      paysLaterMonth: fit.debts.some(({ dueDate }) => dueDate.slice(0, 7) > credit.date.slice(0, 7)),
      reasons: [amountReason],
    };
  }
}

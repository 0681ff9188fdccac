import Big from 'big.js';
import type { UnitContext } from '../../context.js';
import type { PauseRow } from '../../modules/enrolments/index.js';
import {
  findTuitionInstallments,
  postponeInstallments,
  reduceTuition,
  undoTuitionChange,
} from '../../modules/finance/index.js';
import { countDaysBetween } from '../../values/dates.js';
import { getTuitionValue, priceLessons } from './tuitionValue.js';

export type PauseTerms = Pick<PauseRow, 'id' | 'enrolmentId' | 'startDate' | 'endDate' | 'billing'>;

export interface BillingEffect {
  reducedAmount: Big;
  creditAmount: Big;
  postponedInstallmentIds: string[];
}

const noEffect: BillingEffect = {
  reducedAmount: new Big(0),
  creditAmount: new Big(0),
  postponedInstallmentIds: [],
};

export function isInPause(
  date: string,
  { startDate, endDate }: Pick<PauseRow, 'startDate' | 'endDate'>,
): boolean {
  return date >= startDate && (endDate === null || date <= endDate);
}

function countPauseDays(startDate: string, endDate: string): number {
  return countDaysBetween(startDate, endDate) + 1;
}

/** A pause with no endDate changes nothing. */
export async function applyPauseBilling(context: UnitContext, pause: PauseTerms): Promise<BillingEffect> {
  const { id: changeId, enrolmentId, startDate, endDate, billing } = pause;
  if (endDate === null || billing === 'keep') return noEffect;
  if (billing === 'waive') {
    const amount = priceLessons(await getTuitionValue(context, enrolmentId), ({ date }) =>
      isInPause(date, pause),
    );
    return { ...noEffect, ...(await reduceTuition(context, { enrolmentId, changeId, amount })) };
  }
  const installmentIds = (await findTuitionInstallments(context, enrolmentId))
    .filter(({ dueDate }) => dueDate >= startDate)
    .map(({ installmentId }) => installmentId);
  const dayCount = countPauseDays(startDate, endDate);
  return {
    ...noEffect,
    postponedInstallmentIds: await postponeInstallments(context, installmentIds, dayCount),
  };
}

export async function revertPauseBilling(context: UnitContext, pause: PauseRow): Promise<void> {
  const { id, startDate, endDate, postponedInstallmentIds } = pause;
  if (endDate === null) return;
  await undoTuitionChange(context, id);
  await postponeInstallments(context, postponedInstallmentIds, -countPauseDays(startDate, endDate));
}

import { randomUUID } from 'node:crypto';
import type { UnitContext } from '../../context.js';
import {
  deletePauseRow,
  findBillingPauses,
  findEnrolmentPauses,
  upsertPause,
} from '../../modules/enrolments/index.js';
import { addCalendarDays, getLaterDate } from '../../values/dates.js';
import {
  applyPauseBilling,
  findTransferChain,
  findTransferTarget,
  revertPauseBilling,
  type PauseTerms,
} from '../enrolmentChanges/index.js';

interface PauseDates {
  startDate: string;
  endDate: string;
}

/** The source keeps its days before `previous`, and those that `pause` continues with no billing of its own. */
function getRetainedDates(source: PauseDates, previous: PauseTerms, pause: PauseTerms | null): PauseDates {
  const startsEarlier = source.startDate < previous.startDate;
  if (pause?.billing !== 'keep' || (startsEarlier && pause.startDate > previous.startDate)) {
    return { startDate: source.startDate, endDate: addCalendarDays(previous.startDate, -1) };
  }
  return {
    startDate: startsEarlier ? source.startDate : getLaterDate(source.startDate, pause.startDate),
    endDate: pause.endDate !== null && pause.endDate < source.endDate ? pause.endDate : source.endDate,
  };
}

/**
 * A transfer copies a pause, and the source's pause keeps the effect on billing. When `previous` is such a copy,
 * this reverses the effect for the days that `pause` drops. A null `pause` drops them all.
 */
export async function shortenSourcePauses(
  context: UnitContext,
  previous: PauseTerms,
  pause: PauseTerms | null,
): Promise<void> {
  const sourceIds = (await findTransferChain(context, previous.enrolmentId)).slice(0, -1).map(({ id }) => id);
  for (const source of await findBillingPauses(context, sourceIds, previous.startDate)) {
    const { startDate, endDate } = getRetainedDates(source, previous, pause);
    if (startDate === source.startDate && endDate === source.endDate) continue;
    await revertPauseBilling(context, source);
    if (endDate < startDate) {
      await deletePauseRow(context, source.id);
    } else {
      const shortenedPause = { ...source, startDate, endDate };
      const { postponedInstallmentIds } = await applyPauseBilling(context, shortenedPause);
      await upsertPause(context, { ...shortenedPause, postponedInstallmentIds });
    }
  }
}

/** While a transfer is scheduled, replaces the new class's copy of `previous` with a copy of `pause`. */
export async function replaceTargetPause(
  context: UnitContext,
  sourceId: string,
  previous: PauseTerms | null,
  pause: PauseTerms | null,
): Promise<void> {
  const target = await findTransferTarget(context, sourceId);
  if (!target) return;
  if (previous) {
    const copyStartDate = getLaterDate(previous.startDate, target.startDate);
    const pauses = await findEnrolmentPauses(context, target.id);
    const copy = pauses.find(
      ({ startDate, endDate }) => startDate === copyStartDate && endDate === previous.endDate,
    );
    if (copy && (copy.billing === 'keep' || copy.endDate === null)) await deletePauseRow(context, copy.id);
  }
  if (pause && (pause.endDate === null || pause.endDate >= target.startDate)) {
    await upsertPause(context, {
      id: randomUUID(),
      enrolmentId: target.id,
      startDate: getLaterDate(pause.startDate, target.startDate),
      endDate: pause.endDate,
      billing: pause.endDate === null ? pause.billing : 'keep',
    });
  }
  await replaceTargetPause(context, target.id, previous, pause);
}

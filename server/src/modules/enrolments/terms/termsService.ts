import type { UnitContext } from '../../../context.js';
import { addCalendarDays, getLaterDate, getMonthStart, getNextMonthStart } from '../../../values/dates.js';
import { getClassRow } from '../../classes/index.js';
import { getUnitSettings } from '../../units/index.js';
import { planTerms, type AgreedTerms, type ClassPricing } from './agreedTerms.js';
import { findUnpricedEnrolments, getAgreedTerms, priceUnpricedEnrolments } from './termsQueries.js';

/** The terms that follow a student to another class. The source still bills the month of its last day in class. */
export async function getTransferTerms(
  context: UnitContext,
  source: { id: string; classId: string },
  startDate: string,
): Promise<AgreedTerms> {
  const terms = await getAgreedTerms(context, source.id);
  const startMonth = getMonthStart(startDate);
  const hasSourceEnded = (await getClassRow(context, source.classId)).endDate < startMonth;
  const firstMonth = hasSourceEnded ? startMonth : getNextMonthStart(addCalendarDays(startDate, -1));
  const nextBillingMonth = terms.nextBillingMonth && getLaterDate(terms.nextBillingMonth, firstMonth);
  return { ...terms, enrolmentFee: null, nextBillingMonth };
}

/** Gives a class's price to the active enrolments that were made while it had none. */
export async function applyFirstClassPrice(
  context: UnitContext,
  schoolClass: ClassPricing & { id: string },
): Promise<void> {
  const { defaultDueDay } = await getUnitSettings(context);
  const enrolments = await findUnpricedEnrolments(context, schoolClass.id);
  await priceUnpricedEnrolments(
    context,
    enrolments.map(({ id, startDate, discountPct }) => ({
      ...planTerms(context, schoolClass, { startDate, discountPct, defaultDueDay }),
      id,
    })),
  );
}

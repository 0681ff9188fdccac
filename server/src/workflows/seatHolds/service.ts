import { systemActor, type UnitContext } from '../../context.js';
import { getClass, getClassRow } from '../../modules/classes/index.js';
import { queueDefaultContracts } from '../../modules/documents/index.js';
import {
  enrolStudent,
  getHold,
  getHoldForAction,
  planTerms,
  recordHoldActivity,
  resolveStartDate,
  type AgreedTerms,
  type SeatHoldRecord,
} from '../../modules/enrolments/index.js';
import {
  billNewEnrolment,
  buildAgreedPlan,
  planFirstInvoice,
  raiseInvoiceTask,
} from '../../modules/finance/index.js';
import { convertLeadsOfStudent } from '../../modules/leads/index.js';
import { getUnitSettings } from '../../modules/units/index.js';
import { assertExpectedAmount } from '../../values/money.js';
import { calculateOffer } from '../enrolments/index.js';
import type { AcceptOfferInput, SeatOffer } from './schemas.js';

type Offer = NonNullable<SeatOffer['offer']> & { terms: AgreedTerms };

/** A family cannot read a class before enrolling in it. Use this only after `getHold` has checked their scope. */
function toSystemContext(context: UnitContext): UnitContext {
  return { ...context, actor: systemActor };
}

/** The offered price stands when the class's has changed since. A renewal has no enrolment fee. */
async function planRenewalOffer(context: UnitContext, hold: SeatHoldRecord): Promise<Offer> {
  const schoolClass = await getClassRow(context, hold.classId);
  const { autoCollect, defaultDueDay } = await getUnitSettings(context);
  const { price: tuitionAmount, billingMode, installmentCount } = hold;
  const pricing =
    tuitionAmount && billingMode
      ? { ...schoolClass, tuitionAmount, billingMode, installmentCount }
      : schoolClass;
  const startDate = resolveStartDate(context, schoolClass);
  const terms = planTerms(context, pricing, { ...hold, startDate, defaultDueDay });
  return {
    terms,
    agreedPlan: buildAgreedPlan(terms, defaultDueDay, context.unit.currency),
    tuition: planFirstInvoice(context, autoCollect, terms),
  };
}

/** A seat from the waiting list costs what enrolling today would, for the remaining lessons. */
function planOffer(context: UnitContext, hold: SeatHoldRecord): Promise<Offer> {
  if (hold.kind === 'renewal') return planRenewalOffer(context, hold);
  return calculateOffer(context, { classId: hold.classId, prorate: true });
}

export async function getSeatOffer(context: UnitContext, id: string): Promise<SeatOffer> {
  const hold = await getHold(context, id);
  const systemContext = toSystemContext(context);
  const { teacherName, startDate, endDate } = await getClass(systemContext, hold.classId);
  const offer = hold.allowedActions.includes('accept') ? await planOffer(systemContext, hold) : null;
  return { ...hold, teacherName, classStartDate: startDate, classEndDate: endDate, offer };
}

/** Enrols the student on the offer's terms, with the invoice and the contract, all or none. */
export async function acceptSeatOffer(
  context: UnitContext,
  id: string,
  input: AcceptOfferInput,
): Promise<SeatOffer> {
  const hold = await getHoldForAction(context, id, 'accept');
  const { classId, studentId, className } = hold;
  const systemContext = toSystemContext(context);
  const { terms, agreedPlan, tuition } = await planOffer(systemContext, hold);
  assertExpectedAmount(agreedPlan?.total ?? '0', input.expectedAmount, context.unit.currency);
  assertExpectedAmount(terms.enrolmentFee ?? '0', input.expectedEnrolmentFee, context.unit.currency);

  const { id: enrolmentId } = await enrolStudent(systemContext, { classId, studentId, terms });
  await recordHoldActivity(context, 'seat_accepted', hold);
  await convertLeadsOfStudent(systemContext, studentId);
  await billNewEnrolment(systemContext, { enrolmentId, studentId, className, terms });
  if (tuition.outcome === 'auto_collect_off')
    await raiseInvoiceTask(systemContext, { ...hold, enrolmentId }, terms);
  await queueDefaultContracts(systemContext, [enrolmentId]);
  return getSeatOffer(context, id);
}

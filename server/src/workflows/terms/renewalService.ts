import Big from 'big.js';
import type { UnitContext } from '../../context.js';
import { NotFoundError } from '../../errors/httpErrors.js';
import {
  assertGroupClass,
  getClass,
  parseTuitionAmount,
  recordClassActivity,
  type Class,
} from '../../modules/classes/index.js';
import { proposeRenewalCourse, type CourseSummary } from '../../modules/courses/index.js';
import { queueDefaultContracts } from '../../modules/documents/index.js';
import {
  createEnrolmentsInBulk,
  createRenewalOffers,
  planTerms,
  publishStudentChanges,
  resolveStartDate,
  type AgreedTerms,
} from '../../modules/enrolments/index.js';
import { billNewEnrolments, planFirstInvoice } from '../../modules/finance/index.js';
import { assertNotArchived } from '../../modules/people/index.js';
import { getUnitSettings } from '../../modules/units/index.js';
import { assertExpectedAmount, formatAmount, sumAmounts } from '../../values/money.js';
import { createClassWithCourse } from '../classes/index.js';
import { calculateResults } from './closingService.js';
import { findLatestEnrolments, findRenewableEnrolments } from './queries.js';
import type {
  RenewalCandidate,
  RenewalPreview,
  RenewalPreviewInput,
  RenewalResult,
  RenewClassInput,
} from './schemas.js';

interface Renewal {
  studentId: string;
  terms: AgreedTerms;
}

/** The class's students with their results: the stored ones, or what closing would store now. */
export async function listRenewalCandidates(
  context: UnitContext,
  classId: string,
): Promise<{ items: RenewalCandidate[]; proposedCourse: CourseSummary | null }> {
  const { course } = await getClass(context, classId);
  const { results } = await calculateResults(context, classId);
  const enrolments = await findRenewableEnrolments(context, classId);
  const items = enrolments.map((enrolment) => {
    const candidate = { ...enrolment, ...results.find(({ enrolmentId }) => enrolmentId === enrolment.id) };
    const isLeaving = enrolment.status === 'active' && enrolment.endDate !== null;
    return { ...candidate, isLeaving, isPreselected: candidate.result !== 'failed' && !isLeaving };
  });
  return { items, proposedCourse: course && (await proposeRenewalCourse(context, course.id)) };
}

/** Each student must have had an enrolment in the class, whose discount and payer carry over. */
async function planRenewals(
  context: UnitContext,
  classId: string,
  { studentIds, ...nextClass }: RenewalPreviewInput,
): Promise<Renewal[]> {
  assertGroupClass(await getClass(context, classId));
  const enrolments = await findLatestEnrolments(context, classId);
  const { defaultDueDay } = await getUnitSettings(context);
  const startDate = resolveStartDate(context, nextClass);
  const pricing = {
    billingMode: nextClass.billingMode ?? 'course',
    tuitionAmount: parseTuitionAmount(context, nextClass.tuitionAmount) ?? null,
    installmentCount: nextClass.installmentCount ?? null,
    endDate: nextClass.endDate,
  };
  return [...new Set(studentIds)].map((studentId) => {
    const enrolment = enrolments.find((candidate) => candidate.studentId === studentId);
    if (!enrolment) throw new NotFoundError('student', studentId);
    assertNotArchived({ ...enrolment, id: studentId });
    return { studentId, terms: planTerms(context, pricing, { ...enrolment, startDate, defaultDueDay }) };
  });
}

function listOfferedPrices({ unit }: UnitContext, renewals: Renewal[]): RenewalPreview['prices'] {
  return renewals.flatMap(({ studentId, terms: { price, discountAmount } }) =>
    price === null
      ? []
      : { studentId, amount: formatAmount(new Big(price).minus(discountAmount), unit.currency) },
  );
}

export async function previewRenewal(
  context: UnitContext,
  classId: string,
  input: RenewalPreviewInput,
): Promise<RenewalPreview> {
  const { autoCollect } = await getUnitSettings(context);
  const renewals = await planRenewals(context, classId, input);
  const previews = renewals.map(({ terms }) => planFirstInvoice(context, autoCollect, terms));
  const totals = previews.flatMap(({ plan }) => plan?.total ?? []);
  return {
    outcome: totals.length > 0 ? 'invoice' : (previews[0]?.outcome ?? 'zero_total'),
    invoiceCount: totals.length,
    total: formatAmount(sumAmounts(totals), context.unit.currency),
    prices: input.offerEndDate ? listOfferedPrices(context, renewals) : undefined,
  };
}

async function enrolRenewals(
  context: UnitContext,
  nextClass: Class,
  renewals: Renewal[],
  expectedAmount: RenewClassInput['expectedAmount'],
): Promise<Omit<RenewalResult, 'class'>> {
  const seats = await createEnrolmentsInBulk(
    context,
    renewals.map((renewal) => ({ ...renewal, classId: nextClass.id })),
  );
  const invoices = await billNewEnrolments(
    context,
    seats.flatMap((seat) =>
      renewals
        .filter(({ studentId }) => studentId === seat.studentId)
        .map((renewal) => ({ ...renewal, enrolmentId: seat.id, className: nextClass.name })),
    ),
  );
  assertExpectedAmount(sumAmounts(invoices.map(({ total }) => total)), expectedAmount, context.unit.currency);
  await publishStudentChanges(context, seats);
  const contractOutcomes = await queueDefaultContracts(
    context,
    seats.map((seat) => seat.id),
  );
  return {
    invoiceCount: invoices.length,
    blockedContractCount: [...contractOutcomes.values()].filter((outcome) => outcome === 'blocked').length,
  };
}

/**
 * Creates the next class, all or none. It enrols the students, with their invoices and contracts, or with
 * `offerEndDate` holds a seat for each.
 */
export async function renewClass(
  context: UnitContext,
  classId: string,
  { studentIds, expectedAmount, offerEndDate, ...classInput }: RenewClassInput,
): Promise<RenewalResult> {
  const renewals = await planRenewals(context, classId, { ...classInput, studentIds });
  const nextClass = await createClassWithCourse(context, { ...classInput, renewedFromClassId: classId });
  let counts = { invoiceCount: 0, blockedContractCount: 0 };
  if (offerEndDate) await createRenewalOffers(context, nextClass.id, renewals, offerEndDate);
  else counts = await enrolRenewals(context, nextClass, renewals, expectedAmount);
  await recordClassActivity(context, 'class_renewed', nextClass);
  return { ...counts, class: await getClass(context, nextClass.id) };
}

import Big from 'big.js';
import type { UnitContext } from '../../context.js';
import { InvalidFieldError } from '../../errors/httpErrors.js';
import { getClassRow, type ClassRow } from '../../modules/classes/index.js';
import {
  getDiscount,
  planTerms,
  proratePrice,
  resolveStartDate,
  type AgreedTerms,
} from '../../modules/enrolments/index.js';
import { buildAgreedPlan, planFirstInvoice } from '../../modules/finance/index.js';
import { getPerson } from '../../modules/people/index.js';
import { getUnitSettings } from '../../modules/units/index.js';
import { addCalendarDays, getLaterDate, getMonthStart, getNextMonthStart } from '../../values/dates.js';
import { countLessonShare, findClashingClasses, findOpenClassInvoices } from './queries.js';
import type { EnrolmentPreview, EnrolmentPreviewInput } from './schemas.js';

type Offer = Omit<EnrolmentPreview, 'clashes' | 'openInvoices'> & { terms: AgreedTerms };

async function resolveDiscount(
  context: UnitContext,
  { discountId, discountPct = null }: EnrolmentPreviewInput,
): Promise<Pick<AgreedTerms, 'discountPct' | 'discountName'>> {
  if (!discountId) return { discountPct, discountName: null };
  if (discountPct !== null) {
    throw new InvalidFieldError(
      'discountPct',
      'invalid',
      'discountId and discountPct are mutually exclusive',
    );
  }
  const discount = await getDiscount(context, discountId);
  return { discountPct: discount.discountPct, discountName: discount.name };
}

/** Null unless the student misses lessons of the course, or of the first billed month. */
async function calculateProration(
  context: UnitContext,
  schoolClass: ClassRow,
  startDate: string,
): Promise<EnrolmentPreview['proration']> {
  const { id: classId, tuitionAmount: fullPrice } = schoolClass;
  if (fullPrice === null) return null;
  const month = getMonthStart(getLaterDate(startDate, context.today));
  const period =
    schoolClass.billingMode === 'monthly'
      ? { from: month, to: addCalendarDays(getNextMonthStart(month), -1) }
      : { from: schoolClass.startDate, to: schoolClass.endDate };
  const share = await countLessonShare(context, { classId, startDate }, period);
  if (share.remainingLessonCount === share.lessonCount) return null;
  return { ...share, fullPrice, price: proratePrice(fullPrice, share, context.unit.currency) };
}

/** The terms that enrolling would store, and the invoice that it would issue. */
export async function calculateOffer(context: UnitContext, input: EnrolmentPreviewInput): Promise<Offer> {
  const schoolClass = await getClassRow(context, input.classId);
  const { autoCollect, defaultDueDay, enrolmentFee } = await getUnitSettings(context);
  const unitEnrolmentFee = enrolmentFee && new Big(enrolmentFee).gt(0) ? enrolmentFee : null;
  const startDate = resolveStartDate(context, schoolClass, input.startDate);
  const proration = await calculateProration(context, schoolClass, startDate);
  const terms = planTerms(context, schoolClass, {
    ...(await resolveDiscount(context, input)),
    startDate,
    defaultDueDay,
    enrolmentFee: input.waiveEnrolmentFee ? null : unitEnrolmentFee,
    proration: input.prorate && proration ? proration : undefined,
  });
  return {
    startDate,
    terms,
    proration,
    unitEnrolmentFee,
    agreedPlan: buildAgreedPlan(terms, defaultDueDay, context.unit.currency),
    tuition: planFirstInvoice(context, autoCollect, terms),
  };
}

/** The offer, with the warnings about the student. None of them blocks the enrolment. */
export async function previewEnrolment(
  context: UnitContext,
  input: EnrolmentPreviewInput,
): Promise<EnrolmentPreview> {
  const offer = await calculateOffer(context, input);
  if (!input.studentId) return { ...offer, clashes: [], openInvoices: [] };
  const student = await getPerson(context, input.studentId, 'student');
  const seat = { classId: input.classId, studentId: student.id, startDate: offer.startDate };
  return {
    ...offer,
    clashes: await findClashingClasses(context, seat),
    openInvoices: await findOpenClassInvoices(context, seat),
  };
}

import type { UnitContext } from '../../context.js';
import { queueDefaultContracts } from '../../modules/documents/index.js';
import { enrolStudent, recordEnrolmentActivity } from '../../modules/enrolments/index.js';
import { billNewEnrolment, getEligiblePayer } from '../../modules/finance/index.js';
import { issueMaterials } from '../../modules/inventory/index.js';
import { convertLeadsOfStudent } from '../../modules/leads/index.js';
import { assertExpectedAmount } from '../../values/money.js';
import { calculateOffer } from './offerService.js';
import type { CreatedEnrolment, CreateEnrolmentInput } from './schemas.js';

/** Takes the seat on the offered terms, then issues the invoices, the materials and the contract, all or none. */
export async function createEnrolment(
  context: UnitContext,
  input: CreateEnrolmentInput,
): Promise<CreatedEnrolment> {
  const { classId, studentId, startDate, overridesWaitingList } = input;
  const { payerId = null, materialIds = [], expectedMaterialAmounts } = input;
  const { currency } = context.unit;
  if (payerId) await getEligiblePayer(context, studentId, payerId);
  const offer = await calculateOffer(context, input);
  const terms = { ...offer.terms, payerId };
  const enrolment = await enrolStudent(context, {
    classId,
    studentId,
    startDate,
    terms,
    overridesWaitingList,
  });
  assertExpectedAmount(offer.tuition.plan?.total ?? '0', input.expectedAmount, currency);
  assertExpectedAmount(offer.agreedPlan?.total ?? '0', input.expectedAgreedTotal, currency);
  assertExpectedAmount(terms.enrolmentFee ?? '0', input.expectedEnrolmentFee, currency);

  const { id: enrolmentId, className } = enrolment;
  await recordEnrolmentActivity(context, 'enrolment_created', enrolment);
  await convertLeadsOfStudent(context, studentId);
  const tuitionInvoiceId = await billNewEnrolment(context, { enrolmentId, studentId, className, terms });
  await issueMaterials(context, { enrolmentId, studentId, materialIds, expectedMaterialAmounts });
  const contractOutcomes = await queueDefaultContracts(context, [enrolmentId]);
  return {
    ...enrolment,
    tuitionOutcome: offer.tuition.outcome,
    tuitionInvoiceId,
    contractOutcome: contractOutcomes.get(enrolmentId) ?? 'no_template',
  };
}

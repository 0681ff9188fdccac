import type { UnitContext } from '../../context.js';
import { getClass, getClassRow } from '../../modules/classes/index.js';
import { queueDefaultContracts } from '../../modules/documents/index.js';
import {
  enrolStudent,
  planTerms,
  recordEnrolmentActivity,
  resolveStartDate,
} from '../../modules/enrolments/index.js';
import {
  createTuitionInvoice,
  getEligiblePayer,
  previewTuitionInvoice,
} from '../../modules/finance/index.js';
import { issueMaterials } from '../../modules/inventory/index.js';
import { getUnitSettings } from '../../modules/units/index.js';
import { assertExpectedAmount } from '../../values/money.js';
import type {
  CreatedEnrolment,
  CreateEnrolmentInput,
  EnrolmentPreview,
  EnrolmentPreviewInput,
} from './schemas.js';

export async function previewEnrolment(
  context: UnitContext,
  input: EnrolmentPreviewInput,
): Promise<EnrolmentPreview> {
  const schoolClass = await getClass(context, input.classId);
  const startDate = resolveStartDate(context, schoolClass, input.startDate);
  const terms = { ...schoolClass, startDate, discountPct: input.discountPct };
  return { startDate, tuition: await previewTuitionInvoice(context, terms) };
}

/** Takes the seat, then issues the tuition invoice, the materials and the contract, all or none. */
export async function createEnrolment(
  context: UnitContext,
  input: CreateEnrolmentInput,
): Promise<CreatedEnrolment> {
  if (input.payerId) await getEligiblePayer(context, input.studentId, input.payerId);
  const schoolClass = await getClassRow(context, input.classId);
  const { defaultDueDay } = await getUnitSettings(context);
  const request = {
    ...input,
    defaultDueDay,
    startDate: resolveStartDate(context, schoolClass, input.startDate),
  };
  const enrolment = await enrolStudent(context, {
    ...input,
    terms: planTerms(context, schoolClass, request),
  });
  const { id: enrolmentId, studentId, className, startDate, discountPct } = enrolment;
  await recordEnrolmentActivity(context, 'enrolment_created', enrolment);
  const { tuitionAmount, installmentCount } = await getClass(context, enrolment.classId);
  const terms = { tuitionAmount, installmentCount, discountPct, startDate };
  const { materialIds = [], expectedMaterialAmounts } = input;
  const tuition = await createTuitionInvoice(context, { ...terms, enrolmentId, studentId, className });
  assertExpectedAmount(tuition.plan?.total ?? '0', input.expectedAmount, context.unit.currency);
  await issueMaterials(context, { enrolmentId, studentId, materialIds, expectedMaterialAmounts });
  const contractOutcomes = await queueDefaultContracts(context, [enrolmentId]);
  return {
    ...enrolment,
    tuitionOutcome: tuition.outcome,
    tuitionInvoiceId: tuition.invoice?.id ?? null,
    contractOutcome: contractOutcomes.get(enrolmentId) ?? 'no_template',
  };
}

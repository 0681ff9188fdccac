import type { UnitContext } from '../../context.js';
import { NotFoundError } from '../../http/errors.js';
import { toPage, type Page } from '../../http/pagination.js';
import { publishEvents } from '../../live/events.js';
import { assertExpectedAmount } from '../../values/money.js';
import type { Activity } from '../activity/schemas.js';
import { recordActivity } from '../activity/service.js';
import { getClass } from '../classes/service.js';
import { queueDefaultContracts } from '../documents/defaultContractService.js';
import { createTuitionInvoice, previewTuitionInvoice } from '../finance/tuitionService.js';
import { issueMaterials } from '../inventory/issueService.js';
import { assertNotArchived, getPerson } from '../people/service.js';
import { findEnrolment, findEnrolments } from './queries.js';
import type {
  CreatedEnrolment,
  CreateEnrolmentInput,
  Enrolment,
  EnrolmentPreview,
  EnrolmentPreviewInput,
  EnrolmentQuery,
} from './schemas.js';
import { createEnrolmentsInBulk, resolveStartDate, type SeatRequest } from './seatService.js';

function hideOfficeFields<TRow extends Enrolment>({ actor }: UnitContext, row: TRow): TRow {
  if (actor?.role === 'teacher') return { ...row, discountPct: null, cancellationReason: null };
  return actor?.role === 'student' || actor?.role === 'guardian' ? { ...row, cancellationReason: null } : row;
}

export async function listEnrolments(context: UnitContext, query: EnrolmentQuery): Promise<Page<Enrolment>> {
  const rows = (await findEnrolments(context, query)).map((row) => hideOfficeFields(context, row));
  return toPage(rows, query.limit, (row) => [row.searchName, row.id]);
}

export async function getEnrolment(context: UnitContext, id: string): Promise<Enrolment> {
  const row = await findEnrolment(context, id);
  if (!row) throw new NotFoundError('enrolment', id);
  return hideOfficeFields(context, row);
}

export async function recordEnrolmentActivity(
  context: UnitContext,
  type: Activity['type'],
  { studentId, studentName, className }: Enrolment,
  extraParameters: Activity['parameters'] = {},
): Promise<void> {
  await recordActivity(context, {
    type,
    parameters: { name: studentName, className, ...extraParameters },
    entity: 'person',
    entityId: studentId,
    personId: studentId,
  });
  await publishEvents(context, [{ type: 'student', unitId: context.unit.id, studentId }]);
}

/** Takes one seat for a student who is not archived. */
export async function enrolStudent(context: UnitContext, request: SeatRequest): Promise<Enrolment> {
  const student = await getPerson(context, request.studentId, 'student');
  assertNotArchived(student);
  const [seat] = await createEnrolmentsInBulk(context, [request]);
  if (!seat) throw new Error(`no enrolment was inserted for studentId ${student.id}`);
  return getEnrolment(context, seat.id);
}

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
  const enrolment = await enrolStudent(context, input);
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

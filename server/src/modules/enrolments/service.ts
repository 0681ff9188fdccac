import { hasPermission } from '../../access/roles.js';
import type { UnitContext } from '../../context.js';
import { NotFoundError } from '../../errors/httpErrors.js';
import { toPage, type Page } from '../../http/pagination.js';
import { publishEvents } from '../../live/events.js';
import { recordActivity, type Activity } from '../activity/index.js';
import { assertNotArchived, getPerson } from '../people/index.js';
import { findEnrolment, findEnrolments } from './queries.js';
import type { Enrolment, EnrolmentQuery } from './schemas.js';
import { createEnrolmentsInBulk, type SeatRequest } from './seatService.js';

function redactStaffFields<TRow extends Enrolment>({ actor }: UnitContext, row: TRow): TRow {
  return {
    ...row,
    discountPct: hasPermission(actor, 'invoices.read') ? row.discountPct : null,
    terms: hasPermission(actor, 'enrolments.manage') ? row.terms : null,
    payerId: hasPermission(actor, 'invoices.read') ? row.payerId : null,
    cancellationReason: hasPermission(actor, 'enrolments.manage') ? row.cancellationReason : null,
    leavingReason: hasPermission(actor, 'enrolments.manage') ? row.leavingReason : null,
    settlementMode: hasPermission(actor, 'enrolments.manage') ? row.settlementMode : null,
  };
}

export async function listEnrolments(context: UnitContext, query: EnrolmentQuery): Promise<Page<Enrolment>> {
  const rows = (await findEnrolments(context, query)).map((row) => redactStaffFields(context, row));
  return toPage(rows, query.limit, (row) => [row.searchName, row.id]);
}

export async function getEnrolment(context: UnitContext, id: string): Promise<Enrolment> {
  const row = await findEnrolment(context, id);
  if (!row) throw new NotFoundError('enrolment', id);
  return redactStaffFields(context, row);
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

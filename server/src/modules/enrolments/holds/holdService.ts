import { subMilliseconds } from 'date-fns';
import type { UnitContext } from '../../../context.js';
import {
  ConflictError,
  ForbiddenError,
  InvalidFieldError,
  NotFoundError,
} from '../../../errors/httpErrors.js';
import { toPage, type Page } from '../../../http/pagination.js';
import { addCalendarDays, getUnitDate, toInstant } from '../../../values/dates.js';
import { recordActivity, type Activity } from '../../activity/index.js';
import {
  assertGroupClass,
  countFreeSeats,
  getClassRow,
  getOpenClassRow,
  type ClassRow,
} from '../../classes/index.js';
import { assertNotArchived, getPerson } from '../../people/index.js';
import { findActiveEnrolments } from '../queries.js';
import { createAlreadyEnrolledError, createClassFullError } from '../seatErrors.js';
import type { AgreedTerms } from '../terms/agreedTerms.js';
import { listHoldActions } from './holdActions.js';
import { announceHolds, publishHoldChanges, retractHolds, revokeHolds } from './holdEvents.js';
import {
  deleteEndedHold,
  findHold,
  findHolds,
  insertHolds,
  moveHoldToFront,
  updateHoldRow,
  type HoldRow,
} from './holdQueries.js';
import type { SeatHold, SeatHoldAction, SeatHoldQuery } from './holdSchemas.js';
import { advanceWaitingLists } from './queueService.js';

export type SeatHoldRecord = HoldRow & SeatHold;

function toSeatHold({ actor, unit }: UnitContext, row: HoldRow): SeatHoldRecord {
  const endDate = row.expiresAt && getUnitDate(row.expiresAt, unit.timeZone);
  return { ...row, endDate, allowedActions: listHoldActions(actor, row) };
}

export async function listHolds(context: UnitContext, query: SeatHoldQuery): Promise<Page<SeatHold>> {
  const holds = (await findHolds(context, query)).map((row) => toSeatHold(context, row));
  return toPage(holds, query.limit, (hold) => [hold.sequence]);
}

export async function getHold(context: UnitContext, id: string): Promise<SeatHoldRecord> {
  const row = await findHold(context, id);
  if (!row) throw new NotFoundError('seat hold', id);
  return toSeatHold(context, row);
}

/** Throws 403 to a family member who does not pay, and seat_hold_changed when the status rules `action` out. */
export async function getHoldForAction(
  context: UnitContext,
  id: string,
  action: SeatHoldAction,
): Promise<SeatHoldRecord> {
  const hold = await getHold(context, id);
  if (!hold.canAnswer) throw new ForbiddenError(`only the payer or staff can ${action} seat hold ${id}`);
  if (!hold.allowedActions.includes(action)) {
    throw new ConflictError(
      'seat_hold_changed',
      `cannot ${action} seat hold ${id} with status ${hold.status}`,
    );
  }
  return hold;
}

export function recordHoldActivity(
  context: UnitContext,
  type: Activity['type'],
  { studentId, studentName, className }: SeatHold,
): Promise<void> {
  const parameters = { name: studentName, className };
  return recordActivity(context, {
    type,
    parameters,
    entity: 'person',
    entityId: studentId,
    personId: studentId,
  });
}

/** The last instant of `endDate` in the unit's time zone. `field` names it in an error. */
function resolveExpiry(context: UnitContext, schoolClass: ClassRow, endDate: string, field: string): Date {
  if (endDate < context.today) {
    throw new InvalidFieldError(field, 'past_date', `${field} ${endDate} is before today, ${context.today}`);
  }
  if (endDate > schoolClass.endDate) {
    const message = `${field} ${endDate} is after the class's endDate ${schoolClass.endDate}`;
    throw new InvalidFieldError(field, 'after_class_end', message);
  }
  return subMilliseconds(toInstant(addCalendarDays(endDate, 1), '00:00', context.unit.timeZone), 1);
}

async function assertCanWait(context: UnitContext, schoolClass: ClassRow, studentId: string): Promise<void> {
  const { id, name: className, endDate } = schoolClass;
  if (endDate < context.today) throw new ConflictError('class_ended', `classId ${id} ended on ${endDate}`);
  const enrolments = await findActiveEnrolments(context, [id]);
  if (enrolments.some((enrolment) => enrolment.studentId === studentId)) {
    throw createAlreadyEnrolledError(schoolClass, studentId);
  }
  if ((await countFreeSeats(context, id)) > 0) {
    throw new ConflictError('class_not_full', `classId ${id} has a free seat`, { className });
  }
}

/** Puts the student last in the line of a full class. */
export async function addToWaitingList(
  context: UnitContext,
  classId: string,
  studentId: string,
): Promise<SeatHold> {
  const schoolClass = await getOpenClassRow(context, classId);
  assertGroupClass(schoolClass);
  const student = await getPerson(context, studentId, 'student');
  assertNotArchived(student);
  await advanceWaitingLists(context);
  await assertCanWait(context, schoolClass, student.id);
  await deleteEndedHold(context, classId, student.id);
  const [entry] = await insertHolds(context, [
    { classId, studentId: student.id, kind: 'waiting_list', status: 'waiting' },
  ]);
  if (!entry) {
    const message = `studentId ${studentId} already waits for or holds a seat in classId ${classId}`;
    throw new ConflictError('already_waiting', message, { className: schoolClass.name });
  }
  const hold = await getHold(context, entry.id);
  await recordHoldActivity(context, 'waiting_list_joined', hold);
  await publishHoldChanges(context, [hold]);
  return hold;
}

/** Holds a seat of a new class for each student through `offerEndDate`, at the price of their terms. */
export async function createRenewalOffers(
  context: UnitContext,
  classId: string,
  renewals: { studentId: string; terms: AgreedTerms }[],
  offerEndDate: string,
): Promise<void> {
  const schoolClass = await getClassRow(context, classId);
  const expiresAt = resolveExpiry(context, schoolClass, offerEndDate, 'offerEndDate');
  if (renewals.length > (await countFreeSeats(context, classId))) throw createClassFullError(schoolClass);
  if (renewals.length === 0) return;
  const offers = renewals.map(({ studentId, terms }) => {
    const { price, billingMode, installmentCount, discountPct, discountName, payerId } = terms;
    const offeredTerms = { price, billingMode, installmentCount, discountPct, discountName, payerId };
    return { ...offeredTerms, classId, studentId, expiresAt, kind: 'renewal', status: 'held' };
  });
  await announceHolds(context, await insertHolds(context, offers));
}

/** The family gives up the seat, or its place in line. */
export async function declineHold(context: UnitContext, id: string): Promise<SeatHold> {
  const hold = await getHoldForAction(context, id, 'decline');
  await updateHoldRow(context, id, { status: 'declined' });
  await recordHoldActivity(context, 'seat_declined', hold);
  await retractHolds(context, [hold]);
  await advanceWaitingLists(context);
  return getHold(context, id);
}

export async function withdrawHold(context: UnitContext, id: string): Promise<void> {
  const hold = await getHoldForAction(context, id, 'withdraw');
  await updateHoldRow(context, id, { status: 'withdrawn' });
  await recordHoldActivity(context, 'seat_withdrawn', hold);
  await (hold.status === 'held' ? revokeHolds : publishHoldChanges)(context, [hold]);
  await advanceWaitingLists(context);
}

/** Holds the seat through `endDate`. An offer that has ended reopens only when a seat is free. */
export async function extendHold(context: UnitContext, id: string, endDate: string): Promise<SeatHold> {
  const hold = await getHoldForAction(context, id, 'extend');
  const schoolClass = await getClassRow(context, hold.classId);
  const expiresAt = resolveExpiry(context, schoolClass, endDate, 'endDate');
  if (hold.status !== 'held' && (await countFreeSeats(context, hold.classId)) === 0) {
    throw createClassFullError(schoolClass);
  }
  await updateHoldRow(context, id, { status: 'held', expiresAt });
  await recordHoldActivity(context, 'seat_hold_extended', hold);
  await announceHolds(context, [hold]);
  return getHold(context, id);
}

/** Makes a waiting student next in line. Seats that are already held stay so. */
export async function prioritizeHold(context: UnitContext, id: string): Promise<SeatHold> {
  const hold = await getHoldForAction(context, id, 'prioritize');
  await moveHoldToFront(context, id);
  await recordHoldActivity(context, 'waiting_list_prioritized', hold);
  await publishHoldChanges(context, [hold]);
  return getHold(context, id);
}

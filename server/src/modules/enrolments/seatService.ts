import type { UnitContext } from '../../context.js';
import { InvalidFieldError, NotFoundError } from '../../errors/httpErrors.js';
import { getNextMonthStart } from '../../values/dates.js';
import {
  assertClassOpen,
  assertGroupClass,
  publishScheduleChanges,
  type ClassRow,
} from '../classes/index.js';
import { reactivateDepartedStudents } from '../people/index.js';
import { getUnitSettings } from '../units/index.js';
import {
  findClaimedClasses,
  markHoldsAccepted,
  requeueDisplacedHolds,
  type ClaimedClass,
} from './holds/claimQueries.js';
import { retractHolds, revokeHolds } from './holds/holdEvents.js';
import { applyPausedStatus } from './pauses/statusPauseService.js';
import { findActiveEnrolments, insertEnrolments } from './queries.js';
import { createAlreadyEnrolledError, createClassFullError } from './seatErrors.js';
import { planTerms, type AgreedTerms } from './terms/agreedTerms.js';
import { freeElapsedSeats } from './departureService.js';

export interface SeatRequest {
  classId: string;
  studentId: string;
  startDate?: string;
  /** Defaults to the class's price, with no discount or fee. */
  terms?: AgreedTerms;
  /** Takes a seat that is held for the waiting list, or due to it. Its holder waits again, first in line. */
  overridesWaitingList?: boolean;
}

interface Roster {
  schoolClass: ClaimedClass;
  studentIds: Set<string>;
  reservedSeatCount: number;
}

export interface Seat {
  id: string;
  classId: string;
  studentId: string;
}

/** Defaults to today. A date before the class's first day becomes that day. */
export function resolveStartDate(
  { today }: UnitContext,
  { startDate, endDate }: Pick<ClassRow, 'startDate' | 'endDate'>,
  requestedDate?: string,
): string {
  if (requestedDate && requestedDate > endDate) {
    const message = `startDate ${requestedDate} is after the class's endDate ${endDate}`;
    throw new InvalidFieldError('startDate', 'after_class_end', message);
  }
  const date = requestedDate ?? today;
  return date < startDate ? startDate : date;
}

function reserveSeat(roster: Roster, { studentId, overridesWaitingList }: SeatRequest): void {
  const { schoolClass, studentIds, reservedSeatCount } = roster;
  const seatCount = overridesWaitingList ? schoolClass.overridableSeatCount : schoolClass.freeSeatCount;
  assertGroupClass(schoolClass);
  assertClassOpen(schoolClass);
  if (studentIds.has(studentId)) throw createAlreadyEnrolledError(schoolClass, studentId);
  if (reservedSeatCount >= seatCount) throw createClassFullError(schoolClass);
  studentIds.add(studentId);
  roster.reservedSeatCount += 1;
}

/** The new students' own holds end, and a holder whose seat was taken waits again. */
async function settleHolds(context: UnitContext, seats: Seat[], classIds: string[]): Promise<void> {
  await retractHolds(context, await markHoldsAccepted(context, seats));
  await revokeHolds(context, await requeueDisplacedHolds(context, classIds));
}

/** Monthly billing starts after the current month, which an imported student's balance already covers. */
function planDefaultTerms(
  context: UnitContext,
  schoolClass: ClassRow,
  request: { startDate: string; defaultDueDay: number },
): AgreedTerms {
  const terms = planTerms(context, schoolClass, request);
  const isCurrentMonth = terms.nextBillingMonth !== null && terms.nextBillingMonth <= context.today;
  return isCurrentMonth ? { ...terms, nextBillingMonth: getNextMonthStart(context.today) } : terms;
}

/**
 * Enrols any number of students in a fixed number of statements, with no invoice, contract or activity. Throws
 * class_closed, already_enrolled or class_full. The caller has checked that each studentId is a student.
 */
export async function createEnrolmentsInBulk(context: UnitContext, requests: SeatRequest[]): Promise<Seat[]> {
  await freeElapsedSeats(context);
  const classIds = [...new Set(requests.map((request) => request.classId))];
  const classes = await findClaimedClasses(context, requests);
  const rosterByClassId = new Map<string, Roster>(
    classes.map((schoolClass) => [
      schoolClass.id,
      { schoolClass, studentIds: new Set(), reservedSeatCount: 0 },
    ]),
  );
  for (const { classId, studentId } of await findActiveEnrolments(context, classIds)) {
    rosterByClassId.get(classId)?.studentIds.add(studentId);
  }
  const { defaultDueDay } = await getUnitSettings(context);
  const enrolments = requests.map((request) => {
    const { classId, studentId } = request;
    const roster = rosterByClassId.get(classId);
    if (!roster) throw new NotFoundError('class', classId);
    reserveSeat(roster, request);
    const startDate = resolveStartDate(context, roster.schoolClass, request.startDate);
    const terms =
      request.terms ?? planDefaultTerms(context, roster.schoolClass, { startDate, defaultDueDay });
    return { ...terms, classId, studentId, startDate };
  });
  await reactivateDepartedStudents(
    context,
    requests.map((request) => request.studentId),
  );
  await publishScheduleChanges(context, classIds);
  const seats = await insertEnrolments(context, enrolments);
  if (classes.some(({ hasHolds }) => hasHolds)) await settleHolds(context, seats, classIds);
  await applyPausedStatus(
    context,
    seats.map((seat) => seat.studentId),
  );
  return seats;
}

import { addMinutes } from 'date-fns';
import type { UnitContext } from '../../../context.js';
import { ConflictError, InvalidFieldError, NotFoundError } from '../../../errors/httpErrors.js';
import { addCalendarDays, toInstant } from '../../../values/dates.js';
import {
  areOverlapping,
  findHolidaysInRange,
  getEndTime,
  listOccurrences,
  listOtherUnitBusyIntervals,
  toMinuteOfDay,
  type Occurrence,
} from '../../classes/index.js';
import { getPrivateLesson } from '../booking/lessonService.js';
import { getUnvoidedPackage, type PackageRecord } from '../readService.js';
import {
  findCurrentAvailability,
  findOccupiedTimes,
  findVisibleAvailability,
  upsertAvailability,
  type Participants,
} from './availabilityQueries.js';
import type { Availability, AvailabilityWindow, OpenTimes, OpenTimesQuery } from './requestSchemas.js';

const OFFERED_DAY_COUNT = 42;
const START_STEP_MINUTES = 30;

export async function getAvailability(context: UnitContext, teacherId: string): Promise<Availability> {
  const availability = await findVisibleAvailability(context, teacherId);
  if (!availability) throw new NotFoundError('teacher', teacherId);
  return availability;
}

/** Sorts the windows, and joins those of a day that overlap or touch. */
function mergeWindows(windows: AvailabilityWindow[]): AvailabilityWindow[] {
  const merged: AvailabilityWindow[] = [];
  for (const window of windows.toSorted(
    (first, second) => first.weekday - second.weekday || first.start.localeCompare(second.start),
  )) {
    const previous = merged.at(-1);
    if (previous?.weekday !== window.weekday || previous.end < window.start) merged.push({ ...window });
    else if (previous.end < window.end) previous.end = window.end;
  }
  return merged;
}

export async function saveAvailability(
  context: UnitContext,
  teacherId: string,
  { windows }: Availability,
): Promise<Availability> {
  await getAvailability(context, teacherId);
  for (const [index, { start, end }] of windows.entries()) {
    if (end <= start)
      throw new InvalidFieldError(`windows.${index}.end`, 'before_start', `end ${end} is not after ${start}`);
  }
  await upsertAvailability(context, teacherId, mergeWindows(windows));
  return getAvailability(context, teacherId);
}

/** The lessons of `minutes` that fit in the window, at each step from its start. */
function listWindowSlots(
  { weekday, start, end }: AvailabilityWindow,
  minutes: number,
): { weekday: number; start: string; minutes: number }[] {
  const spareMinutes = toMinuteOfDay(end) - toMinuteOfDay(start) - minutes;
  const slotCount = Math.max(0, Math.floor(spareMinutes / START_STEP_MINUTES) + 1);
  return Array.from({ length: slotCount }, (_, index) => ({
    weekday,
    start: getEndTime({ start, minutes: index * START_STEP_MINUTES }),
    minutes,
  }));
}

/** Keeps the candidates at which neither participant has a lesson, in this unit or another. */
async function filterUnoccupied(
  context: UnitContext,
  participants: Participants,
  candidates: Occurrence[],
  { countsRequests }: { countsRequests: boolean },
): Promise<Occurrence[]> {
  const [first, last] = [candidates[0], candidates.at(-1)];
  if (!first || !last) return [];
  // A lesson can run past midnight.
  const period = { from: addCalendarDays(first.date, -1), to: addCalendarDays(last.date, 1) };
  const occupiedTimes = (await findOccupiedTimes(context, participants, period)).filter(
    ({ isRequested }) => countsRequests || !isRequested,
  );
  const intervals = await listOtherUnitBusyIntervals(context, participants.teacherId, period);

  function isBusyInOtherUnit({ date, start, minutes }: Occurrence): boolean {
    const startsAt = toInstant(date, start, context.unit.timeZone);
    return intervals.some(
      ({ startMs, endMs }) => startMs < addMinutes(startsAt, minutes).getTime() && startsAt.getTime() < endMs,
    );
  }

  return candidates
    .filter((candidate) => !occupiedTimes.some((time) => areOverlapping(time, candidate)))
    .filter((candidate) => intervals.length === 0 || !isBusyInOtherUnit(candidate));
}

async function getParticipants(
  context: UnitContext,
  record: PackageRecord,
  lessonId?: string,
): Promise<Participants> {
  const { studentId } = record;
  if (!lessonId) return { studentId, teacherId: record.teacherId };
  const { classId, teacherId } = await getPrivateLesson(context, lessonId);
  if (classId !== record.id) throw new NotFoundError('lesson', lessonId);
  return { studentId, teacherId, lessonId };
}

/** The upcoming times within the teacher's availability that are free, before the expiry and not on a holiday. */
export async function listOpenOccurrences(
  context: UnitContext,
  record: PackageRecord,
  { minutes, lessonId }: OpenTimesQuery,
): Promise<Occurrence[]> {
  const { today, now, unit } = context;
  const participants = await getParticipants(context, record, lessonId);
  const availability = await findCurrentAvailability(context, participants.teacherId);
  const lastOfferedDate = addCalendarDays(today, OFFERED_DAY_COUNT);
  const endDate = record.expiresOn && record.expiresOn < lastOfferedDate ? record.expiresOn : lastOfferedDate;
  const range = { startDate: today, endDate };
  const slots = (availability?.windows ?? []).flatMap((window) => listWindowSlots(window, minutes));
  const candidates = listOccurrences({ ...range, slots }, await findHolidaysInRange(context, range)).filter(
    ({ date, start }) => date > today || toInstant(date, start, unit.timeZone) > now,
  );
  return filterUnoccupied(context, participants, candidates, { countsRequests: true });
}

export async function listOpenTimes(
  context: UnitContext,
  packageId: string,
  query: OpenTimesQuery,
): Promise<OpenTimes> {
  const occurrences = await listOpenOccurrences(context, await getUnvoidedPackage(context, packageId), query);
  const dates = [...new Set(occurrences.map(({ date }) => date))];
  return {
    days: dates.map((date) => ({
      date,
      starts: occurrences.filter((occurrence) => occurrence.date === date).map(({ start }) => start),
    })),
  };
}

export function createUnavailableError({ date, start }: Pick<Occurrence, 'date' | 'start'>): ConflictError {
  return new ConflictError('time_unavailable', `${date} ${start} is not one of the teacher's open times`);
}

/** Throws when a lesson or a holiday has taken a requested time since it was requested. */
export async function assertStillFree(
  context: UnitContext,
  packageId: string,
  time: Occurrence,
  lessonId?: string,
): Promise<void> {
  const participants = await getParticipants(context, await getUnvoidedPackage(context, packageId), lessonId);
  const holidays = await findHolidaysInRange(context, { startDate: time.date, endDate: time.date });
  const freeTimes = await filterUnoccupied(context, participants, [time], { countsRequests: false });
  if (holidays.length > 0 || freeTimes.length === 0) throw createUnavailableError(time);
}

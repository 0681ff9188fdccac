import type { UnitContext } from '../../context.js';
import { ConflictError, InvalidFieldError } from '../../errors/httpErrors.js';
import { addCalendarDays } from '../../values/dates.js';
import { recordActivity } from '../activity/index.js';
import { getUnitSettings } from '../units/index.js';

interface PeriodLock {
  lockedThrough: string;
  /** Today, or the day after lockedThrough when today is locked too. */
  openDate: string;
}

export async function findPeriodLock(context: UnitContext): Promise<PeriodLock | null> {
  const { lockedThrough } = await getUnitSettings(context);
  if (lockedThrough === null) return null;
  const openDate = context.today > lockedThrough ? context.today : addCalendarDays(lockedThrough, 1);
  return { lockedThrough, openDate };
}

/** Returns `date` when it is open. A locked one gives openDate with `deferIfLocked`, and otherwise throws 409. */
export function applyPeriodLock(lock: PeriodLock | null, date: string, deferIfLocked = false): string {
  if (!lock || date > lock.lockedThrough) return date;
  if (deferIfLocked) return lock.openDate;
  const message = `date ${date} is not after lockedThrough ${lock.lockedThrough}`;
  throw new ConflictError('period_locked', message, { ...lock });
}

/** Throws 409 `period_locked` when `date` is locked. */
export async function assertPeriodOpen(context: UnitContext, date: string): Promise<void> {
  applyPeriodLock(await findPeriodLock(context), date);
}

/** Returns `date`, or the lock's openDate when `date` is locked. */
export async function resolveOpenDate(context: UnitContext, date: string): Promise<string> {
  return applyPeriodLock(await findPeriodLock(context), date, true);
}

/** Validates and logs a new value of the setting. The caller stores it. */
export async function recordLockChange(context: UnitContext, lockedThrough: string | null): Promise<void> {
  if (lockedThrough !== null && lockedThrough > context.today) {
    const message = `lockedThrough ${lockedThrough} is after today`;
    throw new InvalidFieldError('lockedThrough', 'future_date', message);
  }
  const previousDate = (await getUnitSettings(context)).lockedThrough;
  if (lockedThrough === previousDate) return;
  const isUnlock = previousDate !== null && (lockedThrough === null || lockedThrough < previousDate);
  const entity = { entity: 'unit', entityId: context.unit.id } as const;
  if (lockedThrough === null) {
    return recordActivity(context, { ...entity, type: 'period_lock_removed', parameters: {} });
  }
  const date = isUnlock ? addCalendarDays(lockedThrough, 1) : lockedThrough;
  const type = isUnlock ? 'period_unlocked' : 'period_locked';
  return recordActivity(context, { ...entity, type, parameters: { date } });
}

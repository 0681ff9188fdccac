import { ConflictError, InvalidFieldError } from '../../errors/httpErrors.js';
import type { Enrolment } from '../../modules/enrolments/index.js';
import { countDaysBetween } from '../../values/dates.js';
import { isInPause, type PauseTerms } from '../enrolmentChanges/index.js';

const MAX_PAUSE_DAY_COUNT = 3 * 366;

export function assertPauseDates({ startDate, endDate }: PauseTerms, lastDay: string): void {
  if (startDate > lastDay) {
    const message = `startDate ${startDate} is after the enrolment's last day ${lastDay}`;
    throw new InvalidFieldError('startDate', 'after_class_end', message);
  }
  if (endDate === null) return;
  if (endDate < startDate) {
    throw new InvalidFieldError(
      'endDate',
      'before_start',
      `endDate ${endDate} is before startDate ${startDate}`,
    );
  }
  if (countDaysBetween(startDate, endDate) >= MAX_PAUSE_DAY_COUNT) {
    throw new InvalidFieldError('endDate', 'too_big', `a pause lasts at most ${MAX_PAUSE_DAY_COUNT} days`);
  }
}

/** The status `paused` can lay its pause over a dated one, so an existing pause that keeps billing may overlap. */
export function assertNoOverlap(pause: PauseTerms, { pauses }: Enrolment): void {
  const isStored = pauses.some(({ id }) => id === pause.id);
  const overlappingPause = pauses
    .filter(({ id, billing }) => id !== pause.id && !(isStored && [billing, pause.billing].includes('keep')))
    .find((other) => isInPause(other.startDate, pause) || isInPause(pause.startDate, other));
  if (overlappingPause) {
    throw new ConflictError('pause_overlaps', `the dates overlap those of pause ${overlappingPause.id}`);
  }
}

/** True when `pause` has the billing of `previous` and no day outside it. Both need an endDate. */
export function isCoveredBy(pause: PauseTerms, previous: PauseTerms): boolean {
  if (pause.billing !== previous.billing || previous.endDate === null || pause.endDate === null) return false;
  return pause.startDate >= previous.startDate && pause.endDate <= previous.endDate;
}

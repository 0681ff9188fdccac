import type { Schemas } from '@/common/api/types';
import { getSyncState, type Outbox } from '@/modules/attendance';

const UPCOMING_LESSON_COUNT = 4;
const RECENT_LESSON_COUNT = 3;

type Roster = Schemas['Roster'];

export interface LessonGroups {
  /** The lesson in progress, or else the next one. */
  featured: Roster | undefined;
  upcoming: Roster[];
  /** Ended lessons whose attendance was not submitted, latest first. */
  overdue: Roster[];
  /** Ended lessons whose attendance was submitted, latest first. */
  recent: Roster[];
}

/** `rosters` is in chronological order. */
export function groupLessons(rosters: Roster[], outbox: Outbox, now: Date): LessonGroups {
  const lessons = rosters.filter((roster) => roster.status !== 'cancelled' && !roster.isClassClosed);
  const hasEnded = (roster: Roster): boolean => new Date(roster.endsAt) <= now;
  const isSubmitted = (roster: Roster): boolean =>
    !['notTaken', 'draft'].includes(getSyncState(roster, outbox));
  const hasStudents = (roster: Roster): boolean => roster.students.some((student) => !student.joinedOn);

  const [featured, ...laterLessons] = lessons.filter((roster) => !hasEnded(roster));
  const endedLessons = lessons.filter(hasEnded).reverse();
  return {
    featured,
    upcoming: laterLessons.slice(0, UPCOMING_LESSON_COUNT),
    overdue: endedLessons.filter((roster) => !isSubmitted(roster) && hasStudents(roster)),
    recent: endedLessons.filter(isSubmitted).slice(0, RECENT_LESSON_COUNT),
  };
}

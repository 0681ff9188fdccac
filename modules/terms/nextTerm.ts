import type { Schemas } from '@/common/api/types';
import { addCalendarDays, countDaysBetween } from '@/common/format/calendar';

const CEFR_LEVELS = ['A1', 'A2', 'B1', 'B2', 'C1', 'C2'];

type Term = Pick<Schemas['Class'], 'name' | 'level' | 'startDate' | 'endDate'>;

/** A term of the same length that follows `term` and is not in the past, one CEFR level higher. */
export function suggestNextTerm(term: Term, today: string): Term {
  const levelIndex = CEFR_LEVELS.indexOf(term.level);
  const level = (levelIndex >= 0 && CEFR_LEVELS[levelIndex + 1]) || term.level;
  const startDate = addCalendarDays(term.endDate > today ? term.endDate : today, 1);
  return {
    name: term.name.replace(term.level, () => level),
    level,
    startDate,
    endDate: addCalendarDays(startDate, countDaysBetween(term.startDate, term.endDate)),
  };
}

/** Keeps what the class's name adds to its course's, such as a weekday. */
export function suggestCourseNames(
  { name, course }: Pick<Schemas['Class'], 'name' | 'course'>,
  nextCourse: Pick<Schemas['CourseSummary'], 'id' | 'name' | 'level'>,
): Pick<Term, 'name' | 'level'> {
  const { level } = nextCourse;
  if (course?.id === nextCourse.id) return { name, level };
  const hasCourseName = course !== null && name.includes(course.name);
  return { name: hasCourseName ? name.replace(course.name, () => nextCourse.name) : nextCourse.name, level };
}

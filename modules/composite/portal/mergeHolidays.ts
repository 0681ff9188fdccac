import type { Schemas } from '@/common/api/types';

/**
 * Puts each holiday ahead of the lessons of its first remaining day. A holiday after the last of `lessons` is left
 * out, since the lessons before it may not have loaded.
 */
export function mergeHolidays<TLesson extends { date: string }>(
  lessons: TLesson[],
  holidays: Schemas['FamilyHoliday'][],
  today: string,
): (TLesson | (Schemas['FamilyHoliday'] & { date: string }))[] {
  const lastDate = lessons.at(-1)?.date ?? '';
  const datedHolidays = holidays
    .map((holiday) => ({ ...holiday, date: holiday.startDate < today ? today : holiday.startDate }))
    .filter(({ date, endDate }) => date <= lastDate && endDate >= today);
  const getSortKey = (entry: { date: string }): string => `${entry.date} ${'startDate' in entry ? 0 : 1}`;
  return [...datedHolidays, ...lessons].sort((first, second) =>
    getSortKey(first).localeCompare(getSortKey(second)),
  );
}

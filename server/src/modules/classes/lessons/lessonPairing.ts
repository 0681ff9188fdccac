import { addCalendarDays, getIsoWeekday } from '../../../values/dates.js';
import type { Occurrence } from '../schedule/schedule.js';

type LocalTime = Pick<Occurrence, 'date' | 'start'>;

/** The slot occurrence for which `lesson` stands. */
export interface LessonOrigin<TLesson> extends LocalTime {
  lesson: TLesson;
}

export interface LessonPair<TLesson> {
  lesson: TLesson;
  occurrence: Occurrence;
}

interface Pairing<TLesson> {
  pairs: LessonPair<TLesson>[];
  unpairedOrigins: LessonOrigin<TLesson>[];
  unpairedOccurrences: Occurrence[];
}

const periodKeyGetters = {
  start: ({ date, start }: LocalTime): string => `${date} ${start}`,
  day: ({ date }: LocalTime): string => date,
  week: ({ date }: LocalTime): string => addCalendarDays(date, 1 - getIsoWeekday(date)),
};
type PairingPeriod = keyof typeof periodKeyGetters;

function toTimestamp({ date, start }: LocalTime): number {
  return Date.parse(`${date}T${start}Z`);
}

/** Each group is in time order. */
function groupByPeriod<TItem extends LocalTime>(items: TItem[], period: PairingPeriod): Map<string, TItem[]> {
  const groups = new Map<string, TItem[]>();
  for (const item of items.toSorted((first, second) => toTimestamp(first) - toTimestamp(second))) {
    const key = periodKeyGetters[period](item);
    groups.set(key, [...(groups.get(key) ?? []), item]);
  }
  return groups;
}

/** The `targets.length` items that are nearest in time to any target, in their original order. */
function selectNearest<TItem extends LocalTime>(items: TItem[], targets: LocalTime[]): TItem[] {
  const targetTimestamps = targets.map(toTimestamp);
  function getDistance(item: TItem): number {
    const timestamp = toTimestamp(item);
    return Math.min(...targetTimestamps.map((target) => Math.abs(target - timestamp)));
  }
  const nearestItems = items
    .toSorted((first, second) => getDistance(first) - getDistance(second))
    .slice(0, targets.length);
  return items.filter((item) => nearestItems.includes(item));
}

/** Pairs lessons with the occurrences of the same `period`, one to one and in time order. */
export function pairLessons<TLesson>(
  origins: LessonOrigin<TLesson>[],
  occurrences: Occurrence[],
  period: PairingPeriod,
): Pairing<TLesson> {
  const occurrencesByPeriod = groupByPeriod(occurrences, period);
  const pairs = [...groupByPeriod(origins, period)].flatMap(([key, periodOrigins]) => {
    const periodOccurrences = selectNearest(occurrencesByPeriod.get(key) ?? [], periodOrigins);
    return selectNearest(periodOrigins, periodOccurrences).flatMap(({ lesson }, index) => {
      const occurrence = periodOccurrences[index];
      return occurrence ? [{ lesson, occurrence }] : [];
    });
  });
  const pairedLessons = new Set(pairs.map(({ lesson }) => lesson));
  const pairedOccurrences = new Set(pairs.map(({ occurrence }) => occurrence));
  return {
    pairs,
    unpairedOrigins: origins.filter(({ lesson }) => !pairedLessons.has(lesson)),
    unpairedOccurrences: occurrences.filter((occurrence) => !pairedOccurrences.has(occurrence)),
  };
}

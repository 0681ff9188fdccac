/** In minutes from midnight. `end` is exclusive. */
export interface Interval {
  start: number;
  end: number;
}

interface TimedLesson {
  start: string;
  minutes: number;
}

export interface PlacedLesson<TLesson> extends Interval {
  lesson: TLesson;
  laneIndex: number;
  /** Above 1 when lessons overlap, which then share the column's width. */
  laneCount: number;
}

export const HOUR_MINUTES = 60;

const DAY_MINUTES = 24 * HOUR_MINUTES;
const DEFAULT_DAY: Interval = { start: 7 * HOUR_MINUTES, end: 22 * HOUR_MINUTES };
const MIN_GAP_MINUTES = 30;
// Keeps both parts of a split gap as tall as a touch target.
const MIN_SPLIT_MINUTES = 45;

export function parseTime(time: string): number {
  return Number(time.slice(0, 2)) * HOUR_MINUTES + Number(time.slice(3));
}

export function formatMinuteOfDay(minute: number): string {
  return [Math.floor(minute / HOUR_MINUTES), minute % HOUR_MINUTES]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** A lesson that runs past midnight is cut there. */
function toInterval({ start, minutes }: TimedLesson): Interval {
  return { start: parseTime(start), end: Math.min(parseTime(start) + minutes, DAY_MINUTES) };
}

/** Whole hours that cover the default day and every lesson. */
export function getDayInterval(lessons: TimedLesson[]): Interval {
  const intervals = [DEFAULT_DAY, ...lessons.map(toInterval)];
  return {
    start: Math.floor(Math.min(...intervals.map(({ start }) => start)) / HOUR_MINUTES) * HOUR_MINUTES,
    end: Math.ceil(Math.max(...intervals.map(({ end }) => end)) / HOUR_MINUTES) * HOUR_MINUTES,
  };
}

/** The whole hours from `start` up to, but not including, `end`. */
export function listHours({ start, end }: Interval): number[] {
  return Array.from({ length: 24 }, (_, hour) => hour * HOUR_MINUTES).filter(
    (minute) => minute >= start && minute < end,
  );
}

export function overlapsLesson(interval: Interval, lesson: TimedLesson): boolean {
  const { start, end } = toInterval(lesson);
  return start < interval.end && interval.start < end;
}

/** `lessons` must be sorted by start. */
export function placeLessons<TLesson extends TimedLesson>(lessons: TLesson[]): PlacedLesson<TLesson>[] {
  const placedLessons: PlacedLesson<TLesson>[] = [];
  let cluster: PlacedLesson<TLesson>[] = [];
  for (const lesson of lessons) {
    const interval = toInterval(lesson);
    const occupiedLanes = cluster.filter(({ end }) => end > interval.start).map(({ laneIndex }) => laneIndex);
    if (occupiedLanes.length === 0) cluster = [];
    let laneIndex = 0;
    while (occupiedLanes.includes(laneIndex)) laneIndex += 1;
    const placedLesson = { ...interval, lesson, laneIndex, laneCount: 1 };
    cluster.push(placedLesson);
    placedLessons.push(placedLesson);
    const laneCount = Math.max(...cluster.map((member) => member.laneIndex)) + 1;
    for (const member of cluster) member.laneCount = laneCount;
  }
  return placedLessons;
}

function splitAtHours({ start, end }: Interval): Interval[] {
  if (end - start < MIN_GAP_MINUTES) return [];
  const starts = [
    start,
    ...listHours({ start: start + MIN_SPLIT_MINUTES, end: end - MIN_SPLIT_MINUTES + 1 }),
  ];
  return starts.map((gapStart, index) => ({ start: gapStart, end: starts[index + 1] ?? end }));
}

/** The bookable time of `day`, in parts of about an hour. `lessons` must be sorted by start. */
export function listGaps(lessons: TimedLesson[], day: Interval): Interval[] {
  const gaps: Interval[] = [];
  let freeFrom = day.start;
  for (const { start, end } of lessons.map(toInterval)) {
    gaps.push(...splitAtHours({ start: freeFrom, end: start }));
    freeFrom = Math.max(freeFrom, end);
  }
  return [...gaps, ...splitAtHours({ start: freeFrom, end: day.end })];
}

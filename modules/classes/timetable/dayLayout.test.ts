import { formatMinuteOfDay, getDayInterval, listGaps, parseTime, placeLessons } from './dayLayout';

function createLessons(...times: [string, number][]): { start: string; minutes: number }[] {
  return times.map(([start, minutes]) => ({ start, minutes }));
}

function listGapStarts(...times: [string, number][]): string[] {
  const afternoon = { start: parseTime('14:00'), end: parseTime('19:00') };
  return listGaps(createLessons(...times), afternoon).map(({ start }) => formatMinuteOfDay(start));
}

test('a gap starts where a lesson ends, and then at whole hours', () => {
  expect(listGapStarts(['15:00', 75])).toEqual(['14:00', '16:15', '17:00', '18:00']);
});

test('a break of under 30 minutes is no gap', () => {
  expect(listGapStarts(['14:00', 105], ['16:00', 180])).toEqual([]);
});

test('a lesson inside a longer one opens no gap', () => {
  expect(listGapStarts(['14:00', 240], ['15:00', 60])).toEqual(['18:00']);
});

test('only overlapping lessons share the width', () => {
  const lessons = createLessons(['14:00', 120], ['14:30', 30], ['15:00', 60], ['16:00', 60]);
  expect(placeLessons(lessons).map(({ laneIndex, laneCount }) => [laneIndex, laneCount])).toEqual([
    [0, 2],
    [1, 2],
    [1, 2],
    [0, 1],
  ]);
});

test('the day covers an early lesson and stops at midnight', () => {
  expect(getDayInterval(createLessons(['06:30', 60], ['23:30', 90]))).toEqual({ start: 360, end: 1440 });
});

import { selectCurrentLessons } from './selectCurrentLessons';

const lessons = [10, 11, 12, 13, 14, 15].map((hour) => ({ hour, endsAt: `2027-03-10T${hour}:00:00Z` }));

test.each([
  { time: '08:00', expectedHours: [10, 11, 12, 13] },
  { time: '10:30', expectedHours: [11, 12, 13, 14] },
  { time: '14:30', expectedHours: [12, 13, 14, 15] },
  { time: '20:00', expectedHours: [12, 13, 14, 15] },
])('at $time it selects the lessons that end at $expectedHours', ({ time, expectedHours }) => {
  const selectedLessons = selectCurrentLessons(lessons, new Date(`2027-03-10T${time}:00Z`));
  expect(selectedLessons.map(({ hour }) => hour)).toEqual(expectedHours);
});

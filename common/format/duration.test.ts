import { formatDuration } from './duration';

test.each([
  [2790, '46 h 30'],
  [65, '1 h 05'],
  [120, '2 h'],
  [50, '50 min'],
  [-90, '\u22121 h 30'],
])('formats %i minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes).replace(/\s/g, ' ')).toBe(expected);
});

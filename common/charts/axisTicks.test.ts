import { getAxisTicks } from './axisTicks';

test.each([
  [[231_900], [0, 100_000, 200_000, 300_000]],
  [[100], [0, 25, 50, 75, 100]],
  [[9], [0, 5, 10]],
  [
    [-120, 340],
    [-200, 0, 200, 400],
  ],
  [[0], [0, 1]],
])('getAxisTicks(%j) is %j', (values, expectedTicks) => {
  expect(getAxisTicks(values)).toEqual(expectedTicks);
});

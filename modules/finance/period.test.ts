import { shiftPeriod } from './period';

test.each([
  ['a day', '2027-03-01', '2027-03-01', { from: '2027-02-28', to: '2027-02-28' }],
  ['a week', '2027-03-08', '2027-03-14', { from: '2027-03-01', to: '2027-03-07' }],
  ['a whole month', '2027-03-01', '2027-03-31', { from: '2027-02-01', to: '2027-02-28' }],
])('shiftPeriod steps back by %s', (_length, from, to, expectedPeriod) => {
  expect(shiftPeriod({ from, to }, -1)).toEqual(expectedPeriod);
});

import { reportParamsSchema, resolvePeriod } from './reportFilters';

test.each([
  ['last30Days', '2027-03-02', '2027-03-31'],
  ['thisMonth', '2027-03-01', '2027-03-31'],
  ['lastMonth', '2027-02-01', '2027-02-28'],
  ['last6Months', '2026-10-01', '2027-03-31'],
])('on 31 March 2027, %s is from %s to %s', (name, from, to) => {
  expect(resolvePeriod(name, '2027-03-31')).toEqual({ from, to });
});

test('a blank or invalid route parameter is unset', () => {
  expect(reportParamsSchema.parse({ report: 'payroll', unitId: '', from: '2027-02-30' })).toEqual({});
});

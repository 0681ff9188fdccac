import { expect, test } from 'vitest';
import {
  addCalendarDays,
  addCalendarMonths,
  countDaysBetween,
  getIsoWeekday,
  getUnitDate,
  toInstant,
} from '../../src/values/dates.js';

test.each([
  ['2027-03-11T01:30:00Z', '2027-03-10'],
  ['2027-03-11T03:00:00Z', '2027-03-11'],
])('getUnitDate at %s in São Paulo is %s', (instant, expectedDate) => {
  expect(getUnitDate(new Date(instant), 'America/Sao_Paulo')).toBe(expectedDate);
});

test('toInstant follows daylight saving time', () => {
  const instants = ['2027-03-21', '2027-03-28'].map((date) => toInstant(date, '10:00', 'Europe/Lisbon'));
  expect(instants).toEqual([new Date('2027-03-21T10:00:00Z'), new Date('2027-03-28T09:00:00Z')]);
});

test('addCalendarMonths clamps to the end of a shorter month', () => {
  expect([1, 2].map((count) => addCalendarMonths('2027-01-31', count))).toEqual(['2027-02-28', '2027-03-31']);
});

test('addCalendarDays counts a leap day', () => {
  expect(addCalendarDays('2028-03-01', -1)).toBe('2028-02-29');
});

test('countDaysBetween is negative when to precedes from', () => {
  expect(countDaysBetween('2027-04-01', '2027-03-01')).toBe(-31);
});

test('getIsoWeekday numbers Monday 1 and Sunday 7', () => {
  expect(['2027-03-01', '2027-03-07'].map(getIsoWeekday)).toEqual([1, 7]);
});

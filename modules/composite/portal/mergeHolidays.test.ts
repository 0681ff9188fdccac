import { mergeHolidays } from './mergeHolidays';

const TODAY = '2027-03-10';
const lessons = ['2027-03-10', '2027-03-15'].map((date) => ({ id: date, date }));

function listEntryIds(startDate: string, endDate = startDate): string[] {
  return mergeHolidays(lessons, [{ id: 'holiday', name: 'Easter', startDate, endDate }], TODAY).map(
    ({ id }) => id,
  );
}

test('a holiday comes before the lessons of its day', () => {
  expect(listEntryIds('2027-03-15')).toEqual(['2027-03-10', 'holiday', '2027-03-15']);
});

test('a holiday in progress is dated today', () => {
  const holiday = { id: 'holiday', name: 'Break', startDate: '2027-03-01', endDate: '2027-03-12' };
  expect(mergeHolidays(lessons, [holiday], TODAY)[0]).toMatchObject({ id: 'holiday', date: TODAY });
});

test('a holiday after the last loaded lesson is left out', () => {
  expect(listEntryIds('2027-03-16')).toEqual(['2027-03-10', '2027-03-15']);
});

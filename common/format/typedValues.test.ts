import { insertDateSeparators, parseTypedDate, parseTypedDecimal, parseTypedTime } from './typedValues';

test.each([
  ['1.234,56', ',', '1234.56'],
  ['1,234.56', ',', '1234.56'],
  ['1.234,56', '.', '1234.56'],
  ['7,5', '.', '7.5'],
  ['7.5', ',', '7.5'],
  ['1.234', ',', '1234'],
  ['1.234', '.', '1.234'],
  ['1 234,5', ',', '1234.5'],
  [',5', ',', '0.5'],
  ['1,2,3', '.', null],
  ['12abc', '.', null],
  ['-', '.', null],
])(
  'parseTypedDecimal reads %j with decimal separator %j as %j',
  (text, decimalSeparator, expectedDecimal) => {
    expect(parseTypedDecimal(text, decimalSeparator)).toBe(expectedDecimal);
  },
);

test.each([
  ['5/3/2011', false, '2011-03-05'],
  ['5/3/2011', true, '2011-05-03'],
  ['05032011', false, '2011-03-05'],
  ['2011-03-05', true, '2011-03-05'],
  ['31/02/2011', false, null],
  ['5/3/11', false, null],
])('parseTypedDate reads %j with isMonthFirst %j as %j', (text, isMonthFirst, expectedDate) => {
  expect(parseTypedDate(text, isMonthFirst)).toBe(expectedDate);
});

test.each([
  ['9', '09:00'],
  ['930', '09:30'],
  ['18h30', '18:30'],
  ['24:00', null],
])('parseTypedTime reads %j as %j', (text, expectedTime) => {
  expect(parseTypedTime(text)).toBe(expectedTime);
});

test.each([
  ['05', '05'],
  ['050', '05/0'],
  ['05/032', '05/03/2'],
  ['05032011', '05/03/2011'],
  ['05/03/', '05/03/'],
  ['05/3/2011', '05/3/2011'],
  ['2011-03-05', '2011-03-05'],
])('insertDateSeparators turns %s into %s', (text, expectedText) => {
  expect(insertDateSeparators(text)).toBe(expectedText);
});

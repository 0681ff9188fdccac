import { createDateFormatter } from './dateFormatter';

const { formatDate } = createDateFormatter('en-GB', 0);

test('formatDate allows no line break inside a date with a short month', () => {
  expect(formatDate('2020-10-25', 'short')).toBe('25\u00A0Oct\u00A02020');
});

test('formatDate allows line breaks inside a date with a long month', () => {
  expect(formatDate('2020-10-25', 'long')).toBe('25 October 2020');
});

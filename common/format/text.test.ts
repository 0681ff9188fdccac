import { deduplicateSpellings, formatEmail, joinDetails } from './text';

test('joinDetails skips absent parts', () => {
  expect(joinDetails('Cash', null, '', false, undefined)).toBe('Cash');
});

test('joinDetails allows a line break only after the dot between short parts', () => {
  expect(joinDetails('Room 1', 'Marta Lopes')).toBe('Room\u00A01\u00A0· Marta\u00A0Lopes');
});

test('joinDetails allows line breaks inside a long part', () => {
  expect(joinDetails('B1', 'Maria Luiza Martins')).toBe('B1\u00A0· Maria Luiza Martins');
});

test('joinDetails returns a single part unchanged', () => {
  expect(joinDetails('Due in 5 days')).toBe('Due in 5 days');
});

test('formatEmail allows a line break before the @', () => {
  expect(formatEmail('ana@example.com')).toBe('ana\u200B@example.com');
});

test('deduplicateSpellings keeps the first spelling of each text', () => {
  expect(deduplicateSpellings(['utilities', 'salarios', 'Utilities', 'Salários'])).toEqual([
    'utilities',
    'salarios',
  ]);
});

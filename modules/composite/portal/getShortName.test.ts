import { getShortName } from './getShortName';

const siblingNames = ['Maria Clara Lima', 'Maria Eduarda Lima', 'Pedro Lima'];

test('a first name that no sibling shares stands alone', () => {
  expect(getShortName('Pedro Lima', siblingNames)).toBe('Pedro');
});

test('a shared first name gives the full name', () => {
  expect(getShortName('Maria Clara Lima', siblingNames)).toBe('Maria Clara Lima');
});

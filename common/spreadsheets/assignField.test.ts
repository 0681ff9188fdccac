import { assignField } from './assignField';

test('assignField takes the field from the column that had it', () => {
  expect(assignField(['fullName', 'phone', null], 2, 'phone')).toEqual(['fullName', null, 'phone']);
});

test('assignField with null ignores only that column', () => {
  expect(assignField(['fullName', 'phone'], 1, null)).toEqual(['fullName', null]);
});

test('assignField gives a repeatable field to a second column', () => {
  expect(assignField(['lastName', null], 1, 'lastName', ['lastName'])).toEqual(['lastName', 'lastName']);
});

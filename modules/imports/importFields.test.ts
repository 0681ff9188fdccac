import { assignField } from './importFields';

test('assignField takes the field from the column that had it', () => {
  expect(assignField(['fullName', 'phone', null], 2, 'phone')).toEqual(['fullName', null, 'phone']);
});

test('assignField with null ignores only that column', () => {
  expect(assignField(['fullName', 'phone'], 1, null)).toEqual(['fullName', null]);
});

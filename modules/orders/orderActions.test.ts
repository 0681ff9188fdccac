import { getOrderActions } from './orderActions';

test.each([
  ['draft', 'admin', 'submit'],
  ['submitted', 'admin', null],
  ['priced', 'admin', null],
  ['confirmed', 'admin', 'receive'],
  ['submitted', 'franchisor', 'price'],
  ['priced', 'franchisor', 'confirm'],
  ['received', 'franchisor', null],
] as const)('the next action of a %s order for the %s is %s', (status, role, expectedAction) => {
  expect(getOrderActions({ status, groupId: null }, role).next).toBe(expectedAction);
});

test('an admin cannot cancel a confirmed order', () => {
  expect(getOrderActions({ status: 'confirmed', groupId: null }, 'admin').others).not.toContain('cancel');
});

test('the franchisor can remove a waiting order from its group', () => {
  expect(getOrderActions({ status: 'grouped', groupId: 'group-1' }, 'franchisor').others).toContain(
    'ungroup',
  );
});

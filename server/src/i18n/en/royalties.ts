export const royalties = {
  title: 'Royalty statement',
  base: 'Base',
  revenue: 'Revenue',
  received: 'Received in {{month}}',
  correction: 'Correction of {{month}}',
  carried: 'Carried to the next statement',
  minimum: 'Minimum of {{amount}}',
  lines: { royalty: 'Royalty', marketing: 'Marketing fund', minimum: 'Top-up to the minimum' },
};

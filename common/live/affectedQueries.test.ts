import { isQueryAffected, reasonByExemptResource } from './affectedQueries';

const installmentEvent = {
  type: 'installment',
  unitId: 'unit',
  studentId: 'ana',
  invoiceId: 'first',
  installmentId: '1',
} as const;

test.each([
  ['/invoices', undefined, true],
  ['/dashboard', undefined, true],
  ['/invoices/{id}', 'first', true],
  ['/invoices/{id}', 'second', false],
  ['/students/{id}/balance', 'ana', true],
  ['/students/{id}/balance', 'bruno', false],
  ['/classes', undefined, false],
])('an installment event affects %s with id %s: %s', (path, id, expected) => {
  expect(isQueryAffected([path, id ? { path: { id } } : {}], installmentEvent)).toBe(expected);
});

test.each([
  ['expense', true],
  ['lead', false],
  ['entity_of_a_newer_server', false],
])('an activity about a %s affects /expenses: %s', (entity, expected) => {
  expect(
    isQueryAffected(['/expenses', {}], { type: 'activity', unitId: 'unit', entity, entityId: '1' }),
  ).toBe(expected);
});

test.each(Object.keys(reasonByExemptResource))('an activity about the unit affects %s', (path) => {
  const event = { type: 'activity', unitId: 'unit', entity: 'unit', entityId: 'unit' } as const;
  expect(isQueryAffected([path, {}], event)).toBe(true);
});

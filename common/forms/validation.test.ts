import { startTestSession } from '@/test/testSession';
import { requireAmount } from './validation';

beforeEach(() => startTestSession());

test.each([
  ['', 'required'],
  ['ten', 'invalid_number'],
  ['0', 'not_positive'],
  ['-5', 'negative'],
  ['10.005', 'too_precise'],
  ['1000000000000', 'too_big'],
])('requireAmount refuses %j as %s', (text, expectedReason) => {
  expect(requireAmount().safeParse(text).error.issues[0].message).toBe(expectedReason);
});

test("requireAmount accepts the API's largest amount", () => {
  expect(requireAmount().parse('999999999999.99')).toBe('999999999999.99');
});

test('requireAmount refuses decimals in a currency that has none', () => {
  expect(requireAmount({ currency: 'JPY' }).safeParse('10.5').success).toBe(false);
});

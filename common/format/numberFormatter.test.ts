import { createNumberFormatter } from './numberFormatter';

test.each(['en-ES', 'en-DE', 'es-ES', 'en-IE', 'pt-BR'])(
  'in %s an amount is typed with the decimal separator that it is shown with',
  (locale) => {
    const { formatMoney, formatDecimalInput } = createNumberFormatter(locale, 'EUR');
    expect(formatMoney('12.50')).toContain(formatDecimalInput('12.50'));
  },
);

test('a negative amount starts with a minus sign, after which a line cannot break', () => {
  expect(createNumberFormatter('en-GB', 'EUR').formatMoney('-522.00')).toBe('−€522.00');
});

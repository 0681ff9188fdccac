import { createNumberFormatter } from './numberFormatter';

test.each(['en-ES', 'en-DE', 'es-ES', 'en-IE', 'pt-BR'])(
  'in %s an amount is typed with the decimal separator that it is shown with',
  (locale) => {
    const { formatMoney, formatDecimalInput } = createNumberFormatter(locale, 'EUR');
    expect(formatMoney('12.50')).toContain(formatDecimalInput('12.50'));
  },
);

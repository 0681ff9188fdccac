import type { UnitContext } from '../../../context.js';
import { getTranslator } from '../../../i18n/translator.js';
import { formatDate, formatSchedule } from '../../../values/dates.js';
import { getLocale, type Language } from '../../../values/language.js';
import { formatCurrency } from '../../../values/money.js';
import type { DocumentRow } from '../queries.js';

/** With seconds and the unit's time zone. */
export function formatInstant({ unit }: UnitContext, instant: Date, language: Language): string {
  return instant.toLocaleString(getLocale(language), {
    dateStyle: 'long',
    timeStyle: 'long',
    timeZone: unit.timeZone,
  });
}

/** The contract's main terms, for the private page and the acceptance record. */
export function describeTerms(
  { unit }: UnitContext,
  { terms, payer }: DocumentRow,
  language: Language,
): { label: string; value: string }[] {
  const t = getTranslator(language, 'documents', 'terms');
  const formatMoney = (amount: string): string => formatCurrency(amount, unit.currency, language);
  const dates = terms && [terms.startDate, terms.endDate].map((date) => formatDate(date, language, 'short'));
  const tuition = terms?.installmentAmount
    ? `${terms.installmentCount} × ${formatMoney(terms.installmentAmount)}`
    : terms?.total && formatMoney(terms.total);
  return [
    { label: t('course'), value: terms?.className },
    { label: t('dates'), value: dates?.join(' – ') },
    { label: t('lessons'), value: terms && formatSchedule(terms.slots, language) },
    { label: t('tuition'), value: tuition },
    { label: t('payer'), value: payer?.name },
  ].flatMap(({ label, value }) => (value ? [{ label, value }] : []));
}

import { isExists } from 'date-fns/isExists';

/**
 * Reads a number as people type it and returns a decimal string, or null. Either separator may mark the
 * decimals. Only the ambiguous form "1.234" depends on the locale's `decimalSeparator`.
 */
export function parseTypedDecimal(text: string, decimalSeparator: string): string | null {
  const typedNumber = text.replace(/\s/g, '');
  for (const separator of decimalSeparator === ',' ? [',', '.'] : ['.', ',']) {
    const groupSeparator = separator === ',' ? '.' : ',';
    const pattern = `^(-?)([1-9]\\d{0,2}(?:[${groupSeparator}]\\d{3})+|\\d*)(?:[${separator}](\\d*))?$`;
    const [, sign, integer, fraction] = new RegExp(pattern).exec(typedNumber) ?? [];
    if (integer || fraction) {
      return `${sign}${integer?.replace(/\D/g, '') || '0'}${fraction ? `.${fraction}` : ''}`;
    }
  }
  return null;
}

/** Reads 5/3/2011, 05.03.2011, 05032011 or 2011-03-05 and returns YYYY-MM-DD, or null. */
export function parseTypedDate(text: string, isMonthFirst: boolean): string | null {
  const typedDate = text.trim();
  const [, first, second, typedYear] =
    /^(\d{1,2})\D(\d{1,2})\D(\d{4})$/.exec(typedDate) ?? /^(\d{2})(\d{2})(\d{4})$/.exec(typedDate) ?? [];
  const localParts = isMonthFirst ? [typedYear, first, second] : [typedYear, second, first];
  const [year, month, day] = /^\d{4}-\d{2}-\d{2}$/.test(typedDate) ? typedDate.split('-') : localParts;
  if (!year || !month || !day || Number(year) < 1900 || Number(year) > 2199) return null;
  if (!isExists(Number(year), Number(month) - 1, Number(day))) return null;
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/** Adds the slashes to a date while it is typed, since a number pad has no key for them. */
export function insertDateSeparators(text: string): string {
  return text.replace(/^(\d{2})(\d{1,2})$/, '$1/$2').replace(/^(\d{2})\/?(\d{2})(\d+)$/, '$1/$2/$3');
}

/** Reads 9, 9:30, 930, 18h or 18h30 and returns HH:MM, or null. */
export function parseTypedTime(text: string): string | null {
  const [, hours, minutes = '00'] = /^([01]?\d|2[0-3])[:.h]?([0-5]\d)?$/i.exec(text.trim()) ?? [];
  return hours ? `${hours.padStart(2, '0')}:${minutes}` : null;
}

export interface MoneyOptions {
  /** Defaults to the active unit's. */
  currency?: string;
  /** Omits the decimals of a whole amount, for tiles and charts. */
  isCompact?: boolean;
}

export interface NumberFormatter {
  decimalSeparator: string;
  formatMoney(amount: string | number, options?: MoneyOptions): string;
  formatNumber(value: number, maximumFractionDigits?: number): string;
  /** One decimal, or a dash for null. */
  formatPercent(percent: number | null): string;
  /** At least one decimal, or a dash for null. */
  formatScore(score: number | null): string;
  /** A decimal as the text of a form field. */
  formatDecimalInput(value: string | number | null | undefined): string;
  getCurrencyScale(currency?: string): number;
  getCurrencySymbol(currency?: string): string;
}

const NO_VALUE = '–';

/**
 * Locales such as en-ES write euros as 1,234.50 but other numbers as 1.234,5, so a typed "1,500" would mean
 * 1.50. Those fall back to their language.
 */
function resolveLocale(locale: string, currency: string): string {
  const number = new Intl.NumberFormat(locale).format(1.5);
  const digits = { minimumFractionDigits: 1, maximumFractionDigits: 1 };
  const money = new Intl.NumberFormat(locale, { style: 'currency', currency, ...digits }).format(1.5);
  return money.includes(number) ? locale : locale.replace(/-.*/, '');
}

export function createNumberFormatter(requestedLocale: string, unitCurrency: string): NumberFormatter {
  const locale = resolveLocale(requestedLocale, unitCurrency);
  // Constructing an Intl formatter is slow on Hermes.
  const formatByOptions = new Map<string, Intl.NumberFormat>();
  function getFormat(options: Intl.NumberFormatOptions): Intl.NumberFormat {
    const key = JSON.stringify(options);
    const format = formatByOptions.get(key) ?? new Intl.NumberFormat(locale, options);
    formatByOptions.set(key, format);
    return format;
  }
  const formatFraction = (
    value: number,
    minimumFractionDigits: number,
    maximumFractionDigits: number,
  ): string => getFormat({ minimumFractionDigits, maximumFractionDigits }).format(value);
  const decimalSeparator = formatFraction(1.5, 1, 1).charAt(1);

  function formatMoney(
    amount: string | number,
    { currency = unitCurrency, isCompact }: MoneyOptions = {},
  ): string {
    const value = Number(amount);
    const digits = isCompact && Number.isInteger(value) ? { minimumFractionDigits: 0 } : {};
    // English joins a lettered symbol to the digits ("R$306.00"), which reads poorly.
    // A line can break after a hyphen, but not after a minus sign.
    return getFormat({ style: 'currency', currency, ...digits })
      .format(value)
      .replace(/([A-Z]\$)(?=\d)/, '$1\u00a0')
      .replace('-', '\u2212');
  }

  return {
    decimalSeparator,
    formatMoney,
    formatNumber: (value, maximumFractionDigits = 2) => formatFraction(value, 0, maximumFractionDigits),
    formatPercent: (percent) => (percent === null ? NO_VALUE : `${formatFraction(percent, 1, 1)}%`),
    formatScore: (score) => (score === null ? NO_VALUE : formatFraction(score, 1, 2)),
    formatDecimalInput: (value) => String(value ?? '').replace('.', decimalSeparator),
    getCurrencyScale: (currency = unitCurrency) =>
      getFormat({ style: 'currency', currency }).format(0).replace(/\D/g, '').length - 1,
    getCurrencySymbol: (currency) => formatMoney(0, { currency, isCompact: true }).replace(/[\d\s]/g, ''),
  };
}

import i18next from 'i18next';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { useTranslation } from 'react-i18next';
import { getSession, useSessionStore } from '../session/sessionStore';
import { createDateFormatter, type DateFormatter } from './dateFormatter';
import { createNumberFormatter, type NumberFormatter } from './numberFormatter';

export interface Formatter extends NumberFormatter, DateFormatter {
  /** An E.164 number as locals write it, or in international form when it is foreign. */
  formatPhone(phone: string): string;
}

let current: { key: string; formatter: Formatter } | undefined;

/** The formatter for the user's language and the active unit. Components call `useFormatter`. */
export function getFormatter(): Formatter {
  const { language } = i18next;
  const { countryCode = 'GB', currency = 'USD', utcOffsetMinutes = 0 } = getSession()?.user.unit ?? {};
  const key = [language, countryCode, currency, utcOffsetMinutes].join();
  if (current?.key === key) return current.formatter;

  // The es-BR locale has a decimal point, which neither Brazil nor most Spanish speakers there write.
  const usesBrazilianNumbers = language === 'pt-BR' || (language === 'es' && countryCode === 'BR');
  const numberLocale = usesBrazilianNumbers ? 'pt-BR' : `${language}-${countryCode}`;
  const englishDateLocale = countryCode === 'US' ? 'en-US' : 'en-GB';
  const formatter: Formatter = {
    ...createNumberFormatter(numberLocale, currency),
    ...createDateFormatter(language === 'en' ? englishDateLocale : language, utcOffsetMinutes),
    formatPhone(phone) {
      const number = parsePhoneNumberFromString(phone);
      return number?.format(number.country === countryCode ? 'NATIONAL' : 'INTERNATIONAL') ?? phone;
    },
  };
  current = { key, formatter };
  return formatter;
}

export function useFormatter(): Formatter {
  // Both subscriptions render the component again when an input of getFormatter changes.
  useTranslation();
  useSessionStore((state) => state.session?.user.unit);
  return getFormatter();
}

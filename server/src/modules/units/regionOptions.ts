import { tzOffset } from '@date-fns/tz';
import { getCountries } from 'libphonenumber-js';
import { getLocale, type Language } from '../../values/language.js';
import type { RegionOptions } from './schemas.js';

function listNamedCodes(
  codes: string[],
  type: 'region' | 'currency',
  language: Language,
): RegionOptions['countries'] {
  const locale = getLocale(language);
  const displayNames = new Intl.DisplayNames(locale, { type });
  const collator = new Intl.Collator(locale);
  return codes
    .map((code) => ({ code, name: displayNames.of(code) ?? code }))
    .sort((first, second) => collator.compare(first.name, second.name));
}

/** The choices of the unit form. A phone's JavaScript engine has none of these lists. */
export function getRegionOptions(language: Language, now: Date): RegionOptions {
  return {
    countries: listNamedCodes(getCountries(), 'region', language),
    currencies: listNamedCodes(Intl.supportedValuesOf('currency'), 'currency', language),
    timeZones: Intl.supportedValuesOf('timeZone').map((name) => ({
      name,
      utcOffsetMinutes: tzOffset(name, now),
    })),
  };
}

import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import { InvalidFieldError } from '../errors/httpErrors.js';

/** The E.164 form of a number typed as in `countryCode`, or null when it is not a valid number. */
export function toE164(phone: string, countryCode: string): string | null {
  const parsed = parsePhoneNumberFromString(phone, isSupportedCountry(countryCode) ? countryCode : undefined);
  return parsed?.isValid() ? parsed.number : null;
}

/** Reads an optional phone from a request. null and undefined pass through, to clear or keep a column. */
export function parsePhone(
  phone: string | null | undefined,
  countryCode: string,
  field = 'phone',
): string | null | undefined {
  if (phone === null || phone === undefined) return phone;
  const number = toE164(phone, countryCode);
  if (!number) {
    throw new InvalidFieldError(field, 'invalid_phone', `${field} is not a valid number in ${countryCode}`);
  }
  return number;
}

/** An E.164 number as users read it in documents, such as "+55 11 98888 7777". */
export function formatPhone(phone: string | null): string | null {
  return phone && (parsePhoneNumberFromString(phone)?.formatInternational() ?? phone);
}

import { z } from 'zod';
import { parseTypedDecimal } from '../format/typedValues';
import { getFormatter } from '../format/useFormatter';

// A field holds text; these schemas turn it into the API's value. Messages are keys of `errors:fields`.

// The API's exclusive limit: 12 integer digits.
const AMOUNT_LIMIT = 1e12;

export function requireText(maxLength = 200): z.ZodType<string, string> {
  return z.string().trim().min(1, 'required').max(maxLength, 'too_long');
}

/** A blank field becomes null. Any other text must satisfy `schema`. */
export function allowBlank<TOutput>(schema: z.ZodType<TOutput, string>): z.ZodType<TOutput | null, string> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema.nullable());
}

export function requireEmail(): z.ZodType<string, string> {
  return requireText(254).pipe(z.email('invalid_email'));
}

export function requireHttpsUrl(): z.ZodType<string, string> {
  return requireText(2000).pipe(z.string().regex(/^https:\/\/[^\s/@]+(\/\S*)?$/i, 'https_required'));
}

/** For a DateField, whose value is YYYY-MM-DD once its text is a valid date. */
export function requireNewPassword(): z.ZodType<string, string> {
  return z.string().min(8, 'password_too_short').max(200, 'too_long');
}

export function requireDate(): z.ZodType<string, string> {
  return requireText().pipe(z.iso.date('invalid_date'));
}

export function requireTime(): z.ZodType<string, string> {
  return requireText().pipe(z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'invalid_time'));
}

/** For a picker whose value is the chosen record, or null. */
export function requireSelection<TRecord extends object>(): z.ZodType<TRecord, TRecord | null> {
  return z.custom<TRecord | null>().transform((record, context) => {
    if (record === null) context.addIssue({ code: 'custom', message: 'required' });
    return record ?? z.NEVER;
  });
}

function requireDecimal(getMaxDecimals: () => number): z.ZodType<string, string> {
  const countDecimals = (decimal: string): number => decimal.split('.')[1]?.replace(/0+$/, '').length ?? 0;
  return requireText()
    .transform((text) => parseTypedDecimal(text, getFormatter().decimalSeparator))
    .pipe(
      z
        .string('invalid_number')
        .refine((decimal) => countDecimals(decimal) <= getMaxDecimals(), 'too_precise'),
    );
}

export function requireNumber({
  min,
  max,
  maxDecimals = 0,
}: {
  min: number;
  max: number;
  maxDecimals?: number;
}): z.ZodType<number, string> {
  return requireDecimal(() => maxDecimals)
    .transform(Number)
    .pipe(z.number().min(min, 'too_small').max(max, 'too_big'));
}

/** Money typed in the user's locale, as a decimal string. `currency` defaults to the active unit's. */
export function requireAmount({
  allowsZero = false,
  currency,
}: { allowsZero?: boolean; currency?: string } = {}): z.ZodType<string, string> {
  return requireDecimal(() => getFormatter().getCurrencyScale(currency))
    .refine((amount) => !amount.startsWith('-'), 'negative')
    .refine((amount) => allowsZero || Number(amount) !== 0, 'not_positive')
    .refine((amount) => Number(amount) < AMOUNT_LIMIT, 'too_big');
}

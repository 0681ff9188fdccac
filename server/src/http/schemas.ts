import { z } from 'zod';
import { errorCodes } from '../errors/errorCodes.js';

export const idSchema = z.guid().toLowerCase();

export const dateSchema = z.iso
  .date()
  .refine((date) => date >= '1900-01-01' && date < '2200-01-01', 'year must be between 1900 and 2199');

export const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

/** An instant in a request. Responses use `z.date()`. */
export const instantSchema = z.iso.datetime({ offset: true }).transform((instant) => new Date(instant));

/** An amount of zero or more in a request. `parseAmount` then checks the currency's scale. */
export const amountSchema = z.string().regex(/^\d{1,12}(\.\d{1,6})?$/);

/** The amount that the user agreed to, for an action whose amount the server calculates. */
export const expectedAmountSchema = z
  .string()
  .regex(/^\d{1,18}(\.\d{1,6})?$/)
  .optional();

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

/** An https address without credentials. */
export const httpsUrlSchema = z
  .url({ protocol: /^https$/, normalize: true, abort: true })
  .max(2000)
  .regex(/^https:\/\/[^/@]+\//);

export const booleanQuerySchema = z.enum(['true', 'false']).transform((value) => value === 'true');

export const searchSchema = z.string().trim().max(100).optional();

// Text that was cut inside an emoji ends in a lone surrogate, which PostgreSQL refuses in JSON.
const textSchema = z
  .string()
  .overwrite((text) => text.replace(/\p{Surrogate}/gu, '\uFFFD'))
  .trim();

export function createTextSchema(maxLength: number) {
  return textSchema.min(1).max(maxLength);
}

/** Omitted keeps the stored value; null or blank clears it. */
export function createOptionalTextSchema(maxLength: number) {
  return textSchema
    .max(maxLength)
    .transform((text) => text || null)
    .nullish();
}

export const errorSchema = z
  .object({
    code: z.enum(errorCodes).meta({ id: 'ErrorCode' }),
    message: z.string(),
    details: z.record(z.string(), z.unknown()),
  })
  .meta({ id: 'ErrorResponse' });

/** YYYY-MM */
export const monthSchema = z.string().regex(/^(19|20|21)\d\d-(0[1-9]|1[0-2])$/);

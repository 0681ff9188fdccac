import { isSupportedCountry } from 'libphonenumber-js';
import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import { createOptionalTextSchema, createTextSchema, searchSchema } from '../../http/schemas.js';
import { languageSchema } from '../../values/language.js';
import { findCanonicalTimeZone } from './timeZones.js';

const currencies = new Set(Intl.supportedValuesOf('currency'));

const unitBaseSchema = z.object({
  id: z.string(),
  name: z.string(),
  parentUnitId: z.string().nullable(),
  creditBalance: z.string(),
  currency: z.string(),
  timeZone: z.string(),
  utcOffsetMinutes: z.number(),
  countryCode: z.string(),
  activeStudentCount: z.number(),
});

export const unitSummarySchema = unitBaseSchema.extend({}).meta({ id: 'UnitSummary' });
export type UnitSummary = z.infer<typeof unitSummarySchema>;

export const unitSchema = unitBaseSchema
  .extend({
    language: languageSchema,
    legalName: z.string().nullable(),
    taxId: z.string().nullable(),
    address: z.string().nullable(),
    phone: z.string().nullable(),
    whatsappPhoneNumberId: z.string().nullable(),
    whatsappBusinessAccountId: z.string().nullable(),
    isCurrencyLocked: z.boolean(),
  })
  .meta({ id: 'Unit' });
export type Unit = z.infer<typeof unitSchema>;

export const currencySchema = z
  .string()
  .toUpperCase()
  .refine((currency) => currencies.has(currency), 'must be an ISO 4217 code, such as BRL');

export const createUnitSchema = z.object({
  name: createTextSchema(120),
  currency: currencySchema,
  timeZone: z
    .string()
    .max(64)
    .refine(findCanonicalTimeZone, 'must be an IANA name, such as America/Sao_Paulo'),
  countryCode: z
    .string()
    .toUpperCase()
    .refine(
      (countryCode): boolean => isSupportedCountry(countryCode),
      'must be an ISO 3166 code, such as BR',
    ),
  /** Defaults to the country's language. */
  language: languageSchema.optional(),
  legalName: createOptionalTextSchema(200),
  taxId: createOptionalTextSchema(40),
  address: createOptionalTextSchema(300),
  phone: createOptionalTextSchema(40),
  whatsappPhoneNumberId: createOptionalTextSchema(64),
  whatsappBusinessAccountId: z
    .string()
    .regex(/^\d{1,64}$/)
    .nullish(),
});
export type CreateUnitInput = z.infer<typeof createUnitSchema>;

export const updateUnitSchema = createUnitSchema.partial();
export type UpdateUnitInput = z.infer<typeof updateUnitSchema>;

export const unitQuerySchema = pageQuerySchema.extend({ search: searchSchema });
export type UnitQuery = z.infer<typeof unitQuerySchema>;

export const regionOptionsQuerySchema = z.object({ language: languageSchema.default('en') });

const namedCodesSchema = z.array(z.object({ code: z.string(), name: z.string() }));

export const regionOptionsSchema = z
  .object({
    countries: namedCodesSchema,
    currencies: namedCodesSchema,
    timeZones: z.array(z.object({ name: z.string(), utcOffsetMinutes: z.number() })),
  })
  .meta({ id: 'RegionOptions' });
export type RegionOptions = z.infer<typeof regionOptionsSchema>;

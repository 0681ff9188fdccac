import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';
import type { Schemas } from '@/common/api/types';
import { allowBlank, requireText } from '@/common/forms/validation';

export const unitFormSchema = z.object({
  name: requireText(120),
  legalName: allowBlank(requireText(200)),
  taxId: allowBlank(requireText(40)),
  address: allowBlank(requireText(300)),
  phone: allowBlank(requireText(40)),
  countryCode: requireText(),
  timeZone: requireText(),
  currency: requireText(),
  language: z.custom<Schemas['Language']>(),
});

export type UnitFormValues = z.input<typeof unitFormSchema>;
export type UnitInput = z.output<typeof unitFormSchema>;

type Region = Pick<Schemas['Unit'], 'countryCode' | 'timeZone' | 'currency' | 'language'>;

export function toUnitFormValues(unit: Region & Partial<Schemas['Unit']>): UnitFormValues {
  return {
    name: unit.name ?? '',
    legalName: unit.legalName ?? '',
    taxId: unit.taxId ?? '',
    address: unit.address ?? '',
    // The international form reads the same if the form's country changes.
    phone: parsePhoneNumberFromString(unit.phone ?? '')?.formatInternational() ?? unit.phone ?? '',
    countryCode: unit.countryCode,
    timeZone: unit.timeZone,
    currency: unit.currency,
    language: unit.language,
  };
}

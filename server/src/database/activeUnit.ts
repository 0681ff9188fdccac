import type { Language } from '../values/language.js';

export interface ActiveUnit {
  id: string;
  name: string;
  parentUnitId: string | null;
  currency: string;
  timeZone: string;
  countryCode: string;
  language: Language;
}

export const activeUnitColumns = [
  'id',
  'name',
  'parentUnitId',
  'currency',
  'timeZone',
  'countryCode',
  'language',
] as const;

import type { Page } from '@playwright/test';
import { rewriteApiValues } from './rewriteApiValues';

const NAME_KEY = /^(name|title|(full|display|student|guardian|teacher|class|unit|holder|lead)Name)$/;
const AMOUNT = /^-?[1-9]\d*\.\d\d$/;
const NAME_SUFFIX = ' de Albuquerque Montenegro Vasconcelos';
const AMOUNT_MULTIPLIER = 10_000;

function lengthenValue(key: string, value: unknown) {
  if (typeof value !== 'string') return value;
  if (NAME_KEY.test(key)) return value + NAME_SUFFIX;
  return AMOUNT.test(value) ? (Number(value) * AMOUNT_MULTIPLIER).toFixed(2) : value;
}

/** Makes the names and amounts in the API's JSON responses much longer than those of the demo data. */
export function lengthenApiValues(page: Page) {
  return rewriteApiValues(page, lengthenValue);
}

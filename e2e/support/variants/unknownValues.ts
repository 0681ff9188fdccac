import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { rewriteApiValues } from './rewriteApiValues';

/** Each `field=value` that the OpenAPI file declares in an enum of several values. */
const enumEntries = new Set<string>();
const openApiJson = readFileSync('server/openapi.json', 'utf8');
const { schemas } = JSON.parse(openApiJson).components;
JSON.parse(openApiJson, (field, schema) => {
  const values = (schemas[schema?.$ref?.split('/').at(-1)] ?? schema)?.enum ?? [];
  if (values.length > 1) for (const value of values) enumEntries.add(`${field}=${value}`);
  return schema;
});

/** Replaces the API's enum values with one that only a newer server would send. Returns the errors that the app logs. */
export async function sendUnknownEnumValues(page: Page) {
  const errors: string[] = [];
  page.on('console', (message) => /^TypeError|^Error/.test(message.text()) && errors.push(message.text()));
  await rewriteApiValues(page, (field, value) => {
    if (field === 'allowedActions') return [...value, 'future_value'];
    return enumEntries.has(`${field}=${value}`) ? 'future_value' : value;
  });
  return errors;
}

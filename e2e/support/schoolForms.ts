import type { Page } from '@playwright/test';
import { findButton, findField } from './app';

export async function registerPerson(page: Page, kind: 'student' | 'teacher', fullName: string) {
  await findButton(page, `Add a ${kind}`).click();
  await findField(page, 'Full name').fill(fullName);
  await findButton(page, 'Save').click();
  await findButton(page, 'Back').click();
}

export async function pickRecord(page: Page, fieldLabel: string, name: string) {
  await findButton(page, new RegExp(`^${fieldLabel}$`)).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

export async function enrolStudent(page: Page, fullName: string) {
  await findButton(page, /^Enrol$/).click();
  await pickRecord(page, 'Student', fullName);
  await findButton(page, /^Enrol$/).click();
}

/** Fills and submits the form for English B1, taught by Marta Lopes at 18:00. `fields` maps labels to values. */
export async function createClass(page: Page, weekday: string, fields: Record<string, string>) {
  await findButton(page, 'Create a class').click();
  await findField(page, 'Name').fill('English B1');
  await findField(page, 'Level').fill('B1');
  await pickRecord(page, 'Teacher', 'Marta Lopes');
  await page.getByRole('checkbox', { name: weekday }).click();
  await findField(page, 'Starts at').fill('1800');
  for (const [label, value] of Object.entries(fields)) await findField(page, label).fill(value);
  await findButton(page, 'Create class').click();
}

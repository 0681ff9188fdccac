import { expect, test, type Page } from '@playwright/test';
import { createEmptySchool, getSchoolDate } from '../../support/api';
import {
  findButton,
  findField,
  findText,
  openApp,
  openTab,
  pressConfirmationButton,
} from '../../support/app';
import { pickFile } from '../../support/files';
import { createClass, enrolStudent, registerPerson } from '../../support/schoolForms';

/** Registers the teacher and creates a class whose first lesson is today. Starts on People and ends on the class. */
async function createTeacherAndClass(page: Page) {
  await openTab(page, /^Teachers/);
  await registerPerson(page, 'teacher', 'Marta Lopes');
  await openTab(page, /^Students/);
  await openTab(page, /^Classes$/);
  const weekday = new Date(getSchoolDate()).toLocaleDateString('en', { weekday: 'long', timeZone: 'UTC' });
  await createClass(page, weekday, { 'Last day': getSchoolDate(27) });
  await expect(findText(page, 'Class created with 4 lessons')).toBeVisible();
}

async function openFirstLesson(page: Page) {
  await openTab(page, 'Lessons');
  await page
    .getByRole('button', { name: /18:00–19/ })
    .filter({ visible: true })
    .first()
    .click();
}

test('the main job, from an empty school, changes the four dashboard cards', async ({ page }) => {
  await openApp(page, await createEmptySchool());
  await expect(findText(page, 'Set up your school')).toBeVisible();
  await openTab(page, 'People');
  await registerPerson(page, 'student', 'Ana Ribeiro');
  await createTeacherAndClass(page);
  await enrolStudent(page, 'Ana Ribeiro');
  await expect(findText(page, '1/12')).toBeVisible();

  await openFirstLesson(page);
  await findButton(page, 'Mark 1 present and save').click();

  await openTab(page, /^Students$/);
  await findButton(page, /Ana Ribeiro Since/).click();
  await openTab(page, 'Finance');
  await findButton(page, 'Create an invoice').click();
  await findField(page, 'Description').fill('English B1');
  await findField(page, 'Unit price').fill('900');
  await findField(page, 'Monthly installments').fill('3');
  await findField(page, 'First due date').fill(getSchoolDate(-1));
  await findButton(page, /^Issue invoice/).click();

  await findButton(page, 'Record payment').click();
  await findField(page, 'Amount received').fill('120');
  await findButton(page, /^Record R\$\s120/).click();
  await findButton(page, 'Done').click();

  for (const title of ['Invoice 1', 'Ana Ribeiro', 'English B1']) {
    await expect(page.getByRole('heading', { name: title }).filter({ visible: true })).toBeVisible();
    await findButton(page, 'Back').click();
  }
  await openTab(page, 'Home');
  await expect(findButton(page, /^Revenue this month\sR\$\s120/)).toBeVisible();
  await expect(findButton(page, /^Overdue\sR\$\s180/)).toBeVisible();
  await expect(findButton(page, /^Students\s1\s/)).toBeVisible();
  await expect(findButton(page, /^Attendance\s100/)).toBeVisible();
});

test('imported students take a term, and the one who passes is certified and renewed', async ({ page }) => {
  await openApp(page, await createEmptySchool(), '/people');
  await createTeacherAndClass(page);
  await findButton(page, 'Back').click();

  await openTab(page, 'People');
  await findButton(page, 'Import from a spreadsheet').click();
  const csv = 'Nome;Turma\nAna Ribeiro;English B1\nBruno Carvalho;English B1';
  await pickFile(page, 'Choose a file', 'students.csv', csv);
  await findButton(page, 'Review the people').click();
  await findButton(page, 'Import 2 students').click();
  await findButton(page, 'Done').click();

  await openTab(page, /^Classes$/);
  await findButton(page, /English B1/).click();
  await openFirstLesson(page);
  await findButton(page, 'Mark 2 present and save').click();
  await findButton(page, /^Grades$/).click();
  await findButton(page, 'New assessment').click();
  await findField(page, 'Title').fill('Final test');
  await findButton(page, 'Save').click();
  await findField(page, 'Score for Ana Ribeiro').fill('9');
  await findButton(page, 'Back').click();
  await expect(findButton(page, /Final test.*9\.0/)).toBeVisible();
  await findButton(page, 'Back').click();

  await findButton(page, 'More actions').click();
  await findButton(page, 'Close class').click();
  await page.getByRole('checkbox', { name: 'Zero' }).click();
  await findButton(page, /^Close class$/).click();
  await pressConfirmationButton(page, 'Close class');
  await expect(findText(page, 'Class closed · Preparing 1 certificate')).toBeVisible();

  await findButton(page, 'Renew').click();
  await expect(
    page.getByRole('checkbox', { name: /Bruno Carvalho.*Grade\s0\.0.*Below the pass marks/ }),
  ).not.toBeChecked();
  await expect(findText(page, /Auto-collect is off, so it issues no invoices/)).toBeVisible();
  await findButton(page, 'Create and enrol 1 student').click();
  await expect(page.getByRole('heading', { name: 'English B2' })).toBeVisible();
  await findButton(page, /Ana Ribeiro Starts/).click();
  await openTab(page, 'Documents');
  await findButton(page, /Certificate.*English B1/).click();
  await findButton(page, 'Reissue').click();
  await pressConfirmationButton(page, 'Reissue');
  await expect(findText(page, 'Certificate reissued')).toBeVisible();
});

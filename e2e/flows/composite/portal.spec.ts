import { expect, test } from '@playwright/test';
import { createAccount, createEmptySchool, getSchoolDate } from '../../support/api';
import { findButton, findText, openApp, openTab, pressConfirmationButton } from '../../support/app';
import { pickFile } from '../../support/files';

async function createBilledStudent(admin, fullName: string, unitPrice: string, overrides = {}) {
  const student = await admin.post('/people', { kind: 'student', fullName, ...overrides });
  const invoice = await admin.post('/invoices', {
    studentId: student.id,
    kind: 'other',
    items: [{ description: `Course of ${fullName}`, quantity: 1, unitPrice }],
    firstDueDate: getSchoolDate(5),
  });
  return { ...student, installmentId: invoice.installments[0].id };
}

async function createPayer(amount: string) {
  const admin = await createEmptySchool();
  const student = await createBilledStudent(admin, 'Ana Ribeiro', amount);
  return { admin, student, account: await createAccount(admin, { role: 'student', personId: student.id }) };
}

/** A student with two overdue installments of 100.00, and a third that is not due yet. */
async function createOverduePayer() {
  const payer = await createPayer('100.00');
  await payer.admin.post('/invoices', {
    studentId: payer.student.id,
    kind: 'tuition',
    items: [{ description: 'English B1', quantity: 1, unitPrice: '200.00' }],
    installmentCount: 2,
    firstDueDate: getSchoolDate(-40),
  });
  return payer;
}

async function gradeStudents(admin, scoreByStudentId: Record<string, number>) {
  const teacher = await admin.post('/people', { kind: 'teacher', fullName: 'Marta Lopes' });
  const { id: classId } = await admin.post('/classes', {
    name: 'English B1',
    level: 'B1',
    teacherId: teacher.id,
    capacity: 5,
    startDate: getSchoolDate(),
    endDate: getSchoolDate(30),
    slots: [{ weekday: 1, start: '18:00', minutes: 60 }],
  });
  const grades = Object.entries(scoreByStudentId).map(([studentId, score]) => ({ studentId, score }));
  for (const { studentId } of grades) await admin.post('/enrolments', { classId, studentId });
  const assessment = await admin.post(`/classes/${classId}/assessments`, {
    title: 'Quiz',
    weight: 1,
    date: getSchoolDate(),
  });
  await admin.put(`/assessments/${assessment.id}/grades`, { grades });
}

test("acceptance check 9: only the signed-in student's grades and invoices appear", async ({ page }) => {
  const { admin, student, account } = await createPayer('111.00');
  const classmate = await createBilledStudent(admin, 'Bruno Carvalho', '222.00');
  await gradeStudents(admin, { [student.id]: 9.5, [classmate.id]: 4.5 });
  await openApp(page, account);

  await expect(findText(page, '9.5')).toBeVisible();
  await openTab(page, 'Invoices');
  await expect(findText(page, 'Course of Ana Ribeiro')).toBeVisible();
  await expect(page.getByText(/Bruno|222\.00|4\.5/)).toHaveCount(0);
});

test('a new grade appears on an open Home', async ({ page }) => {
  const { admin, student, account } = await createPayer('100.00');
  await openApp(page, account);
  await findText(page, 'No grades yet').waitFor();
  await gradeStudents(admin, { [student.id]: 9.5 });
  await expect(findText(page, '9.5')).toBeVisible();
});

test('a student resolves an unconfirmed payment by checking again', async ({ page }) => {
  await openApp(page, (await createPayer('100.52')).account);
  await findButton(page, /^Pay$/).click();
  await findButton(page, /^Pay R/).click();
  await findButton(page, 'Check again').click();
  await findButton(page, 'Done').click();
  await expect(findText(page, 'Nothing to pay')).toBeVisible();
});

test('a student pays two overdue installments with one charge', async ({ page }) => {
  const { account } = await createOverduePayer();
  await openApp(page, account);
  await findButton(page, /^Pay$/).click();
  await findButton(page, /^Pay R\$\s200/).click();
  await findButton(page, 'Done').click();
  await expect(findText(page, /^Due in \d+ days/)).toBeVisible();
});

test('a student leaves an overdue installment out of a payment', async ({ page }) => {
  await openApp(page, (await createOverduePayer()).account);
  await findButton(page, /^Pay$/).click();
  await findButton(page, 'Choose installments').click();
  await page.getByRole('checkbox', { checked: true }).last().click();
  await expect(findButton(page, /^Pay R\$\s100/)).toBeEnabled();
});

test('staff confirm a reported transfer of two installments from Home', async ({ page, browser }) => {
  const { admin, account } = await createOverduePayer();
  await admin.put('/settings/payment-details', {
    pixKey: 'school@example.com',
    pixCity: 'Santos',
    currentPassword: admin.password,
  });
  await openApp(page, account);
  await findButton(page, /^Pay$/).click();
  await openTab(page, 'Transfer');
  await findButton(page, 'I’ve paid').click();
  await findButton(page, 'Done').click();
  await findText(page, 'The school is confirming it').waitFor();

  const staffPage = await (await browser.newContext()).newPage();
  await openApp(staffPage, admin);
  await findButton(staffPage, /Ana Ribeiro.*to confirm/).click();
  await findButton(staffPage, 'Confirm transfer').click();

  await expect(findText(page, 'The school is confirming it')).toBeHidden();
});

test('staff see the proof that a student adds to a reported transfer', async ({ page, browser }) => {
  const { admin, student, account } = await createPayer('100.00');
  await account.post(`/installments/${student.installmentId}/payment-notices`);
  await openApp(page, account);
  await pickFile(page, 'Add proof', 'proof.png', await page.screenshot({ scale: 'css' }));
  await findButton(page, 'Replace proof').waitFor();

  const staffPage = await browser.newPage();
  await openApp(staffPage, admin);
  await findButton(staffPage, 'Review').click();

  const proof = findButton(staffPage, 'Enlarge the proof').locator('img');
  await expect(proof).toHaveJSProperty('naturalWidth', page.viewportSize().width);
});

test('a student sees that staff declined a reported transfer', async ({ page, browser }) => {
  const { admin, student, account } = await createPayer('100.00');
  await account.post(`/installments/${student.installmentId}/payment-notices`);
  await openApp(page, account);

  const staffPage = await browser.newPage();
  await openApp(staffPage, admin);
  await findButton(staffPage, 'Review').click();
  await findButton(staffPage, /^Decline/).click();
  await pressConfirmationButton(staffPage, 'Decline');

  await expect(findText(page, 'didn’t find the payment')).toBeVisible();
});

test("the transcript lists a class's assessments", async ({ page }) => {
  const { admin, student, account } = await createPayer('100.00');
  await gradeStudents(admin, { [student.id]: 9.5 });
  await openApp(page, account, '/transcript');
  await expect(findText(page, 'Quiz')).toBeVisible();
});

async function createTwoChildren() {
  const admin = await createEmptySchool();
  const { guardian } = await createBilledStudent(admin, 'Bruno Carvalho', '111.00', {
    guardianName: 'Paula',
  });
  const clara = await createBilledStudent(admin, 'Clara Carvalho', '222.00', { guardian });
  return { admin, clara, account: await createAccount(admin, { role: 'guardian', guardianId: guardian.id }) };
}

test('a guardian switches between children on the transcript', async ({ page }) => {
  const { admin, clara, account } = await createTwoChildren();
  await gradeStudents(admin, { [clara.id]: 9.5 });
  await openApp(page, account, '/transcript');
  await page.getByRole('checkbox', { name: 'Clara' }).click();
  await expect(findText(page, '9.5')).toBeVisible();
});

test('a guardian pays for two children in three taps from Home', async ({ page }) => {
  await openApp(page, (await createTwoChildren()).account);
  let tapCount = 0;
  await page.exposeFunction('countTap', () => tapCount++);
  await page.evaluate("addEventListener('pointerdown', () => countTap(), true)");

  await findButton(page, /^Pay$/).click();
  await findButton(page, /^Pay R\$\s333/).click();
  await findButton(page, 'Done').click();

  await findText(page, 'Nothing to pay').waitFor();
  expect(tapCount).toBe(3);
});

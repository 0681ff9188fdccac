import { expect, test } from '@playwright/test';
import { findButton, findText, openApp, openOtherDevice } from '../../support/app';
import { createFullClass, createHeldSeat } from '../../support/createFullClass';
import { pickRecord } from '../../support/schoolForms';

test('a student waits for a full class, and the family accepts the freed seat in 2 taps', async ({
  page,
  browser,
}) => {
  const { admin, classId, guardian } = await createFullClass();
  await openApp(page, admin, `/classes/${classId}`);
  await findButton(page, /^Enrol$/).click();
  await pickRecord(page, 'Student', 'Lia Souza');
  await findButton(page, 'Add to waiting list').click();
  await expect(findButton(page, /^Lia Souza.*No\.\s1\sin\sline/)).toBeVisible();

  const familyPage = await openOtherDevice(browser, guardian, '/');
  await expect(findButton(familyPage, /Lia is on the waiting list/)).toBeVisible();
  await admin.patch(`/classes/${classId}`, { capacity: 3 });
  await findButton(familyPage, /A seat is free for Lia/).click();
  await findButton(familyPage, 'Accept and enrol').click();

  await expect(findText(familyPage, /The seat is confirmed/)).toBeVisible();
  await expect(findText(page, '3/3')).toBeVisible();
});

test('staff give a held seat to another student, and its holder waits again', async ({ page }) => {
  const { admin, classId } = await createHeldSeat();
  await openApp(page, admin, `/classes/${classId}`);
  await findButton(page, /^Options.*Hugo Batista/).click();
  await findButton(page, 'Enrol now').click();
  await page.getByRole('switch', { name: 'Take the held seat' }).click();
  await findButton(page, /^Enrol$/).click();

  await expect(findButton(page, /^Lia Souza.*No\.\s1\sin\sline/)).toBeVisible();
});

test('staff offer next term, and the payer accepts at the stated price', async ({ page, browser }) => {
  const { admin, classId, newcomer, guardian } = await createFullClass();
  await admin.patch(`/classes/${classId}`, { capacity: 3 });
  await admin.post('/enrolments', { classId, studentId: newcomer.id, discountPct: 10 });
  await openApp(page, admin, `/classes/${classId}/renew`);
  await page.getByRole('radio', { name: 'Ask the families' }).click();
  await findButton(page, 'Create and send 3 offers').click();
  await expect(findText(page, 'Renewal offers')).toBeVisible();

  const familyPage = await openOtherDevice(browser, guardian, '/');
  await findButton(familyPage, /Next term for Lia/).click();
  await expect(findText(familyPage, /R\$\s?1,080\.00/)).toBeVisible();
  await findButton(familyPage, 'Accept and enrol').click();

  await expect(findText(page, '1/3')).toBeVisible();
});

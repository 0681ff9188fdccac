import { expect, test, type Page } from '@playwright/test';
import { createEmptySchool } from '../../support/api';
import { findButton, findField, findText, openApp } from '../../support/app';
import { API_URL } from '../../support/environment';
import { createWhatsAppSchool, dragCard, findLeadCard, dropCardByTouch } from '../../support/leads';

async function openBoardWithLead(page: Page) {
  const admin = await createEmptySchool();
  const lead = await admin.post('/leads', { name: 'Lucas Prado' });
  await openApp(page, admin, '/leads');
  const getStage = async () => (await admin.get(`/leads/${lead.id}`)).stage;
  return { admin, lead, getStage, card: findLeadCard(page, 'New', 'Lucas Prado') };
}

test('acceptance check 10: dragging a lead to Trial saves the stage and an activity', async ({ page }) => {
  const { admin, lead, card, getStage } = await openBoardWithLead(page);
  await dragCard(page, card, page.getByRole('tab', { name: 'Trial 0' }));
  await page.mouse.up();

  await expect(page.getByRole('tab', { name: 'Trial 1' })).toBeVisible();
  await expect.poll(getStage).toBe('trial');
  const { items } = await admin.get(`/activities?entityId=${lead.id}`);
  expect(items[0]).toMatchObject({ type: 'lead_stage_changed', parameters: { stage: 'trial' } });
});

test('a card can be dropped on the next column', async ({ page }) => {
  const { card, getStage } = await openBoardWithLead(page);
  await dragCard(page, card, page.getByRole('group', { name: 'Contacted' }));
  await page.mouse.up();
  await expect.poll(getStage).toBe('contacted');
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true, isMobile: true });

  test('a long press drags a card to a stage', async ({ page }) => {
    const { card, getStage } = await openBoardWithLead(page);
    const { x, y } = await page.getByRole('tab', { name: 'Proposal 0' }).boundingBox();
    await dropCardByTouch(page, card, { x: x + 20, y: y + 20 });
    await expect.poll(getStage).toBe('proposal');
  });
});

test('a card released in its own column stays on the board', async ({ page }) => {
  const { card } = await openBoardWithLead(page);
  await dragCard(page, card, card);
  await page.mouse.up();
  await findButton(page, 'Move Lucas Prado').click();
  await expect(page.getByRole('radio', { name: 'New' })).toBeChecked();
});

test('a move shows at once, and is undone when the server fails', async ({ page }) => {
  const { lead, card } = await openBoardWithLead(page);
  const heldRequest = new Promise((resolve) => page.route(`${API_URL}/leads/${lead.id}`, resolve));
  await dragCard(page, card, page.getByRole('tab', { name: 'Lost 0' }));
  await page.mouse.up();
  await expect(page.getByRole('tab', { name: 'Lost 1' })).toBeVisible();

  await (
    await heldRequest
  ).fulfill({ status: 500, json: { code: 'internal_error', message: '', details: {} } });
  await expect(findText(page, /Lucas Prado was not moved/)).toBeVisible();
  await expect(card).toBeVisible();
});

test("a colleague's move appears without a reload", async ({ page }) => {
  const { admin, lead, card } = await openBoardWithLead(page);
  await expect(card).toBeVisible();
  await admin.patch(`/leads/${lead.id}`, { stage: 'contacted' });
  await expect(findLeadCard(page, 'Contacted', 'Lucas Prado')).toBeVisible();
});

test('acceptance check 11: a message that the AI fails on creates a task and gets no reply', async ({
  page,
}) => {
  const { admin, receiveMessage } = await createWhatsAppSchool();
  await receiveMessage('Hello #fail');
  await expect.poll(async () => (await admin.get('/tasks')).items).toHaveLength(1);

  await openApp(page, admin, '/tasks');
  await expect(findText(page, 'Reply to Joana Prado')).toBeVisible();
  expect((await admin.get('/messages')).items).toEqual([]);
});

test('a new FAQ entry answers a lead, and a staff reply then pauses the assistant', async ({ page }) => {
  const { admin, receiveMessage } = await createWhatsAppSchool();
  await openApp(page, admin, '/settings/assistant');
  await findButton(page, 'Add a question').click();
  await findField(page, 'Question').fill('Is there parking?');
  await findField(page, 'Answer').fill('Yes, behind the bakery.');
  await findButton(page, 'Save').click();
  await expect(findButton(page, /Is there parking/)).toBeVisible();
  await receiveMessage('Do you have parking?');
  await expect.poll(async () => (await admin.get('/messages')).items).toHaveLength(1);

  await page.goto('/leads');
  await findLeadCard(page, 'New', 'Joana Prado').click();
  await expect(findText(page, 'Yes, behind the bakery.')).toBeVisible();
  await findField(page, 'Reply on WhatsApp').fill('See you soon!');
  await findButton(page, 'Send').click();
  await expect(findText(page, 'The assistant is paused')).toBeVisible();
});

test('a lead is added, converted and taken into enrolment', async ({ page }) => {
  const admin = await createEmptySchool();
  await openApp(page, admin, '/leads');
  await findButton(page, 'Add a lead').click();
  await findField(page, 'Name').fill('Yuki Mori');
  await findButton(page, 'Save').click();
  await findLeadCard(page, 'New', 'Yuki Mori').click();
  await findButton(page, 'Convert to student').click();
  await findButton(page, 'Create student').click();

  await page.waitForURL(/enrolments\/new/);
  const [student] = (await admin.get('/people')).items;
  expect(new URL(page.url()).searchParams.get('studentId')).toBe(student.id);
});

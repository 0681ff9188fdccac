import { findButton, findField, findText, openTab } from '../../support/app';
import { defineScreens } from '../../support/defineScreens';
import { createLeadPath, dragCard, findLeadCard } from '../../support/leads';

const getHandoverPath = createLeadPath('Lucas Prado');
const getWalkInPath = createLeadPath('Rafael Souza');

defineScreens([
  { name: 'leads-board', path: '/leads', hasEmptyState: true },
  {
    name: 'leads-drag',
    path: '/leads',
    prepare: (page) =>
      dragCard(page, findLeadCard(page, 'New', 'Beatriz Lima'), page.getByRole('tab', { name: /^Won/ })),
  },
  { name: 'leads-move', path: '/leads', prepare: (page) => findButton(page, 'Move Lucas Prado').click() },
  { name: 'leads-form', path: '/leads/new' },
  { name: 'leads-chat', path: getHandoverPath },
  { name: 'leads-log', path: getWalkInPath },
  {
    name: 'leads-log-form',
    path: getWalkInPath,
    prepare: (page) => findButton(page, 'Log a contact').click(),
  },
  { name: 'leads-tasks', path: getHandoverPath, prepare: (page) => openTab(page, /^Tasks/) },
  { name: 'leads-details', path: getHandoverPath, prepare: (page) => openTab(page, 'Details') },
  {
    name: 'leads-convert',
    path: getHandoverPath,
    prepare: (page) => findButton(page, 'Convert to student').click(),
  },
  { name: 'leads-menu', path: getHandoverPath, prepare: (page) => findButton(page, 'More actions').click() },
  { name: 'leads-assistant-faq', path: '/settings/assistant', hasEmptyState: true },
  {
    name: 'leads-assistant-limit',
    path: '/settings/assistant',
    prepare: (page) => findButton(page, /Daily limit/).click(),
  },
  {
    name: 'leads-assistant-answer',
    path: '/settings/assistant',
    async prepare(page) {
      await findField(page, 'Try a question').fill('Is there parking?');
      await findButton(page, /^Ask$/).click();
      await findText(page, 'This would go to a person.').waitFor();
    },
  },
  {
    name: 'leads-assistant-entry',
    path: '/settings/assistant',
    prepare: (page) => findButton(page, /Saturday classes/).click(),
  },
]);

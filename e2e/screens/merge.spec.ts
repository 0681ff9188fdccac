import { findButton, findField } from '../support/app';
import { createClassroom } from '../support/createClassroom';
import { createDuplicateLeads, createDuplicateStudent, DUPLICATE_PHONE } from '../support/createDuplicates';
import { defineScreens } from '../support/defineScreens';

const createAccount = async () => (await createClassroom()).admin;

async function openDuplicatePicker(page) {
  await findButton(page, 'More actions').click();
  await findButton(page, /Merge with a duplicate/).click();
  await page.getByRole('searchbox').waitFor();
}

async function submitDuplicate(page, nameLabel: string) {
  await findField(page, nameLabel).fill('Ana Ribeiro');
  await findField(page, 'Phone').fill(DUPLICATE_PHONE);
  await findButton(page, 'Save').click();
  await findButton(page, 'Add as someone new').waitFor();
}

defineScreens([
  {
    name: 'merge-people',
    createAccount,
    path: async (admin) => {
      const { keptId, duplicateId } = await createDuplicateStudent(admin);
      return `/people/${keptId}/merge?duplicateId=${duplicateId}`;
    },
  },
  {
    name: 'merge-leads',
    createAccount,
    path: async (admin) => {
      const { keptId, duplicateId } = await createDuplicateLeads(admin);
      return `/leads/${keptId}/merge?duplicateId=${duplicateId}`;
    },
  },
  {
    name: 'merge-lead-picker',
    createAccount,
    path: async (admin) => `/leads/${(await createDuplicateLeads(admin)).keptId}`,
    prepare: openDuplicatePicker,
  },
  {
    name: 'merge-duplicate-person',
    createAccount,
    path: (admin) => createDuplicateStudent(admin).then(() => '/people/new'),
    prepare: (page) => submitDuplicate(page, 'Full name'),
  },
  {
    name: 'merge-duplicate-lead',
    createAccount,
    path: (admin) => createDuplicateLeads(admin).then(() => '/leads/new'),
    prepare: (page) => submitDuplicate(page, 'Name'),
  },
]);

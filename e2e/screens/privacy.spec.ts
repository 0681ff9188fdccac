import { getSchoolDate } from '../support/api';
import { createClassroom } from '../support/createClassroom';
import { defineScreens } from '../support/defineScreens';
import { findPersonId } from '../support/demoRecords';

const createAccount = async () => (await createClassroom()).admin;

async function getAnonymizationPath(admin) {
  const id = await findPersonId(admin, 'Ana Ribeiro');
  await admin.post(`/people/${id}/guardians`, { fullName: 'Paula Ribeiro' });
  await admin.delete(`/people/${id}`);
  return `/people/${id}/anonymize`;
}

async function getPathWithMentions(admin) {
  await admin.post('/people', { kind: 'student', fullName: 'Ana Ribeiro Santos' });
  await admin.patch(`/people/${await findPersonId(admin, 'Bruno Carvalho')}`, {
    address: 'Rua Ana Ribeiro, 120',
    notes: 'Cousin of Ana Ribeiro. They come to class together on Mondays.',
  });
  return getAnonymizationPath(admin);
}

async function createChild(admin) {
  return admin.post('/people', { kind: 'student', fullName: 'Lia Prado', guardianName: 'Rita Prado' });
}

async function getIndebtedGuardianPath(admin) {
  const { id: studentId, guardianId } = await createChild(admin);
  const items = [{ description: 'Tuition', quantity: 1, unitPrice: '100.00' }];
  await admin.post('/invoices', {
    studentId,
    kind: 'tuition',
    items,
    installmentCount: 1,
    firstDueDate: getSchoolDate(),
  });
  return `/guardians/${guardianId}/anonymize`;
}

defineScreens([
  {
    name: 'privacy-anonymize-guardian',
    createAccount,
    path: async (admin) => `/guardians/${(await createChild(admin)).guardianId}/anonymize`,
  },
  { name: 'privacy-anonymize-guardian-balance', createAccount, path: getIndebtedGuardianPath },
  { name: 'privacy-anonymize', createAccount, path: getPathWithMentions },
  {
    name: 'privacy-anonymize-selected',
    createAccount,
    path: getPathWithMentions,
    prepare: (page) => page.getByRole('checkbox').nth(1).click(),
  },
  { name: 'privacy-anonymize-no-mentions', createAccount, path: getAnonymizationPath },
]);

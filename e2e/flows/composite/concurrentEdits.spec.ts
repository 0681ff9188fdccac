import { randomUUID } from 'node:crypto';
import { expect, test } from '@playwright/test';
import { createEmptySchool, getSchoolDate, logInAsDemo } from '../../support/api';
import { findButton, findField, findText, openApp } from '../../support/app';

const PHONE = '+5511987654321';

async function saveForm(page) {
  await findButton(page, 'Save').click();
  await expect(findText(page, 'Changes saved')).toBeVisible();
}

async function createClassInput(admin) {
  const teacher = await admin.post('/people', { kind: 'teacher', fullName: 'Marta Lopes' });
  const schedule = {
    startDate: getSchoolDate(),
    endDate: getSchoolDate(30),
    slots: [{ weekday: 1, start: '18:00', minutes: 60 }],
  };
  return { name: 'English B1', level: 'B1', teacherId: teacher.id, capacity: 10, ...schedule };
}

const forms = [
  {
    collection: 'people',
    createInput: () => ({ kind: 'student', fullName: 'Ana Ribeiro' }),
    label: 'Address',
    field: 'address',
    colleagueChanges: { phone: PHONE, whatsappOptOut: true, notes: 'Allergic' },
  },
  {
    collection: 'leads',
    createInput: () => ({ name: 'Caio Prado', source: 'walk_in' }),
    label: 'Name',
    field: 'name',
    colleagueChanges: { phone: PHONE, notes: 'Mornings' },
  },
  {
    collection: 'tasks',
    pathSuffix: '',
    createInput: () => ({ title: 'Call the printer' }),
    label: 'What needs doing',
    field: 'title',
    colleagueChanges: { note: 'Toner' },
  },
  {
    collection: 'classes',
    createInput: createClassInput,
    label: 'Room',
    field: 'room',
    colleagueChanges: { capacity: 14, endDate: getSchoolDate(60) },
  },
];

for (const { collection, pathSuffix = '/edit', createInput, label, field, colleagueChanges } of forms) {
  test(`the edit form of ${collection} keeps the fields that a colleague saved while it was open`, async ({
    page,
  }) => {
    const admin = await createEmptySchool();
    const { id } = await admin.post(`/${collection}`, await createInput(admin));
    const path = `/${collection}/${id}`;
    await openApp(page, admin, path + pathSuffix);
    await findField(page, label).fill('Edited');
    await admin.patch(path, colleagueChanges);

    await saveForm(page);

    expect(await admin.get(path)).toMatchObject({ ...colleagueChanges, [field]: 'Edited' });
  });
}

async function createStudentWithGuardian() {
  const admin = await createEmptySchool();
  const { id, guardianId } = await admin.post('/people', {
    kind: 'student',
    fullName: 'Ana Ribeiro',
    guardian: { fullName: 'Rita Ribeiro', phone: PHONE },
  });
  const path = `/people/${id}`;
  const optOutGuardian = () =>
    admin.patch(path, { guardian: { id: guardianId, fullName: 'Rita Ribeiro', whatsappOptOut: true } });
  return { admin, path, guardianId, optOutGuardian };
}

test("editing a guardian's email keeps a concurrent opt-out", async ({ page }) => {
  const { admin, path, guardianId, optOutGuardian } = await createStudentWithGuardian();
  await openApp(page, admin, `/guardians/${guardianId}/edit`);
  await findField(page, 'Guardian’s email').fill('rita@example.com');
  await optOutGuardian();

  await saveForm(page);

  expect((await admin.get(path)).guardian).toMatchObject({ email: 'rita@example.com', whatsappOptOut: true });
});

test("linking a sibling's guardian keeps a concurrent opt-out", async ({ page }) => {
  const { admin, optOutGuardian } = await createStudentWithGuardian();
  const sibling = await admin.post('/people', { kind: 'student', fullName: 'Davi Ribeiro' });
  await openApp(page, admin, `/people/${sibling.id}/add-guardian`);
  await findButton(page, 'Choose existing').click();
  await findButton(page, /Rita Ribeiro/).click();
  await optOutGuardian();

  await findButton(page, 'Save').click();
  await findText(page, 'Rita Ribeiro was added to the family').waitFor();

  expect((await admin.get(`/people/${sibling.id}`)).guardian).toMatchObject({
    fullName: 'Rita Ribeiro',
    whatsappOptOut: true,
  });
});

function createCatalogueItem(franchisor) {
  const prices = [{ currency: 'BRL', unitPrice: '50', studentPrice: '90' }];
  return franchisor.post('/catalogue-items', {
    title: `Workbook ${randomUUID()}`,
    format: 'physical',
    prices,
  });
}

test("editing a catalogue price keeps a colleague's change of the other price", async ({ page }) => {
  const franchisor = await logInAsDemo('franchisor');
  const { id } = await createCatalogueItem(franchisor);
  await openApp(page, franchisor, `/catalogue/${id}`);
  await findField(page, 'For units (BRL)').fill('55');
  await franchisor.patch(`/catalogue-items/${id}`, {
    priceChanges: [{ currency: 'BRL', studentPrice: '95' }],
  });

  await findButton(page, 'Save').click();

  const prices = [{ currency: 'BRL', unitPrice: '55.00', studentPrice: '95.00' }];
  await expect.poll(() => franchisor.get(`/catalogue-items/${id}`)).toMatchObject({ prices });
});

test("editing an order's quantity keeps the line that a colleague added", async ({ page }) => {
  const [admin, franchisor] = await Promise.all([createEmptySchool(), logInAsDemo('franchisor')]);
  const books = await Promise.all([createCatalogueItem(franchisor), createCatalogueItem(franchisor)]);
  const lines = books.map((book) => ({ catalogueItemId: book.id, qty: 5 }));
  const { id } = await admin.post('/orders', { lines: lines.slice(0, 1) });
  await openApp(page, admin, `/orders/${id}/edit`);
  await findField(page, 'Copies').fill('9');
  await admin.put(`/orders/${id}`, { lines });

  await findButton(page, /^Save/).click();

  await expect.poll(() => admin.get(`/orders/${id}`)).toMatchObject({ lines: [{ qty: 9 }, { qty: 5 }] });
});

import { findButton, findText, openTab } from '../support/app';
import { defineScreens } from '../support/defineScreens';
import { findPersonId } from '../support/demoRecords';
import { createBlankPdf, pickFile } from '../support/files';

const getStudentPath = async (account) =>
  `/people/${await findPersonId(account, 'Bruno Carvalho')}?tab=documents`;

async function getTemplatePath(account) {
  const { items } = await account.get('/templates');
  return `/templates/${(items.find((template) => template.isDefault) ?? items[0]).id}`;
}

async function findDocumentPath(account, kind: string) {
  const { items } = await account.get('/documents?limit=200');
  return `/documents/${items.find((document) => document.kind === kind).id}`;
}

async function findContractPath(account, status = 'awaiting') {
  const { items } = await account.get('/documents?limit=200');
  return `/documents/${items.find((document) => document.status === status).id}`;
}

async function uploadTemplate(page, html: string) {
  await findButton(page, 'Add a template').click();
  await pickFile(page, /Upload your contract/, 'Summer course.html', html);
}

function openContractSheet(page) {
  return page.getByRole('button', { name: 'Contract', exact: true }).click();
}

defineScreens([
  { name: 'documents-templates', path: '/templates', hasEmptyState: true },
  { name: 'documents-generated', path: '/templates', prepare: (page) => openTab(page, 'Generated') },
  {
    name: 'documents-add',
    path: '/templates',
    prepare: (page) => findButton(page, 'Add a template').click(),
  },
  {
    name: 'documents-upload-refused',
    path: '/templates',
    prepare: (page) =>
      uploadTemplate(page, 'Dear {first_name}').then(() => page.getByRole('alert').waitFor()),
  },
  { name: 'documents-tags', path: '/templates/tags' },
  { name: 'documents-template', path: getTemplatePath },
  {
    name: 'documents-template-preview',
    path: getTemplatePath,
    prepare: (page) => openTab(page, 'Sample preview'),
  },
  {
    name: 'documents-template-actions',
    role: 'franchisor',
    path: getTemplatePath,
    prepare: (page) => findButton(page, 'More actions').click(),
  },
  {
    name: 'documents-template-unknown-tags',
    role: 'franchisor',
    path: '/templates',
    prepare: async (page) => {
      await uploadTemplate(page, '{{student.fulName}} {{zip}} {{today}}');
      await page.getByText('What it fills in').waitFor();
    },
  },
  {
    name: 'documents-template-rename',
    path: getTemplatePath,
    prepare: async (page) => {
      await findButton(page, 'More actions').click();
      await findButton(page, 'Rename').click();
    },
  },
  { name: 'documents-archived', path: '/templates', prepare: (page) => openTab(page, 'Archived') },
  { name: 'documents-student-tab', path: getStudentPath },
  { name: 'documents-contract', path: getStudentPath, prepare: openContractSheet },
  {
    name: 'documents-contract-no-template',
    path: getStudentPath,
    prepare: async (page) => {
      await page.route('**/templates?*', (route) => route.fulfill({ json: { items: [], nextCursor: null } }));
      await openContractSheet(page);
    },
  },
  {
    name: 'documents-contract-blocked',
    path: getStudentPath,
    prepare: async (page) => {
      const details = {
        missingFields: ['payer.docId', 'unit.taxId', 'installments'],
        unknownTags: ['zip'],
        enrolmentId: 'e',
        classId: 'c',
      };
      await page.route('**/documents', (route) =>
        route.fulfill({ status: 409, json: { code: 'missing_fields', message: '', details } }),
      );
      await openContractSheet(page);
      await findButton(page, /^Generate$/).click();
    },
  },
  {
    name: 'documents-contract-preview',
    path: getStudentPath,
    prepare: async (page) => {
      await page.route('**/documents/preview', async (route) => {
        const response = await route.fetch();
        if (response.ok()) return route.fulfill({ response });
        const enrolmentId = (await response.json()).details.enrolments[0].id;
        const postData = { ...route.request().postDataJSON(), enrolmentId };
        return route.fulfill({ response: await route.fetch({ postData }) });
      });
      await openContractSheet(page);
      await findButton(page, 'Preview').click();
      await page.locator('iframe').waitFor();
    },
  },
  { name: 'documents-viewer', path: findContractPath },
  { name: 'documents-accept', role: 'guardian', path: findContractPath },
  { name: 'documents-accepted', role: 'student', path: (account) => findContractPath(account, 'accepted') },
  {
    name: 'documents-accept-at-desk',
    path: findContractPath,
    prepare: (page) => findButton(page, 'Accept on this phone').click(),
  },
  {
    name: 'documents-send',
    path: findContractPath,
    prepare: (page) => findButton(page, 'Send to the payer').click(),
  },
  {
    name: 'documents-void',
    path: findContractPath,
    prepare: async (page) => {
      await findButton(page, 'More actions').click();
      await findButton(page, /Void the contract/).click();
      await page.getByRole('textbox').waitFor();
    },
  },
  {
    name: 'documents-unaccepted',
    role: 'secretary',
    path: '/templates',
    prepare: (page) => findText(page, 'Not accepted').click(),
  },
  {
    name: 'documents-attach',
    path: getStudentPath,
    prepare: async (page) => {
      await findButton(page, 'Attach a document').click();
      await pickFile(page, 'Choose a file', 'School report.pdf', createBlankPdf(1));
      await page.getByRole('textbox').waitFor();
    },
  },
  {
    name: 'documents-certificate',
    role: 'student',
    path: (account) => findDocumentPath(account, 'certificate'),
  },
  { name: 'documents-portal', role: 'guardian', path: '/my-documents' },
]);

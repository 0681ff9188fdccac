import { findButton, openTab } from '../support/app';
import { defineScreens } from '../support/defineScreens';
import { findPersonId } from '../support/demoRecords';
import { pickFile } from '../support/files';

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
  { name: 'documents-viewer', path: (account) => findDocumentPath(account, 'contract') },
  {
    name: 'documents-certificate',
    role: 'student',
    path: (account) => findDocumentPath(account, 'certificate'),
  },
  { name: 'documents-portal', role: 'guardian', path: '/my-documents' },
]);

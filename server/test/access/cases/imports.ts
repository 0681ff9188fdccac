import { createCsvFile, previewTestImport } from '../../factories/imports.js';
import type { AccessCases } from '../accessFixture.js';

const file = createCsvFile('Name', 'Ana Ribeiro');

async function requestImport({ admin }) {
  return { params: { id: (await previewTestImport(admin, file)).id } };
}

export const accessCases: AccessCases = {
  createImport: ({ studentPerson }) => ({ file, privateIds: [studentPerson.id] }),
  downloadImportExample: () => ({ privateIds: [] }),
  getImport: requestImport,
  listImportRows: requestImport,
  updateImport: requestImport,
  commitImport: requestImport,
};

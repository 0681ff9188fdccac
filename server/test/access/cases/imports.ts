import { createCsvFile, previewTestImport } from '../../factories/imports.js';
import type { AccessCases } from '../accessFixture.js';

const file = createCsvFile('Name', 'Ana Ribeiro');

async function requestImport({ admin }) {
  return { params: { id: (await previewTestImport(admin, file)).id } };
}

export const accessCases: AccessCases = {
  createImport: () => ({ file, sharedWith: 'network' }),
  downloadImportExample: () => ({ sharedWith: 'network' }),
  getImport: requestImport,
  listImportRows: requestImport,
  updateImport: requestImport,
  commitImport: requestImport,
};

import writeExcelFile from 'write-excel-file/node';
import { readBody } from '../support/testClient.js';
import { uploadTestFile, type TestFile } from './documents.js';
import type { TestUser } from './users.js';

export function createCsvFile(...lines: string[]): TestFile {
  return { name: 'students.csv', content: Buffer.from(lines.join('\n')) };
}

export async function createXlsxFile(rows): Promise<TestFile> {
  return {
    name: 'students.xlsx',
    content: await writeExcelFile(rows, { dateFormat: 'dd/mm/yyyy' }).toBuffer(),
  };
}

export async function listImportRows(admin: TestUser, importId: string) {
  return (await readBody(admin.get(`/imports/${importId}/rows`))).items;
}

/** The preview of `file`, with its first page of rows. */
export async function previewTestImport(admin: TestUser, file: TestFile) {
  const preview = await readBody(uploadTestFile(admin, '/imports', file));
  return { ...preview, rows: await listImportRows(admin, preview.id) };
}

export async function commitTestImport(admin: TestUser, file: TestFile, options?) {
  const { id } = await readBody(uploadTestFile(admin, '/imports', file));
  if (options) await readBody(admin.patch(`/imports/${id}`, options));
  return readBody(admin.post(`/imports/${id}/commit`));
}

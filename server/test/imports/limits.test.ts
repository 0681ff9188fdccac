import PizZip from 'pizzip';
import { expect, test } from 'vitest';
import { readPeopleSheets } from '../../src/workflows/imports/parsing/readPeopleSheets.js';
import { createCsvFile, createXlsxFile } from '../factories/imports.js';

/** A workbook with a header and one student, followed by `rowsXml`. Shared string 1 is `studentName`. */
async function createWorkbook(rowsXml: string, studentName = 'Ana') {
  const file = await createXlsxFile([['Name'], [studentName]]);
  const archive = new PizZip(file.content);
  const [part] = archive.file(/worksheets\/\w+\.xml$/);
  archive.file(part.name, part.asText().replace('</sheetData>', `${rowsXml}</sheetData>`));
  return { ...file, content: archive.generate({ type: 'nodebuffer' }) };
}

function createRowXml(rowNumber: number, column = 'A') {
  return `<row r="${rowNumber}"><c r="${column}${rowNumber}" t="s"><v>1</v></c></row>`;
}

test('ignores rows that are formatted but empty, down to the last row of a sheet', async () => {
  const file = await createWorkbook('<row r="3"/><row r="1048576"><c r="XFD1048576" s="0"/></row>');
  expect((await readPeopleSheets(file))[0].rows).toEqual([{ number: 2, cells: ['Ana'] }]);
});

test.each([
  [
    'an XLSX whose farthest cell spans over a million cells',
    () => createWorkbook(createRowXml(10_000, 'GR')),
  ],
  [
    'an XLSX whose shared string expands past ten million characters',
    () => {
      const rows = Array.from({ length: 1_000 }, (_, index) => createRowXml(index + 3));
      return createWorkbook(rows.join(''), 'a'.repeat(10_001));
    },
  ],
  ['a CSV of over a million cells', () => createCsvFile(`Name${`\nAna${','.repeat(100)}`.repeat(10_000)}`)],
  ['a CSV of over 200 columns', () => createCsvFile(`Name${',Note'.repeat(200)}`, 'Ana')],
])('refuses %s', async (_description, createFile) => {
  await expect(readPeopleSheets(await createFile())).rejects.toMatchObject({ code: 'import_too_many_rows' });
});

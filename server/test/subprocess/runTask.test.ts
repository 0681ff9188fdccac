import { expect, test } from 'vitest';
import { HttpError } from '../../src/http/errors.js';
import { isLargeFile } from '../../src/modules/files/fileSize.js';
import { runInSubprocess } from '../../src/subprocess/runTask.js';
import { createDocxFile } from '../factories/documents.js';
import { createCsvFile } from '../factories/imports.js';

test("runInSubprocess returns the task's result", async () => {
  const [sheet] = await runInSubprocess('readSheets', [createCsvFile('Name', 'Ana')]);
  expect(sheet.rows).toEqual([{ number: 2, cells: ['Ana'] }]);
});

test("runInSubprocess rethrows an HttpError with the task's code and details", async () => {
  const error = await runInSubprocess('readSheets', [createCsvFile('Name', '"Ana')]).catch(
    (reason) => reason,
  );
  expect(error).toBeInstanceOf(HttpError);
  expect(error).toMatchObject({ status: 400, code: 'import_quote_unclosed', details: { rowNumber: 2 } });
});

test('runInSubprocess rethrows an unexpected error', async () => {
  await expect(runInSubprocess('readSheets', [])).rejects.toBeInstanceOf(TypeError);
});

test.each([
  [1_000, false],
  [200_000, true],
])('isLargeFile for a DOCX that compresses %i words is %s', async (wordCount, expectedResult) => {
  const { content } = await createDocxFile(['word '.repeat(wordCount)]);
  expect(await isLargeFile(content)).toBe(expectedResult);
});

import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { HttpError } from '../../src/errors/httpErrors.js';
import { isLargeFile } from '../../src/fileFormats/fileSize.js';
import { createStarterFileTask } from '../../src/modules/documents/subprocessTasks.js';
import { runTask } from '../../src/subprocess/runTask.js';
import { TaskProcess } from '../../src/subprocess/TaskProcess.js';
import { readSheetsTask } from '../../src/workflows/imports/subprocessTasks.js';
import { createDocxFile } from '../factories/documents.js';
import { createCsvFile } from '../factories/imports.js';

const context = { unit: { id: 'A' }, database: { isTransaction: false } };

test("runTask returns the task's result", async () => {
  const [sheet] = await runTask(context, readSheetsTask, [createCsvFile('Name', 'Ana')]);
  expect(sheet.rows).toEqual([{ number: 2, cells: ['Ana'] }]);
});

test("runTask rethrows an HttpError with the task's code and details", async () => {
  const error = await runTask(context, readSheetsTask, [createCsvFile('Name', '"Ana')]).catch(
    (reason) => reason,
  );
  expect(error).toBeInstanceOf(HttpError);
  expect(error).toMatchObject({ status: 400, code: 'import_quote_unclosed', details: { rowNumber: 2 } });
});

test('runTask rethrows an unexpected error', async () => {
  await expect(runTask(context, readSheetsTask, [])).rejects.toBeInstanceOf(TypeError);
});

test.each([true, false])('runTask with isLarge %s rejects with the reason of an abort', async (isLarge) => {
  const controller = new AbortController();
  const task = runTask({ ...context, signal: controller.signal }, createStarterFileTask, ['en'], { isLarge });
  await setImmediate();
  controller.abort(new Error('disconnected'));
  await expect(task).rejects.toThrow('disconnected');
});

test('runTask replaces the shared subprocess after an abort', async () => {
  const controller = new AbortController();
  const abortedTask = runTask({ ...context, signal: controller.signal }, createStarterFileTask, ['en']);
  const nextTask = runTask(context, readSheetsTask, [createCsvFile('Name', 'Ana')]);
  await setImmediate();
  controller.abort();
  await abortedTask.catch(() => undefined);
  expect(await nextTask).toMatchObject([{ rows: [{ cells: ['Ana'] }] }]);
});

test('runTask refuses a context that is in a transaction', async () => {
  const task = runTask({ ...context, database: { isTransaction: true } }, createStarterFileTask, ['en']);
  await expect(task).rejects.toThrow('transaction');
});

test("runTask rejects with 429 unit_busy past a unit's share of the queue", async () => {
  const controller = new AbortController();
  const tasks = Array.from({ length: 8 }, () =>
    runTask({ ...context, signal: controller.signal }, createStarterFileTask, ['en'], { isLarge: true }),
  );
  controller.abort();
  const results = await Promise.allSettled(tasks);
  expect(results.at(-1).reason).toMatchObject({ status: 429, code: 'unit_busy' });
});

test("runTask serves another unit before one unit's backlog", async () => {
  const servedUnitIds = [];
  const tasks = ['A', 'A', 'A', 'B'].map(async (id) => {
    await runTask({ ...context, unit: { id } }, readSheetsTask, [createCsvFile('Name', 'Ana')]);
    servedUnitIds.push(id);
  });
  await Promise.all(tasks);
  expect(servedUnitIds).toEqual(['A', 'B', 'A', 'A']);
});

test('a task that exceeds timeoutMs rejects with 400 file_too_complex', async () => {
  const { declarationUrl, name } = createStarterFileTask;
  const response = new TaskProcess().sendRequest({ declarationUrl, name, taskArguments: ['en'] }, 0);
  await expect(response).rejects.toMatchObject({ status: 400, code: 'file_too_complex' });
});

test.each([
  [1_000, false],
  [200_000, true],
])('isLargeFile for a DOCX that compresses %i words is %s', async (wordCount, expectedResult) => {
  const { content } = await createDocxFile(['word '.repeat(wordCount)]);
  expect(await isLargeFile(content)).toBe(expectedResult);
});

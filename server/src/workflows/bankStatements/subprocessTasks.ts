import { defineTask } from '../../subprocess/defineTask.js';

export const readStatementTask = defineTask(
  import.meta.url,
  'readStatement',
  async () => (await import('./reading/readStatement.js')).readStatement,
);

export const readStatementSheetTask = defineTask(
  import.meta.url,
  'readStatementSheet',
  async () => (await import('./reading/sheetReader.js')).readStatementSheet,
);

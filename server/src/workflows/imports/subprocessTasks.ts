import { defineTask } from '../../subprocess/defineTask.js';

export const readSheetsTask = defineTask(
  import.meta.url,
  'readSheets',
  async () => (await import('./parsing/sheet.js')).readSheets,
);

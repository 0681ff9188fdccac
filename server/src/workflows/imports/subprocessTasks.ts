import { defineTask } from '../../subprocess/defineTask.js';

export const readSheetsTask = defineTask(
  import.meta.url,
  'readPeopleSheets',
  async () => (await import('./parsing/readPeopleSheets.js')).readPeopleSheets,
);

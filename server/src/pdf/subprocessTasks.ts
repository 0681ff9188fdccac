import { defineTask } from '../subprocess/defineTask.js';

export const renderPdfTask = defineTask(
  import.meta.url,
  'renderPdf',
  async () => (await import('./renderPdf.js')).renderPdf,
);

import { defineTask } from '../subprocess/defineTask.js';

export const assertReadablePdfTask = defineTask(
  import.meta.url,
  'assertReadablePdf',
  async () => (await import('./pdfPages.js')).assertReadablePdf,
);

export const assertReadableImageTask = defineTask(
  import.meta.url,
  'assertReadableImage',
  async () => (await import('./images.js')).assertReadableImage,
);

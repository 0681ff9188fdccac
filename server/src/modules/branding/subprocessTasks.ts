import { defineTask } from '../../subprocess/defineTask.js';

export const readLogoFileTask = defineTask(
  import.meta.url,
  'readLogoFile',
  async () => (await import('./logoFile.js')).readLogoFile,
);

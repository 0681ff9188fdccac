import { defineTask } from '../../subprocess/defineTask.js';

export const createStarterFileTask = defineTask(
  import.meta.url,
  'createStarterFile',
  async () => (await import('./templates/starterTemplate.js')).createStarterFile,
);

export const fillTemplateTask = defineTask(
  import.meta.url,
  'fillTemplate',
  async () => (await import('./templates/templateFile.js')).fillTemplate,
);

export const validateTemplateTask = defineTask(
  import.meta.url,
  'validateTemplate',
  async () => (await import('./templates/templateTasks.js')).validateTemplate,
);

export const renderTemplateViewTask = defineTask(
  import.meta.url,
  'renderTemplateView',
  async () => (await import('./templates/templateTasks.js')).renderTemplateView,
);

export const renderImageViewTask = defineTask(
  import.meta.url,
  'renderImageView',
  async () => (await import('./views/imageView.js')).renderImageView,
);

export const renderPdfViewTask = defineTask(
  import.meta.url,
  'renderPdfView',
  async () => (await import('./views/imageView.js')).renderPdfView,
);

export const renderPdfImagesTask = defineTask(
  import.meta.url,
  'renderPdfImages',
  async () => (await import('./views/imageView.js')).renderPdfImages,
);

export const renderWordViewTask = defineTask(
  import.meta.url,
  'renderWordView',
  async () => (await import('./views/wordView.js')).renderWordView,
);

export const repackWordAttachmentTask = defineTask(
  import.meta.url,
  'repackWordAttachment',
  async () => (await import('./wordAttachment.js')).repackWordAttachment,
);

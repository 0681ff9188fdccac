export const HTML_MIME_TYPE = 'text/html';

export const TEMPLATE_MIME_TYPES = [
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  HTML_MIME_TYPE,
  // Selectable so that the user is told how to convert them, instead of finding them greyed out.
  'application/msword',
  'application/pdf',
];

export const SIGNED_COPY_MIME_TYPES = ['application/pdf', 'image/jpeg', 'image/png'];

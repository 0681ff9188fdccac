import { WORD_MIME_TYPE } from '@/common/device/useAttachmentActions';

export const HTML_MIME_TYPE = 'text/html';
export const PDF_MIME_TYPE = 'application/pdf';

export const TEMPLATE_MIME_TYPES = [
  WORD_MIME_TYPE,
  HTML_MIME_TYPE,
  // Selectable so that the user is told how to convert them, instead of finding them greyed out.
  'application/msword',
  PDF_MIME_TYPE,
];

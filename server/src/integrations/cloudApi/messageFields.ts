import type { WhatsAppContent, WhatsAppOption } from '../whatsAppSender.js';

const maxLengths = { text: 4096, body: 1024, buttonTitle: 20, rowTitle: 24, rowDescription: 72 };
const IMAGE_CONTENT_TYPES = ['image/jpeg', 'image/png'];

type ContentOfType<TType> = Extract<WhatsAppContent, { type: TType }>;

function truncateText(text: string, maxLength: number): string {
  const characters = [...text];
  return characters.length <= maxLength ? text : `${characters.slice(0, maxLength - 1).join('')}…`;
}

/** WhatsApp refuses a parameter that is empty, or holds a newline, a tab or five spaces. */
function toTemplateParameter(value: string): object {
  return { type: 'text', text: value.replace(/[\t\n\r ]+/g, ' ').trim() || '-' };
}

function toTemplateFields({ name, languageCode, parameters }: ContentOfType<'template'>): object {
  const bodyComponent = { type: 'body', parameters: parameters.map(toTemplateParameter) };
  const components = parameters.length > 0 ? [bodyComponent] : [];
  return { type: 'template', template: { name, language: { code: languageCode }, components } };
}

function toButton({ id, title }: WhatsAppOption): object {
  return { type: 'reply', reply: { id, title: truncateText(title, maxLengths.buttonTitle) } };
}

function toRow({ id, title, description }: WhatsAppOption): object {
  return {
    id,
    title: truncateText(title, maxLengths.rowTitle),
    description: description && truncateText(description, maxLengths.rowDescription),
  };
}

function toInteractiveFields(type: 'button' | 'list', body: string, action: object): object {
  const text = truncateText(body, maxLengths.body);
  return { type: 'interactive', interactive: { type, body: { text }, action } };
}

/** The fields of POST /{phone-number-id}/messages for content without a file. */
export function toContentFields(content: Exclude<WhatsAppContent, { type: 'file' }>): object {
  switch (content.type) {
    case 'text':
      return { type: 'text', text: { body: truncateText(content.body, maxLengths.text) } };
    case 'template':
      return toTemplateFields(content);
    case 'buttons':
      return toInteractiveFields('button', content.body, { buttons: content.buttons.map(toButton) });
    case 'list':
      return toInteractiveFields('list', content.body, {
        button: truncateText(content.buttonLabel, maxLengths.buttonTitle),
        sections: [{ rows: content.rows.map(toRow) }],
      });
  }
}

/** The same fields for a file that was uploaded as `mediaId`. */
export function toFileFields({ file, caption }: ContentOfType<'file'>, mediaId: string): object {
  const media = { id: mediaId, caption: caption ? truncateText(caption, maxLengths.body) : undefined };
  return IMAGE_CONTENT_TYPES.includes(file.contentType)
    ? { type: 'image', image: media }
    : { type: 'document', document: { ...media, filename: file.fileName } };
}

import { t } from 'i18next';

/** A room that is only a number, such as "12" or "3B", gets the word for a room. A name stays as it was typed. */
export function formatRoom(room: string | null): string | null {
  return room && /^\d+\w?$/.test(room) ? t('numberedRoom', { number: room }) : room;
}

import { t } from 'i18next';

/** A room that is only a number, such as "12" or "3B", gets the word for a room. A name stays as it was typed. */
export function formatRoom<TRoom extends string | null>(room: TRoom): TRoom | string {
  const name: string | null = room;
  return name && /^\d+\w?$/.test(name) ? t('numberedRoom', { number: name }) : room;
}

import { translateMessage } from '@/common/format/translateMessage';

export const leadSources = [
  'walk_in',
  'phone',
  'whatsapp',
  'referral',
  'instagram',
  'website',
  'ad',
  'other',
];

/** The API accepts any text as a source. One that the app does not offer is shown as it is. */
export function getSourceLabel(source: string): string {
  return leadSources.includes(source) ? translateMessage(`leads:sources.${source}`, {}, source) : source;
}

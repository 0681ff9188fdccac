import { t } from 'i18next';
import type { Schemas } from '@/common/api/types';
import type { IconName } from '@/common/components/content/Icon';
import { joinDetails } from '@/common/format/text';
import { formatStudentNames } from '@/modules/finance';

export const iconBySender: Partial<Record<Schemas['MessageSender'], IconName>> = {
  assistant: 'sparkles',
  automatic: 'flash',
  reminder: 'alarm',
  notification: 'notifications',
};

const namedMediaTypes = ['image', 'audio', 'video', 'document', 'sticker', 'location'] as const;

const iconByMediaType = {
  image: 'image-outline',
  audio: 'mic-outline',
  video: 'videocam-outline',
  document: 'document-text-outline',
  sticker: 'happy-outline',
  location: 'location-outline',
  other: 'attach-outline',
} satisfies Record<string, IconName>;

export function describeMedia(mediaType: string): { label: string; icon: IconName } {
  const key = namedMediaTypes.find((type) => type === mediaType) ?? 'other';
  return { label: t(`inbox:media.${key}`), icon: iconByMediaType[key] };
}

/** "Guardian · Bruno and Clara", or "Lead · Trial". */
export function describeContact(
  contact: Schemas['Contact'],
  leadStage?: Schemas['LeadStage'] | null,
): string {
  return joinDetails(
    t(`inbox:kinds.${contact.kind}`),
    leadStage && t(`leads:stages.${leadStage}`),
    formatStudentNames(contact.students.map(({ fullName }) => fullName)),
  );
}

const recordDirectoryByKind: Record<Schemas['ContactKind'], string> = {
  lead: 'leads',
  guardian: 'guardians',
  student: 'people',
  teacher: 'people',
  company: 'payers',
};

export function getRecordHref({ id, kind }: Schemas['Contact']): string {
  return `/${recordDirectoryByKind[kind]}/${id}`;
}

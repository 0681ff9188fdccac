import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Badge } from '@/common/components/content/Badge';
import { IconTile } from '@/common/components/content/IconTile';
import { ListRow } from '@/common/components/lists/ListRow';
import { toCalendarDate } from '@/common/format/calendar';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';

const toneByStatus = {
  awaiting: 'warning',
  accepted: 'success',
  superseded: 'neutral',
  void: 'error',
} as const;

function getTileProps({ kind, contentType }: Schemas['Document']): ComponentProps<typeof IconTile> {
  if (kind === 'certificate') return { icon: 'ribbon-outline', tone: 'accent' };
  if (kind !== 'attachment') return { icon: 'document-text-outline', tone: 'primary' };
  return { icon: contentType.startsWith('image/') ? 'image-outline' : 'attach-outline', tone: 'info' };
}

function getBadgeProps(
  { status, contract, isShared, signedCopies }: Schemas['Document'],
  t: TFunction<'documents'>,
): ComponentProps<typeof Badge> | undefined {
  if (status === 'awaiting' && contract?.isLegacy) return undefined;
  if (status) return { label: t(`statuses.${status}`), tone: toneByStatus[status] };
  if (!isShared) return { label: t('attachment.staffOnly'), tone: 'neutral' };
  return signedCopies.length > 0 ? { label: t('signed'), tone: 'success' } : undefined;
}

interface DocumentRowProps {
  document: Schemas['Document'];
  /** For a list of several students' documents. */
  showsStudent?: boolean;
}

export function DocumentRow({ document, showsStudent }: DocumentRowProps): ReactElement {
  const { t } = useTranslation('documents');
  const { formatDate } = useFormatter();
  const date = formatDate(toCalendarDate(new Date(document.createdAt)), 'short');
  const badgeProps = getBadgeProps(document, t);
  const title = document.kind === 'certificate' ? t('certificate') : document.name;
  const details = joinDetails(document.className, date);
  return (
    <ListRow
      title={showsStudent ? document.studentName : title}
      subtitle={showsStudent ? `${title}\n${details}` : details}
      lineCount={2}
      leading={<IconTile {...getTileProps(document)} />}
      trailing={badgeProps && <Badge {...badgeProps} />}
      onPress={() => router.push(`/documents/${document.id}`)}
    />
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Badge } from '@/common/components/content/Badge';
import { IconTile } from '@/common/components/content/IconTile';
import { ListRow } from '@/common/components/lists/ListRow';
import { toCalendarDate } from '@/common/format/calendar';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';

interface DocumentRowProps {
  document: Schemas['Document'];
  /** For a list of several students' documents. */
  showsStudent?: boolean;
}

export function DocumentRow({ document, showsStudent }: DocumentRowProps): ReactElement {
  const { t } = useTranslation('documents');
  const { formatDate } = useFormatter();
  const date = formatDate(toCalendarDate(new Date(document.createdAt)), 'short');
  const isCertificate = document.kind === 'certificate';
  const title = isCertificate ? t('certificate') : document.name;
  const details = joinDetails(document.className, date);
  return (
    <ListRow
      title={showsStudent ? document.studentName : title}
      subtitle={showsStudent ? `${title}\n${details}` : details}
      lineCount={2}
      leading={
        <IconTile
          icon={isCertificate ? 'ribbon-outline' : 'document-text-outline'}
          tone={isCertificate ? 'accent' : 'primary'}
        />
      }
      trailing={document.signedCopies.length > 0 ? <Badge label={t('signed')} tone="success" /> : undefined}
      onPress={() => router.push(`/documents/${document.id}`)}
    />
  );
}

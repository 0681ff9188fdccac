import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFileUpload } from '@/common/api/hooks/useFileUpload';
import { useShareDownload } from '@/common/api/hooks/useShareDownload';
import { IconTile } from '@/common/components/content/IconTile';
import { Button } from '@/common/components/controls/Button';
import { RowGroup } from '@/common/components/layout/Card';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { ListRow } from '@/common/components/lists/ListRow';
import { EmptyState } from '@/common/feedback/EmptyState';
import { UploadStatus } from '@/common/feedback/UploadStatus';
import { SPREADSHEET_MIME_TYPES } from '@/common/spreadsheets/mimeTypes';

const tips = [
  { key: 'columns', icon: 'grid-outline' },
  { key: 'classes', icon: 'calendar-outline' },
  { key: 'preview', icon: 'shield-checkmark-outline' },
  { key: 'update', icon: 'sync-outline' },
] as const;

export function FileStep({ onUploaded }: { onUploaded(importId: string): void }): ReactElement {
  const { t } = useTranslation('imports');
  const { shareDownload, isSharing } = useShareDownload();
  const upload = useFileUpload('/imports', {
    mimeTypes: SPREADSHEET_MIME_TYPES,
    onSuccess: ({ id }) => onUploaded(id),
  });
  return (
    <ScrollScreen
      title={t('title')}
      isReadOnlyOffline
      footer={
        <>
          <UploadStatus upload={upload} />
          <Button
            label={t('file.choose')}
            icon="cloud-upload-outline"
            isLoading={upload.isPending}
            needsConnection
            onPress={upload.start}
          />
          <Button
            label={t('file.example')}
            variant="text"
            size="small"
            isLoading={isSharing}
            needsConnection
            onPress={() => shareDownload('/imports/example', {}, t('file.exampleName'))}
          />
        </>
      }
    >
      <EmptyState icon="people" title={t('file.title')} message={t('file.message')} />
      <RowGroup>
        {tips.map(({ key, icon }) => (
          <ListRow
            key={key}
            title={t(`tips.${key}.title`)}
            subtitle={t(`tips.${key}.message`)}
            lineCount={5}
            leading={<IconTile icon={icon} />}
          />
        ))}
      </RowGroup>
    </ScrollScreen>
  );
}

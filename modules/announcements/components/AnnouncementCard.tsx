import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiImage } from '@/common/api/hooks/useApiImage';
import { useShareDownload } from '@/common/api/hooks/useShareDownload';
import type { Schemas } from '@/common/api/types';
import { EnlargeableImage } from '@/common/components/content/EnlargeableImage';
import { IconTile } from '@/common/components/content/IconTile';
import { Text } from '@/common/components/content/Text';
import { Button } from '@/common/components/controls/Button';
import { Card } from '@/common/components/layout/Card';
import { Column, Row } from '@/common/components/layout/Layout';
import { useFormatter } from '@/common/format/useFormatter';

export function AnnouncementCard({ announcement }: { announcement: Schemas['Announcement'] }): ReactElement {
  const { t } = useTranslation('announcements');
  const { formatDateTime } = useFormatter();
  const { shareDownload, isSharing } = useShareDownload();
  const { id, title, text, attachment, authorName, audienceName, createdAt } = announcement;
  const input = { path: { id } };
  const hasImage = attachment?.contentType.startsWith('image/');
  const imageQuery = useApiImage('/announcements/{id}/attachment', input, hasImage ? id : null);

  return (
    <Card>
      <Column>
        <Row>
          <IconTile icon="megaphone-outline" tone="info" />
          <Column gap="none" grows>
            <Text variant="row">{authorName ?? audienceName}</Text>
            <Text variant="secondary" color="secondaryText">
              {formatDateTime(createdAt)}
            </Text>
          </Column>
        </Row>
        {title ? (
          <Text variant="headline" selectable>
            {title}
          </Text>
        ) : null}
        <Text selectable>{text}</Text>
        {hasImage && <EnlargeableImage query={imageQuery} />}
        {attachment && (
          <Button
            variant="tonal"
            icon={hasImage ? 'share-outline' : 'document-text-outline'}
            label={t(hasImage ? 'sharePhoto' : 'openPdf')}
            isLoading={isSharing}
            needsConnection
            onPress={() => shareDownload('/announcements/{id}/attachment', input, attachment.name)}
          />
        )}
      </Column>
    </Card>
  );
}

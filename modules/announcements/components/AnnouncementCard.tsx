import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiFile } from '@/common/api/hooks/useApiFile';
import { useApiImage } from '@/common/api/hooks/useApiImage';
import { useShareDownload } from '@/common/api/hooks/useShareDownload';
import type { Schemas } from '@/common/api/types';
import { EnlargeableImage } from '@/common/components/content/EnlargeableImage';
import { IconTile } from '@/common/components/content/IconTile';
import { Text } from '@/common/components/content/Text';
import { Button } from '@/common/components/controls/Button';
import { Card } from '@/common/components/layout/Card';
import { Column, Row } from '@/common/components/layout/Layout';
import { FileViewerSheet } from '@/common/components/sheets/FileViewerSheet';
import { useFormatter } from '@/common/format/useFormatter';
import { useDisclosure } from '@/common/hooks/useDisclosure';

const ATTACHMENT_PATH = '/announcements/{id}/attachment';

interface PdfViewerProps {
  announcementId: string;
  fileName: string;
  onShare(): void;
  onClose(): void;
}

function PdfViewer({ announcementId: id, fileName, ...sheetProps }: PdfViewerProps): ReactElement {
  const fileQuery = useApiFile(ATTACHMENT_PATH, { path: { id } }, `${id} ${fileName}`);
  return <FileViewerSheet kind="pdf" title={fileName} query={fileQuery} {...sheetProps} />;
}

export function AnnouncementCard({ announcement }: { announcement: Schemas['Announcement'] }): ReactElement {
  const { t } = useTranslation('announcements');
  const { formatDateTime } = useFormatter();
  const { shareDownload, isSharing } = useShareDownload();
  const { id, title, text, attachment, authorName, audienceName, createdAt } = announcement;
  const input = { path: { id } };
  const hasImage = attachment?.contentType.startsWith('image/');
  const imageQuery = useApiImage(ATTACHMENT_PATH, input, hasImage ? id : null);
  const pdfViewer = useDisclosure();
  const shareAttachment = (): void => shareDownload(ATTACHMENT_PATH, input, attachment?.name ?? '');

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
            onPress={hasImage ? shareAttachment : pdfViewer.open}
          />
        )}
        {attachment && pdfViewer.isOpen && (
          <PdfViewer
            announcementId={id}
            fileName={attachment.name}
            onShare={shareAttachment}
            onClose={pdfViewer.close}
          />
        )}
      </Column>
    </Card>
  );
}

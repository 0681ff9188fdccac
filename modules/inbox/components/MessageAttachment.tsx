import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { useApiFile } from '@/common/api/hooks/useApiFile';
import { useApiImage } from '@/common/api/hooks/useApiImage';
import { useShareDownload } from '@/common/api/hooks/useShareDownload';
import type { Schemas } from '@/common/api/types';
import { Icon } from '@/common/components/content/Icon';
import { IconTile } from '@/common/components/content/IconTile';
import { Text } from '@/common/components/content/Text';
import { Button } from '@/common/components/controls/Button';
import { Touchable } from '@/common/components/controls/Touchable';
import { Row } from '@/common/components/layout/Layout';
import { closeSheetThen } from '@/common/components/sheets/ActionSheet';
import { FileViewerSheet } from '@/common/components/sheets/FileViewerSheet';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { createStyles, radii, spacing } from '@/common/theme';
import { describeMedia } from '../inboxLabels';

const FILE_PATH = '/conversation-messages/{id}/file';

type Message = Pick<
  Schemas['ConversationMessage'],
  'id' | 'mediaType' | 'fileKey' | 'fileName' | 'isDownloading'
>;

interface MessageAttachmentProps {
  message: Message;
  /** Offered with an opened photo or PDF. */
  onRecordPayment?(): void;
}

interface AttachmentViewerProps extends Pick<
  ComponentProps<typeof FileViewerSheet>,
  'title' | 'kind' | 'onClose'
> {
  messageId: string;
  fileName: string;
  onRecordPayment?(): void;
}

function AttachmentViewer({
  messageId,
  fileName,
  onRecordPayment,
  ...sheetProps
}: AttachmentViewerProps): ReactElement {
  const { t } = useTranslation('inbox');
  const { shareDownload } = useShareDownload();
  const input = { path: { id: messageId } };
  const fileQuery = useApiFile(FILE_PATH, input, `${messageId} ${fileName}`);
  const paymentButton = onRecordPayment && sheetProps.kind !== 'audio' && (
    <Button
      label={t('recordPayment')}
      icon="cash-outline"
      needsConnection
      onPress={() => closeSheetThen(sheetProps.onClose, onRecordPayment)}
    />
  );
  return (
    <FileViewerSheet
      {...sheetProps}
      query={fileQuery}
      action={paymentButton}
      onShare={() => shareDownload(FILE_PATH, input, fileName)}
    />
  );
}

function PhotoThumbnail({ message, onPress }: { message: Message; onPress(): void }): ReactElement {
  const { t } = useTranslation('inbox');
  const styles = useStyles();
  const uri = useApiImage(FILE_PATH, { path: { id: message.id } }, message.fileKey).data;
  return (
    <Touchable aria-label={t('attachment.openPhoto')} style={styles.thumbnail} onPress={onPress}>
      {uri ? <Image source={{ uri }} style={styles.image} /> : <Icon name="image-outline" size="lg" />}
    </Touchable>
  );
}

/** A photo as a thumbnail, and any other file as a row. A stored file opens in a sheet. */
export function MessageAttachment({ message, onRecordPayment }: MessageAttachmentProps): ReactElement | null {
  const { id, mediaType, fileName, isDownloading } = message;
  const { t } = useTranslation('inbox');
  const styles = useStyles();
  const viewer = useDisclosure();
  if (!mediaType) return null;

  const { label, icon } = describeMedia(mediaType);
  const title = mediaType === 'document' ? (fileName ?? label) : label;
  const missingState = isDownloading ? 'downloading' : 'unavailable';
  const fileRow = (
    <Row gap="sm" style={styles.file}>
      <IconTile icon={icon} tone={fileName ? 'primary' : 'neutral'} />
      <Text variant="label" shrinks>
        {title}
        {'\n'}
        <Text variant="caption" color="secondaryText">
          {t(`attachment.${fileName ? 'open' : missingState}`)}
        </Text>
      </Text>
    </Row>
  );
  if (!fileName) return fileRow;

  return (
    <>
      {mediaType === 'image' ? (
        <PhotoThumbnail message={message} onPress={viewer.open} />
      ) : (
        <Touchable onPress={viewer.open}>{fileRow}</Touchable>
      )}
      {viewer.isOpen && (
        <AttachmentViewer
          title={title}
          kind={mediaType === 'image' || mediaType === 'audio' ? mediaType : 'pdf'}
          messageId={id}
          fileName={fileName}
          onRecordPayment={onRecordPayment}
          onClose={viewer.close}
        />
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  thumbnail: {
    width: 200,
    height: 160,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    marginBottom: spacing.xs,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.control,
    backgroundColor: colors.page,
  },
  image: { width: '100%', height: '100%' },
  file: { paddingVertical: spacing.xxs },
}));

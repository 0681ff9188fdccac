import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, useWindowDimensions } from 'react-native';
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
import { Sheet } from '@/common/components/sheets/Sheet';
import { QueryView } from '@/common/feedback/QueryView';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { createStyles, radii, spacing, useColors } from '@/common/theme';
import { describeMedia } from '../inboxLabels';

const FILE_PATH = '/conversation-messages/{id}/file';
const ENLARGED_HEIGHT_FRACTION = 0.55;

interface MessageAttachmentProps {
  message: Pick<
    Schemas['ConversationMessage'],
    'id' | 'mediaType' | 'fileKey' | 'fileName' | 'isDownloading'
  >;
  /** Offered with an enlarged photo. */
  onRecordPayment?(): void;
}

function PhotoAttachment({ message, onRecordPayment }: MessageAttachmentProps): ReactElement {
  const { t } = useTranslation('inbox');
  const styles = useStyles();
  const enlargedHeight = useWindowDimensions().height * ENLARGED_HEIGHT_FRACTION;
  const sheet = useDisclosure();
  const { shareDownload } = useShareDownload();
  const input = { path: { id: message.id } };
  const imageQuery = useApiImage(FILE_PATH, input, message.fileKey);
  const sharePhoto = (): void => shareDownload(FILE_PATH, input, message.fileName ?? '');
  return (
    <>
      <Touchable aria-label={t('attachment.openPhoto')} style={styles.thumbnail} onPress={sheet.open}>
        {imageQuery.data ? (
          <Image source={{ uri: imageQuery.data }} style={styles.image} />
        ) : (
          <Icon name="image-outline" size="lg" />
        )}
      </Touchable>
      {sheet.isOpen && (
        <Sheet
          title={t('media.image')}
          onClose={sheet.close}
          footer={
            <>
              {onRecordPayment && (
                <Button
                  label={t('recordPayment')}
                  icon="cash-outline"
                  needsConnection
                  onPress={() => closeSheetThen(sheet.close, onRecordPayment)}
                />
              )}
              <Button
                label={t('attachment.share')}
                variant="tonal"
                needsConnection
                onPress={() => closeSheetThen(sheet.close, sharePhoto)}
              />
            </>
          }
        >
          <QueryView query={imageQuery} skeleton={['card']}>
            {(uri) => <Image source={{ uri }} resizeMode="contain" style={{ height: enlargedHeight }} />}
          </QueryView>
        </Sheet>
      )}
    </>
  );
}

/** A photo as a thumbnail. A PDF or a voice note opens in the phone's share sheet, which can preview it. */
export function MessageAttachment(props: MessageAttachmentProps): ReactElement | null {
  const { id, mediaType, fileKey, fileName, isDownloading } = props.message;
  const { t } = useTranslation('inbox');
  const styles = useStyles();
  const colors = useColors();
  const { shareDownload, isSharing } = useShareDownload();
  if (!mediaType) return null;
  if (mediaType === 'image' && fileKey) return <PhotoAttachment {...props} />;

  const { label, icon } = describeMedia(mediaType);
  const missingState = isDownloading ? 'downloading' : 'unavailable';
  const content = (
    <Row gap="sm" style={styles.file}>
      <IconTile icon={icon} tone={fileKey ? 'primary' : 'neutral'} />
      <Text variant="label" shrinks>
        {mediaType === 'document' ? (fileName ?? label) : label}
        {'\n'}
        <Text variant="caption" color="secondaryText">
          {t(`attachment.${fileKey ? 'open' : missingState}`)}
        </Text>
      </Text>
      {isSharing && <ActivityIndicator aria-hidden color={colors.primary} />}
    </Row>
  );
  if (!fileName) return content;
  return (
    <Touchable disabled={isSharing} onPress={() => shareDownload(FILE_PATH, { path: { id } }, fileName)}>
      {content}
    </Touchable>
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

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, useWindowDimensions } from 'react-native';
import { QueryView, type QueryState } from '../../feedback/QueryView';
import { AudioPlayer } from '../content/AudioPlayer';
import { PdfReader } from '../content/PdfReader';
import { Button } from '../controls/Button';
import { closeSheetThen } from './ActionSheet';
import { Sheet } from './Sheet';

const IMAGE_HEIGHT_FRACTION = 0.55;

interface FileViewerSheetProps {
  title: string;
  kind: 'image' | 'pdf' | 'audio';
  /** The file's URI, such as from `useApiFile`. */
  query: QueryState<string>;
  /** A button above "Share". */
  action?: ReactNode;
  onShare(): void;
  onClose(): void;
}

export function FileViewerSheet({
  title,
  kind,
  query,
  action,
  onShare,
  onClose,
}: FileViewerSheetProps): ReactElement {
  const { t } = useTranslation();
  const imageHeight = useWindowDimensions().height * IMAGE_HEIGHT_FRACTION;
  return (
    <Sheet
      title={title}
      layout={kind === 'pdf' ? 'list' : 'padded'}
      onClose={onClose}
      footer={
        <>
          {action}
          <Button
            label={t('share')}
            icon="share-outline"
            variant="tonal"
            needsConnection
            onPress={() => closeSheetThen(onClose, onShare)}
          />
        </>
      }
    >
      {kind === 'pdf' ? (
        <PdfReader title={title} query={query} />
      ) : (
        <QueryView query={query} skeleton={['card']}>
          {(uri) =>
            kind === 'audio' ? (
              <AudioPlayer uri={uri} />
            ) : (
              <Image source={{ uri }} resizeMode="contain" style={{ height: imageHeight }} />
            )
          }
        </QueryView>
      )}
    </Sheet>
  );
}

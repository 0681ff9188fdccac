import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { useApiFile } from '@/common/api/hooks/useApiFile';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { useShareDownload } from '@/common/api/hooks/useShareDownload';
import type { Schemas } from '@/common/api/types';
import { AudioPlayer } from '@/common/components/content/AudioPlayer';
import { PdfReader } from '@/common/components/content/PdfReader';
import { IconButton } from '@/common/components/controls/IconButton';
import { Screen, ScrollScreen } from '@/common/components/layout/Screen';
import { hasContent, QueryFallback, QueryView } from '@/common/feedback/QueryView';

function MaterialViewer({ material }: { material: Schemas['ClassMaterial'] }): ReactElement {
  const { t } = useTranslation();
  const { id, kind, title, className } = material;
  const fileName = material.fileName ?? title;
  const fileQuery = useApiFile('/class-materials/{id}/file', { path: { id } }, `${id} ${fileName}`);
  const { shareDownload, isSharing } = useShareDownload();
  const shareButton = (
    <IconButton
      icon="share-outline"
      label={t('share')}
      disabled={isSharing}
      onPress={() => shareDownload('/class-materials/{id}/file', { path: { id } }, fileName)}
    />
  );
  const screenProps = { title, subtitle: className, actions: shareButton };

  if (kind === 'pdf') {
    return (
      <Screen {...screenProps}>
        <PdfReader title={title} query={fileQuery} />
      </Screen>
    );
  }
  return (
    <ScrollScreen {...screenProps}>
      <QueryView query={fileQuery} skeleton={['card']}>
        {(uri) =>
          kind === 'audio' ? (
            <AudioPlayer title={title} uri={uri} />
          ) : (
            <Image aria-label={title} source={{ uri }} resizeMode="contain" style={styles.image} />
          )
        }
      </QueryView>
    </ScrollScreen>
  );
}

export function ClassMaterialScreen(): ReactElement {
  const { t } = useTranslation('classMaterials');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery('/class-materials/{id}', { path: { id } });
  if (hasContent(query)) return <MaterialViewer material={query.data} />;
  return (
    <ScrollScreen title={t('title')}>
      <QueryFallback query={query} skeleton={['page']} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ image: { flex: 1, width: '100%' } });

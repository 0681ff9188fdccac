import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { IconTile } from '@/common/components/content/IconTile';
import { Text } from '@/common/components/content/Text';
import { Button } from '@/common/components/controls/Button';
import { useDevice } from '@/common/device/deviceAdapters';
import { useOpenUrl } from '@/common/device/useOpenUrl';
import { StateMessage } from '@/common/feedback/StateMessage';
import { createStyles, spacing, useColors } from '@/common/theme';
import { BookCover } from '@/modules/inventory';

export const TEXTBOOK_TIMEOUT_MS = 15_000;

type LoadStatus = 'loading' | 'loaded' | 'failed';

/** Shows an outside site. It receives only its own URL, never the session or the student's identity. */
export function TextbookViewer({ title, url }: { title: string; url: string }): ReactElement {
  const { t } = useTranslation('inventory');
  const { WebContent } = useDevice();
  const openUrl = useOpenUrl();
  const styles = useStyles();
  const colors = useColors();
  const [status, setStatus] = useState<LoadStatus>('loading');

  useEffect(() => {
    if (status !== 'loading') return undefined;
    const timer = setTimeout(() => setStatus('failed'), TEXTBOOK_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  if (status === 'failed') {
    return (
      <StateMessage
        illustration={<IconTile icon="cloud-offline-outline" tone="warning" size="large" />}
        title={t('textbook.failedTitle')}
        message={t('textbook.failedMessage')}
        action={
          <>
            <Button
              label={t('retry', { ns: 'common' })}
              icon="refresh"
              variant="tonal"
              onPress={() => setStatus('loading')}
            />
            <Button label={t('textbook.openInBrowser')} variant="text" onPress={() => openUrl(url)} />
          </>
        }
      />
    );
  }

  return (
    <View style={styles.page}>
      <WebContent
        title={title}
        source={{ uri: url }}
        // A web view also reports the load of an error page, after the error.
        onLoad={() => setStatus((current) => (current === 'loading' ? 'loaded' : current))}
        onError={() => setStatus('failed')}
      />
      {status === 'loading' && (
        <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
          <BookCover book={{ title, format: 'digital' }} size="large" />
          <Text variant="row" align="center">
            {title}
          </Text>
          <ActivityIndicator aria-label={t('loading', { ns: 'common' })} color={colors.primary} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  page: { flex: 1, overflow: 'hidden', borderTopWidth: 1, borderColor: colors.divider },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
    backgroundColor: colors.page,
  },
}));

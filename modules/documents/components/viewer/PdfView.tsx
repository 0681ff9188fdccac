import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, View } from 'react-native';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { Text } from '@/common/components/content/Text';
import { Touchable } from '@/common/components/controls/Touchable';
import { VirtualList } from '@/common/components/lists/VirtualList';
import { Sheet } from '@/common/components/sheets/Sheet';
import { getErrorMessage } from '@/common/feedback/getErrorMessage';
import { hasContent, QueryFallback } from '@/common/feedback/QueryView';
import { createStyles, radii, spacing, useColors } from '@/common/theme';
import { usePdfPages } from '../../hooks/useDocumentContent';
import { PageFrame } from '../PageView';

type PdfPage = Schemas['PdfPage'];

/** A web view supplies the pinch to zoom. */
function createZoomableHtml({ imageUri }: PdfPage): string {
  return `<meta name="viewport" content="width=device-width, initial-scale=1">
    <body style="margin: 0"><img src="${imageUri}" alt="" style="width: 100%"></body>`;
}

/** Loads further pages as the reader scrolls. A tap opens a page for zooming. */
export function PdfView({ id }: { id: string }): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const styles = useStyles();
  const colors = useColors();
  const query = usePdfPages(id);
  const [zoomedPage, setZoomedPage] = useState<PdfPage>();
  const { data, error, hasNextPage, isFetching, fetchNextPage } = query;
  if (!data || !hasContent(query)) {
    return (
      <View style={styles.list}>
        <QueryFallback query={query} skeleton={['page']} />
      </View>
    );
  }

  const pageCount = data.pages[0]?.pageCount;
  const getLabel = ({ number }: PdfPage): string => t('pdf.page', { number, pageCount });
  const footer =
    error && !isFetching ? (
      <Notice
        tone="error"
        message={getErrorMessage(error)}
        action={{ label: t('common:retry'), onPress: () => fetchNextPage() }}
      />
    ) : (
      <ActivityIndicator aria-label={t('pdf.loading')} color={colors.primary} />
    );

  return (
    <>
      <VirtualList
        data={data.pages.flatMap(({ pages }) => pages)}
        keyExtractor={({ number }) => String(number)}
        contentContainerStyle={styles.list}
        onEndReached={() => hasNextPage && !isFetching && !error && fetchNextPage()}
        onEndReachedThreshold={2}
        ListFooterComponent={hasNextPage ? footer : null}
        renderItem={({ item: page }) => (
          <Touchable
            role="button"
            aria-label={`${getLabel(page)} ${page.text}`}
            style={styles.page}
            onPress={() => setZoomedPage(page)}
          >
            <Image
              source={{ uri: page.imageUri }}
              style={[styles.image, { aspectRatio: page.aspectRatio }]}
            />
            {pageCount !== 1 && (
              <Text variant="secondary" color="secondaryText" align="center" isTabular>
                {getLabel(page)}
              </Text>
            )}
          </Touchable>
        )}
      />
      {zoomedPage && (
        <Sheet
          layout="list"
          title={getLabel(zoomedPage)}
          subtitle={t('pdf.zoomHint')}
          onClose={() => setZoomedPage(undefined)}
        >
          <PageFrame title={getLabel(zoomedPage)} html={createZoomableHtml(zoomedPage)} />
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  list: { paddingHorizontal: spacing.xl, paddingTop: spacing.xs, paddingBottom: spacing.md },
  page: { gap: spacing.xs, paddingBottom: spacing.md },
  image: { width: '100%', borderWidth: 1, borderColor: colors.divider, borderRadius: radii.tile },
}));

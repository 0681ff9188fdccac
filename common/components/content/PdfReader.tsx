import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../device/deviceAdapters';
import { hasContent, QueryFallback, type QueryState } from '../../feedback/QueryView';
import { spacing } from '../../theme';
import { Notice } from './Notice';

/** Fills its parent with a PDF from `useApiFile`. */
export function PdfReader({ title, query }: { title: string; query: QueryState<string> }): ReactElement {
  const { t } = useTranslation('errors');
  const { PdfView } = useDevice();
  const [hasFailed, setHasFailed] = useState(false);
  if (hasContent(query) && !hasFailed) {
    return <PdfView title={title} uri={query.data} onError={() => setHasFailed(true)} />;
  }
  return (
    <View style={styles.state}>
      {hasFailed ? (
        <Notice tone="error" message={t('file_damaged')} />
      ) : (
        <QueryFallback query={query} skeleton={['page']} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ state: { flex: 1, paddingHorizontal: spacing.xl } });

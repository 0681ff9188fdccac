import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDevice } from '@/common/device/deviceAdapters';
import { hasContent, QueryFallback } from '@/common/feedback/QueryView';
import { createStyles, radii, spacing } from '@/common/theme';

interface PageViewProps {
  title: string;
  query: UseQueryResult<{ html: string }>;
}

/** Fills the screen's body with a page that the server rendered. */
export function PageView({ title, query }: PageViewProps): ReactElement {
  const styles = useStyles();
  const { WebContent } = useDevice();
  return (
    <View style={styles.container}>
      {hasContent(query) ? (
        <View style={styles.page}>
          <WebContent title={title} source={{ html: query.data.html }} />
        </View>
      ) : (
        <QueryFallback query={query} skeleton={['page']} />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flex: 1, paddingHorizontal: spacing.xl, paddingTop: spacing.xs, paddingBottom: spacing.md },
  page: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
  },
}));

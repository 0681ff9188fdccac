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

/** Fills the rest of a screen or sheet with a page. */
export function PageFrame({ title, html }: { title: string; html: string }): ReactElement {
  const styles = useStyles();
  const { WebContent } = useDevice();
  return (
    <View style={styles.container}>
      <View style={styles.page}>
        <WebContent title={title} source={{ html }} />
      </View>
    </View>
  );
}

/** A page that the server renders, with its loading and error states. */
export function PageView({ title, query }: PageViewProps): ReactElement {
  const styles = useStyles();
  if (hasContent(query)) return <PageFrame title={title} html={query.data.html} />;
  return (
    <View style={styles.container}>
      <QueryFallback query={query} skeleton={['page']} />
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

import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, RefreshControl, ScrollView, View } from 'react-native';
import { loadNextPage, type ApiList } from '../../api/hooks/useApiList';
import { hasContent, QueryFallback, RefreshFailureNotice } from '../../feedback/QueryView';
import type { SkeletonBlock } from '../../feedback/Skeleton';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { createStyles, radii, spacing, useColors } from '../../theme';
import { Text } from '../content/Text';
import { Divider } from '../layout/Card';
import { VirtualList, type VirtualListRef } from './VirtualList';

// Lets the last row scroll clear of a Fab.
const BOTTOM_CLEARANCE = 88;

interface PagedListProps<TItem> {
  list: ApiList<TItem>;
  getKey(item: TItem): string;
  renderRow(item: TItem): ReactElement;
  /** An EmptyState or NoMatchState. */
  empty: ReactElement;
  /** Scrolls with the rows, once they have loaded. */
  header?: ReactNode;
  /** The shape of `header`, shown above the skeleton's rows. */
  headerSkeleton?: SkeletonBlock[];
  /** Consecutive rows with the same title share a card under it. */
  getGroupTitle?(item: TItem): string;
  /** `renderRow` returns a Card, so rows share none. */
  hasCardRows?: boolean;
}

/** A virtualized list whose rows share one card, with its loading, error, offline and empty states. */
export function PagedList<TItem>({
  list,
  getKey,
  renderRow,
  empty,
  header,
  headerSkeleton = [],
  getGroupTitle,
  hasCardRows,
}: PagedListProps<TItem>): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const refreshProps = usePullToRefresh();
  const listRef = useRef<VirtualListRef<TItem>>(null);
  const { items, query, inputJson } = list;

  useScrollToTop(listRef);
  // The results of another filter or search are shown from their first row.
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [inputJson]);

  if (!hasContent(query) || items.length === 0) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.state}
        refreshControl={<RefreshControl tintColor={colors.primary} {...refreshProps} />}
      >
        {hasContent(query) && header}
        {hasContent(query) ? empty : <QueryFallback query={query} skeleton={[...headerSkeleton, 8]} />}
      </ScrollView>
    );
  }

  function renderItem({ item, index }: { item: TItem; index: number }): ReactElement {
    if (hasCardRows) return <View style={styles.cardRow}>{renderRow(item)}</View>;
    const groupTitle = getGroupTitle?.(item);
    const isInGroup = (adjacentItem?: TItem): boolean =>
      adjacentItem !== undefined && getGroupTitle?.(adjacentItem) === groupTitle;
    const isFirst = !isInGroup(items[index - 1]);
    const isLast = !isInGroup(items[index + 1]);
    return (
      <View>
        {isFirst && groupTitle ? (
          <Text variant="section" role="heading" style={styles.groupTitle}>
            {groupTitle}
          </Text>
        ) : null}
        <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
          {!isFirst && <Divider />}
          {renderRow(item)}
        </View>
      </View>
    );
  }

  return (
    <VirtualList
      ref={listRef}
      data={items}
      keyExtractor={getKey}
      renderItem={renderItem}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={[styles.header, Boolean(header || query.error) && styles.filledHeader]}>
          <RefreshFailureNotice query={query} />
          {header}
        </View>
      }
      ListFooterComponent={
        query.isFetchingNextPage ? <ActivityIndicator aria-hidden color={colors.primary} /> : null
      }
      onEndReached={() => loadNextPage(query)}
      onEndReachedThreshold={1}
      {...refreshProps}
    />
  );
}

const useStyles = createStyles((colors) => ({
  state: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.xl, paddingVertical: spacing.xs },
  content: { paddingHorizontal: spacing.xl, paddingTop: spacing.xs, paddingBottom: BOTTOM_CLEARANCE },
  header: { gap: spacing.md },
  filledHeader: { paddingBottom: spacing.md },
  groupTitle: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  cardRow: { paddingBottom: spacing.md },
  row: { backgroundColor: colors.card },
  firstRow: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: {
    marginBottom: spacing.md,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));

import type { ReactElement } from 'react';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { loadNextPage, type ApiList } from '@/common/api/hooks/useApiList';
import { Text } from '@/common/components/content/Text';
import { Column } from '@/common/components/layout/Layout';
import { hasContent, QueryView } from '@/common/feedback/QueryView';
import { toCalendarDate } from '@/common/format/calendar';
import { useFormatter } from '@/common/format/useFormatter';
import { spacing } from '@/common/theme';

interface ChatEntry {
  id: string;
  at: string;
}

interface ChatListProps<TEntry> {
  /** The latest entry is first. */
  list: ApiList<TEntry>;
  renderEntry(entry: TEntry): ReactElement;
  /** Under the latest entry. */
  footer?: ReactElement;
  empty: ReactElement;
}

function getDate(entry: ChatEntry): string {
  return toCalendarDate(new Date(entry.at));
}

/** Entries under their dates, with the latest at the bottom. */
export function ChatList<TEntry extends ChatEntry>({
  list,
  renderEntry,
  footer,
  empty,
}: ChatListProps<TEntry>): ReactElement {
  const { formatRelativeDate } = useFormatter();
  const { items, query } = list;
  const bottomInset = useSafeAreaInsets().bottom;
  const keyboardOffset = useReanimatedKeyboardAnimation().height;
  // The reply box rises with the keyboard, and the latest message must stay above both.
  const keyboardStyle = useAnimatedStyle(() => ({
    paddingBottom: Math.max(0, -keyboardOffset.get() - bottomInset),
  }));

  if (!hasContent(query) || items.length === 0) {
    return (
      <ScrollView contentContainerStyle={[styles.content, styles.state]}>
        <QueryView query={query} skeleton={['card', 'card']}>
          {() => empty}
        </QueryView>
      </ScrollView>
    );
  }

  function renderItem({ item, index }: { item: TEntry; index: number }): ReactElement {
    const earlierItem = items[index + 1];
    return (
      <Column gap="sm">
        {(!earlierItem || getDate(earlierItem) !== getDate(item)) && (
          <Text variant="badge" color="secondaryText" align="center">
            {formatRelativeDate(getDate(item))}
          </Text>
        )}
        {renderEntry(item)}
      </Column>
    );
  }

  return (
    <Animated.View style={[styles.container, keyboardStyle]}>
      <FlatList
        inverted
        data={items}
        keyExtractor={(entry) => entry.id}
        ListHeaderComponent={footer}
        keyboardShouldPersistTaps="handled"
        renderItem={renderItem}
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        onEndReached={() => loadNextPage(query)}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // In an inverted list this keeps a short conversation at the top.
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
  state: { justifyContent: 'flex-start' },
});

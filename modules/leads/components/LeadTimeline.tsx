import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { loadNextPage, useApiList } from '@/common/api/hooks/useApiList';
import type { Schemas } from '@/common/api/types';
import { Text } from '@/common/components/content/Text';
import { Column } from '@/common/components/layout/Layout';
import { EmptyState } from '@/common/feedback/EmptyState';
import { hasContent, QueryView } from '@/common/feedback/QueryView';
import { toCalendarDate } from '@/common/format/calendar';
import { useFormatter } from '@/common/format/useFormatter';
import { spacing } from '@/common/theme';
import { InteractionItem } from './InteractionItem';

function getDate(interaction: Schemas['Interaction']): string {
  return toCalendarDate(new Date(interaction.at));
}

/** The chat and the log in one list, with the latest entry at the bottom. */
export function LeadTimeline({
  leadId,
  onLogContact,
}: {
  leadId: string;
  onLogContact(): void;
}): ReactElement {
  const { t } = useTranslation('leads');
  const { formatRelativeDate } = useFormatter();
  const { items, query } = useApiList('/leads/{id}/interactions', {
    path: { id: leadId },
  });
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
          {() => (
            <EmptyState
              icon="chatbubble-ellipses"
              title={t('timeline.emptyTitle')}
              message={t('timeline.emptyMessage')}
              action={{ label: t('log.action'), variant: 'tonal', onPress: onLogContact }}
            />
          )}
        </QueryView>
      </ScrollView>
    );
  }

  function renderItem({ item, index }: { item: Schemas['Interaction']; index: number }): ReactElement {
    const earlierItem = items[index + 1];
    return (
      <Column gap="sm">
        {(!earlierItem || getDate(earlierItem) !== getDate(item)) && (
          <Text variant="badge" color="secondaryText" align="center">
            {formatRelativeDate(getDate(item))}
          </Text>
        )}
        <InteractionItem interaction={item} />
      </Column>
    );
  }

  return (
    <Animated.View style={[styles.container, keyboardStyle]}>
      <FlatList
        inverted
        data={items}
        keyExtractor={(interaction) => interaction.id}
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

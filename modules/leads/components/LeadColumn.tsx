import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, View } from 'react-native';
import { loadNextPage, useApiList } from '@/common/api/hooks/useApiList';
import { Text } from '@/common/components/content/Text';
import { Row } from '@/common/components/layout/Layout';
import { hasContent, QueryFallback } from '@/common/feedback/QueryView';
import { usePullToRefresh } from '@/common/hooks/usePullToRefresh';
import { createStyles, radii, spacing, useColors } from '@/common/theme';
import type { LeadDrag } from '../hooks/useLeadDrag';
import { colorByStage, type BoardLead, type LeadStage } from '../leadStages';
import { LeadCard } from './LeadCard';

// Lets the last card scroll clear of the Fab.
const BOTTOM_CLEARANCE = 72;

interface LeadColumnProps {
  stage: LeadStage;
  search: string | undefined;
  width: number;
  drag: LeadDrag;
  onChooseStage(lead: BoardLead): void;
}

export function LeadColumn({ stage, search, width, drag, onChooseStage }: LeadColumnProps): ReactElement {
  const { t } = useTranslation('leads');
  const styles = useStyles();
  const colors = useColors();
  const refreshProps = usePullToRefresh();
  const { items, query } = useApiList('/leads', { query: { stage, search } }, { keepsPreviousData: true });
  const isDropTarget = drag.hoveredStage === stage && drag.card?.lead.stage !== stage;

  const emptyContent = hasContent(query) ? (
    <Text variant="secondary" color="secondaryText" align="center" style={styles.empty}>
      {t(search ? 'board.noMatchInStage' : 'board.emptyStage')}
    </Text>
  ) : (
    <QueryFallback query={query} skeleton={['card', 'card', 'card']} />
  );

  return (
    <View
      ref={drag.createTargetRef(stage)}
      role="group"
      aria-label={t(`stages.${stage}`)}
      collapsable={false}
      style={[styles.column, { width }, isDropTarget && styles.dropTarget]}
    >
      <Row gap="sm" style={styles.header}>
        <View style={[styles.dot, { backgroundColor: colors[colorByStage[stage]] }]} />
        <Text variant="row" role="heading">
          {t(`stages.${stage}`)}
        </Text>
      </Row>
      <FlatList
        data={hasContent(query) ? items : []}
        keyExtractor={(lead) => lead.id}
        renderItem={({ item }) => <LeadCard lead={item} drag={drag} onChooseStage={onChooseStage} />}
        initialNumToRender={6}
        windowSize={5}
        scrollEnabled={!drag.card}
        showsVerticalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.cards}
        ListEmptyComponent={emptyContent}
        ListFooterComponent={
          query.isFetchingNextPage ? <ActivityIndicator aria-hidden color={colors.primary} /> : null
        }
        onEndReached={() => loadNextPage(query)}
        {...refreshProps}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  column: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.tint },
  dropTarget: { backgroundColor: colors.primaryContainer },
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
  cards: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: BOTTOM_CLEARANCE },
  empty: { padding: spacing.xl },
}));

import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Schemas } from '@/common/api/types';
import { closeSheetThen } from '@/common/components/sheets/ActionSheet';
import { sizes, spacing } from '@/common/theme';
import { useLeadDrag } from '../hooks/useLeadDrag';
import { useMoveLead } from '../hooks/useMoveLead';
import { leadStages, type BoardLead, type LeadStage } from '../leadStages';
import { ConvertLeadSheet } from './ConvertLeadSheet';
import { FloatingLeadCard } from './LeadCard';
import { LeadColumn } from './LeadColumn';
import { LostReasonSheet } from './LostReasonSheet';
import { StageGrid } from './StageGrid';
import { StageSheet } from './StageSheet';

const MAX_COLUMN_WIDTH = 290;
const COLUMN_WIDTH_FRACTION = 0.76;

interface LeadBoardProps {
  counts: Schemas['LeadCounts'];
  search: string | undefined;
}

export function LeadBoard({ counts, search }: LeadBoardProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const [visibleStage, setVisibleStage] = useState<LeadStage>('new');
  const [leadToMove, setLeadToMove] = useState<BoardLead | null>(null);
  const [leadToConvert, setLeadToConvert] = useState<BoardLead | null>(null);
  const [lostLead, setLostLead] = useState<BoardLead | null>(null);
  const moveLead = useMoveLead(search, (lead) => {
    if (lead.stage === 'lost')
      closeSheetThen(
        () => setLeadToMove(null),
        () => setLostLead(lead),
      );
    if (lead.stage !== 'won' || lead.studentId) return;
    closeSheetThen(
      () => setLeadToMove(null),
      () => setLeadToConvert(lead),
    );
  });
  const drag = useLeadDrag(moveLead);
  const boardWidth = Math.min(useWindowDimensions().width, sizes.maxContentWidth);
  const columnWidth = Math.min(MAX_COLUMN_WIDTH, Math.round(boardWidth * COLUMN_WIDTH_FRACTION));
  const columnInterval = columnWidth + spacing.md;
  // Lets the last column reach the left edge, like the others.
  const paddingRight = boardWidth - columnWidth - spacing.xl;

  function scrollToStage(stage: LeadStage): void {
    scrollView.current?.scrollTo({ x: leadStages.indexOf(stage) * columnInterval });
  }

  return (
    <View style={styles.board}>
      <StageGrid counts={counts} visibleStage={visibleStage} drag={drag} onSelect={scrollToStage} />
      <View ref={drag.columnsRef} collapsable={false} style={styles.board}>
        <ScrollView
          ref={scrollView}
          horizontal
          scrollEnabled={!drag.card}
          snapToInterval={columnInterval}
          decelerationRate="fast"
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) =>
            setVisibleStage(
              leadStages[Math.round(nativeEvent.contentOffset.x / columnInterval)] ?? visibleStage,
            )
          }
          contentContainerStyle={[styles.columns, { paddingRight }]}
        >
          {leadStages.map((stage) => (
            <LeadColumn
              key={stage}
              stage={stage}
              search={search}
              width={columnWidth}
              drag={drag}
              onChooseStage={setLeadToMove}
            />
          ))}
        </ScrollView>
        {drag.card && <FloatingLeadCard card={drag.card} translation={drag.translation} />}
      </View>
      {leadToConvert && <ConvertLeadSheet lead={leadToConvert} onClose={() => setLeadToConvert(null)} />}
      {lostLead && <LostReasonSheet lead={lostLead} onClose={() => setLostLead(null)} />}
      {leadToMove && (
        <StageSheet
          lead={leadToMove}
          onChange={(stage) => moveLead(leadToMove, stage)}
          onClose={() => setLeadToMove(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, gap: spacing.sm },
  columns: { gap: spacing.md, paddingLeft: spacing.xl, paddingBottom: spacing.sm },
});

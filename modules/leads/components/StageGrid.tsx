import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/common/api/types';
import { Text } from '@/common/components/content/Text';
import { Touchable } from '@/common/components/controls/Touchable';
import { useFormatter } from '@/common/format/useFormatter';
import { useFontScale } from '@/common/hooks/useFontScale';
import { useIsNarrowScreen } from '@/common/hooks/useIsNarrowScreen';
import { createStyles, radii, sizes, spacing } from '@/common/theme';
import type { LeadDrag } from '../hooks/useLeadDrag';
import { getLeadCount, leadStages, type LeadStage } from '../leadStages';

const MAX_THREE_COLUMN_FONT_SCALE = 1.2;

interface StageGridProps {
  counts: Schemas['LeadCounts'];
  /** The stage whose column is scrolled into view. */
  visibleStage: LeadStage;
  drag: LeadDrag;
  onSelect(stage: LeadStage): void;
}

/** Jumps to a column. During a drag it makes every stage a drop target, without scrolling. */
export function StageGrid({ counts, visibleStage, drag, onSelect }: StageGridProps): ReactElement {
  const { t } = useTranslation('leads');
  const { formatNumber } = useFormatter();
  const styles = useStyles();
  const textVariant = useIsNarrowScreen() ? 'badge' : 'label';
  const width = useFontScale() > MAX_THREE_COLUMN_FONT_SCALE ? '49%' : '33%';
  const highlightedStage = drag.card ? drag.hoveredStage : visibleStage;

  return (
    <View role="tablist" style={styles.grid}>
      {leadStages.map((stage) => {
        const isHighlighted = stage === highlightedStage;
        const color = isHighlighted ? 'onPrimary' : 'secondaryText';
        const leadCount = formatNumber(getLeadCount(counts, stage));
        return (
          <View
            key={stage}
            ref={drag.createTargetRef(stage)}
            collapsable={false}
            style={[styles.cell, { width }]}
          >
            <Touchable
              role="tab"
              aria-label={`${t(`stages.${stage}`)} ${leadCount}`}
              aria-selected={stage === visibleStage}
              onPress={() => onSelect(stage)}
              style={[styles.tile, drag.card && styles.dropTarget, isHighlighted && styles.highlighted]}
            >
              <Text variant={textVariant} color={color}>
                {t(`stages.${stage}`)}
              </Text>
              <Text variant={textVariant} color={color}>
                {leadCount}
              </Text>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

// The cells touch each other, so a card is never dropped between two stages.
const CELL_PADDING = 3;

const useStyles = createStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: spacing.xl - CELL_PADDING },
  cell: { flexGrow: 1, padding: CELL_PADDING },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    // A count that does not fit beside its label moves under it, so the columns keep equal widths.
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xxs,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  dropTarget: { borderStyle: 'dashed', borderColor: colors.outline },
  highlighted: { borderStyle: 'solid', borderColor: colors.primary, backgroundColor: colors.primary },
}));

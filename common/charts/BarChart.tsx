import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Text } from '../components/content/Text';
import { Touchable } from '../components/controls/Touchable';
import { playSelectionHaptic } from '../feedback/haptics';
import { useFormatter } from '../format/useFormatter';
import { createStyles, spacing, useColors, type ColorRole } from '../theme';
import { abbreviateTick, getAxisTicks } from './axisTicks';

const PLOT_HEIGHT = 132;
const TICK_LABEL_HEIGHT = 16;
const AXIS_WIDTH = 38;
const LABEL_WIDTH = 64;
const UNSELECTED_OPACITY = 0.45;
// Beyond these counts of groups, only every second label fits, and then the chart scrolls.
const MAX_LABELLED_GROUP_COUNT = 7;
const MAX_FITTED_GROUP_COUNT = 13;

export interface BarGroup {
  label: string;
  /** One value per series. */
  values: number[];
  /** The group and its values in words, for screen readers. */
  description: string;
}

export interface BarChartProps {
  groups: BarGroup[];
  seriesColors?: ColorRole[];
  isPercent?: boolean;
  selectedIndex: number | null;
  /** Touching the selected group again passes null. */
  onSelect(index: number | null): void;
}

interface BarsProps {
  values: number[];
  seriesColors: ColorRole[];
  isDimmed: boolean;
  toY(value: number): number;
}

function Bars({ values, seriesColors, isDimmed, toY }: BarsProps): ReactElement {
  const colors = useColors();
  const slotPct = 72 / values.length;
  return (
    <View aria-hidden style={useStyles().bars}>
      <Svg width="100%" height={PLOT_HEIGHT}>
        {values.map((value, index) => (
          <Rect
            key={index}
            x={`${16 + index * slotPct}%`}
            y={toY(Math.max(0, value))}
            width={`${slotPct - 4}%`}
            height={Math.abs(toY(value) - toY(0))}
            rx={4}
            fill={colors[seriesColors[index] ?? 'primary']}
            opacity={isDimmed ? UNSELECTED_OPACITY : 1}
          />
        ))}
      </Svg>
    </View>
  );
}

/** Vertical bars, in groups that can be selected by touch. */
export function BarChart({
  groups,
  seriesColors = [],
  isPercent,
  selectedIndex,
  onSelect,
}: BarChartProps): ReactElement {
  const styles = useStyles();
  const { formatNumber } = useFormatter();
  const ticks = getAxisTicks(isPercent ? [100] : groups.flatMap((group) => group.values));
  const highest = Math.max(...ticks);
  const toY = (value: number): number => ((highest - value) / (highest - Math.min(...ticks))) * PLOT_HEIGHT;
  const scrolls = groups.length > MAX_FITTED_GROUP_COUNT;
  const exceedsLabelLimit = !scrolls && groups.length > MAX_LABELLED_GROUP_COUNT;
  const skipsLabels = exceedsLabelLimit && groups.some((group) => group.label.length > 2);

  function formatTick(tick: number): string {
    const { value, suffix } = abbreviateTick(tick);
    return formatNumber(value) + (isPercent ? '%' : suffix);
  }

  function selectGroup(index: number): void {
    playSelectionHaptic();
    onSelect(index === selectedIndex ? null : index);
  }

  const groupViews = groups.map(({ label, values, description }, index) => {
    const isSelected = index === selectedIndex;
    const hasLabel = !skipsLabels || (index - (selectedIndex ?? groups.length - 1)) % 2 === 0;
    return (
      <Touchable
        key={index}
        role="checkbox"
        aria-checked={isSelected}
        aria-label={description}
        onPress={() => selectGroup(index)}
        style={[styles.group, scrolls ? styles.scrollingGroup : styles.fittedGroup]}
      >
        <Bars {...{ values, seriesColors, toY }} isDimmed={selectedIndex !== null && !isSelected} />
        <View style={styles.label}>
          <Text
            variant={isSelected ? 'badge' : 'caption'}
            color={isSelected ? 'text' : 'secondaryText'}
            align="center"
            numberOfLines={1}
            allowFontScaling={false}
          >
            {hasLabel ? label : ' '}
          </Text>
        </View>
      </Touchable>
    );
  });

  return (
    <View style={styles.chart}>
      {ticks.map((tick) => (
        <View key={tick} aria-hidden style={[styles.tick, { top: toY(tick) }]}>
          <Text variant="caption" color="secondaryText" allowFontScaling={false} style={styles.tickLabel}>
            {formatTick(tick)}
          </Text>
          <View style={styles.gridLine} />
        </View>
      ))}
      <View style={styles.plot}>
        {scrolls ? <ScrollView horizontal>{groupViews}</ScrollView> : groupViews}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  chart: { paddingTop: TICK_LABEL_HEIGHT / 2 },
  tick: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    height: TICK_LABEL_HEIGHT,
  },
  tickLabel: { minWidth: AXIS_WIDTH },
  gridLine: { flex: 1, height: 1, backgroundColor: colors.divider },
  plot: { flexDirection: 'row', marginLeft: AXIS_WIDTH },
  group: { alignItems: 'center', gap: 6 },
  fittedGroup: { flex: 1, minWidth: 0 },
  scrollingGroup: { width: 44 },
  bars: { width: '100%', maxWidth: 56 },
  // It can be wider than its group, so it must not receive the touches of adjacent groups.
  label: { width: LABEL_WIDTH, paddingBottom: spacing.xxs, pointerEvents: 'none' },
}));

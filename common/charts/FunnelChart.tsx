import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Text } from '../components/content/Text';
import { Touchable } from '../components/controls/Touchable';
import { playSelectionHaptic } from '../feedback/haptics';
import { useFormatter } from '../format/useFormatter';
import { useFontScale } from '../hooks/useFontScale';
import { opacities, sizes, spacing, useColors, type ColorRole } from '../theme';

const BAR_HEIGHT = 26;
const LABEL_WIDTH = 80;

interface FunnelChartProps<TKey> {
  steps: { key: TKey; label: string; count: number; color: ColorRole }[];
  selectedKey: TKey | null;
  /** Touching the selected step again passes null. */
  onSelect(key: NoInfer<TKey> | null): void;
}

/** Horizontal bars of counts, one per step, that can be selected by touch. */
export function FunnelChart<TKey extends string>({
  steps,
  selectedKey,
  onSelect,
}: FunnelChartProps<TKey>): ReactElement {
  const colors = useColors();
  const { formatNumber } = useFormatter();
  const labelStyle = { width: LABEL_WIDTH * useFontScale() };
  const highestCount = Math.max(1, ...steps.map((step) => step.count));

  function selectStep(key: TKey): void {
    playSelectionHaptic();
    onSelect(key === selectedKey ? null : key);
  }

  return (
    <View>
      {steps.map(({ key, label, count, color }) => (
        <Touchable
          key={key}
          role="checkbox"
          aria-checked={key === selectedKey}
          aria-label={`${label}: ${formatNumber(count)}`}
          onPress={() => selectStep(key)}
          style={styles.step}
        >
          <Text variant={key === selectedKey ? 'badge' : 'caption'} numberOfLines={2} style={labelStyle}>
            {label}
          </Text>
          <View aria-hidden style={styles.track}>
            <Svg width="100%" height={BAR_HEIGHT}>
              <Rect width="100%" height={BAR_HEIGHT} rx={6} fill={colors.tint} />
              <Rect
                width={`${(100 * count) / highestCount}%`}
                height={BAR_HEIGHT}
                rx={6}
                fill={colors[color]}
                opacity={selectedKey === null || key === selectedKey ? 1 : opacities.disabled}
              />
            </Svg>
          </View>
          <Text variant="label" align="right" isTabular style={styles.count}>
            {formatNumber(count)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: sizes.touchTarget },
  track: { flex: 1 },
  count: { minWidth: 36 },
});

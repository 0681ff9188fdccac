import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { Card, RowGroup } from '../components/Card';
import { Column, Row } from '../components/Layout';
import { createStyles, radii, sizes, spacing } from '../theme';

const PULSE_DURATION_MS = 800;

/** A row of the skeleton: one tall card, a chart, three tiles, a page of text, or a card with that many list rows. */
export type SkeletonBlock = 'card' | 'chart' | 'tiles' | 'page' | number;

function SkeletonLines(): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm" grows>
      <View style={styles.title} />
      <View style={styles.subtitle} />
    </Column>
  );
}

function Block({ block }: { block: SkeletonBlock }): ReactElement {
  const styles = useStyles();
  const card = (key?: number): ReactElement => (
    <Card key={key} style={block === 'card' || block === 'chart' ? styles[block] : styles.tile}>
      <SkeletonLines />
    </Card>
  );
  if (block === 'card' || block === 'chart') return card();
  if (block === 'page')
    return (
      <Card style={styles.page}>
        {[0, 1, 2, 3, 4, 5].map((key) => (
          <SkeletonLines key={key} />
        ))}
      </Card>
    );
  if (block === 'tiles') return <Row gap="sm">{[0, 1, 2].map(card)}</Row>;
  return (
    <RowGroup>
      {Array.from({ length: block }, (_value, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.avatar} />
          <SkeletonLines />
        </View>
      ))}
    </RowGroup>
  );
}

/** A placeholder in the shape of the content that is loading. */
export function Skeleton({ blocks = [6] }: { blocks?: SkeletonBlock[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.container, pulseStyle]}
    >
      {blocks.map((block, index) => (
        <Block key={index} block={block} />
      ))}
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { gap: spacing.md },
  card: { height: 104 },
  chart: { height: 280 },
  page: { height: 440 },
  tile: { flex: 1, height: 88 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    height: sizes.row,
    paddingHorizontal: spacing.lg,
  },
  avatar: { width: 38, height: 38, borderRadius: radii.pill, backgroundColor: colors.tint },
  title: { width: '62%', height: 12, borderRadius: radii.pill, backgroundColor: colors.tint },
  subtitle: { width: '40%', height: 10, borderRadius: radii.pill, backgroundColor: colors.tint },
}));

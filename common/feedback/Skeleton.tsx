import { Fragment, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { Card, RowGroup } from '../components/layout/Card';
import { Column, Row } from '../components/layout/Layout';
import { createStyles, radii, sizes, spacing } from '../theme';

const PULSE_DURATION_MS = 800;

/** The name of a shape, or the row count of a list. */
export type SkeletonBlock = 'heading' | 'card' | 'chart' | 'tiles' | 'twoTiles' | 'page' | 'form' | number;

function SkeletonLines(): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm" grows>
      <View style={styles.title} />
      <View style={styles.subtitle} />
    </Column>
  );
}

function SkeletonCard({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  return (
    <Card style={style}>
      <SkeletonLines />
    </Card>
  );
}

function repeatElement(count: number, element: ReactElement): ReactElement[] {
  return Array.from({ length: count }, (_value, index) => <Fragment key={index}>{element}</Fragment>);
}

function Block({ block }: { block: SkeletonBlock }): ReactElement {
  const styles = useStyles();
  switch (block) {
    case 'heading':
      return (
        <Row>
          <View style={[styles.avatar, styles.largeAvatar]} />
          <SkeletonLines />
        </Row>
      );
    case 'card':
    case 'chart':
      return <SkeletonCard style={styles[block]} />;
    case 'tiles':
    case 'twoTiles':
      return (
        <Row gap="sm">{repeatElement(block === 'tiles' ? 3 : 2, <SkeletonCard style={styles.tile} />)}</Row>
      );
    case 'page':
      return <Card style={styles.page}>{repeatElement(6, <SkeletonLines />)}</Card>;
    case 'form':
      return (
        <Column gap="xl">
          {repeatElement(
            4,
            <Column gap="sm">
              <View style={styles.subtitle} />
              <View style={styles.field} />
            </Column>,
          )}
        </Column>
      );
    default:
      return (
        <RowGroup>
          {repeatElement(
            block,
            <View style={styles.row}>
              <View style={styles.avatar} />
              <SkeletonLines />
            </View>,
          )}
        </RowGroup>
      );
  }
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
  avatar: { width: 38, height: 38, borderRadius: radii.pill, backgroundColor: colors.divider },
  largeAvatar: { width: 60, height: 60 },
  field: {
    height: sizes.control,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  title: { width: '62%', height: 12, borderRadius: radii.pill, backgroundColor: colors.divider },
  subtitle: { width: '40%', height: 10, borderRadius: radii.pill, backgroundColor: colors.divider },
}));

import { router } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { Text } from '@/common/components/content/Text';
import { Card } from '@/common/components/layout/Card';
import { Column, Row } from '@/common/components/layout/Layout';
import { useFormatter } from '@/common/format/useFormatter';
import { useFontScale } from '@/common/hooks/useFontScale';
import { spacing, useColors } from '@/common/theme';

const MIN_CARD_WIDTH = 150;
const RING_SIZE = 38;
const RING_WIDTH = 5;
const RING_RADIUS = (RING_SIZE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

function ProgressRing({ percent }: { percent: number }): ReactElement {
  const colors = useColors();
  const ring = {
    cx: RING_SIZE / 2,
    cy: RING_SIZE / 2,
    r: RING_RADIUS,
    strokeWidth: RING_WIDTH,
    fill: 'none',
  };
  return (
    <Svg aria-hidden width={RING_SIZE} height={RING_SIZE} style={styles.ring}>
      <Circle {...ring} stroke={colors.tint} />
      <Circle
        {...ring}
        stroke={colors.success}
        strokeDasharray={`${(RING_LENGTH * percent) / 100} ${RING_LENGTH}`}
      />
    </Svg>
  );
}

function ProgressCard({
  label,
  value,
  children,
}: PropsWithChildren<{ label: string; value: string }>): ReactElement {
  const flexBasis = MIN_CARD_WIDTH * useFontScale();
  return (
    <Card onPress={() => router.navigate('/transcript')} style={[styles.card, { flexBasis }]}>
      <Column gap="none" grows>
        <Text variant="secondary" color="secondaryText" numberOfLines={1}>
          {label}
        </Text>
        <Text variant="headline" numberOfLines={1}>
          {value}
        </Text>
      </Column>
      {children}
    </Card>
  );
}

export function ProgressCards({
  progress,
}: {
  progress: Schemas['FamilyHome']['classes'][number];
}): ReactElement {
  const { t } = useTranslation('portal');
  const { formatPercent, formatScore } = useFormatter();
  return (
    <Row gap="sm" wraps>
      <ProgressCard label={t('home.attendance')} value={formatPercent(progress.attendancePct)}>
        <ProgressRing percent={progress.attendancePct ?? 0} />
      </ProgressCard>
      <ProgressCard label={t('home.grade')} value={formatScore(progress.grade)}>
        <IconTile icon="ribbon-outline" tone="accent" />
      </ProgressCard>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  // Starts the arc at the top.
  ring: { transform: [{ rotate: '-90deg' }] },
});

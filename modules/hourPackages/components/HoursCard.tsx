import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/common/api/types';
import { Figure } from '@/common/components/content/Figure';
import { Text } from '@/common/components/content/Text';
import { BrandCard } from '@/common/components/layout/Card';
import { Row } from '@/common/components/layout/Layout';
import { formatDuration } from '@/common/format/duration';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { createStyles, radii, spacing } from '@/common/theme';

export function HoursCard({ hourPackage }: { hourPackage: Schemas['HourPackage'] }): ReactElement {
  const { t } = useTranslation('hourPackages');
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const { status, minutes, remainingMinutes, expiresOn } = hourPackage;
  const allParts = [
    { name: 'used', minutes: hourPackage.usedMinutes, opacity: 0.35 },
    { name: 'settled', minutes: hourPackage.settledMinutes, opacity: 0.18 },
    { name: 'booked', minutes: hourPackage.bookedMinutes, opacity: 0.65 },
    { name: 'free', minutes: hourPackage.freeMinutes, opacity: 1 },
  ] as const;
  const parts = allParts.filter((part) => part.minutes > 0);

  return (
    <BrandCard>
      <Text variant="secondary" color="onBrandSecondary">
        {t('balance.title')}
      </Text>
      <Figure value={formatDuration(remainingMinutes)} color="onBrand" />
      <Text variant="secondary" color="onBrandSecondary">
        {joinDetails(
          t('balance.total', { duration: formatDuration(minutes) }),
          expiresOn && status === 'active' && t('balance.useBy', { date: formatDate(expiresOn) }),
        )}
      </Text>
      <Row gap="xxs" style={styles.bar} aria-hidden>
        {parts.map(({ name, minutes: flexGrow, opacity }) => (
          <View key={name} style={[styles.part, { flexGrow, opacity }]} />
        ))}
      </Row>
      <Text variant="secondary" color="onBrandSecondary">
        {joinDetails(
          ...parts.map((part) => t(`balance.${part.name}`, { duration: formatDuration(part.minutes) })),
        )}
      </Text>
    </BrandCard>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { marginTop: spacing.md, marginBottom: spacing.sm },
  part: { height: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.onBrand },
}));

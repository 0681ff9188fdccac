import type { ReactElement } from 'react';
import { Icon, type IconName } from '@/common/components/content/Icon';
import { Text } from '@/common/components/content/Text';
import { Touchable } from '@/common/components/controls/Touchable';
import { Column } from '@/common/components/layout/Layout';
import { createStyles, radii, sizes, spacing } from '@/common/theme';

interface BrandCardLinkProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

export function BrandCardLink({ icon, label, onPress }: BrandCardLinkProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable style={styles.link} onPress={onPress}>
      <Icon name={icon} size="sm" color="onBrand" />
      <Column grows>
        <Text variant="label" color="onBrand" numberOfLines={2}>
          {label}
        </Text>
      </Column>
      <Icon name="chevron-forward" size="sm" color="onBrand" />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.onBrandTint,
  },
}));

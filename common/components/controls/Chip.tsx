import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { createStyles, radii, spacing, type ColorRole } from '../../theme';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import type { SelectionProps } from './SegmentedControl';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  /** Given for a chip that toggles. */
  isSelected?: boolean;
  icon?: IconName;
  /** Of the icon and the label, while the chip is not selected. */
  color?: ColorRole;
  /** Shows that the chip opens a list of choices. */
  hasMenu?: boolean;
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  color = 'secondaryText',
  hasMenu,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const contentColor = isSelected ? 'onPrimary' : color;
  const isToggle = isSelected !== undefined && !hasMenu;
  return (
    <Touchable
      role={isToggle ? 'checkbox' : 'button'}
      aria-checked={isToggle ? isSelected : undefined}
      hitSlop={spacing.xs}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      {icon && <Icon name={icon} size="sm" color={contentColor} />}
      <Text variant="label" color={contentColor} numberOfLines={2} shrinks>
        {label}
      </Text>
      {hasMenu && <Icon name="chevron-down" size="sm" color={contentColor} />}
    </Touchable>
  );
}

/** Scrolls sideways to the edges of the screen. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

export function FilterChips<TValue>({ options, value, onChange }: SelectionProps<TValue>): ReactElement {
  return (
    <ChipRow>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}

const useStyles = createStyles((colors) => ({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.xl, marginVertical: -spacing.xs },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingVertical: spacing.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: 36,
    paddingHorizontal: 14,
    paddingVertical: spacing.xxs,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
}));

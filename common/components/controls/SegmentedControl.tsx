import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, radii, shadows, sizes, spacing } from '../../theme';
import type { IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from './Touchable';

export interface Option<TValue> {
  value: TValue;
  label: string;
  description?: string;
  icon?: IconName;
}

export interface SelectionProps<TValue> {
  options: Option<TValue>[];
  value: TValue;
  onChange(value: TValue): void;
}

const INSET = 3;

/** Switches between two to four views of a screen. Labels that do not fit on one line take a second. */
export function SegmentedControl<TValue>({ options, value, onChange }: SelectionProps<TValue>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            hitSlop={INSET}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Text variant="label" color={isSelected ? 'text' : 'secondaryText'} numberOfLines={1}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: INSET,
    borderRadius: radii.control,
    backgroundColor: colors.tint,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget - 2 * INSET,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control - INSET,
  },
  selectedSegment: { backgroundColor: colors.aboveTint, boxShadow: shadows.card },
}));

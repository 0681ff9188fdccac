import { useRef, type ReactElement } from 'react';
import { ScrollView, type LayoutChangeEvent } from 'react-native';
import { createStyles, sizes, spacing } from '../../theme';
import { Text } from '../content/Text';
import type { SelectionProps } from './SegmentedControl';
import { Touchable } from './Touchable';

// Leaves part of the previous tab visible beside the selected one.
const SCROLL_MARGIN = 120;

/** Underlined tabs for the sections of a detail screen. */
export function TabStrip<TValue>({ options, value, onChange }: SelectionProps<TValue>): ReactElement {
  const styles = useStyles();
  const scrollView = useRef<ScrollView>(null);
  const offsetByValue = useRef(new Map<TValue, number>());

  function scrollToTab(tabValue: TValue): void {
    scrollView.current?.scrollTo({
      x: Math.max(0, (offsetByValue.current.get(tabValue) ?? 0) - SCROLL_MARGIN),
    });
  }

  function recordOffset(tabValue: TValue, event: LayoutChangeEvent): void {
    offsetByValue.current.set(tabValue, event.nativeEvent.layout.x);
    if (tabValue === value) scrollToTab(tabValue);
  }

  return (
    <ScrollView
      ref={scrollView}
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.tabs}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            onLayout={(event) => recordOffset(option.value, event)}
            onPress={() => {
              scrollToTab(option.value);
              onChange(option.value);
            }}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Text variant="label" color={isSelected ? 'primary' : 'secondaryText'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  strip: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.xl,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  tabs: { gap: spacing.xl, paddingHorizontal: spacing.xl },
  tab: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  selectedTab: { borderColor: colors.primary },
}));

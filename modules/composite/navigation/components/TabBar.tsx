import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/common/components/content/Icon';
import { Text } from '@/common/components/content/Text';
import { Touchable } from '@/common/components/controls/Touchable';
import { useSession } from '@/common/session/useSession';
import { createStyles, MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '@/common/theme';
import { getVisibleTabs, iconByTab, type TabName } from '../tabs';

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  name: TabName;
  routeKey: string | undefined;
  isSelected: boolean;
}

// Memoized, since the navigator renders its bar twice for each change of tab.
const TabButton = memo(function TabButton({
  name,
  routeKey,
  isSelected,
  navigation,
}: TabButtonProps): ReactElement {
  const { t } = useTranslation('navigation');
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'secondaryText';

  function selectTab(): void {
    // A tab that is already shown scrolls to its top on this event.
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <Touchable role="tab" aria-selected={isSelected} onPress={selectTab} style={styles.tab}>
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon name={isSelected ? iconByTab[name] : `${iconByTab[name]}-outline`} size="lg" color={color} />
      </View>
      <Text variant="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {t(name)}
      </Text>
    </Touchable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const visibleTabs = getVisibleTabs(useSession()).filter((name) => state.routeNames.includes(name));
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
      <View role="tablist" style={styles.tabs}>
        {visibleTabs.map((name) => (
          <TabButton
            key={name}
            name={name}
            routeKey={state.routes.find((route) => route.name === name)?.key}
            isSelected={state.routes[state.index]?.name === name}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    paddingTop: spacing.sm,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.card,
    // Unlike a top border, this line follows the rounded corners.
    boxShadow: `0 -1px 0 ${colors.divider}`,
  },
  tabs: { flexDirection: 'row', alignSelf: 'center', width: '100%', maxWidth: sizes.maxContentWidth },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xxs, minHeight: sizes.touchTarget },
  // Android drops the radius of a view whose background is added later, unless it clips.
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 32,
    borderRadius: 16,
    overflow: 'hidden',
  },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
}));

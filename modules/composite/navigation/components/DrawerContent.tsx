import type { DrawerContentComponentProps } from '@react-navigation/drawer';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar } from '@/common/components/content/Avatar';
import { Icon, type IconName } from '@/common/components/content/Icon';
import { Text } from '@/common/components/content/Text';
import { Touchable } from '@/common/components/controls/Touchable';
import { Column, Row } from '@/common/components/layout/Layout';
import { showErrorToast } from '@/common/feedback/toastStore';
import { joinDetails } from '@/common/format/text';
import { selectUnit } from '@/common/session/sessionActions';
import { usePermissions } from '@/common/session/usePermissions';
import { useSession } from '@/common/session/useSession';
import { sizes, spacing, type ColorRole } from '@/common/theme';
import { getDrawerGroups } from '../drawerItems';
import { useSignOut } from '../hooks/useSignOut';
import { MembershipSwitcher } from './MembershipSwitcher';

// A longer menu gets headings and two columns, so that it fits one screen.
const MAX_UNGROUPED_ITEM_COUNT = 6;

interface DrawerRowProps {
  label: string;
  icon: IconName;
  color?: ColorRole;
  onPress(): void;
}

function DrawerRow({ label, icon, color, onPress }: DrawerRowProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Icon name={icon} size="lg" color={color} />
      <Text variant="row" color={color} shrinks>
        {label}
      </Text>
    </Touchable>
  );
}

/** Half of a line, or a whole one when its label needs more. */
function DrawerCell({ label, icon, onPress }: Omit<DrawerRowProps, 'color'>): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.cell}>
      <Icon name={icon} color="primary" />
      <Text variant="label" shrinks>
        {label}
      </Text>
    </Touchable>
  );
}

interface DrawerContentProps extends Pick<DrawerContentComponentProps, 'navigation'> {
  isOpen: boolean;
}

// Memoized, since the navigator renders its drawer for every change of tab.
export const DrawerContent = memo(function DrawerContent({
  navigation,
  isOpen,
}: DrawerContentProps): ReactElement {
  const { t } = useTranslation(['navigation', 'common']);
  const insets = useSafeAreaInsets();
  const session = useSession();
  const { user, unit, audience } = session;
  const { hasPermission } = usePermissions();
  const signOut = useSignOut();
  const groups = getDrawerGroups(session);
  const items = groups.flatMap((group) => group.items);

  function openScreen(href: string): void {
    navigation.closeDrawer();
    router.push(href);
  }

  function returnToNetwork(): void {
    navigation.closeDrawer();
    selectUnit(null).catch(showErrorToast);
  }

  function renderGroup(group: (typeof groups)[number]): ReactElement {
    return (
      <View key={group.title} style={styles.group}>
        <Text variant="badge" color="secondaryText" role="heading">
          {t(group.title)}
        </Text>
        <View style={styles.cells}>
          {group.items.map(({ label, icon, href }) => (
            <DrawerCell key={href} label={t(label)} icon={icon} onPress={() => openScreen(href)} />
          ))}
        </View>
      </View>
    );
  }

  return (
    <ScrollView
      aria-hidden={!isOpen}
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets.top + spacing.xl, paddingBottom: insets.bottom + spacing.md },
      ]}
    >
      <Row style={styles.profile}>
        <Avatar name={user.displayName} size="large" />
        <Column gap="xxs" grows>
          <Text variant="section" numberOfLines={2}>
            {user.displayName}
          </Text>
          <Text variant="secondary" color="secondaryText" numberOfLines={2}>
            {joinDetails(t(`common:roles.${user.role}`), unit.name)}
          </Text>
        </Column>
      </Row>
      <MembershipSwitcher onCloseDrawer={() => navigation.closeDrawer()} />
      {hasPermission('network.manage') && audience !== 'network' && (
        <DrawerRow label={t('backToNetwork')} icon="arrow-back" color="primary" onPress={returnToNetwork} />
      )}
      {items.length <= MAX_UNGROUPED_ITEM_COUNT
        ? items.map(({ label, icon, href }) => (
            <DrawerRow key={href} label={t(label)} icon={icon} onPress={() => openScreen(href)} />
          ))
        : groups.map(renderGroup)}
      <View style={styles.spacer} />
      <DrawerRow label={t('signOut')} icon="log-out-outline" color="error" onPress={signOut} />
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.xl },
  profile: { marginBottom: spacing.xl },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: sizes.control,
    paddingHorizontal: spacing.xs,
  },
  group: { marginBottom: spacing.md },
  cells: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minWidth: '50%',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
  },
  spacer: { flexGrow: 1, minHeight: spacing.lg },
});

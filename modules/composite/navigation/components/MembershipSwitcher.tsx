import { router } from 'expo-router';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Badge } from '@/common/components/content/Badge';
import { Icon } from '@/common/components/content/Icon';
import { Text } from '@/common/components/content/Text';
import { Touchable, type TouchableProps } from '@/common/components/controls/Touchable';
import { Column } from '@/common/components/layout/Layout';
import { showErrorToast } from '@/common/feedback/toastStore';
import { joinDetails } from '@/common/format/text';
import { switchMembership } from '@/common/session/membershipActions';
import { useSession } from '@/common/session/useSession';
import { createStyles, radii, sizes, spacing, useColors } from '@/common/theme';
import { useUnsentLessonCount } from '@/modules/attendance';

interface SwitcherProps {
  onCloseDrawer(): void;
}

function SwitcherRow(props: PropsWithChildren<TouchableProps>): ReactElement {
  return <Touchable {...props} style={useStyles().row} />;
}

function MembershipRow({
  membership,
  onCloseDrawer,
}: SwitcherProps & { membership: Schemas['Membership'] }): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const colors = useColors();
  const { userId, unitName, role, displayName } = membership;
  const hasOtherName = useSession().user.displayName !== displayName;
  const unsentLessonCount = useUnsentLessonCount([userId]);
  const [isSwitching, setIsSwitching] = useState(false);

  async function openMembership(): Promise<void> {
    setIsSwitching(true);
    onCloseDrawer();
    router.navigate('/');
    await switchMembership(userId).catch(showErrorToast);
    setIsSwitching(false);
  }

  return (
    <SwitcherRow
      accessibilityHint={t('memberships.switchHint')}
      disabled={isSwitching}
      onPress={openMembership}
    >
      {isSwitching ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        <Icon name="swap-horizontal" color="primary" />
      )}
      <Column gap="xxs" grows>
        <Text variant="row" numberOfLines={2}>
          {unitName}
        </Text>
        <Text variant="secondary" color="secondaryText" numberOfLines={2}>
          {joinDetails(t(`common:roles.${role}`), hasOtherName && displayName)}
        </Text>
        {unsentLessonCount > 0 && (
          <Text variant="secondary" color="warning">
            {t('memberships.unsent', { count: unsentLessonCount })}
          </Text>
        )}
      </Column>
    </SwitcherRow>
  );
}

/** The login's other memberships and its invitations. A login with neither sees nothing. */
export function MembershipSwitcher({ onCloseDrawer }: SwitcherProps): ReactElement | null {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const { user } = useSession();
  const { items = [], invitationCount = 0 } = useApiQuery('/auth/memberships', {}).data ?? {};
  const otherMemberships = items.filter(({ userId }) => userId !== user.id);
  if (otherMemberships.length === 0 && invitationCount === 0) return null;

  function openInvitations(): void {
    onCloseDrawer();
    router.push('/invitations');
  }

  return (
    <View style={styles.group}>
      {otherMemberships.map((membership) => (
        <MembershipRow key={membership.userId} membership={membership} onCloseDrawer={onCloseDrawer} />
      ))}
      {invitationCount > 0 && (
        <SwitcherRow onPress={openInvitations}>
          <Icon name="mail-unread-outline" color="primary" />
          <Column grows>
            <Text variant="row">{t('invitations.title')}</Text>
          </Column>
          <Badge label={String(invitationCount)} tone="primary" />
        </SwitcherRow>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  group: {
    marginBottom: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.tint,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
}));

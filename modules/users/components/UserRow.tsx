import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Avatar } from '@/common/components/content/Avatar';
import { Badge } from '@/common/components/content/Badge';
import { ListRow } from '@/common/components/lists/ListRow';
import { joinDetails } from '@/common/format/text';

const toneByStatus = {
  active: 'success',
  invited: 'info',
  undelivered: 'error',
  expired: 'warning',
  declined: 'warning',
  disabled: 'neutral',
} as const;

export function getUserStatus(user: Schemas['User']): keyof typeof toneByStatus {
  if (!user.active) return 'disabled';
  if (user.isInvitationDeclined) return 'declined';
  if (user.isInvitationExpired) return 'expired';
  if (user.hasInvitationMailFailed) return 'undelivered';
  return user.hasPassword ? 'active' : 'invited';
}

export function UserBadge({ user }: { user: Schemas['User'] }): ReactElement {
  const { t } = useTranslation('users');
  const status = getUserStatus(user);
  return <Badge label={t(`status.${status}`)} tone={toneByStatus[status]} />;
}

/** `showsUnit` names the unit in place of the email, for a list that spans the network. */
export function UserRow({ user, showsUnit }: { user: Schemas['User']; showsUnit?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      title={user.displayName}
      subtitle={joinDetails(t(`roles.${user.role}`), showsUnit ? user.unitName : user.email)}
      leading={<Avatar name={user.displayName} />}
      trailing={getUserStatus(user) === 'active' ? undefined : <UserBadge user={user} />}
      onPress={() => router.push(`/users/${user.id}`)}
    />
  );
}

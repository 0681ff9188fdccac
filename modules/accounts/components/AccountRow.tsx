import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Avatar } from '@/common/components/Avatar';
import { Badge } from '@/common/components/Badge';
import { ListRow } from '@/common/components/ListRow';
import { joinDetails } from '@/common/format/text';

const toneByStatus = { active: 'success', invited: 'info', expired: 'warning', disabled: 'neutral' } as const;

export function getAccountStatus(user: Schemas['User']): keyof typeof toneByStatus {
  if (!user.active) return 'disabled';
  if (user.isInvitationExpired) return 'expired';
  return user.hasPassword ? 'active' : 'invited';
}

export function AccountBadge({ user }: { user: Schemas['User'] }): ReactElement {
  const { t } = useTranslation('accounts');
  const status = getAccountStatus(user);
  return <Badge label={t(`status.${status}`)} tone={toneByStatus[status]} />;
}

/** `showsUnit` names the unit in place of the email, for a list that spans the network. */
export function AccountRow({
  user,
  showsUnit,
}: {
  user: Schemas['User'];
  showsUnit?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      title={user.displayName}
      subtitle={joinDetails(t(`roles.${user.role}`), showsUnit ? user.unitName : user.email)}
      leading={<Avatar name={user.displayName} />}
      trailing={getAccountStatus(user) === 'active' ? undefined : <AccountBadge user={user} />}
      onPress={() => router.push(`/accounts/${user.id}`)}
    />
  );
}

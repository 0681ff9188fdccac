import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { Button } from '@/common/components/controls/Button';
import { RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { ListRow } from '@/common/components/lists/ListRow';
import { hasContent, QueryFallback } from '@/common/feedback/QueryView';
import { openInvitation, type InvitationParams } from '../openInvitation';
import { UserRow } from './UserRow';

interface HolderRowProps extends InvitationParams {
  name: string;
  user: Schemas['User'] | undefined;
}

function HolderRow({ name, user, ...invitation }: HolderRowProps): ReactElement {
  const { t } = useTranslation('users');
  if (user) return <UserRow user={user} />;
  return (
    <ListRow
      title={name}
      subtitle={t('noAccount')}
      leading={<IconTile icon="key-outline" tone="neutral" />}
      action={
        <Button
          label={t('invite')}
          accessibilityLabel={t('inviteNamed', { name })}
          variant="tonal"
          size="small"
          onPress={() => openInvitation(invitation)}
        />
      }
    />
  );
}

/** The account of a student, teacher or guardian, or the way to invite them. */
export function HolderAccount(holder: Omit<HolderRowProps, 'user'>): ReactElement {
  const { t } = useTranslation('users');
  const { personId, guardianId } = holder;
  const users = useApiList('/users', { query: { personId, guardianId } });
  return (
    <Section title={t('appAccess')}>
      {hasContent(users.query) ? (
        <RowGroup>
          <HolderRow {...holder} user={users.items[0]} />
        </RowGroup>
      ) : (
        <QueryFallback query={users.query} skeleton={[1]} />
      )}
    </Section>
  );
}

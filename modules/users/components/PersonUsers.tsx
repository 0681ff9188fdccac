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

/** The accounts of a student or teacher, and of a student's guardian. */
export function PersonUsers({ person }: { person: Schemas['Person'] }): ReactElement {
  const { t } = useTranslation('users');
  const { id: personId, guardian } = person;
  const personUsers = useApiList('/users', { query: { personId } });
  const guardianUsers = useApiList(
    '/users',
    { query: { guardianId: guardian?.id } },
    { enabled: guardian !== null },
  );
  const pendingList = (guardian ? [personUsers, guardianUsers] : [personUsers]).find(
    (list) => !hasContent(list.query),
  );

  return (
    <Section title={t('appAccess')}>
      {pendingList ? (
        <QueryFallback query={pendingList.query} skeleton={[1]} />
      ) : (
        <RowGroup>
          <HolderRow
            name={person.fullName}
            user={personUsers.items[0]}
            role={person.kind}
            personId={personId}
          />
          {guardian && (
            <HolderRow
              name={guardian.fullName}
              user={guardianUsers.items[0]}
              role="guardian"
              personId={personId}
            />
          )}
        </RowGroup>
      )}
    </Section>
  );
}

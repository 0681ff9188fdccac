import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import { Notice } from '@/common/components/content/Notice';
import { RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { LoadMoreButton } from '@/common/components/lists/LoadMoreButton';
import { QueryView } from '@/common/feedback/QueryView';
import { openInvitation } from '../openInvitation';
import { UserRow } from './UserRow';

export function UnitAdmins({ unitId, unitName }: { unitId: string; unitName: string }): ReactElement {
  const { t } = useTranslation('users');
  const admins = useApiList('/users', { query: { unitId, role: 'admin' } });
  return (
    <Section
      title={t('filters.admin')}
      action={{
        label: t('invite'),
        accessibilityLabel: t('inviteTitle.admin'),
        onPress: () => openInvitation({ role: 'admin', unitId, unitName }),
      }}
    >
      <QueryView query={admins.query} skeleton={[1]}>
        {() =>
          admins.items.length === 0 ? (
            <Notice icon="person-add-outline" message={t('noAdmin')} />
          ) : (
            <RowGroup>
              {admins.items.map((user) => (
                <UserRow key={user.id} user={user} />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
      <LoadMoreButton list={admins} />
    </Section>
  );
}

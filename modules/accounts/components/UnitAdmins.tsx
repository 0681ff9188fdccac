import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/useApiList';
import { RowGroup } from '@/common/components/Card';
import { LoadMoreButton } from '@/common/components/LoadMoreButton';
import { Notice } from '@/common/components/Notice';
import { Section } from '@/common/components/Section';
import { QueryView } from '@/common/feedback/QueryView';
import { openInvitation } from '../openInvitation';
import { AccountRow } from './AccountRow';

export function UnitAdmins({ unitId, unitName }: { unitId: string; unitName: string }): ReactElement {
  const { t } = useTranslation('accounts');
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
                <AccountRow key={user.id} user={user} />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
      <LoadMoreButton list={admins} />
    </Section>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import type { Schemas } from '@/common/api/types';
import { FilterChips } from '@/common/components/controls/Chip';
import { Fab } from '@/common/components/controls/Fab';
import { SearchField } from '@/common/components/controls/SearchField';
import { Screen } from '@/common/components/layout/Screen';
import { PagedList } from '@/common/components/lists/PagedList';
import { EmptyState, NoMatchState } from '@/common/feedback/EmptyState';
import { useSearch } from '@/common/hooks/useSearch';
import { usePermissions } from '@/common/session/usePermissions';
import { useSession } from '@/common/session/useSession';
import { InviteeSheets, type InviteeStep } from '../components/InviteeSheets';
import { UserRow } from '../components/UserRow';

const staffRoles = ['admin', 'secretary', 'teacher'] as const;
const familyRoles = ['student', 'guardian'] as const;

export function UsersScreen(): ReactElement {
  const { t } = useTranslation(['users', 'common', 'navigation']);
  const { hasPermission } = usePermissions();
  const isNetwork = useSession().audience === 'network';
  const search = useSearch();
  const [role, setRole] = useState<Schemas['Role']>();
  const [inviteeStep, setInviteeStep] = useState<InviteeStep>(null);
  const users = useApiList('/users', { query: { role, search: search.query } }, { keepsPreviousData: true });

  const startInvitation = (): void => setInviteeStep('role');
  const schoolRoles = hasPermission('staff.manage') ? [...staffRoles, ...familyRoles] : familyRoles;
  const roles = isNetwork ? (['franchisor', ...schoolRoles] as const) : schoolRoles;
  const roleOptions = [
    { value: undefined, label: t('common:all') },
    ...roles.map((value) => ({ value, label: t(`filters.${value}`) })),
  ];
  const emptyState = search.query ? (
    <NoMatchState onClear={() => search.setText('')} />
  ) : (
    <EmptyState
      icon="key"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('inviteSomeone'), onPress: startInvitation }}
    />
  );

  return (
    <Screen
      title={t('navigation:users')}
      toolbar={
        <>
          <SearchField value={search.text} onChange={search.setText} placeholder={t('searchPlaceholder')} />
          <FilterChips options={roleOptions} value={role} onChange={setRole} />
        </>
      }
    >
      <PagedList
        list={users}
        getKey={(user) => user.id}
        renderRow={(user) => <UserRow user={user} showsUnit={isNetwork} />}
        empty={emptyState}
      />
      {users.items.length > 0 && (
        <Fab label={t('invite')} accessibilityLabel={t('inviteSomeone')} onPress={startInvitation} />
      )}
      <InviteeSheets step={inviteeStep} onStepChange={setInviteeStep} />
    </Screen>
  );
}

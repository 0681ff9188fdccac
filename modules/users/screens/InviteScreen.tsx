import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { EmptyState } from '@/common/feedback/EmptyState';
import { EditScreenLoader } from '@/common/forms/EditScreenLoader';
import { InvitationForm } from '../components/InvitationForm';
import type { InvitationParams } from '../openInvitation';

function NewUserForm({
  holder,
  unitName,
  ...invitation
}: InvitationParams & { holder?: Schemas['Guardian'] }): ReactElement {
  const { t } = useTranslation('users');
  const inviteUser = useApiMutation('post', '/users');
  return (
    <InvitationForm
      title={t(`inviteTitle.${invitation.role}`)}
      subtitle={unitName}
      notice={t(`access.${invitation.role}`)}
      name={holder?.fullName}
      email={holder?.email}
      onSubmit={(input) => inviteUser.mutateAsync({ body: { ...invitation, ...input } })}
    />
  );
}

function MissingGuardian({ student }: { student: Schemas['Person'] }): ReactElement {
  const { t } = useTranslation('users');
  return (
    <ScrollScreen title={t('inviteTitle.guardian')} isModal>
      <EmptyState
        icon="people"
        title={t('noGuardian.title')}
        message={t('noGuardian.message', { name: student.fullName })}
        action={{
          label: t('noGuardian.action'),
          onPress: () => router.replace(`/people/${student.id}/edit`),
        }}
      />
    </ScrollScreen>
  );
}

function PersonInvitation({ role, personId }: InvitationParams & { personId: string }): ReactElement {
  const { t } = useTranslation('users');
  const personQuery = useApiQuery('/people/{id}', { path: { id: personId } });
  return (
    <EditScreenLoader query={personQuery} title={t(`inviteTitle.${role}`)}>
      {(person) => {
        const holder = role === 'guardian' ? person.guardian : person;
        return holder ? (
          <NewUserForm role={role} personId={personId} holder={holder} />
        ) : (
          <MissingGuardian student={person} />
        );
      }}
    </EditScreenLoader>
  );
}

export function InviteScreen(): ReactElement {
  const { role = 'admin', personId, unitId, unitName } = useLocalSearchParams<Partial<InvitationParams>>();
  return personId ? (
    <PersonInvitation role={role} personId={personId} />
  ) : (
    <NewUserForm role={role} unitId={unitId} unitName={unitName} />
  );
}

import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { useApiMutation } from '@/common/api/useApiMutation';
import { useApiQuery } from '@/common/api/useApiQuery';
import { ScrollScreen } from '@/common/components/Screen';
import { EmptyState } from '@/common/feedback/EmptyState';
import { EditScreenLoader } from '@/common/forms/EditScreenLoader';
import { InvitationForm } from '../components/InvitationForm';
import type { InvitationParams } from '../openInvitation';

function NewAccountForm({
  holder,
  unitName,
  ...invitation
}: InvitationParams & { holder?: Schemas['Guardian'] }): ReactElement {
  const { t } = useTranslation('accounts');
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
  const { t } = useTranslation('accounts');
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
  const { t } = useTranslation('accounts');
  const personQuery = useApiQuery('/people/{id}', { path: { id: personId } });
  return (
    <EditScreenLoader query={personQuery} title={t(`inviteTitle.${role}`)}>
      {(person) => {
        const holder = role === 'guardian' ? person.guardian : person;
        return holder ? (
          <NewAccountForm role={role} personId={personId} holder={holder} />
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
    <NewAccountForm role={role} unitId={unitId} unitName={unitName} />
  );
}

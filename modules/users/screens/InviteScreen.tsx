import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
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

function GuardianInvitation({ guardianId }: { guardianId: string }): ReactElement {
  const { t } = useTranslation('users');
  const guardianQuery = useApiQuery('/guardians/{id}', { path: { id: guardianId } });
  return (
    <EditScreenLoader query={guardianQuery} title={t('inviteTitle.guardian')}>
      {(guardian) => <NewUserForm role="guardian" guardianId={guardianId} holder={guardian} />}
    </EditScreenLoader>
  );
}

function PersonInvitation({ role, personId }: InvitationParams & { personId: string }): ReactElement {
  const { t } = useTranslation('users');
  const personQuery = useApiQuery('/people/{id}', { path: { id: personId } });
  return (
    <EditScreenLoader query={personQuery} title={t(`inviteTitle.${role}`)}>
      {(person) => <NewUserForm role={role} personId={personId} holder={person} />}
    </EditScreenLoader>
  );
}

export function InviteScreen(): ReactElement {
  const {
    role = 'admin',
    personId,
    guardianId,
    unitId,
    unitName,
  } = useLocalSearchParams<Partial<InvitationParams>>();
  if (guardianId) return <GuardianInvitation guardianId={guardianId} />;
  return personId ? (
    <PersonInvitation role={role} personId={personId} />
  ) : (
    <NewUserForm role={role} unitId={unitId} unitName={unitName} />
  );
}

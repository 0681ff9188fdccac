import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { EditScreenLoader } from '@/common/forms/EditScreenLoader';
import { InvitationForm } from '../components/InvitationForm';

export function ResendInvitationScreen(): ReactElement {
  const { t } = useTranslation('users');
  const { id } = useLocalSearchParams<{ id: string }>();
  const userQuery = useApiQuery('/users/{id}', { path: { id } });
  const resendInvitation = useApiMutation('post', '/users/{id}/invitation');
  return (
    <EditScreenLoader query={userQuery} title={t('resend.title')}>
      {(user) => (
        <InvitationForm
          title={t('resend.title')}
          notice={t('resend.notice')}
          name={user.displayName}
          email={user.email}
          onSubmit={({ email }) => resendInvitation.mutateAsync({ path: { id }, body: { email } })}
        />
      )}
    </EditScreenLoader>
  );
}

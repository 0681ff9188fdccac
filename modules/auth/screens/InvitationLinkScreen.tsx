import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/common/api/ApiError';
import { requestApi } from '@/common/api/requestApi';
import { IconTile } from '@/common/components/content/IconTile';
import { Notice } from '@/common/components/content/Notice';
import { Button } from '@/common/components/controls/Button';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { QueryView } from '@/common/feedback/QueryView';
import { StateMessage } from '@/common/feedback/StateMessage';
import { useSessionStore } from '@/common/session/sessionStore';
import { InvitationButtons } from '../components/InvitationButtons';
import { InvitationCard } from '../components/InvitationCard';

function InvitationActions({ token, email }: { token: string; email: string }): ReactElement {
  const { t } = useTranslation('auth');
  const signedInEmail = useSessionStore(({ session }) => session?.user.email);
  if (!signedInEmail) {
    return (
      <>
        <Notice icon="key-outline" message={t('invitation.signedOut', { email })} />
        <Button
          label={t('invitation.signIn')}
          onPress={() => router.dismissTo({ pathname: '/sign-in', params: { invitationToken: token } })}
        />
      </>
    );
  }
  if (signedInEmail !== email)
    return <Notice tone="warning" message={t('invitation.otherLogin', { email })} />;
  return <InvitationButtons token={token} />;
}

/** Opened by an invitation's link, with or without a session. */
export function InvitationLinkScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  const invitationQuery = useQuery({
    queryKey: ['/auth/invitations/preview', { token }],
    queryFn: () => requestApi('post', '/auth/invitations/preview', { body: { token } }),
    meta: { isTransient: true },
    // Accepting uses the link up, so a refetch would report it as expired while the screen closes.
    staleTime: 'static',
    gcTime: 0,
  });

  return (
    <ScrollScreen title={t('invitation.title')} isModal>
      {hasErrorCode(invitationQuery.error, 'link_expired') ? (
        <StateMessage
          illustration={<IconTile icon="time-outline" tone="warning" size="large" />}
          title={t('invitation.expired.title')}
          message={t('invitation.expired.message')}
        />
      ) : (
        <QueryView query={invitationQuery} skeleton={['card']}>
          {(invitation) => (
            <InvitationCard invitation={invitation}>
              <InvitationActions token={token} email={invitation.email} />
            </InvitationCard>
          )}
        </QueryView>
      )}
    </ScrollScreen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { EmptyState } from '@/common/feedback/EmptyState';
import { QueryView } from '@/common/feedback/QueryView';
import { StateMessage } from '@/common/feedback/StateMessage';
import { useSession } from '@/common/session/useSession';
import { InvitationButtons } from '../components/InvitationButtons';
import { InvitationCard } from '../components/InvitationCard';

function InvitationList({ invitations, invitationCount }: Schemas['MembershipList']): ReactElement {
  const { t } = useTranslation('auth');
  const { email } = useSession().user;
  if (invitationCount === 0) {
    return (
      <EmptyState icon="mail" title={t('invitations.empty.title')} message={t('invitations.empty.message')} />
    );
  }
  if (invitations.length === 0) {
    return (
      <StateMessage
        illustration={<IconTile icon="link-outline" size="large" />}
        title={t('invitations.needsLink.title')}
        message={t('invitations.needsLink.message', { email })}
      />
    );
  }
  return (
    <>
      {invitations.map((invitation) => (
        <InvitationCard key={invitation.userId} invitation={invitation}>
          <InvitationButtons userId={invitation.userId} />
        </InvitationCard>
      ))}
    </>
  );
}

export function InvitationsScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const membershipQuery = useApiQuery('/auth/memberships', {});
  return (
    <ScrollScreen title={t('invitations.title')}>
      <QueryView query={membershipQuery} skeleton={['card']}>
        {(memberships) => <InvitationList {...memberships} />}
      </QueryView>
    </ScrollScreen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { Notice } from '@/common/components/content/Notice';
import { Button } from '@/common/components/controls/Button';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { goBack } from '@/common/components/layout/ScreenHeader';
import { StateMessage } from '@/common/feedback/StateMessage';
import { useShareInvitation } from '../useShareInvitation';

const appearanceByDelivery = {
  emailed: { icon: 'paper-plane-outline', tone: 'success' },
  linkOnly: { icon: 'link-outline', tone: 'success' },
  undelivered: { icon: 'alert-outline', tone: 'error' },
} as const;

export function InvitationResult({ user }: { user: Schemas['InvitedUser'] }): ReactElement {
  const { t } = useTranslation(['users', 'common']);
  const shareInvitation = useShareInvitation();
  const { id, displayName: name, email, isEmailQueued } = user;
  // The mail is sent after the response. A live event refetches the account when that fails.
  const account = useApiQuery('/users/{id}', { path: { id } }, { enabled: isEmailQueued }).data;
  const mailDelivery = account?.hasInvitationMailFailed ? 'undelivered' : 'emailed';
  const delivery = isEmailQueued ? mailDelivery : 'linkOnly';

  return (
    <ScrollScreen
      isModal
      footer={
        <>
          <Button label={t('result.share')} icon="share-outline" onPress={() => shareInvitation(user)} />
          <Button label={t('common:done')} variant="tonal" onPress={goBack} />
        </>
      }
    >
      <StateMessage
        illustration={<IconTile {...appearanceByDelivery[delivery]} size="large" />}
        title={t(`result.${delivery}.title`)}
        message={t(`result.${delivery}.message`, { name, email })}
      />
      <Notice icon="time-outline" message={t('result.validity', { name })} />
    </ScrollScreen>
  );
}

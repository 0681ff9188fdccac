import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { Notice } from '@/common/components/content/Notice';
import { Button } from '@/common/components/controls/Button';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { goBack } from '@/common/components/layout/ScreenHeader';
import { useDevice } from '@/common/device/deviceAdapters';
import { StateMessage } from '@/common/feedback/StateMessage';
import { showErrorToast } from '@/common/feedback/toastStore';

export function InvitationResult({ user }: { user: Schemas['InvitedUser'] }): ReactElement {
  const { t } = useTranslation(['users', 'common']);
  const { shareText } = useDevice();
  const { displayName: name, email, unitName, invitationUrl: url, isEmailQueued } = user;
  const delivery = isEmailQueued ? 'emailed' : 'linkOnly';
  const shareLink = (): Promise<void> =>
    shareText(t('shareText', { lng: user.language, unitName, email, url })).catch(showErrorToast);

  return (
    <ScrollScreen
      isModal
      footer={
        <>
          <Button label={t('result.share')} icon="share-outline" onPress={shareLink} />
          <Button label={t('common:done')} variant="tonal" onPress={goBack} />
        </>
      }
    >
      <StateMessage
        illustration={
          <IconTile
            icon={isEmailQueued ? 'paper-plane-outline' : 'link-outline'}
            tone="success"
            size="large"
          />
        }
        title={t(`result.${delivery}.title`)}
        message={t(`result.${delivery}.message`, { name, email })}
      />
      <Notice icon="time-outline" message={t('result.validity', { name })} />
    </ScrollScreen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { Text } from '@/common/components/content/Text';
import { Button } from '@/common/components/controls/Button';
import { Sheet } from '@/common/components/sheets/Sheet';
import { useDevice } from '@/common/device/deviceAdapters';
import { getErrorMessage } from '@/common/feedback/getErrorMessage';
import { showErrorToast } from '@/common/feedback/toastStore';

/** Creates a link that sets a new password, and hands it to the phone's share dialog. */
export function ResetLinkSheet({ user, onClose }: { user: Schemas['User']; onClose(): void }): ReactElement {
  const { t } = useTranslation('users');
  const { shareText } = useDevice();
  const createLink = useApiMutation('post', '/users/{id}/reset-link');
  const { id, displayName: name, email, unitName, language } = user;
  const url = createLink.data?.url;

  const shareLink = (): Promise<void> =>
    shareText(t('resetLink.shareText', { lng: language, unitName, email, url })).catch(showErrorToast);

  const footer = url ? (
    <Button label={t('result.share')} icon="share-outline" onPress={shareLink} />
  ) : (
    <Button
      label={t('resetLink.create')}
      icon="link-outline"
      isLoading={createLink.isPending}
      onPress={() => createLink.mutate({ path: { id } })}
    />
  );

  return (
    <Sheet title={t('resetLink.title')} subtitle={name} footer={footer} onClose={onClose}>
      <Text variant="detail">{t('resetLink.explanation')}</Text>
      {url ? <Notice tone="success" message={t('resetLink.ready', { name })} /> : null}
      {createLink.error && <Notice tone="error" message={getErrorMessage(createLink.error)} />}
    </Sheet>
  );
}

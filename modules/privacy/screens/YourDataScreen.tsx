import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { IconTile } from '@/common/components/content/IconTile';
import { Notice } from '@/common/components/content/Notice';
import { Text } from '@/common/components/content/Text';
import { Button } from '@/common/components/controls/Button';
import { Card } from '@/common/components/layout/Card';
import { Column, Row } from '@/common/components/layout/Layout';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { showErrorToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';

function RequestCard({ kind }: { kind: 'export' | 'deletion' }): ReactElement {
  const { t } = useTranslation('privacy', { keyPrefix: 'requests' });
  const confirm = useConfirm();
  const createRequest = useApiMutation('post', '/privacy-requests', { onError: showErrorToast });
  const isDeletion = kind === 'deletion';

  async function sendRequest(): Promise<void> {
    const confirmation = {
      title: t('deletion.title'),
      message: t('deletion.message'),
      confirmLabel: t('deletion.action'),
      isDestructive: true,
    };
    if (!isDeletion || (await confirm(confirmation))) createRequest.mutate({ body: { kind } });
  }

  return (
    <Card>
      <Column>
        <Row>
          <IconTile
            icon={isDeletion ? 'trash-outline' : 'download-outline'}
            tone={isDeletion ? 'error' : undefined}
          />
          <Column grows>
            <Text variant="section" role="heading">
              {t(`${kind}.title`)}
            </Text>
          </Column>
        </Row>
        <Text color="secondaryText">{t(`${kind}.message`)}</Text>
        {createRequest.isSuccess ? (
          <Notice tone="success" icon="checkmark-circle-outline" message={t('sent')} />
        ) : (
          <Button
            variant="tonal"
            label={t(`${kind}.action`)}
            needsConnection
            isLoading={createRequest.isPending}
            onPress={sendRequest}
          />
        )}
      </Column>
    </Card>
  );
}

export function YourDataScreen(): ReactElement {
  const { t } = useTranslation('privacy');
  return (
    <ScrollScreen title={t('requests.title')} isReadOnlyOffline>
      <RequestCard kind="export" />
      <RequestCard kind="deletion" />
    </ScrollScreen>
  );
}

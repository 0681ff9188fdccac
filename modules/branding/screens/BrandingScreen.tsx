import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { useFileUpload } from '@/common/api/hooks/useFileUpload';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { Text } from '@/common/components/content/Text';
import { Button } from '@/common/components/controls/Button';
import { Card, RowGroup } from '@/common/components/layout/Card';
import { Column, Row } from '@/common/components/layout/Layout';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { ListRow } from '@/common/components/lists/ListRow';
import { useDevice } from '@/common/device/deviceAdapters';
import { QueryView } from '@/common/feedback/QueryView';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { UploadStatus } from '@/common/feedback/UploadStatus';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { PrivacyPolicySheet } from '../components/PrivacyPolicySheet';
import { SchoolLogo } from '../components/SchoolLogo';

const LOGO_REQUEST = { source: 'library', maxSize: 400, format: 'png' } as const;

function LogoCard({ logoUrl, hasOwnLogo }: Schemas['Branding']): ReactElement {
  const { t } = useTranslation('branding');
  const { pickPhoto } = useDevice();
  const upload = useFileUpload('/branding/logo', {
    mimeTypes: ['image/png', 'image/jpeg'],
    onSuccess: () => showToast(t('logo.saved')),
  });
  const deleteLogo = useApiMutation('delete', '/branding/logo', { onError: showErrorToast });
  const uploadPhoto = (): Promise<unknown> =>
    pickPhoto(LOGO_REQUEST).then((file) => file && upload.sendFile(file), showErrorToast);
  const buttonProps = { size: 'small', needsConnection: true, disabled: upload.isPending } as const;

  return (
    <Card>
      <Column gap="lg">
        <Column align="center">
          <SchoolLogo url={logoUrl} size={112} fallback={<IconTile icon="image-outline" size="large" />} />
          <Text color="secondaryText" align="center">
            {t(logoUrl && !hasOwnLogo ? 'logo.inherited' : 'logo.hint')}
          </Text>
        </Column>
        <UploadStatus upload={upload} />
        <Row gap="sm" justify="center" wraps>
          <Button
            {...buttonProps}
            variant="tonal"
            icon="images-outline"
            label={t('logo.fromPhotos')}
            onPress={uploadPhoto}
          />
          <Button
            {...buttonProps}
            variant="tonal"
            icon="folder-outline"
            label={t('logo.fromFiles')}
            onPress={upload.start}
          />
          {hasOwnLogo && (
            <Button
              {...buttonProps}
              variant="text"
              label={t('logo.remove')}
              isLoading={deleteLogo.isPending}
              onPress={() => deleteLogo.mutate({})}
            />
          )}
        </Row>
      </Column>
    </Card>
  );
}

export function BrandingScreen(): ReactElement {
  const { t } = useTranslation('branding');
  const policySheet = useDisclosure();
  return (
    <ScrollScreen title={t('title')} isReadOnlyOffline>
      <QueryView query={useApiQuery('/branding', {})} skeleton={['card', 'card']}>
        {(branding) => (
          <>
            <LogoCard {...branding} />
            <RowGroup>
              <ListRow
                title={t('policy.title')}
                subtitle={branding.ownPrivacyPolicyUrl ?? t('policy.standard')}
                leading={<IconTile icon="shield-checkmark-outline" />}
                onPress={policySheet.open}
              />
            </RowGroup>
            {policySheet.isOpen && (
              <PrivacyPolicySheet url={branding.ownPrivacyPolicyUrl} onClose={policySheet.close} />
            )}
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/common/api/connectivity';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { Text } from '@/common/components/content/Text';
import { Button } from '@/common/components/controls/Button';
import { IconButton } from '@/common/components/controls/IconButton';
import { RowGroup } from '@/common/components/layout/Card';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { ListRow } from '@/common/components/lists/ListRow';
import { hasContent, QueryView } from '@/common/feedback/QueryView';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';
import { useFormatter } from '@/common/format/useFormatter';

function DeviceRow({ device }: { device: Schemas['Device'] }): ReactElement {
  const { t } = useTranslation('security');
  const { formatDateTime } = useFormatter();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const name = device.name || t('devices.unnamed');
  const signOutDevice = useApiMutation('delete', '/auth/devices/{deviceId}');

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('devices.confirmTitle', { name }),
      message: t('devices.confirmMessage'),
      confirmLabel: t('devices.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await signOutDevice
      .mutateAsync({ path: { deviceId: device.id } })
      .then(() => showToast(t('devices.signedOut')), showErrorToast);
  }

  return (
    <ListRow
      title={name}
      subtitle={
        device.isCurrent
          ? t('devices.current')
          : t('devices.lastActive', { time: formatDateTime(device.lastActiveAt) })
      }
      subtitleColor={device.isCurrent ? 'success' : undefined}
      footnote={device.signedInAt && t('devices.signedIn', { time: formatDateTime(device.signedInAt) })}
      lineCount={2}
      leading={<IconTile icon="phone-portrait-outline" tone={device.isCurrent ? 'success' : 'primary'} />}
      action={
        !device.isCurrent && (
          <IconButton
            icon="log-out-outline"
            color="error"
            label={t('devices.signOut', { name })}
            disabled={!isOnline || signOutDevice.isPending}
            onPress={confirmSignOut}
          />
        )
      }
    />
  );
}

function SignOutOthersButton(): ReactElement {
  const { t } = useTranslation('security');
  const confirm = useConfirm();
  const signOutOthers = useApiMutation('delete', '/auth/devices/others');

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('devices.confirmOthersTitle'),
      message: t('devices.confirmMessage'),
      confirmLabel: t('devices.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await signOutOthers.mutateAsync({}).then(() => showToast(t('devices.signedOut')), showErrorToast);
  }

  return (
    <Button
      label={t('devices.signOutOthers')}
      variant="danger"
      isLoading={signOutOthers.isPending}
      needsConnection
      onPress={confirmSignOut}
    />
  );
}

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation('security');
  const devicesQuery = useApiQuery('/auth/devices', {});
  const hasOtherDevices = hasContent(devicesQuery) && devicesQuery.data.items.length > 1;
  return (
    <ScrollScreen
      title={t('devices.title')}
      isReadOnlyOffline
      footer={hasOtherDevices && <SignOutOthersButton />}
    >
      <QueryView query={devicesQuery} skeleton={[3]}>
        {({ items }) => (
          <>
            <Text variant="detail" color="secondaryText">
              {t(hasOtherDevices ? 'devices.hint' : 'devices.onlyThis')}
            </Text>
            <RowGroup>
              {items.map((device) => (
                <DeviceRow key={device.id} device={device} />
              ))}
            </RowGroup>
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}

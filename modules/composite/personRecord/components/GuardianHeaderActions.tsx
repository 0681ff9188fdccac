import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { IconButton } from '@/common/components/controls/IconButton';
import { goBack } from '@/common/components/layout/ScreenHeader';
import { ActionSheet, type SheetAction } from '@/common/components/sheets/ActionSheet';
import { createWhatsAppUrl, useOpenUrl } from '@/common/device/useOpenUrl';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';
import { useFormatter } from '@/common/format/useFormatter';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { useAnonymizeAction } from '@/modules/privacy';

export function GuardianHeaderActions({ guardian }: { guardian: Schemas['GuardianRecord'] }): ReactElement {
  const { t } = useTranslation(['people', 'common', 'inbox']);
  const { formatPhone } = useFormatter();
  const confirm = useConfirm();
  const openUrl = useOpenUrl();
  const menu = useDisclosure();
  const { id, fullName: name, phone } = guardian;
  const anonymizeAction = useAnonymizeAction('guardians', id);
  const preview = useApiQuery(
    '/guardians/{id}/deletion-preview',
    { path: { id } },
    { enabled: menu.isOpen },
  ).data;
  const deletion = useApiMutation('delete', '/guardians/{id}', {
    onSuccess: () => {
      showToast(t('toasts.deleted', { name }));
      goBack();
    },
    onError: showErrorToast,
  });

  async function deleteGuardian(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deletion.title', { name }),
      message: t('deletion.guardianMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate({ path: { id } });
  }

  const actions: (SheetAction | false)[] = [
    {
      label: t('inbox:conversation'),
      icon: 'chatbubble-outline',
      onPress: () => router.push(`/conversations/${id}`),
    },
    phone !== null && {
      label: t('call', { name }),
      description: formatPhone(phone),
      icon: 'call-outline',
      onPress: () => openUrl(`tel:${phone}`),
    },
    preview?.isDeletable === false && anonymizeAction,
    preview?.isDeletable === true && {
      label: t('common:delete'),
      icon: 'trash-outline',
      isDestructive: true,
      needsConnection: true,
      onPress: deleteGuardian,
    },
  ];

  return (
    <>
      {phone !== null && (
        <IconButton
          icon="logo-whatsapp"
          label={t('openWhatsApp', { name })}
          onPress={() => openUrl(createWhatsAppUrl(phone))}
        />
      )}
      <IconButton
        icon="create-outline"
        label={t('common:edit')}
        onPress={() => router.push(`/guardians/${id}/edit`)}
      />
      <IconButton icon="ellipsis-horizontal" label={t('common:moreActions')} onPress={menu.open} />
      {menu.isOpen && (
        <ActionSheet
          title={name}
          subtitle={preview?.isDeletable === false ? t('deletion.guardianHasRecords') : undefined}
          actions={actions}
          onClose={menu.close}
        />
      )}
    </>
  );
}

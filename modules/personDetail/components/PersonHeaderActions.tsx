import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { useApiMutation } from '@/common/api/useApiMutation';
import { ActionSheet, type SheetAction } from '@/common/components/ActionSheet';
import { IconButton } from '@/common/components/IconButton';
import { goBack } from '@/common/components/ScreenHeader';
import { createWhatsAppUrl, useOpenUrl } from '@/common/device/useOpenUrl';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { usePrivacyActions } from '@/modules/privacy/usePrivacyActions';

export function PersonHeaderActions({ person }: { person: Schemas['Person'] }): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const confirm = useConfirm();
  const openUrl = useOpenUrl();
  const menu = useDisclosure();
  const privacyActions = usePrivacyActions(person);
  const name = person.fullName;
  const phone = person.guardian?.phone ?? person.phone;
  const deletePerson = useApiMutation('delete', '/people/{id}', {
    onSuccess: ({ outcome }) => {
      showToast(t(`toasts.${outcome}`, { name }));
      goBack();
    },
    onError: showErrorToast,
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deletion.title', { name }),
      message: t('deletion.message'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletePerson.mutate({ path: { id: person.id } });
  }

  const actions: (SheetAction | false)[] = [
    phone !== null && { label: t('call'), icon: 'call-outline', onPress: () => openUrl(`tel:${phone}`) },
    ...privacyActions,
    !person.archivedAt && {
      label: t('deletion.action'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: confirmDeletion,
    },
  ];

  return (
    <>
      {phone && (
        <IconButton
          icon="logo-whatsapp"
          label={t('openWhatsApp')}
          onPress={() => openUrl(createWhatsAppUrl(phone))}
        />
      )}
      {!person.anonymizedAt && (
        <IconButton
          icon="create-outline"
          label={t('common:edit')}
          onPress={() => router.push(`/people/${person.id}/edit`)}
        />
      )}
      <IconButton icon="ellipsis-horizontal" label={t('common:moreActions')} onPress={menu.open} />
      {menu.isOpen && <ActionSheet title={name} actions={actions} onClose={menu.close} />}
    </>
  );
}

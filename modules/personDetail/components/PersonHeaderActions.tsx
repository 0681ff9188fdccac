import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { ActionSheet, type SheetAction } from '@/common/components/ActionSheet';
import { IconButton } from '@/common/components/IconButton';
import { createWhatsAppUrl, useOpenUrl } from '@/common/device/useOpenUrl';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { usePrivacyActions } from '@/modules/privacy/usePrivacyActions';
import { useRemovePerson } from '../hooks/useRemovePerson';

export function PersonHeaderActions({ person }: { person: Schemas['Person'] }): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const removePerson = useRemovePerson(person);
  const openUrl = useOpenUrl();
  const menu = useDisclosure();
  const privacyActions = usePrivacyActions(person);
  const phone = person.guardian?.phone ?? person.phone;

  const actions: (SheetAction | false)[] = [
    phone !== null && { label: t('call'), icon: 'call-outline', onPress: () => openUrl(`tel:${phone}`) },
    ...privacyActions,
    !person.archivedAt && {
      label: t('deletion.action'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: removePerson,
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
      {menu.isOpen && <ActionSheet title={person.fullName} actions={actions} onClose={menu.close} />}
    </>
  );
}

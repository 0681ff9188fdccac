import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { IconButton } from '@/common/components/controls/IconButton';
import { ActionSheet, closeSheetThen, type SheetAction } from '@/common/components/sheets/ActionSheet';
import { createWhatsAppUrl, useOpenUrl } from '@/common/device/useOpenUrl';
import { useFormatter } from '@/common/format/useFormatter';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { PersonPickerSheet } from '@/modules/people';
import { usePrivacyActions } from '@/modules/privacy';
import { useRemovalActions } from '../hooks/useRemovalActions';

/** The guardian, then the person, leaving out whoever has no phone. */
function listPhoneContacts(person: Schemas['Person']): { name: string; phone: string }[] {
  return [person.guardian, person].flatMap((contact) =>
    contact?.phone ? { name: contact.fullName, phone: contact.phone } : [],
  );
}

export function PersonHeaderActions({ person }: { person: Schemas['Person'] }): ReactElement {
  const { t } = useTranslation(['people', 'common', 'merge', 'inbox', 'studentMoves']);
  const { formatPhone } = useFormatter();
  const openUrl = useOpenUrl();
  const menu = useDisclosure();
  const duplicatePicker = useDisclosure();
  const privacyActions = usePrivacyActions(person);
  const removalActions = useRemovalActions(person, menu.isOpen);
  const moveQuery = useApiQuery(
    '/students/{id}/move',
    { path: { id: person.id } },
    { enabled: person.kind === 'student' },
  );
  const contacts = listPhoneContacts(person);
  const [mainContact] = contacts;

  const actions: (SheetAction | false)[] = [
    !person.anonymizedAt && {
      label: t('inbox:conversation'),
      icon: 'chatbubble-outline',
      onPress: () => router.push(`/conversations/${person.id}`),
    },
    ...contacts.map(({ name, phone }): SheetAction => ({
      label: t('call', { name }),
      description: formatPhone(phone),
      icon: 'call-outline',
      onPress: () => openUrl(`tel:${phone}`),
    })),
    !person.anonymizedAt && {
      label: t('merge:action'),
      description: t('merge:hint'),
      icon: 'git-merge-outline',
      needsConnection: true,
      onPress: duplicatePicker.open,
    },
    moveQuery.data?.canRequest === true && {
      label: t('studentMoves:request.title'),
      description: t('studentMoves:request.hint'),
      icon: 'swap-horizontal-outline',
      needsConnection: true,
      onPress: () => router.push(`/people/${person.id}/move`),
    },
    ...privacyActions,
    ...removalActions,
  ];

  return (
    <>
      {mainContact && (
        <IconButton
          icon="logo-whatsapp"
          label={t('openWhatsApp', { name: mainContact.name })}
          onPress={() => openUrl(createWhatsAppUrl(mainContact.phone))}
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
      {duplicatePicker.isOpen && (
        <PersonPickerSheet
          kind={person.kind}
          title={t('merge:pickerTitle')}
          excludedId={person.id}
          onSelect={({ id }) =>
            closeSheetThen(duplicatePicker.close, () =>
              router.push(`/people/${person.id}/merge?duplicateId=${id}`),
            )
          }
          onClose={duplicatePicker.close}
        />
      )}
    </>
  );
}

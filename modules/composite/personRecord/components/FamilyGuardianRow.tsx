import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Avatar } from '@/common/components/content/Avatar';
import { Button } from '@/common/components/controls/Button';
import { IconButton } from '@/common/components/controls/IconButton';
import { ListRow } from '@/common/components/lists/ListRow';
import { ActionSheet, type SheetAction } from '@/common/components/sheets/ActionSheet';
import { useOpenUrl } from '@/common/device/useOpenUrl';
import { joinDetails } from '@/common/format/text';
import { GuardianLinkSheet, RemoveGuardianSheet } from '@/modules/people';
import { openInvitation } from '@/modules/users';

interface FamilyGuardianRowProps {
  student: Schemas['Person'];
  guardian: Schemas['StudentGuardian'];
  guardians: Schemas['StudentGuardian'][];
}

export function FamilyGuardianRow({ student, guardian, guardians }: FamilyGuardianRowProps): ReactElement {
  const { t } = useTranslation(['people', 'users']);
  const openUrl = useOpenUrl();
  const [sheet, setSheet] = useState<'menu' | 'link' | 'removal' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const { id, fullName: name, phone, relationship, pays, account } = guardian;

  const actions: SheetAction[] = [
    { label: t('family.openRecord'), icon: 'person-outline', onPress: () => router.push(`/guardians/${id}`) },
    {
      label: t('family.editDetails'),
      description: t('family.editDetailsHint'),
      icon: 'create-outline',
      onPress: () => router.push(`/guardians/${id}/edit`),
    },
    { label: t('family.editLink'), icon: 'wallet-outline', onPress: () => setSheet('link') },
    {
      label: t('family.replace'),
      description: t('family.replaceHint'),
      icon: 'swap-horizontal-outline',
      onPress: () => router.push(`/people/${student.id}/add-guardian?replacesGuardianId=${id}`),
    },
    {
      label: t('family.remove'),
      icon: 'person-remove-outline',
      isDestructive: true,
      onPress: () => setSheet('removal'),
    },
  ];

  function renderAction(): ReactNode {
    if (!account) {
      return (
        <Button
          label={t('users:invite')}
          accessibilityLabel={t('users:inviteNamed', { name })}
          variant="text"
          size="small"
          onPress={() => openInvitation({ role: 'guardian', guardianId: id })}
        />
      );
    }
    return (
      phone && (
        <IconButton
          icon="call-outline"
          color="primary"
          size="md"
          label={t('call', { name })}
          onPress={() => openUrl(`tel:${phone}`)}
        />
      )
    );
  }

  return (
    <>
      <ListRow
        title={name}
        subtitle={joinDetails(
          relationship ? t(`relationships.${relationship}`) : t('guardian.title'),
          pays && t('family.pays'),
          account && t(`family.account.${account.status}`),
        )}
        lineCount={2}
        leading={<Avatar name={name} />}
        action={renderAction()}
        onPress={() => setSheet('menu')}
      />
      {sheet === 'menu' && <ActionSheet title={name} actions={actions} onClose={closeSheet} />}
      {sheet === 'link' && (
        <GuardianLinkSheet
          studentId={student.id}
          guardian={guardian}
          guardians={guardians}
          onClose={closeSheet}
        />
      )}
      {sheet === 'removal' && (
        <RemoveGuardianSheet student={student} guardian={guardian} onClose={closeSheet} />
      )}
    </>
  );
}

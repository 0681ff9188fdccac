import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useShareDownload } from '@/common/api/hooks/useShareDownload';
import type { Schemas } from '@/common/api/types';
import type { SheetAction } from '@/common/components/sheets/ActionSheet';
import { usePermissions } from '@/common/session/usePermissions';

export function useAnonymizeAction(resource: 'people' | 'guardians', id: string): SheetAction | false {
  const { t } = useTranslation('privacy');
  const { hasPermission } = usePermissions();
  return (
    hasPermission('privacy.manage') && {
      label: t('anonymize.action'),
      description: t('anonymize.hint'),
      icon: 'eye-off-outline',
      isDestructive: true,
      needsConnection: true,
      onPress: () => router.push(`/${resource}/${id}/anonymize`),
    }
  );
}

/** The export and anonymize entries of a person's action sheet. */
export function usePrivacyActions(person: Schemas['Person']): (SheetAction | false)[] {
  const { t } = useTranslation('privacy');
  const { hasPermission } = usePermissions();
  const { shareDownload } = useShareDownload();
  const anonymizeAction = useAnonymizeAction('people', person.id);
  const input = { path: { id: person.id } };

  return [
    hasPermission('privacy.manage') && {
      label: t('export.action'),
      description: t('export.hint'),
      icon: 'download-outline',
      needsConnection: true,
      onPress: () => shareDownload('/people/{id}/export', input, `${person.fullName}.zip`),
    },
    person.archivedAt !== null && !person.anonymizedAt && anonymizeAction,
  ];
}
